import type { GroupState } from "@/src/rules/groups";
import {
	listMembers,
	listUnnamedMembers,
	type Member,
	type UnnamedMember,
} from "./members";
import { insertRow, selectValue, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export interface GroupRow {
	/** Also its conversation's id. */
	id: string;
	ownerId: string;
	title: string;
	state: GroupState;
	/** The rank of the group's newest key. It goes up whenever someone joins or goes. */
	rank: number;
	/** On the owner's phone, the group's key. On a member's, the seed of the key pair that the owner encrypts group keys for. */
	wrappedSecret: Uint8Array | null;
	/** The newest roster's position on the conversation's clock. */
	rosterAt: number;
	/** Someone who is not in the roster yet gets no message from before this position, whatever the owner says. */
	newcomersFrom: number;
	/** The signed changes of owner, as `storedHandovers`. */
	handovers: Uint8Array | null;
	/** Those of the newest roster, as `storedUncheckedJoins`. */
	uncheckedJoins: Uint8Array | null;
	/** What the owner was last told about a pause on this phone. Null if it may not have arrived. */
	pauseTold: string | null;
}

type NewGroup = Pick<GroupRow, "id" | "ownerId" | "title" | "state">;

export interface Group extends NewGroup {
	members: Member[];
	unnamed: UnnamedMember[];
	/** The marks of the members whom the user has not verified. Until the user accepts, other invitees count too. */
	unverified: string[];
	allVerified: boolean;
}

export function getGroupRow(
	db: Reader,
	id: string,
): Promise<GroupRow | undefined> {
	return db.get("SELECT * FROM chat_groups WHERE id = ?", id);
}

export async function getGroup(db: Reader, id: string): Promise<Group | null> {
	const row = await db.get<NewGroup>(
		"SELECT id, ownerId, title, state FROM chat_groups WHERE id = ?",
		id,
	);
	if (!row) return null;
	const members = await listMembers(db, id);
	const unnamed = await listUnnamedMembers(db, id);
	const unverified = [
		...members.filter(({ mine, verified }) => !mine && !verified),
		...unnamed,
	]
		.filter(({ invited }) => !invited || row.state === "invited")
		.map(({ mark }) => mark);
	const allVerified = unverified.length === 0;
	return { ...row, members, unnamed, unverified, allVerified };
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

const GROUPS_WITH = `FROM members m JOIN chat_groups g ON g.id = m.groupId
	WHERE m.id = ? AND m.state <> 'gone' AND g.state IN ('invited', 'joining', 'active')`;

/** The groups, not yet ended, that this person is in or invited to. */
export function listGroupsWith(db: Reader, personId: string): Promise<Group[]> {
	return groupsWhere(db, `SELECT g.id ${GROUPS_WITH}`, personId);
}

/** The same groups without their members, which are slow to read. */
export function listGroupRowsWith(
	db: Reader,
	personId: string,
): Promise<GroupRow[]> {
	return db.all(`SELECT g.* ${GROUPS_WITH}`, personId);
}

/** Adds a group, or starts one again that had ended on this phone. */
export async function saveGroup(
	tx: Transaction,
	group: NewGroup,
): Promise<void> {
	await insertRow(tx, "chat_groups", { ...group, rank: 0 }, "IGNORE");
	await updateGroup(tx, group.id, { ...group, rank: 0, pauseTold: "" });
}

export function updateGroup(
	tx: Transaction,
	id: string,
	change: Partial<GroupRow>,
): Promise<void> {
	return updateRow(tx, "chat_groups", id, change);
}

/** Orders what this phone says about itself in a group. It carries on if the user leaves and comes back. */
export async function nextGroupRevision(
	tx: Transaction,
	id: string,
): Promise<number> {
	await tx.run(
		"UPDATE chat_groups SET revision = revision + 1 WHERE id = ?",
		id,
	);
	const sql = "SELECT revision FROM chat_groups WHERE id = ?";
	return (await selectValue<number>(tx, sql, id)) ?? 1;
}
