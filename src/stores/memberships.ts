import { deleteRow, insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** The channel between a group's owner and one member. The owner has one for each; a member, one. */
export interface Membership {
	id: string;
	groupId: string;
	peerId: string;
	/** On the owner's phone, once the member has joined: what the group's keys are sealed to. */
	sealingKey: Uint8Array | null;
	/** These order the rosters going one way, and the member's nicknames going the other. */
	toldRevision: number;
	heardRevision: number;
	/** When the member's new nicknames stop counting against them. */
	renamesClearAt: number;
	/** Set once it has ended and only the farewell is still to be delivered. */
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
