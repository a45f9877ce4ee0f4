import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { JUST_STARTED, type Tracking } from "@/src/services/find/tracker";

export function useTracking(contactId: string): Tracking {
	return (
		useWatch(usePhone().find.seeking.tracking).get(contactId) ?? JUST_STARTED
	);
}
