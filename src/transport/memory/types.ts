import type { Unsubscribe } from "@/src/lib/watchable";
import type { PeerId, RadioState } from "@/src/transport/types";
import type { AirAntenna } from "./antenna";

export interface RadioModel {
	/** From coming into range until the link is up. */
	connectMs: number;
	frameBytes: number;
	hopMs: number;
	/** What one phone can send, shared among its links. */
	bytesPerSecond: number;
	/** The share of frames that are dropped, 0 to 1. */
	loss: number;
	/** The share of frames that arrive twice. */
	duplication: number;
	/** Each frame is late by up to this much, which reorders them. */
	jitterMs: number;
}

export const STANDARD_RADIO: RadioModel = {
	connectMs: 2000,
	frameBytes: 182,
	hopMs: 30,
	bytesPerSecond: 20_000,
	loss: 0,
	duplication: 0,
	jitterMs: 0,
};

/** Everything that an eavesdropper in range of all phones could observe. */
export type AirEvent =
	| { kind: "advert"; from: string; id: Uint8Array }
	| { kind: "up" | "down"; link: PeerId; from: string; to: string }
	| {
			kind: "frame";
			link: PeerId;
			from: string;
			to: string;
			frame: Uint8Array;
			lost: boolean;
	  };

/** The simulated radio between named phones. A phone can be set up before it joins. */
export interface Air {
	/** Connects a phone to the radio, replacing any earlier connection under that name. */
	join(name: string, antenna: AirAntenna): Unsubscribe;
	setInRange(a: string, b: string, inRange: boolean): void;
	/** The signal strength that the two phones measure: a fixed level, or a function that gives each reading. */
	setSignal(a: string, b: string, dBm: number | (() => number)): void;
	setState(name: string, state: Partial<RadioState>): void;
	/** A rejecting phone refuses every new connection. */
	setRejecting(name: string, rejecting: boolean): void;
	/** A vanished phone neither hears nor is heard, and nobody is told. */
	setVanished(name: string, vanished: boolean): void;
	/**
	 * Breaks the link once `from` has written this many more frame bytes to `to`.
	 * They connect again after `forMs`.
	 */
	cutAfter(from: string, to: string, bytes: number, forMs?: number): void;
	/** Takes effect at once, on links that are up too. */
	tune(radio: Partial<RadioModel>): void;
	linked(a: string, b: string): boolean;
	tap(listener: (event: AirEvent) => void): Unsubscribe;
}
