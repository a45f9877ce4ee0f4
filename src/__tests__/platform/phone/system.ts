import { EventEmitter } from "node:events";

/** Stand-ins for the libraries that reach a phone's system, answering as their sources do. */
export function fakeSystem(OS: "android" | "ios", Version: number) {
	const events = new EventEmitter().setMaxListeners(0);
	const system = {
		events,
		granted: new Set<string>(),
		userAllows: true,
		prompts: [] as string[],
		locationOn: true,
		battery: { batteryLevel: 0.8, batteryState: 1, lowPowerMode: false },
		restricted: false,
		awakeUntil: 0,
		hiddenInSwitcher: false,
		/** 0 with no passcode, 1 with only a PIN. */
		securityLevel: 1,
		authenticate: jest.fn(),
		/** Answers the owner check that is under way. */
		endPrompt: null,
		onWifi: true,
		centrals: 0,
		preciseLocation: true,
		/** The notification of Android's service, while that runs. */
		service: null as { title: string; text: string } | null,
		keychain: new Map<string, string>(),
		paths: new Set<string>(),
		excluded: [] as string[],
		settings: new Map<string, string>(),
		channels: new Map(),
		/** Where an iPhone shows notifications once they are allowed. */
		iosAlerts: {
			allowsDisplayOnLockScreen: true,
			allowsDisplayInNotificationCenter: true,
		},
		locales: [{ languageTag: "en-GB", regionCode: "GB" }],
		categories: new Map(),
		tray: new Map(),
		posts: 0,
		lastResponse: null,
	};

	function listen(name: string, listener) {
		events.on(name, listener);
		return { remove: () => events.off(name, listener) };
	}
	async function prompt(name: string) {
		system.prompts.push(name);
		if (system.userAllows) system.granted.add(name);
	}
	const statusOf = (name: string, atFirst = "undetermined") => {
		if (system.granted.has(name)) return "granted";
		return system.prompts.includes(name) ? "denied" : atFirst;
	};
	const expoPermission = (name: string, infix: string, atFirst?: string) => ({
		[`request${infix}PermissionsAsync`]: () => prompt(name),
		[`get${infix}PermissionsAsync`]: async () => ({
			status: statusOf(name, atFirst),
			canAskAgain: true,
			...(name === "notifications" &&
				OS === "ios" && {
					ios: system.granted.has(name) ? system.iosAlerts : {},
				}),
		}),
	});
	const store = (map: Map<string, string>, [get, set, remove]: string[]) => ({
		[get]: async (key) => map.get(key) ?? null,
		[set]: async (key, value) => void map.set(key, value),
		[remove]: async (key) => void map.delete(key),
	});
	const short = (name: string) => name.replace("android.permission.", "");
	const done = async () => {};
	function deadline() {
		let timeout: ReturnType<typeof setTimeout>;
		return (atUptime: number) => {
			clearTimeout(timeout);
			timeout = setTimeout(
				() => events.emit("onDeadline", {}),
				Math.ceil(atUptime - performance.now()),
			);
		};
	}

	const AppState = { currentState: "active", addEventListener: listen };
	function moveTo(state: string) {
		AppState.currentState = state;
		events.emit("change", state);
	}

	class Path {
		uri: string;
		constructor(parent, name: string) {
			this.uri = `${parent.uri}/${name}`;
		}
		get exists() {
			return system.paths.has(this.uri);
		}
		create = () => system.paths.add(this.uri);
		delete = () => system.paths.delete(this.uri);
	}

	const libraries = {
		"react-native": {
			Platform: { OS, Version },
			AppState,
			PermissionsAndroid: {
				check: async (name) => system.granted.has(short(name)),
				requestMultiple: (names) => Promise.all(names.map(short).map(prompt)),
			},
		},
		"@/modules/nearby-radio": {
			nearbyRadio: {
				uptime: () => performance.now(),
				bootId: () => "1",
				addListener: listen,
				setTimer: deadline(),
				stayAwake(ms) {
					system.awakeUntil = performance.now() + ms;
				},
				...(OS === "android" && {
					setAlarm: deadline(),
					async startService(title, text) {
						const allowed =
							system.service || AppState.currentState === "active";
						if (Version >= 31 && !allowed) throw new Error("Start not allowed");
						system.service = { title, text };
					},
					async stopService() {
						system.service = null;
					},
					isServiceRunning: async () => system.service !== null,
					hideInSwitcher(hidden) {
						system.hiddenInSwitcher = hidden;
					},
				}),
				async addNoticePicture(id, picture) {
					if (system.tray.has(id)) system.tray.get(id).picture = picture;
				},
				isBackgroundRestricted: () => system.restricted,
				excludeFromBackup: (uri) => system.excluded.push(uri),
				bluetoothAuthorization: () => statusOf("bluetooth", "unasked"),
				askForBluetooth: () => prompt("bluetooth"),
				localAddresses: async () =>
					system.onWifi ? [{ address: "192.0.2.7" }] : [],
				async mayReachLocally() {
					if (!system.prompts.includes("localNetwork"))
						await prompt("localNetwork");
					return system.granted.has("localNetwork");
				},
			},
		},
		"react-native-tcp-socket": {},
		"react-native-wifi-reborn": {},
		"react-native-ble-plx": {
			BleManager: class {
				number = ++system.centrals;
				onStateChange(listener) {
					void done().then(() => listener("PoweredOn"));
					return listen("power", listener);
				}
			},
		},
		"expo-notifications": {
			AndroidImportance: { NONE: 2, HIGH: 6, MAX: 7 },
			AndroidAudioUsage: { ALARM: 4 },
			AndroidAudioContentType: {},
			AndroidNotificationVisibility: {},
			...expoPermission(
				"notifications",
				"",
				OS === "android" ? "denied" : undefined,
			),
			setNotificationHandler: done,
			setNotificationCategoryAsync: (id, actions) =>
				system.categories.set(id, actions),
			setNotificationChannelAsync: (id, channel) =>
				system.channels.set(id, channel),
			getNotificationChannelAsync: (id) => system.channels.get(id),
			getPresentedNotificationsAsync: () => [...system.tray.values()],
			dismissNotificationAsync: (id) => system.tray.delete(id),
			dismissAllNotificationsAsync: () => system.tray.clear(),
			scheduleNotificationAsync(request) {
				system.posts++;
				system.tray.set(request.identifier, { request });
			},
			getLastNotificationResponse: () => system.lastResponse,
			addNotificationResponseReceivedListener: (listener) =>
				listen("response", listener),
		},
		"expo-location": {
			...expoPermission("location", "Foreground"),
			getForegroundPermissionsAsync: async () => ({
				status: statusOf("location"),
				canAskAgain: true,
				[OS]: {
					accuracy: {
						android: system.preciseLocation ? "fine" : "coarse",
						ios: system.preciseLocation ? "full" : "reduced",
					}[OS],
				},
			}),
			Accuracy: {},
			hasServicesEnabledAsync: async () => system.locationOn,
			watchPositionAsync: async (_options, listener) => listen("fix", listener),
		},
		"expo-battery": {
			BatteryState: { UNPLUGGED: 1 },
			getPowerStateAsync: async () => system.battery,
			// Silent, as they are on Android in a pocket.
			addLowPowerModeListener: done,
			addBatteryLevelListener: done,
			addBatteryStateListener: done,
		},
		"expo-file-system": {
			Directory: Path,
			File: Path,
			Paths: {
				document: { uri: "documents" },
				cache: {
					uri: "cache",
					list: () => [new Path({ uri: "cache" }, "lent")],
				},
			},
		},
		"expo-secure-store": store(system.keychain, [
			"getItemAsync",
			"setItemAsync",
			"deleteItemAsync",
		]),
		"@react-native-async-storage/async-storage": store(system.settings, [
			"getItem",
			"setItem",
			"removeItem",
		]),
		"expo-audio": expoPermission("microphone", "Recording"),
		"expo-camera": { Camera: expoPermission("camera", "Camera") },
		"expo-local-authentication": {
			SecurityLevel: { NONE: 0 },
			getEnrolledLevelAsync: async () => system.securityLevel,
			async authenticateAsync() {
				if (system.endPrompt) return { success: false, error: "app_cancel" };
				try {
					return await new Promise((resolve, reject) => {
						system.endPrompt = resolve;
						system.authenticate().then(resolve, reject);
					});
				} finally {
					system.endPrompt = null;
				}
			},
			async cancelAuthenticate() {
				if (OS !== "android") throw new Error("Unavailable");
				system.endPrompt?.({ success: false, error: "user_cancel" });
			},
		},
		"expo-localization": { getLocales: () => system.locales },
		"expo-linking": { createURL: String },
		"expo-crypto": { getRandomValues: (bytes) => bytes.fill(1) },
		"expo-image": { Image: {} },
		"expo-image-manipulator": {
			SaveFormat: {},
			ImageManipulator: {
				manipulate: () => ({
					renderAsync: async () => ({
						saveAsync: async () => ({ uri: "file:///avatar.png" }),
					}),
				}),
			},
		},
		"expo-intent-launcher": {},
		"expo-sqlite": {},
		"react-native-get-random-values": {},
		"react-native-libsodium": {},
	};

	return Object.assign(system, {
		/** Starts the app anew, and lets it read the system. */
		async launch(state = "active") {
			AppState.currentState = state;
			events.removeAllListeners();
			jest.clearAllTimers();
			jest.resetModules();
			for (const [name, library] of Object.entries(libraries))
				jest.doMock(name, () => library);
			const device = require("@/src/device").createDevice();
			await jest.advanceTimersByTimeAsync(0);
			return { ...device.platform, transport: device.transport };
		},
		async returnToApp() {
			moveTo("active");
			await jest.advanceTimersByTimeAsync(2000);
		},
		async leaveApp() {
			moveTo("background");
			await jest.advanceTimersByTimeAsync(0);
		},
	});
}
