import { ALERT_CAPS, HEARD_KEPT } from "@/src/rules/posts";
import type { Person } from "./contacts";
import { deleteExpired, deleteRow, hasRow, insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Records a revision as seen. False if it or a later one was seen before. A post has a single revision. */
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

/** Counts one notification against the limits for this link and for all links. False if either is used up. */
export async function takeAlertQuota(
	tx: Transaction,
	kind: "alert" | "sos",
	link: string,
	now: number,
): Promise<boolean> {
	await deleteExpired(tx, "recent_alerts", now);
	const recent = await tx.all<{ link: string }>(
		"SELECT link FROM recent_alerts WHERE kind = ?",
		kind,
	);
	if (
		recent.length >= ALERT_CAPS.inAll ||
		recent.filter((alert) => alert.link === link).length >= ALERT_CAPS.perLink
	)
		return false;
	const expiresAt = now + ALERT_CAPS.within;
	await insertRow(tx, "recent_alerts", { kind, link, expiresAt });
	return true;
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
