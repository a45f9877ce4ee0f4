import { deleteRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** A sending that is not in the outbox, and that its feature must write again. */
export interface Resend {
	/** The sending's ref. */
	id: string;
	channel: string | null;
	/** The group key that it was written under. */
	pinnedKey: number | null;
	/** Its feature has yet to hear how it ends. */
	awaited: 0 | 1;
	expiresAt: number;
	/** Its fields as 0.1.0 wrote them, where that release kept one of them nowhere else. */
	record: Uint8Array | null;
}

export function firstResend(db: Reader): Promise<Resend | undefined> {
	return db.get("SELECT * FROM resends ORDER BY rowid LIMIT 1");
}

export function deleteResend(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "resends", id);
}

/** One for each contact, whose id completes the ref. */
export async function resendToContacts(
	tx: Transaction,
	refPrefix: string,
	expiresAt: number,
): Promise<void> {
	await tx.run(
		"INSERT OR REPLACE INTO resends (id, expiresAt) SELECT ? || id, ? FROM contacts",
		refPrefix,
		expiresAt,
	);
}
