import type { Reader, Transaction } from "@/src/stores/transaction";

/** The keys that have been tried on the packets carried before they came. */
export async function triedKeys(db: Reader): Promise<Set<number>> {
	const rows = await db.all<{ id: number }>("SELECT id FROM tried_keys");
	return new Set(rows.map((row) => row.id));
}

export async function markTried(tx: Transaction, ids: number[]): Promise<void> {
	await tx.run(
		"INSERT OR IGNORE INTO tried_keys SELECT value FROM json_each(?)",
		JSON.stringify(ids),
	);
}

export async function forgetTried(
	tx: Transaction,
	ids: number[],
): Promise<void> {
	await tx.run(
		"DELETE FROM tried_keys WHERE id IN (SELECT value FROM json_each(?))",
		JSON.stringify(ids),
	);
}
