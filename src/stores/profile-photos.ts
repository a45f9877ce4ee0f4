import { deleteRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface PhotoCopy {
	/** The id of the photo's transfer. */
	id: string;
	contactId: string | null;
	link: string | null;
	discoveryId: string | null;
	expiresAt: number;
}

/** The stored copies of this contact's photo or, with null, of strangers' photos. */
export function listCopies(
	db: Reader,
	contactId: string | null,
): Promise<(PhotoCopy & { sha256: string })[]> {
	return db.all(
		"SELECT photo_copies.*, sha256 FROM photo_copies JOIN transfers USING (id) WHERE contactId IS ?",
		contactId,
	);
}

/** Viewing a fully downloaded photo again does not extend its expiry. */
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
	/** The channel on which the photo's pieces are sent. */
	id: string;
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
