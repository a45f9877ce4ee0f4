import {
	getRecordingPermissionsAsync,
	requestRecordingPermissionsAsync,
} from "expo-audio";
import { Camera, type PermissionResponse } from "expo-camera";
import {
	getForegroundPermissionsAsync,
	requestForegroundPermissionsAsync,
} from "expo-location";
import {
	getPermissionsAsync,
	requestPermissionsAsync,
} from "expo-notifications";
import { IPv4 } from "ipaddr.js";
import {
	AppState,
	type Permission,
	PermissionsAndroid,
	Platform,
} from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import {
	ANDROID_12,
	ANDROID_13,
	isAndroidBefore,
} from "@/src/platform/android-version";
import type { PermissionName, PermissionStatus } from "@/src/platform/types";
import { isSwitchedOff } from "./notice-kinds";

/** Long enough for an iOS alert to have covered the app. */
const ALERT_APPEARS_MS = 700;

/** One permission as this system has it. */
interface Prompt {
	/** Never prompts. Some systems cannot tell "not yet" from "no", hence `asked`. */
	read(asked: boolean): Promise<PermissionStatus>;
	/** False if the system could not be made to ask. */
	ask(): Promise<unknown>;
}

const refusal = (asked: boolean): PermissionStatus =>
	asked ? "denied" : "unasked";

interface ExpoAnswer {
	status: `${PermissionResponse["status"]}`;
	canAskAgain: boolean;
}

function expoPrompt(
	read: () => Promise<ExpoAnswer>,
	ask: () => Promise<unknown>,
): Prompt {
	return {
		ask,
		async read(asked) {
			const { status, canAskAgain } = await read();
			if (status === "granted") return "granted";
			// Android 13 calls notifications denied before it has asked.
			return refusal(status === "denied" && (asked || !canAskAgain));
		},
	};
}

/** With the search channel off, the phone declines searches just as it does without the permission. */
function notificationsPrompt(): Prompt {
	const { ask, read } = expoPrompt(
		getPermissionsAsync,
		requestPermissionsAsync,
	);
	return {
		ask,
		read: async (asked) =>
			(await isSwitchedOff("search")) ? "denied" : read(asked),
	};
}

/** An approximate position is kilometres out, and Android will not join a hotspot with it. */
async function readPreciseLocation(): Promise<ExpoAnswer> {
	const answer = await getForegroundPermissionsAsync();
	const approximate =
		answer.android?.accuracy === "coarse" || answer.ios?.accuracy === "reduced";
	return answer.status === "granted" && approximate
		? { status: "denied", canAskAgain: false }
		: answer;
}

function androidPrompt(...needed: Permission[]): Prompt {
	return {
		ask: () => PermissionsAndroid.requestMultiple(needed),
		async read(asked) {
			const held = await Promise.all(
				needed.map((permission) => PermissionsAndroid.check(permission)),
			);
			return held.every(Boolean) ? "granted" : refusal(asked);
		},
	};
}

/** Null when the phone is on no local network, where iOS has nothing to allow. */
async function mayReachNeighbour(): Promise<boolean | null> {
	const [own] = await nearbyRadio.localAddresses();
	if (!own) return null;
	const octets = IPv4.parse(own.address).toByteArray();
	const neighbour = octets.map((octet, at) => (at === 3 ? octet ^ 2 : octet));
	return nearbyRadio.mayReachLocally(neighbour.join("."));
}

function alertAnswered(): Promise<void> {
	return new Promise((resolve) =>
		setTimeout(() => {
			if (AppState.currentState === "active") return resolve();
			const watch = AppState.addEventListener("change", () => {
				watch.remove();
				resolve();
			});
		}, ALERT_APPEARS_MS),
	);
}

const iosLocalNetwork: Prompt = {
	async read(asked) {
		if (!asked) return "unasked";
		return (await mayReachNeighbour()) === false ? "denied" : "granted";
	},
	async ask() {
		if ((await mayReachNeighbour()) === null) return false;
		return alertAnswered();
	},
};

function radioPrompts(): Record<"bluetooth" | "localNetwork", Prompt> {
	if (Platform.OS === "ios")
		return {
			bluetooth: {
				read: async () => nearbyRadio.bluetoothAuthorization(),
				ask: () => nearbyRadio.askForBluetooth(),
			},
			localNetwork: iosLocalNetwork,
		};
	return {
		bluetooth: isAndroidBefore(ANDROID_12)
			? androidPrompt("android.permission.ACCESS_FINE_LOCATION")
			: androidPrompt(
					"android.permission.BLUETOOTH_SCAN",
					"android.permission.BLUETOOTH_ADVERTISE",
					"android.permission.BLUETOOTH_CONNECT",
				),
		localNetwork: isAndroidBefore(ANDROID_13)
			? androidPrompt()
			: androidPrompt("android.permission.NEARBY_WIFI_DEVICES"),
	};
}

export function systemPrompts(): Record<PermissionName, Prompt> {
	return {
		...radioPrompts(),
		notifications: notificationsPrompt(),
		camera: expoPrompt(
			Camera.getCameraPermissionsAsync,
			Camera.requestCameraPermissionsAsync,
		),
		microphone: expoPrompt(
			getRecordingPermissionsAsync,
			requestRecordingPermissionsAsync,
		),
		location: expoPrompt(
			readPreciseLocation,
			requestForegroundPermissionsAsync,
		),
	};
}
