import {
	fromAbsolute,
	getLocalTimeZone,
	toCalendarDate,
} from "@internationalized/date";
import { DAY } from "@/src/lib/durations";
import type { Watchable } from "@/src/lib/watchable";
import type { Clock } from "@/src/platform/types";
import { createSavedState } from "./saved";

/** True time, which all the phones share. */
export interface Time extends Watchable<{ skipped: number }> {
	now(): number;
	/** As if every phone slept that long: overdue timers fire, oldest first. */
	pass(ms: number): void;
	clockWrongBy(error: () => number): Clock;
}

interface Timer {
	due: number;
	callback(): void;
	handle?: number;
}

export function createTime(): Time {
	const state = createSavedState("time", { bootedAt: Date.now(), skipped: 0 });
	const timers = new Set<Timer>();
	const now = (): number =>
		performance.timeOrigin + performance.now() + state.get().skipped;

	function arm(timer: Timer): void {
		clearTimeout(timer.handle);
		// Browsers fire a very long timeout at once.
		const wait = Math.min(Math.ceil(timer.due - now()), DAY);
		timer.handle = window.setTimeout(
			() => {
				if (now() < timer.due) return arm(timer);
				timers.delete(timer);
				timer.callback();
			},
			Math.max(0, wait),
		);
	}

	return {
		get: state.get,
		watch: state.watch,
		now,
		pass(ms) {
			state.update({ skipped: state.get().skipped + ms });
			for (const timer of [...timers].sort((a, b) => a.due - b.due)) arm(timer);
		},
		clockWrongBy(error) {
			const wall = (): number => Math.round(now() + error());
			return {
				wall,
				today: () =>
					toCalendarDate(fromAbsolute(wall(), getLocalTimeZone())).toString(),
				monotonic: () => now() - state.get().bootedAt,
				boot: () => String(state.get().bootedAt),
				after(ms, callback) {
					const timer: Timer = { due: now() + ms, callback };
					timers.add(timer);
					arm(timer);
					return () => {
						timers.delete(timer);
						clearTimeout(timer.handle);
					};
				},
				breathe: () => new Promise((resume) => setTimeout(resume)),
			};
		},
	};
}
