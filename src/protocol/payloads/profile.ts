import { z } from "zod";
import { tidyLine } from "@/src/rules/nickname";
import {
	BLANK_CARD,
	type Card,
	type Circumstances,
	cardFor,
	filledFields,
	type OwnProfile,
	PROFILE_PHOTO_BUDGET,
	type Viewer,
	WRITTEN_LIMITS,
	type WrittenField,
} from "@/src/rules/profile";
import {
	blurField,
	bytesField,
	countField,
	keyField,
	nicknameField,
	textField,
} from "../fields";
import { definePayload } from "../payload";
import { defineRecord } from "../record";
import { manifestFields, pieceFields, pieceSetField } from "../transfer";
import { MAX_CARD_BYTES } from "../wire/messages";

const manifest = manifestFields(PROFILE_PHOTO_BUDGET.bytes);
const sideField = z.int().positive().max(PROFILE_PHOTO_BUDGET.edge);

function writtenField(field: WrittenField): z.ZodType<string> {
	return textField(WRITTEN_LIMITS[field]).transform(tidyLine);
}

const offerRecord = defineRecord({
	blur: blurField,
	width: sideField,
	height: sideField,
	...manifest,
});

const cardRecord = defineRecord({
	avatar: z.uint32().nullable(),
	photo: bytesField(1, MAX_CARD_BYTES).nullable(),
	about: writtenField("about"),
	availability: writtenField("availability"),
	interests: writtenField("interests"),
});

/** The very bytes that such a viewer is sent. */
export function encodeCardFor(
	viewer: Viewer,
	profile: OwnProfile,
	circumstances: Circumstances,
): Uint8Array {
	return encodeCard(cardFor(viewer, profile, circumstances));
}

/** A blank card takes no bytes. */
export function encodeCard(card: Card): Uint8Array {
	if (filledFields(card).length === 0) return new Uint8Array();
	return cardRecord.encode({
		...card,
		photo: card.photo && offerRecord.encode(card.photo),
	});
}

/** Null when any part of it breaks a limit. */
export function decodeCard(bytes: Uint8Array): Card | null {
	if (bytes.length === 0) return BLANK_CARD;
	const fields = cardRecord.decode(bytes);
	if (!fields) return null;
	const photo = fields.photo && offerRecord.decode(fields.photo);
	return fields.photo && !photo ? null : { ...fields, photo };
}

/** For showing: a card that is missing or refused counts as blank. */
export function readCard(bytes?: Uint8Array | null): Card {
	return (bytes && decodeCard(bytes)) ?? BLANK_CARD;
}

export const profilePayload = definePayload(50, "unsigned", {
	revision: countField,
	nickname: nicknameField,
	card: bytesField(0, MAX_CARD_BYTES),
});

/** Asks for all but the `pieces` that the viewer has. */
const wantedFields = { sha256: manifest.sha256, pieces: pieceSetField };

export const photoRequestPayload = definePayload(51, "unsigned", wantedFields);

/** Sealed to a wave key and signed by nobody. The pieces come back under the secret. */
export const strangerPhotoRequestPayload = definePayload(52, "unsigned", {
	...wantedFields,
	replySecret: keyField,
});

export const photoPiecePayload = definePayload(53, "unsigned", pieceFields);

/** From a contact whose copy of the card has lapsed. */
export const cardRequestPayload = definePayload(54, "unsigned", {});
