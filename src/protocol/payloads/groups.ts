import { hexToBytes } from "@noble/ciphers/utils.js";
import { z } from "zod";
import { derivedId } from "@/src/protocol/ids";
import { MAX_GROUP_SIZE } from "@/src/rules/groups";
import type { Crypto } from "../crypto";
import {
	bytesField,
	countField,
	keyField,
	nicknameField,
	sealedSecretFields,
} from "../fields";
import { definePayload } from "../payload";

export const GROUP_NONCE_BYTES = 16;
const MARK_BYTES = 8;

/** From the owner to a contact. Its secret opens the channel on which the two settle this membership. */
export const groupInvitationPayload = definePayload(40, "signed", {
	revision: countField,
	nonce: bytesField(GROUP_NONCE_BYTES),
	title: nicknameField,
	secret: keyField,
	/** One for each other member, from which the invitee can tell only those they know already. */
	marks: z.array(bytesField(MARK_BYTES)).max(MAX_GROUP_SIZE - 2),
});

/** Accepts the invitation. It is sent again with each new nickname. */
export const groupJoinPayload = definePayload(41, "signed", {
	revision: countField,
	nickname: nicknameField,
	sealingKey: keyField,
});

/** Who is in the group now, and its key. */
export const groupRosterPayload = definePayload(42, "signed", {
	revision: countField,
	...sealedSecretFields,
	members: z.array(z.tuple([keyField, nicknameField])).max(MAX_GROUP_SIZE),
	/** Where the conversation has got to, so that what a newcomer writes sorts after it. */
	position: countField,
});

/** From a member: declined or left. From the owner: removed or, with `closed`, no more group. */
export const groupFarewellPayload = definePayload(43, "signed", {
	closed: z.boolean(),
});

/** From the owner's key, so that nobody else can speak for the group. */
export function groupIdOf(
	crypto: Crypto,
	ownerId: string,
	nonce: Uint8Array,
): string {
	return derivedId(crypto, "group id", null, hexToBytes(ownerId), nonce);
}

export function membershipIdOf(
	crypto: Crypto,
	groupId: string,
	secret: Uint8Array,
): string {
	return derivedId(crypto, "membership id", secret, hexToBytes(groupId));
}

export function memberMark(
	crypto: Crypto,
	secret: Uint8Array,
	memberId: string,
): Uint8Array {
	return crypto.hash("member mark", MARK_BYTES, secret, hexToBytes(memberId));
}
