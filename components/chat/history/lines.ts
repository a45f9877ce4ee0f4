import { createContext } from "react";
import { MINUTE } from "@/src/rules/durations";
import type { HistoryWindow } from "@/src/stores/history-window";
import type { Message } from "@/src/stores/messages";

const RUN_GAP = 5 * MINUTE;

/** A message, and what its neighbours mean for how it is drawn. Flat, so that `memo` can compare it. */
export interface Line extends Message {
	startsDay: boolean;
	startsUnread: boolean;
	joinsOlder: boolean;
	joinsNewer: boolean;
	latest: boolean;
	found: boolean;
}

/** The message that the history was opened at, and why. */
export interface Landmark {
	id: string;
	kind: "unread" | "found";
}

/** A row's line, given the last message that the user composed. It is the same object until it changes. */
type LineReader = (key: string, composed: Message | null) => Line | undefined;

/** Rows read their line here, so that a receipt redraws one row and not the list. */
export const LinesContext = createContext<LineReader>(() => undefined);

function ownKey(sequence: number): string {
	return `own-${sequence}`;
}

function keyOf({ id, mine, sequence }: Message): string {
	return mine ? ownKey(sequence) : id;
}

/** Newest first. An empty row awaits the user's next message, so that its bubble need not wait for the list. */
export function rowKeysOf({
	messages,
	nextEnd,
	written,
}: HistoryWindow): string[] {
	const keys = messages.map(keyOf);
	const next = ownKey(written + 1);
	return nextEnd || keys.includes(next) ? keys : [next, ...keys];
}

function dayOf({ sentOn }: Message): string {
	return new Date(sentOn).toDateString();
}

function linesOf(
	{ messages, hasOlder, nextEnd }: HistoryWindow,
	landmark: Landmark | null,
): Map<string, Line> {
	const marks = (kind: Landmark["kind"], { id }: Message): boolean =>
		landmark?.kind === kind && landmark.id === id;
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
		lines.set(keyOf(message), {
			...message,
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

/** Adds the user's next message once it is on disk, as reading it back would wait behind the radio's queries. */
export function readerOf(
	conversationId: string,
	stored: HistoryWindow,
	landmark: Landmark | null,
): LineReader {
	const lines = linesOf(stored, landmark);
	const isAwaited = (composed: Message): boolean =>
		composed.conversationId === conversationId &&
		composed.sequence === stored.written + 1 &&
		!stored.nextEnd &&
		!lines.has(keyOf(composed));

	return (key, composed) => {
		if (composed && isAwaited(composed)) {
			// It changes only its neighbour's line, which depends on one message more.
			const messages = [composed, ...stored.messages.slice(0, 2)];
			const changed = [...linesOf({ ...stored, messages }, landmark)].slice(
				0,
				2,
			);
			for (const entry of changed) lines.set(...entry);
		}
		return lines.get(key);
	};
}
