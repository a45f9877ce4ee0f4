import type { BleManager } from "react-native-ble-plx";
import type { Peripheral } from "@/modules/nearby-radio/types";
import type { Timers } from "@/src/lib/timing";
import type { Watchable } from "@/src/lib/watchable";
import type { PermissionStatus, Platform } from "@/src/platform/types";
import type { RadioLimit } from "@/src/transport/types";

export type Central = Pick<
	BleManager,
	| "onStateChange"
	| "startDeviceScan"
	| "stopDeviceScan"
	| "connectToDevice"
	| "requestMTUForDevice"
	| "discoverAllServicesAndCharacteristicsForDevice"
	| "monitorCharacteristicForDevice"
	| "writeCharacteristicWithoutResponseForDevice"
	| "readRSSIForDevice"
	| "onDeviceDisconnected"
	| "cancelDeviceConnection"
>;

/** What the user and the system allow the radio. */
export interface Conditions {
	permission: PermissionStatus;
	paused: boolean;
	/** The battery is low, or Battery Saver or Low Power Mode is on. */
	saving: boolean;
	limits: readonly RadioLimit[];
}

export interface BluetoothHost
	extends Pick<Platform, "foreground" | "randomBytes"> {
	os: "android" | "ios";
	clock: Timers;
	/**
	 * Called once, and only with permission, as it would make iOS prompt.
	 * `onRestored` gets the connections that iOS kept while the app was not running.
	 */
	createCentral(onRestored: (addresses: string[]) => void): Central;
	peripheral: Peripheral;
	/** Null until first read. */
	conditions: Watchable<Conditions | null>;
}

/** One Bluetooth connection, from either end. */
export interface Connection {
	frameBytes(): number;
	write(frame: Uint8Array): Promise<unknown>;
	/** Only the end that dialled can read the signal. */
	readSignal?(): Promise<number | null>;
	/** Leaves a moment for the last frames to go out. */
	hangUp(): void;
	/** Set by whoever takes the connection. */
	listener?: { frame(bytes: Uint8Array): void; lost(): void };
}

/** `lost` is never sent; the others travel in a goodbye. */
export type Ending = "lost" | "closed" | "full" | "duplicate";
