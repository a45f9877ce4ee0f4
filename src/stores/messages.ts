import type { SqlValue } from "@/src/platform/types";
import type { MessageType } from "@/src/protocol/payloads/messages";
import { foldForSearch } from "@/src/rules/search";
import { pruneAttachments } from "./attachments";
import { notCleared } from "./cleared-chats";
import {
	deleteRow,
	hasRow,
	insertRow,
	type Stored,
	updateRow,
	withFlags,
} from "./rows";
import type { Reader, Transaction } from "./transaction";
import type { TransferFailure } from "./transfers";

export type MessageState =
	"queued" | "relayed" | "delivered" | "read" | "failed";

/** `permission`: Bluetooth was not allowed. `expired`: no receipt came in time. `recognition`: recognition ended first. */
export type MessageFailure =
	"permission" | "expired" | "recognition" | TransferFailure;

export interface Message {
	id: string;
	conversationId: string;
	senderId: string;
	mine: boolean;
	sequence: number;
	position: number;
	/**
	 * An event is a line that this phone writes for itself, and is never sent.
	 * An unknown message is of a later release's type, and its detail is its whole record.
	 */
	type: MessageType | "event" | "unknown";
	body: string;
	state: MessageState;
	failure: MessageFailure | null;
	unread: boolean;
	/** When it was written, by this phone's clock. */
	sentOn: number;
}

export interface MessageRow extends Message {
	writtenAt: number;
	detail: Uint8Array | null;
	signature: Uint8Array | null;
}

export const NEWEST_FIRST = "position DESC, senderId DESC, sequence DESC";

/** `clauses` is the SQL after WHERE. It must never contain user input. */
export async function selectMessages(
	db: Reader,
	clauses: string,
	...params: SqlValue[]
): Promise<Message[]> {
	const rows = await db.all<Stored<Message>>(
		`SELECT id, conversationId, senderId, mine, sequence, position, type, body, state, failure, unread, sentOn
		FROM messages WHERE ${notCleared()} AND ${clauses}`,
		...params,
	);
	return rows.map((row) => withFlags(row, "mine", "unread"));
}

/** Newest first. */
export function listMessages(
	db: Reader,
	conversationId: string,
	limit: number,
): Promise<Message[]> {
	return selectMessages(
		db,
		`conversationId = ? ORDER BY ${NEWEST_FIRST} LIMIT ?`,
		conversationId,
		limit,
	);
}

export async function getMessage(
	db: Reader,
	id: string,
): Promise<MessageRow | null> {
	const row = await db.get<Stored<MessageRow>>(
		`SELECT * FROM messages WHERE id = ? AND ${notCleared()}`,
		id,
	);
	return row ? withFlags(row, "mine", "unread") : null;
}

export async function insertMessage(
	tx: Transaction,
	message: MessageRow,
): Promise<void> {
	await insertRow(tx, "messages", {
		...message,
		folded: message.type === "event" ? "" : foldForSearch(message.body),
	});
}

/** The states that each one may replace: a late receipt upgrades, and nothing downgrades. */
const REPLACES = {
	relayed: "'queued'",
	failed: "'queued', 'relayed'",
	delivered: "'queued', 'relayed', 'failed'",
};

export async function advanceMessage(
	tx: Transaction,
	id: string,
	state: keyof typeof REPLACES,
	failure: MessageFailure | null = null,
): Promise<void> {
	await tx.run(
		`UPDATE messages SET state = ?, failure = ? WHERE id = ? AND state IN (${REPLACES[state]})`,
		state,
		failure,
		id,
	);
}

export function requeueMessage(tx: Transaction, id: string): Promise<void> {
	return updateRow(tx, "messages", id, {
		state: "queued",
		failure: null,
		failureDismissed: false,
	});
}

export function markUnread(tx: Transaction, id: string): Promise<void> {
	return updateRow(tx, "messages", id, { unread: true });
}

export async function markReadByThem(
	tx: Transaction,
	conversationId: string,
	first: number,
	last: number,
): Promise<void> {
	await tx.run(
		"UPDATE messages SET state = 'read', failure = NULL WHERE conversationId = ? AND sequence BETWEEN ? AND ? AND mine = 1 AND state <> 'read'",
		conversationId,
		first,
		last,
	);
}

/** Marks the oldest unread messages as read, of the given ones or of all. Returns them by sequence number. */
export async function clearUnread(
	tx: Transaction,
	conversationId: string,
	limit: number,
	ids?: readonly string[],
): Promise<Pick<Message, "sequence" | "type">[]> {
	const rows = await tx.all<
		Pick<Message, "sequence" | "type"> & { rowid: number }
	>(
		`SELECT rowid, sequence, type FROM messages WHERE conversationId = ? AND unread = 1 AND ${notCleared()}
		${ids ? "AND id IN (SELECT value FROM json_each(?))" : ""} ORDER BY position LIMIT ${limit}`,
		conversationId,
		...(ids ? [JSON.stringify(ids)] : []),
	);
	if (rows.length > 0)
		await tx.run(
			"UPDATE messages SET unread = ? WHERE rowid IN (SELECT value FROM json_each(?))",
			0,
			JSON.stringify(rows.map(({ rowid }) => rowid)),
		);
	return rows.sort((a, b) => a.sequence - b.sequence);
}

/** The sequence numbers of the received messages that were read, among the chat's newest, in order. */
export async function listLatelyRead(
	db: Reader,
	conversationId: string,
	newest: number,
): Promise<number[]> {
	return (await listMessages(db, conversationId, newest))
		.filter(
			({ senderId, unread, type }) =>
				senderId === conversationId && !unread && type !== "unknown",
		)
		.map(({ sequence }) => sequence)
		.sort((a, b) => a - b);
}

const RECENT_MESSAGES = 20;

/** Whether one of the chat's last messages, events aside, was written at or after `since`. */
export function hasMessageSince(
	db: Reader,
	conversationId: string,
	since: number,
): Promise<boolean> {
	return hasRow(
		db,
		`SELECT 1 FROM (SELECT writtenAt FROM messages WHERE conversationId = ? AND type <> 'event' AND ${notCleared()}
		ORDER BY position DESC LIMIT ${RECENT_MESSAGES}) WHERE writtenAt >= ?`,
		conversationId,
		since,
	);
}

export function listQueued(db: Reader): Promise<Pick<Message, "id">[]> {
	return db.all("SELECT id FROM messages WHERE state = 'queued'");
}

export function listQueuedIn(
	db: Reader,
	conversationId: string,
): Promise<{ id: string }[]> {
	return db.all(
		"SELECT id FROM messages WHERE state = 'queued' AND conversationId = ?",
		conversationId,
	);
}

/** The user's messages that the outbox still holds, whole ("ID") or in pieces ("ID/3"), under `refPrefix`. */
export function listStillSending(
	db: Reader,
	conversationId: string,
	refPrefix: string,
): Promise<Pick<Message, "id">[]> {
	return db.all(
		`SELECT id FROM messages m WHERE conversationId = ? AND mine = 1 AND state <> 'read'
		AND EXISTS (SELECT 1 FROM outbox WHERE ref BETWEEN ? || m.id AND ? || m.id || '/~')`,
		conversationId,
		refPrefix,
		refPrefix,
	);
}

export async function deleteMessageRow(
	tx: Transaction,
	id: string,
): Promise<void> {
	await deleteRow(tx, "messages", id);
	await pruneAttachments(tx, [id]);
}
