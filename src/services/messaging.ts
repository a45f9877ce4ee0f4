import { channelOf } from "@/src/protocol/channels";
import type { Payload } from "@/src/protocol/payload";
import {
	MAX_WAITED_SECONDS,
	MESSAGE_TYPES,
	type MessageType,
	messagePayload,
} from "@/src/protocol/payloads/messages";
import { tickClock } from "@/src/rules/conversation-clock";
import { SECOND } from "@/src/rules/durations";
import { Refusal } from "@/src/rules/refusal";
import { updateContact } from "@/src/stores/contacts";
import {
	type Conversation,
	getConversation,
	raiseConversation,
	setDraft,
	unlistConversation,
	updateConversation,
} from "@/src/stores/conversations";
import {
	advanceMessage,
	deleteMessagesOf,
	getMessage,
	listQueued,
	listUnconfirmed,
	type MessageRow,
} from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";
import { recordMessage } from "./history";
import { withdrawChatNotice } from "./notices";
import {
	type Delivery,
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
} from "./sending";
import {
	isChannelOpen,
	requireActiveGroup,
	requireRecognised,
} from "./standing";

const TOPIC = "message";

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
	if (!conversation) throw new Refusal("This conversation no longer exists.");
	return conversation;
}

/** A new message by the user: the one thing that renews a recognition window. */
export async function composeMessage(
	core: Core,
	tx: Transaction,
	conversationId: string,
	content: MessageContent,
): Promise<MessageRow> {
	const conversation = await requireWritable(core, tx, conversationId);
	const writtenAt = core.lifetime.now();
	const { position } = tickClock(conversation, writtenAt);
	const sequence = conversation.sequence + 1;
	await updateConversation(tx, conversationId, { position, sequence });
	await raiseConversation(tx, conversationId);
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
	await dispatchMessage(core, tx, message);
	return message;
}

function channelOfConversation({ id, kind }: Conversation): string {
	return channelOf(kind === "group" ? "group" : "contact", id);
}

/** Nobody confirms a group's packets, so they get no further than `relayed`. */
export async function sendToConversation(
	core: Core,
	tx: Transaction,
	conversationId: string,
	payload: Payload,
	delivery: Delivery,
): Promise<void> {
	const conversation = await getConversation(tx, conversationId);
	if (!conversation) return;
	const confirm = delivery.confirm && conversation.kind === "direct";
	await sendPayload(
		core,
		tx,
		{ kind: "channel", channel: channelOfConversation(conversation) },
		payload,
		{ ...delivery, confirm },
	);
}

function radioDenied(core: Core): boolean {
	return core.transport.state().get().bluetooth === "denied";
}

export async function dispatchMessage(
	core: Core,
	tx: Transaction,
	message: MessageRow,
): Promise<void> {
	if (message.type === "event") return;
	if (radioDenied(core))
		return advanceMessage(tx, message.id, "failed", "permission");
	const waited = Math.floor((core.lifetime.now() - message.writtenAt) / SECOND);
	const payload = messagePayload.make({
		...message,
		waited: Math.min(Math.max(waited, 0), MAX_WAITED_SECONDS),
		type: MESSAGE_TYPES.indexOf(message.type),
		detail: message.detail ?? new Uint8Array(),
	});
	await sendToConversation(core, tx, message.conversationId, payload, {
		...PATIENTLY,
		ref: refOf(TOPIC, message.id),
	});
}

/** Stops sending it. A copy that another phone has taken may still arrive. */
export async function withdrawMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	await core.mesh.cancel(tx, { ref: refOf(TOPIC, messageId) });
}

export async function eraseConversation(
	core: Core,
	tx: Transaction,
	conversationId: string,
): Promise<void> {
	for (const { id } of await listUnconfirmed(tx, conversationId))
		await withdrawMessage(core, tx, id);
	await deleteMessagesOf(tx, conversationId);
	await setDraft(tx, conversationId, "");
	await unlistConversation(tx, conversationId);
	withdrawChatNotice(core, tx, conversationId);
}

export function trackMessageStates(core: Core): void {
	onProgress(core, TOPIC, async (tx, id, progress) => {
		if (progress !== "expired") return advanceMessage(tx, id, progress);
		const message = await getMessage(tx, id);
		const conversation =
			message && (await getConversation(tx, message.conversationId));
		const recognised =
			conversation &&
			(await isChannelOpen(core, tx, channelOfConversation(conversation)));
		await advanceMessage(
			tx,
			id,
			"failed",
			recognised ? "expired" : "recognition",
		);
	});

	function failIfDenied(): void {
		if (!radioDenied(core)) return;
		core.storage.background("permission denied", async (tx) => {
			for (const { id } of await listQueued(tx)) {
				await withdrawMessage(core, tx, id);
				await advanceMessage(tx, id, "failed", "permission");
			}
		});
	}

	failIfDenied();
	core.onStop(core.transport.state().watch(failIfDenied));
}
