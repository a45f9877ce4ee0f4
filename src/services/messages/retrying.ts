import { isConversationOpen } from "@/src/services/conversations/channel";
import type { Core } from "@/src/services/core";
import { getConversation } from "@/src/stores/conversations";
import { getMessage, requeueMessage } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import { dispatchMessage } from "./composing";
import { hasRecipients } from "./group-audience";

/** Sends a failed message again, if its chat is still open. */
export async function retryIfFailed(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	const message = await getMessage(tx, messageId);
	if (message?.state !== "failed") return;
	const conversation = await getConversation(tx, message.conversationId);
	if (!conversation || !(await isConversationOpen(core, tx, conversation.id)))
		return;
	if (conversation.kind === "group" && !(await hasRecipients(tx, message)))
		return;
	await requeueMessage(tx, messageId);
	await dispatchMessage(core, tx, conversation, message);
}

export function retryInSteps(core: Core): void {
	core.backlog.define("retry message", {
		perStep: 4,
		handle: (tx, messageId) => retryIfFailed(core, tx, messageId),
	});
}
