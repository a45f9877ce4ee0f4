import { STUB_BYTES } from "@/src/protocol/wire/messages";
import type { PacketId } from "@/src/protocol/wire/packet";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { LIMIT } from "./sql";

/** A packet that this phone is done with, and does not fetch again. */
export interface Settled {
	id: PacketId;
	/** Its receipt; null when it was evicted or withdrawn. */
	secret: Uint8Array | null;
	/** Set when this phone was one of its two ends. */
	channel: string | null;
}

async function forgetUpTo(tx: Transaction, seq: number): Promise<void> {
	if (seq > 0) await tx.run("DELETE FROM settled_packets WHERE seq <= ?", seq);
}

/** Keeps only the newest `most`. `owed` marks a receipt that could not be given to the packet's author. */
export async function storeSettled(
	tx: Transaction,
	settled: Settled & { owed: boolean; expiresAt: number },
	most: number,
): Promise<void> {
	const { lastInsertRowId } = await tx.runNow(
		"INSERT OR REPLACE INTO settled_packets VALUES (NULL, ?, ?, ?, ?, ?)",
		settled.id,
		settled.secret,
		settled.channel,
		Number(settled.owed),
		settled.expiresAt,
	);
	await forgetUpTo(tx, lastInsertRowId - most);
}

/** Takes packets out of the relay store, and keeps their IDs for as long as they would have lived. */
export async function settleEvicted(
	tx: Transaction,
	ids: PacketId[],
	most: number,
): Promise<void> {
	if (ids.length === 0) return;
	const chosen =
		"FROM relay_packets WHERE id IN (SELECT value FROM json_each(?))";
	const { lastInsertRowId } = await tx.runNow(
		`INSERT OR REPLACE INTO settled_packets SELECT NULL, id, NULL, NULL, 0, expires_at ${chosen}`,
		JSON.stringify(ids),
	);
	await tx.run(`DELETE ${chosen}`, JSON.stringify(ids));
	await forgetUpTo(tx, lastInsertRowId - most);
}

export async function owedStubs(db: Reader, limit: number): Promise<string[]> {
	const row = await db.get<{ stubs: string | null }>(
		`SELECT group_concat(lower(hex(substr(secret, 1, ${STUB_BYTES})))) AS stubs
		FROM (SELECT secret FROM settled_packets WHERE owed = 1 ORDER BY seq DESC ${LIMIT})`,
		limit,
	);
	return row?.stubs?.split(",") ?? [];
}
