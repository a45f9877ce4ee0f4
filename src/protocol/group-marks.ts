import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import type { Crypto } from "./crypto";
import { bytesField } from "./fields";
import { derivedId, ID_BYTES } from "./ids";

const SHORT_MARK_BYTES = 4;

export const markField = bytesField(ID_BYTES);
export const shortMarkField = bytesField(SHORT_MARK_BYTES);

/** Names a person inside one group. Only those who have the person's key can tell whose it is. */
export function memberMark(
	crypto: Crypto,
	groupId: string,
	personId: string,
): string {
	return derivedId(crypto, "member mark", null, hexToBytes(groupId + personId));
}

/** Tells a group's members apart in fewer bytes. It is too short to prove who someone is. */
export function shortMark(mark: string): Uint8Array {
	return hexToBytes(mark).slice(0, SHORT_MARK_BYTES);
}

export function findByShortMark<Marked extends { mark: string }>(
	all: readonly Marked[],
	short: Uint8Array,
): Marked | undefined {
	const start = bytesToHex(short);
	return all.find(({ mark }) => mark.startsWith(start));
}

interface FillPeer {
	groupId: string;
	mark: string;
}

/** Names the channel on which this phone fills one member's gaps (as its maker), or they fill this phone's. */
export function fillSubjectOf(
	{ groupId, mark }: FillPeer,
	role: "maker" | "taker",
): string {
	return `${groupId}/${mark}/${role}`;
}

export function peerOfFill(subject: string): FillPeer {
	const [groupId = "", mark = ""] = subject.split("/");
	return { groupId, mark };
}
