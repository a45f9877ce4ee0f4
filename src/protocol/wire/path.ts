import { hexToBytes } from "@noble/ciphers/utils.js";
import type { FieldReader, Formats } from "./fields";
import { ID_START_BYTES, type Label } from "./labels";
import {
	decodePacket,
	encodePacket,
	hasMark,
	MARK_BYTES,
	MAX_HOPS,
	PACKET_ID_BYTES,
	type Packet,
	type PacketId,
} from "./packet";

/**
 * One byte for each relay in turn: its own name for the link to take. A path
 * names no phone, and means nothing once one of its links is down.
 */
export type Path = readonly number[];

/** Where a routed packet is going, and where it has been. */
export interface Course {
	/** The way on from the phone that gets it. */
	path: Path;
	/** From the phone that sends it, back to its author. */
	back: Path;
}

/** How a pair's packet finds and follows a path. */
export type PathMessage =
	| ({ type: "routed"; packet: Packet } & Course)
	/**
	 * Asks every phone whether this label is its own. `round` counts the earlier requests for it.
	 * `far` asks for the fewest hops rather than the steadiest links, which costs more.
	 */
	| {
			type: "pathRequest";
			label: Label;
			far: boolean;
			round: number;
			hops: number;
	  }
	/** Retraces the request whose label has this start. */
	| { type: "pathReply"; start: string; round: number; path: Path }
	/** Tells the phone that routed this packet here that it has got no further. */
	| { type: "pathBroken"; id: PacketId };

/** Path requests for one packet. */
export const MAX_ROUNDS = 2;
const MAX_TURNS = MAX_HOPS - 1;

/** The path as seen from one phone further back. One that is too long to use starts again. */
export function extendPath(turn: number, path: Path): Path {
	return path.length < MAX_TURNS ? [turn, ...path] : [];
}

export function pathField(path: Path = []): Uint8Array {
	return Uint8Array.of(path.length, ...path);
}

export function readPath(fields: FieldReader): Path {
	const turns = fields.uint(1);
	fields.require(turns <= MAX_TURNS);
	return [...fields.bytes(Math.min(turns, MAX_TURNS))];
}

function readRouted(fields: FieldReader): (Course & { packet: Packet }) | null {
	const path = readPath(fields);
	const back = readPath(fields);
	const packet = decodePacket(fields.bytes(fields.left));
	if (!packet) return null;
	fields.require(hasMark(packet.content));
	fields.require(back.length === packet.hops);
	fields.require(packet.hops + path.length < MAX_HOPS);
	return { path, back, packet };
}

export const PATH_FORMATS: Formats<PathMessage> = {
	routed: {
		code: 11,
		write: ({ path, back, packet }) => [
			pathField(path),
			pathField(back),
			encodePacket(packet),
		],
		read: readRouted,
	},
	pathRequest: {
		code: 71,
		write: ({ label, far, round, hops }) => [
			hexToBytes(label),
			Uint8Array.of(128 * Number(far) + 16 * round + hops),
		],
		read(fields) {
			const label = fields.hex(ID_START_BYTES + MARK_BYTES);
			const counts = fields.uint(1);
			const [far, round, hops] = [
				counts >= 128,
				(counts >> 4) % 8,
				counts % 16,
			];
			return round < MAX_ROUNDS && hops < MAX_HOPS
				? { label, far, round, hops }
				: null;
		},
	},
	pathReply: {
		code: 72,
		write: ({ start, round, path }) => [
			hexToBytes(start),
			Uint8Array.of(round),
			pathField(path),
		],
		read: (fields) => ({
			start: fields.hex(ID_START_BYTES),
			round: fields.uint(1),
			path: readPath(fields),
		}),
	},
	pathBroken: {
		code: 73,
		write: ({ id }) => [hexToBytes(id)],
		read: (fields) => ({ id: fields.hex(PACKET_ID_BYTES) }),
	},
};
