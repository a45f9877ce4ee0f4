import type { Phone } from "@/src/services";
import { requireWritable } from "@/src/services/messages/composing";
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
