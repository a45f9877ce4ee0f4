import { z } from "zod";
import { WALKIE_LIMIT } from "@/src/rules/attachments";
import { MOMENT_LIMIT } from "@/src/rules/moments";
import {
	PLACE_LIMIT,
	POST_ENDINGS,
	POST_LIMIT,
	WRITTEN_TYPES,
} from "@/src/rules/posts";
import {
	MAX_POINT_AGE,
	SOS_AUDIENCES,
	SOS_NOTE_LIMIT,
	SOS_STATUSES,
} from "@/src/rules/sos";
import { bytesField, countField, nicknameField, textField } from "../fields";
import { definePayload, type PayloadFields } from "../payload";
import { decodePoint } from "../point";
import { manifestFields, pieceFields } from "../transfer";

/** A point takes 16 bytes at most. The rest is room for added fields. */
const LONGEST_POINT = 64;
const isWritten = (text: string): boolean => text.trim() !== "";

const whereFields = {
	place: textField(PLACE_LIMIT),
	point: bytesField(1, LONGEST_POINT)
		.refine((bytes) => decodePoint(bytes) !== null)
		.nullable(),
};

export const postPayload = definePayload(60, "signed", {
	serial: countField,
	nickname: nicknameField,
	type: z.enum(WRITTEN_TYPES),
	text: textField(POST_LIMIT).refine(isWritten),
	...whereFields,
	/** The author said that they were standing at the meeting point, so `point` is its position. */
	atPlace: z.boolean().nullable(),
});

/** It names the post by its serial, so it can end only a post of its own author's. */
export const postEndPayload = definePayload(65, "signed", {
	serial: countField,
	ending: z.enum(POST_ENDINGS),
});

export const clipPayload = definePayload(61, "signed", {
	serial: countField,
	nickname: nicknameField,
	durationMs: countField.max(WALKIE_LIMIT),
	...manifestFields(),
});

export const clipPiecePayload = definePayload(62, "signed", pieceFields);

/** The same whether it goes to a contact or to everyone. */
export const sosPayload = definePayload(63, "signed", {
	revision: countField,
	/** The revision that first had this status and note. Only a new one is announced. */
	since: countField,
	nickname: nicknameField,
	audience: z.enum(SOS_AUDIENCES),
	status: z.enum(SOS_STATUSES),
	text: textField(SOS_NOTE_LIMIT),
	...whereFields,
	/** How many milliseconds before this status the point was taken. */
	pointAge: countField.max(MAX_POINT_AGE).nullable(),
});
export type SosFields = PayloadFields<typeof sosPayload>;

export const momentPayload = definePayload(64, "signed", {
	/** Counted for each recipient, so that it tells nothing of the moments that others got. */
	sequence: countField,
	text: textField(MOMENT_LIMIT).refine(isWritten),
});
