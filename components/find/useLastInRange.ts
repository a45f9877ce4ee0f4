import { t } from "@lingui/core/macro";
import { useDates, useToday } from "@/hooks/useDates";
import { useInRange } from "@/hooks/useInRange";
import { useQuery } from "@/hooks/useQuery";
import { calendarDayOf } from "@/src/lib/calendar";
import { getLastInRange } from "@/src/stores/last-in-range";

/** When a contact was last in range, in words. Null if they are in range now, or it is not known. */
export function useLastInRange(contactId: string): string | null {
	const seenOn = useQuery(getLastInRange, contactId);
	const inRange = useInRange(contactId);
	const dates = useDates();
	const today = useToday();
	if (!seenOn || inRange) return null;
	const time = dates.time(seenOn);
	return calendarDayOf(new Date(seenOn)).toString() === today
		? t`Last in range around ${time}`
		: t`Last in range yesterday around ${time}`;
}
