import { insertNumbered, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/**
 * How sure this phone is that the other phone has the key. `offered`: perhaps not, so it is used only to decrypt.
 * `expected`: it has been sent to them. `held`: they sent it. `heard`: a packet of theirs has used it.
 */
export type KeyState = "offered" | "expected" | "held" | "heard";

export interface KeyRow {
	id: number;
	channel: string;
	wrapped: Uint8Array;
	/** Orders a channel's keys alike on both phones. New packets use the highest key whose state is not `offered`. */
	rank: number;
	state: KeyState;
	/** This phone's throw-away secret, kept while its offer to renew this key waits for an answer. */
	wrappedThrowAway: Uint8Array | null;
	/** The renewal offer that led to this key, and this phone's answer, kept so that a repeated offer gets the same answer. */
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

/** A key's secret never changes, so the keyring need not decrypt it again. */
export function updateKey(
	tx: Transaction,
	id: number,
	change: Partial<Omit<KeyRow, "id" | "channel" | "wrapped" | "createdAt">>,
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

/** The rank is remembered after the keys are deleted, so that a new key ranks above any that the other phone still holds. */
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
