import { concatBytes, hexToBytes } from "@noble/ciphers/utils.js";
import type { PieceSet } from "@/src/rules/transfers";
import { FieldReader, type Formats, uintBytes } from "./fields";
import { BUNDLE_FIELD_BYTES, MAX_HOPS } from "./packet";

export const BUNDLE_NAME_BYTES = BUNDLE_FIELD_BYTES - 1;
export const QUERY_ID_BYTES = 4;
const PIECE_SET_BYTES = 4;
const PLACES = 8 * PIECE_SET_BYTES;
const HOPS_TO_CARRIERS = 2;

/** Names the packets of one file, in hex. */
export type BundleName = string;

/** What relays can read of a packet that is one piece of a bundle. */
export interface BundlePlace {
	name: BundleName;
	/** From 0 to 31. */
	index: number;
}

/** How the pieces of a bundle are drawn to a phone that wants them. */
export type BundleMessage =
	/** Who has these? It has crossed `hops` links, and may cross `reach` in all. */
	| {
			type: "query";
			id: string;
			name: BundleName;
			pieces: PieceSet;
			hops: number;
			reach: number;
	  }
	/** Goes back the way of the query. `hops` are those of the pieces at the phone that says so. */
	| { type: "found"; id: string; hops: number }
	/** Goes back the way of `found`, and the pieces follow it home. */
	| { type: "draw"; id: string; pieces: PieceSet }
	/** These were drawn, but will not come this way. */
	| { type: "lost"; name: BundleName; pieces: PieceSet };

/** The links that a packet crosses with nobody drawing it. */
export function reachOf(place: BundlePlace | null): number {
	return place ? HOPS_TO_CARRIERS : MAX_HOPS;
}

export function bundleField({ name, index }: BundlePlace): Uint8Array {
	return concatBytes(hexToBytes(name), Uint8Array.of(index));
}

export function readBundleField(bytes: Uint8Array): BundlePlace {
	const fields = new FieldReader(bytes);
	const name = fields.hex(BUNDLE_NAME_BYTES);
	const place = fields.uint(1);
	return { name, index: place % PLACES };
}

function piecesField(pieces: PieceSet): Uint8Array {
	return uintBytes(pieces >>> 0, PIECE_SET_BYTES);
}

function readPieces(fields: FieldReader): PieceSet {
	const pieces = fields.uint(PIECE_SET_BYTES);
	fields.require(pieces > 0);
	return pieces;
}

export const BUNDLE_FORMATS: Formats<BundleMessage> = {
	query: {
		code: 67,
		write: ({ id, name, pieces, hops, reach }) => [
			hexToBytes(id + name),
			piecesField(pieces),
			Uint8Array.of(hops, reach),
		],
		read(fields) {
			const query = {
				id: fields.hex(QUERY_ID_BYTES),
				name: fields.hex(BUNDLE_NAME_BYTES),
				pieces: readPieces(fields),
				hops: fields.uint(1),
				reach: fields.uint(1),
			};
			return query.hops < query.reach && query.reach <= MAX_HOPS ? query : null;
		},
	},
	found: {
		code: 68,
		write: ({ id, hops }) => [hexToBytes(id), Uint8Array.of(hops)],
		read(fields) {
			const found = { id: fields.hex(QUERY_ID_BYTES), hops: fields.uint(1) };
			return found.hops < MAX_HOPS ? found : null;
		},
	},
	draw: {
		code: 69,
		write: ({ id, pieces }) => [hexToBytes(id), piecesField(pieces)],
		read: (fields) => ({
			id: fields.hex(QUERY_ID_BYTES),
			pieces: readPieces(fields),
		}),
	},
	lost: {
		code: 70,
		write: ({ name, pieces }) => [hexToBytes(name), piecesField(pieces)],
		read: (fields) => ({
			name: fields.hex(BUNDLE_NAME_BYTES),
			pieces: readPieces(fields),
		}),
	},
};
