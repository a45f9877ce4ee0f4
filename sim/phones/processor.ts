import type { Timers } from "@/src/lib/timing";
import type { Unsubscribe, Watchable } from "@/src/lib/watchable";

interface ProcessorTimes {
	screenMs: number;
	pocketMs: number;
	/** For an iPhone, the time that the app was not suspended. */
	awakeInPocketMs: number;
	/** The longest that the app has held a lock without a break. */
	longestLockMs: number;
}

/** Runs the app on screen, for a while after an event, and under a lock. Otherwise it sleeps. */
export interface Processor {
	/** A Bluetooth event or an alarm, which may keep it busy for longer than the usual while. */
	wake(busyMs?: number): void;
	/** In place of the previous lock. */
	lock(ms: number): void;
	running(): boolean;
	/** Counts only the time spent running, as the system's own timers do. */
	after(ms: number, callback: () => void): Unsubscribe;
	times(): ProcessorTimes;
}

interface Timer {
	/** In time spent running. */
	due: number;
	callback(): void;
	/** Null while it falls beyond the present waking. */
	cancel: Unsubscribe | null;
}

export function createProcessor(
	{ monotonic: now, after }: Timers,
	onScreen: Watchable<boolean>,
	wakeMs: number,
): Processor {
	const times = {
		screenMs: 0,
		pocketMs: 0,
		awakeInPocketMs: 0,
		longestLockMs: 0,
	};
	const timers = new Set<Timer>();
	let lit = onScreen.get();
	let countedAt = now();
	let wokenUntil = 0;
	let lockedAt = 0;
	let lockedUntil = 0;

	const sleepsAt = (): number =>
		lit ? Number.POSITIVE_INFINITY : Math.max(wokenUntil, lockedUntil);

	/** Brings `times` up to date, and gives the time spent running. */
	function count(): number {
		const time = now();
		const ran = Math.max(0, Math.min(time, sleepsAt()) - countedAt);
		if (lit) times.screenMs += ran;
		else {
			times.pocketMs += time - countedAt;
			times.awakeInPocketMs += ran;
		}
		const locked = Math.min(time, lockedUntil) - lockedAt;
		times.longestLockMs = Math.max(times.longestLockMs, locked);
		countedAt = time;
		return times.screenMs + times.awakeInPocketMs;
	}

	function fire(timer: Timer): void {
		timer.cancel = null;
		if (count() < timer.due) return;
		timers.delete(timer);
		timer.callback();
	}

	function schedule(): void {
		for (const timer of timers) {
			if (timer.cancel) continue;
			const left = timer.due - count();
			if (now() + left <= sleepsAt())
				timer.cancel = after(left, () => fire(timer));
		}
	}

	function wake(busyMs = 0): void {
		count();
		const until = now() + Math.max(wakeMs, Math.ceil(busyMs));
		wokenUntil = Math.max(wokenUntil, until);
		schedule();
	}

	onScreen.watch((next) => {
		count();
		lit = next;
		wake();
	});

	return {
		wake,
		running: () => now() < sleepsAt(),
		lock(ms) {
			count();
			if (lockedUntil < now()) lockedAt = now();
			lockedUntil = now() + Math.ceil(ms);
			schedule();
		},
		after(ms, callback) {
			const due = count() + Math.max(0, Math.ceil(ms));
			const timer: Timer = { due, callback, cancel: null };
			timers.add(timer);
			schedule();
			return () => {
				timers.delete(timer);
				timer.cancel?.();
			};
		},
		times() {
			count();
			return { ...times };
		},
	};
}
