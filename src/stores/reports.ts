import { decodePoint, encodePoint } from "@/src/protocol/point";
import type { Fix } from "@/src/rules/guidance";
import type { PostType } from "@/src/rules/posts";
import type { ReportKind } from "@/src/rules/report";
import type { SosStatus } from "@/src/rules/sos";
import { pruneAttachments } from "./attachments";
import { notCleared } from "./cleared-chats";
import type { Person } from "./contacts";
import { deleteRow, insertNumbered, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** A copy of a message or post, so that it outlives the original. */
export interface Evidence {
	id: string;
	type: string;
	/** A post's type or an SOS's status. A message has none. */
	heading?: PostType | SosStatus | null;
	body: string;
	sentOn: number;
	/** The position that it gave, if any. */
	point?: Fix | null;
}

type EvidenceRow = Omit<Evidence, "point"> & { point: Uint8Array | null };

function toEvidence({ point, ...row }: EvidenceRow): Evidence {
	return point ? { ...row, point: decodePoint(point) } : row;
}

export interface Report extends Omit<Person, "id"> {
	id: number;
	targetId: string;
	/** What the user called them. `name` is the nickname that they chose. */
	label: string | null;
	kind: ReportKind;
	/** The user's own words, or empty. */
	note: string;
	createdOn: number;
}

export async function insertReport(
	tx: Transaction,
	report: Omit<Report, "id">,
	evidence: readonly Evidence[],
): Promise<number> {
	const reportId = await insertNumbered(tx, "reports", report);
	for (const { id, type, heading = null, body, sentOn, point } of evidence)
		await insertRow(
			tx,
			"evidence",
			{
				reportId,
				id,
				type,
				heading,
				body,
				sentOn,
				point: point ? encodePoint(point) : null,
			},
			"IGNORE",
		);
	// Makes a reported public clip an attachment, so that its file is kept after the post expires.
	await tx.run(
		`INSERT OR IGNORE INTO attachments (id, transferId, conversationId, senderId, sequence, name, mime, durationMs, width, height, blur)
		SELECT id, transferId, '', authorId, 0, '', '', durationMs, 0, 0, '' FROM posts
		WHERE transferId IN (SELECT id FROM transfers WHERE status = 'done')
		AND id IN (SELECT id FROM evidence WHERE reportId = ?)`,
		reportId,
	);
	return reportId;
}

export function listReports(db: Reader): Promise<Report[]> {
	return db.all("SELECT * FROM reports ORDER BY id DESC");
}

export async function listEvidence(
	db: Reader,
	reportId: number,
): Promise<Evidence[]> {
	const rows = await db.all<EvidenceRow>(
		"SELECT id, type, heading, body, sentOn, point FROM evidence WHERE reportId = ? ORDER BY sentOn",
		reportId,
	);
	return rows.map(toEvidence);
}

/** What someone wrote in their own chat and in groups, newest first. */
export async function listWrittenBy(
	db: Reader,
	personId: string,
	limit: number,
): Promise<Evidence[]> {
	const rows = await db.all<EvidenceRow>(
		`SELECT m.id, m.type, m.body, m.sentOn, iif(m.type = 'point', m.detail, NULL) AS point
		FROM conversations c CROSS JOIN messages m ON m.rowid IN
			(SELECT rowid FROM messages WHERE conversationId = c.id AND senderId = ? AND ${notCleared()} ORDER BY position DESC LIMIT ?)
		WHERE c.id = ? OR c.kind = 'group' ORDER BY m.sentOn DESC, m.position DESC LIMIT ?`,
		personId,
		limit,
		personId,
		limit,
	);
	return rows.map(toEvidence);
}

export async function deleteReport(tx: Transaction, id: number): Promise<void> {
	await deleteRow(tx, "reports", id);
	await pruneAttachments(tx);
}
