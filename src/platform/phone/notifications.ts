import * as System from "expo-notifications";
import { Platform } from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import { SECOND } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import { createTurns } from "@/src/lib/timing";
import { createEmitter } from "@/src/lib/watchable";
import { NOTICE_BUTTONS } from "@/src/platform/notice-buttons";
import type {
	Notice,
	NoticeResponse,
	Notifications,
} from "@/src/platform/types";
import { i18n } from "@/src/text/i18n";
import { awakeDuring, type Sleeper } from "./awake";
import { escapeForNative } from "./native-text";
import { avatarAttachments, drawAvatar } from "./notice-avatar";
import {
	CONTENTS,
	isSwitchedOff,
	QUIETLY,
	registerKinds,
} from "./notice-kinds";

const log = logFor("notifications");
/** A notification plays its sound once, so a ring is posted again as the sound ends. */
const RING_AGAIN_AT = [20 * SECOND, 40 * SECOND];
/** Android ends a notification's sound when it is updated, so the avatar waits for the chime. */
const CHIME_LASTS = 5 * SECOND;
/** The engine and the screens begin to listen at different moments of a launch. */
const LAUNCH_TAKES = 15 * SECOND;
const ANSWERING_TAKES = 5 * SECOND;

function toResponse({
	actionIdentifier,
	notification: { request },
}: System.NotificationResponse): NoticeResponse {
	const route = request.content.data?.route;
	return {
		id: request.identifier,
		route: typeof route === "string" ? route : "/",
		action:
			Object.values(NOTICE_BUTTONS)
				.flat()
				.find((button) => button === actionIdentifier) ?? "open",
	};
}

async function listShown(): Promise<string[]> {
	const shown = await System.getPresentedNotificationsAsync();
	return shown.map(({ request }) => request.identifier);
}

async function willShow(kind: Notice["kind"]): Promise<boolean> {
	const { status } = await System.getPermissionsAsync();
	return status === "granted" && !(await isSwitchedOff(kind));
}

/** An earlier run's search has no engine behind it, and cannot be swiped away. */
async function dismissLeftSearches(): Promise<void> {
	for (const { request } of await System.getPresentedNotificationsAsync())
		if (request.content.categoryIdentifier)
			await System.dismissNotificationAsync(request.identifier);
}

export function createNotifications(phone: Sleeper): Notifications {
	const { clock } = phone;
	const responses = createEmitter<[NoticeResponse]>();
	const standing = new Map<string, Notice>();
	let launchEndsAt = clock.monotonic() + LAUNCH_TAKES;
	let launchResponse = System.getLastNotificationResponse();
	const queue = createTurns();

	/** One call at a time, in the order asked. */
	function inTurn(work: () => Promise<unknown>): Promise<boolean> {
		return awakeDuring(phone, queue(work)).then(
			(result) => result !== false,
			(error) => {
				log.failure("notify", error);
				return false;
			},
		);
	}

	async function post({
		id,
		kind,
		title,
		body,
		route,
		avatar,
		quiet,
	}: Notice): Promise<void> {
		const attachments = await avatarAttachments(clock, avatar);
		await System.scheduleNotificationAsync({
			identifier: id,
			content: {
				...CONTENTS[kind],
				...(quiet && QUIETLY),
				// These come back in the notification's events.
				title: escapeForNative(title),
				body: escapeForNative(body),
				data: { route },
				...(attachments && { attachments }),
			},
			trigger: Platform.OS === "android" ? { channelId: kind } : null,
		});
	}

	/** On Android, expo-notifications has only one fixed picture for all local notices. */
	function addAvatarLater(notice: Notice): void {
		const { id, kind, avatar } = notice;
		if (kind === "ring" || avatar === undefined) return;
		clock.after(CHIME_LASTS, () =>
			drawAvatar(avatar).then(
				(picture) =>
					inTurn(
						async () =>
							standing.get(id) === notice &&
							nearbyRadio.addNoticePicture(id, picture),
					),
				(error) => log.failure("avatar", error),
			),
		);
	}

	async function show(notice: Notice): Promise<boolean> {
		// Replacing a ring may leave its sound playing; removing it does not.
		if (standing.get(notice.id)?.kind === "ring") await dismiss(notice.id);
		if (!(await willShow(notice.kind))) return false;
		standing.set(notice.id, notice);
		await post(notice);
		if (Platform.OS === "android") addAvatarLater(notice);
		for (const ms of notice.kind === "ring" ? RING_AGAIN_AT : [])
			clock.after(ms, () =>
				inTurn(async () => standing.get(notice.id) === notice && post(notice)),
			);
		return true;
	}

	async function dismiss(id: string): Promise<void> {
		const remove = (): Promise<void> => System.dismissNotificationAsync(id);
		// Android posts a moment after it says so, and a quick dismissal can come first.
		if (standing.delete(id))
			clock.after(SECOND, () =>
				inTurn(async () => standing.has(id) || remove()),
			);
		await remove();
	}

	async function dismissAll(): Promise<void> {
		launchResponse = null;
		for (const id of [...standing.keys()]) await dismiss(id);
		await System.dismissAllNotificationsAsync();
	}

	// Asked only while the app is on screen. The engine has already decided.
	System.setNotificationHandler({
		async handleNotification({ request }) {
			const stands = standing.has(request.identifier);
			return {
				shouldShowBanner: stands,
				shouldShowList: stands,
				shouldPlaySound: stands,
				shouldSetBadge: false,
			};
		},
	});
	System.addNotificationResponseReceivedListener((response) => {
		// A near deadline keeps the phone awake, so that Stop is sent before it sleeps again.
		clock.after(ANSWERING_TAKES, () => {});
		// On Android the engine can outlive the screens, which this tap then starts anew.
		launchResponse = response;
		launchEndsAt = clock.monotonic() + LAUNCH_TAKES;
		responses.emit(toResponse(response));
	});
	void inTurn(registerKinds);
	i18n.on("change", () => inTurn(registerKinds));
	void inTurn(dismissLeftSearches);

	return {
		show: (notice) => inTurn(() => show(notice)),
		isShown: (id) => inTurn(async () => (await listShown()).includes(id)),
		listShown: () => queue(listShown),
		dismiss: async (id) => void (await inTurn(() => dismiss(id))),
		dismissAll: async () => void (await inTurn(dismissAll)),
		onResponse(listener) {
			if (launchResponse && clock.monotonic() < launchEndsAt)
				listener(toResponse(launchResponse));
			return responses.on(listener);
		},
	};
}
