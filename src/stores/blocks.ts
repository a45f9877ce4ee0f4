import type { Person } from "./contacts";
import { deleteRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export async function isBlocked(db: Reader, id: string): Promise<boolean> {
	return (await db.get("SELECT 1 FROM blocks WHERE id = ?", id)) !== undefined;
}

export function listBlocked(db: Reader): Promise<Person[]> {
	return db.all("SELECT * FROM blocks ORDER BY rowid DESC");
}

export async function insertBlock(
	tx: Transaction,
	{ id, name, avatar }: Person,
): Promise<void> {
	await insertRow(tx, "blocks", { id, name, avatar }, "IGNORE");
}

export function deleteBlock(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "blocks", id);
}
