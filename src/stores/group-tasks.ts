import { hasRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** These names are stored, so renaming or removing one needs a migration. */
export type GroupTaskKind =
	| "send status"
	| "fill gaps"
	| "ask former members"
	| "show gaps"
	| "settle receipts"
	| "end invitation";

/** Something to do in a group at a set time. Each is listed at most once. */
export interface GroupTask {
	groupId: string;
	kind: GroupTaskKind;
	/** The member whom it is about, if any. */
	mark?: string;
}

/** If the task is already listed, the earlier time holds. */
export async function scheduleTask(
	tx: Transaction,
	{ groupId, kind, mark = "" }: GroupTask,
	at: number,
): Promise<void> {
	await tx.run(
		`INSERT INTO group_tasks VALUES (?, ?, ?, ?)
		ON CONFLICT DO UPDATE SET expiresAt = excluded.expiresAt WHERE excluded.expiresAt < expiresAt`,
		groupId,
		kind,
		mark,
		at,
	);
}

/** Like `scheduleTask`, but a time that is already listed is replaced, or kept, as `ifListed` says. */
export function setTask(
	tx: Transaction,
	{ groupId, kind, mark = "" }: GroupTask,
	expiresAt: number,
	ifListed: "REPLACE" | "IGNORE",
): Promise<void> {
	return insertRow(
		tx,
		"group_tasks",
		{ groupId, kind, mark, expiresAt },
		ifListed,
	);
}

export function isTaskDueBy(
	db: Reader,
	{ groupId, kind, mark = "" }: GroupTask,
	at: number,
): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM group_tasks WHERE groupId = ? AND kind = ? AND mark = ? AND expiresAt <= ?",
		groupId,
		kind,
		mark,
		at,
	);
}

export function earliestTask(
	db: Reader,
): Promise<Required<GroupTask> | undefined> {
	return db.get(
		"SELECT groupId, kind, mark FROM group_tasks ORDER BY expiresAt LIMIT 1",
	);
}

export async function deleteTask(
	tx: Transaction,
	{ groupId, kind, mark = "" }: GroupTask,
): Promise<void> {
	await tx.run(
		"DELETE FROM group_tasks WHERE groupId = ? AND kind = ? AND mark = ?",
		groupId,
		kind,
		mark,
	);
}
