import type { System } from "@/modules/nearby-radio/types";
import { calendarDayOf } from "@/src/lib/calendar";
import { MINUTE } from "@/src/lib/durations";
import type { Unsubscribe, Watchable } from "@/src/lib/watchable";
import type { Clock } from "@/src/platform/types";

/** A timer this late has been slept through. */
const SLACK = 250;

interface Deadline {
	at: number;
	callback(): void;
}

/**
 * JavaScript timers stop while the phone sleeps or the app is suspended, so
 * deadlines are kept on the system's uptime. Whatever wakes the engine makes
 * it read the time, and that reading releases the deadlines that have passed.
 */
export function createClock(
	system: Pick<System, "uptime" | "bootId">,
	foreground: Watchable<boolean>,
): Clock {
	const boot = system.bootId();
	const deadlines = new Set<Deadline>();
	let armedFor = Number.POSITIVE_INFINITY;
	let timeout: ReturnType<typeof setTimeout> | undefined;

	function arm(at: number): void {
		if (at >= armedFor) return;
		armedFor = at;
		clearTimeout(timeout);
		// Bounds how late a deadline can be after a sleep that nothing else ends.
		timeout = setTimeout(release, Math.min(at - system.uptime(), MINUTE));
	}

	function release(): void {
		const now = system.uptime();
		const due = [...deadlines].filter(({ at }) => at <= now);
		clearTimeout(timeout);
		armedFor = Number.POSITIVE_INFINITY;
		try {
			for (const deadline of due.sort((a, b) => a.at - b.at))
				if (deadlines.delete(deadline)) deadline.callback();
		} finally {
			for (const { at } of deadlines) arm(at);
		}
	}

	function after(ms: number, callback: () => void): Unsubscribe {
		const deadline = { at: system.uptime() + ms, callback };
		deadlines.add(deadline);
		arm(deadline.at);
		return () => void deadlines.delete(deadline);
	}

	foreground.watch(release);
	return {
		wall: Date.now,
		today: () => calendarDayOf(new Date()).toString(),
		boot: () => boot,
		after,
		monotonic() {
			const now = system.uptime();
			if (now > armedFor + SLACK) {
				armedFor = now;
				queueMicrotask(release);
			}
			return now;
		},
		// In the background there is nothing to draw, and timers may not run.
		async breathe() {
			if (foreground.get()) await new Promise<void>((done) => after(0, done));
		},
	};
}
