import { MAX_HIDDEN_CARDS } from "@/src/rules/profile";
import { insertNumbered } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** A hidden card is recognised if either its id or its link matches. */
export interface HiddenCard {
	id: string;
	link: string | null;
}

export function listHiddenCards(db: Reader): Promise<HiddenCard[]> {
	return db.all("SELECT * FROM hidden_cards");
}

export async function insertHiddenCard(
	tx: Transaction,
	mark: HiddenCard,
): Promise<void> {
	const newest = await insertNumbered(tx, "hidden_cards", mark, "REPLACE");
	await tx.run(
		"DELETE FROM hidden_cards WHERE rowid <= ?",
		newest - MAX_HIDDEN_CARDS,
	);
}

export async function deleteHiddenCard(
	tx: Transaction,
	{ id, link }: HiddenCard,
): Promise<void> {
	await tx.run("DELETE FROM hidden_cards WHERE id = ? OR link = ?", id, link);
}

/** Link ids are reused after a restart, so a stored one could hide the wrong person. */
export async function forgetHiddenLinks(tx: Transaction): Promise<void> {
	await tx.run("UPDATE hidden_cards SET link = NULL WHERE link IS NOT NULL");
}
