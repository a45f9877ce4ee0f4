import { z } from "zod";
import { VOICE_LIMIT } from "@/src/rules/attachments";
import { PHOTO_EDGE_LIMIT } from "@/src/rules/picture";
import { FILE_LIMIT } from "@/src/rules/transfers";
import { blurField, countField } from "../fields";
import { definePayload } from "../payload";
import { defineRecord } from "../record";
import { manifestFields, pieceFields, pieceSetField } from "../transfer";

export const mimeField = z.string().regex(/^[\w.+-]{1,40}\/[\w.+-]{1,100}$/);

/** A message's detail when it has a file. A document's name is the message's body. */
export const attachmentDetail = defineRecord({
	...manifestFields(FILE_LIMIT),
	mime: mimeField,
	durationMs: countField.max(VOICE_LIMIT),
	width: countField.max(PHOTO_EDGE_LIMIT),
	height: countField.max(PHOTO_EDGE_LIMIT),
	blur: blurField.nullable(),
});

export const piecePayload = definePayload(30, "unsigned", pieceFields);
/** Every member has the group's key, so only a signature tells whose piece it is. */
export const groupPiecePayload = definePayload(31, "signed", pieceFields);

/** The revision of a phone that has deleted the message. It is never out of date. */
export const DELETED = 0;
const newsFields = { sequence: countField, revision: countField };

/** From the sender: cancelled, or sent again. */
export const fileOfferPayload = definePayload(32, "signed", {
	...newsFields,
	withdrawn: z.boolean(),
});

/** From the recipient in a direct chat. `wanted` asks for all but the `pieces` that it has. */
export const fileAnswerPayload = definePayload(33, "unsigned", {
	...newsFields,
	outcome: z.enum(["whole", "wanted", "declined", "diskFull", "damaged"]),
	pieces: pieceSetField,
});
