import { DISCOVERY_ID_BYTES } from "@/src/protocol/ids";
import type { Ending } from "./types";

/**
 * How far a greeting has got. The link is up once both ends are ready.
 * An end is `doubting` when it already has a link to the other's ID.
 */
export const HandshakeStep = {
	greeting: 0,
	doubting: 1,
	ready: 2,
	up: 3,
} as const;
export type HandshakeStep = (typeof HandshakeStep)[keyof typeof HandshakeStep];

/** How badly a phone wants a place on a full one. */
export const Need = { ordinary: 0, lonely: 1, searching: 2 } as const;
export type Need = (typeof Need)[keyof typeof Need];

export interface Greeting {
	kind: "greeting";
	step: HandshakeStep;
	need: Need;
	id: Uint8Array;
}

/** What two Bluetooth transports tell each other beside the packets. */
export type LinkControl =
	| Greeting
	/** Sent on rotating, and to ask whether the other end is still there. */
	| { kind: "present"; asks: boolean; id: Uint8Array }
	| { kind: "goodbye"; ending: Ending }
	/** Asks the phone that answered to dial this one, so that the link can move to that connection. */
	| { kind: "callBack" }
	| { kind: "measuring" }
	| { kind: "signal"; dBm: number };

const KINDS = [
	"greeting",
	"present",
	"goodbye",
	"measuring",
	"signal",
	"callBack",
] as const;
const ENDINGS: readonly Ending[] = ["closed", "full", "duplicate", "moved"];

function bodyOf(linkControl: LinkControl): number[] {
	switch (linkControl.kind) {
		case "greeting":
			return [linkControl.step, linkControl.need, ...linkControl.id];
		case "present":
			return [Number(linkControl.asks), ...linkControl.id];
		case "goodbye":
			return [ENDINGS.indexOf(linkControl.ending)];
		case "measuring":
		case "callBack":
			return [];
		case "signal":
			return [-linkControl.dBm];
	}
}

export function encodeLinkControl(linkControl: LinkControl): Uint8Array {
	return Uint8Array.of(KINDS.indexOf(linkControl.kind), ...bodyOf(linkControl));
}

/** Null for anything malformed, or of a kind that a later release added. */
export function decodeLinkControl(bytes: Uint8Array): LinkControl | null {
	const [code = -1, first = -1, second = -1] = bytes;
	const id = bytes.slice(-DISCOVERY_ID_BYTES);
	const kind = KINDS[code];
	switch (kind) {
		case "greeting": {
			const step = Object.values(HandshakeStep)[first];
			const need = Object.values(Need)[second];
			if (step === undefined || need === undefined) return null;
			return bytes.length === 3 + DISCOVERY_ID_BYTES
				? { kind, step, need, id }
				: null;
		}
		case "present":
			return bytes.length === 2 + DISCOVERY_ID_BYTES
				? { kind, asks: first === 1, id }
				: null;
		case "goodbye":
			return { kind, ending: ENDINGS[first] ?? "closed" };
		case "measuring":
		case "callBack":
			return { kind };
		case "signal":
			return first > 0 && first < 128 ? { kind, dBm: -first } : null;
		default:
			return null;
	}
}
