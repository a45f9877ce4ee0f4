import { useSyncExternalStore } from "react";
import { formatDay, formatTime } from "@/src/rules/format";
import { useInstall } from "./useInstall";

/** Each takes milliseconds since 1970. */
interface Dates {
	time(wall: number): string;
	/** For a divider: "Today", "Monday", "3 Jan". */
	day(wall: number): string;
	/** For a list: the time today, the day before that. */
	stamp(wall: number): string;
}

/** The phone's date, read again at each draw and on returning to the app. */
export function useToday(): string {
	const { clock, foreground } = useInstall().platform;
	return useSyncExternalStore(foreground.watch, () => clock.today());
}

export function useDates(): Dates {
	const { locale } = useInstall().platform;
	const today = useToday();
	const time = (wall: number): string => formatTime(wall, locale);
	const day = (wall: number): string => formatDay(wall, locale, today);
	return {
		time,
		day,
		stamp: (wall) => (day(wall) === "Today" ? time(wall) : day(wall)),
	};
}
