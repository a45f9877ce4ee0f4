import type { ScanOptions } from "react-native-ble-plx";
import { backOff } from "@/src/lib/back-off";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import { SERVICE } from "./gatt";
import type { Advert, BluetoothHost, Central } from "./types";

export type Pace = "searching" | "onScreen" | "idle";

interface Duty {
	on: number;
	off: number;
	options: ScanOptions;
}

// ble-plx's ScanMode. Importing its values would load the native module.
const BALANCED: ScanOptions = { scanMode: 1 };
const LOW_LATENCY: ScanOptions = { scanMode: 2 };
const ONCE_EACH: ScanOptions = { allowDuplicates: false };

const DUTIES: Record<BluetoothHost["os"], Record<Pace, Duty>> = {
	// Android weakens a scan that has run for long, so even a steady one restarts.
	android: {
		searching: { on: 4 * MINUTE, off: 0, options: LOW_LATENCY },
		onScreen: { on: 4 * MINUTE, off: 0, options: BALANCED },
		idle: { on: 10 * SECOND, off: 50 * SECOND, options: BALANCED },
	},
	// iOS reports a phone once a scan, and rests a background scan by itself.
	// Ours never rests, as a suspended app could not start it again.
	ios: {
		searching: { on: 4 * SECOND, off: 0, options: ONCE_EACH },
		onScreen: { on: 10 * SECOND, off: 0, options: ONCE_EACH },
		idle: { on: MINUTE, off: 0, options: ONCE_EACH },
	},
};

/** Android silently gives no results past five starts in 30 s. */
const MOST_STARTS = 4;
const STARTS_PERIOD = 31 * SECOND;

export interface Scanner {
	/** Null stops it. */
	setPace(pace: Pace | null): void;
	/** Sees to it that a phone is reported again, should it still be there. */
	lookAgain(): void;
}

export function createScanner(
	central: Central,
	{ clock, os }: BluetoothHost,
	onSighting: (device: Advert) => void,
): Scanner {
	const alarm = createAlarm(clock);
	let starts: number[] = [];
	let pace: Pace | null = null;
	let scanning = false;
	let failures = 0;

	function halt(): void {
		alarm.cancel();
		if (scanning) central.stopDeviceScan().catch(() => {});
		scanning = false;
	}

	function rest(ms: number): void {
		halt();
		if (ms > 0) alarm.set(ms, begin);
		else begin();
	}

	function fail(): void {
		if (scanning)
			rest(backOff(++failures, { first: 5 * SECOND, longest: MINUTE }));
	}

	function begin(): void {
		if (!pace) return;
		const now = clock.monotonic();
		starts = starts.filter((at) => now - at < STARTS_PERIOD);
		const [oldest = now] = starts;
		if (os === "android" && starts.length >= MOST_STARTS) {
			alarm.set(Math.ceil(oldest + STARTS_PERIOD - now), begin);
			return;
		}
		const { on, off, options } = DUTIES[os][pace];
		starts.push(now);
		scanning = true;
		alarm.set(on, () => {
			failures = 0;
			rest(off);
		});
		central
			.startDeviceScan([SERVICE], options, (_error, device) =>
				device ? onSighting(device) : fail(),
			)
			.catch(fail);
	}

	return {
		setPace(next) {
			if (next === pace) return;
			pace = next;
			failures = 0;
			rest(0);
		},
		lookAgain() {
			if (os === "ios" && scanning) rest(0);
		},
	};
}
