import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { openQuestion } from "@/contexts/confirm";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useWatch } from "@/hooks/useWatch";
import { RADIUS, SPACE, usePalette } from "@/theme";
import { Button } from "./button";
import { Column } from "./layout";
import { OverlayWindow } from "./overlay-window";
import { Text } from "./text";

export function ConfirmHost(): ReactElement | null {
	const palette = usePalette();
	const question = useWatch(openQuestion);
	useAnnouncement(question?.title);
	if (!question) return null;
	const { title, message, action, cancel, danger, answer } = question;
	const decline = (): void => answer(false);
	const dialog = (
		<View
			accessibilityViewIsModal
			onAccessibilityEscape={decline}
			style={[
				StyleSheet.absoluteFill,
				styles.scrim,
				{ backgroundColor: palette.scrim },
			]}
		>
			<ScrollView
				alwaysBounceVertical={false}
				style={[styles.dialog, { backgroundColor: palette.raised }]}
				contentContainerStyle={styles.content}
			>
				<Column gap="sm">
					<Text role="heading" variant="title">
						{title}
					</Text>
					{message ? <Text ink="muted">{message}</Text> : null}
				</Column>
				<Column gap="sm" style={styles.buttons}>
					<Button
						label={cancel ?? t`Cancel`}
						variant="secondary"
						onPress={decline}
					/>
					<Button
						label={action}
						variant={danger ? "danger" : "primary"}
						onPress={() => answer(true)}
					/>
				</Column>
			</ScrollView>
		</View>
	);
	return (
		<OverlayWindow label={title} onBack={decline}>
			{dialog}
		</OverlayWindow>
	);
}

const styles = StyleSheet.create({
	scrim: { alignItems: "center", justifyContent: "center", padding: SPACE.lg },
	dialog: {
		flexGrow: 0,
		width: "100%",
		maxWidth: 380,
		maxHeight: "88%",
		borderRadius: RADIUS.card,
	},
	content: { gap: SPACE.xl, padding: SPACE.xl },
	// Reversed, so that Cancel is focused first but drawn at the bottom.
	buttons: { flexDirection: "column-reverse" },
});
