import { clearChat, deleteCleared } from "@/src/stores/cleared-chats";
import { cancelMoveInto } from "@/src/stores/moved-chats";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";

/** Ids are random, so each row changes a different page of their index, and the commit must write them all. */
export const ROWS_PER_STEP = 200;

/** They vanish from every screen with this commit. A long chat leaves the disk over the next seconds. */
export async function deleteMessagesOf(
	core: Core,
	tx: Transaction,
	conversationId: string,
): Promise<void> {
	await clearChat(tx, conversationId);
	await core.backlog.start(tx, "delete messages", [conversationId]);
	const earlierChat = await cancelMoveInto(tx, conversationId);
	if (earlierChat) await deleteMessagesOf(core, tx, earlierChat);
}

export function deleteClearedChats({ backlog, storage }: Core): void {
	backlog.define("delete messages", {
		perStep: 1,
		async handle(tx, conversationId) {
			if (await deleteCleared(tx, conversationId, ROWS_PER_STEP))
				tx.afterCommit(storage.scrub);
			else await backlog.defer(tx, "delete messages", [conversationId]);
		},
	});
}
