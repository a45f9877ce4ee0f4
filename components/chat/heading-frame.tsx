import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { SIZE, SPACE, TONES, type Tone } from "@/theme";

export interface HeadingProps {
	picture: ReactElement;
	name: string;
	muted: boolean;
	standing: { label: string; tone: Tone; icon: LucideIcon };
	/** Shown after the standing's label, such as "In range". */
	note?: string;
	onPress(): void;
}

export function HeadingFrame({
	picture,
	name,
	muted,
	standing,
	note,
	onPress,
}: HeadingProps): ReactElement {
	const { label, icon, tone } = standing;
	const { ink } = TONES[tone];
	return (
		<PressableScale onPress={onPress} style={styles.heading}>
			{picture}
			<View style={styles.words}>
				<Row gap="xs">
					<Text
						role="heading"
						variant="strong"
						numberOfLines={1}
						style={styles.shrink}
					>
						{name}
					</Text>
					{muted && (
						<Icon
							icon={BellOff}
							size={15}
							ink="muted"
							label={t({ message: "Muted", comment: "Said of a chat" })}
						/>
					)}
				</Row>
				<View style={styles.facts}>
					<Row gap="xs" style={styles.shrink}>
						<Icon icon={icon} size={13} ink={ink} />
						<Text variant="caption" ink={ink} style={styles.standing}>
							{label}
						</Text>
					</Row>
					{note !== undefined && (
						<Text variant="caption" ink="muted">
							{note}
						</Text>
					)}
				</View>
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	heading: {
		minHeight: SIZE.target,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		marginStart: -SPACE.xs,
		marginEnd: -SPACE.md,
	},
	words: { flex: 1 },
	shrink: { flexShrink: 1 },
	facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 6 },
	standing: { flexShrink: 1, fontWeight: "600" },
});
