import { stopAttachment } from "@/src/services/attachments";
import { messageRef } from "@/src/services/conversations/channel";
import type { Core } from "@/src/services/core";
import { withdrawChatNotice } from "@/src/services/notices";
import { getAttachment, listUnfinished } from "@/src/stores/attachments";
import { setDraft, unlistConversation } from "@/src/stores/conversations";
import { deleteMessageRow, listStillSending } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import { deleteMessagesOf } from "./clearing";
import { withdrawMessage } from "./states";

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
	for (const { id } of await listStillSending(
		tx,
		conversationId,
		messageRef(""),
	))
		await withdrawMessage(core, tx, id);
	await deleteMessagesOf(core, tx, conversationId);
	await setDraft(tx, conversationId, "");
	await unlistConversation(tx, conversationId);
	withdrawChatNotice(core, tx, conversationId);
}
