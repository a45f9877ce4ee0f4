import type { Reader, Transaction } from "./transaction";

/** These names are stored, so renaming or removing one needs a migration. */
export type BacklogTask =
	| "apply mode"
	| "delete file"
	| "delete messages"
	| "expire message"
	| "refold messages"
	| "move messages"
	| "remove old phone"
	| "retry message"
	| "review group"
	| "scrub"
	| "send profile"
	| "send sos";

export interface BacklogItem {
	id: number;
	task: BacklogTask;
	/** What the task is to be done for, such as a contact's id. */
	subject: string;
}

/** An item that is already waiting moves to the end. */
export async function addToBacklog(
	tx: Transaction,
	task: BacklogTask,
	subjects: readonly string[],
): Promise<void> {
	await tx.run(
		"INSERT OR REPLACE INTO backlog (task, subject) SELECT ?, value FROM json_each(?)",
		task,
		JSON.stringify(subjects),
	);
}

export function oldestInBacklog(
	db: Reader,
	exceptIds: readonly number[],
): Promise<BacklogItem | undefined> {
	return db.get(
		"SELECT * FROM backlog WHERE id NOT IN (SELECT value FROM json_each(?)) ORDER BY id LIMIT 1",
		JSON.stringify(exceptIds),
	);
}

/** Sent at once, with the item's own queued writes, so that their failure is not blamed on the next item. */
export async function removeFromBacklog(
	tx: Transaction,
	id: number,
): Promise<void> {
	await tx.runNow("DELETE FROM backlog WHERE id = ?", id);
}
