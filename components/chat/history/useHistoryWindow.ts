import { useState } from "react";
import { useQuery } from "@/hooks/useQuery";
import {
	HISTORY_PAGE,
	type HistoryStart,
	type HistoryWindow,
	LIVE_END,
	readWindow,
	sortKeyOf,
} from "@/src/stores/history-window";

const MAX_ROWS = 4 * HISTORY_PAGE;
const LATEST = { end: LIVE_END, size: HISTORY_PAGE };

interface MovingWindow {
	shown: HistoryWindow | undefined;
	showOlder(): void;
	showNewer(): void;
	/** Unloads all but the latest page. */
	shrink(): void;
}

/**
 * The loaded messages. The window grows a page at a time, then slides, so the list
 * stays small.
 */
export function useHistoryWindow(
	conversationId: string,
	opening: HistoryStart,
): MovingWindow {
	const [{ end, size }, setBounds] = useState(
		opening.messageId ? { end: opening.end, size: 2 * HISTORY_PAGE } : LATEST,
	);
	const [beforeMove, setBeforeMove] = useState<HistoryWindow>();
	const [position, senderId, sequence] = end;
	// Undefined while new bounds load. Requests to move the window are ignored meanwhile.
	const settled = useQuery(
		readWindow,
		conversationId,
		size,
		position,
		senderId,
		sequence,
	);
	const shown = settled ?? beforeMove;
	const grown = Math.min(size + HISTORY_PAGE, MAX_ROWS);

	function move(bounds: typeof LATEST): void {
		if (bounds.end === end && bounds.size === size) return;
		setBeforeMove(shown);
		setBounds(bounds);
	}

	return {
		shown,
		showOlder() {
			if (!settled?.hasOlder) return;
			const newest = size === MAX_ROWS && settled.messages[HISTORY_PAGE];
			move({ end: newest ? sortKeyOf(newest) : end, size: grown });
		},
		showNewer() {
			if (settled?.nextEnd) move({ end: settled.nextEnd, size: grown });
		},
		shrink: () => move(LATEST),
	};
}
