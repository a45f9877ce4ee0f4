import { deleteRow, insertRow, selectValue } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Milliseconds since 1970, rounded down to a quarter of an hour. */
export function getLastInRange(db: Reader, id: string): Promise<number | null> {
	return selectValue(db, "SELECT seenOn FROM last_in_range WHERE id = ?", id);
}

export function putLastInRange(
	tx: Transaction,
	row: { id: string; seenOn: number; expiresAt: number },
): Promise<void> {
	return insertRow(tx, "last_in_range", row, "REPLACE");
}

export function eraseLastInRange(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "last_in_range", id);
}
