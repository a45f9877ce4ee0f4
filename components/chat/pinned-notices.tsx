import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import { CappedScroll } from "./capped-scroll";

const MOST_SHARE = 0.26;

/** They scroll among themselves when large text would otherwise crowd out the messages. */
export function PinnedNotices({
	children,
}: {
	children: ReactNode;
}): ReactElement {
	return (
		<CappedScroll share={MOST_SHARE} contentContainerStyle={styles.notices}>
			{children}
		</CappedScroll>
	);
}

const styles = StyleSheet.create({
	notices: { gap: SPACE.sm },
});
