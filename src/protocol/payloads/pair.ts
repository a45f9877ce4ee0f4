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
});

export const renewalAnswerPayload = definePayload(
	7,
	"signed",
	sealedSecretFields,
);

/** Says nothing but that its sender now uses the key that it came under. */
export const keyInUsePayload = definePayload(8, "unsigned", {});
