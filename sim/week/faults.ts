import { isUsable } from "@/sim/world";
import { HOUR } from "@/src/lib/durations";
import type { Random } from "@/src/platform/node/random";
import { STANDARD_RADIO } from "@/src/transport/memory/types";
import type { CarriedPhone, Fleet } from "./fleet";

type Fault = (victim: CarriedPhone, random: Random, fleet: Fleet) => unknown;

/** The app runs on through these, so whatever it hoards in memory stays there to be found. */
export const SURVIVABLE: Fault[] = [
	({ device }) => device.setDiskFull(true),
	({ device }) => device.setSuspended(true),
	({ device }) => device.setBluetooth(false),
	({ device }) => device.foreground.set(false),
	({ device }, random) =>
		device.shiftWallClock(random.between(-3 * HOUR, 3 * HOUR)),
	(_victim, { pick }, { tuneRadio }) =>
		tuneRadio({
			loss: pick([0, 0.05, 0.3]),
			duplication: pick([0, 0.2]),
			jitterMs: pick([0, 80]),
		}),
];

export const FATAL: Fault[] = [
	({ device }, random) => device.killAtWrite(random.between(1, 30)),
	({ device }) => device.kill(),
	(victim) => victim.killBySystem(),
	(victim) => victim.switchOffAndOn(),
];

/** Ends every fault, and opens the app again where it died. */
export async function mend(
	fleet: Fleet,
	everyone: readonly CarriedPhone[],
): Promise<void> {
	fleet.tuneRadio(STANDARD_RADIO);
	for (const handset of everyone) {
		const { device } = handset;
		device.killAtWrite(Number.POSITIVE_INFINITY);
		device.setDiskFull(false);
		device.setSuspended(false);
		device.setBluetooth(true);
		if (!isUsable(handset)) {
			handset.takeOut();
			await handset.restart();
		}
		handset.resumeHabits();
	}
}
