import type { ScanOptions } from "react-native-ble-plx";
import { backOff } from "@/src/lib/back-off";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { Pace } from "./effort";
import { SERVICE } from "./gatt";
import type { Advert, BluetoothHost, Central } from "./types";

/** A phone on screen that has settled in a crowd seldom dials, so it need not look hard. */
export type ScanPace = Pace | "crowded";

interface Duty {
	/** In a pocket, a scan runs on until something wakes the phone. */
	on: number;
	off: number;
	options: ScanOptions;
}

// ble-plx's ScanMode. Importing its values would load the native module.
const LOW_POWER: ScanOptions = { scanMode: 0 };
const BALANCED: ScanOptions = { scanMode: 1 };
const LOW_LATENCY: ScanOptions = { scanMode: 2 };
const ONCE_EACH: ScanOptions = { allowDuplicates: false };

// A pocketed phone that lacks links never pauses, as it might sleep through the restart.
const DUTIES: Record<BluetoothHost["os"], Record<ScanPace, Duty>> = {
	// Android weakens a scan that has run for long, so even a steady one restarts.
	android: {
		searching: { on: 4 * MINUTE, off: 0, options: LOW_LATENCY },
		onScreen: { on: 4 * MINUTE, off: 0, options: BALANCED },
		crowded: { on: 4 * MINUTE, off: 0, options: LOW_POWER },
		pocket: { on: 8 * MINUTE, off: 0, options: LOW_POWER },
		resting: { on: 2 * SECOND, off: 5 * MINUTE, options: LOW_POWER },
	},
	// iOS reports a phone once a scan, and slows a background scan by itself.
	ios: {
		searching: { on: 4 * SECOND, off: 0, options: ONCE_EACH },
		onScreen: { on: 1.5 * SECOND, off: 4 * SECOND, options: ONCE_EACH },
		crowded: { on: 0.7 * SECOND, off: 4.5 * SECOND, options: ONCE_EACH },
		pocket: { on: 15 * MINUTE, off: 0, options: ONCE_EACH },
		resting: { on: 4 * SECOND, off: 5 * MINUTE, options: ONCE_EACH },
	},
};

/** Android silences a scan after 30 minutes. An alarm set for this long comes before that, even if late. */
const LONGEST_SCAN = 16 * MINUTE;
const LONGEST_REST = 16 * MINUTE;
/** Android silently gives no results past five starts in 30 s. */
const MOST_STARTS = 5;
const STARTS_PERIOD = 31 * SECOND;

export interface Scanner {
	/** Null stops it. */
	setPace(pace: ScanPace | null): void;
}

export function createScanner(
	central: Central,
	{ clock, os }: BluetoothHost,
	onSighting: (advert: Advert) => void,
): Scanner {
	const dutyEnd = createAlarm(clock.lazy);
	const restart = createAlarm(clock);
	let starts: number[] = [];
	let pace: ScanPace | null = null;
	let scanning = false;
	let failures = 0;

	function halt(): void {
		dutyEnd.cancel();
		restart.cancel();
		if (scanning) central.stopDeviceScan().catch(() => {});
		scanning = false;
	}

	function pauseFor(ms: number): void {
		halt();
		// A sleeping phone gets few alarms, and a rest can last until the next waking.
		if (pace === "resting") dutyEnd.set(ms, begin);
		restart.set(pace === "resting" ? LONGEST_REST : ms, begin);
	}

	function fail(): void {
		if (scanning)
			pauseFor(backOff(++failures, { first: 5 * SECOND, longest: MINUTE }));
	}

	/** The last start that Android allows is kept for when no scan is running. */
	function throttledFor(): number {
		const now = clock.monotonic();
		starts = starts.filter((at) => now - at < STARTS_PERIOD);
		const blocking = starts.at(Number(scanning) - MOST_STARTS);
		if (os !== "android" || blocking === undefined) return 0;
		return Math.ceil(blocking + STARTS_PERIOD - now);
	}

	/** A scan that could not be started again at once is left running. */
	function rest(ms: number): void {
		const wait = scanning ? throttledFor() : 0;
		if (wait > 0) dutyEnd.set(wait, () => rest(ms));
		else pauseFor(ms);
	}

	function begin(): void {
		if (!pace) return;
		const wait = throttledFor();
		if (wait > 0) {
			// A scan that is running carries on meanwhile, so nothing need stay awake.
			(scanning ? dutyEnd : restart).set(wait, begin);
			return;
		}
		const { on, off, options } = DUTIES[os][pace];
		halt();
		starts.push(clock.monotonic());
		scanning = true;
		restart.set(LONGEST_SCAN, begin);
		dutyEnd.set(on, () => {
			failures = 0;
			if (off > 0) rest(off);
			else begin();
		});
		central
			.startDeviceScan([SERVICE], options, (_error, advert) =>
				advert ? onSighting(advert) : fail(),
			)
			.catch(fail);
	}

	return {
		setPace(next) {
			if (next === pace) return;
			pace = next;
			failures = 0;
			if (!pace) halt();
			else if (pace === "resting") rest(DUTIES[os].resting.off);
			else begin();
		},
	};
}
