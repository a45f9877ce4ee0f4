import { deleteRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface UnfinishedPair {
	id: string;
	personId: string;
	nickname: string;
	wrappedSecret: Uint8Array;
	role: "maker" | "taker";
	rank: number;
}

export function insertUnfinishedPair(
	tx: Transaction,
	pair: UnfinishedPair,
): Promise<void> {
	return insertRow(tx, "unfinished_pairs", pair);
}

export function getUnfinishedPair(
	db: Reader,
	id: string,
): Promise<UnfinishedPair | undefined> {
	return db.get("SELECT * FROM unfinished_pairs WHERE id = ?", id);
}

export function listUnfinishedPairsWith(
	db: Reader,
	personId: string,
): Promise<UnfinishedPair[]> {
	return db.all("SELECT * FROM unfinished_pairs WHERE personId = ?", personId);
}

/** Those who are not contacts already, each once. */
export function listUnfinishedPeople(
	db: Reader,
): Promise<{ id: string; nickname: string }[]> {
	return db.all(
		`SELECT personId AS id, nickname FROM unfinished_pairs
		WHERE personId NOT IN (SELECT id FROM contacts) GROUP BY personId ORDER BY nickname, personId`,
	);
}

export function deleteUnfinishedPair(
	tx: Transaction,
	id: string,
): Promise<void> {
	return deleteRow(tx, "unfinished_pairs", id);
}
