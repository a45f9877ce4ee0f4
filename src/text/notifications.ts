import { t } from "@lingui/core/macro";

/** A notification's words. Each feature's file has those of its own notifications. */
export interface NoticeText {
	title: string;
	body: string;
}

/** What Android's settings call each kind of notification. */
export const CHANNEL_NAMES = {
	message: () => t`Messages and waves`,
	alert: () => t`Alerts and SOS`,
	search: () => t`Someone is looking for you`,
	ring: () => t`Someone is ringing this phone`,
	stopped: () => t`You stopped a search`,
	service: () => t`Running in the background`,
};

export const BUTTON_TITLES = {
	here: () => t`I'm here`,
	stop: () => t`Stop the search`,
	turnOff: () => t`Turn Find off`,
	silence: () =>
		t({ message: "Silence", comment: "Button that stops the ringing" }),
};

/** The notification that Android shows while the app runs in the background. */
export function runningNotice(): NoticeText {
	return {
		title: t`Staying in touch nearby`,
		body: t`Using Bluetooth to receive your messages and carry other people's. Tap to pause.`,
	};
}

export function waitingForBluetoothNotice(): NoticeText {
	return {
		title: t`Waiting for Bluetooth`,
		body: t`Messages will wait until it is on. Tap to pause.`,
	};
}

export function openOnceNotice(): NoticeText {
	return {
		title: t`Open Nearby Chat once`,
		body: t`Until you do, other phones can find this one, but it can't look for them.`,
	};
}

export function stoppedNotice(): NoticeText {
	return {
		title: t`Messages can't reach you`,
		body: t`Nearby Chat has stopped. Tap to see what to do.`,
	};
}

export function testNotice(): NoticeText {
	return { title: t`Check this phone`, body: t`This is a test notification.` };
}

export function checkFinishedNotice(): NoticeText {
	return {
		title: t`The app works while locked`,
		body: t`The check is finished. Tap to go back.`,
	};
}
