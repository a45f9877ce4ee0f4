import { foldForSearch } from "@/src/rules/search";
import type { Transaction } from "./transaction";

/** Brings the searchable form of the messages in a range of rowids up to date. */
export async function refoldMessages(
	tx: Transaction,
	firstRow: number,
	lastRow: number,
): Promise<void> {
	// Plain ASCII has always been folded in the same way, apart from the backtick.
	const rows = await tx.all<{ rowid: number; body: string; folded: string }>(
		"SELECT rowid, body, folded FROM messages WHERE rowid BETWEEN ? AND ? AND type <> 'event' AND body GLOB '*[^ -_a-~]*'",
		firstRow,
		lastRow,
	);
	for (const { rowid, body, folded } of rows) {
		const fresh = foldForSearch(body);
		if (fresh !== folded)
			await tx.run(
				"UPDATE messages SET folded = ? WHERE rowid = ?",
				fresh,
				rowid,
			);
	}
}
