import type {
	ConnectionOptions,
	ConnectionPriority,
	Device,
	ScanOptions,
	State,
	Subscription,
} from "react-native-ble-plx";
import type { Peripheral } from "@/modules/nearby-radio/types";
import type { Watchable } from "@/src/lib/watchable";
import type { PhoneClock } from "@/src/platform/phone/clock";
import type { PermissionStatus, Platform } from "@/src/platform/types";
import type { RadioLimit } from "@/src/transport/types";

export type Advert = Pick<Device, "id" | "rssi" | "serviceData" | "localName">;
export type ScanListener = (error: Error | null, advert: Advert | null) => void;

type Write = (
	address: string,
	service: string,
	characteristic: string,
	base64: string,
	transaction?: string,
) => Promise<unknown>;

/** What the transport uses of ble-plx's BleManager. */
export interface Central {
	onStateChange(
		listener: (state: `${State}`) => void,
		emitCurrent: boolean,
	): Subscription;
	startDeviceScan(
		services: string[],
		options: ScanOptions,
		listener: ScanListener,
	): Promise<void>;
	stopDeviceScan(): Promise<void>;
	connectToDevice(
		address: string,
		options?: ConnectionOptions,
	): Promise<unknown>;
	/** Also ends a dial that is under way. */
	cancelDeviceConnection(address: string): Promise<unknown>;
	requestMTUForDevice(address: string, mtu: number): Promise<unknown>;
	requestConnectionPriorityForDevice(
		address: string,
		priority: ConnectionPriority,
	): Promise<unknown>;
	discoverAllServicesAndCharacteristicsForDevice(
		address: string,
	): Promise<{ mtu: number }>;
	monitorCharacteristicForDevice(
		address: string,
		service: string,
		characteristic: string,
		listener: (
			error: Error | null,
			changed: { value: string | null } | null,
		) => void,
	): Subscription;
	onDeviceDisconnected(address: string, listener: () => void): Subscription;
	writeCharacteristicWithoutResponseForDevice: Write;
	writeCharacteristicWithResponseForDevice: Write;
	cancelTransaction(transaction: string): Promise<void>;
	readRSSIForDevice(address: string): Promise<{ rssi: number | null }>;
}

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
	clock: Pick<PhoneClock, "monotonic" | "after" | "lazy">;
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

/** `lost` is never sent; the others travel in a goodbye. After `moved`, an older session goes on over the connection. */
export type Ending = "lost" | "closed" | "full" | "duplicate" | "moved";
