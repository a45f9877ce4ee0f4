import { z } from "zod";
import { MAX_PEOPLE } from "@/src/rules/introduction";
import { SIGNATURE_BYTES } from "../crypto";
import { bytesField, countField, keyField } from "../fields";
import { openingField, seatField } from "../introduction";
import { MAX_BOX_BYTES } from "../introduction-boxes";
import { definePayload } from "../payload";

function onePerSeat<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
	return z.array(item).min(2).max(MAX_PEOPLE);
}

const boxField = bytesField(0, MAX_BOX_BYTES);
const yesField = bytesField(SIGNATURE_BYTES);

// From a guest to the host, in the order that they are sent.

export const joinPayload = definePayload(3, "unsigned", { join: boxField });

export const coinPayload = definePayload(80, "unsigned", { coin: keyField });

export const yesPayload = definePayload(81, "unsigned", { yes: yesField });

export const cardsPayload = definePayload(82, "unsigned", {
	/** Empty in the sender's own place. */
	cards: onePerSeat(boxField),
});

// From the host to a guest, in the order that they are sent.

export const seatedPayload = definePayload(83, "unsigned", {});

export const seatsPayload = definePayload(84, "unsigned", {
	seats: onePerSeat(seatField),
});

export const coinsPayload = definePayload(85, "unsigned", {
	coins: onePerSeat(keyField),
});

export const revealPayload = definePayload(86, "unsigned", {
	openings: onePerSeat(openingField),
	yeses: onePerSeat(yesField),
});

export const cardPayload = definePayload(87, "unsigned", {
	/** The place of its author's seat. */
	place: countField.max(MAX_PEOPLE - 1),
	card: boxField,
});

/** From either: the sender said no, or left. */
export const stopPayload = definePayload(4, "unsigned", {});
