import { countRows, deleteRow, insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface Moment {
	id: string;
	authorId: string;
	text: string;
	expiresAt: number;
}

export interface MomentRow extends Moment {
	/** The id of the phone's boot, and the wall-clock time, when the moment was stored. */
	boot: string;
	storedOn: number;
}

interface Recipient {
	id: string;
	/** Null once the contact has been removed. */
	name: string | null;
	delivered: number;
	/** This phone no longer sends it, as their chat has ended. A late receipt may still come. */
	givenUp: number;
}

export function listMoments(db: Reader): Promise<MomentRow[]> {
	return db.all("SELECT * FROM moments ORDER BY expiresAt DESC, rowid DESC");
}

export function countMomentsBy(db: Reader, authorId: string): Promise<number> {
	return countRows(db, "FROM moments WHERE authorId = ?", authorId);
}

export function countNewMoments(db: Reader): Promise<number> {
	return countRows(db, "FROM moments WHERE unread");
}

export async function insertMoment(
	tx: Transaction,
	moment: MomentRow & { unread: boolean },
): Promise<void> {
	await insertRow(tx, "moments", moment);
}

export async function clearNewMoments(tx: Transaction): Promise<void> {
	await tx.run("UPDATE moments SET unread = 0 WHERE unread");
}

export function deleteMoment(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "moments", id);
}

export function listRecipients(
	db: Reader,
	momentId: string,
): Promise<Recipient[]> {
	return db.all(
		`SELECT r.id, coalesce(label, nickname) AS name, delivered, givenUp FROM moment_recipients r
		LEFT JOIN contacts ON contacts.id = contactId WHERE momentId = ? ORDER BY name`,
		momentId,
	);
}

/** Returns an id for this moment's delivery to this contact. */
export async function addRecipient(
	tx: Transaction,
	momentId: string,
	contactId: string,
): Promise<string> {
	const id = `${momentId}/${contactId}`;
	await insertRow(tx, "moment_recipients", { id, momentId, contactId });
	return id;
}

export function markMomentDelivered(
	tx: Transaction,
	deliveryId: string,
): Promise<void> {
	return updateRow(tx, "moment_recipients", deliveryId, { delivered: true });
}

export function markMomentGivenUp(
	tx: Transaction,
	deliveryId: string,
): Promise<void> {
	return updateRow(tx, "moment_recipients", deliveryId, { givenUp: true });
}
