import { notCleared } from "./cleared-chats";
import { type Message, NEWEST_FIRST, selectMessages } from "./messages";
import { getQuotes, type Quote } from "./quotes";
import type { Reader } from "./transaction";

export const HISTORY_PAGE = 25;

/** Where a message sorts. Two messages can share a position, so all three count. */
export type SortKey = [position: number, senderId: string, sequence: number];

/** Sorts after every message, so a window that ends here includes new messages as they arrive. */
export const LIVE_END: SortKey = [Number.MAX_SAFE_INTEGER, "", 0];

export interface HistoryWindow extends Totals {
	/** Newest first. */
	messages: Message[];
	/** By the id of the reply. */
	quotes: Record<string, Quote>;
	hasOlder: boolean;
	/** The `end` to ask for to slide one page towards newer messages; null when there are none. */
	nextEnd: SortKey | null;
}

/** Counts for the whole conversation, not only the window. */
interface Totals {
	unread: number;
	firstUnreadPosition: number | null;
	/** How many messages the user has ever written in it. */
	written: number;
}

export interface HistoryStart {
	/** The message to bring into view; null for the latest. */
	messageId: string | null;
	end: SortKey;
}

const SORT_KEY = "position, senderId, sequence";

async function pageAfter(
	db: Reader,
	conversationId: string,
	place: SortKey,
): Promise<SortKey | null> {
	const newer = await selectMessages(
		db,
		`conversationId = ? AND (${SORT_KEY}) > (?, ?, ?) ORDER BY ${SORT_KEY} LIMIT ?`,
		conversationId,
		...place,
		HISTORY_PAGE + 1,
	);
	if (newer.length === 0) return null;
	const last = newer.length > HISTORY_PAGE && newer[HISTORY_PAGE - 1];
	return last ? sortKeyOf(last) : LIVE_END;
}

export function sortKeyOf({ position, senderId, sequence }: Message): SortKey {
	return [position, senderId, sequence];
}

/** The `size` messages up to `end`. Its cost does not depend on how far back that is. */
export async function readWindow(
	db: Reader,
	conversationId: string,
	size: number,
	...end: SortKey
): Promise<HistoryWindow> {
	const messages = await selectMessages(
		db,
		`conversationId = ? AND (${SORT_KEY}) <= (?, ?, ?) ORDER BY ${NEWEST_FIRST} LIMIT ?`,
		conversationId,
		...end,
		size + 1,
	);
	const totals = await db.get<Totals>(
		`SELECT count(*) AS unread, min(position) AS firstUnreadPosition,
			(SELECT sequence FROM conversations WHERE id = ?) AS written
		FROM messages WHERE conversationId = ? AND unread = 1 AND ${notCleared()}`,
		conversationId,
		conversationId,
	);
	return {
		messages: messages.slice(0, size),
		quotes: await getQuotes(db, messages),
		hasOlder: messages.length > size,
		nextEnd:
			end[0] === LIVE_END[0] ? null : await pageAfter(db, conversationId, end),
		unread: 0,
		firstUnreadPosition: null,
		written: 0,
		...totals,
	};
}

/** Where a chat opens: at the given message, or else at the first unread one, or else at the latest. */
export async function findHistoryStart(
	db: Reader,
	conversationId: string,
	messageId?: string,
): Promise<HistoryStart> {
	const [message] = await (messageId
		? selectMessages(
				db,
				"conversationId = ? AND id = ?",
				conversationId,
				messageId,
			)
		: selectMessages(
				db,
				`conversationId = ? AND unread = 1 ORDER BY ${SORT_KEY} LIMIT 1`,
				conversationId,
			));
	const end =
		message && (await pageAfter(db, conversationId, sortKeyOf(message)));
	return { messageId: message?.id ?? null, end: end ?? LIVE_END };
}
