import {
	AndroidAudioContentType,
	AndroidAudioUsage,
	AndroidImportance,
	AndroidNotificationVisibility,
	getNotificationChannelAsync,
	getPermissionsAsync,
	type NotificationAction,
	type NotificationChannelInput,
	type NotificationContentInput,
	setNotificationCategoryAsync,
	setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";
import { NOTICE_BUTTONS } from "@/src/platform/notice-buttons";
import type { Notice, NoticeAction } from "@/src/platform/types";
import { BUTTON_TITLES, CHANNEL_NAMES } from "@/src/text/notifications";

const RING_SOUND = "ring.wav";
const { PRIVATE, PUBLIC } = AndroidNotificationVisibility;

/** On Android each kind is a channel of that name, which the user can tune. */
const channels = (): Record<Notice["kind"], NotificationChannelInput> => ({
	message: {
		name: CHANNEL_NAMES.message(),
		importance: AndroidImportance.HIGH,
		lockscreenVisibility: PRIVATE,
	},
	alert: {
		name: CHANNEL_NAMES.alert(),
		importance: AndroidImportance.HIGH,
		lockscreenVisibility: PRIVATE,
	},
	search: {
		name: CHANNEL_NAMES.search(),
		importance: AndroidImportance.HIGH,
		lockscreenVisibility: PUBLIC,
	},
	stopped: {
		name: CHANNEL_NAMES.stopped(),
		importance: AndroidImportance.DEFAULT,
		lockscreenVisibility: PRIVATE,
	},
	ring: {
		name: CHANNEL_NAMES.ring(),
		importance: AndroidImportance.MAX,
		lockscreenVisibility: PUBLIC,
		sound: RING_SOUND,
		// Alarm volume is not muted with the ringer.
		audioAttributes: {
			usage: AndroidAudioUsage.ALARM,
			contentType: AndroidAudioContentType.SONIFICATION,
		},
	},
});

// The sought person must keep seeing it, until the search ends.
const STAYS = { sticky: true, autoDismiss: false };

export const CONTENTS: Record<Notice["kind"], NotificationContentInput> = {
	message: { sound: true },
	alert: { sound: true },
	search: { ...STAYS, sound: true, categoryIdentifier: "search" },
	ring: { ...STAYS, sound: RING_SOUND, categoryIdentifier: "ring" },
	stopped: { sound: true, categoryIdentifier: "stopped" },
};

/** With no sound and no vibration pattern, expo-notifications overrides the channel and posts silently. */
export const QUIETLY: NotificationContentInput = { sound: false };

function button(identifier: NoticeAction): NotificationAction {
	return {
		identifier,
		buttonTitle: BUTTON_TITLES[identifier](),
		options: {
			opensAppToForeground: false,
			// Whoever picks up a locked iPhone can answer or stop one search, but not turn Find off.
			isAuthenticationRequired: identifier === "turnOff",
		},
	};
}

/** An iPhone's settings can allow notifications, yet leave them no place to stay. */
async function staysNowhere(): Promise<boolean> {
	const { status, ios } = await getPermissionsAsync();
	return (
		status === "granted" &&
		!ios?.allowsDisplayOnLockScreen &&
		!ios?.allowsDisplayInNotificationCenter
	);
}

export async function isSwitchedOff(kind: Notice["kind"]): Promise<boolean> {
	if (Platform.OS === "ios")
		return CONTENTS[kind].sticky === true && staysNowhere();
	const channel = await getNotificationChannelAsync(kind);
	return channel?.importance === AndroidImportance.NONE;
}

export async function registerKinds(): Promise<void> {
	for (const [kind, actions] of Object.entries(NOTICE_BUTTONS))
		await setNotificationCategoryAsync(kind, actions.map(button));
	if (Platform.OS !== "android") return;
	for (const [kind, channel] of Object.entries(channels()))
		await setNotificationChannelAsync(kind, {
			...channel,
			enableVibrate: true,
		});
}
