import type { GroupState } from "@/src/rules/groups";
import { listMembers, type Member } from "./members";
import { insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface GroupRow {
	/** Also its conversation's id. */
	id: string;
	ownerId: string;
	nonce: Uint8Array;
	title: string;
	state: GroupState;
	/** The rank of the group's newest key. Each change of members adds one. */
	rank: number;
	/** How many members are not the user's contacts. An invitee learns only this number, and their names on joining. */
	unknownMembers: number;
	/** On the owner's phone, the group's key. On a member's, the seed of the key pair that the owner encrypts group keys for. */
	wrappedSecret: Uint8Array | null;
}

export interface Group
	extends Pick<
		GroupRow,
		"id" | "ownerId" | "title" | "state" | "unknownMembers"
	> {
	members: Member[];
	allVerified: boolean;
}

export function getGroupRow(
	db: Reader,
	id: string,
): Promise<GroupRow | undefined> {
	return db.get("SELECT * FROM chat_groups WHERE id = ?", id);
}

export async function getGroup(db: Reader, id: string): Promise<Group | null> {
	const row = await getGroupRow(db, id);
	if (!row) return null;
	const { ownerId, title, state, unknownMembers } = row;
	const members = await listMembers(db, id);
	const allVerified =
		unknownMembers === 0 &&
		members.every(({ mine, invited, verified }) => mine || invited || verified);
	return { id, ownerId, title, state, unknownMembers, members, allVerified };
}

async function groupsWhere(
	db: Reader,
	sql: string,
	value: string,
): Promise<Group[]> {
	const groups: Group[] = [];
	for (const { id } of await db.all<{ id: string }>(sql, value)) {
		const group = await getGroup(db, id);
		if (group) groups.push(group);
	}
	return groups;
}

export function listGroupInvitations(db: Reader): Promise<Group[]> {
	return groupsWhere(
		db,
		"SELECT id FROM chat_groups WHERE state = ? ORDER BY rowid DESC",
		"invited",
	);
}

const GROUPS_WITH = `SELECT g.* FROM members m JOIN chat_groups g ON g.id = m.groupId
	WHERE m.id = ? AND m.gone = 0 AND g.state IN ('invited', 'joining', 'active')`;

/** The groups, not yet ended, that this person is in or invited to. */
export function listGroupsWith(db: Reader, personId: string): Promise<Group[]> {
	return groupsWhere(db, GROUPS_WITH, personId);
}

/** The same groups without their members, which are slow to read. */
export function listGroupRowsWith(
	db: Reader,
	personId: string,
): Promise<GroupRow[]> {
	return db.all(GROUPS_WITH, personId);
}

export async function saveGroup(
	tx: Transaction,
	group: GroupRow,
): Promise<void> {
	await insertRow(tx, "chat_groups", group, "REPLACE");
}

export function updateGroup(
	tx: Transaction,
	id: string,
	change: Partial<GroupRow>,
): Promise<void> {
	return updateRow(tx, "chat_groups", id, change);
}
