import {
	type ReactElement,
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useRef,
	useState,
	useSyncExternalStore,
} from "react";
import { StyleSheet, View } from "react-native";
import type { HistoryStart } from "@/src/stores/history-window";
import { useMessageMenu } from "../bubble/useMessageMenu";
import { LatestButton, UnreadButton } from "./jump-buttons";
import { type Anchor, LinesContext, linesOf } from "./lines";
import { RowList } from "./row-list";
import { useHistoryWindow } from "./useHistoryWindow";
import { useMarkSeenAsRead } from "./useMarkSeenAsRead";
import { createViewport } from "./viewport";

export interface HistoryProps {
	conversationId: string;
	writable: boolean;
	/** Above the oldest message. */
	intro: ReactElement;
}

interface PaneProps extends HistoryProps {
	opening: HistoryStart;
	reason: Anchor["kind"];
	onJump(to: "unread" | "latest"): void;
}

const SPACE_ABOVE_ANCHOR = { unread: 0, found: 0.3 };
/** Distances from an end of the list, in screen heights. */
const LOAD_WITHIN = { oldest: 0.75, newest: 1 };
const SHOW_LATEST_BUTTON_BEYOND = 0.5;

/**
 * Shows the messages around one place in the history. A jump to another place
 * mounts a new pane.
 */
export function HistoryPane({
	conversationId,
	writable,
	intro,
	opening,
	reason,
	onJump,
}: PaneProps): ReactElement {
	const [viewport] = useState(createViewport);
	const { shown, showOlder, showNewer, shrink } = useHistoryWindow(
		conversationId,
		opening,
	);
	const anchor = opening.messageId
		? { id: opening.messageId, kind: reason }
		: null;
	const [placed, setPlaced] = useState(!anchor);
	const unseen = useMarkSeenAsRead(
		conversationId,
		placed ? shown : undefined,
		viewport,
	);
	const menu = useMessageMenu(writable);
	const live = !shown?.nextEnd;
	const scrolledAway = useSyncExternalStore(
		viewport.moved.on,
		() => viewport.screensTo("newest") > SHOW_LATEST_BUTTON_BEYOND,
	);

	const followMove = useEffectEvent(() => {
		if (!placed && anchor) {
			viewport.reveal(anchor.id, SPACE_ABOVE_ANCHOR[anchor.kind]);
			return setPlaced(true);
		}
		if (viewport.screensTo("oldest") < LOAD_WITHIN.oldest) showOlder();
		else if (viewport.screensTo("newest") < LOAD_WITHIN.newest) showNewer();
		// Browsers turn scroll anchoring off at offset 0, where newly loaded rows
		// would shift the view.
		if (!live && viewport.screensTo("newest") === 0) viewport.scrollTo(1);
	});
	useLayoutEffect(() => viewport.moved.on(() => followMove()), [viewport]);

	function showLatest(): void {
		if (live) {
			if (viewport.screensTo("newest") > 0) viewport.scrollTo(0);
			shrink();
		} else onJump("latest");
	}

	const written = shown?.written;
	const writtenBefore = useRef(written);
	const followOwnMessage = useEffectEvent(showLatest);
	useEffect(() => {
		if (written !== (writtenBefore.current ?? written)) followOwnMessage();
		writtenBefore.current = written;
	}, [written]);

	return (
		<View
			ref={(frame) => viewport.setFrame(frame)}
			collapsable={false}
			style={[styles.frame, !placed && styles.unplaced]}
		>
			{shown && (
				<LinesContext value={linesOf(shown, anchor)}>
					<RowList
						order={shown.messages.map(({ id }) => id).join(" ")}
						live={live}
						intro={shown.hasOlder ? null : intro}
						menu={menu}
						viewport={viewport}
					/>
				</LinesContext>
			)}
			{unseen && <UnreadButton {...unseen} onPress={() => onJump("unread")} />}
			{(scrolledAway || !live) && <LatestButton onPress={showLatest} />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { flex: 1 },
	unplaced: { opacity: 0 },
});
