import {
	AndroidAudioContentType,
	AndroidAudioUsage,
	AndroidImportance,
	AndroidNotificationVisibility,
	getNotificationChannelAsync,
	type NotificationAction,
	type NotificationChannelInput,
	type NotificationContentInput,
	setNotificationCategoryAsync,
	setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import type { Notice, NoticeAction } from "@/src/platform/types";

const RING_SOUND = "ring.wav";
const { PRIVATE, PUBLIC } = AndroidNotificationVisibility;

/** On Android each kind is a channel of that name, which the user can tune. */
const CHANNELS: Record<Notice["kind"], NotificationChannelInput> = {
	message: {
		name: "Messages and waves",
		importance: AndroidImportance.HIGH,
		lockscreenVisibility: PRIVATE,
	},
	alert: {
		name: "Alerts and SOS",
		importance: AndroidImportance.HIGH,
		lockscreenVisibility: PRIVATE,
	},
	search: {
		name: "Someone is looking for you",
		importance: AndroidImportance.HIGH,
		lockscreenVisibility: PUBLIC,
	},
	ring: {
		name: "Someone is ringing this phone",
		importance: AndroidImportance.MAX,
		lockscreenVisibility: PUBLIC,
		sound: RING_SOUND,
		// Alarm volume is not muted with the ringer.
		audioAttributes: {
			usage: AndroidAudioUsage.ALARM,
			contentType: AndroidAudioContentType.SONIFICATION,
		},
	},
};

// The sought person must keep seeing it, until the search ends.
const STAYS = { sticky: true, autoDismiss: false };

export const CONTENTS: Record<Notice["kind"], NotificationContentInput> = {
	message: { sound: true },
	alert: { sound: true },
	search: { ...STAYS, sound: true, categoryIdentifier: "search" },
	ring: { ...STAYS, sound: RING_SOUND, categoryIdentifier: "ring" },
};

function button(
	identifier: NoticeAction,
	buttonTitle: string,
): NotificationAction {
	return {
		identifier,
		buttonTitle,
		options: { opensAppToForeground: false, isAuthenticationRequired: false },
	};
}

export async function isSwitchedOff(kind: Notice["kind"]): Promise<boolean> {
	if (Platform.OS !== "android") return false;
	const channel = await getNotificationChannelAsync(kind);
	return channel?.importance === AndroidImportance.NONE;
}

export async function registerKinds(): Promise<void> {
	const stop = button("stop", "Stop");
	await setNotificationCategoryAsync("search", [stop]);
	await setNotificationCategoryAsync("ring", [
		stop,
		button("silence", "Silence"),
	]);
	if (Platform.OS !== "android") return;
	for (const [kind, channel] of Object.entries(CHANNELS))
		await setNotificationChannelAsync(kind, {
			...channel,
			enableVibrate: true,
		});
}
