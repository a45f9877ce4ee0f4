import { router } from "expo-router";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { STANDINGS } from "@/components/contacts/standing";
import { Avatar } from "@/components/ui/avatar";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Springy } from "@/components/ui/springy";
import { Text } from "@/components/ui/text";
import { useInRange } from "@/hooks/useInRange";
import { isRecognised, type Recognition } from "@/src/rules/recognition";
import type { Person } from "@/src/stores/contacts";
import { SIZE, SPACE, TONES } from "@/theme";

interface ContactHeadingProps extends Person {
	recognition: Recognition;
	muted: boolean;
}

// A header never scrolls away, so larger type would take the room of the messages.
const MOST_SCALE = 1.3;

export function ContactHeading({
	id,
	name,
	avatar,
	recognition,
	muted,
}: ContactHeadingProps): ReactElement {
	const inRange = useInRange(id);
	const { label, icon, tone } = STANDINGS[recognition];
	const { ink } = TONES[tone];
	return (
		<Springy
			onPress={() => router.navigate(`/contact/${id}`)}
			style={styles.heading}
		>
			<Avatar avatar={avatar} size={38} />
			<View style={styles.words}>
				<Row gap="xs">
					<Text
						maxFontSizeMultiplier={MOST_SCALE}
						role="heading"
						variant="strong"
						numberOfLines={1}
						style={styles.shrink}
					>
						{name}
					</Text>
					{muted && <Icon icon={BellOff} size={15} ink="muted" label="Muted" />}
				</Row>
				<View style={styles.facts}>
					<Row gap="xs" style={styles.shrink}>
						<Icon icon={icon} size={13} ink={ink} />
						<Text
							maxFontSizeMultiplier={MOST_SCALE}
							variant="caption"
							ink={ink}
							style={styles.standing}
						>
							{label}
						</Text>
					</Row>
					{isRecognised(recognition) && (
						<Text
							maxFontSizeMultiplier={MOST_SCALE}
							variant="caption"
							ink="muted"
						>
							{inRange ? "In range" : "Away"}
						</Text>
					)}
				</View>
			</View>
		</Springy>
	);
}

const styles = StyleSheet.create({
	heading: {
		minHeight: SIZE.target,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
		marginRight: -SPACE.md,
	},
	words: { flex: 1 },
	shrink: { flexShrink: 1 },
	facts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
	standing: { flexShrink: 1, fontWeight: "600" },
});
