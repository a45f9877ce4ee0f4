import type { Watchable } from "@/src/lib/watchable";
import type { Platform } from "@/src/platform/types";
import type { Radio } from "@/src/transport/types";
import type { Network } from "@/src/transport/wifi/types";

/** The parts of a phone that a browser lacks. The page around the app simulates them. */
export interface Handset {
	/** Keeps this phone's data apart from that of the others on the page. */
	storageName: string;
	/** The address of disk/worker.ts, bundled. */
	diskWorker: string;
	parts: Pick<
		Platform,
		| "clock"
		| "permissions"
		| "radioControls"
		| "notifications"
		| "ringer"
		| "screenLock"
		| "position"
		| "foreground"
	>;
	transport: Radio;
	network: Network;
	textScale: Watchable<number>;
}

declare global {
	interface Window {
		/** Set by the web entry before the app loads. */
		handset: Handset;
	}
}
