import type { FittedRadio } from "@/sim/field";
import { createWorld, type Handset, type World } from "@/sim/world";
import { SECOND } from "@/src/lib/durations";
import type { Machine } from "@/src/platform/node/machine";
import { createRandom } from "@/src/platform/node/random";
import { createEther, type Ether } from "./ether";
import type { Point } from "./space";
import { type Make, type Stack, setConditions } from "./stack";
import { createSystem } from "./system";

const SIDE_BY_SIDE_METRES = 2;
/** From the system's decision to start the app until its engine runs. */
const LAUNCH_TAKES = { android: 5 * SECOND, ios: 2 * SECOND };

type Named = { name: string };

export interface ModelledPhone extends Handset {
	stack: Stack;
	/** Puts it in a pocket. A new phone is on screen. */
	lock(): void;
	/** Brings the app on screen. */
	open(): void;
	/** Android starts the app again in seconds, and iOS at the next Bluetooth event, with no screen. */
	killBySystem(): void;
	/** The phone is silent until `unlockOnce`. */
	reboot(): void;
	/** The first unlock after a reboot. The app is not opened. */
	unlockOnce(): void;
}

/** Whole phones with the shipped Bluetooth transport and phone clock, on systems that sleep. */
export interface PhoneWorld extends World {
	ether: Ether;
	/** An Android phone, but for `make`. */
	addPhone(
		name: string,
		answers?: Parameters<World["addPhone"]>[1],
		make?: Partial<Make>,
	): Promise<ModelledPhone>;
	/** Keeps two phones that far apart, wherever they stand, until `part`. */
	link(a: Named, b: Named, metres?: number): void;
	place(phone: Named, at: Point): void;
	/** Sets off at 1.4 m/s, and gives the time that it will take. */
	walk(phone: Named, to: Point, onArrival?: () => void): number;
}

function fit(ether: Ether, stack: Stack, machine: Machine): FittedRadio {
	const system = createSystem(ether, stack);
	machine.permissions.watch(({ bluetooth: permission }) =>
		setConditions(stack, { permission }),
	);
	return {
		launch(platform) {
			const { clock, radio } = system.launch(platform);
			const { wall, today, breathe } = platform.clock;
			stack.relaunch = null;
			return {
				radio,
				clock: { ...clock, wall, today, breathe },
				onKilled: system.kill,
			};
		},
		setBluetooth: stack.powered.set,
		setSuspended(suspended) {
			stack.vanished = suspended;
			stack.frozen.set(suspended);
		},
		pendingTimers: system.pendingTimers,
	};
}

function withControls(
	{ timeline }: Ether,
	handset: Handset,
	stack: Stack,
): ModelledPhone {
	const { device } = handset;
	const lock = (): void => device.foreground.set(false);

	function launchUnseen(): void {
		stack.relaunch = null;
		timeline.after(LAUNCH_TAKES[stack.os], () => {
			if (!device.running()) void handset.restart();
		});
	}

	function leaveToSystem(): void {
		if (stack.os === "android") launchUnseen();
		else stack.relaunch = launchUnseen;
	}

	return Object.assign(handset, {
		stack,
		lock,
		open: () => device.foreground.set(true),
		killBySystem() {
			lock();
			device.kill();
			leaveToSystem();
		},
		reboot() {
			lock();
			device.reboot();
			stack.relaunch = null;
			stack.powered.set(false);
		},
		unlockOnce() {
			stack.powered.set(true);
			leaveToSystem();
		},
	});
}

export function createPhoneWorld({ seed = 1 } = {}): PhoneWorld {
	const makes = new Map<string, Partial<Make> | undefined>();
	const stacks = new Map<string, Stack>();
	const world = createWorld({
		seed,
		fitRadio(name, machine) {
			const stack = ether.add(makes.get(name), machine.foreground);
			stacks.set(name, stack);
			return fit(ether, stack, machine);
		},
	});
	const ether: Ether = createEther(world.timeline, createRandom(seed, "ether"));
	const { space } = ether;

	function stackOf({ name }: Named): Stack {
		const stack = stacks.get(name);
		if (!stack) throw new Error(`There is no phone called ${name}`);
		return stack;
	}

	function putBeside(a: Named, b: Named, metres: number | null): void {
		space.putBeside(stackOf(a), stackOf(b), metres);
		world.wifi.setInRange(a.name, b.name, metres !== null);
	}

	return {
		...world,
		ether,
		async addPhone(name, answers, make) {
			makes.set(name, make);
			const handset = await world.addPhone(name, answers);
			return withControls(ether, handset, stackOf(handset));
		},
		link: (a, b, metres = SIDE_BY_SIDE_METRES) => putBeside(a, b, metres),
		part: (a, b) => putBeside(a, b, null),
		place: (phone, at) => space.place(stackOf(phone), at),
		walk: (phone, to, onArrival) => space.walk(stackOf(phone), to, onArrival),
		onFrame: (listener) =>
			ether.pipes.onFrame((_pipe, _from, frame) => listener(frame)),
		async stop() {
			await world.stop();
			const [misuse] = ether.misuses;
			if (misuse) throw new Error(`A real phone would punish ${misuse}`);
		},
	};
}
