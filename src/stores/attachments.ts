import type { SqlValue } from "@/src/platform/types";
import { insertRow, type Stored, updateRow, withFlags } from "./rows";
import type { Reader, Transaction } from "./transaction";
import type { Transfer } from "./transfers";

/** As the sender gave it, so only text and numbers. What a type lacks is empty or 0. */
export interface FileDescription {
	name: string;
	mime: string;
	durationMs: number;
	width: number;
	height: number;
	/** A photo at 16 px, in base64. */
	blur: string;
}

/** From the message. Both phones name the file by its sequence number. */
interface Belonging {
	id: string;
	conversationId: string;
	senderId: string;
	sequence: number;
}

interface Exchange {
	toldRevision: number;
	heardRevision: number;
	/** The rest is the sender's. Another phone has taken the message itself. */
	announced: boolean;
	resends: number;
	/** Of the group's key when the file was sent; null in a direct chat. */
	groupRank: number | null;
}

interface AttachmentRow extends Belonging, FileDescription, Exchange {
	/** Also the file's name in `platform.files`. */
	transferId: string;
}

export interface Attachment extends AttachmentRow, Omit<Transfer, "id"> {
	mine: boolean;
}

/** `clauses` follow WHERE, and come from code. */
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

/** The plus sign has SQLite start from the few unfinished transfers, not from the whole chat. */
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

export async function insertAttachment(
	tx: Transaction,
	{ id, conversationId, senderId, sequence }: Belonging,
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
	change: Partial<Exchange>,
): Promise<void> {
	return updateRow(tx, "attachments", id, change);
}

/** Lets go of the files that neither a message nor a report holds any more. */
export async function pruneAttachments(tx: Transaction): Promise<void> {
	await tx.run(
		`DELETE FROM attachments WHERE id NOT IN (SELECT id FROM evidence)
		AND NOT EXISTS (SELECT 1 FROM messages WHERE messages.id = attachments.id)`,
	);
}
