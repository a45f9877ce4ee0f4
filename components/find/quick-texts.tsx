import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { sendQuickText } from "@/src/actions/find";
import { SPACE } from "@/theme";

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
					variant="secondary"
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
	content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
