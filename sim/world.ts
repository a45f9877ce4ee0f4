import { type Install, openInstall } from "@/src/install";
import type { Phone } from "@/src/services";
import { blankDatabase } from "./blank-database";
import {
	createField,
	type Field,
	type FieldOptions,
	type SimulatedDevice,
} from "./field";

type Answers = Parameters<Install["setUp"]>[0];

const LISTED_ADULT = {
	birthDate: "1990-05-12",
	mode: "normal",
	listed: true,
	sociable: false,
} as const;

/** A device with the app on it. */
export interface Handset {
	name: string;
	device: SimulatedDevice;
	readonly install: Install;
	/** A new one after each restart. Throws unless the app is ready. */
	readonly phone: Phone;
	/** Kills the app if it is running, and starts it again. */
	restart(): Promise<void>;
}

export interface World extends Field {
	/** Set up as a listed adult nicknamed `name`, but for `answers`. With null it starts from an empty disk, and waits at set-up. */
	addPhone(name: string, answers?: Partial<Answers> | null): Promise<Handset>;
}

export function isUsable({ device, install }: Handset): boolean {
	return device.running() && install.stage.get().kind === "ready";
}

function installOn(device: SimulatedDevice): Handset {
	let install = openInstall(device.launch());
	return {
		name: device.name,
		device,
		get install() {
			return install;
		},
		get phone() {
			const stage = install.stage.get();
			if (stage.kind === "ready") return stage.phone;
			throw new Error(`${device.name} is not ready: ${JSON.stringify(stage)}`);
		},
		restart() {
			install = openInstall(device.launch());
			return install.started;
		},
	};
}

export function createWorld(options?: FieldOptions): World {
	const field = createField(options);
	return {
		...field,
		async addPhone(name, answers = {}) {
			const device = field.addDevice(name);
			if (answers) device.disk.database = await blankDatabase();
			const handset = installOn(device);
			await handset.install.started;
			if (answers)
				await handset.install.setUp({
					...LISTED_ADULT,
					nickname: name,
					...answers,
				});
			return handset;
		},
	};
}
