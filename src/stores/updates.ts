import { hasRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

// Revision numbers, for state of which only the latest version counts. The subject is
// the id of a contact, a membership or an attachment; each of its topics counts separately.

export async function nextRevision(
	tx: Transaction,
	subject: string,
	topic: string,
): Promise<number> {
	await tx.run(
		"INSERT INTO updates (subject, topic, sentRevision) VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET sentRevision = sentRevision + 1, owed = 0",
		subject,
		topic,
	);
	return lastSentRevision(tx, subject, topic);
}

/** 0 if none was sent. */
export async function lastSentRevision(
	db: Reader,
	subject: string,
	topic: string,
): Promise<number> {
	const row = await db.get<{ sentRevision: number }>(
		"SELECT sentRevision FROM updates WHERE subject = ? AND topic = ?",
		subject,
		topic,
	);
	return row?.sentRevision ?? 0;
}

/** Whether this revision or a later one was heard already. It records nothing. */
export function isStaleRevision(
	db: Reader,
	subject: string,
	topic: string,
	revision: number,
): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM updates WHERE subject = ? AND topic = ? AND heardRevision >= ?",
		subject,
		topic,
		revision,
	);
}

/** Records a revision. False when it or a later one was heard already. */
export async function hearRevision(
	tx: Transaction,
	subject: string,
	topic: string,
	revision: number,
): Promise<boolean> {
	const { changes } = await tx.runNow(
		`INSERT INTO updates (subject, topic, heardRevision) VALUES (?, ?, ?)
		ON CONFLICT DO UPDATE SET heardRevision = excluded.heardRevision WHERE excluded.heardRevision > heardRevision`,
		subject,
		topic,
		revision,
	);
	return changes > 0;
}

export async function markOwed(
	tx: Transaction,
	subject: string,
	topic: string,
): Promise<void> {
	await tx.run(
		"INSERT INTO updates (subject, topic, owed) VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET owed = 1",
		subject,
		topic,
	);
}

export function isOwed(
	db: Reader,
	subject: string,
	topic: string,
): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM updates WHERE subject = ? AND topic = ? AND owed = 1",
		subject,
		topic,
	);
}
