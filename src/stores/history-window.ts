import { type Message, NEWEST_FIRST, selectMessages } from "./messages";
import type { Reader } from "./transaction";

export const HISTORY_PAGE = 25;

/** Where a message sorts. Two messages can share a position, so all three count. */
export type Place = [position: number, senderId: string, sequence: number];

/** After every message, so that a window which ends here takes in new ones. */
export const LIVE_END: Place = [Number.MAX_SAFE_INTEGER, "", 0];

export interface HistoryWindow extends Totals {
	/** Newest first. */
	messages: Message[];
	hasOlder: boolean;
	/** Where the window ends once it has moved a page on; null when nothing is newer. */
	nextEnd: Place | null;
}

/** Of the whole conversation. */
interface Totals {
	unread: number;
	firstUnreadPosition: number | null;
	/** How many messages the user has ever written in it. */
	written: number;
}

export interface Opening {
	/** The message to bring into view; null for the latest. */
	messageId: string | null;
	end: Place;
}

const PLACE = "position, senderId, sequence";

async function pageAfter(
	db: Reader,
	conversationId: string,
	place: Place,
): Promise<Place | null> {
	const newer = await selectMessages(
		db,
		`conversationId = ? AND (${PLACE}) > (?, ?, ?) ORDER BY ${PLACE} LIMIT ?`,
		conversationId,
		...place,
		HISTORY_PAGE + 1,
	);
	if (newer.length === 0) return null;
	const last = newer.length > HISTORY_PAGE && newer[HISTORY_PAGE - 1];
	return last ? placeOf(last) : LIVE_END;
}

export function placeOf({ position, senderId, sequence }: Message): Place {
	return [position, senderId, sequence];
}

/** The `size` messages up to `end`. Its cost does not depend on how far back that is. */
export async function readWindow(
	db: Reader,
	conversationId: string,
	size: number,
	...end: Place
): Promise<HistoryWindow> {
	const messages = await selectMessages(
		db,
		`conversationId = ? AND (${PLACE}) <= (?, ?, ?) ORDER BY ${NEWEST_FIRST} LIMIT ?`,
		conversationId,
		...end,
		size + 1,
	);
	const totals = await db.get<Totals>(
		`SELECT count(*) AS unread, min(position) AS firstUnreadPosition,
			(SELECT sequence FROM conversations WHERE id = ?) AS written
		FROM messages WHERE conversationId = ? AND unread = 1`,
		conversationId,
		conversationId,
	);
	return {
		messages: messages.slice(0, size),
		hasOlder: messages.length > size,
		nextEnd:
			end[0] === LIVE_END[0] ? null : await pageAfter(db, conversationId, end),
		unread: 0,
		firstUnreadPosition: null,
		written: 0,
		...totals,
	};
}

/** At the given message, or else at the first unread one. With neither, at the latest. */
export async function findOpening(
	db: Reader,
	conversationId: string,
	messageId?: string,
): Promise<Opening> {
	const [message] = await (messageId
		? selectMessages(
				db,
				"conversationId = ? AND id = ?",
				conversationId,
				messageId,
			)
		: selectMessages(
				db,
				`conversationId = ? AND unread = 1 ORDER BY ${PLACE} LIMIT 1`,
				conversationId,
			));
	const end =
		message && (await pageAfter(db, conversationId, placeOf(message)));
	return { messageId: message?.id ?? null, end: end ?? LIVE_END };
}
