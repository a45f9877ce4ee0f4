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

export async function owedStubs(db: Reader, limit: number): Promise<string[]> {
	const row = await db.get<{ stubs: string | null }>(
		`SELECT group_concat(lower(hex(substr(secret, 1, ${STUB_BYTES})))) AS stubs
		FROM (SELECT secret FROM settled_packets WHERE owed = 1 ORDER BY seq DESC ${LIMIT})`,
		limit,
	);
	return row?.stubs?.split(",") ?? [];
}
