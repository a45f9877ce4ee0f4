import type { SqlValue } from "@/src/platform/types";
import type { Stored } from "./rows";
import type { Reader } from "./transaction";
import type { Transfer } from "./transfers";

interface AttachmentRow {
	/** The message's. */
	id: string;
	/** Also the file's name in `platform.files`. */
	transferId: string;
	conversationId: string;
	senderId: string;
	/** The message's, by which both phones name the file. */
	sequence: number;
	/** As the sender gave them: only text. */
	name: string;
	mime: string;
	durationMs: number;
	width: number;
	height: number;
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
	return rows.map((row) => ({ ...row, mine: row.mine === 1 }));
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
