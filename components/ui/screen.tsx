import { type ReactElement, type ReactNode, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import {
	KeyboardAwareScrollView,
	KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZE, SPACE, usePalette } from "@/theme";
import { Glow } from "./glow";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { PinnedText } from "./text";

interface ScreenProps extends ScreenHeaderProps {
	/** Stays under the header: notice strips, a search pill. */
	pinned?: ReactNode;
	/** Stays at the bottom, and rides above the keyboard: the main button. */
	footer?: ReactNode;
	/** The strength of the glow behind the screen. */
	glow?: number;
	/** False for a child that scrolls and pads itself: a CardList, a chat. */
	scroll?: boolean;
	children?: ReactNode;
}

export function Screen({
	pinned,
	footer,
	glow,
	scroll = true,
	children,
	...header
}: ScreenProps): ReactElement {
	const palette = usePalette();
	const insets = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);
	const bottom = header.tab ? 0 : insets.bottom;
	return (
		<View
			role="main"
			style={{
				flex: 1,
				backgroundColor: palette.background,
				paddingTop: insets.top,
				paddingLeft: insets.left,
				paddingRight: insets.right,
				paddingBottom: bottom,
			}}
		>
			{glow !== undefined && <Glow strength={glow} />}
			<View style={styles.column}>
				<PinnedText>
					<ScreenHeader {...header} />
					{pinned ? <View style={styles.pinned}>{pinned}</View> : null}
				</PinnedText>
				{scroll ? (
					<KeyboardAwareScrollView
						// Room for the footer, and for the error under the field.
						bottomOffset={footerHeight + SIZE.control}
						keyboardShouldPersistTaps="handled"
						// In a browser, a page of plain text must scroll by keyboard too.
						tabIndex={Platform.OS === "web" ? 0 : undefined}
						contentContainerStyle={styles.content}
					>
						{children}
					</KeyboardAwareScrollView>
				) : (
					<View style={styles.fill}>{children}</View>
				)}
				{footer ? (
					<KeyboardStickyView
						offset={{ opened: bottom }}
						onLayout={(event) =>
							setFooterHeight(event.nativeEvent.layout.height)
						}
						style={styles.footer}
					>
						<PinnedText>{footer}</PinnedText>
					</KeyboardStickyView>
				) : null}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	column: {
		flex: 1,
		width: "100%",
		maxWidth: SIZE.column,
		alignSelf: "center",
	},
	pinned: {
		gap: SPACE.sm,
		paddingHorizontal: SPACE.lg,
		paddingBottom: SPACE.xs,
	},
	content: {
		flexGrow: 1,
		gap: SPACE.lg,
		padding: SPACE.lg,
		paddingTop: SPACE.xs,
	},
	footer: { gap: SPACE.sm, padding: SPACE.lg, paddingTop: SPACE.sm },
});
