import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import { z } from "zod";
import { derivedId, ID_BYTES } from "@/src/protocol/ids";
import {
	MAX_GROUP_SIZE,
	MAX_HANDOVERS,
	MAX_ROSTER_ENTRIES,
	type RosterEntry,
	SEAT_STATES,
} from "@/src/rules/groups";
import { type Crypto, KEY_BYTES, SIGNATURE_BYTES } from "../crypto";
import {
	bytesField,
	countField,
	keyField,
	nicknameField,
	sealedSecretFields,
} from "../fields";
import { markField } from "../group-marks";
import { definePayload } from "../payload";
import { defineRecord } from "../record";

const idField = bytesField(ID_BYTES);
const signatureField = bytesField(SIGNATURE_BYTES);
/** Leaves the next owner room to count on. */
const positionField = countField.max(2 ** 52);

const rosterField = z
	.array(z.tuple([markField, z.enum(SEAT_STATES), positionField, countField]))
	.max(MAX_ROSTER_ENTRIES);

/** Position, the leaving owner's key unless they are protected, the successor's mark, signature. */
const handoverField = z.tuple([
	positionField,
	keyField.nullable(),
	markField,
	signatureField,
]);
const handoversField = z.array(handoverField).max(MAX_HANDOVERS);

export type Handover = z.output<typeof handoverField>;
export const storedHandovers = defineRecord({ handovers: handoversField });

/** The sealing key of a member's join, then their signature over it. */
const signedKeyField = bytesField(KEY_BYTES + SIGNATURE_BYTES);

/** Joins that the owner could not check, not knowing the member's key: the membership's ID, their mark, what they signed. */
const uncheckedJoinsField = z
	.array(z.tuple([idField, markField, signedKeyField]))
	.max(MAX_GROUP_SIZE);

export type UncheckedJoins = z.output<typeof uncheckedJoinsField>;
export const storedUncheckedJoins = defineRecord({
	uncheckedJoins: uncheckedJoinsField,
});

const rosterFields = {
	rank: sealedSecretFields.rank,
	/** The conversation's clock. It orders rosters of one rank, and sets a newcomer's clock. */
	position: positionField,
	members: rosterField,
	/** Shows a member who knew an earlier owner that the sender owns the group now. */
	handovers: handoversField,
};

/** From the owner to a contact. Its secret opens the channel on which the two settle this membership. */
export const groupInvitationPayload = definePayload(40, "signed", {
	revision: countField,
	groupId: idField,
	title: nicknameField,
	secret: keyField,
	position: positionField,
	members: rosterField,
});

/** Accepts the invitation. It does not name its sender, as a stranger may own the group by now. */
export const groupJoinPayload = definePayload(41, "unsigned", {
	sealingKey: keyField,
	proof: signatureField,
});

/** Who is in the group now. Only those who have joined get its key. */
export const groupRosterPayload = definePayload(42, "signed", {
	...rosterFields,
	sealedSecret: sealedSecretFields.sealedSecret.nullable(),
	/** Members who know these people check them instead. */
	uncheckedJoins: uncheckedJoinsField,
});

/** From the owner: removed or, with `closed`, no more group. */
export const groupRemovalPayload = definePayload(43, "signed", {
	closed: z.boolean(),
	handovers: handoversField,
});

/** From a member: declined or left. Like a join, it does not name its sender. */
export const groupLeavePayload = definePayload(44, "unsigned", {
	lastSequence: countField,
	proof: signatureField,
});

/** From a leaving owner to their successor. */
export const groupHandoverPayload = definePayload(45, "signed", {
	...rosterFields,
	/** For each other member: the membership's ID, their mark, its channel's two keys, their signed sealing key. */
	memberships: z
		.array(
			z.tuple([
				idField,
				markField,
				bytesField(2 * KEY_BYTES),
				signedKeyField.nullable(),
			]),
		)
		.max(MAX_GROUP_SIZE),
});

/** From a protected member to an owner whom they verified: who they must verify before the group works for them. */
export const groupPausePayload = definePayload(46, "unsigned", {
	revision: countField,
	groupId: idField,
	unverified: z.array(markField).max(MAX_GROUP_SIZE),
});

export function encodeRoster(
	entries: readonly RosterEntry[],
): z.output<typeof rosterField> {
	return entries.map(({ mark, state, position, lastSequence }) => [
		hexToBytes(mark),
		state,
		position,
		lastSequence,
	]);
}

export function decodeRoster(
	members: z.output<typeof rosterField>,
): RosterEntry[] {
	return members.map(([mark, state, position, lastSequence]) => ({
		mark: bytesToHex(mark),
		state,
		position,
		lastSequence,
	}));
}

export function membershipIdOf(
	crypto: Crypto,
	groupId: string,
	secret: Uint8Array,
): string {
	return derivedId(crypto, "membership id", secret, hexToBytes(groupId));
}
