import type { Unsubscribe } from "@/src/lib/watchable";
import { hasEnded } from "@/src/rules/groups";
import { MESSAGE_LIMIT, requireText } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import {
	composeMessage,
	requireWritable,
} from "@/src/services/messages/composing";
import {
	eraseConversation,
	eraseMessage,
} from "@/src/services/messages/erasing";
import { hasRecipients } from "@/src/services/messages/group-audience";
import { sendReadReceipts } from "@/src/services/messages/read-receipts";
import { retryIfFailed } from "@/src/services/messages/retrying";
import { withdrawChatNotice } from "@/src/services/notices";
import {
	getDraft,
	raiseConversation,
	setDraft,
	updateConversation,
} from "@/src/stores/conversations";
import { getGroupRow } from "@/src/stores/groups";
import { clearUnread, getMessage } from "@/src/stores/messages";
import { setReplyTarget } from "@/src/stores/quotes";
import { Refusal } from "@/src/text/refusal";

/** Resolves with the message's id once it is on disk. */
export function sendText(
	phone: Phone,
	conversationId: string,
	typed: string,
): Promise<string> {
	return phone.storage.transact(async (tx) => {
		const { id } = await composeMessage(phone, tx, conversationId, {
			type: "text",
			body: requireText(typed, MESSAGE_LIMIT),
			detail: null,
		});
		await setDraft(tx, conversationId, "");
		return id;
	});
}

/** Has the user's next message in this conversation quote the given one, or none. It is kept like a draft. */
export function replyTo(
	phone: Phone,
	conversationId: string,
	messageId: string | null,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const message = messageId ? await getMessage(tx, messageId) : null;
		await setReplyTarget(
			tx,
			conversationId,
			message?.conversationId === conversationId ? messageId : null,
		);
	});
}

export function retryMessage(phone: Phone, messageId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const message = await getMessage(tx, messageId);
		if (message?.state !== "failed") return;
		const { kind } = await requireWritable(phone, tx, message.conversationId);
		if (kind === "group" && !(await hasRecipients(tx, message)))
			throw new Refusal("recipientsGone");
		await retryIfFailed(phone, tx, messageId);
	});
}

/** Deletes a message from this phone only. */
export function discardMessage(phone: Phone, messageId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await eraseMessage(phone, tx, messageId);
		tx.afterCommit(phone.storage.scrub);
	});
}

/** Deletes the history. The contact stays, and a new message brings the chat back. */
export function discardConversation(
	phone: Phone,
	conversationId: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const draft = await getDraft(tx, conversationId);
		await eraseConversation(phone, tx, conversationId);
		tx.afterCommit(phone.storage.scrub);
		// A group can be opened only from Chats, so it and its draft stay until it has ended.
		const group = await getGroupRow(tx, conversationId);
		if (!group || hasEnded(group.state)) return;
		await raiseConversation(tx, conversationId);
		await setDraft(tx, conversationId, draft);
	});
}

const READ_PER_STEP = 100;

/** Marks the given messages as read, or all of them, and tells a contact so. Many take several transactions. */
export async function markRead(
	phone: Phone,
	conversationId: string,
	messageIds?: readonly string[],
): Promise<void> {
	for (let more = true; more; )
		more = await phone.storage.transact(async (tx) => {
			const read = await clearUnread(
				tx,
				conversationId,
				READ_PER_STEP,
				messageIds,
			);
			withdrawChatNotice(phone, tx, conversationId, "chat");
			// An unknown message showed only a note in its place.
			const seen = read.flatMap(({ type, sequence }) =>
				type === "unknown" ? [] : sequence,
			);
			await sendReadReceipts(phone, tx, conversationId, seen);
			return read.length === READ_PER_STEP;
		});
}

export function setMuted(
	phone: Phone,
	conversationId: string,
	muted: boolean,
): Promise<void> {
	return phone.storage.transact((tx) =>
		updateConversation(tx, conversationId, { muted }),
	);
}

/** Suppresses this chat's notifications until the returned function is called. */
export function lookAtChat(
	{ onScreen }: Phone,
	conversationId: string,
): Unsubscribe {
	onScreen.set(conversationId);
	return () => {
		if (onScreen.get() === conversationId) onScreen.set(null);
	};
}
