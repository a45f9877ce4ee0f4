import { glanceNowAndThen } from "@/sim/phones/habits";
import { ANDROID, IPHONE, type Stack } from "@/sim/phones/stack";
import { createPhoneWorld } from "@/sim/phones/world";
import { createWorld, type Handset, type World } from "@/sim/world";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import { createRandom } from "@/src/platform/node/random";
import type { RadioModel } from "@/src/transport/memory/types";

const LONGEST_LINGERING = 30 * SECOND;
const LONGEST_UNTIL_UNLOCK = 10 * MINUTE;
/** Five, so that neither households nor the phones that are never killed are all of one make. */
const MAKES = [ANDROID, IPHONE, IPHONE, ANDROID, ANDROID];

/** A phone, with what its owner and its system do to it. */
export interface CarriedPhone extends Handset {
	/** The app stays on screen until one of the next three. */
	takeOut(): void;
	/** Its owner goes back to their habits in a moment. */
	putAway(): void;
	/** For a modelled phone: in a pocket, and looked at now and then. */
	resumeHabits(): void;
	/** Locked, and never looked at. */
	leaveAlone(): void;
	killBySystem(): void;
	switchOffAndOn(): void;
}

/** The phones on which the week runs. */
export interface Fleet {
	world: World;
	addPhone(...setUp: Parameters<World["addPhone"]>): Promise<CarriedPhone>;
	tuneRadio(noise: Pick<RadioModel, "loss" | "duplication" | "jitterMs">): void;
}

/** Quick to simulate: on the ideal radio, on screen but for a fault, and dead until opened again. */
export function createIdealFleet(seed: number): Fleet {
	const world = createWorld({ seed });
	return {
		world,
		tuneRadio: world.air.tune,
		async addPhone(name, answers) {
			const handset = await world.addPhone(name, answers);
			return Object.assign(handset, {
				takeOut() {},
				resumeHabits: () => handset.device.foreground.set(true),
				putAway() {},
				leaveAlone() {},
				killBySystem: handset.device.kill,
				switchOffAndOn: handset.device.reboot,
			});
		},
	};
}

/** Android phones and iPhones, with the shipped Bluetooth transport and phone clock. */
export function createModelledFleet(seed: number): Fleet {
	const world = createPhoneWorld({ seed });
	const { timeline } = world;
	const random = createRandom(seed, "habits");
	const stacks: Stack[] = [];
	return {
		world,
		tuneRadio({ loss: dropped, duplication: repeated, jitterMs }) {
			for (const stack of stacks)
				Object.assign(stack, { dropped, repeated, jitterMs });
		},
		async addPhone(name, answers) {
			const make = MAKES[stacks.length % MAKES.length];
			const phone = await world.addPhone(name, answers, make);
			const lingering = createAlarm(timeline);
			let stopGlancing: Unsubscribe | undefined;

			function keepOnScreen(onScreen: boolean): void {
				lingering.cancel();
				stopGlancing?.();
				phone.device.foreground.set(onScreen);
			}

			function pocket(): void {
				stopGlancing?.();
				stopGlancing = glanceNowAndThen(
					timeline,
					phone.device.foreground,
					random,
				);
			}

			stacks.push(phone.stack);
			return Object.assign(phone, {
				takeOut: () => keepOnScreen(true),
				putAway: () =>
					lingering.set(random.between(0, LONGEST_LINGERING), pocket),
				resumeHabits: pocket,
				leaveAlone: () => keepOnScreen(false),
				switchOffAndOn() {
					phone.reboot();
					timeline.after(
						random.between(0, LONGEST_UNTIL_UNLOCK),
						phone.unlockOnce,
					);
				},
			});
		},
	};
}
