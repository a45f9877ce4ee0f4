import { hasRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export async function nextRevision(
	tx: Transaction,
	contactId: string,
	topic: string,
): Promise<number> {
	await tx.run(
		"INSERT INTO updates (contactId, topic, sentRevision) VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET sentRevision = sentRevision + 1, owed = 0",
		contactId,
		topic,
	);
	const row = await tx.get<{ sentRevision: number }>(
		"SELECT sentRevision FROM updates WHERE contactId = ? AND topic = ?",
		contactId,
		topic,
	);
	return row?.sentRevision ?? 1;
}

/** False when this revision or a later one was heard already. */
export async function hearRevision(
	tx: Transaction,
	contactId: string,
	topic: string,
	revision: number,
): Promise<boolean> {
	const { changes } = await tx.runNow(
		`INSERT INTO updates (contactId, topic, heardRevision) VALUES (?, ?, ?)
		ON CONFLICT DO UPDATE SET heardRevision = excluded.heardRevision WHERE excluded.heardRevision > heardRevision`,
		contactId,
		topic,
		revision,
	);
	return changes > 0;
}

export async function markOwed(
	tx: Transaction,
	contactId: string,
	topic: string,
): Promise<void> {
	await tx.run(
		"INSERT INTO updates (contactId, topic, owed) VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET owed = 1",
		contactId,
		topic,
	);
}

export function isOwed(
	db: Reader,
	contactId: string,
	topic: string,
): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM updates WHERE contactId = ? AND topic = ? AND owed = 1",
		contactId,
		topic,
	);
}
