import type { Run } from "@/src/rules/runs";
import { insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

interface RunRow {
	first: number;
	last: number;
}

function runReaching(
	db: Reader,
	conversationId: string,
	senderId: string,
	sequence: number,
): Promise<RunRow | undefined> {
	return db.get(
		"SELECT first, last FROM seen_runs WHERE conversationId = ? AND senderId = ? AND first <= ? ORDER BY first DESC LIMIT 1",
		conversationId,
		senderId,
		sequence,
	);
}

export async function listNewestRuns(
	db: Reader,
	conversationId: string,
	senderId: string,
	limit: number,
): Promise<Run[]> {
	const rows = await db.all<RunRow>(
		"SELECT first, last FROM seen_runs WHERE conversationId = ? AND senderId = ? ORDER BY first DESC LIMIT ?",
		conversationId,
		senderId,
		limit,
	);
	return rows.reverse().map(({ first, last }) => [first, last]);
}

export async function wasSeen(
	db: Reader,
	conversationId: string,
	senderId: string,
	sequence: number,
): Promise<boolean> {
	const run = await runReaching(db, conversationId, senderId, sequence);
	return run !== undefined && run.last >= sequence;
}

/** Seen sequence numbers are stored as ranges in their own table, so a replay is noticed even after its message was deleted. */
export async function markSeen(
	tx: Transaction,
	conversationId: string,
	senderId: string,
	sequence: number,
): Promise<void> {
	const nearest = await runReaching(tx, conversationId, senderId, sequence + 1);
	const after = nearest?.first === sequence + 1 ? nearest : undefined;
	const before = after
		? await runReaching(tx, conversationId, senderId, sequence)
		: nearest;
	if (after)
		await tx.run(
			"DELETE FROM seen_runs WHERE conversationId = ? AND senderId = ? AND first = ?",
			conversationId,
			senderId,
			after.first,
		);
	const first = before?.last === sequence - 1 ? before.first : sequence;
	await insertRow(
		tx,
		"seen_runs",
		{ conversationId, senderId, first, last: after?.last ?? sequence },
		"REPLACE",
	);
}
