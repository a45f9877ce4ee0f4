import { t } from "@lingui/core/macro";
import type { CheckName, Obstacle } from "@/src/api/self-check";

interface CheckWords {
	title: string;
	/** What to do if it fails. */
	advice: string;
}

const faultInTheApp = (): string =>
	t`This is a fault in the app. Copy the result, and pass it to whoever gave you the app.`;
const freeSpace = (): string =>
	t`Free some space on the phone, restart it, and check again.`;
const restartBluetooth = (): string =>
	t`Turn Bluetooth off and on, or restart the phone, and check again.`;

export const CHECK_WORDS: Record<CheckName, () => CheckWords> = {
	cryptography: () => ({
		title: t`Encrypting messages`,
		advice: faultInTheApp(),
	}),
	keyStore: () => ({
		title: t`Keeping your key`,
		advice: t`Restart the phone, unlock it, and check again.`,
	}),
	database: () => ({ title: t`Saving messages`, advice: freeSpace() }),
	files: () => ({ title: t`Saving files`, advice: freeSpace() }),
	photos: () => ({ title: t`Preparing photos`, advice: freeSpace() }),
	dates: () => ({ title: t`Dates and numbers`, advice: faultInTheApp() }),
	notification: () => ({
		title: t`Notifications`,
		advice: t`In the app's settings, allow every kind of notification.`,
	}),
	advertising: () => ({
		title: t`Being seen by other phones`,
		advice: restartBluetooth(),
	}),
	scanning: () => ({
		title: t`Seeing other phones`,
		advice: restartBluetooth(),
	}),
	ring: () => ({
		title: t`Ringing to be found`,
		advice: t`Turn the media volume up, disconnect any headphones, and check again.`,
	}),
	locked: () => ({
		title: t`Working while locked`,
		advice: t`In the app's settings, let it run and use the battery in the background.`,
	}),
};

export const OBSTACLE_ADVICE: Record<Obstacle, () => string> = {
	noRadio: () =>
		t`Bluetooth isn't in use. See that it is on, allowed and not paused.`,
	locationOff: () => t`Turn Location on, and check again.`,
	nobodyHeard: () =>
		t`No other phone was seen. Open the app on one next to you, and check again.`,
	noNotifications: () => t`Allow notifications, and check again.`,
	notLocked: () => t`The phone wasn't locked for long enough. Start again.`,
};
