import { stopAttachment } from "@/src/services/attachments";
import { messageRef } from "@/src/services/conversations/channel";
import { reportDropped } from "@/src/services/conversations/group-status";
import type { Core } from "@/src/services/core";
import { withdrawChatNotice } from "@/src/services/notices";
import { getAttachment, listUnfinished } from "@/src/stores/attachments";
import {
	getConversation,
	setDraft,
	unlistConversation,
} from "@/src/stores/conversations";
import {
	deleteMessageRow,
	getMessage,
	listStillSending,
} from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import { deleteMessagesOf } from "./clearing";
import { dispatchMessage } from "./composing";
import { eraseQuotesOf } from "./quoting";
import { withdrawMessage } from "./states";

/** A reply that has not left yet must not take the deleted words with it. */
async function rewriteIfQueued(
	core: Core,
	tx: Transaction,
	replyId: string,
): Promise<void> {
	const reply = await getMessage(tx, replyId);
	if (reply?.state !== "queued") return;
	const conversation = await getConversation(tx, reply.conversationId);
	if (conversation) await dispatchMessage(core, tx, conversation, reply);
}

export async function eraseMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	const message = await getMessage(tx, messageId);
	// The chat's notification may quote this message.
	if (message && !message.mine)
		withdrawChatNotice(core, tx, message.conversationId);
	const attachment = await getAttachment(tx, messageId);
	if (attachment) await stopAttachment(core, tx, attachment);
	await withdrawMessage(core, tx, messageId);
	await deleteMessageRow(tx, messageId);
	if (message?.mine && message.state !== "delivered")
		await reportDropped(core, tx, message.conversationId);
	for (const replyId of await eraseQuotesOf(tx, messageId))
		await rewriteIfQueued(core, tx, replyId);
}

export function eraseFilesInSteps(core: Core): void {
	core.backlog.define("delete file", {
		perStep: 10,
		handle: (tx, messageId) => eraseMessage(core, tx, messageId),
	});
	core.backlog.define("scrub", {
		perStep: 1,
		handle: async (tx) => tx.afterCommit(core.storage.scrub),
	});
}

export async function eraseConversation(
	core: Core,
	tx: Transaction,
	conversationId: string,
): Promise<void> {
	for (const attachment of await listUnfinished(tx, conversationId))
		await stopAttachment(core, tx, attachment);
	for (const { id } of await listStillSending(
		tx,
		conversationId,
		messageRef(""),
	))
		await withdrawMessage(core, tx, id);
	await deleteMessagesOf(core, tx, conversationId);
	await reportDropped(core, tx, conversationId);
	await setDraft(tx, conversationId, "");
	await unlistConversation(tx, conversationId);
	withdrawChatNotice(core, tx, conversationId);
}
