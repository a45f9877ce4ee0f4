import { setImmediate as settle } from "node:timers/promises";
import TinyQueue from "tinyqueue";
import type { Clock } from "@/src/platform/types";
import { MINUTE } from "@/src/rules/durations";

/** Virtual time. It moves only in `run` and `until`, and only once every promise has settled. */
export interface Timeline extends Pick<Clock, "monotonic" | "after"> {
	run(ms: number): Promise<void>;
	/** Stops at the first moment when the condition holds, and gives the time taken. Throws at the limit. */
	until(condition: () => unknown, limitMs?: number): Promise<number>;
}

interface Timer {
	at: number;
	order: number;
	callback: (() => void) | null;
}

// Whole ticks add up exactly, so a timer never fires a rounding error before its deadline.
const TICKS_PER_MS = 256;

function inTicks(ms: number): number {
	return Math.ceil(Math.max(0, ms) * TICKS_PER_MS) / TICKS_PER_MS;
}

export function createTimeline(): Timeline {
	const timers = new TinyQueue<Timer>(
		[],
		(a, b) => a.at - b.at || a.order - b.order,
	);
	let now = 0;
	let made = 0;

	/** Fires the next timer, or moves to `end` and gives false. */
	function step(end: number): boolean {
		for (let due = timers.peek(); due && due.at <= end; due = timers.peek()) {
			timers.pop();
			if (!due.callback) continue;
			now = due.at;
			due.callback();
			return true;
		}
		now = end;
		return false;
	}

	return {
		monotonic: () => now,
		after(ms, callback) {
			const timer: Timer = { at: now + inTicks(ms), order: made++, callback };
			timers.push(timer);
			return () => {
				timer.callback = null;
			};
		},
		async run(ms) {
			const end = now + inTicks(ms);
			do await settle();
			while (step(end));
		},
		async until(condition, limitMs = MINUTE) {
			const start = now;
			do {
				await settle();
				if (await condition()) return now - start;
			} while (step(start + inTicks(limitMs)));
			throw new Error(`Still not true after ${limitMs} ms: ${condition}`);
		},
	};
}
