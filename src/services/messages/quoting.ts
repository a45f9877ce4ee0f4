import { equalBytes } from "@noble/ciphers/utils.js";
import { MESSAGE_TYPES } from "@/src/protocol/payloads/messages";
import { quotedPartOf, quoteRecord, quoteTag } from "@/src/protocol/quote";
import type { Core } from "@/src/services/core";
import type { Conversation } from "@/src/stores/conversations";
import type { Message } from "@/src/stores/messages";
import {
	completeQuotes,
	getReplyTarget,
	insertQuote,
	listMessagesAt,
	type Quote,
	setReplyTarget,
} from "@/src/stores/quotes";
import type { Transaction } from "@/src/stores/transaction";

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
			: { ownMessage: null, type: null, text: null }),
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
