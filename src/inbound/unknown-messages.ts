import { messagePayload } from "@/src/protocol/payloads/messages";
import type { Phone } from "@/src/services";
import { answerSender } from "@/src/services/attachments/incoming";
import { runInSteps } from "@/src/services/steps";
import { getAttachment } from "@/src/stores/attachments";
import { getConversation } from "@/src/stores/conversations";
import { getMessage } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import {
	nextUnknownMessage,
	saveOpenedMessage,
} from "@/src/stores/unknown-messages";
import { readContent } from "./messages";

async function tryToOpen(
	phone: Phone,
	tx: Transaction,
	id: string,
): Promise<void> {
	const kept = await getMessage(tx, id);
	if (!kept?.detail) return;
	const record = kept.detail;
	const fields = messagePayload.decode(record);
	const conversation = await getConversation(tx, kept.conversationId);
	const reading =
		fields && conversation && readContent(fields, { record }, conversation);
	if (!reading?.storeDetail) return;

	const message = { ...kept, ...reading.content };
	await saveOpenedMessage(tx, message);
	await reading.storeDetail(phone, tx, message);
	// The pieces of its file were dropped, as no file was expected then.
	const attachment = await getAttachment(tx, id);
	if (attachment) await answerSender(phone, tx, attachment);
}

/** Opens the messages that an earlier release kept because it did not know their type. */
export function openUnknownMessages(phone: Phone): void {
	let lastRowid = 0;
	runInSteps(phone, "opening unknown messages", async (tx) => {
		const next = await nextUnknownMessage(tx, lastRowid);
		if (!next) return false;
		await tryToOpen(phone, tx, next.id);
		tx.afterCommit(() => {
			lastRowid = next.rowid;
		});
		return true;
	});
}
