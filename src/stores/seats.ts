import type { SqlValue } from "@/src/platform/types";
import type { RosterEntry } from "@/src/rules/groups";
import type { Run } from "@/src/rules/runs";
import type { PieceSet } from "@/src/rules/transfers";
import { MEMBER_STANDING, type Member } from "./members";
import { countRows, insertRow, type Stored, withFlags } from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Authors are named by their marks. */
export interface Lacking {
	messages: [author: string, runs: Run[]][];
	files: [author: string, sequence: number, has: PieceSet][];
}

/** These columns hold JSON. */
interface SeatLists extends Pick<Member, "mustVerify"> {
	/** The user's messages that they have. */
	confirmed: Run[];
	/** What they asked for, less what some member has sent them since. */
	lacking: Lacking;
	/** Their messages that they deleted or cancelled before anyone confirmed them. */
	dropped: Run[];
	/** The lines in the chat that stand for their missing messages. */
	gapLines: [first: number, last: number, eventId: string][];
}

interface SeatValues extends RosterEntry {
	/** Their key. Null until they are recognised as a contact, or something signed by them arrives. */
	id: string | null;
	nickname: string;
	/** Messages from this position on are for them. */
	readsFrom: number;
	/** The first of the user's messages that is for them. */
	firstForThem: number;
	/** The first of their messages that is for the user. Null until they have said. */
	firstForUs: number | null;
	/** How many messages they say that they have written. */
	written: number;
	/** The highest of their sequence numbers that any member has. */
	heardOf: number;
	/** When their newest status was sent, on the lifetime counter. */
	heardAt: number | null;
	statusRevision: number;
	pauseRevision: number;
	/** The line that says that someone joined, until their name is known. */
	joinLineId: string | null;
}

export interface SeatKey {
	groupId: string;
	mark: string;
}

/** One person's place in a group, and what this phone and theirs have had from each other there. */
export interface Seat
	extends SeatKey,
		SeatValues,
		SeatLists,
		Pick<Member, "mine" | "verified" | "blocked"> {
	/** Empty until it is known. */
	name: string;
	avatar: number | null;
}

export type SeatChange = Partial<SeatValues & SeatLists>;

type SeatRow = Stored<Omit<Seat, keyof SeatLists>> &
	Record<keyof SeatLists, string>;

const SEATS = `SELECT m.*, ${MEMBER_STANDING} WHERE m.groupId = ?`;

function toSeat(row: SeatRow): Seat {
	return {
		...withFlags(row, "mine", "verified", "blocked"),
		mustVerify: JSON.parse(row.mustVerify),
		confirmed: JSON.parse(row.confirmed),
		lacking: JSON.parse(row.lacking),
		dropped: JSON.parse(row.dropped),
		gapLines: JSON.parse(row.gapLines),
	};
}

/** Includes the user's own seat, and those of former members. */
export async function listSeats(db: Reader, groupId: string): Promise<Seat[]> {
	const rows = await db.all<SeatRow>(`${SEATS} ORDER BY m.rowid`, groupId);
	return rows.map(toSeat);
}

/** Everyone else who is in the group or invited to it. */
export async function listOthers(db: Reader, groupId: string): Promise<Seat[]> {
	return (await listSeats(db, groupId)).filter(
		({ mine, state }) => !mine && state !== "gone",
	);
}

export async function getSeat(
	db: Reader,
	{ groupId, mark }: SeatKey,
): Promise<Seat | null> {
	const row = await db.get<SeatRow>(`${SEATS} AND m.mark = ?`, groupId, mark);
	return row ? toSeat(row) : null;
}

export function countJoined(db: Reader, groupId: string): Promise<number> {
	return countRows(
		db,
		"FROM members WHERE groupId = ? AND state = 'joined'",
		groupId,
	);
}

export function listUnnamedSeats(db: Reader): Promise<SeatKey[]> {
	return db.all("SELECT groupId, mark FROM members WHERE id IS NULL");
}

/** Changes a seat, adding it first if there is none. */
export async function saveSeat(
	tx: Transaction,
	{ groupId, mark }: SeatKey,
	change: SeatChange,
): Promise<void> {
	await insertRow(tx, "members", { groupId, mark }, "IGNORE");
	await updateSeat(tx, { groupId, mark }, change);
}

export async function updateSeat(
	tx: Transaction,
	{ groupId, mark }: SeatKey,
	change: SeatChange,
): Promise<void> {
	await tx.run(
		`UPDATE members SET ${Object.keys(change).map((column) => `${column} = ?`)} WHERE groupId = ? AND mark = ?`,
		...Object.values(change).map(
			(value): SqlValue =>
				value !== null && typeof value === "object"
					? JSON.stringify(value)
					: value,
		),
		groupId,
		mark,
	);
}

/** Deletes the former members of whom no message has come or can come, and who are owed no farewell. */
export async function forgetSilentLeavers(
	tx: Transaction,
	groupId: string,
): Promise<void> {
	await tx.run(
		`DELETE FROM members WHERE groupId = ? AND state = 'gone' AND lastSequence = 0
		AND NOT EXISTS (SELECT 1 FROM seen_runs WHERE conversationId = groupId AND senderId = members.id)
		AND NOT EXISTS (SELECT 1 FROM memberships s WHERE s.groupId = members.groupId AND s.mark = members.mark)`,
		groupId,
	);
}

/** 0.1.0 had no marks, so its migration leaves each person's key in their place. */
export function listUnmarked(db: Reader): Promise<SeatKey[]> {
	return db.all(
		`SELECT groupId, mark FROM members WHERE mark = id
		UNION SELECT groupId, mark FROM memberships WHERE length(mark) = 64`,
	);
}

export async function replaceMark(
	tx: Transaction,
	{ groupId, mark }: SeatKey,
	newMark: string,
): Promise<void> {
	for (const table of ["members", "memberships"])
		await tx.run(
			`UPDATE ${table} SET mark = ? WHERE groupId = ? AND mark = ?`,
			newMark,
			groupId,
			mark,
		);
}
