import { hexToBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { z } from "zod";
import { clipToBytes, startOf, type TextLimit } from "@/src/rules/text";
import type { Crypto } from "./crypto";
import { bytesField, countField, textField } from "./fields";
import { defineRecord } from "./record";

const TAG_BYTES = 8;
const QUOTE_LIMIT: TextLimit = { characters: 100, bytes: 400 };

export const quoteRecord = defineRecord({
	/** The quoted message's place on the conversation's clock. */
	position: z.int(),
	tag: bytesField(TAG_BYTES),
	// A copy, for a phone that lacks the message. Null in a group, where not every member was meant to read it.
	ownMessage: z.boolean().nullable(),
	type: countField.nullable(),
	text: textField(QUOTE_LIMIT).nullable(),
});

/** Names a message to a phone that has it, without giving its author or words to one that does not. */
export function quoteTag(
	crypto: Crypto,
	{
		senderId,
		position,
		body,
	}: { senderId: string; position: number; body: string },
): Uint8Array {
	return crypto.hash(
		"quote tag",
		TAG_BYTES,
		null,
		hexToBytes(senderId),
		utf8ToBytes(`${position} ${body}`),
	);
}

export function quotedPartOf(body: string): string {
	return clipToBytes(startOf(body, QUOTE_LIMIT.characters), QUOTE_LIMIT.bytes);
}
