import { deleteRow, insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** The channel between a group's owner and one member. The owner's phone has one for each member, and a member's phone only its own. */
export interface Membership {
	id: string;
	groupId: string;
	peerId: string;
	/** The member's public key, which the owner encrypts group keys for. Set only on the owner's phone, once they have joined. */
	sealingKey: Uint8Array | null;
	/** When the token bucket for this member's new nicknames is full again. */
	renamesClearAt: number;
	/** Set once the membership has ended, and is kept only to tell the other phone so. */
	expiresAt: number | null;
}

export function getMembership(
	db: Reader,
	id: string,
): Promise<Membership | undefined> {
	return db.get("SELECT * FROM memberships WHERE id = ?", id);
}

export function listMemberships(
	db: Reader,
	groupId: string,
): Promise<Membership[]> {
	return db.all(
		"SELECT * FROM memberships WHERE groupId = ? AND expiresAt IS NULL",
		groupId,
	);
}

export function listMembershipPeers(
	db: Reader,
): Promise<Pick<Membership, "id" | "peerId">[]> {
	return db.all("SELECT id, peerId FROM memberships");
}

export async function insertMembership(
	tx: Transaction,
	membership: Pick<Membership, "id" | "groupId" | "peerId">,
): Promise<void> {
	await insertRow(tx, "memberships", membership);
}

export function updateMembership(
	tx: Transaction,
	id: string,
	change: Partial<Membership>,
): Promise<void> {
	return updateRow(tx, "memberships", id, change);
}

export function deleteMembership(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "memberships", id);
}
