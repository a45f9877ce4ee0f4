import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import { CappedScroll } from "./capped-scroll";

const MAX_HEIGHT_SHARE = 0.26;

/**
 * Notices under the header. They scroll when large text would otherwise crowd out
 * the messages.
 */
export function PinnedNotices({
	children,
}: {
	children: ReactNode;
}): ReactElement {
	return (
		<CappedScroll
			share={MAX_HEIGHT_SHARE}
			contentContainerStyle={styles.notices}
		>
			{children}
		</CappedScroll>
	);
}

const styles = StyleSheet.create({
	notices: { gap: SPACE.sm },
});
