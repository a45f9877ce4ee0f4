// A long chat takes many transactions to delete. Meanwhile, a row in cleared_chats hides its messages.
import { pruneAttachments } from "./attachments";
import { deleteRow } from "./rows";
import type { Transaction } from "./transaction";

/** A condition for every query that shows messages. `table` is what the query calls the messages table. */
export function notCleared(table = "messages"): string {
	return `NOT EXISTS (SELECT 1 FROM cleared_chats
		WHERE cleared_chats.id = ${table}.conversationId AND lastRow >= ${table}.rowid)`;
}

/** Hides the messages that the chat holds now. Later ones show as usual. */
export async function clearChat(
	tx: Transaction,
	conversationId: string,
): Promise<void> {
	await tx.run(
		"INSERT OR REPLACE INTO cleared_chats SELECT ?, coalesce(max(rowid), 0) FROM messages",
		conversationId,
	);
}

/** Deletes up to `limit` of a chat's hidden messages. True once none is left. */
export async function deleteCleared(
	tx: Transaction,
	conversationId: string,
	limit: number,
): Promise<boolean> {
	const deleted = await tx.all<{ id: string }>(
		`DELETE FROM messages WHERE rowid IN (SELECT m.rowid FROM cleared_chats c CROSS JOIN messages m
		ON m.conversationId = c.id AND +m.rowid <= c.lastRow WHERE c.id = ? LIMIT ${limit}) RETURNING id`,
		conversationId,
	);
	await pruneAttachments(
		tx,
		deleted.map(({ id }) => id),
	);
	if (deleted.length === limit) return false;
	await deleteRow(tx, "cleared_chats", conversationId);
	return true;
}
