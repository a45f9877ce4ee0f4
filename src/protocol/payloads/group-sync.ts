import { z } from "zod";
import { FILL, MAX_ROSTER_ENTRIES, STATUS } from "@/src/rules/groups";
import {
	bytesField,
	countField,
	keyField,
	nicknameField,
	sealedSecretFields,
} from "../fields";
import { markField, shortMarkField } from "../group-marks";
import { ID_BYTES } from "../ids";
import { definePayload } from "../payload";
import { pieceFields, pieceSetField } from "../transfer";
import { MAX_WAITED_SECONDS } from "./messages";

const runsField = z.array(z.tuple([countField, countField])).max(STATUS.runs);
const runsByAuthorField = z
	.array(z.tuple([shortMarkField, runsField]))
	.max(MAX_ROSTER_ENTRIES);
/** Author, sequence number, the pieces that the asking member has. */
const filesField = z
	.array(z.tuple([shortMarkField, countField, pieceSetField]))
	.max(STATUS.files);

/** A member's receipt for everything so far, their request for the rest, and their introduction. */
export const groupStatusPayload = definePayload(47, "signed", {
	revision: countField,
	nickname: nicknameField,
	/** How many messages the sender has written. */
	written: countField,
	/** For each member who came after the sender's first message: the first one that is for them. */
	firsts: z
		.array(z.tuple([shortMarkField, countField]))
		.max(MAX_ROSTER_ENTRIES),
	has: runsByAuthorField,
	lacks: runsByAuthorField,
	lacksFiles: filesField,
	/** The sender's messages that they deleted or cancelled before anyone confirmed them. */
	dropped: runsField.nullable(),
});

/** Asks a former member, who can read no status, for what they wrote. The secret opens a fill channel. */
export const lateRequestPayload = definePayload(91, "signed", {
	groupId: bytesField(ID_BYTES),
	revision: countField,
	rank: sealedSecretFields.rank,
	secret: keyField,
	lacks: runsByAuthorField,
	lacksFiles: filesField,
});

/** Opens a channel to the member who asked, and tells the others what they need not send. */
export const groupFillPayload = definePayload(48, "signed", {
	asker: markField,
	...sealedSecretFields,
	sent: runsByAuthorField,
	sentFiles: filesField,
});

/** One author's messages: each one's envelope as they signed it, and its age in seconds. */
export const forwardedMessagesPayload = definePayload(49, "unsigned", {
	messages: z
		.array(
			z.tuple([
				bytesField(1, Number.POSITIVE_INFINITY),
				countField.max(MAX_WAITED_SECONDS),
			]),
		)
		.max(FILL.messages),
	/** The author's, for a reader who has not heard it from them yet. */
	nickname: nicknameField.nullable(),
});

/** It needs no signature, as the author's message holds the file's hash. */
export const forwardedPiecePayload = definePayload(90, "unsigned", {
	author: shortMarkField,
	...pieceFields,
});
