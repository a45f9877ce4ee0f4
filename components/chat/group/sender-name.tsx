import { router } from "expo-router";
import { type ReactElement, use } from "react";
import { StyleSheet } from "react-native";
import { SendersContext } from "@/components/groups/senders";
import { MemberBadge } from "@/components/groups/standing";
import { Avatar } from "@/components/ui/avatar";
import { Row } from "@/components/ui/layout";
import { PressableScale } from "@/components/ui/pressable-scale";
import { Text } from "@/components/ui/text";
import type { Message } from "@/src/stores/messages";
import { SIZE, SPACE } from "@/theme";

export function useInGroup(): boolean {
	return use(SendersContext) !== null;
}

export function SenderName({
	conversationId,
	senderId,
}: Pick<Message, "conversationId" | "senderId">): ReactElement | null {
	const sender = use(SendersContext)?.find(({ id }) => id === senderId);
	if (!sender || sender.mine) return null;
	return (
		<PressableScale
			testID="sender"
			onPress={() => router.push(`/member/${conversationId}/${senderId}`)}
			style={styles.sender}
		>
			<Avatar avatar={sender.avatar} size={24} />
			<Row wrap style={styles.words}>
				<Text variant="caption" numberOfLines={1} style={styles.name}>
					{sender.name}
				</Text>
				<MemberBadge member={sender} />
			</Row>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	// Negative margins give the name a full-size tap target without spreading the history out.
	sender: {
		minHeight: SIZE.target,
		maxWidth: "100%",
		marginTop: -SPACE.sm,
		marginBottom: -SPACE.xs,
		paddingVertical: SPACE.sm,
		alignSelf: "flex-start",
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.sm,
	},
	words: { flexShrink: 1, rowGap: 0 },
	name: { maxWidth: "100%", fontWeight: "600" },
});
