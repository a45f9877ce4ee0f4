import { z } from "zod";
import {
	DECLINES,
	LIVE_LASTS,
	RING_ENDS,
	SEARCH_LASTS,
	STOP_WAIT,
} from "@/src/rules/find";
import { bytesField, countField } from "../fields";
import { ADVERT_HINT_BYTES } from "../ids";
import { definePayload, type PayloadFields } from "../payload";

export const CHALLENGE_BYTES = 16;

/** The sender's current advert hint. */
const hintField = bytesField(ADVERT_HINT_BYTES).nullable();

/** All that the seeker wants just now. It is repeated, so any one may be lost. */
export const findRequestPayload = definePayload(20, "unsigned", {
	revision: countField,
	search: countField,
	/** Milliseconds since the search began, and until it ends by itself. */
	age: countField.max(SEARCH_LASTS),
	remaining: countField.max(SEARCH_LASTS),
	/** Rises when the search goes live or the phones come within reach again. The sought person is told of each round. */
	round: countField,
	/** Milliseconds that this round stays live; 0 while the search waits. */
	liveFor: countField.max(LIVE_LASTS),
	/** The last answer's challenge, or empty. */
	echo: bytesField(0, CHALLENGE_BYTES),
	/** Names the ring that is wanted; 0 for none. */
	ring: countField,
	hint: hintField,
});
export type FindRequest = PayloadFields<typeof findRequestPayload>;

/** The sought person is being told of this round. */
export const findAnswerPayload = definePayload(21, "unsigned", {
	revision: countField,
	search: countField,
	round: countField,
	challenge: bytesField(CHALLENGE_BYTES),
	/** The last ring that was started, and why it no longer sounds. */
	ring: countField,
	ringEnd: z.enum(RING_ENDS).nullable(),
	hint: hintField,
});
export type FindAnswer = PayloadFields<typeof findAnswerPayload>;

export const findDeclinePayload = definePayload(22, "unsigned", {
	search: countField,
	reason: z.enum(DECLINES),
	/** Milliseconds until the seeker may search again. */
	wait: countField.max(STOP_WAIT),
});
export type FindDecline = PayloadFields<typeof findDeclinePayload>;

/** The seeker has ended the search. It counts among the requests, so it voids any that it overtakes. */
export const findEndPayload = definePayload(23, "unsigned", {
	revision: countField,
});

/** "I am looking for you", carried like a text. Its lifetime is the search's. */
export const findNewsPayload = definePayload(24, "unsigned", {
	search: countField,
});

/** Carried back: the sought person was told of the search or, with `here`, has answered it. */
export const findReplyPayload = definePayload(25, "unsigned", {
	revision: countField,
	search: countField,
	here: z.boolean(),
});
export type FindReply = PayloadFields<typeof findReplyPayload>;

/** In place of an answer: the sought phone cannot tell its user just now. */
export const findUntoldPayload = definePayload(26, "unsigned", {
	search: countField,
});
