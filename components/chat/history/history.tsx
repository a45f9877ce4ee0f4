import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Column } from "@/components/ui/layout";
import { usePhone } from "@/hooks/usePhone";
import { useTask } from "@/hooks/useTask";
import {
	findHistoryStart,
	type HistoryStart,
	LIVE_END,
} from "@/src/stores/history-window";
import { ShowMessageContext } from "../quote/quote-block";
import { HistoryPane, type HistoryProps } from "./history-pane";
import type { Anchor } from "./lines";

interface Jump {
	serial: number;
	opening: HistoryStart;
	reason: Anchor["kind"];
}

/** Opens at the message that a search found, else at the first unread one, else at the latest. */
export function History({
	foundId,
	...pane
}: HistoryProps & { foundId?: string }): ReactElement {
	const { read } = usePhone();
	const [jump, setJump] = useState<Jump | null>(null);

	function show(opening: HistoryStart, reason: Jump["reason"]): void {
		setJump((last) => ({ serial: (last?.serial ?? 0) + 1, opening, reason }));
	}

	// Read once and not watched: the first unread message changes as it is read.
	const openAt = useTask(async (messageId?: string) =>
		show(
			await read(findHistoryStart, pane.conversationId, messageId),
			messageId ? "found" : "unread",
		),
	).run;

	const arrive = useEffectEvent(openAt);
	useEffect(() => void arrive(foundId), [foundId]);

	if (!jump) return <Column grow />;
	return (
		<ShowMessageContext value={openAt}>
			<HistoryPane
				key={jump.serial}
				{...pane}
				opening={jump.opening}
				reason={jump.reason}
				onJump={(to) =>
					to === "unread"
						? openAt()
						: show({ messageId: null, end: LIVE_END }, "unread")
				}
			/>
		</ShowMessageContext>
	);
}
