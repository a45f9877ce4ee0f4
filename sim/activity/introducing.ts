import { scanCodeOf } from "@/sim/people";
import type { Handset, World } from "@/sim/world";
import {
	closeIntroduction,
	confirmIntroduction,
	finishScanning,
} from "@/src/actions/introduction";
import { SECOND } from "@/src/lib/durations";

const STEPS = [finishScanning, confirmIntroduction, closeIntroduction];

/** The first hosts. Unlike `addInPerson`, it may fail at any step, and `steps` can stop it early. */
export async function tryAddingInPerson(
	world: World,
	people: readonly Handset[],
	steps: number = STEPS.length,
): Promise<void> {
	const [host, ...guests] = people;
	for (const { phone } of guests) await closeIntroduction(phone);
	if (host) await scanCodeOf(host, guests);
	for (const step of STEPS.slice(0, steps)) {
		await world.run(3 * SECOND);
		for (const { phone } of people) await step(phone);
	}
}
