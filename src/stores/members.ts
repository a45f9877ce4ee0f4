// A group's members as screens show them. seats.ts has what the engine keeps about each.
import { standInAvatar } from "@/src/rules/alias";
import { unnamedMember } from "@/src/text/groups";
import type { Person } from "./contacts";
import { hasRow, type Stored, selectValue, withFlags } from "./rows";
import type { Reader } from "./transaction";

/** A member who is no contact, and whose phone has not introduced itself to this one. */
export interface UnnamedMember {
	mark: string;
	/** Has not answered the invitation yet. */
	invited: boolean;
}

export interface Member extends Person, UnnamedMember {
	nickname: string;
	/** No longer in the group, and kept so that their messages have a name. */
	gone: boolean;
	mine: boolean;
	isContact: boolean;
	/** The user has verified them, and still recognises them. */
	verified: boolean;
	blocked: boolean;
	/** The marks of those whom they must verify before the group works for them. Only the owner is told. */
	mustVerify: string[];
}

export const MEMBER_STANDING = `i.id IS NOT NULL AS mine, b.id IS NOT NULL AS blocked,
	coalesce(i.nickname, c.label, c.nickname, m.nickname) AS name, coalesce(i.avatar, c.avatar) AS avatar,
	c.verifiedOn IS NOT NULL AND NOT c.revoked AND NOT c.lapsed AND b.id IS NULL AS verified
	FROM members m LEFT JOIN identity i ON i.id = m.id LEFT JOIN contacts c ON c.id = m.id LEFT JOIN blocks b ON b.id = m.id`;

/** SQL for the name of a group message's sender, where `message` is what the query calls its row. */
export function senderNameOf(message: string): string {
	return `(SELECT nullif(coalesce(contacts.label, contacts.nickname, members.nickname), '')
		FROM members LEFT JOIN contacts ON contacts.id = members.id
		WHERE members.groupId = ${message}.conversationId AND members.id = ${message}.senderId)`;
}

export function getGroupSenderName(
	db: Reader,
	messageId: string,
): Promise<string | null> {
	return selectValue(
		db,
		`SELECT ${senderNameOf("m")} FROM messages m WHERE m.id = ?`,
		messageId,
	);
}

export async function listPastAndPresent(
	db: Reader,
	groupId: string,
): Promise<Member[]> {
	const rows = await db.all<
		Omit<Stored<Member>, "avatar" | "mustVerify"> & {
			avatar: number | null;
			mustVerify: string;
		}
	>(
		`SELECT m.id, m.mark, m.nickname, m.mustVerify, m.state = 'invited' AS invited, m.state = 'gone' AS gone,
		c.id IS NOT NULL AS isContact, ${MEMBER_STANDING} WHERE m.groupId = ? AND m.id IS NOT NULL ORDER BY m.rowid`,
		groupId,
	);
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
		name: row.name || unnamedMember(),
		avatar: row.avatar ?? standInAvatar(row.id),
		mustVerify: JSON.parse(row.mustVerify),
	}));
}

export async function listMembers(
	db: Reader,
	groupId: string,
): Promise<Member[]> {
	return (await listPastAndPresent(db, groupId)).filter(({ gone }) => !gone);
}

export async function listUnnamedMembers(
	db: Reader,
	groupId: string,
): Promise<UnnamedMember[]> {
	const rows = await db.all<Stored<UnnamedMember>>(
		"SELECT mark, state = 'invited' AS invited FROM members WHERE groupId = ? AND +id IS NULL AND state <> 'gone' ORDER BY rowid",
		groupId,
	);
	return rows.map((row) => withFlags(row, "invited"));
}

/** Counts only those who have joined. One query, as a change of mode asks it of every group. */
export function hasUnverifiedMember(
	db: Reader,
	groupId: string,
): Promise<boolean> {
	return hasRow(
		db,
		`SELECT 1 FROM (SELECT ${MEMBER_STANDING} WHERE m.groupId = ? AND m.state = 'joined') WHERE NOT mine AND NOT verified`,
		groupId,
	);
}
