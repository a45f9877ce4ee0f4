import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Info from "lucide-react-native/icons/info";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SIZE, SPACE, TONES, type Tone, usePalette } from "@/theme";
import { Icon } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

interface NoticeStripProps {
	text: string;
	tone?: Tone;
	icon?: LucideIcon;
	/** Makes the whole strip a button. */
	onPress?(): void;
	/** Names what a press does, after the text. */
	action?: string;
}

export function NoticeStrip({
	text,
	tone = "neutral",
	icon = Info,
	onPress,
	action,
}: NoticeStripProps): ReactElement {
	const palette = usePalette();
	const { ink, ground } = TONES[tone];
	const frame = [styles.strip, { backgroundColor: palette[ground] }];
	const content = (
		<>
			<Icon icon={icon} size={18} ink={ink} />
			<View style={styles.words}>
				<Text variant="detail" ink={ink} style={styles.text}>
					{text}
				</Text>
				{action ? (
					<Text variant="detail" ink={ink} style={styles.action}>
						{action}
					</Text>
				) : null}
			</View>
		</>
	);
	if (!onPress)
		return (
			<View role="status" aria-live="polite" style={frame}>
				{content}
			</View>
		);
	return (
		<PressableScale
			aria-live="polite"
			meaning={action ?? text}
			onPress={onPress}
			style={[frame, styles.target]}
		>
			{content}
			<Icon icon={ChevronRight} size={18} ink={ink} />
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	strip: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		paddingHorizontal: 14,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.strip,
	},
	target: { minHeight: SIZE.target },
	words: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		columnGap: SPACE.sm,
	},
	text: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
	action: { flexShrink: 1, fontWeight: "700" },
});
