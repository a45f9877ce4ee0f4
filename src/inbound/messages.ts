import { SECOND } from "@/src/lib/durations";
import type { PayloadFields } from "@/src/protocol/payload";
import {
	MESSAGE_TYPES,
	messagePayload,
	readPayload,
} from "@/src/protocol/payloads/messages";
import {
	reachablePosition,
	witnessPosition,
} from "@/src/rules/conversation-clock";
import { awaitsWifi } from "@/src/rules/wifi";
import type { Phone } from "@/src/services";
import { recordMessage } from "@/src/services/conversations/history";
import { linkQuotes } from "@/src/services/messages/quoting";
import { notifyOfChat } from "@/src/services/notices";
import { restoreCardOnMessage } from "@/src/services/profile/held-cards";
import { ageOf, PATIENTLY } from "@/src/services/sending";
import { getAttachment } from "@/src/stores/attachments";
import { type Person, updateContact } from "@/src/stores/contacts";
import {
	type Conversation,
	getConversation,
	raiseConversation,
	updateConversation,
} from "@/src/stores/conversations";
import {
	type Message,
	type MessageRow,
	markReadByThem,
} from "@/src/stores/messages";
import { markSeen, wasSeen } from "@/src/stores/seen-runs";
import type { Transaction } from "@/src/stores/transaction";
import { awaitsApprovalText } from "@/src/text/attachments";
import { labelled } from "@/src/text/labelled";
import { summaryOfMessage } from "@/src/text/messages";
import { nameInNotice } from "@/src/text/people";
import {
	type Authored,
	type DetailReader,
	fromContact,
	type PayloadHandler,
} from "./handler";
import { DETAIL_READERS } from "./message-details";

type Sender = Person & { verified: boolean };

async function announce(
	phone: Phone,
	tx: Transaction,
	conversation: Conversation,
	sender: Sender,
	{ id, type, body }: Message,
): Promise<void> {
	if (conversation.muted) return;
	const name = nameInNotice(sender);
	const file = type === "document" && (await getAttachment(tx, id));
	const line = summaryOfMessage(type, body);
	const summary = file && awaitsWifi(file) ? awaitsApprovalText(line) : line;
	notifyOfChat(phone, tx, conversation.id, {
		title: conversation.title ?? (sender.verified ? sender.name : name),
		body: conversation.kind === "group" ? labelled(name, summary) : summary,
		avatar: sender.avatar,
	});
}

interface Reading {
	content: Pick<MessageRow, "type" | "body" | "detail">;
	storeDetail?: ReturnType<DetailReader>;
}

/** Null refuses the message. One of a later release's type is kept whole, to be opened after an update. */
export function readContent(
	{ type: code, body, detail }: PayloadFields<typeof messagePayload>,
	{ record }: Pick<Authored, "record">,
	{ kind }: Conversation,
): Reading | null {
	const type = MESSAGE_TYPES[code];
	if (!type) return { content: { type: "unknown", body: "", detail: record } };
	const storeDetail = DETAIL_READERS[type]?.(body, detail, kind);
	return storeDetail ? { content: { type, body, detail }, storeDetail } : null;
}

/** Stores a message whose sequence number this phone has not seen. Null refuses it. */
export async function storeNewMessage(
	phone: Phone,
	tx: Transaction,
	payload: PayloadFields<typeof messagePayload>,
	from: Authored,
	sender: Sender,
): Promise<MessageRow | null> {
	const {
		subject: conversationId,
		authorId: senderId,
		contact,
		signature,
	} = from;
	const { sequence } = payload;
	const conversation = await getConversation(tx, conversationId);
	const reading = conversation && readContent(payload, from, conversation);
	if (!reading) return null;
	const sentAt = phone.lifetime.now() - ageOf(from.arrival, PATIENTLY.lifetime);
	const name = `${conversationId}/${sequence}/${payload.waited}`;
	if (
		await phone.liftedBlocks.refuses(tx, {
			senderId,
			name,
			sentAt,
			arrival: from.arrival,
		})
	)
		return null;
	const writtenAt = sentAt - payload.waited * SECOND;
	const position = reachablePosition(conversation, payload.position);
	const clock = witnessPosition(conversation, position, writtenAt);

	await markSeen(tx, conversationId, senderId, sequence);
	await updateConversation(tx, conversationId, clock);
	await raiseConversation(tx, conversationId);
	if (contact && writtenAt > contact.lastIncomingAt)
		await updateContact(tx, contact.id, { lastIncomingAt: writtenAt });
	const message = await recordMessage(phone, tx, {
		...reading.content,
		conversationId,
		senderId,
		sequence,
		position,
		state: "delivered",
		unread: true,
		writtenAt,
		signature,
	});
	await reading.storeDetail?.(phone, tx, message);
	await linkQuotes(phone, tx, conversation, message, payload.quote);
	if (contact) await restoreCardOnMessage(phone, tx, contact);
	await announce(phone, tx, conversation, sender, message);
	return message;
}

export const messageHandlers: PayloadHandler[] = [
	fromContact(
		messagePayload,
		async (phone, tx, payload, from) =>
			(await wasSeen(tx, from.subject, from.authorId, payload.sequence)) ||
			(await storeNewMessage(phone, tx, payload, from, from.contact)) !== null,
	),

	fromContact(readPayload, async (_phone, tx, { first, last }, { contact }) => {
		await markReadByThem(tx, contact.id, first, last);
		return true;
	}),
];
