import { concatBytes } from "@noble/ciphers/utils.js";

export const MIN_FRAME_BYTES = 20;
export const MAX_FRAME_BYTES = 512;
export const HEADER_BYTES = 2;
/** Frames on their way at once. An ack's map of them fits the smallest frame. */
export const WINDOW = 128;

/** A stretch of one packet. Its lane is the packet's priority. */
export interface Piece {
	lane: number;
	last: boolean;
	bytes: Uint8Array;
}

export interface Ack {
	kind: "ack";
	/** Answers a probe, so whatever it lacks from before the probe is lost. */
	answers: boolean;
	/** The first frame that has not come. */
	sequence: number;
	/** Frames that came beyond it, as distances from it. */
	held: number[];
}

export type Frame =
	| { kind: "data"; sequence: number; piece: Piece }
	| Ack
	| { kind: "probe" }
	| { kind: "linkControl"; bytes: Uint8Array };

// The first four bits give the kind. In data they are 1, the lane, and "last".
// In data and acks, twelve bits of sequence number follow.
const DATA = 0b1000;
const ACK = 0b0010;
const ANSWER = 0b0011;
const PROBE = 0b0100;
const LINK_CONTROL = 0b0101;
const SEQUENCE_MASK = 0xfff;

/** How far `sequence` is past `base`, as the twelve bits wrap. */
export function distance(base: number, sequence: number): number {
	return (sequence - base) & SEQUENCE_MASK;
}

function numbered(
	code: number,
	sequence: number,
	body: Uint8Array,
): Uint8Array {
	const bytes = new Uint8Array(HEADER_BYTES + body.length);
	bytes[0] = (code << 4) | ((sequence & SEQUENCE_MASK) >> 8);
	bytes[1] = sequence & 0xff;
	bytes.set(body, HEADER_BYTES);
	return bytes;
}

function toBitmap(positions: number[]): Uint8Array {
	const bitmap = new Uint8Array((Math.max(-1, ...positions) >> 3) + 1);
	for (const at of positions)
		bitmap[at >> 3] = (bitmap[at >> 3] ?? 0) | (1 << (at & 7));
	return bitmap;
}

function fromBitmap(bitmap: Uint8Array): number[] {
	const positions: number[] = [];
	for (let at = 0; at < bitmap.length * 8; at++)
		if ((bitmap[at >> 3] ?? 0) & (1 << (at & 7))) positions.push(at);
	return positions;
}

export function encodeFrame(frame: Frame): Uint8Array {
	switch (frame.kind) {
		case "data": {
			const { lane, last, bytes } = frame.piece;
			return numbered(DATA | (lane << 1) | Number(last), frame.sequence, bytes);
		}
		case "ack": {
			const code = frame.answers ? ANSWER : ACK;
			return numbered(code, frame.sequence, toBitmap(frame.held));
		}
		case "probe":
			return Uint8Array.of(PROBE << 4);
		case "linkControl":
			return concatBytes(Uint8Array.of(LINK_CONTROL << 4), frame.bytes);
	}
}

/** Null for anything that `encodeFrame` could not have written. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
	const first = bytes[0];
	const second = bytes[1];
	if (first === undefined || bytes.length > MAX_FRAME_BYTES) return null;
	if (second === undefined)
		return first === PROBE << 4 ? { kind: "probe" } : null;
	if (first === LINK_CONTROL << 4)
		return { kind: "linkControl", bytes: bytes.subarray(1) };

	const code = first >> 4;
	const sequence = ((first << 8) | second) & SEQUENCE_MASK;
	const body = bytes.subarray(HEADER_BYTES);
	if (code & DATA && body.length > 0) {
		const piece = {
			lane: (code >> 1) & 3,
			last: (code & 1) === 1,
			bytes: body,
		};
		return { kind: "data", sequence, piece };
	}
	if ((code === ACK || code === ANSWER) && body.length <= WINDOW / 8) {
		const answers = code === ANSWER;
		return { kind: "ack", answers, sequence, held: fromBitmap(body) };
	}
	return null;
}
