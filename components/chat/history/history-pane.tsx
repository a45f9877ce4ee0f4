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
import type { Opening } from "@/src/stores/history-window";
import { useMessageMenu } from "../bubble/useMessageMenu";
import { LatestButton, UnreadButton } from "./jump-buttons";
import { type Landmark, LinesContext, linesOf } from "./lines";
import { RowList } from "./row-list";
import { useHistoryWindow } from "./useHistoryWindow";
import { useReading } from "./useReading";
import { createViewport } from "./viewport";

export interface HistoryProps {
	conversationId: string;
	writable: boolean;
	/** Above the oldest message. */
	intro: ReactElement;
}

interface PaneProps extends HistoryProps {
	opening: Opening;
	reason: Landmark["kind"];
	onJump(to: "unread" | "latest"): void;
}

const SHARE_ABOVE = { unread: 0, found: 0.3 };
/** In screens. */
const LOAD_WITHIN = { oldest: 0.75, newest: 1 };
const AWAY_BEYOND = 0.5;

/** One stretch of history. A jump to another mounts a new pane. */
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
	const landmark = opening.messageId
		? { id: opening.messageId, kind: reason }
		: null;
	const [placed, setPlaced] = useState(!landmark);
	const unseen = useReading(
		conversationId,
		placed ? shown : undefined,
		viewport,
	);
	const menu = useMessageMenu(writable);
	const live = !shown?.nextEnd;
	const scrolledAway = useSyncExternalStore(
		viewport.moved.on,
		() => viewport.screensTo("newest") > AWAY_BEYOND,
	);

	const followMove = useEffectEvent(() => {
		if (!placed && landmark) {
			viewport.reveal(landmark.id, SHARE_ABOVE[landmark.kind]);
			return setPlaced(true);
		}
		if (viewport.screensTo("oldest") < LOAD_WITHIN.oldest) showOlder();
		else if (viewport.screensTo("newest") < LOAD_WITHIN.newest) showNewer();
		// A browser holds rows in place only while it is scrolled.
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
				<LinesContext value={linesOf(shown, landmark)}>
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
