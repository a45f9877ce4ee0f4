import { memo, type ReactElement } from "react";
import {
	type CellRendererProps,
	FlatList,
	Platform,
	StyleSheet,
	View,
} from "react-native";
import { SPACE } from "@/theme";
import { HistoryRow, type RowTools, RowToolsContext } from "./history-row";

interface RowListProps extends RowTools {
	/**
	 * Message ids, newest first, joined by spaces. Unlike an array, a string stays
	 * equal for `memo`.
	 */
	order: string;
	/** The window holds the latest message. */
	live: boolean;
	/** Above the oldest message. */
	intro: ReactElement | null;
}

const KEEP_PLACE = { minIndexForVisible: 0 };
const FOLLOW_LATEST = { ...KEEP_PLACE, autoscrollToTopThreshold: 80 };

/**
 * A new message shifts every cell's index. Comparing only the item keeps them all
 * from redrawing.
 */
const Cell = memo(
	function Cell({
		style,
		onLayout,
		onFocusCapture,
		children,
	}: CellRendererProps<string>): ReactElement {
		return <View {...{ style, onLayout, onFocusCapture }}>{children}</View>;
	},
	(before, after) => before.item === after.item,
);

export const RowList = memo(function RowList({
	order,
	live,
	intro,
	menu,
	viewport,
}: RowListProps): ReactElement {
	const keys = order === "" ? [] : order.split(" ");
	return (
		<RowToolsContext value={{ menu, viewport }}>
			<FlatList
				ref={(list) => viewport.setList(list)}
				testID="history"
				inverted
				data={keys}
				keyExtractor={(key) => key}
				renderItem={({ item }) => <HistoryRow messageId={item} />}
				CellRendererComponent={Cell}
				// Draw every row of the small window, so that each can be measured and kept in place.
				initialNumToRender={keys.length}
				removeClippedSubviews={false}
				maintainVisibleContentPosition={live ? FOLLOW_LATEST : KEEP_PLACE}
				ListFooterComponent={intro}
				onLayout={({ nativeEvent }) =>
					viewport.report({ room: nativeEvent.layout.height })
				}
				onContentSizeChange={(_width, content) => viewport.report({ content })}
				onScroll={({ nativeEvent }) =>
					viewport.report({ offset: nativeEvent.contentOffset.y })
				}
				scrollEventThrottle={16}
				// Not in a browser, which would dismiss the keyboard on any scroll, even the one after a send.
				keyboardDismissMode={Platform.select({
					ios: "interactive",
					android: "on-drag",
				})}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.content}
			/>
		</RowToolsContext>
	);
});

const styles = StyleSheet.create({
	content: {
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
		// In a flex column, a browser lays out every row again for each new one.
		...Platform.select<object>({ web: { display: "block" } }),
	},
});
