import { deleteRow, insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** The channel between a group's owner and one member. The owner's phone has one for each member, and a member's phone only its own. */
export interface Membership {
	id: string;
	groupId: string;
	/** The member's mark on the owner's phone, and null on their own. */
	mark: string | null;
	/** The member's public key, which the owner encrypts group keys for. Set only on the owner's phone, once they have joined. */
	sealingKey: Uint8Array | null;
	/** The sealing key of their join, then their signature over it. Null if they joined under 0.1.0. */
	signedKey: Uint8Array | null;
	/** 1 if group keys go to that sealing key although this phone could not check the signature. */
	unchecked: number;
	/** The handover that makes this member the owner, kept until they have it. */
	wrappedHandover: Uint8Array | null;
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

/** On the owner's phone, who is at the other end of each membership, or of one. Empty if their key is not known. */
export function listMembershipPeers(
	db: Reader,
	only?: string,
): Promise<{ id: string; peerId: string }[]> {
	const peers = `SELECT s.id, coalesce(m.id, '') AS peerId FROM memberships s
		LEFT JOIN members m USING (groupId, mark) WHERE s.mark IS NOT NULL`;
	return only ? db.all(`${peers} AND s.id = ?`, only) : db.all(peers);
}

export async function insertMembership(
	tx: Transaction,
	membership: Pick<Membership, "id" | "groupId" | "mark" | "sealingKey"> &
		Partial<Membership>,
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
