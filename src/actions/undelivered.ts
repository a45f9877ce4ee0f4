import { RECOGNITION_WINDOW } from "@/src/rules/recognition";
import type { Phone } from "@/src/services";
import { messageRef } from "@/src/services/conversations/channel";
import { requireWritable } from "@/src/services/messages/composing";
import { getContact } from "@/src/stores/contacts";
import { outboxRows } from "@/src/stores/mesh/outbox";
import { getMessage } from "@/src/stores/messages";
import { dismissFailures, listUndeliveredIds } from "@/src/stores/undelivered";

/** Sends again all of a chat's failed messages, except those that someone cancelled or the user chose to leave. */
export function retryUndelivered(
	phone: Phone,
	conversationId: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await requireWritable(phone, tx, conversationId);
		await phone.backlog.start(
			tx,
			"retry message",
			await listUndeliveredIds(tx, conversationId),
		);
	});
}

/** Leaves the chat's failed messages out of `retryUndelivered`. Each can still be retried by itself. */
export function leaveUndelivered(
	phone: Phone,
	conversationId: string,
): Promise<void> {
	return phone.storage.transact((tx) => dismissFailures(tx, conversationId));
}

/** How much longer the phone will try to send a message, and whether the chat's end is what limits that. */
export function howLongItWaits(
	phone: Phone,
	messageId: string,
): Promise<{ left: number; untilChatEnds: boolean } | null> {
	return phone.storage.transact(async (db) => {
		const message = await getMessage(db, messageId);
		if (message?.state !== "queued" && message?.state !== "relayed")
			return null;
		const [sending] = await outboxRows(db, "ref", messageRef(messageId));
		if (!sending) return null;
		const contact = await getContact(db, message.conversationId);
		const endsAt =
			contact && !contact.verified
				? Math.min(
						sending.expiresAt,
						contact.lastOutgoingAt + RECOGNITION_WINDOW,
					)
				: sending.expiresAt;
		return {
			left: Math.max(0, endsAt - phone.lifetime.now()),
			untilChatEnds: endsAt < sending.expiresAt,
		};
	});
}
