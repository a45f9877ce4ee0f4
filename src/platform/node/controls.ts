import {
	createEmitter,
	createWritable,
	type Unsubscribe,
	type Watchable,
	type Writable,
} from "@/src/lib/watchable";
import { everyPermission } from "@/src/platform/permission-names";
import type {
	Notice,
	NoticeResponse,
	OwnerCheck,
	PermissionName,
	PermissionStatus,
	Platform,
} from "@/src/platform/types";
import type { Fix } from "@/src/rules/guidance";

/** What the person holding a simulated phone can see and set. */
export interface MachineControls {
	foreground: Writable<boolean>;
	locales: Writable<readonly string[]>;
	/** All start as granted. If a test resets one to "unasked", the app's next request is granted. */
	permissions: Watchable<Record<PermissionName, PermissionStatus>>;
	setPermission(name: PermissionName, status: PermissionStatus): void;
	/** The notifications on show, by id. */
	notices: Map<string, Notice>;
	/** Every notification ever shown. */
	noticeHistory: Notice[];
	tapNotice(id: string, action?: NoticeResponse["action"]): void;
	ringing: Writable<boolean>;
	/** What the user does at a prompt for their face, fingerprint or passcode. */
	answerOwnerCheck: Writable<() => Promise<OwnerCheck>>;
	/** Null for no fix. */
	fix: Writable<Fix | null>;
	/** Null for no compass. */
	heading: Writable<number | null>;
	counts: {
		/** Timers that have fired. */
		wakeUps: number;
		/** Times the position was asked for or watched. */
		positionUses: number;
		/** Position and compass watches that are running now. */
		sensorWatches: number;
		settingsOpened: number;
	};
}

/** The app from one launch until it is killed. */
export interface Run {
	/** Throws once the run has been killed. */
	check(): void;
	/** Has the subscription end when the app is killed. */
	own(unsubscribe: Unsubscribe): Unsubscribe;
}

type ControlledParts = Pick<
	Platform,
	| "foreground"
	| "locales"
	| "permissions"
	| "notifications"
	| "ringer"
	| "screenLock"
	| "position"
>;

export function createControls(): [
	MachineControls,
	(run: Run) => ControlledParts,
] {
	const responses = createEmitter<[NoticeResponse]>();
	const permissions = createWritable<Record<PermissionName, PermissionStatus>>(
		everyPermission("granted"),
	);
	let unheard: NoticeResponse | null = null;

	const controls: MachineControls = {
		foreground: createWritable(true),
		locales: createWritable<readonly string[]>(["en-GB"]),
		permissions,
		setPermission: (name, status) =>
			permissions.set({ ...permissions.get(), [name]: status }),
		notices: new Map(),
		noticeHistory: [],
		tapNotice(id, action = "open") {
			const notice = notices.get(id);
			if (!notice) throw new Error(`No notification "${id}" is on show`);
			if (action === "open") notices.delete(id);
			unheard = { id, route: notice.route, action };
			responses.emit(unheard);
		},
		ringing: createWritable(false),
		answerOwnerCheck: createWritable(async (): Promise<OwnerCheck> => "passed"),
		fix: createWritable<Fix | null>(null),
		heading: createWritable<number | null>(null),
		counts: {
			wakeUps: 0,
			positionUses: 0,
			sensorWatches: 0,
			settingsOpened: 0,
		},
	};
	const { notices, counts } = controls;

	function partsFor({ check, own }: Run): ControlledParts {
		function owned<Value>({ get, watch }: Watchable<Value>): Watchable<Value> {
			return { get, watch: (listener) => own(watch(listener)) };
		}

		function sense<Value>(
			sensor: Watchable<Value | null>,
			listener: (value: Value) => void,
		): Unsubscribe {
			const report = (value: Value | null): unknown =>
				value === null || listener(value);
			const stop = sensor.watch(report);
			counts.sensorWatches++;
			report(sensor.get());
			return own(() => {
				counts.sensorWatches--;
				stop();
			});
		}

		async function ring(on: boolean): Promise<void> {
			check();
			controls.ringing.set(on);
		}

		own(() => controls.ringing.set(false));
		return {
			foreground: owned(controls.foreground),
			locales: owned(controls.locales),
			permissions: {
				status: owned(permissions),
				async request(name) {
					if (permissions.get()[name] === "unasked")
						controls.setPermission(name, "granted");
					return permissions.get()[name];
				},
				openSettings: async () => void counts.settingsOpened++,
			},
			notifications: {
				async show(notice) {
					check();
					if (permissions.get().notifications !== "granted") return false;
					notices.set(notice.id, notice);
					controls.noticeHistory.push(notice);
					return true;
				},
				isShown: async (id) => notices.has(id),
				listShown: async () => [...notices.keys()],
				async dismiss(id) {
					check();
					notices.delete(id);
				},
				async dismissAll() {
					check();
					notices.clear();
				},
				onResponse(listener) {
					function hear(response: NoticeResponse): void {
						unheard = null;
						listener(response);
					}
					if (unheard) hear(unheard);
					return own(responses.on(hear));
				},
			},
			screenLock: {
				checkOwner: () => controls.answerOwnerCheck.get()(),
				hideInSwitcher() {},
			},
			ringer: { start: () => ring(true), stop: () => ring(false) },
			position: {
				async once() {
					counts.positionUses++;
					return controls.fix.get();
				},
				watch(listener) {
					counts.positionUses++;
					return sense(controls.fix, listener);
				},
				watchHeading: (listener) => sense(controls.heading, listener),
			},
		};
	}

	return [controls, partsFor];
}
