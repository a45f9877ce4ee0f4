import { foldForSearch } from "@/src/rules/search";
import { notCleared } from "./cleared-chats";
import { type Conversation, getConversation } from "./conversations";
import { senderNameOf } from "./members";
import { type Message, NEWEST_FIRST } from "./messages";
import { countRows, type Stored, selectValue, withFlags } from "./rows";
import type { Reader } from "./transaction";

export interface ChatSummary
	extends Pick<Conversation, "id" | "kind" | "muted"> {
	name: string;
	/** Null for a group. */
	avatar: number | null;
	verified: boolean;
	/** Why no messages pass in a direct chat, the mode aside; null if they do. */
	closed: "blocked" | "revoked" | "mismatched" | "lapsed" | null;
	unread: number;
	draft: string | null;
	/** The last message; all null in an empty chat. */
	lastType: Message["type"] | null;
	lastBody: string | null;
	lastSentOn: number | null;
	/** Only when the last message is the user's own. */
	lastState: Message["state"] | null;
	/** Only when the last message is by someone else in a group. */
	lastSender: string | null;
}

export interface FoundMessage
	extends Pick<Message, "id" | "type" | "body" | "sentOn">,
		Pick<ChatSummary, "name" | "avatar" | "verified"> {
	conversationId: string;
}

const NAME = "coalesce(c.title, p.label, p.nickname)";

const SUMMARIES = `
	SELECT c.id, c.kind, c.muted, ${NAME} AS name, p.avatar, p.verifiedOn IS NOT NULL AS verified,
		CASE WHEN p.id IN (SELECT id FROM blocks) THEN 'blocked' WHEN p.revoked THEN 'revoked'
			WHEN p.mismatched THEN 'mismatched' WHEN p.lapsed THEN 'lapsed' END AS closed,
		(SELECT count(*) FROM messages WHERE conversationId = c.id AND unread = 1 AND ${notCleared()}) AS unread,
		d.text AS draft, m.type AS lastType, m.body AS lastBody, m.sentOn AS lastSentOn,
		CASE WHEN m.mine THEN m.state END AS lastState,
		CASE WHEN c.kind = 'group' AND NOT m.mine THEN ${senderNameOf("m")} END AS lastSender
	FROM conversations c
	LEFT JOIN contacts p ON p.id = c.id
	LEFT JOIN drafts d ON d.conversationId = c.id
	LEFT JOIN messages m ON m.rowid =
		(SELECT rowid FROM messages WHERE conversationId = c.id AND ${notCleared()} ORDER BY ${NEWEST_FIRST} LIMIT 1)`;

function toSummary(row: Stored<ChatSummary>): ChatSummary {
	return withFlags(row, "muted", "verified");
}

export async function listChats(
	db: Reader,
	limit: number,
): Promise<ChatSummary[]> {
	const rows = await db.all<Stored<ChatSummary>>(
		`${SUMMARIES} WHERE c.activity IS NOT NULL ORDER BY c.activity DESC LIMIT ?`,
		limit,
	);
	return rows.map(toSummary);
}

/** By name or draft. */
export async function searchChats(
	db: Reader,
	typed: string,
	limit: number,
): Promise<ChatSummary[]> {
	const wanted = foldForSearch(typed);
	const named = await db.all<{ id: string; names: string }>(
		`SELECT c.id, concat_ws(' ', c.title, p.label, p.nickname, d.text) AS names
		FROM conversations c LEFT JOIN contacts p ON p.id = c.id LEFT JOIN drafts d ON d.conversationId = c.id
		WHERE c.activity IS NOT NULL`,
	);
	const ids = named
		.filter(({ names }) => foldForSearch(names).includes(wanted))
		.map(({ id }) => id);
	const rows = await db.all<Stored<ChatSummary>>(
		`${SUMMARIES} WHERE c.id IN (SELECT value FROM json_each(?)) ORDER BY c.activity DESC LIMIT ?`,
		JSON.stringify(ids),
		limit,
	);
	return rows.map(toSummary);
}

/** Changes whenever a chat gets a message or is deleted. */
export function getChatActivity(db: Reader): Promise<number | null> {
	return selectValue(db, "SELECT total(activity) FROM conversations");
}

/** The highest rowid of a message under this one. */
export function getRowBefore(
	db: Reader,
	rowid: number,
): Promise<number | null> {
	return selectValue(
		db,
		"SELECT max(rowid) FROM messages WHERE rowid < ?",
		rowid,
	);
}

/** Latest first, among the messages in a range of rowids. */
export async function searchMessages(
	db: Reader,
	typed: string,
	limit: number,
	firstRow = 0,
	lastRow = Number.MAX_SAFE_INTEGER,
): Promise<FoundMessage[]> {
	const rows = await db.all<Stored<FoundMessage>>(
		`SELECT m.id, m.conversationId, m.type, m.body, m.sentOn, ${NAME} AS name, p.avatar,
			p.verifiedOn IS NOT NULL AS verified
		FROM messages m CROSS JOIN conversations c ON c.id = m.conversationId LEFT JOIN contacts p ON p.id = c.id
		WHERE m.rowid BETWEEN ? AND ? AND instr(m.folded, nullif(?, '')) > 0 AND ${notCleared("m")} ORDER BY m.rowid DESC LIMIT ?`,
		firstRow,
		lastRow,
		foldForSearch(typed),
		limit,
	);
	return rows.map((row) => withFlags(row, "verified"));
}

/** For the tab's badge, so muted chats are left out. */
export function countUnread(db: Reader): Promise<number> {
	return countRows(
		db,
		`FROM messages m CROSS JOIN conversations c ON c.id = m.conversationId WHERE m.unread = 1 AND c.muted = 0 AND ${notCleared("m")}`,
	);
}

export type ChatHeading = Pick<Conversation, "id" | "kind" | "title" | "muted">;

/** Only the fields that a new message does not change, so that the chat's header is not redrawn for each one. */
export async function getChatHeading(
	db: Reader,
	id: string,
): Promise<ChatHeading | null> {
	const found = await getConversation(db, id);
	return (
		found && { id, kind: found.kind, title: found.title, muted: found.muted }
	);
}
