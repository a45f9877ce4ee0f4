import { standInAvatar } from "@/src/rules/alias";
import type { GroupState } from "@/src/rules/groups";
import type { Person } from "./contacts";
import { hasRow, insertRow, type Stored, updateRow, withFlags } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface GroupRow {
	/** Also its conversation's id. */
	id: string;
	ownerId: string;
	nonce: Uint8Array;
	title: string;
	state: GroupState;
	/** Of its newest key; each change of members adds one. */
	rank: number;
	/** Until joining, members who are not contacts are only counted. */
	unknownMembers: number;
	/** The owner keeps the group's key here; a member, the seed of the key that it is sealed to. */
	wrappedSecret: Uint8Array | null;
}

export interface Member extends Person {
	nickname: string;
	/** Has not answered yet. Only the owner sees these. */
	invited: boolean;
	/** No longer in the group, and kept so that their messages have a name. */
	gone: boolean;
	mine: boolean;
	isContact: boolean;
	/** By this user, who still recognises them. */
	verified: boolean;
	blocked: boolean;
}

export interface Group
	extends Pick<
		GroupRow,
		"id" | "ownerId" | "title" | "state" | "unknownMembers"
	> {
	members: Member[];
	allVerified: boolean;
}

const MEMBERS = `
	SELECT m.id, m.nickname, m.invited, m.gone, i.id IS NOT NULL AS mine, c.id IS NOT NULL AS isContact, b.id IS NOT NULL AS blocked,
		coalesce(i.nickname, c.label, c.nickname, m.nickname) AS name, coalesce(i.avatar, c.avatar) AS avatar,
		c.verifiedOn IS NOT NULL AND NOT c.revoked AND NOT c.lapsed AND b.id IS NULL AS verified
	FROM members m LEFT JOIN identity i ON i.id = m.id LEFT JOIN contacts c ON c.id = m.id LEFT JOIN blocks b ON b.id = m.id
	WHERE m.groupId = ? ORDER BY m.rowid`;

export async function listPastAndPresent(
	db: Reader,
	groupId: string,
): Promise<Member[]> {
	const rows = await db.all<
		Omit<Stored<Member>, "avatar"> & { avatar: number | null }
	>(MEMBERS, groupId);
	return rows.map((row) => ({
		...withFlags(
			row,
			"invited",
			"gone",
			"mine",
			"isContact",
			"verified",
			"blocked",
		),
		avatar: row.avatar ?? standInAvatar(row.id),
	}));
}

export async function listMembers(
	db: Reader,
	groupId: string,
): Promise<Member[]> {
	return (await listPastAndPresent(db, groupId)).filter(({ gone }) => !gone);
}

export function isMember(
	db: Reader,
	groupId: string,
	id: string,
): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM members WHERE groupId = ? AND id = ? AND invited = 0 AND gone = 0",
		groupId,
		id,
	);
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

/** The groups, not yet ended, that this person is in or invited to. */
export function listGroupsWith(db: Reader, personId: string): Promise<Group[]> {
	return groupsWhere(
		db,
		"SELECT g.id FROM members m JOIN chat_groups g ON g.id = m.groupId WHERE m.id = ? AND m.gone = 0 AND g.state IN ('invited', 'joining', 'active')",
		personId,
	);
}

export function listQueuedIn(
	db: Reader,
	groupId: string,
): Promise<{ id: string }[]> {
	return db.all(
		"SELECT id FROM messages WHERE state = 'queued' AND conversationId = ?",
		groupId,
	);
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

export async function saveMember(
	tx: Transaction,
	groupId: string,
	{ id, nickname }: Pick<Member, "id" | "nickname">,
	invited = false,
): Promise<void> {
	await tx.run(
		`INSERT INTO members (groupId, id, nickname, invited) VALUES (?, ?, ?, ?)
		ON CONFLICT DO UPDATE SET nickname = excluded.nickname, invited = excluded.invited, gone = 0`,
		groupId,
		id,
		nickname,
		Number(invited),
	);
}

/** Resolves with the rank of the oldest key that another member may still be writing under, or null if this is no news. */
export async function noteRankHeard(
	tx: Transaction,
	groupId: string,
	memberId: string,
	rank: number,
): Promise<number | null> {
	const { changes } = await tx.run(
		"UPDATE members SET heardRank = ? WHERE groupId = ? AND id = ? AND heardRank < ?",
		rank,
		groupId,
		memberId,
		rank,
	);
	if (changes === 0) return null;
	const oldest = await tx.get<{ rank: number }>(
		"SELECT min(heardRank) AS rank FROM members WHERE groupId = ? AND invited = 0 AND gone = 0 AND id NOT IN (SELECT id FROM identity)",
		groupId,
	);
	return oldest?.rank ?? null;
}

async function forgetSilentLeavers(
	tx: Transaction,
	groupId: string,
): Promise<void> {
	await tx.run(
		"DELETE FROM members WHERE groupId = ? AND gone = 1 AND id NOT IN (SELECT senderId FROM messages WHERE conversationId = ?)",
		groupId,
		groupId,
	);
}

export async function deleteMember(
	tx: Transaction,
	groupId: string,
	id: string,
): Promise<void> {
	await tx.run(
		"UPDATE members SET gone = 1 WHERE groupId = ? AND id = ?",
		groupId,
		id,
	);
	await forgetSilentLeavers(tx, groupId);
}

export async function replaceMembers(
	tx: Transaction,
	groupId: string,
	members: readonly Pick<Member, "id" | "nickname">[],
): Promise<void> {
	await tx.run("UPDATE members SET gone = 1 WHERE groupId = ?", groupId);
	for (const member of members) await saveMember(tx, groupId, member);
	await forgetSilentLeavers(tx, groupId);
}
