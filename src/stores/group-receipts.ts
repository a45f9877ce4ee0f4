import { type Run, runsInclude } from "@/src/rules/runs";
import { unnamedMember } from "@/src/text/groups";
import { deleteRow, insertRow, updateRow } from "./rows";
import { listOthers } from "./seats";
import type { Reader, Transaction } from "./transaction";

/** A group message by the user that some recipient has not confirmed. */
interface AwaitedMessage {
	id: string;
	groupId: string;
	sequence: number;
	/** Everyone who has joined has it, so it waits only for invitees. */
	finished: boolean;
	/** When it fails. Null once it has failed or finished. */
	expiresAt: number | null;
}

export function awaitMessage(
	tx: Transaction,
	message: Omit<AwaitedMessage, "finished">,
): Promise<void> {
	return insertRow(tx, "awaited_messages", message, "REPLACE");
}

export function updateAwaited(
	tx: Transaction,
	id: string,
	change: Partial<AwaitedMessage>,
): Promise<void> {
	return updateRow(tx, "awaited_messages", id, change);
}

export function deleteAwaited(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "awaited_messages", id);
}

export async function deleteAwaitedIn(
	tx: Transaction,
	groupId: string,
): Promise<void> {
	await tx.run("DELETE FROM awaited_messages WHERE groupId = ?", groupId);
}

export function listAwaitedAmong(
	db: Reader,
	{ groupId, finished }: Pick<AwaitedMessage, "groupId" | "finished">,
	runs: readonly Run[],
	limit: number,
): Promise<{ id: string }[]> {
	return db.all(
		`SELECT a.id FROM json_each(?) run CROSS JOIN awaited_messages a
		ON a.groupId = ? AND a.finished = ? AND a.sequence BETWEEN run.value ->> 0 AND run.value ->> 1 LIMIT ?`,
		JSON.stringify(runs),
		groupId,
		Number(finished),
		limit,
	);
}

export function listOverdueMessages(
	db: Reader,
	now: number,
	limit: number,
): Promise<{ id: string }[]> {
	return db.all(
		"SELECT id FROM awaited_messages WHERE expiresAt <= ? LIMIT ?",
		now,
		limit,
	);
}

export interface Recipient {
	name: string;
	/** `invited`: gets it on joining. `paused`: protected mode has paused the group on their phone. */
	standing: "has" | "lacks" | "invited" | "paused";
}

/** Those whom one of the user's messages was for, and who have not gone since. */
export async function listGroupRecipients(
	db: Reader,
	groupId: string,
	sequence: number,
): Promise<Recipient[]> {
	return (await listOthers(db, groupId))
		.filter(({ firstForThem }) => firstForThem <= sequence)
		.map(({ confirmed, state, mustVerify, ...seat }) => {
			const name = seat.name || unnamedMember();
			if (runsInclude(confirmed, sequence)) return { name, standing: "has" };
			if (state === "invited") return { name, standing: "invited" };
			return { name, standing: mustVerify.length > 0 ? "paused" : "lacks" };
		});
}
