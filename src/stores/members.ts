import { standInAvatar } from "@/src/rules/alias";
import type { Person } from "./contacts";
import { hasRow, type Stored, withFlags } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface Member extends Person {
	nickname: string;
	/** Has not answered yet. Only the owner sees these. */
	invited: boolean;
	/** No longer in the group, and kept so that their messages have a name. */
	gone: boolean;
	mine: boolean;
	isContact: boolean;
	/** The user has verified them, and still recognises them. */
	verified: boolean;
	blocked: boolean;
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

/** Records that a member has used the key of this rank. Returns the lowest rank that any member may still use, or null if nothing changed. */
export async function noteRankHeard(
	tx: Transaction,
	groupId: string,
	memberId: string,
	rank: number,
): Promise<number | null> {
	const { changes } = await tx.runNow(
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
