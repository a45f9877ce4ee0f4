import type { PhoneSystem } from "@/demo/frame/bridge";
import { SECOND } from "@/src/lib/durations";
import type { Unsubscribe, Watchable } from "@/src/lib/watchable";
import type { Permissions, Position, ScreenLock } from "@/src/platform/types";
import type { SimulatedWifi } from "@/src/transport/memory/wifi";
import { film } from "./camera";
import type { DemoPhone, Prompt } from "./demo-phone";
import { fixAt } from "./ground";
import type { Time } from "./time";

/** Has a subscription end when the app is killed, as a killed app cannot unsubscribe by itself. */
type Hold = (release: Unsubscribe) => Unsubscribe;

export function holdForLaunch({ activity }: DemoPhone): Hold {
	const held = new Set<Unsubscribe>();
	const hold: Hold = (release) => {
		held.add(release);
		return () => void (held.delete(release) && release());
	};
	hold(
		activity.watch(({ frame }) => {
			if (frame) return;
			for (const release of held) if (held.delete(release)) release();
		}),
	);
	return hold;
}

function part<Whole, Part>(
	whole: Watchable<Whole>,
	pick: (whole: Whole) => Part,
	hold: Hold,
): Watchable<Part> {
	const get = (): Part => pick(whole.get());
	return {
		get,
		watch(listener) {
			let last = get();
			return hold(
				whole.watch(() => {
					if (get() === last) return;
					last = get();
					listener(last);
				}),
			);
		},
	};
}

function permissionsOf(phone: DemoPhone, hold: Hold): Permissions {
	const { activity } = phone;
	const status = part(phone.switches, (all) => all.permissions, hold);
	return {
		status,
		async request(name) {
			// Like Android and iOS, it does not ask again once the user has answered.
			if (status.get()[name] !== "unasked") return status.get()[name];
			return new Promise((resolve) => {
				const prompt: Prompt = {
					name,
					answer(given) {
						const { prompts } = activity.get();
						activity.update({ prompts: prompts.filter((p) => p !== prompt) });
						phone.setPermission(name, given);
						resolve(given);
					},
				};
				activity.update({ prompts: [...activity.get().prompts, prompt] });
			});
		},
		openSettings: async () => activity.update({ screen: "settings" }),
	};
}

function screenLockOf({ switches, activity }: DemoPhone): ScreenLock {
	return {
		async checkOwner(reason) {
			if (!switches.get().passcode) return "noPasscode";
			const passed = await new Promise<boolean>((answer) =>
				activity.update({ ownerPrompt: { reason, answer } }),
			);
			activity.update({ ownerPrompt: null });
			return passed ? "passed" : "failed";
		},
		// A demo phone has no app switcher.
		hideInSwitcher() {},
	};
}

function positionOf({ switches, activity }: DemoPhone, hold: Hold): Position {
	function keepReporting(report: () => void): Unsubscribe {
		const ticking = setInterval(report, SECOND);
		const stopWatching = switches.watch(report);
		return () => {
			clearInterval(ticking);
			stopWatching();
		};
	}
	const countWatcher = (change: number): void =>
		activity.update({ gpsWatchers: activity.get().gpsWatchers + change });

	return {
		once: async () => (switches.get().gps ? fixAt(switches.get().spot) : null),
		watch(listener) {
			countWatcher(1);
			const stop = keepReporting(() => {
				if (switches.get().gps) listener(fixAt(switches.get().spot));
			});
			return hold(() => {
				stop();
				countWatcher(-1);
			});
		},
		watchHeading: (listener) =>
			hold(
				keepReporting(() => {
					if (switches.get().compass) listener(switches.get().heading);
				}),
			),
	};
}

interface Surroundings {
	time: Time;
	wifi: SimulatedWifi;
	phones: readonly DemoPhone[];
	display: Watchable<{ textScale: number }>;
}

export function createPhoneSystem(
	phone: DemoPhone,
	{ time, wifi, phones, display }: Surroundings,
	hold: Hold,
): PhoneSystem {
	const { switches, activity, tray } = phone;
	const clock = time.clockWrongBy(() => switches.get().clockError);
	const { network, release } = wifi.join(phone.letter);
	hold(release);
	return {
		storageName: switches.get().storageName,
		network,
		textScale: part(display, (all) => all.textScale, hold),
		film: (canvas) => hold(film(canvas, phone, phones)),
		parts: {
			clock: {
				...clock,
				after(ms, callback) {
					const cancel = hold(
						clock.after(ms, () => {
							cancel();
							callback();
						}),
					);
					return cancel;
				},
			},
			permissions: permissionsOf(phone, hold),
			radioControls: {
				setPaused: async (paused) => switches.update({ paused }),
				// Bluetooth is the only system switch that a demo phone's radio depends on.
				openSwitch: async () => switches.update({ bluetooth: true }),
			},
			notifications: {
				show: tray.show,
				isShown: tray.isShown,
				listShown: tray.listShown,
				dismiss: tray.dismiss,
				dismissAll: tray.dismissAll,
				onResponse: (listener) => hold(tray.onResponse(listener)),
			},
			ringer: {
				start: async () => activity.update({ ringing: true }),
				stop: async () => activity.update({ ringing: false }),
			},
			screenLock: screenLockOf(phone),
			position: positionOf(phone, hold),
			foreground: part(
				activity,
				({ screen, ownerPrompt }) => screen === "app" && !ownerPrompt,
				hold,
			),
		},
	};
}
