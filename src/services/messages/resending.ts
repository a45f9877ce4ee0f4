import { fileAnswerPayload } from "@/src/protocol/payloads/attachments";
import { answerSender } from "@/src/services/attachments/incoming";
import { sendFileOffer } from "@/src/services/attachments/outgoing";
import { sendFileStatus } from "@/src/services/attachments/status";
import {
	isConversationOpen,
	MESSAGE_TOPIC,
} from "@/src/services/conversations/channel";
import type { Core } from "@/src/services/core";
import { onResend } from "@/src/services/resending";
import { findAttachment } from "@/src/stores/attachments";
import { getConversation } from "@/src/stores/conversations";
import { getMessage, listLatelyRead } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import { dispatchMessage } from "./composing";
import { sendReadReceipts } from "./read-receipts";

/** Nothing says which read receipts were waiting, so those for a chat's newest messages go again. */
const RECEIPTS_RESENT = 200;

async function resendFileNews(
	core: Core,
	tx: Transaction,
	name: string,
): Promise<void> {
	const [conversationId = "", senderId = "", number] = name.split("/");
	const sequence = Number(number);
	const deleted = { conversationId, senderId, sequence };
	const file = await findAttachment(tx, conversationId, senderId, sequence);
	if (senderId === core.me.get().id)
		await sendFileOffer(
			core,
			tx,
			file ?? deleted,
			!file || file.failure === "withdrawn",
		);
	else if (file) await answerSender(core, tx, file);
	else
		await sendFileStatus(core, tx, deleted, (news) =>
			fileAnswerPayload.make({ ...news, outcome: "declined", pieces: 0 }),
		);
}

export function resendMessages(core: Core): void {
	onResend(core, MESSAGE_TOPIC, async (tx, id, { lifetime, pinnedKey }) => {
		const message = await getMessage(tx, id);
		const conversation =
			message && (await getConversation(tx, message.conversationId));
		if (!message || !conversation || message.state === "failed") return;
		if (await isConversationOpen(core, tx, conversation.id))
			await dispatchMessage(core, tx, conversation, message, {
				lifetime,
				pinnedKey,
			});
	});
	onResend(core, "file news", (tx, name) => resendFileNews(core, tx, name));
	onResend(core, "read", async (tx, contactId) =>
		sendReadReceipts(
			core,
			tx,
			contactId,
			await listLatelyRead(tx, contactId, RECEIPTS_RESENT),
		),
	);
}
