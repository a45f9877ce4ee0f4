import { setImmediate as settle } from "node:timers/promises";
import TinyQueue from "tinyqueue";
import { MINUTE } from "@/src/lib/durations";
import type { Clock } from "@/src/platform/types";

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

// Times are rounded to 1/256 ms, which floats add exactly. Otherwise a rounding error could fire a timer early.
const GRAINS_PER_MS = 256;

// To wait until all promises have settled, `nextTick` does as well as a turn of the event loop, at a
// fifth of the cost. A real turn is still taken now and then, so that output gets printed.
const { nextTick } = process;
const STEPS_A_TURN = 1000;

function inGrains(ms: number): number {
	return Math.ceil(Math.max(0, ms) * GRAINS_PER_MS) / GRAINS_PER_MS;
}

export function createTimeline(): Timeline {
	const timers = new TinyQueue<Timer>(
		[],
		(a, b) => a.at - b.at || a.order - b.order,
	);
	let now = 0;
	let made = 0;

	/** Fires the next timer that is due by `end`. If there is none, moves the time to `end` and returns false. */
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
			const timer: Timer = { at: now + inGrains(ms), order: made++, callback };
			timers.push(timer);
			return () => {
				timer.callback = null;
			};
		},
		async run(ms) {
			const end = now + inGrains(ms);
			let steps = 0;
			do await (steps++ % STEPS_A_TURN ? new Promise(nextTick) : settle());
			while (step(end));
		},
		async until(condition, limitMs = MINUTE) {
			const start = now;
			do {
				await settle();
				if (await condition()) return now - start;
			} while (step(start + inGrains(limitMs)));
			throw new Error(`Still not true after ${limitMs} ms: ${condition}`);
		},
	};
}
