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
import type { Phone } from "@/src/services";
import { recordMessage } from "@/src/services/conversations/history";
import { notifyOfChat } from "@/src/services/notices";
import { ageOf, PATIENTLY } from "@/src/services/sending";
import { wasBlockedAt } from "@/src/stores/blocks";
import { type Person, updateContact } from "@/src/stores/contacts";
import {
	type Conversation,
	getConversation,
	raiseConversation,
	updateConversation,
} from "@/src/stores/conversations";
import { type Message, markReadByThem } from "@/src/stores/messages";
import { markSeen, wasSeen } from "@/src/stores/seen-runs";
import type { Transaction } from "@/src/stores/transaction";
import { labelled } from "@/src/text/labelled";
import { summaryOfMessage } from "@/src/text/messages";
import { nameInNotice } from "@/src/text/people";
import { type Authored, fromContact, type PayloadHandler } from "./handler";
import { DETAIL_READERS } from "./message-details";

type Sender = Person & { verified: boolean };

function announce(
	phone: Phone,
	tx: Transaction,
	conversation: Conversation,
	sender: Sender,
	{ type, body }: Message,
): void {
	if (conversation.muted) return;
	const name = nameInNotice(sender);
	const summary = summaryOfMessage(type, body);
	notifyOfChat(phone, tx, conversation.id, {
		title: conversation.title ?? (sender.verified ? sender.name : name),
		body: conversation.kind === "group" ? labelled(name, summary) : summary,
		avatar: sender.avatar,
	});
}

export async function receiveMessage(
	phone: Phone,
	tx: Transaction,
	payload: PayloadFields<typeof messagePayload>,
	from: Authored,
	sender: Sender,
): Promise<boolean> {
	const {
		subject: conversationId,
		authorId: senderId,
		contact,
		signature,
	} = from;
	const { sequence, body, detail } = payload;
	if (await wasSeen(tx, conversationId, senderId, sequence)) return true;

	const type = MESSAGE_TYPES[payload.type];
	const conversation = await getConversation(tx, conversationId);
	if (!type || !conversation) return false;
	const storeDetail = DETAIL_READERS[type]?.(body, detail, conversation.kind);
	const sentAt = phone.lifetime.now() - ageOf(from.arrival, PATIENTLY.lifetime);
	if (await wasBlockedAt(tx, senderId, sentAt)) return false;
	const writtenAt = sentAt - payload.waited * SECOND;
	const position = reachablePosition(conversation, payload.position);
	const clock = witnessPosition(conversation, position, writtenAt);
	if (!storeDetail) return false;

	await markSeen(tx, conversationId, senderId, sequence);
	await updateConversation(tx, conversationId, clock);
	await raiseConversation(tx, conversationId);
	if (contact && writtenAt > contact.lastIncomingAt)
		await updateContact(tx, contact.id, { lastIncomingAt: writtenAt });
	const message = await recordMessage(phone, tx, {
		conversationId,
		senderId,
		sequence,
		position,
		type,
		body,
		state: "delivered",
		unread: true,
		writtenAt,
		detail,
		signature,
	});
	await storeDetail(phone, tx, message);
	announce(phone, tx, conversation, sender, message);
	return true;
}

export const messageHandlers: PayloadHandler[] = [
	fromContact(messagePayload, (phone, tx, payload, from) =>
		receiveMessage(phone, tx, payload, from, from.contact),
	),

	fromContact(readPayload, async (_phone, tx, { first, last }, { contact }) => {
		await markReadByThem(tx, contact.id, first, last);
		return true;
	}),
];
