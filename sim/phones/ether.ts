import { createAlarm } from "@/src/lib/timing";
import {
	createWritable,
	type Unsubscribe,
	type Writable,
} from "@/src/lib/watchable";
import type { Random } from "@/src/platform/node/random";
import type { Timeline } from "@/src/platform/node/timeline";
import { createPipes, type Pipes } from "./pipes";
import { createSpace, type Space } from "./space";
import {
	ANDROID,
	createStack,
	isPocketedIphone,
	type Make,
	type Stack,
	setAdvert,
} from "./stack";

const DBM_AT_A_METRE = -59;
/** Standard deviations: of a phone's gain, which makes 7 dB for a pair, and of one reading. */
const NOISE_DB = { phone: 5, reading: 4 };
const POCKET_LOSS_DB = 7;
const SIGNAL_DBM = { least: -105, most: -25 };

/** The radio between modelled phones. */
export interface Ether {
	timeline: Timeline;
	random: Random;
	space: Space<Stack>;
	pipes: Pipes;
	/** Calls that a real stack would punish. */
	misuses: string[];
	/** An Android phone, but for `make`. */
	add(make?: Partial<Make>, foreground?: Writable<boolean>): Stack;
	addressOf(stack: Stack): string;
	/** Whether `self` can make out the advert of a phone in range. */
	sees(self: Stack, other: Stack): boolean;
	/** The phone that would answer a dial to that address now. */
	answering(self: Stack, address: string): Stack | undefined;
	/** One reading, in dBm. */
	signal(a: Stack, b: Stack): number;
	/** Calls back after `ms`, but skips such waits for as long as nobody can be near. */
	nextWindow(self: Stack, ms: number, listen: () => void): Unsubscribe;
}

export function createEther(timeline: Timeline, random: Random): Ether {
	const space = createSpace<Stack>(timeline);
	const misuses: string[] = [];
	const pipes = createPipes({ timeline, random, space, misuses });
	const owners = new Map<string, Stack>();
	let addresses = 0;

	// Three even draws add up to nearly a normal one, with a deviation of a half.
	const noise = (deviation: number): number =>
		2 *
		deviation *
		(random.fraction() + random.fraction() + random.fraction() - 1.5);

	function addressOf(stack: Stack): string {
		if (timeline.monotonic() >= stack.addressUntil) {
			owners.delete(stack.address);
			stack.address = `address-${++addresses}`;
			stack.addressUntil = timeline.monotonic() + stack.addressLasts;
			owners.set(stack.address, stack);
		}
		return stack.address;
	}

	function sees(self: Stack, other: Stack): boolean {
		if (!other.advert || other.vanished || self.vanished) return false;
		// A pocketed iPhone advertises in Apple's overflow area, which only an iPhone in use reads.
		const hidden =
			isPocketedIphone(other) && (self.os !== "ios" || isPocketedIphone(self));
		return !hidden && self.powered.get();
	}

	return {
		timeline,
		random,
		space,
		pipes,
		misuses,
		addressOf,
		sees,
		add(make, foreground = createWritable(true)) {
			const stack = createStack(timeline, { ...ANDROID, ...make }, foreground);
			stack.gainDb = noise(NOISE_DB.phone);
			stack.moved.on(() => pipes.followRange(stack));
			stack.powered.watch(() => {
				stack.serving = false;
				stack.addressUntil = 0;
				setAdvert(stack, null);
				pipes.cutOff(stack);
			});
			return stack;
		},
		answering(self, address) {
			const other = owners.get(address);
			const there = other && sees(self, other) && space.inRange(self, other);
			return there && addressOf(other) === address ? other : undefined;
		},
		signal(a, b) {
			const metres = Math.max(0.1, space.metres(a, b));
			let dBm = DBM_AT_A_METRE - 20 * Math.log10(metres);
			for (const { gainDb, foreground } of [a, b])
				dBm += gainDb - (foreground.get() ? 0 : POCKET_LOSS_DB);
			dBm = Math.round(dBm + noise(NOISE_DB.reading));
			return Math.min(SIGNAL_DBM.most, Math.max(SIGNAL_DBM.least, dBm));
		},
		nextWindow(self, ms, listen) {
			if (self.course || self.beside.size > 0)
				return timeline.after(ms, listen);
			const alarm = createAlarm(timeline);
			const since = timeline.monotonic();
			const stopWaiting = self.moved.on(() => {
				stopWaiting();
				alarm.set(ms - ((timeline.monotonic() - since) % ms), listen);
			});
			return () => {
				stopWaiting();
				alarm.cancel();
			};
		},
	};
}
