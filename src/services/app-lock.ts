import { MINUTE, SECOND } from "@/src/lib/durations";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Notice, OwnerCheck, Platform } from "@/src/platform/types";
import { LOCK_PROMPTS, withheldNoticeBody } from "@/src/text/app-lock";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "./core";
import { isSearchNotice } from "./find/sought-notices";

const LOCKS_AFTER = MINUTE;
/** By then a prompt covers the app's buttons, so another tap means that the system has lost it. */
const PROMPT_SHOWS_WITHIN = 2 * SECOND;

/** "covered" hides the screens while the app is away. Whether it has locked is decided on return. */
export type LockState = "open" | "covered" | "locked";

export interface AppLock {
	state: Watchable<LockState>;
	/** The platform for the rest of the engine, on which a locked app is in the background. */
	platform: Platform;
	turn(on: boolean): Promise<void>;
	lockNow(): void;
	unlock(): Promise<OwnerCheck>;
	/** Like `unlock`, but asks only once for each visit to the app. */
	offerUnlock(): Promise<OwnerCheck>;
}

/** Only a body can hold what someone wrote. All but a search's are withheld, so that no new one can leak. */
function withoutText(notice: Notice): Notice {
	if (notice.kind === "search" || notice.kind === "ring") return notice;
	return {
		...notice,
		// Its Turn Find off button would get past the lock.
		kind: notice.kind === "stopped" ? "message" : notice.kind,
		body: withheldNoticeBody(),
	};
}

export function createAppLock({
	platform,
	settings,
	onStop,
}: Pick<Core, "platform" | "settings" | "onStop">): AppLock {
	const { clock, foreground, notifications, screenLock } = platform;
	const isOn = (): boolean => settings.get().appLock;
	const state = createWritable<LockState>("locked");
	const visible = createWritable(false);
	let locked = isOn();
	let leftAt = clock.monotonic();
	let asking: { since: number } | null = null;
	let offered = false;

	function publish(): void {
		const unlocked = foreground.get() || !isOn() ? "open" : "covered";
		state.set(locked ? "locked" : unlocked);
		visible.set(foreground.get() && !locked);
	}

	function setLocked(now: boolean): void {
		locked = now && isOn();
		publish();
	}

	function noteReturn(): void {
		setLocked(locked || clock.monotonic() - leftAt >= LOCKS_AFTER);
	}

	function noteLeaving(): void {
		leftAt = clock.monotonic();
		// The prompt itself takes the app off the screen, and cancelling it must not bring another.
		if (!asking) offered = false;
		publish();
	}

	async function checkOwner(reason: string): Promise<OwnerCheck> {
		const ask = { since: clock.monotonic() };
		if (asking && ask.since - asking.since < PROMPT_SHOWS_WITHIN)
			return "failed";
		asking = ask;
		offered = true;
		const check = await screenLock.checkOwner(reason);
		if (asking === ask) asking = null;
		// Removing the passcode takes the passcode, so a phone without one lets its user in.
		if (check !== "failed") {
			// The answer can come before the app is back on the screen.
			leftAt = clock.monotonic();
			setLocked(false);
		}
		return check;
	}

	async function turn(on: boolean): Promise<void> {
		const check = await checkOwner(LOCK_PROMPTS[on ? "turnOn" : "turnOff"]());
		if (check === "failed") return;
		if (on && check === "noPasscode") throw new Refusal("noPasscode");
		await settings.update({ appLock: on });
		screenLock.hideInSwitcher(on);
		publish();
		if (!on) return;
		for (const id of await notifications.listShown())
			if (!isSearchNotice(id)) await notifications.dismiss(id);
	}

	const unlock = (): Promise<OwnerCheck> => checkOwner(LOCK_PROMPTS.unlock());

	screenLock.hideInSwitcher(isOn());
	onStop(() => screenLock.hideInSwitcher(false));
	onStop(
		foreground.watch((inFront) => (inFront ? noteReturn() : noteLeaving())),
	);
	publish();
	return {
		state,
		platform: {
			...platform,
			foreground: { get: visible.get, watch: visible.watch },
			notifications: {
				...notifications,
				show: (notice) =>
					notifications.show(isOn() ? withoutText(notice) : notice),
			},
		},
		turn,
		lockNow: () => setLocked(true),
		unlock,
		offerUnlock: async () => (offered ? "failed" : unlock()),
	};
}
