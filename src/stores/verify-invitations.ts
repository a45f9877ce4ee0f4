import { deleteRow, hasRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Whether this contact has Verify open, and waits for the user to open it too. */
export function isInvitedToVerify(
	db: Reader,
	contactId: string,
): Promise<boolean> {
	return hasRow(db, "SELECT 1 FROM verify_invitations WHERE id = ?", contactId);
}

export function saveVerifyInvitation(
	tx: Transaction,
	id: string,
	expiresAt: number,
): Promise<void> {
	return insertRow(tx, "verify_invitations", { id, expiresAt }, "REPLACE");
}

export function deleteVerifyInvitation(
	tx: Transaction,
	id: string,
): Promise<void> {
	return deleteRow(tx, "verify_invitations", id);
}

export function listExpiredVerifyInvitations(
	db: Reader,
	now: number,
): Promise<{ id: string }[]> {
	return db.all("SELECT id FROM verify_invitations WHERE expiresAt <= ?", now);
}
