import { bytesToHex, concatBytes, hexToBytes } from "@noble/ciphers/utils.js";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { DISCOVERY_ID_BYTES } from "@/src/protocol/ids";
import { RECEIPT_SECRET_BYTES } from "./channel-packet";
import { FieldReader } from "./fields";
import { type Hello, helloFields, readHello } from "./hello";
import {
	decodePacket,
	encodePacket,
	handlingOf,
	MAX_HOPS,
	PACKET_ID_BYTES,
	type Packet,
	type PacketId,
} from "./packet";
import { type Path, pathField, readPath } from "./path";
import {
	PROOF_BYTES,
	PROOF_COUNTS,
	PROOF_SALT_BYTES,
	type Proofs,
} from "./proofs";
import {
	type Range,
	rangeFields,
	readRange,
	readSplit,
	type Split,
	splitFields,
} from "./ranges";

export const MAX_CARD_BYTES = 2000;
/** The most IDs, offers or receipts in one message. */
export const MAX_ENTRIES = 64;
export const MAX_RANGES = 8;
/** The start of a receipt's secret: enough for the packet's author, who knows the rest. */
export const STUB_BYTES = 6;

export interface Presence {
	discoveryId: Uint8Array;
	/** Null when it is not listed in Nearby. */
	listing: { waveKey: Uint8Array; card: Uint8Array } | null;
}

export interface Offer {
	id: PacketId;
	/** Links that it crossed to reach the phone that offers it. */
	hops: number;
}

export interface Receipt {
	id: PacketId;
	secret: Uint8Array;
	/** From the phone that gives it, back to where it began. */
	path?: Path;
}

/** Everything that two neighbours say to each other. */
export type LinkMessage =
	| ({ type: "hello" } & Hello)
	| { type: "presence"; presence: Presence }
	| { type: "proofs"; proofs: Proofs }
	| { type: "offer"; offers: Offer[] }
	| { type: "want" | "gone" | "taken"; ids: PacketId[] }
	| { type: "receipt"; receipts: Receipt[] }
	| { type: "owed"; stubs: string[] }
	| { type: "survey"; ranges: Range[] }
	| { type: "split"; splits: Split[] }
	| { type: "routed"; path: Path; packet: Packet }
	| { type: "packet"; packet: Packet };

type Control = Exclude<LinkMessage, { type: "packet" }>;

/** Each message's first byte. Packets have 16 to 63, and any other that is not here is ignored. */
const CODES: Record<Control["type"], number> = {
	hello: 1,
	presence: 2,
	proofs: 3,
	offer: 4,
	want: 5,
	gone: 6,
	taken: 7,
	receipt: 8,
	survey: 9,
	split: 10,
	routed: 11,
	owed: 12,
};
const TYPES = new Map(
	Object.entries(CODES).map(([type, code]) => [code, type as Control["type"]]),
);

function fieldsOf(message: Control): Uint8Array[] {
	switch (message.type) {
		case "hello":
			return helloFields(message);
		case "presence": {
			const { discoveryId, listing } = message.presence;
			return listing
				? [discoveryId, listing.waveKey, listing.card]
				: [discoveryId];
		}
		case "proofs":
			return [message.proofs.salt, message.proofs.entries];
		case "offer":
			return [
				hexToBytes(
					message.offers.map(({ id, hops }) => `${id}0${hops}`).join(""),
				),
			];
		case "want":
		case "gone":
		case "taken":
			return [hexToBytes(message.ids.join(""))];
		case "receipt":
			return message.receipts.flatMap(({ id, secret, path }) => [
				hexToBytes(id),
				secret,
				pathField(path),
			]);
		case "owed":
			return [hexToBytes(message.stubs.join(""))];
		case "survey":
			return message.ranges.flatMap(rangeFields);
		case "split":
			return message.splits.flatMap(splitFields);
		case "routed":
			return [pathField(message.path), encodePacket(message.packet)];
	}
}

export function encodeMessage(message: LinkMessage): Uint8Array {
	if (message.type === "packet") return encodePacket(message.packet);
	return concatBytes(Uint8Array.of(CODES[message.type]), ...fieldsOf(message));
}

function readPresence(fields: FieldReader): Presence {
	const discoveryId = fields.bytes(DISCOVERY_ID_BYTES).slice();
	if (fields.left === 0) return { discoveryId, listing: null };
	const waveKey = fields.bytes(KEY_BYTES).slice();
	const card = fields.bytes(Math.min(fields.left, MAX_CARD_BYTES)).slice();
	return { discoveryId, listing: { waveKey, card } };
}

function readId(fields: FieldReader): PacketId {
	return bytesToHex(fields.bytes(PACKET_ID_BYTES));
}

function readStub(fields: FieldReader): string {
	return bytesToHex(fields.bytes(STUB_BYTES));
}

function readOffer(fields: FieldReader): Offer {
	const offer = { id: readId(fields), hops: fields.uint(1) };
	fields.require(offer.hops < MAX_HOPS);
	return offer;
}

function readReceipt(fields: FieldReader): Receipt {
	return {
		id: readId(fields),
		secret: fields.bytes(RECEIPT_SECRET_BYTES).slice(),
		path: readPath(fields),
	};
}

function readRouted(fields: FieldReader): Control | null {
	const path = readPath(fields);
	const packet = decodePacket(fields.bytes(fields.left));
	if (!packet) return null;
	const { kind, store, relay } = handlingOf(packet.content);
	fields.require(kind === "channel" && store && relay);
	fields.require(path.length > 0 && packet.hops + path.length < MAX_HOPS);
	return { type: "routed", path, packet };
}

function readControl(
	type: Control["type"],
	fields: FieldReader,
): Control | null {
	switch (type) {
		case "hello":
			return { type, ...readHello(fields) };
		case "presence":
			return { type, presence: readPresence(fields) };
		case "proofs": {
			const salt = fields.bytes(PROOF_SALT_BYTES);
			fields.require(PROOF_COUNTS.includes(fields.left / PROOF_BYTES));
			return { type, proofs: { salt, entries: fields.bytes(fields.left) } };
		}
		case "offer":
			return { type, offers: fields.list(1, MAX_ENTRIES, readOffer) };
		case "want":
		case "gone":
		case "taken":
			return { type, ids: fields.list(1, MAX_ENTRIES, readId) };
		case "receipt":
			return { type, receipts: fields.list(1, MAX_ENTRIES, readReceipt) };
		case "owed":
			return { type, stubs: fields.list(1, MAX_ENTRIES, readStub) };
		case "survey":
			return { type, ranges: fields.list(1, MAX_RANGES, readRange) };
		case "split":
			return { type, splits: fields.list(0, MAX_RANGES, readSplit) };
		case "routed":
			return readRouted(fields);
	}
}

/** Null for a malformed message, and for one of a type that a later release added. */
export function decodeMessage(bytes: Uint8Array): LinkMessage | null {
	const fields = new FieldReader(bytes);
	const type = TYPES.get(fields.uint(1));
	if (!type) {
		const packet = decodePacket(bytes);
		return packet && { type: "packet", packet };
	}
	const message = readControl(type, fields);
	return fields.exact ? message : null;
}
