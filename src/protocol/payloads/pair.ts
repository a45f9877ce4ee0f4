import { z } from "zod";
import { abilitiesField } from "../abilities";
import { countField, keyField, sealedSecretFields } from "../fields";
import { definePayload } from "../payload";

/** What the sender has granted the recipient, and what its app can do. */
export const trustPayload = definePayload(5, "unsigned", {
	revision: countField,
	verified: z.boolean(),
	findAllowed: z.boolean(),
	abilities: abilitiesField.nullable(),
});

export const renewalOfferPayload = definePayload(6, "signed", {
	throwAwayKey: keyField,
	/** The highest rank that the sender has known. The new key must rank above it. */
	highestRank: sealedSecretFields.rank.nullable(),
});

export const renewalAnswerPayload = definePayload(
	7,
	"signed",
	sealedSecretFields,
);

/** Says nothing but that its sender now uses the key that it came under. */
export const keyInUsePayload = definePayload(8, "unsigned", {});

/** The sender has opened Verify for the recipient, or has left it. */
export const verifyInvitationPayload = definePayload(11, "unsigned", {
	open: z.boolean(),
});
