import { PARTIAL_FAILURE_NOTICES } from "@/src/rules/groups";
import type { Core } from "@/src/services/core";
import { notifyOfChat } from "@/src/services/notices";
import { getContact } from "@/src/stores/contacts";
import { getConversation } from "@/src/stores/conversations";
import { listGroupRecipients } from "@/src/stores/group-receipts";
import {
	getMessage,
	type Message,
	type MessageFailure,
} from "@/src/stores/messages";
import { takeQuota } from "@/src/stores/quotas";
import {
	createBatchedEffect,
	type Transaction,
} from "@/src/stores/transaction";
import { countUndelivered } from "@/src/stores/undelivered";
import { undeliveredNotice } from "@/src/text/messages";
import { isolated, nameInNotice } from "@/src/text/people";

const gather = createBatchedEffect<[chatId: string, failure: MessageFailure]>();

async function notifyOfFailures(
	core: Core,
	tx: Transaction,
	chatId: string,
	failure: MessageFailure,
): Promise<void> {
	const contact = await getContact(tx, chatId);
	// Without a reason, the user closed the chat themselves.
	if (failure === "recognition" && !contact?.endReason) return;
	const count = await countUndelivered(tx, chatId);
	const title = (await getConversation(tx, chatId))?.title;
	const name = contact ? nameInNotice(contact) : title && isolated(title);
	if (count === 0 || !name) return;
	notifyOfChat(
		core,
		tx,
		chatId,
		{ ...undeliveredNotice(count, name), avatar: contact?.avatar },
		"failed",
	);
}

/** While one member of a group is away, every message fails in turn, though the others have it. */
async function isOldNews(
	core: Core,
	tx: Transaction,
	{ conversationId, sequence }: Message,
): Promise<boolean> {
	const recipients = await listGroupRecipients(tx, conversationId, sequence);
	const use = { kind: "partial failure", source: conversationId };
	return (
		recipients.some(({ standing }) => standing === "has") &&
		!(await takeQuota(tx, use, PARTIAL_FAILURE_NOTICES, core.lifetime.now()))
	);
}

/** Tells the user if this message has failed, unless someone cancelled it. Messages that fail together make one notification. */
export async function announceFailure(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	const message = await getMessage(tx, messageId);
	if (!message?.failure) return;
	const { conversationId, failure } = message;
	if (failure === "withdrawn" || failure === "declined") return;
	if (await isOldNews(core, tx, message)) return;
	gather(tx, [conversationId, failure], (failures) =>
		core.storage.background("failed messages", async (later) => {
			for (const [chatId, cause] of new Map(failures))
				await notifyOfFailures(core, later, chatId, cause);
		}),
	);
}
