import {
	MAX_WAITED_SECONDS,
	MESSAGE_TYPES,
	type MessageType,
	messagePayload,
} from "@/src/protocol/payloads/messages";
import { tickClock } from "@/src/rules/conversation-clock";
import { SECOND } from "@/src/rules/durations";
import { Refusal } from "@/src/rules/refusal";
import { getAttachment, listUnfinished } from "@/src/stores/attachments";
import { updateContact } from "@/src/stores/contacts";
import {
	advanceConversation,
	type Conversation,
	getConversation,
	setDraft,
	unlistConversation,
} from "@/src/stores/conversations";
import {
	advanceMessage,
	deleteMessageRow,
	deleteMessagesOf,
	getMessage,
	listQueued,
	listUnconfirmed,
	type MessageFailure,
	type MessageRow,
} from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import { followAttachments, stopAttachment } from "./attachments";
import {
	followPart,
	sendPieces,
	tellOffer,
	withdrawPieces,
} from "./attachments/outgoing";
import {
	isConversationOpen,
	MESSAGE_TOPIC,
	messageRef,
	sendInConversation,
} from "./conversation-channel";
import type { Core } from "./core";
import { recordMessage } from "./history";
import { withdrawChatNotice } from "./notices";
import { onProgress, PATIENTLY } from "./sending";
import { requireActiveGroup, requireRecognised } from "./standing";
import { endTransfer } from "./transfers/outcome";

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
	await dispatchMessage(core, tx, conversation, message);
	tx.afterCommit(() => core.lastComposed.set(message));
	tx.showFirst();
	return message;
}

function radioDenied(core: Core): boolean {
	return core.transport.state().get().bluetooth === "denied";
}

export async function dispatchMessage(
	core: Core,
	tx: Transaction,
	conversation: Conversation,
	message: MessageRow,
): Promise<void> {
	if (message.type === "event") return;
	if (radioDenied(core)) return failMessage(core, tx, message.id, "permission");
	const waited = Math.floor((core.lifetime.now() - message.writtenAt) / SECOND);
	const payload = messagePayload.make({
		...message,
		waited: Math.min(Math.max(waited, 0), MAX_WAITED_SECONDS),
		type: MESSAGE_TYPES.indexOf(message.type),
		detail: message.detail ?? new Uint8Array(),
	});
	await sendInConversation(core, tx, conversation, payload, {
		...PATIENTLY,
		ref: messageRef(message.id),
	});
	const attachment = message.detail && (await getAttachment(tx, message.id));
	if (!attachment) return;
	if (attachment.failure) await tellOffer(core, tx, attachment, false);
	await sendPieces(core, tx, attachment);
}

/** Stops sending it. A copy that another phone has taken may still arrive. */
async function withdrawMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	await core.mesh.cancel(tx, { ref: messageRef(messageId) });
	const attachment = await getAttachment(tx, messageId);
	if (attachment?.mine) await withdrawPieces(core, tx, attachment);
}

async function failMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
	failure: MessageFailure,
): Promise<void> {
	await withdrawMessage(core, tx, messageId);
	await advanceMessage(tx, messageId, "failed", failure);
	const attachment = await getAttachment(tx, messageId);
	if (attachment && !attachment.failure)
		await endTransfer(core, tx, attachment.transferId, "expired");
}

export async function eraseMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	const attachment = await getAttachment(tx, messageId);
	if (attachment) await stopAttachment(core, tx, attachment);
	await withdrawMessage(core, tx, messageId);
	await deleteMessageRow(tx, messageId);
}

export async function eraseConversation(
	core: Core,
	tx: Transaction,
	conversationId: string,
): Promise<void> {
	for (const attachment of await listUnfinished(tx, conversationId))
		await stopAttachment(core, tx, attachment);
	for (const { id } of await listUnconfirmed(tx, conversationId))
		await withdrawMessage(core, tx, id);
	await deleteMessagesOf(tx, conversationId);
	await setDraft(tx, conversationId, "");
	await unlistConversation(tx, conversationId);
	withdrawChatNotice(core, tx, conversationId);
}

export function trackMessageStates(core: Core): void {
	followAttachments(core);
	onProgress(core, MESSAGE_TOPIC, async (tx, name, progress) => {
		const [id = "", piece] = name.split("/");
		if (progress === "expired") {
			const message = await getMessage(tx, id);
			const recognised =
				message && (await isConversationOpen(core, tx, message.conversationId));
			if (message?.state !== "failed")
				await failMessage(core, tx, id, recognised ? "expired" : "recognition");
			return;
		}
		const attachment = await getAttachment(tx, id);
		await (attachment
			? followPart(core, tx, attachment, piece ? Number(piece) : null, progress)
			: advanceMessage(tx, id, progress));
	});

	// A file may be unfinished with nothing left in the outbox to expire.
	core.hooks.recognitionEnded.add(async (tx, contactId) => {
		for (const { id, transferId, mine, failure } of await listUnfinished(
			tx,
			contactId,
		)) {
			if (failure) continue;
			await (mine
				? failMessage(core, tx, id, "recognition")
				: endTransfer(core, tx, transferId, "expired"));
		}
	});

	function failIfDenied(): void {
		if (!radioDenied(core)) return;
		core.storage.background("permission denied", async (tx) => {
			for (const { id } of await listQueued(tx))
				await failMessage(core, tx, id, "permission");
		});
	}

	failIfDenied();
	core.onStop(core.transport.state().watch(failIfDenied));
}
