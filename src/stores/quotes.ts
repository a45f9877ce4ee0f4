import { notCleared } from "./cleared-chats";
import { type Message, selectMessages } from "./messages";
import { deleteRow, insertRow, selectValue, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** What a reply shows of the message that it answers. All null if this phone knows nothing of that message. */
export interface Quote {
	/** Null while the message is not on this phone. */
	quotedId: string | null;
	quotedSenderId: string | null;
	quotedType: Message["type"] | null;
	quotedText: string | null;
}

interface QuoteRow extends Partial<Quote> {
	/** The reply's id. */
	id: string;
	/** The quote as it travels. */
	record: Uint8Array;
	tag: Uint8Array;
}

export function insertQuote(tx: Transaction, quote: QuoteRow): Promise<void> {
	return insertRow(tx, "quotes", {
		quotedId: null,
		quotedSenderId: null,
		quotedType: null,
		quotedText: null,
		...quote,
	});
}

/** Completes the quotes in a conversation that arrived before the message with this tag. */
export async function completeQuotes(
	tx: Transaction,
	conversationId: string,
	tag: Uint8Array,
	{ quotedId, quotedSenderId, quotedType, quotedText }: Quote,
): Promise<void> {
	await tx.run(
		`UPDATE quotes SET quotedId = ?, quotedSenderId = ?, quotedType = ?, quotedText = ?
		WHERE quotedId IS NULL AND tag = ? AND (SELECT conversationId FROM messages WHERE messages.id = quotes.id) = ?`,
		quotedId,
		quotedSenderId,
		quotedType,
		quotedText,
		tag,
		conversationId,
	);
}

export function getQuoteRecord(
	db: Reader,
	replyId: string,
): Promise<Uint8Array | null> {
	return selectValue(db, "SELECT record FROM quotes WHERE id = ?", replyId);
}

/** By the reply's id. */
export async function getQuotes(
	db: Reader,
	messages: readonly Pick<Message, "id">[],
): Promise<Record<string, Quote>> {
	const rows = await db.all<Quote & { id: string }>(
		`SELECT quotes.id, messages.id AS quotedId, quotedSenderId, quotedType, quotedText
		FROM quotes LEFT JOIN messages ON messages.id = quotes.quotedId AND ${notCleared()}
		WHERE quotes.id IN (SELECT value FROM json_each(?))`,
		JSON.stringify(messages.map(({ id }) => id)),
	);
	return Object.fromEntries(rows.map(({ id, ...quote }) => [id, quote]));
}

/** Each sender has at most one message at a position, so only a modified client reaches the limit. */
export function listMessagesAt(
	db: Reader,
	conversationId: string,
	position: number,
): Promise<Message[]> {
	return selectMessages(
		db,
		"conversationId = ? AND position = ? AND type <> 'event' LIMIT 64",
		conversationId,
		position,
	);
}

export function listQuotesOf(
	db: Reader,
	messageId: string,
): Promise<Pick<QuoteRow, "id" | "record">[]> {
	return db.all("SELECT id, record FROM quotes WHERE quotedId = ?", messageId);
}

export function emptyQuote(
	tx: Transaction,
	replyId: string,
	record: Uint8Array,
): Promise<void> {
	return updateRow(tx, "quotes", replyId, {
		record,
		quotedType: null,
		quotedText: null,
	});
}

/** The message that the user is replying to in this conversation. */
export async function getReplyTarget(
	db: Reader,
	conversationId: string,
): Promise<Message | null> {
	const [target] = await selectMessages(
		db,
		"id = (SELECT messageId FROM reply_targets WHERE id = ?)",
		conversationId,
	);
	return target?.conversationId === conversationId ? target : null;
}

export function setReplyTarget(
	tx: Transaction,
	conversationId: string,
	messageId: string | null,
): Promise<void> {
	return messageId
		? insertRow(
				tx,
				"reply_targets",
				{ id: conversationId, messageId },
				"REPLACE",
			)
		: deleteRow(tx, "reply_targets", conversationId);
}
