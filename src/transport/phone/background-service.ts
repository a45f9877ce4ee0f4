import { createURL } from "expo-linking";
import { Platform } from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import { MINUTE } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import { createTurns } from "@/src/lib/timing";
import type { Writable } from "@/src/lib/watchable";
import { ANDROID_11 } from "@/src/platform/android-version";
import type { PhonePlatform } from "@/src/platform/phone";
import { onReturn } from "@/src/platform/phone/foreground";
import { i18n } from "@/src/text/i18n";
import {
	CHANNEL_NAMES,
	type NoticeText,
	openOnceNotice,
	runningNotice,
	stoppedNotice,
	waitingForBluetoothNotice,
} from "@/src/text/notifications";
import type { BluetoothTransport } from "@/src/transport/bluetooth/transport";

const log = logFor("background");
const ROUTE = "/me/connection";
const STOPPED = "service-stopped";
/** An engine that has not started by then has failed. The first start after an update can be slow. */
const LAUNCH_PATIENCE = 5 * MINUTE;

/** Runs Android's foreground service for as long as the engine wants the radio. */
export function keepRunningInBackground(
	transport: BluetoothTransport,
	{ clock, foreground, notifications }: PhonePlatform,
	refused: Writable<boolean>,
): void {
	const inTurn = createTurns();
	let launching = true;
	let startedOnScreen = false;
	let shownBody: string | undefined;

	/** Null when the service should not run. */
	function wording(): NoticeText | null {
		const { bluetooth } = transport.state().get();
		if (!transport.inUse.get()) return null;
		if (bluetooth === "off") return waitingForBluetoothNotice();
		if (bluetooth !== "on") return null;
		// Android 11 gives no scan results to a service until it has been started from the screen.
		const mayScan =
			Platform.Version !== ANDROID_11 || startedOnScreen || foreground.get();
		return mayScan ? runningNotice() : openOnceNotice();
	}

	async function start({ title, body }: NoticeText): Promise<void> {
		startedOnScreen ||= foreground.get();
		const channel = CHANNEL_NAMES.service();
		await nearbyRadio.startService(title, body, channel, createURL(ROUTE));
		shownBody = body;
		await notifications.dismiss(STOPPED);
	}

	/** On screen the app says so itself, and a pause is the user's own doing. */
	async function tellOfStop(): Promise<void> {
		if (foreground.get() || transport.state().get().bluetooth === "paused")
			return;
		await notifications.show({
			id: STOPPED,
			kind: "alert",
			route: ROUTE,
			...stoppedNotice(),
		});
	}

	async function stop(wasRunning: boolean): Promise<void> {
		// Told first, as Android may end the app once its service has gone.
		if (wasRunning) await tellOfStop();
		await nearbyRadio.stopService();
	}

	async function align(): Promise<void> {
		const running = await nearbyRadio.isServiceRunning();
		const radioStarting =
			transport.inUse.get() && transport.state().get().bluetooth === "starting";
		// The service may be what started the app, and must not be stopped before the answer is known.
		if (launching || radioStarting) return;
		const words = wording();
		if (!words) await stop(running);
		else if (!running || words.body !== shownBody) await start(words);
		refused.set(false);
	}

	function review(): void {
		inTurn(align).catch((error) => {
			// Android 12 refuses a start from the background. The next return tries again.
			if (!refused.get()) void tellOfStop();
			refused.set(true);
			log.failure("foreground service", error);
		});
	}

	function endLaunch(): void {
		launching = false;
		stopWaiting();
		review();
	}

	const stopWaiting = clock.after(LAUNCH_PATIENCE, endLaunch);
	transport.inUse.watch(endLaunch);
	transport.state().watch(review);
	i18n.on("change", review);
	onReturn(review);
}
