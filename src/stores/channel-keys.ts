import { insertNumbered, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/**
 * How sure this phone is that the other end has the key. `offered` only opens.
 * `expected`: it is on its way there. `held`: it came from there. `heard`: it was used there.
 */
export type KeyState = "offered" | "expected" | "held" | "heard";

export interface KeyRow {
	id: number;
	channel: string;
	wrapped: Uint8Array;
	/** The same at both ends. The highest that is not merely offered seals new packets. */
	rank: number;
	state: KeyState;
	/** Ours, while we wait for an answer to the offer to renew this key. */
	wrappedThrowAway: Uint8Array | null;
	/** The offer that this key answers, and the answer, kept in case the offer comes again. */
	offeredKey: Uint8Array | null;
	sealedAnswer: Uint8Array | null;
	createdAt: number;
	expiresAt: number | null;
}

/** Highest rank first. */
export function listKeys(db: Reader): Promise<KeyRow[]> {
	return db.all("SELECT * FROM channel_keys ORDER BY rank DESC, id DESC");
}

export function listKeysOf(db: Reader, channel: string): Promise<KeyRow[]> {
	return db.all(
		"SELECT * FROM channel_keys WHERE channel = ? ORDER BY rank DESC, id DESC",
		channel,
	);
}

export function insertKey(
	tx: Transaction,
	key: Pick<
		KeyRow,
		"channel" | "wrapped" | "rank" | "state" | "createdAt" | "expiresAt"
	>,
): Promise<number> {
	return insertNumbered(tx, "channel_keys", key);
}

export function updateKey(
	tx: Transaction,
	id: number,
	change: Partial<KeyRow>,
): Promise<void> {
	return updateRow(tx, "channel_keys", id, change);
}

export async function stopExpectingKeys(
	tx: Transaction,
	channel: string,
): Promise<void> {
	await tx.run(
		"UPDATE channel_keys SET state = 'offered' WHERE channel = ? AND state = 'expected'",
		channel,
	);
}

/** False when there was none left to retire. */
export async function retireKeysBelow(
	tx: Transaction,
	channel: string,
	rank: number,
	expiresAt: number,
): Promise<boolean> {
	const { changes } = await tx.runNow(
		"UPDATE channel_keys SET expiresAt = ? WHERE channel = ? AND rank < ? AND expiresAt IS NULL",
		expiresAt,
		channel,
		rank,
	);
	return changes > 0;
}

export async function deleteKeysBelow(
	tx: Transaction,
	channel: string,
	rank: number,
): Promise<void> {
	await tx.run(
		"DELETE FROM channel_keys WHERE channel = ? AND rank < ?",
		channel,
		rank,
	);
}

export async function deleteKeysOf(
	tx: Transaction,
	channel: string,
): Promise<void> {
	await tx.run("DELETE FROM channel_keys WHERE channel = ?", channel);
}

export async function listChannelsExpiring(
	db: Reader,
	now: number,
): Promise<string[]> {
	const rows = await db.all<{ channel: string }>(
		"SELECT DISTINCT channel FROM channel_keys WHERE expiresAt <= ?",
		now,
	);
	return rows.map((row) => row.channel);
}

/** Outlives the keys, so that a later secret outranks any that the other phone still holds. */
export async function highestRank(
	db: Reader,
	contactId: string,
): Promise<number> {
	const row = await db.get<{ rank: number }>(
		"SELECT rank FROM key_ranks WHERE id = ?",
		contactId,
	);
	return row?.rank ?? 0;
}

export async function noteRank(
	tx: Transaction,
	contactId: string,
	rank: number,
): Promise<void> {
	await tx.run(
		"INSERT INTO key_ranks VALUES (?, ?) ON CONFLICT DO UPDATE SET rank = max(rank, excluded.rank)",
		contactId,
		rank,
	);
}
