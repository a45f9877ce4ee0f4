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

export interface FillChannel {
	groupId: string;
	/** Who is at the other end. */
	mark: string;
	/** This phone fills their gaps as the maker, and they fill this phone's if it is the taker. */
	role: "maker" | "taker";
	/** The maker is a former member, who passes on only what they wrote. */
	late?: boolean;
}

export function fillSubjectOf({
	groupId,
	mark,
	role,
	late,
}: FillChannel): string {
	return `${groupId}/${mark}/${role}${late ? "/late" : ""}`;
}

export function readFillSubject(subject: string): FillChannel {
	const [groupId = "", mark = "", role, late] = subject.split("/");
	return {
		groupId,
		mark,
		role: role === "maker" ? role : "taker",
		late: late === "late",
	};
}
