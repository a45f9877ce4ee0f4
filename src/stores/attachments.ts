import type { SqlValue } from "@/src/platform/types";
import { insertRow, type Stored, updateRow, withFlags } from "./rows";
import type { Reader, Transaction } from "./transaction";
import type { Transfer } from "./transfers";

/** What the sender says about a file. A field that does not apply, such as a photo's duration, is empty or 0. */
export interface FileDescription {
	name: string;
	mime: string;
	durationMs: number;
	width: number;
	height: number;
	/** A photo at 16 px, in base64. */
	blur: string;
}

/** The message that a file belongs to. Between phones, the file is identified by that message's sequence number. */
interface ParentMessage {
	id: string;
	conversationId: string;
	senderId: string;
	sequence: number;
}

interface SendingState {
	/** Whether another phone has taken the file's message. This field and those below are used only by the sender. */
	announced: boolean;
	resends: number;
	/** The rank of the group's key when the file was sent; null in a direct chat. */
	groupRank: number | null;
}

interface AttachmentRow extends ParentMessage, FileDescription, SendingState {
	/** Also the file's name in `platform.files`. */
	transferId: string;
}

export interface Attachment extends AttachmentRow, Omit<Transfer, "id"> {
	mine: boolean;
}

/** `clauses` is the SQL after WHERE. It must never contain user input. */
export async function selectAttachments(
	db: Reader,
	clauses: string,
	...params: SqlValue[]
): Promise<Attachment[]> {
	const rows = await db.all<Stored<Attachment>>(
		`SELECT attachments.*, authorId IS NULL AS mine, sizeBytes, sha256, pieces, bytesTransferred, status, failure
		FROM attachments JOIN transfers ON transfers.id = transferId WHERE ${clauses}`,
		...params,
	);
	return rows.map((row) => withFlags(row, "mine", "announced"));
}

export async function getAttachment(
	db: Reader,
	messageId: string,
): Promise<Attachment | null> {
	const [found] = await selectAttachments(db, "attachments.id = ?", messageId);
	return found ?? null;
}

export async function findAttachment(
	db: Reader,
	conversationId: string,
	senderId: string,
	sequence: number,
): Promise<Attachment | null> {
	const [found] = await selectAttachments(
		db,
		"conversationId = ? AND senderId = ? AND sequence = ?",
		conversationId,
		senderId,
		sequence,
	);
	return found ?? null;
}

export async function attachmentOfTransfer(
	db: Reader,
	transferId: string,
): Promise<Attachment | null> {
	const [found] = await selectAttachments(db, "transferId = ?", transferId);
	return found ?? null;
}

/** The `+` stops SQLite using the index on conversationId, so it starts from the few unfinished transfers instead. */
export function listUnfinished(
	db: Reader,
	conversationId: string,
): Promise<Attachment[]> {
	return selectAttachments(
		db,
		"status <> 'done' AND +conversationId = ?",
		conversationId,
	);
}

/** Others' files in groups that are still on their way: all of them, or that of one message. */
export function listAwaitedInGroups(
	db: Reader,
	messageId?: string,
): Promise<Attachment[]> {
	const awaited = `status <> 'done' AND failure IS NULL AND +scope IN (SELECT id FROM chat_groups)`;
	return messageId
		? selectAttachments(db, `${awaited} AND attachments.id = ?`, messageId)
		: selectAttachments(db, awaited);
}

export async function insertAttachment(
	tx: Transaction,
	{ id, conversationId, senderId, sequence }: ParentMessage,
	transferId: string,
	{ name, mime, durationMs, width, height, blur }: FileDescription,
): Promise<void> {
	await insertRow(tx, "attachments", {
		id,
		transferId,
		conversationId,
		senderId,
		sequence,
		name,
		mime,
		durationMs,
		width,
		height,
		blur,
	});
}

export function updateAttachment(
	tx: Transaction,
	id: string,
	change: Partial<SendingState>,
): Promise<void> {
	return updateRow(tx, "attachments", id, change);
}

/**
 * Deletes the attachments that no message or report refers to: all of them, or those of the given
 * messages. Their files are then erased in the background.
 */
export async function pruneAttachments(
	tx: Transaction,
	messageIds?: readonly string[],
): Promise<void> {
	const prune = `DELETE FROM attachments WHERE id NOT IN (SELECT id FROM evidence)
		AND NOT EXISTS (SELECT 1 FROM messages WHERE messages.id = attachments.id)`;
	await (messageIds
		? tx.run(
				`${prune} AND id IN (SELECT value FROM json_each(?))`,
				JSON.stringify(messageIds),
			)
		: tx.run(prune));
}
