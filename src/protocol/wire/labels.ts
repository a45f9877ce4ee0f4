import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import type { Crypto } from "@/src/protocol/crypto";
import { type Formats, uintBytes } from "./fields";
import { MARK_BYTES, type PacketId } from "./packet";

export const ID_START_BYTES = 4;
export const ID_START_DIGITS = 2 * ID_START_BYTES;
export const MAX_LABELS = 512;
export const MAX_CLAIMS = 64;

/** The start of a packet's ID and then its mark, in hex: just enough for its recipient to pick it out. */
export type Label = string;

/** How a phone finds its own mail among all that a neighbour carries. */
export type LabelMessage =
	/** Asks for the labels of the texts whose IDs follow this start. */
	| { type: "browse"; after: string; count: number }
	| { type: "labels"; labels: Label[] }
	/** Asks for the packets whose IDs have these starts, ahead of other texts. */
	| { type: "claim"; starts: string[] };

export function startOf(idOrLabel: string): string {
	return idOrLabel.slice(0, ID_START_DIGITS);
}

export function labelOf(id: PacketId, content: Uint8Array): Label {
	return startOf(id) + bytesToHex(content.subarray(-MARK_BYTES));
}

// A mark covers its own packet's ID, so one that was recorded fits no other.
function marksOf(
	crypto: Crypto,
	idOrLabel: string,
): (key: Uint8Array) => Uint8Array {
	return crypto.hasher("mail-mark", hexToBytes(startOf(idOrLabel)));
}

export function markFor(
	crypto: Crypto,
	id: PacketId,
	key: Uint8Array,
): Uint8Array {
	return marksOf(crypto, id)(key).subarray(0, MARK_BYTES);
}

export function isMarkedFor(
	crypto: Crypto,
	label: Label,
	keys: readonly { inbound: Uint8Array }[],
): boolean {
	const markUnder = marksOf(crypto, label);
	const mark = label.slice(ID_START_DIGITS);
	const [first] = hexToBytes(mark);
	return keys.some(({ inbound }) => {
		const made = markUnder(inbound);
		return made[0] === first && bytesToHex(made).startsWith(mark);
	});
}

export const LABEL_FORMATS: Formats<LabelMessage> = {
	browse: {
		code: 64,
		write: ({ after, count }) => [hexToBytes(after), uintBytes(count, 2)],
		read(fields) {
			const page = { after: fields.hex(ID_START_BYTES), count: fields.uint(2) };
			return page.count > 0 && page.count <= MAX_LABELS ? page : null;
		},
	},
	labels: {
		code: 65,
		write: ({ labels }) => [hexToBytes(labels.join(""))],
		read: (fields) => ({
			labels: fields.list(0, MAX_LABELS, () =>
				fields.hex(ID_START_BYTES + MARK_BYTES),
			),
		}),
	},
	claim: {
		code: 66,
		write: ({ starts }) => [hexToBytes(starts.join(""))],
		read: (fields) => ({
			starts: fields.list(1, MAX_CLAIMS, () => fields.hex(ID_START_BYTES)),
		}),
	},
};
