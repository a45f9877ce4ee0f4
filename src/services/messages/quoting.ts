import { equalBytes } from "@noble/ciphers/utils.js";
import { MESSAGE_TYPES } from "@/src/protocol/payloads/messages";
import { quotedPartOf, quoteRecord, quoteTag } from "@/src/protocol/quote";
import type { Core } from "@/src/services/core";
import type { Conversation } from "@/src/stores/conversations";
import type { Message } from "@/src/stores/messages";
import {
	completeQuotes,
	emptyQuote,
	getReplyTarget,
	insertQuote,
	listMessagesAt,
	listQuotesOf,
	type Quote,
	setReplyTarget,
} from "@/src/stores/quotes";
import type { Transaction } from "@/src/stores/transaction";

const NO_COPY = { ownMessage: null, type: null, text: null };

function quoteOf({ id, senderId, type, body }: Message): Quote {
	return {
		quotedId: id,
		quotedSenderId: senderId,
		quotedType: type,
		quotedText: quotedPartOf(body),
	};
}

/** Makes the user's new message a reply, if they had chosen one to answer. */
export async function attachQuote(
	{ crypto }: Core,
	tx: Transaction,
	conversation: Conversation,
	message: Message,
): Promise<void> {
	const target = await getReplyTarget(tx, conversation.id);
	if (!target || target.type === "event" || target.type === "unknown") return;
	const quote = quoteOf(target);
	const tag = quoteTag(crypto, target);
	const record = quoteRecord.encode({
		position: target.position,
		tag,
		...(conversation.kind === "direct"
			? {
					ownMessage: target.mine,
					type: MESSAGE_TYPES.indexOf(target.type),
					text: quote.quotedText,
				}
			: NO_COPY),
	});
	await insertQuote(tx, { id: message.id, record, tag, ...quote });
	await setReplyTarget(tx, conversation.id, null);
}

/** Stores what a received reply quotes. This phone's own copy of that message wins over the sender's. */
async function storeQuote(
	{ crypto, me }: Core,
	tx: Transaction,
	{ kind }: Conversation,
	reply: Message,
	record: Uint8Array,
): Promise<void> {
	const claim = quoteRecord.decode(record);
	if (!claim) return;
	const { position, tag, ownMessage, type, text } = claim;
	const quoted = (
		await listMessagesAt(tx, reply.conversationId, position)
	).find(
		(message) =>
			message.id !== reply.id && equalBytes(quoteTag(crypto, message), tag),
	);
	const row = { id: reply.id, record, tag };
	if (quoted) await insertQuote(tx, { ...row, ...quoteOf(quoted) });
	else if (kind === "group" || type === null) await insertQuote(tx, row);
	else
		await insertQuote(tx, {
			...row,
			quotedSenderId: ownMessage ? reply.senderId : me.get().id,
			quotedType: MESSAGE_TYPES[type] ?? "unknown",
			quotedText: quotedPartOf(text ?? ""),
		});
}

/** For each received message. `conversation` is as it was before the message came. */
export async function linkQuotes(
	core: Core,
	tx: Transaction,
	conversation: Conversation,
	message: Message,
	quote: Uint8Array | null,
): Promise<void> {
	// A reply sorts after what it quotes, so only a late message can have replies waiting.
	if (message.position < conversation.position)
		await completeQuotes(
			tx,
			conversation.id,
			quoteTag(core.crypto, message),
			quoteOf(message),
		);
	if (quote) await storeQuote(core, tx, conversation, message, quote);
}

/** Erases a deleted message's words from the replies to it. Resolves with the ids of those that travel with a copy of the words. */
export async function eraseQuotesOf(
	tx: Transaction,
	messageId: string,
): Promise<string[]> {
	const withCopy: string[] = [];
	for (const { id, record } of await listQuotesOf(tx, messageId)) {
		const quote = quoteRecord.decode(record);
		if (quote?.text) withCopy.push(id);
		await emptyQuote(
			tx,
			id,
			quote?.text ? quoteRecord.encode({ ...quote, ...NO_COPY }) : record,
		);
	}
	return withCopy;
}
