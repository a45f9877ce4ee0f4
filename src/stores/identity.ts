import { insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface IdentityRow {
	id: string;
	nickname: string;
	avatar: number;
	birthDate: string;
	highestAge: number;
	setUpDate: string;
	/** The last mode whose effects were applied to the database. See `applyModeChange`. */
	settledMode: string;
}

export function getIdentity(db: Reader): Promise<IdentityRow | undefined> {
	return db.get("SELECT * FROM identity");
}

export async function insertIdentity(
	tx: Transaction,
	identity: IdentityRow,
): Promise<void> {
	// Replaces any identity left by a set-up that failed halfway.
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
