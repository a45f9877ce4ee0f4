import { everyPermission } from "@/src/platform/permission-names";
import type { PermissionName, PermissionStatus } from "@/src/platform/types";
import type { Spot } from "./ground";
import { createNoticeTray, type NoticeTray } from "./notices";
import {
	createSavedState,
	createState,
	STORAGE_PREFIX,
	type State,
} from "./saved";

export type Letter = "A" | "B" | "C";

/** What the phone's owner has set, and where they stand. */
export interface Switches {
	spot: Spot;
	heading: number;
	bluetooth: boolean;
	/** The user has paused the radio on the app's Connection page. */
	paused: boolean;
	wifi: boolean;
	/** Whether the phone is on the demo's only Wi-Fi router. */
	router: boolean;
	/** Whether it can start a hotspot, which an iPhone cannot. */
	canHost: boolean;
	gps: boolean;
	compass: boolean;
	passcode: boolean;
	/** Milliseconds that its clock is fast by. */
	clockError: number;
	permissions: Record<PermissionName, PermissionStatus>;
	storageName: string;
}

export interface Prompt {
	name: PermissionName;
	answer(status: PermissionStatus): void;
}

export interface OwnerPrompt {
	reason: string;
	answer(passed: boolean): void;
}

interface Activity {
	/** Counts the app's starts; null between one and the next. */
	launch: number | null;
	/** The window of the app's iframe, once the app has connected to this page. */
	frame: Window | null;
	screen: "app" | "locked" | "settings";
	prompts: readonly Prompt[];
	ownerPrompt: OwnerPrompt | null;
	ringing: boolean;
	/** What the camera points at; null while it is off. */
	camera: Letter | "webcam" | "nothing" | null;
	gpsWatchers: number;
}

/** One simulated phone's hardware and operating system, without the app. */
export interface DemoPhone {
	letter: Letter;
	switches: State<Switches>;
	activity: State<Activity>;
	tray: NoticeTray;
	setPermission(name: PermissionName, status: PermissionStatus): void;
	/** Starts the app, first killing it without warning if it runs. */
	restart(): Promise<void>;
	/** Erases the app's data and resets the switches. The phone keeps its place on the map. */
	reset(): Promise<void>;
}

function factorySettings(): Omit<Switches, "spot"> {
	return {
		heading: 0,
		bluetooth: true,
		paused: false,
		wifi: true,
		router: false,
		canHost: true,
		gps: true,
		compass: true,
		passcode: true,
		clockError: 0,
		permissions: everyPermission("unasked"),
		storageName: `${STORAGE_PREFIX}-${crypto.randomUUID()}`,
	};
}

async function erase(storageName: string): Promise<void> {
	for (const key of Object.keys(localStorage))
		if (key.startsWith(storageName)) localStorage.removeItem(key);
	const root = await navigator.storage.getDirectory();
	// There is no folder if the app never got as far as making one.
	await root.removeEntry(storageName, { recursive: true }).catch(() => {});
}

export function createDemoPhone(letter: Letter, spot: Spot): DemoPhone {
	const switches = createSavedState(letter, { spot, ...factorySettings() });
	const stopped = {
		frame: null,
		screen: "app",
		prompts: [],
		ownerPrompt: null,
		ringing: false,
	} as const;
	const activity = createState<Activity>({
		...stopped,
		launch: null,
		camera: null,
		gpsWatchers: 0,
	});
	const tray = createNoticeTray(
		() => switches.get().permissions.notifications === "granted",
	);
	let launches = 0;

	async function restart(): Promise<void> {
		const launch = ++launches;
		activity.update({ ...stopped, launch: null });
		// The last launch's worker holds this lock for as long as it holds its files.
		await navigator.locks.request(switches.get().storageName, () => {});
		if (launch === launches) activity.update({ launch });
	}

	return {
		letter,
		switches,
		activity,
		tray,
		setPermission: (name, status) =>
			switches.update({
				permissions: { ...switches.get().permissions, [name]: status },
			}),
		restart,
		async reset() {
			const { storageName } = switches.get();
			activity.update({ ...stopped, launch: null });
			switches.update(factorySettings());
			void tray.dismissAll();
			await navigator.locks.request(storageName, () => erase(storageName));
			await restart();
		},
	};
}
