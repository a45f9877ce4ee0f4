import type { AndroidOnly, System } from "@/modules/nearby-radio/types";
import { calendarDayOf } from "@/src/lib/calendar";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Timers } from "@/src/lib/timing";
import type { Unsubscribe, Watchable } from "@/src/lib/watchable";
import type { Clock } from "@/src/platform/types";

/** A wait up to this long is part of an exchange under way, so the phone stays awake for it. */
const LONGEST_HOLD = 15 * SECOND;
/** Added to each hold, for the work that a deadline starts. */
const HOLD_TAIL = 200;
/** A timer this late has been slept through. */
const SLACK = 250;
/** An Android alarm may take this many times the wait that was asked for. */
const ALARM_STRETCH = 1.75;
/** A dozing phone gets no second alarm sooner. */
const ALARM_GAP = 9 * MINUTE;
const NEVER = Number.POSITIVE_INFINITY;

export type DeadlineSystem = Pick<
	System & AndroidOnly,
	"uptime" | "bootId" | "addListener" | "setTimer" | "setAlarm" | "stayAwake"
>;

export interface PhoneClock extends Clock {
	/** For deadlines that can wait until something else wakes the phone. */
	lazy: Timers;
}

interface Deadline {
	at: number;
	/** How a phone in a pocket comes to be awake for it. */
	keptBy: "hold" | "alarm" | "nothing";
	/** The time that it must not pass. If set, `at` is only when to ask for the alarm. */
	latest?: number;
	callback(): void;
}

/**
 * JavaScript's timers may never fire in a pocket, so deadlines come from our
 * native module. Its timer stops while the phone sleeps. Whatever wakes the
 * engine makes it read the time, and that releases the deadlines that have passed.
 */
export function createClock(
	system: DeadlineSystem,
	foreground: Watchable<boolean>,
	os: string,
): PhoneClock {
	const boot = system.bootId();
	const deadlines = new Set<Deadline>();
	let timerAt = NEVER;
	let alarmAt = NEVER;
	let alarmedAt = -NEVER;
	let heldUntil = 0;
	let armingOwed = false;

	function dueAt({ at, latest }: Deadline): number {
		if (latest === undefined) return at;
		if (foreground.get()) return latest;
		// If the next alarm could come too late, this waking is the last chance.
		return alarmedAt + ALARM_GAP > latest ? Math.min(at, alarmedAt) : at;
	}

	// A busy link moves its deadlines with every frame, so small changes are let pass.
	function hold(now: number, lastHeld: number | null): void {
		const until = Math.max(now, lastHeld ?? now) + HOLD_TAIL;
		const tooShort = lastHeld !== null && heldUntil < until - HOLD_TAIL / 2;
		const tooLong = heldUntil > until + (lastHeld === null ? 0 : LONGEST_HOLD);
		if (!tooShort && !tooLong) return;
		heldUntil = until;
		system.stayAwake(until - now);
	}

	function arm(): void {
		let first = NEVER;
		let firstAlarm = NEVER;
		let lastHeld: number | null = null;
		for (const deadline of deadlines) {
			const { at, keptBy } = deadline;
			first = Math.min(first, dueAt(deadline));
			if (keptBy === "alarm") firstAlarm = Math.min(firstAlarm, at);
			else if (keptBy === "hold") lastHeld = Math.max(lastHeld ?? at, at);
		}
		armingOwed = false;
		// With no hold the phone may have slept, and then the timer is running late.
		if (lastHeld !== null && !foreground.get() && system.uptime() > heldUntil)
			timerAt = NEVER;
		if (first !== timerAt && first !== NEVER) system.setTimer(Math.ceil(first));
		timerAt = first;
		if (foreground.get()) return;
		hold(system.uptime(), lastHeld);
		if (os !== "android" || firstAlarm === alarmAt || firstAlarm === NEVER)
			return;
		alarmAt = firstAlarm;
		system.setAlarm(Math.ceil(alarmAt));
	}

	/** Once for all the deadlines that one event sets and cancels. */
	function armSoon(): void {
		if (armingOwed) return;
		armingOwed = true;
		void Promise.resolve().then(arm);
	}

	function release(): void {
		const now = system.uptime();
		const due = [...deadlines].filter((deadline) => dueAt(deadline) <= now);
		timerAt = NEVER;
		armSoon();
		for (const deadline of due.sort((a, b) => a.at - b.at))
			if (deadlines.delete(deadline)) deadline.callback();
	}

	function monotonic(): number {
		const now = system.uptime();
		if (now > timerAt + SLACK) {
			timerAt = NEVER;
			queueMicrotask(release);
		}
		return now;
	}

	function add(
		ms: number,
		keptBy: Deadline["keptBy"],
		callback: () => void,
		latest?: number,
	): Unsubscribe {
		const deadline = { at: system.uptime() + ms, keptBy, callback, latest };
		deadlines.add(deadline);
		armSoon();
		return () => {
			if (deadlines.delete(deadline)) armSoon();
		};
	}

	const after: Timers["after"] = (ms, callback) =>
		add(ms, ms <= LONGEST_HOLD ? "hold" : "alarm", callback);

	system.addListener("onDeadline", () => {
		if (system.uptime() >= alarmAt) alarmedAt = system.uptime();
		release();
	});
	foreground.watch(release);
	return {
		wall: Date.now,
		today: () => calendarDayOf(new Date()).toString(),
		boot: () => boot,
		monotonic,
		after,
		within: (ms, callback) =>
			os === "android"
				? add(ms / ALARM_STRETCH, "alarm", callback, system.uptime() + ms)
				: after(ms, callback),
		lazy: { monotonic, after: (ms, callback) => add(ms, "nothing", callback) },
		// In the background there is nothing to draw.
		async breathe() {
			if (foreground.get()) await new Promise<void>((done) => after(0, done));
		},
	};
}
