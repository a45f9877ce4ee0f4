import { t } from "@lingui/core/macro";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import { useQuery } from "@/hooks/useQuery";
import type { Message } from "@/src/stores/messages";
import { getPoint } from "@/src/stores/points";
import { formatAccuracy } from "@/src/text/guidance";
import { type Ink, SIZE, SPACE } from "@/theme";
import { openGuidance } from "./open-guidance";

/** A position in a chat bubble. It uses no GPS until it is opened. */
export function PointBody({
	message,
	ink,
}: {
	message: Message;
	ink: Ink;
}): ReactElement {
	const point = useQuery(getPoint, "message", message.id);
	return (
		<PressableScale
			style={styles.body}
			onPress={() => openGuidance("message", message.id)}
		>
			<Icon icon={MapPin} size={28} ink={ink} />
			<View style={styles.words}>
				<Text variant="strong" ink={ink}>
					{message.mine ? t`My position` : t`Their position`}
				</Text>
				<Text variant="caption" ink={ink}>
					{point
						? t`Sent once, ${{ accuracy: formatAccuracy(point) }}`
						: t`Sent once`}
				</Text>
				<Text variant="detail" ink={ink} style={styles.link}>
					{t`Guide me there`}
				</Text>
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	body: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		maxWidth: "100%",
		minHeight: SIZE.target,
	},
	words: { flexShrink: 1, gap: 2 },
	link: { fontWeight: "600", textDecorationLine: "underline" },
});
