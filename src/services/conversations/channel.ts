import { channelOf } from "@/src/protocol/channels";
import type { Payload } from "@/src/protocol/payload";
import type { Core } from "@/src/services/core";
import { type Delivery, refOf, sendPayload } from "@/src/services/sending";
import { isChannelOpen } from "@/src/services/standing";
import { type Conversation, getConversation } from "@/src/stores/conversations";
import type { Reader, Transaction } from "@/src/stores/transaction";

export const MESSAGE_TOPIC = "message";

type ChatDelivery = Delivery & { pinnedKey?: number };

/** The outbox reference of a message, or of one piece of its file. */
export function messageRef(messageId: string, piece?: number): string {
	return refOf(
		MESSAGE_TOPIC,
		piece === undefined ? messageId : `${messageId}/${piece}`,
	);
}

function channelOfConversation({ id, kind }: Conversation): string {
	return channelOf(kind === "group" ? "group" : "contact", id);
}

export async function isConversationOpen(
	core: Core,
	db: Reader,
	conversationId: string,
): Promise<boolean> {
	const conversation = await getConversation(db, conversationId);
	return conversation
		? isChannelOpen(core, db, channelOfConversation(conversation))
		: false;
}

export async function sendToConversation(
	core: Core,
	tx: Transaction,
	conversationId: string,
	payload: Payload,
	delivery: ChatDelivery,
): Promise<void> {
	const conversation = await getConversation(tx, conversationId);
	if (conversation)
		await sendInConversation(core, tx, conversation, payload, delivery);
}

/** A group's packets get no receipts of their own, as each member's status confirms many at once. */
export async function sendInConversation(
	core: Core,
	tx: Transaction,
	conversation: Conversation,
	payload: Payload,
	{ pinnedKey, ...delivery }: ChatDelivery,
): Promise<void> {
	const confirm = delivery.confirm && conversation.kind === "direct";
	await sendPayload(
		core,
		tx,
		{
			kind: "channel",
			channel: channelOfConversation(conversation),
			pinnedKey,
		},
		payload,
		{ ...delivery, confirm },
	);
}
