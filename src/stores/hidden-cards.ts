import { MAX_HIDDEN_CARDS } from "@/src/rules/profile";
import { insertNumbered } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** What a card is known again by: either of the two. */
export interface CardMark {
	id: string;
	link: string | null;
}

export function listHiddenCards(db: Reader): Promise<CardMark[]> {
	return db.all("SELECT * FROM hidden_cards");
}

export async function insertHiddenCard(
	tx: Transaction,
	mark: CardMark,
): Promise<void> {
	const newest = await insertNumbered(tx, "hidden_cards", mark, "REPLACE");
	await tx.run(
		"DELETE FROM hidden_cards WHERE rowid <= ?",
		newest - MAX_HIDDEN_CARDS,
	);
}

export async function deleteHiddenCard(
	tx: Transaction,
	{ id, link }: CardMark,
): Promise<void> {
	await tx.run("DELETE FROM hidden_cards WHERE id = ? OR link = ?", id, link);
}

/** After a restart, the same name may be another phone's link. */
export async function forgetHiddenLinks(tx: Transaction): Promise<void> {
	await tx.run("UPDATE hidden_cards SET link = NULL WHERE link IS NOT NULL");
}
