import type { ScanOptions } from "react-native-ble-plx";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Unsubscribe } from "@/src/lib/watchable";
import { SERVICE } from "@/src/transport/bluetooth/gatt";
import type { Advert, ScanListener } from "@/src/transport/bluetooth/types";
import { SHORTEST_WAKE } from "./energy";
import type { Ether } from "./ether";
import { isPocketedIphone, type Stack, wake } from "./stack";

/** The radio listens for `window` milliseconds in each `period`. */
interface Rhythm {
	period: number;
	window: number;
}

export const LOW_POWER: Rhythm = { period: 5120, window: 512 };
const BALANCED: Rhythm = { period: 4096, window: 1024 };
export const CONTINUOUS: Rhythm = { period: SECOND, window: SECOND };
/** By ble-plx's ScanMode. */
const ANDROID_RHYTHMS = [LOW_POWER, BALANCED, CONTINUOUS];

const ADVERT_EVERY = 250;
/** The share of phones in range that one window misses. */
const MISSED = 0.1;
/** Android gives no results past so many starts, nor to a scan that has run this long. */
const THROTTLE = { starts: 5, period: 30 * SECOND, longest: 30 * MINUTE };

export interface Scanning {
	start(options: ScanOptions, listener: ScanListener): void;
	stop(): void;
	/** For a new run of the app, which has heard of nobody. */
	forget(): void;
}

export function createScanning(ether: Ether, self: Stack): Scanning {
	const { timeline, random } = ether;
	/** iOS reports an address once. Restarting the scan in a pocket does not change that. */
	const reported = new Set<string>();
	let starts: number[] = [];
	let mode: number | null = null;
	let cancel: Unsubscribe | undefined;

	function rhythm(): Rhythm {
		if (self.os === "android") return ANDROID_RHYTHMS[mode ?? 0] ?? LOW_POWER;
		return self.foreground.get() ? CONTINUOUS : LOW_POWER;
	}

	function meter(): void {
		const { period, window } = rhythm();
		self.gauges.scan.set(mode === null ? 0 : window / period);
	}

	function advertOf(other: Stack): Advert {
		const { os, advert } = other;
		return {
			id: other.address,
			rssi: ether.signal(self, other),
			serviceData: os === "android" && advert ? { [SERVICE]: advert } : null,
			localName: os === "ios" && !isPocketedIphone(other) ? advert : null,
		};
	}

	function listen(listener: ScanListener, began: number): void {
		const age = timeline.monotonic() - began;
		if (self.os === "android" && age > THROTTLE.longest) return;
		if (self.conditions.get().limits.includes("locationOff")) {
			listener(new Error("Location services are disabled"), null);
			return;
		}
		const { period, window } = rhythm();
		cancel = ether.nextWindow(self, period, () => listen(listener, began));
		const heard = ether.space
			.around(self)
			.filter(
				(other) =>
					ether.sees(self, other) &&
					!reported.has(ether.addressOf(other)) &&
					random.fraction() >= MISSED,
			);
		if (heard.length === 0) return;
		// Android reports every advert in the window. The repeats are paid for, but not delivered.
		const reports = (heard.length * window) / ADVERT_EVERY;
		wake(self, Math.min(reports * SHORTEST_WAKE, window + SHORTEST_WAKE));
		for (const other of random.shuffled(heard)) {
			if (self.os === "ios") reported.add(other.address);
			listener(null, advertOf(other));
		}
	}

	self.foreground.watch(meter);
	self.powered.watch(() => reported.clear());
	return {
		forget: () => reported.clear(),
		start({ scanMode = 0 }, listener) {
			const began = timeline.monotonic();
			starts = starts.filter((at) => began - at < THROTTLE.period);
			const throttled =
				starts.push(began) > THROTTLE.starts && self.os === "android";
			if (self.foreground.get()) reported.clear();
			self.counts.scans++;
			self.counts.throttled += Number(throttled);
			mode = scanMode;
			meter();
			cancel?.();
			if (!throttled)
				cancel = timeline.after(random.between(100, 500), () =>
					listen(listener, began),
				);
		},
		stop() {
			cancel?.();
			mode = null;
			meter();
		},
	};
}
