import { concatBytes, hexToBytes } from "@noble/ciphers/utils.js";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { DISCOVERY_ID_BYTES } from "@/src/protocol/ids";
import { BUNDLE_FORMATS, type BundleMessage } from "./bundles";
import { RECEIPT_SECRET_BYTES } from "./channel-packet";
import { FieldReader, type Formats } from "./fields";
import { type Hello, helloFields, readHello } from "./hello";
import { LABEL_FORMATS, type LabelMessage } from "./labels";
import {
	decodePacket,
	encodePacket,
	MAX_HOPS,
	PACKET_ID_BYTES,
	type Packet,
	type PacketId,
} from "./packet";
import {
	PATH_FORMATS,
	type Path,
	type PathMessage,
	pathField,
	readPath,
} from "./path";
import { type Proofs, readProofs } from "./proofs";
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
/** Of a grade's newest packets, `MAX_ENTRIES` to a page. */
export const MAX_PAGES = 16;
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
	| { type: "hints" | "proofs"; proofs: Proofs }
	/** `offer` is for packets that have just come, and `stock` answers `survey` and `newest`. */
	| { type: "offer" | "stock"; offers: Offer[] }
	| { type: "want" | "gone" | "taken"; ids: PacketId[] }
	| { type: "receipt"; receipts: Receipt[] }
	| { type: "owed"; stubs: string[] }
	| { type: "survey"; ranges: Range[] }
	/** Asks for one page of a grade's packets, newest first. `grade` is an ID's first digit. */
	| { type: "newest"; grade: number; page: number }
	| { type: "split"; splits: Split[] }
	| LabelMessage
	| BundleMessage
	| PathMessage
	| { type: "packet"; packet: Packet };

type Control = Exclude<LinkMessage, { type: "packet" }>;

function presenceFields({ discoveryId, listing }: Presence): Uint8Array[] {
	return listing ? [discoveryId, listing.waveKey, listing.card] : [discoveryId];
}

function readPresence(fields: FieldReader): Presence {
	const discoveryId = fields.bytes(DISCOVERY_ID_BYTES).slice();
	if (fields.left === 0) return { discoveryId, listing: null };
	const waveKey = fields.bytes(KEY_BYTES).slice();
	const card = fields.bytes(Math.min(fields.left, MAX_CARD_BYTES)).slice();
	return { discoveryId, listing: { waveKey, card } };
}

function proofsFields({ proofs }: { proofs: Proofs }): Uint8Array[] {
	return [proofs.salt, proofs.entries];
}

function readId(fields: FieldReader): PacketId {
	return fields.hex(PACKET_ID_BYTES);
}

function offersFields({ offers }: { offers: Offer[] }): Uint8Array[] {
	return [hexToBytes(offers.map(({ id, hops }) => `${id}0${hops}`).join(""))];
}

function readOffer(fields: FieldReader): Offer {
	const offer = { id: readId(fields), hops: fields.uint(1) };
	fields.require(offer.hops < MAX_HOPS);
	return offer;
}

function receiptFields({ id, secret, path }: Receipt): Uint8Array[] {
	return [hexToBytes(id), secret, pathField(path)];
}

function readReceipt(fields: FieldReader): Receipt {
	return {
		id: readId(fields),
		secret: fields.bytes(RECEIPT_SECRET_BYTES).slice(),
		path: readPath(fields),
	};
}

const OFFERS = {
	write: offersFields,
	read: (fields: FieldReader): { offers: Offer[] } => ({
		offers: fields.list(1, MAX_ENTRIES, readOffer),
	}),
};

const IDS = {
	write: ({ ids }: { ids: PacketId[] }): Uint8Array[] => [
		hexToBytes(ids.join("")),
	],
	read: (fields: FieldReader): { ids: PacketId[] } => ({
		ids: fields.list(1, MAX_ENTRIES, readId),
	}),
};

/** Packets have the codes from 16 to 63, and any other that is not here is ignored. */
const FORMATS: Formats<Control> = {
	hello: { code: 1, write: helloFields, read: readHello },
	presence: {
		code: 2,
		write: ({ presence }) => presenceFields(presence),
		read: (fields) => ({ presence: readPresence(fields) }),
	},
	proofs: {
		code: 3,
		write: proofsFields,
		read: (fields) => ({ proofs: readProofs(fields, "proofs") }),
	},
	offer: { code: 4, ...OFFERS },
	want: { code: 5, ...IDS },
	gone: { code: 6, ...IDS },
	taken: { code: 7, ...IDS },
	receipt: {
		code: 8,
		write: ({ receipts }) => receipts.flatMap(receiptFields),
		read: (fields) => ({ receipts: fields.list(1, MAX_ENTRIES, readReceipt) }),
	},
	survey: {
		code: 9,
		write: ({ ranges }) => ranges.flatMap(rangeFields),
		read: (fields) => ({ ranges: fields.list(1, MAX_RANGES, readRange) }),
	},
	split: {
		code: 10,
		write: ({ splits }) => splits.flatMap(splitFields),
		read: (fields) => ({ splits: fields.list(0, MAX_RANGES, readSplit) }),
	},
	owed: {
		code: 12,
		write: ({ stubs }) => [hexToBytes(stubs.join(""))],
		read: (fields) => ({
			stubs: fields.list(1, MAX_ENTRIES, () => fields.hex(STUB_BYTES)),
		}),
	},
	hints: {
		code: 13,
		write: proofsFields,
		read: (fields) => ({ proofs: readProofs(fields, "hints") }),
	},
	stock: { code: 14, ...OFFERS },
	newest: {
		code: 15,
		write: ({ grade, page }) => [Uint8Array.of(grade, page)],
		read(fields) {
			const asked = { grade: fields.uint(1), page: fields.uint(1) };
			return asked.page < MAX_PAGES ? asked : null;
		},
	},
	...PATH_FORMATS,
	...LABEL_FORMATS,
	...BUNDLE_FORMATS,
};

const TYPES = new Map(
	Object.entries(FORMATS).map(([type, { code }]) => [
		code,
		type as Control["type"],
	]),
);

function encodeControl<Type extends Control["type"]>(
	type: Type,
	message: Control & { type: Type },
): Uint8Array {
	const { code, write } = FORMATS[type];
	return concatBytes(Uint8Array.of(code), ...write(message));
}

export function encodeMessage(message: LinkMessage): Uint8Array {
	return message.type === "packet"
		? encodePacket(message.packet)
		: encodeControl(message.type, message);
}

/** Null for a malformed message, and for one of a type that a later release added. */
export function decodeMessage(bytes: Uint8Array): LinkMessage | null {
	const fields = new FieldReader(bytes);
	const type = TYPES.get(fields.uint(1));
	if (!type) {
		const packet = decodePacket(bytes);
		return packet && { type: "packet", packet };
	}
	const rest = FORMATS[type].read(fields);
	return rest && fields.exact ? ({ type, ...rest } as Control) : null;
}
