import type { Device } from "@/src/device/types";
import { type LogLine, redirectLogs } from "@/src/lib/logger";
import type { Unsubscribe } from "@/src/lib/watchable";
import {
	createMachine,
	DiskFull,
	Killed,
	type Machine,
} from "@/src/platform/node/machine";
import { createRandom } from "@/src/platform/node/random";
import { createTimeline, type Timeline } from "@/src/platform/node/timeline";
import type { Clock, Files, Platform } from "@/src/platform/types";
import { createAir } from "@/src/transport/memory/air";
import { createAntennaPair } from "@/src/transport/memory/antenna";
import { createMemoryTransport } from "@/src/transport/memory/transport";
import type { Air, RadioModel } from "@/src/transport/memory/types";
import {
	createSimulatedWifi,
	type SimulatedWifi,
} from "@/src/transport/memory/wifi";
import type { Radio } from "@/src/transport/types";
import { createWifiTransport } from "@/src/transport/wifi/transport";
import type { Network } from "@/src/transport/wifi/types";

interface RealParts {
	network: Network;
	files?: Files;
}

/** One phone's Bluetooth. */
export interface FittedRadio
	extends Pick<
		SimulatedDevice,
		"setBluetooth" | "setSuspended" | "pendingTimers"
	> {
	/** Gives a run of the app its radio, and the clock that goes with it. */
	launch(platform: Platform): { radio: Radio; clock: Clock; onKilled(): void };
}

export interface FieldOptions {
	seed?: number;
	radio?: Partial<RadioModel>;
	/** In place of a phone's simulated Wi-Fi and files. */
	realParts?(name: string): RealParts;
	/** In place of the ideal radio. */
	fitRadio?(name: string, machine: Machine, air: Air): FittedRadio;
}

/** A simulated phone with its radio. */
export interface SimulatedDevice extends Omit<Machine, "launch" | "setAsleep"> {
	name: string;
	/** Starts a run of the app, and kills the last one. */
	launch(): Device;
	setBluetooth(on: boolean): void;
	/** Timers and the radio stop, and no neighbour is told. */
	setSuspended(suspended: boolean): void;
}

type Named = { name: string };

/** Devices with no app on them yet, on one virtual clock and one air. */
export interface Field extends Pick<Timeline, "run" | "until"> {
	timeline: Timeline;
	air: Air;
	wifi: SimulatedWifi;
	addDevice(name: string): SimulatedDevice;
	/** Brings two phones into range. Their link is up two seconds later. */
	link(a: Named, b: Named): void;
	part(a: Named, b: Named): void;
	/** Every frame that any phone sends. */
	onFrame(listener: (frame: Uint8Array) => void): Unsubscribe;
	/**
	 * `run`, `until` and `stop` throw any failure that the engine has logged, but
	 * for a kill or a full disk. After this call, failures gather in the list instead.
	 */
	expectFailures(): LogLine[];
	stop(): Promise<void>;
}

function fitIdealRadio(name: string, machine: Machine, air: Air): FittedRadio {
	let switchedOn = true;

	function updateState(): void {
		const permission = machine.permissions.get().bluetooth;
		const power = switchedOn ? "on" : "off";
		air.setState(name, {
			bluetooth: permission === "granted" ? power : permission,
		});
	}

	machine.permissions.watch(updateState);
	return {
		launch({ clock }) {
			const antennas = createAntennaPair();
			const onKilled = air.join(name, antennas.air);
			const radio = createMemoryTransport(antennas.phone, clock);
			return { radio, clock, onKilled };
		},
		setBluetooth(on) {
			switchedOn = on;
			updateState();
		},
		setSuspended(suspended) {
			machine.setAsleep(suspended);
			air.setVanished(name, suspended);
		},
		pendingTimers: machine.pendingTimers,
	};
}

function assemble(
	name: string,
	machine: Machine,
	bluetooth: FittedRadio,
	wifi: SimulatedWifi,
	real?: RealParts,
): SimulatedDevice {
	return {
		...machine,
		...bluetooth,
		name,
		launch() {
			const platform = machine.launch(() => {
				onKilled();
				release();
			});
			const { network, release } = wifi.join(name);
			const { radio, clock, onKilled } = bluetooth.launch(platform);
			platform.clock = clock;
			if (real?.files) platform.files = real.files;
			const transport = {
				...radio,
				...createWifiTransport(real?.network ?? network, platform),
			};
			return { platform, transport };
		},
	};
}

export function createField({
	seed = 1,
	radio,
	realParts,
	fitRadio = fitIdealRadio,
}: FieldOptions = {}): Field {
	const timeline = createTimeline();
	const random = createRandom(seed, "air").fraction;
	const air = createAir({ clock: timeline, random, radio });
	const wifi = createSimulatedWifi(timeline);
	const machines = new Map<string, Machine>();
	const failures: LogLine[] = [];
	let failuresExpected = false;

	redirectLogs((line) => {
		const staged =
			line.error instanceof Killed || line.error instanceof DiskFull;
		if ("error" in line && !staged) failures.push(line);
	});

	function throwFailure(): void {
		const [first] = failuresExpected ? [] : failures.splice(0);
		if (!first) return;
		throw new Error(`[${first.module}] ${first.event}: ${first.error}`, {
			cause: first.error,
		});
	}

	function setInRange(a: Named, b: Named, inRange: boolean): void {
		for (const medium of [air, wifi])
			medium.setInRange(a.name, b.name, inRange);
	}

	return {
		timeline,
		air,
		wifi,
		addDevice(name) {
			if (machines.has(name)) throw new Error(`Two phones are called ${name}`);
			const machine = createMachine(
				timeline,
				createRandom(seed, `phone/${name}`),
			);
			machines.set(name, machine);
			const bluetooth = fitRadio(name, machine, air);
			return assemble(name, machine, bluetooth, wifi, realParts?.(name));
		},
		link: (a, b) => setInRange(a, b, true),
		part: (a, b) => setInRange(a, b, false),
		onFrame: (listener) =>
			air.tap((event) => event.kind === "frame" && listener(event.frame)),
		run: (ms) => timeline.run(ms).finally(throwFailure),
		until: (condition, limitMs) =>
			timeline.until(condition, limitMs).finally(throwFailure),
		expectFailures() {
			failuresExpected = true;
			return failures;
		},
		async stop() {
			await timeline.run(0);
			for (const { kill, disk } of machines.values()) {
				kill();
				disk.database?.close();
			}
			throwFailure();
		},
	};
}
