import { createContext } from "react";
import { MINUTE } from "@/src/lib/durations";
import type { HistoryWindow } from "@/src/stores/history-window";
import type { Message } from "@/src/stores/messages";
import type { Quote } from "@/src/stores/quotes";

const RUN_GAP = 5 * MINUTE;

/**
 * A message, with the layout that follows from its neighbours. Flat, so that
 * `memo` can compare it.
 */
export interface Line extends Message, Partial<Quote> {
	startsDay: boolean;
	startsUnread: boolean;
	joinsOlder: boolean;
	joinsNewer: boolean;
	latest: boolean;
	found: boolean;
}

/** The message that the history was opened at, and why. */
export interface Anchor {
	id: string;
	kind: "unread" | "found";
}

/** By message id. Rows read their line here, so that a receipt redraws one row and not the list. */
export const LinesContext = createContext<ReadonlyMap<string, Line>>(new Map());

function dayOf({ sentOn }: Message): string {
	return new Date(sentOn).toDateString();
}

export function linesOf(
	{ messages, quotes, hasOlder, nextEnd }: HistoryWindow,
	anchor: Anchor | null,
): Map<string, Line> {
	const marks = (kind: Anchor["kind"], { id }: Message): boolean =>
		anchor?.kind === kind && anchor.id === id;
	const days = messages.map(dayOf);
	const lines = new Map<string, Line>();
	let joinsNewer = false;
	for (const [index, message] of messages.entries()) {
		const older = messages[index + 1];
		const startsDay = older ? days[index] !== days[index + 1] : !hasOlder;
		const startsUnread = marks("unread", message);
		const joinsOlder =
			!startsDay &&
			!startsUnread &&
			older?.senderId === message.senderId &&
			older.state !== "failed" &&
			Math.abs(message.sentOn - older.sentOn) < RUN_GAP;
		lines.set(message.id, {
			...message,
			...quotes[message.id],
			startsDay,
			startsUnread,
			joinsOlder,
			joinsNewer,
			latest: index === 0 && !nextEnd,
			found: marks("found", message),
		});
		joinsNewer = joinsOlder;
	}
	return lines;
}
