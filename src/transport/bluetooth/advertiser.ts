import { backOff } from "@/src/lib/back-off";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import { createAlarm, pause, withTimeout } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import { advertHint } from "@/src/protocol/ids";
import { INBOX, OUTBOX, SERVICE } from "./gatt";
import type { BluetoothHost } from "./types";

const log = logFor("bluetooth");
const PATIENCE = 10 * SECOND;
const GOODBYES_MS = 300;
/** One failure is common just after Bluetooth comes on. */
const FAILURES_TO_REPORT = 2;

export interface Advertiser {
	/** Null ends the advert and the service. */
	show(id: Uint8Array | null): void;
	failing: Watchable<boolean>;
}

/** Keeps the service published and the advert current, one native call at a time. */
export function createAdvertiser({
	peripheral,
	clock,
	os,
	foreground,
}: BluetoothHost): Advertiser {
	const failing = createWritable(false);
	const retry = createAlarm(clock);
	let wanted: Uint8Array | null = null;
	let shown: Uint8Array | null = null;
	let serving = false;
	let stopOwed = false;
	let working = false;
	let failures = 0;

	// Some stacks never call back.
	const inTime = (call: Promise<void>): Promise<void> =>
		withTimeout(clock, PATIENCE, call);

	async function stop(): Promise<void> {
		await pause(clock, GOODBYES_MS);
		stopOwed = serving = false;
		shown = null;
		failures = 0;
		await inTime(peripheral.stop());
	}

	async function serve(): Promise<void> {
		await inTime(peripheral.serve(SERVICE, INBOX, OUTBOX));
		serving = true;
	}

	async function advertise(id: Uint8Array): Promise<void> {
		shown = null;
		await inTime(peripheral.advertise(SERVICE, advertHint(id)));
		shown = id;
		failures = 0;
	}

	function nextStep(): Promise<void> | null {
		if (stopOwed) return stop();
		if (!wanted || wanted === shown) return null;
		if (!serving) return serve();
		// In the background iOS sends no hint, and may not let a stopped advert start again.
		if (os === "ios" && shown && !foreground.get()) return null;
		return advertise(wanted);
	}

	async function catchUp(): Promise<void> {
		if (working) return;
		working = true;
		retry.cancel();
		try {
			for (let step = nextStep(); step; step = nextStep()) await step;
		} catch {
			if (++failures === FAILURES_TO_REPORT) log.warn("cannot advertise");
			retry.set(
				backOff(failures, { first: 2 * SECOND, longest: 10 * MINUTE }),
				catchUp,
			);
		}
		working = false;
		failing.set(failures >= FAILURES_TO_REPORT);
		if (stopOwed) await catchUp();
	}

	foreground.watch(catchUp);
	return {
		failing,
		show(id) {
			if (id === wanted) return;
			// Owed even if the radio is back at once: turning Bluetooth off drops the service.
			stopOwed ||= id === null;
			wanted = id;
			void catchUp();
		},
	};
}
