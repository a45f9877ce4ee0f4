import { HEARD_KEPT } from "@/src/rules/posts";
import type { Person } from "./contacts";
import { deleteRow, hasRow, insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/**
 * Records a revision as seen. False if it or a later one was seen before.
 * Unlike `hearRevision`, it forgets the oldest ids, as strangers can make new ones without limit.
 */
export async function hearOnce(
	tx: Transaction,
	id: string,
	revision = 0,
): Promise<boolean> {
	const { changes } = await tx.runNow(
		`INSERT INTO heard (id, revision) VALUES (?, ?)
		ON CONFLICT DO UPDATE SET revision = excluded.revision WHERE excluded.revision > revision`,
		id,
		revision,
	);
	if (changes === 0) return false;
	await tx.run(
		"DELETE FROM heard WHERE lasting = 0 AND seq <= (SELECT max(seq) FROM heard) - ?",
		HEARD_KEPT,
	);
	return true;
}

/** Exempts a seen id from the cap, so that a flood of others cannot push it out. */
export function rememberPermanently(
	tx: Transaction,
	id: string,
): Promise<void> {
	return updateRow(tx, "heard", id, { lasting: true });
}

export function wasHeard(db: Reader, id: string): Promise<boolean> {
	return hasRow(db, "SELECT 1 FROM heard WHERE id = ?", id);
}

export function listMutedAuthors(db: Reader): Promise<Person[]> {
	return db.all("SELECT * FROM muted_authors ORDER BY rowid DESC");
}

export function isAuthorMuted(db: Reader, id: string): Promise<boolean> {
	return hasRow(db, "SELECT 1 FROM muted_authors WHERE id = ?", id);
}

export async function saveAuthorMuted(
	tx: Transaction,
	{ id, name, avatar }: Person,
	muted: boolean,
): Promise<void> {
	if (muted)
		await insertRow(tx, "muted_authors", { id, name, avatar }, "IGNORE");
	else await deleteRow(tx, "muted_authors", id);
}
