import { concatBytes } from "@noble/ciphers/utils.js";
import { MAX_PACKET_BYTES } from "@/src/transport/types";
import { distance, encodeFrame, type Piece, WINDOW } from "./frames";

const ACK_EVERY = WINDOW / 4;

/** When the sender should hear of a frame, or `oversize` for a packet past the limit. */
type Verdict = "ackNow" | "ackSoon" | "oversize";

/** The receiving half of a link: puts frames in order and joins them into packets. */
export interface Receiver {
	take(sequence: number, piece: Piece): Verdict;
	ack(answers: boolean): Uint8Array;
}

export function createReceiver(
	deliver: (packet: Uint8Array) => void,
): Receiver {
	const early = new Map<number, Piece>();
	const unfinished = new Map<number, { parts: Uint8Array[]; size: number }>();
	let expected = 0;
	let newest = -1;
	let unacknowledged = 0;

	function join({ lane, last, bytes }: Piece): boolean {
		const packet = unfinished.get(lane) ?? { parts: [], size: 0 };
		packet.size += bytes.length;
		if (packet.size > MAX_PACKET_BYTES) return false;
		packet.parts.push(bytes);
		if (last) {
			unfinished.delete(lane);
			deliver(concatBytes(...packet.parts));
		} else unfinished.set(lane, packet);
		return true;
	}

	return {
		take(sequence, piece) {
			const ahead = distance(expected, sequence);
			if (ahead >= WINDOW) return "ackSoon";
			const position = expected + ahead;
			const opensOrFillsGap = position !== newest + 1;
			newest = Math.max(newest, position);
			early.set(position, piece);
			for (let due = early.get(expected); due; due = early.get(expected)) {
				early.delete(expected++);
				if (!join(due)) return "oversize";
			}
			const overdue = ++unacknowledged >= ACK_EVERY;
			return opensOrFillsGap || overdue ? "ackNow" : "ackSoon";
		},
		ack(answers) {
			unacknowledged = 0;
			const held = [...early.keys()].map((position) => position - expected);
			return encodeFrame({ kind: "ack", answers, sequence: expected, held });
		},
	};
}
