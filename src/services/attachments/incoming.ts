import { fileAnswerPayload } from "@/src/protocol/payloads/attachments";
import { scheduleStatus } from "@/src/services/conversations/group-status";
import type { Attachment } from "@/src/stores/attachments";
import { getGroupRow } from "@/src/stores/groups";
import { markUnread } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { forgetReceived, reopenTransfer } from "../transfers/outcome";
import { gatherGroupFiles, stopGathering } from "./gathering";
import { sendFileStatus } from "./status";

/** Tells the sender the file's status on this phone. In a group, starts or stops gathering it instead. */
export async function answerSender(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
): Promise<void> {
	const { id, conversationId, status, failure, pieces } = attachment;
	const outcome = failure ?? (status === "done" ? "whole" : "wanted");
	if (await getGroupRow(tx, conversationId))
		await (outcome === "wanted"
			? gatherGroupFiles(core, tx, { messageId: id })
			: stopGathering(core, tx, attachment));
	else if (outcome !== "withdrawn" && outcome !== "expired")
		await sendFileStatus(core, tx, attachment, (news) =>
			fileAnswerPayload.make({ ...news, outcome, pieces }),
		);
}

export async function askForRest(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
): Promise<void> {
	await reopenTransfer(core, tx, attachment.transferId);
	await answerSender(core, tx, {
		...attachment,
		status: "pending",
		failure: null,
	});
}

export async function afterReceiving(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
): Promise<void> {
	const { id, conversationId, transferId, failure } = attachment;
	// The message may have been marked read while its file was still arriving, so mark it unread now that it can be opened.
	if (!failure) await markUnread(tx, id);
	if (failure === "withdrawn" || failure === "declined")
		await forgetReceived(core, tx, transferId);
	if (!failure && (await getGroupRow(tx, conversationId)))
		await scheduleStatus(core, tx, conversationId, "batched");
	await answerSender(core, tx, attachment);
}
