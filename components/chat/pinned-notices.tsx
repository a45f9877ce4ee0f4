import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SPACE } from "@/theme";

const MOST_SHARE = 0.26;

/** They scroll among themselves when large text would otherwise crowd out the messages. */
export function PinnedNotices({
	children,
}: {
	children: ReactNode;
}): ReactElement {
	const maxHeight = useWindowDimensions().height * MOST_SHARE;
	return (
		<ScrollView
			keyboardShouldPersistTaps="handled"
			alwaysBounceVertical={false}
			style={{ maxHeight }}
			contentContainerStyle={styles.notices}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	notices: { gap: SPACE.sm },
});
