import { insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface IdentityRow {
	id: string;
	nickname: string;
	avatar: number;
	birthDate: string;
	highestAge: number;
	setUpDate: string;
	/** The mode that the rest of the database was last brought in line with. */
	settledMode: string;
}

export function getIdentity(db: Reader): Promise<IdentityRow | undefined> {
	return db.get("SELECT * FROM identity");
}

export async function insertIdentity(
	tx: Transaction,
	identity: IdentityRow,
): Promise<void> {
	// A set-up that failed after this step is simply done again.
	await tx.run("DELETE FROM identity");
	await insertRow(tx, "identity", identity);
}

export function updateIdentity(
	tx: Transaction,
	id: string,
	change: Partial<IdentityRow>,
): Promise<void> {
	return updateRow(tx, "identity", id, change);
}
