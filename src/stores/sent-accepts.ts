import type { KeyState } from "./channel-keys";
import { deleteRow, hasRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** An Accept that the waver's phone has not confirmed. */
interface SentAcceptRow {
	/** The ID of the wave that it answers. */
	id: string;
	contactId: string;
	/** The pair's key that it carries. */
	keyId: number;
	sealedSecret: Uint8Array;
	/** When the waver's phone stops listening for it. */
	expiresAt: number;
}

export interface SentAccept extends SentAcceptRow {
	rank: number;
	keyState: KeyState;
}

const WITH_KEYS = "FROM sent_accepts a JOIN channel_keys k ON k.id = a.keyId";

/** Those whose key still exists: for one wave or contact, or else all. */
export function listSentAccepts(
	db: Reader,
	id: string | null = null,
): Promise<SentAccept[]> {
	return db.all(
		`SELECT a.*, k.rank, k.state AS keyState ${WITH_KEYS} WHERE coalesce(?, a.id) IN (a.id, a.contactId)`,
		id,
	);
}

export async function listAcceptedWaveIds(
	db: Reader,
	contactId: string,
): Promise<string[]> {
	const rows = await db.all<{ id: string }>(
		"SELECT id FROM sent_accepts WHERE contactId = ?",
		contactId,
	);
	return rows.map(({ id }) => id);
}

export function insertSentAccept(
	tx: Transaction,
	accept: SentAcceptRow,
): Promise<void> {
	return insertRow(tx, "sent_accepts", accept, "REPLACE");
}

export function deleteSentAccept(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "sent_accepts", id);
}

/** Whether the user accepted this contact's wave, and nothing shows yet that their phone knows. */
export function isAcceptOnItsWay(
	db: Reader,
	contactId: string,
): Promise<boolean> {
	return hasRow(
		db,
		`SELECT 1 ${WITH_KEYS} WHERE a.contactId = ? AND k.state = 'expected' AND k.expiresAt IS NULL`,
		contactId,
	);
}
