import { SECOND } from "@/src/lib/durations";
import {
	MAX_WAITED_SECONDS,
	MESSAGE_TYPES,
	type MessageType,
	messagePayload,
} from "@/src/protocol/payloads/messages";
import { tickClock } from "@/src/rules/conversation-clock";
import { sendFileOffer, sendPieces } from "@/src/services/attachments/outgoing";
import {
	messageRef,
	sendInConversation,
} from "@/src/services/conversations/channel";
import { recordMessage } from "@/src/services/conversations/history";
import type { Core } from "@/src/services/core";
import type { Terms } from "@/src/services/resending";
import { PATIENTLY } from "@/src/services/sending";
import { requireActiveGroup, requireRecognised } from "@/src/services/standing";
import { endTransfer } from "@/src/services/transfers/outcome";
import { getAttachment } from "@/src/stores/attachments";
import { updateContact } from "@/src/stores/contacts";
import {
	advanceConversation,
	type Conversation,
	getConversation,
} from "@/src/stores/conversations";
import type { MessageRow } from "@/src/stores/messages";
import { getQuoteRecord } from "@/src/stores/quotes";
import type { Transaction } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";
import { addressToGroup } from "./group-audience";
import { attachQuote } from "./quoting";
import { failMessage, radioDenied } from "./states";

export interface MessageContent {
	type: MessageType;
	body: string;
	detail: Uint8Array | null;
}

/** The conversation, or a Refusal that says why the user cannot write in it. */
export async function requireWritable(
	core: Core,
	tx: Transaction,
	conversationId: string,
): Promise<Conversation> {
	const conversation = await getConversation(tx, conversationId);
	if (conversation?.kind === "group")
		await requireActiveGroup(core, tx, conversationId);
	else await requireRecognised(core, tx, conversationId);
	if (!conversation) throw new Refusal("conversationGone");
	return conversation;
}

/** Stores and sends a message by the user. Only this restarts an unverified contact's 24 hours. */
export async function composeMessage(
	core: Core,
	tx: Transaction,
	conversationId: string,
	content: MessageContent,
	storeDetail?: (message: MessageRow) => Promise<void>,
): Promise<MessageRow> {
	const conversation = await requireWritable(core, tx, conversationId);
	const writtenAt = core.lifetime.now();
	const { position } = tickClock(conversation, writtenAt);
	const sequence = conversation.sequence + 1;
	await advanceConversation(tx, { id: conversationId, position, sequence });
	await updateContact(tx, conversationId, { lastOutgoingAt: writtenAt });
	const message = await recordMessage(core, tx, {
		...content,
		conversationId,
		senderId: core.me.get().id,
		sequence,
		position,
		state: "queued",
		unread: false,
		writtenAt,
		signature: null,
	});
	await storeDetail?.(message);
	await attachQuote(core, tx, conversation, message);
	await dispatchMessage(core, tx, conversation, message);
	return message;
}

export async function dispatchMessage(
	core: Core,
	tx: Transaction,
	conversation: Conversation,
	message: MessageRow,
	terms: Terms = { lifetime: PATIENTLY.lifetime },
): Promise<void> {
	if (message.type === "event" || message.type === "unknown") return;
	if (radioDenied(core)) return failMessage(core, tx, message.id, "permission");
	// The recipient counts whatever is missing from a full lifetime as time on the way.
	const sentAt = core.lifetime.now() - (PATIENTLY.lifetime - terms.lifetime);
	const waited = Math.floor((sentAt - message.writtenAt) / SECOND);
	const fields = {
		...message,
		// Negative in a message that was first written to the contact's old phone.
		position: Math.max(message.position, 0),
		waited: Math.min(Math.max(waited, 0), MAX_WAITED_SECONDS),
		type: MESSAGE_TYPES.indexOf(message.type),
		detail: message.detail ?? new Uint8Array(),
		quote: await getQuoteRecord(tx, message.id),
		readers: null,
	};
	const payload =
		conversation.kind === "group"
			? await addressToGroup(core, tx, message, fields, terms)
			: messagePayload.make(fields);
	if (payload)
		await sendInConversation(core, tx, conversation, payload, {
			...PATIENTLY,
			...terms,
			worth: "mail",
			ref: messageRef(message.id),
		});
	const attachment = message.detail && (await getAttachment(tx, message.id));
	if (!attachment) return;
	if (attachment.failure) await sendFileOffer(core, tx, attachment, false);
	if (!payload) return endTransfer(core, tx, attachment.transferId, null);
	const groupKey = core.keyring.live
		.get()
		.find(({ id }) => id === terms.pinnedKey);
	await sendPieces(core, tx, attachment, 0, groupKey);
}
