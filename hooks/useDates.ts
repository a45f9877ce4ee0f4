import { t } from "@lingui/core/macro";
import { useSyncExternalStore } from "react";
import { calendarDayOf } from "@/src/lib/calendar";
import { createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import { formatDay, formatTime } from "@/src/text/format";
import { useInstall } from "./useInstall";
import { useLanguage } from "./useLanguage";

/** Each takes milliseconds since 1970. */
interface Dates {
	time(wall: number): string;
	/** For a divider: "Today", "Monday", "3 Jan". */
	day(wall: number): string;
	dayAndTime(wall: number): string;
	/** For a list: the time if it is today, otherwise the day. */
	stamp(wall: number): string;
}

/** The phone's date, read again at each draw, at midnight and on returning to the app. */
export function useToday(): string {
	const { clock, foreground } = useInstall().platform;

	function watch(changed: () => void): Unsubscribe {
		const alarm = createAlarm(clock);
		function awaitMidnight(): void {
			const now = clock.wall();
			alarm.set(new Date(now).setHours(24, 0, 0, 0) - now, () => {
				awaitMidnight();
				changed();
			});
		}
		const stop = foreground.watch(changed);
		awaitMidnight();
		return () => {
			stop();
			alarm.cancel();
		};
	}

	return useSyncExternalStore(watch, () => clock.today());
}

export function useDates(): Dates {
	const locale = useLanguage().dateLocale;
	const today = useToday();
	const time = (wall: number): string => formatTime(wall, locale);
	const day = (wall: number): string => formatDay(wall, locale, today);
	return {
		time,
		day,
		dayAndTime: (wall) => t`${{ day: day(wall) }}, ${{ time: time(wall) }}`,
		stamp: (wall) =>
			calendarDayOf(new Date(wall)).toString() === today
				? time(wall)
				: day(wall),
	};
}
