import { z } from "zod";
import { MAX_GROUP_SIZE } from "@/src/rules/groups";
import { MESSAGE_LIMIT } from "@/src/rules/text";
import { bytesField, countField, textField } from "../fields";
import { markField } from "../group-marks";
import { definePayload } from "../payload";

/** A type travels as its place in this list. */
export const MESSAGE_TYPES = [
	"text",
	"photo",
	"document",
	"voice",
	"walkie",
	"point",
] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

const MAX_QUOTE_BYTES = 500;
const MAX_DETAIL_BYTES = 2000;
export const MAX_WAITED_SECONDS = 2 ** 28;

export const messagePayload = definePayload(9, "signed", {
	/** Counts the sender's messages in this conversation, from 1. */
	sequence: z.int().positive(),
	/** Its place on the conversation's own clock. */
	position: countField,
	/** Seconds between writing it and this sending: 0 unless it is a retry. */
	waited: countField.max(MAX_WAITED_SECONDS),
	type: countField,
	body: textField(MESSAGE_LIMIT),
	/** What its type adds to the body, in that type's own format. */
	detail: bytesField(0, MAX_DETAIL_BYTES),
	/** In a group, the marks of the only members to whom others may pass it. Null for everyone whom it is for. */
	readers: z.array(markField).max(MAX_GROUP_SIZE).nullable(),
	/** In a reply: a `quoteRecord`. */
	quote: bytesField(1, MAX_QUOTE_BYTES).nullable(),
});

/** Every message with a sequence number in this run was read. */
export const readPayload = definePayload(10, "unsigned", {
	first: countField,
	last: countField,
});
