import { z } from "zod";
import { DECLINES, SEARCH_LASTS, STOP_WAIT } from "@/src/rules/find";
import { bytesField, countField } from "../fields";
import { definePayload, type PayloadFields } from "../payload";

export const CHALLENGE_BYTES = 16;

/** All that the seeker wants just now. It is repeated, so any one may be lost. */
export const findRequestPayload = definePayload(20, "unsigned", {
	revision: countField,
	search: countField,
	/** Milliseconds until the search ends by itself. */
	remaining: countField.max(SEARCH_LASTS),
	/** The last answer's challenge, or empty to ask for one. */
	echo: bytesField(0, CHALLENGE_BYTES),
	/** Names the ring that is wanted; 0 for none. */
	ring: countField,
});
export type FindRequest = PayloadFields<typeof findRequestPayload>;

export const findAnswerPayload = definePayload(21, "unsigned", {
	revision: countField,
	search: countField,
	challenge: bytesField(CHALLENGE_BYTES),
	/** The request's echo was good, and the sought person is being told. */
	told: z.boolean(),
	/** The last ring that was started. */
	ring: countField,
	ringing: z.boolean(),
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
