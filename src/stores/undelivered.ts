import { notCleared } from "./cleared-chats";
import { countRows, selectValue } from "./rows";
import type { Reader, Transaction } from "./transaction";

const UNCONFIRMED = `FROM messages INDEXED BY messages_unconfirmed
	WHERE conversationId = ? AND state IN ('queued', 'relayed', 'failed') AND ${notCleared()}`;

/** Failed, though nobody cancelled it, and the user has not yet chosen to leave it. */
const UNDELIVERED = `${UNCONFIRMED} AND state = 'failed' AND failure NOT IN ('withdrawn', 'declined') AND failureDismissed = 0`;

export function countUndelivered(
	db: Reader,
	conversationId: string,
): Promise<number> {
	return countRows(db, UNDELIVERED, conversationId);
}

/** In the order in which they were written. */
export async function listUndeliveredIds(
	db: Reader,
	conversationId: string,
): Promise<string[]> {
	const rows = await db.all<{ id: string }>(
		`SELECT id ${UNDELIVERED} ORDER BY position`,
		conversationId,
	);
	return rows.map(({ id }) => id);
}

export async function dismissFailures(
	tx: Transaction,
	conversationId: string,
): Promise<void> {
	await tx.run(
		`UPDATE messages SET failureDismissed = 1 WHERE rowid IN (SELECT rowid ${UNDELIVERED})`,
		conversationId,
	);
}

/** When the oldest message that is still being sent was written; null if there is none. */
export function getWaitingSince(
	db: Reader,
	conversationId: string,
): Promise<number | null> {
	return selectValue(
		db,
		`SELECT min(writtenAt) ${UNCONFIRMED} AND state <> 'failed'`,
		conversationId,
	);
}
