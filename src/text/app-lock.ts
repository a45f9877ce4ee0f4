import { t } from "@lingui/core/macro";

export const appLockRefusals = {
	noPasscode: () => t`First set a passcode in your phone's settings.`,
};

/** The title of the system's prompt for a face, fingerprint or passcode. */
export const LOCK_PROMPTS = {
	unlock: () => t`Unlock Nearby Chat`,
	turnOn: () => t`Turn the app lock on`,
	turnOff: () => t`Turn the app lock off`,
};

export function withheldNoticeBody(): string {
	return t({
		message: "Open the app to see more.",
		comment: "Replaces a notification's text while the app lock is on",
	});
}
