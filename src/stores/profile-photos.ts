import { deleteRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface PhotoCopy {
	/** The transfer's. */
	id: string;
	contactId: string | null;
	link: string | null;
	discoveryId: string | null;
	expiresAt: number;
}

/** With null, those of strangers. */
export function listCopies(
	db: Reader,
	contactId: string | null,
): Promise<(PhotoCopy & { sha256: string })[]> {
	return db.all(
		"SELECT photo_copies.*, sha256 FROM photo_copies JOIN transfers USING (id) WHERE contactId IS ?",
		contactId,
	);
}

/** Looking at a whole copy again does not prolong it. */
export async function saveCopy(
	tx: Transaction,
	copy: Pick<PhotoCopy, "id" | "expiresAt"> & Partial<PhotoCopy>,
): Promise<void> {
	const whole = await tx.get(
		"SELECT 1 FROM transfers WHERE id = ? AND status = 'done'",
		copy.id,
	);
	await insertRow(tx, "photo_copies", copy, whole ? "IGNORE" : "REPLACE");
}

export function deleteCopy(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "photo_copies", id);
}

interface Serving {
	/** The channel that the pieces take. */
	id: string;
	requests: number;
	expiresAt: number;
}

export function listServings(db: Reader): Promise<Serving[]> {
	return db.all("SELECT * FROM photo_servings");
}

export async function saveServing(
	tx: Transaction,
	serving: Serving,
): Promise<void> {
	await insertRow(tx, "photo_servings", serving, "REPLACE");
}
