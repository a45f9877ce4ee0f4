import { selectValue } from "@/src/stores/rows";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { LIMIT } from "./sql";

const SWEPT = ["relay_packets", "settled_packets", "awaited_receipts"];

/** Removes up to `limit` ended rows from each table but the outbox. */
export async function sweepExpired(
	tx: Transaction,
	now: number,
	limit: number,
): Promise<void> {
	for (const table of SWEPT)
		await tx.run(
			`DELETE FROM ${table} WHERE rowid IN
			(SELECT rowid FROM ${table} WHERE expires_at <= ? ${LIMIT})`,
			now,
			limit,
		);
}

export function nextExpiry(db: Reader): Promise<number | null> {
	const firsts = [...SWEPT, "outbox"].map(
		(table) => `SELECT min(expires_at) AS at FROM ${table}`,
	);
	return selectValue(db, `SELECT min(at) FROM (${firsts.join(" UNION ALL ")})`);
}
