import { useSyncExternalStore } from "react";
import { MINUTE } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import { usePhone } from "./usePhone";

/** Whole steps since an instant on the lifetime counter, up to `most`. Redraws once a step. */
function useSteps(
	instant: number | null | undefined,
	step: number,
	most: number,
): number {
	const { lifetime, platform } = usePhone();

	function read(): number {
		if (typeof instant !== "number") return 0;
		return Math.min(most, Math.floor((lifetime.now() - instant) / step));
	}

	function watch(changed: () => void): Unsubscribe {
		const alarm = createAlarm(platform.clock);
		function wait(): void {
			if (typeof instant !== "number" || read() >= most) return;
			const due = instant + (read() + 1) * step;
			alarm.set(due - lifetime.now(), () => {
				wait();
				changed();
			});
		}
		wait();
		return alarm.cancel;
	}

	return useSyncExternalStore(watch, read);
}

/** Milliseconds left, rounded up to `step`; 0 once passed or with no deadline. */
export function useTimeLeft(
	deadline: number | null | undefined,
	step = MINUTE,
): number {
	return Math.abs(useSteps(deadline, step, 0)) * step;
}

/** Milliseconds gone, rounded down to `step`. */
export function useTimeSince(
	start: number | null | undefined,
	step = MINUTE,
): number {
	return Math.max(0, useSteps(start, step, Number.POSITIVE_INFINITY)) * step;
}
