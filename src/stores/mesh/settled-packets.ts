import type { Receipt } from "@/src/protocol/wire/messages";
import type { PacketId } from "@/src/protocol/wire/packet";
import type { Reader, Transaction } from "@/src/stores/transaction";

/** A packet that this phone is done with, and does not fetch again. */
export interface Settled {
	id: PacketId;
	/** Its receipt; null when it was evicted or withdrawn. */
	secret: Uint8Array | null;
	/** Set when this phone was one of its two ends. */
	channel: string | null;
}

/** Keeps only the newest `most`. `owed` marks a receipt that could not be given to the packet's author. */
export async function storeSettled(
	tx: Transaction,
	settled: Settled & { owed: boolean; expiresAt: number },
	most: number,
): Promise<void> {
	const { lastInsertRowId } = await tx.run(
		"INSERT OR REPLACE INTO settled_packets VALUES (NULL, ?, ?, ?, ?, ?)",
		settled.id,
		settled.secret,
		settled.channel,
		Number(settled.owed),
		settled.expiresAt,
	);
	if (lastInsertRowId > most)
		await tx.run(
			"DELETE FROM settled_packets WHERE seq <= ?",
			lastInsertRowId - most,
		);
}

export function settledAmong(db: Reader, ids: PacketId[]): Promise<Settled[]> {
	return db.all(
		`SELECT id, secret, channel FROM settled_packets
		WHERE id IN (SELECT value FROM json_each(?))`,
		JSON.stringify(ids),
	);
}

export function owedReceipts(db: Reader, limit: number): Promise<Receipt[]> {
	return db.all(
		"SELECT id, secret FROM settled_packets WHERE owed = 1 ORDER BY seq DESC LIMIT ?",
		limit,
	);
}
