import { DISCOVERY_ID_BYTES } from "@/src/transport/types";
import type { Ending } from "./types";

/**
 * How far a greeting has got. The link is up once both ends are ready.
 * An end is `doubting` when it already has a link to the other's ID.
 */
export const Stage = { greeting: 0, doubting: 1, ready: 2, up: 3 } as const;
export type Stage = (typeof Stage)[keyof typeof Stage];

/** How badly a phone wants a place on a full one. */
export const Need = { ordinary: 0, lonely: 1, searching: 2 } as const;
export type Need = (typeof Need)[keyof typeof Need];

export interface Greeting {
	kind: "greeting";
	stage: Stage;
	need: Need;
	id: Uint8Array;
}

/** What two Bluetooth transports tell each other beside the packets. */
export type Aside =
	| Greeting
	/** Sent on rotating, and to ask whether the other end is still there. */
	| { kind: "present"; asks: boolean; id: Uint8Array }
	| { kind: "goodbye"; ending: Ending }
	| { kind: "measuring" }
	| { kind: "signal"; dBm: number };

const KINDS = [
	"greeting",
	"present",
	"goodbye",
	"measuring",
	"signal",
] as const;
const ENDINGS: readonly Ending[] = ["closed", "full", "duplicate"];

function bodyOf(aside: Aside): number[] {
	switch (aside.kind) {
		case "greeting":
			return [aside.stage, aside.need, ...aside.id];
		case "present":
			return [Number(aside.asks), ...aside.id];
		case "goodbye":
			return [ENDINGS.indexOf(aside.ending)];
		case "measuring":
			return [];
		case "signal":
			return [-aside.dBm];
	}
}

export function encodeAside(aside: Aside): Uint8Array {
	return Uint8Array.of(KINDS.indexOf(aside.kind), ...bodyOf(aside));
}

/** Null for anything malformed, or of a kind that a later release added. */
export function decodeAside(bytes: Uint8Array): Aside | null {
	const [code = -1, first = -1, second = -1] = bytes;
	const id = bytes.slice(-DISCOVERY_ID_BYTES);
	const kind = KINDS[code];
	switch (kind) {
		case "greeting": {
			const stage = Object.values(Stage)[first];
			const need = Object.values(Need)[second];
			if (stage === undefined || need === undefined) return null;
			return bytes.length === 3 + DISCOVERY_ID_BYTES
				? { kind, stage, need, id }
				: null;
		}
		case "present":
			return bytes.length === 2 + DISCOVERY_ID_BYTES
				? { kind, asks: first === 1, id }
				: null;
		case "goodbye":
			return { kind, ending: ENDINGS[first] ?? "closed" };
		case "measuring":
			return { kind };
		case "signal":
			return first > 0 && first < 128 ? { kind, dBm: -first } : null;
		default:
			return null;
	}
}
