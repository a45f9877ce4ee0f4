import { createEther } from "@/sim/phones/ether";
import type { Make } from "@/sim/phones/stack";
import { createSystem } from "@/sim/phones/system";
import { createRandom } from "@/src/platform/node/random";
import { createTimeline } from "@/src/platform/node/timeline";
import { switchOn } from "../contract";

const ethers = [];
afterEach(() =>
	expect(ethers.splice(0).flatMap(({ misuses }) => misuses)).toEqual([]),
);

/** The shipped transport and clock on modelled phones, with no engine above them. */
export function createRig(makeOf: (name: string) => Partial<Make>, seed = 1) {
	const timeline = createTimeline();
	const ether = createEther(timeline, createRandom(seed, "ether"));
	const phones = new Map();
	function phone(name: string) {
		if (!phones.has(name)) {
			const stack = ether.add(makeOf(name));
			phones.set(name, { stack, system: createSystem(ether, stack) });
		}
		return phones.get(name);
	}
	const handset = (name: string) => phone(name).stack;
	ethers.push(ether);
	return {
		ether,
		handset,
		run: timeline.run,
		until: timeline.until,
		add: (name: string) =>
			phone(name).system.launch({
				foreground: handset(name).foreground,
				randomBytes: ether.random.bytes,
				clock: { ...timeline, boot: () => "1" },
			}).radio,
		setInRange: (a: string, b: string, inRange: boolean, metres = 2) =>
			ether.space.putBeside(handset(a), handset(b), inRange ? metres : null),
		setBluetooth: (name: string, on: boolean) => handset(name).powered.set(on),
		lock(...names: string[]) {
			for (const name of names) handset(name).foreground.set(false);
		},
		vanish(name: string) {
			handset(name).vanished = true;
		},
	};
}

/** Phones that are all in range of each other. */
export function gather(rig, names: string[], present: string[] = []) {
	const everyone = [...present, ...names];
	return names.map((name) => {
		for (const other of everyone)
			if (other !== name) rig.setInRange(name, other, true);
		return switchOn(rig.add(name));
	});
}

export const numbered = (count: number, prefix = "phone") =>
	Array.from({ length: count }, (_, at) => `${prefix} ${at}`);
