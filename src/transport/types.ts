import type { Unsubscribe, Watchable } from "@/src/lib/watchable";
import type { WifiTransport } from "./wifi/types";

/** Names one link for as long as it is up; never a person, and never reused. */
export type PeerId = string;

/** Lower goes first, frame by frame. Packets of one priority keep their order. */
export const Priority = { control: 0, text: 1, media: 2, carried: 3 } as const;
export type Priority = (typeof Priority)[keyof typeof Priority];

export const MAX_PACKET_BYTES = 9000;
export const MAX_LINKS = 8;

export interface LinkListener {
	up(peerId: PeerId): void;
	down(peerId: PeerId): void;
	/** About twice a second, for the links in `LinkPreferences.measure`. */
	signal(peerId: PeerId, dBm: number): void;
}

export interface LinkPreferences {
	/** Dropped last when room is made for a newcomer. */
	keep: readonly PeerId[];
	/** Never dropped to make room; both ends' signal readings are reported. */
	measure: readonly PeerId[];
	/** Someone is being sought: scan without rest and go through newcomers quickly. */
	searching: boolean;
	/** The advert hints of phones to link with before any other, and to keep. */
	wanted?: readonly Uint8Array[];
}

export interface Scan {
	prefer(preferences: LinkPreferences): void;
	/** Closes a link. The same phone may link again, under a new PeerId. */
	drop(peerId: PeerId): void;
	stop(): void;
}

/** Reasons why a working radio may still find nobody. */
export type RadioLimit =
	"locationOff" | "cannotAdvertise" | "batteryRestricted" | "foregroundOnly";

export interface RadioState {
	bluetooth:
		| "starting"
		| "on"
		| "off"
		| "unasked"
		| "denied"
		| "unsupported"
		| "paused";
	limits: readonly RadioLimit[];
}

/** Links are reliable: a packet arrives whole and once, or its link goes down. */
export interface Radio {
	/** Starts or restarts the advert. Links that are up stay up. */
	advertise(id: Uint8Array): void;
	/** Finds phones and links to them, one link a phone, until stopped. Stopping also ends the advert and every link. */
	scan(listener: LinkListener): Scan;
	/** True once written; false if the link went down first or its queue is full. Never rejects. */
	send(
		peerId: PeerId,
		packet: Uint8Array,
		priority: Priority,
	): Promise<boolean>;
	onPacket(listener: (peerId: PeerId, packet: Uint8Array) => void): Unsubscribe;
	state(): Watchable<RadioState>;
}

/** Packets over Bluetooth, and `sendFile` over Wi-Fi. */
export interface Transport extends Radio, WifiTransport {}

/** Each rejects with the system's own error if the latest attempt failed. */
export interface RadioProbes {
	/** False before set-up, and after the engine has failed. */
	isInUse?(): boolean;
	/** False if no advert has been tried. */
	isAdvertising(): Promise<boolean>;
	hasHeardAnyone(): Promise<boolean>;
	/** Android only. */
	isServiceRunning?(): Promise<boolean>;
}
