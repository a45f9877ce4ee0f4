import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { sendQuickText } from "@/src/actions/find";
import { SPACE, usePalette } from "@/theme";

/** A row of messages that one tap sends. It runs to the screen's edges, and scrolls sideways. */
export function QuickTexts({
	contactId,
	texts,
	onSend,
}: {
	contactId: string;
	texts: readonly string[];
	onSend?(): void;
}): ReactElement {
	const send = useAction(sendQuickText);
	const { background, line } = usePalette();
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			style={styles.row}
			contentContainerStyle={styles.content}
		>
			{texts.map((text) => (
				<Button
					key={text}
					compact
					variant="plain"
					style={[
						styles.bubble,
						{ backgroundColor: background, borderColor: line },
					]}
					label={text}
					onPress={() => {
						onSend?.();
						void send.run(contactId, text);
					}}
				/>
			))}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
	// Shaped like the bubble that it becomes, to set it apart from the buttons around it.
	bubble: {
		paddingHorizontal: 10,
		borderWidth: 1,
		borderRadius: 18,
		borderBottomEndRadius: 6,
	},
	content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
