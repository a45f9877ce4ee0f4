// A long chat takes many transactions to move into another. A row in moved_chats says where the rest of it goes.
import { notCleared } from "./cleared-chats";
import { deleteRow, hasRow, insertRow, selectValue, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

interface ChatMove {
	/** The chat that is being emptied. */
	id: string;
	intoId: string;
	/** Added to each position, so that the moved messages come first. */
	positionShift: number;
	/** Added to the sequence numbers of the user's own messages, so that none is used twice. */
	sequenceShift: number;
}

export function insertChatMove(tx: Transaction, move: ChatMove): Promise<void> {
	return insertRow(tx, "moved_chats", move);
}

export function isChatMoving(db: Reader, chatId: string): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM moved_chats WHERE ? IN (id, intoId)",
		chatId,
	);
}

/** Stops a move into this chat. Resolves with the chat that still holds the rest, if there is one. */
export async function cancelMoveInto(
	tx: Transaction,
	chatId: string,
): Promise<string | null> {
	const source = await selectValue<string>(
		tx,
		"SELECT id FROM moved_chats WHERE intoId = ?",
		chatId,
	);
	if (source) await deleteRow(tx, "moved_chats", source);
	return source;
}

/** A position below every message that the chat holds or can still receive. */
export async function positionBeforeAll(
	db: Reader,
	chatId: string,
): Promise<number> {
	const lowest = await selectValue<number>(
		db,
		"SELECT min(position) FROM messages WHERE conversationId = ?",
		chatId,
	);
	return Math.min(0, lowest ?? 0) - 1;
}

export function placeMessage(
	tx: Transaction,
	id: string,
	position: number,
): Promise<void> {
	return updateRow(tx, "messages", id, { position });
}

/** Moves up to `limit` messages with their files, newest first. True once none is left. */
export async function moveMessages(
	tx: Transaction,
	chatId: string,
	limit: number,
): Promise<boolean> {
	const move = await tx.get<ChatMove>(
		"SELECT * FROM moved_chats WHERE id = ?",
		chatId,
	);
	if (!move) return true;
	const batch = await tx.all<{ id: string }>(
		`SELECT id FROM messages WHERE conversationId = ? AND ${notCleared()} ORDER BY position DESC LIMIT ?`,
		chatId,
		limit,
	);
	const ids = JSON.stringify(batch.map(({ id }) => id));
	await tx.run(
		`UPDATE messages SET conversationId = ?, position = position + ?, sequence = sequence + mine * ?
		WHERE id IN (SELECT value FROM json_each(?))`,
		move.intoId,
		move.positionShift,
		move.sequenceShift,
		ids,
	);
	await tx.run(
		`UPDATE attachments SET conversationId = ?, sequence = (SELECT sequence FROM messages WHERE id = attachments.id)
		WHERE id IN (SELECT value FROM json_each(?))`,
		move.intoId,
		ids,
	);
	if (batch.length === limit) return false;
	await deleteRow(tx, "moved_chats", chatId);
	return true;
}
