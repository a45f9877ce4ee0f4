import type { Timers } from "@/src/transport/framing/link";
import type { Unsubscribe } from "@/src/watchable";

/** A timer with one deadline at a time. */
export interface Alarm {
	set(ms: number, callback: () => void): void;
	cancel(): void;
}

export function createAlarm(timers: Timers): Alarm {
	let cancel: Unsubscribe | undefined;
	return {
		set(ms, callback) {
			cancel?.();
			cancel = timers.after(ms, callback);
		},
		cancel: () => cancel?.(),
	};
}

/** The wait after so many failures in a row. */
export function backOff(failures: number, first: number, most: number): number {
	return Math.min(first * 2 ** Math.max(0, failures - 1), most);
}
