import { bytesToHex, concatBytes } from "@noble/ciphers/utils.js";
import { HOUR } from "@/src/lib/durations";
import {
	type Crypto,
	KEY_BYTES,
	MAC_BYTES,
	SEAL_OVERHEAD,
	SIGNATURE_BYTES,
} from "@/src/protocol/crypto";
import { FieldReader, uintBytes } from "./fields";
import { PADDING_STEP } from "./padding";

export const MAX_HOPS = 8;
export const MAX_LIFETIME = 72 * HOUR;
export const PACKET_ID_BYTES = 8;
export const TAG_BYTES = 8;
export const SALT_BYTES = 12;
export const LOCK_BYTES = 8;
export const MARK_BYTES = 5;
/** A bundle's name, and one byte for the packet's place in it. */
export const BUNDLE_FIELD_BYTES = 9;
/** With the longest course around it, this still fits the transport's largest message. */
const MAX_CONTENT_BYTES = 8960;
const BULK_ABOVE_BYTES = 2560;
/** What a public packet adds to its payload. Every other kind adds less. */
const MOST_OVERHEAD = 1 + KEY_BYTES + SALT_BYTES + SIGNATURE_BYTES;
export const MAX_PAYLOAD_BYTES = MAX_CONTENT_BYTES - MOST_OVERHEAD;
const TRAVEL_BYTES = 4;
const HOP_UNIT = 2 ** 28;
const FIRST_TYPE = 0x10;

interface Kind {
	kind: "channel" | "sealed" | "public";
	/** What relays must know of it besides. A `long` one is as large as a file's piece, but holds words. */
	variant?: "emergency" | "bundled" | "long";
}

const KINDS: readonly Kind[] = [
	{ kind: "channel" },
	{ kind: "sealed" },
	{ kind: "public" },
	{ kind: "public", variant: "emergency" },
	{ kind: "channel", variant: "bundled" },
	{ kind: "channel", variant: "long" },
	{ kind: "public", variant: "long" },
];
/** Those past `KINDS` are left for later releases. This one carries them unread. */
const KINDS_IN_ALL = 12;

/** What a packet's first byte says. */
export interface Handling extends Kind {
	store: boolean;
	relay: boolean;
}

export interface Packet {
	/** All that stays the same in transit, from the first byte on. */
	content: Uint8Array;
	/** Links crossed so far. */
	hops: number;
	/** Milliseconds left to live. */
	remaining: number;
}

/** Sixteen hex digits: the packet's grade, then 60 bits of its content's hash. */
export type PacketId = string;

/** IDs sort by grade, so a walk in their order meets the most useful packets first. */
export const GRADES = [
	"sos",
	"text",
	"post",
	"sealed",
	"file",
	"clip",
] as const;
export type Grade = (typeof GRADES)[number];

export function typeByte({
	kind,
	variant,
	store,
	relay,
}: Handling): Uint8Array {
	const place = KINDS.findIndex(
		(each) => each.kind === kind && each.variant === variant,
	);
	return Uint8Array.of(
		FIRST_TYPE + place * 4 + (store ? 2 : 0) + (relay ? 1 : 0),
	);
}

/** For content that was sealed here or has passed `decodePacket`. */
export function handlingOf(
	content: Uint8Array,
): Omit<Handling, "kind"> & { kind: Handling["kind"] | "unknown" } {
	const type = (content[0] ?? FIRST_TYPE) - FIRST_TYPE;
	return {
		kind: KINDS[type >> 2]?.kind ?? "unknown",
		variant: KINDS[type >> 2]?.variant,
		store: (type & 2) !== 0,
		relay: (type & 1) !== 0,
	};
}

export function isBulk(contentBytes: number): boolean {
	return contentBytes > BULK_ABOVE_BYTES;
}

export function mayPassForFile(payloadBytes: number): boolean {
	return isBulk(payloadBytes + MOST_OVERHEAD);
}

export function isBulkGrade(grade: Grade): boolean {
	return grade === "file" || grade === "clip";
}

function gradeOfContent(content: Uint8Array): Grade {
	const { kind, variant } = handlingOf(content);
	if (variant === "bundled") return "file";
	if (variant === "emergency" && !isBulk(content.length)) return "sos";
	if (kind === "sealed") return "sealed";
	// Every release must work out the same ID, so a later kind keeps these grades for good.
	if (kind === "unknown") return isBulk(content.length) ? "clip" : "sealed";
	const isPiece = !variant && isBulk(content.length);
	if (kind === "public") return isPiece ? "clip" : "post";
	return isPiece ? "file" : "text";
}

/** Whether it ends in a mark, by which its recipient can pick it out. */
export function hasMark(content: Uint8Array): boolean {
	const { kind, variant, store, relay } = handlingOf(content);
	return kind === "channel" && variant !== "bundled" && store && relay;
}

/** The mark is made from the packet's ID, so neither the ID nor the cipher covers it. */
export function withoutMark(content: Uint8Array): Uint8Array {
	return hasMark(content) ? content.subarray(0, -MARK_BYTES) : content;
}

export function packetId(crypto: Crypto, content: Uint8Array): PacketId {
	const hash = crypto.hash(
		"packet-id",
		PACKET_ID_BYTES,
		null,
		withoutMark(content),
	);
	return GRADES.indexOf(gradeOfContent(content)) + bytesToHex(hash).slice(1);
}

/** Also takes the start of an ID. No packet has an ID past the last grade. */
export function gradeOf(id: PacketId): Grade {
	return GRADES[Number(id.charAt(0))] ?? "clip";
}

export function encodePacket({ content, hops, remaining }: Packet): Uint8Array {
	return concatBytes(
		content,
		uintBytes(
			hops * HOP_UNIT + Math.min(remaining, MAX_LIFETIME),
			TRAVEL_BYTES,
		),
	);
}

/** The bytes before a channel packet's ciphertext. */
export function channelHeadLength(content: Uint8Array): number {
	const { variant, store } = handlingOf(content);
	const bundle = variant === "bundled" ? BUNDLE_FIELD_BYTES : 0;
	return 1 + TAG_BYTES + SALT_BYTES + (store ? LOCK_BYTES : 0) + bundle;
}

function isWellFormed(content: Uint8Array): boolean {
	const { kind, variant, store, relay } = handlingOf(content);
	if (kind === "unknown") return true;
	if (kind === "public")
		return content.length > KEY_BYTES + SALT_BYTES + SIGNATURE_BYTES;
	if (variant === "bundled" && !(store && relay)) return false;
	const padded =
		kind === "sealed"
			? content.length - 1 - SEAL_OVERHEAD
			: withoutMark(content).length - channelHeadLength(content) - MAC_BYTES;
	return padded > 0 && padded % PADDING_STEP === 0;
}

export function decodePacket(bytes: Uint8Array): Packet | null {
	const type = (bytes[0] ?? 0) - FIRST_TYPE;
	const length = bytes.length - TRAVEL_BYTES;
	if (type < 0 || type >= KINDS_IN_ALL * 4) return null;
	if (length < 1 || length > MAX_CONTENT_BYTES) return null;
	const fields = new FieldReader(bytes);
	const content = fields.bytes(length);
	const travel = fields.uint(TRAVEL_BYTES);
	const hops = Math.floor(travel / HOP_UNIT);
	const remaining = travel % HOP_UNIT;
	const valid =
		isWellFormed(content) &&
		hops < (handlingOf(content).relay ? MAX_HOPS : 1) &&
		remaining > 0 &&
		remaining <= MAX_LIFETIME;
	return valid ? { content, hops, remaining } : null;
}
