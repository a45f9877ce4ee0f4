// Each group message as its author signed it, so that this phone can pass it to a member who lacks it.
import { channelOf } from "@/src/protocol/channels";
import type { Run } from "@/src/rules/runs";
import { notCleared } from "./cleared-chats";
import type { MessageRow } from "./messages";
import {
	insertRow,
	type Stored,
	selectValue,
	updateRow,
	withFlags,
} from "./rows";
import type { SeatKey } from "./seats";
import type { Reader, Transaction } from "./transaction";
import type { Transfer } from "./transfers";

interface SignedMessage extends SeatKey {
	id: string;
	sequence: number;
	position: number;
	envelope: Uint8Array;
	/** The marks of the only members to whom it may be passed. Null for everyone whom it was for. */
	readers: string[] | null;
}

export type Forwardable = Pick<SignedMessage, "sequence" | "envelope"> &
	Pick<MessageRow, "writtenAt">;

export function saveSignedMessage(
	tx: Transaction,
	{ readers, ...message }: SignedMessage,
): Promise<void> {
	const row = {
		...message,
		readers: readers?.join() ?? null,
	};
	return insertRow(tx, "group_messages", row, "REPLACE");
}

/** The sequence number of an author's first message at or after a position, among those on this phone. */
export function firstSequenceFrom(
	db: Reader,
	author: SeatKey,
	position: number,
): Promise<number | null> {
	return selectValue(
		db,
		"SELECT sequence FROM group_messages WHERE groupId = ? AND mark = ? AND position >= ? ORDER BY position LIMIT 1",
		author.groupId,
		author.mark,
		position,
	);
}

export interface Clearance {
	/** The earliest position that the reader may have. */
	from: number;
	/** The reader's mark, or null to disregard each message's list of readers. */
	reader: string | null;
}

const SHOWN = `FROM group_messages g JOIN messages ON messages.id = g.id
	WHERE g.groupId = ? AND g.mark = ? AND ${notCleared()}`;

const CANCELLED = `EXISTS (SELECT 1 FROM attachments a JOIN transfers t ON t.id = a.transferId
	WHERE a.id = g.id AND t.failure = 'withdrawn')`;

export function listForwardable(
	db: Reader,
	author: SeatKey,
	run: Run,
	{ from, reader }: Clearance,
	limit: number,
): Promise<Forwardable[]> {
	return db.all(
		`SELECT g.sequence, g.envelope, writtenAt ${SHOWN} AND g.sequence BETWEEN ? AND ?
		AND +g.position >= ? AND coalesce(instr(g.readers, ?), TRUE) AND NOT ${CANCELLED}
		ORDER BY g.sequence LIMIT ?`,
		author.groupId,
		author.mark,
		...run,
		from,
		reader,
		limit,
	);
}

/** The sequence numbers, among these, of the user's messages that are neither deleted nor cancelled. */
export async function listOwnKept(
	db: Reader,
	groupId: string,
	runs: readonly Run[],
): Promise<number[]> {
	// No group message is ever "read". Saying so lets SQLite use messages_not_read.
	const rows = await db.all<{ sequence: number }>(
		`SELECT sequence FROM json_each(?) run CROSS JOIN messages
		ON conversationId = ? AND sequence BETWEEN run.value ->> 0 AND run.value ->> 1
		WHERE mine = 1 AND state <> 'read' AND failure IS NOT 'withdrawn' AND ${notCleared()}`,
		JSON.stringify(runs),
		groupId,
	);
	return rows.map(({ sequence }) => sequence);
}

/** Where an author's next message after this sequence number stands in the chat. */
export function findMessageAfter(
	db: Reader,
	author: SeatKey,
	sequence: number,
): Promise<Pick<MessageRow, "position" | "sentOn"> | undefined> {
	return db.get(
		`SELECT messages.position, sentOn ${SHOWN} AND g.sequence > ? ORDER BY g.sequence LIMIT 1`,
		author.groupId,
		author.mark,
		sequence,
	);
}

export function markFileWanted(
	tx: Transaction,
	messageId: string,
): Promise<void> {
	return updateRow(tx, "group_messages", messageId, { fileWanted: true });
}

interface IncompleteFile extends Pick<Transfer, "pieces"> {
	mark: string;
	sequence: number;
	/** No phone on the way had the rest, so the members are asked for it. */
	wanted: boolean;
}

/** Others' files in a group that are not whole on this phone, newest first. */
export async function listIncompleteFiles(
	db: Reader,
	groupId: string,
): Promise<IncompleteFile[]> {
	const rows = await db.all<Stored<IncompleteFile>>(
		`SELECT g.mark, g.sequence, t.pieces, coalesce(t.failure = 'expired', g.fileWanted) AS wanted
		FROM transfers t CROSS JOIN attachments a ON a.transferId = t.id CROSS JOIN group_messages g ON g.id = a.id
		WHERE t.status <> 'done' AND +t.scope = ? ORDER BY g.position DESC`,
		groupId,
	);
	return rows.map((row) => withFlags(row, "wanted"));
}

/** Rewrites or moves a line that `addEvent` made. */
export function updateEvent(
	tx: Transaction,
	id: string,
	change: Partial<
		Pick<MessageRow, "body" | "position" | "sequence" | "sentOn">
	>,
): Promise<void> {
	return updateRow(tx, "messages", id, change);
}

export function listFillChannels(
	db: Reader,
	groupId: string,
): Promise<{ channel: string }[]> {
	const start = channelOf("fill", groupId);
	return db.all(
		"SELECT DISTINCT channel FROM channel_keys WHERE channel BETWEEN ? AND ?",
		start,
		`${start}~`,
	);
}
