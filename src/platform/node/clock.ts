import type { Clock } from "@/src/platform/types";
import type { Timeline } from "./timeline";

/** The true date and time at which every simulation starts. */
const START = Date.parse("2025-06-14T09:00:00Z");

export interface ClockControls {
	/** Sets the wall clock forward or back, as a user can. The monotonic clock and timers are not affected. */
	shiftWallClock(ms: number): void;
	setWallClock(date: Date): void;
	/** Counts the timers of the running app that have neither fired nor been cancelled. */
	pendingTimers(): number;
}

interface PhoneClock extends ClockControls {
	/** The clock of one run of the app, whose timers fire only while it is alive. */
	open(alive: () => boolean): Clock;
	reboot(): void;
	/** While asleep, timers that fall due are held back. */
	setAsleep(asleep: boolean): void;
}

export function createPhoneClock(
	timeline: Timeline,
	onWakeUp: () => void,
): PhoneClock {
	let wallOffset = START;
	let boots = 0;
	let bootedAt = timeline.monotonic();
	let overdue: (() => void)[] | null = null;
	const pending = new Map<() => void, () => boolean>();
	const wall = (): number => Math.floor(wallOffset + timeline.monotonic());

	return {
		shiftWallClock(ms) {
			wallOffset += ms;
		},
		setWallClock(date) {
			wallOffset = date.getTime() - Math.floor(timeline.monotonic());
		},
		pendingTimers: () =>
			[...pending.values()].filter((alive) => alive()).length,
		reboot() {
			boots++;
			bootedAt = timeline.monotonic();
		},
		setAsleep(asleep) {
			for (const fire of overdue ?? []) timeline.after(0, fire);
			overdue = asleep ? [] : null;
		},
		open: (alive) => ({
			wall,
			today: () => new Date(wall()).toISOString().slice(0, 10),
			monotonic: () => timeline.monotonic() - bootedAt,
			boot: () => String(boots),
			after(ms, callback) {
				function fire(): void {
					if (overdue) return void overdue.push(fire);
					if (!pending.delete(fire) || !alive()) return;
					onWakeUp();
					callback();
				}
				pending.set(fire, alive);
				const cancel = timeline.after(ms, fire);
				return () => {
					pending.delete(fire);
					cancel();
				};
			},
			breathe: async () => {},
		}),
	};
}
