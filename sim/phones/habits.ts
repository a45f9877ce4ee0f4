import { MINUTE } from "@/src/lib/durations";
import { createAlarm, type Timers } from "@/src/lib/timing";
import type { Unsubscribe, Writable } from "@/src/lib/watchable";
import type { Random } from "@/src/platform/node/random";
import type { Point } from "./space";
import type { PhoneWorld } from "./world";

/** Means. Each spell lasts from half to one and a half times as long. */
const SPELLS = { onScreen: MINUTE, inPocket: 9 * MINUTE };

/** The app is on screen a tenth of the time, until stopped. */
export function glanceNowAndThen(
	timers: Timers,
	onScreen: Writable<boolean>,
	random: Random,
): Unsubscribe {
	const alarm = createAlarm(timers);

	function open(): void {
		onScreen.set(true);
		alarm.set(SPELLS.onScreen * (0.5 + random.fraction()), lock);
	}

	function lock(): void {
		onScreen.set(false);
		alarm.set(SPELLS.inPocket * (0.5 + random.fraction()), open);
	}

	onScreen.set(false);
	alarm.set((SPELLS.onScreen + SPELLS.inPocket) * random.fraction(), open);
	return alarm.cancel;
}

/** In a square with a corner at the origin. */
export function randomPoint(side: number, random: Random): Point {
	return { x: side * random.fraction(), y: side * random.fraction() };
}

/** Walks between random points of that square, until placed or sent elsewhere. */
export function wander(
	world: PhoneWorld,
	phone: { name: string },
	side: number,
	random: Random,
): void {
	world.walk(phone, randomPoint(side, random), () =>
		wander(world, phone, side, random),
	);
}
