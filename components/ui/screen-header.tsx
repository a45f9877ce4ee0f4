import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme";
import { IconButton } from "./button";
import { Row } from "./layout";
import { TabHeading } from "./tab-heading";
import { Text } from "./text";

/** Goes back, or to the Chats tab if there is no earlier screen. */
export function goBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace("/");
}

export interface ScreenHeaderProps {
	/** Words, or an element of your own that holds the screen's heading. */
	title: ReactNode;
	subtitle?: ReactNode;
	/** Before the title: an avatar. */
	leading?: ReactNode;
	/** IconButtons at the far end. */
	actions?: ReactNode;
	/** One of the five tabs: a large title, no Back, and the tab bar below. */
	tab?: boolean;
	/** Null hides the Back button. */
	onBack?: (() => void) | null;
}

export function ScreenHeader({
	title,
	subtitle,
	leading,
	actions,
	tab,
	onBack = goBack,
}: ScreenHeaderProps): ReactElement {
	const below =
		typeof subtitle === "string" ? (
			<Text variant="caption" ink="muted" numberOfLines={2}>
				{subtitle}
			</Text>
		) : (
			subtitle
		);
	if (tab)
		return (
			<Row style={styles.header}>
				<TabHeading title={title} subtitle={below} actions={actions} />
			</Row>
		);
	if (!title && !onBack && !actions) return <View style={styles.empty} />;
	return (
		<Row style={styles.header}>
			{onBack && (
				<IconButton
					icon={ChevronLeft}
					label={t({ message: "Back", comment: "To the previous screen" })}
					variant="secondary"
					onPress={onBack}
				/>
			)}
			{leading}
			<View style={styles.words}>
				{typeof title === "string" ? (
					<Text
						role="heading"
						variant="strong"
						numberOfLines={subtitle ? 1 : 2}
					>
						{title}
					</Text>
				) : (
					title
				)}
				{below}
			</View>
			{actions}
		</Row>
	);
}

const styles = StyleSheet.create({
	header: {
		minHeight: 64,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
	},
	empty: { height: SPACE.md },
	words: { flex: 1, paddingHorizontal: SPACE.xs },
});
