import { type Person, updateContact } from "./contacts";
import { deleteRow, hasRow, insertRow, selectValue } from "./rows";
import type { Reader, Transaction } from "./transaction";

export function isBlocked(db: Reader, id: string): Promise<boolean> {
	return hasRow(db, "SELECT 1 FROM blocks WHERE id = ?", id);
}

export function listBlocked(db: Reader): Promise<Person[]> {
	return db.all("SELECT id, name, avatar FROM blocks ORDER BY rowid DESC");
}

/** The nickname of a contact, also after their removal if they were blocked or reported. It is never the user's label. */
export function getKnownNickname(
	db: Reader,
	id: string,
): Promise<string | null> {
	return selectValue(
		db,
		`SELECT coalesce(
			(SELECT nickname FROM contacts WHERE id = ?),
			(SELECT nickname FROM blocks WHERE id = ?),
			(SELECT name FROM reports WHERE targetId = ? AND label IS NOT NULL ORDER BY id DESC))`,
		id,
		id,
		id,
	);
}

export async function insertBlock(
	tx: Transaction,
	{ id, name, avatar }: Person,
	blockedAt: number,
): Promise<void> {
	const nickname = await getKnownNickname(tx, id);
	await insertRow(
		tx,
		"blocks",
		{ id, name, nickname, avatar, blockedAt },
		"IGNORE",
	);
}

/** Remembers until `expiresAt` when the block began and ended, so that retries of what was sent during it are still dropped. */
export async function liftBlock(
	tx: Transaction,
	id: string,
	liftedAt: number,
	expiresAt: number,
): Promise<void> {
	await tx.run(
		"INSERT INTO lifted_blocks SELECT id, blockedAt, ?, ? FROM blocks WHERE id = ?",
		liftedAt,
		expiresAt,
		id,
	);
	await deleteRow(tx, "blocks", id);
}

/** The same for a revoked contact, whose recognition is restored. */
export async function liftRevocation(
	tx: Transaction,
	id: string,
	liftedAt: number,
	expiresAt: number,
): Promise<void> {
	await tx.run(
		"INSERT INTO lifted_blocks SELECT id, revokedAt, ?, ? FROM contacts WHERE id = ? AND revoked",
		liftedAt,
		expiresAt,
		id,
	);
	await updateContact(tx, id, { revoked: false });
}

/** Whether a lifted block or revocation was in force at any time from `from` to `to`. */
export function wasBlockedBetween(
	db: Reader,
	id: string,
	from: number,
	to: number,
): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM lifted_blocks WHERE id = ? AND blockedAt <= ? AND liftedAt > ?",
		id,
		to,
		from,
	);
}

/** The people whose messages from the time of a block may still be on their way. */
export function listLatelyUnblocked(db: Reader): Promise<{ id: string }[]> {
	return db.all("SELECT DISTINCT id FROM lifted_blocks");
}
