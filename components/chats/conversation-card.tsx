import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import BellOff from "lucide-react-native/icons/bell-off";
import Radio from "lucide-react-native/icons/radio";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { DeliveryIcon } from "@/components/chat/bubble/delivery";
import { useChatMenuItems } from "@/components/chat/useChatMenuItems";
import { STANDINGS } from "@/components/people/standing";
import { Badge, CountBadge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { openMenu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { useInRange } from "@/hooks/useInRange";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import type { ChatSummary } from "@/src/stores/chat-list";
import { labelled } from "@/src/text/labelled";
import { summaryOfMessage } from "@/src/text/messages";
import { isolated } from "@/src/text/people";
import { ChatCard } from "./chat-card";

function MessagePreview({
	draft,
	unread,
	lastType,
	lastBody,
	lastState,
	lastSender,
}: ChatSummary): ReactElement {
	const unsent = unread === 0 && draft?.trim();
	const summary = lastType
		? summaryOfMessage(lastType, lastBody ?? "")
		: t`No messages yet`;
	const words =
		unsent || (lastSender ? labelled(isolated(lastSender), summary) : summary);
	return (
		<Row gap="xs">
			{unsent ? (
				<Text variant="detail" style={styles.draft}>
					{t`Draft:`}
				</Text>
			) : (
				lastState && <DeliveryIcon state={lastState} ink="muted" size={16} />
			)}
			<Text
				variant="detail"
				ink={unread > 0 ? "text" : "muted"}
				numberOfLines={1}
				style={styles.words}
			>
				{words.replace(/\s+/g, " ")}
			</Text>
			<CountBadge
				count={unread}
				label={plural({ count: unread }, { other: "# unread" })}
			/>
		</Row>
	);
}

export const ConversationCard = memo(function ConversationCard(
	chat: ChatSummary,
): ReactElement {
	const { mode } = useWatch(usePhone().settings);
	const paused =
		mode === "protected" && chat.kind === "direct" && !chat.verified;
	const closed = chat.closed ?? (paused ? "paused" : null);
	const inRange = useInRange(chat.id);
	const { read, mute, erase } = useChatMenuItems(chat);
	return (
		<ChatCard
			chat={chat}
			closed={closed !== null}
			sentOn={chat.lastSentOn}
			marks={
				<>
					{inRange && (
						<Icon icon={Radio} size={16} ink="muted" label={t`In range`} />
					)}
					{chat.muted && (
						<Icon icon={BellOff} size={15} ink="muted" label={t`Muted`} />
					)}
				</>
			}
			onPress={() => router.navigate(`/chat/${chat.id}`)}
			onLongPress={() =>
				openMenu({
					title: chat.name,
					items: [chat.unread > 0 && read, mute, erase],
				})
			}
		>
			<MessagePreview {...chat} />
			{closed && <Badge {...STANDINGS[closed]()} />}
		</ChatCard>
	);
});

const styles = StyleSheet.create({
	draft: { fontWeight: "600" },
	words: { flex: 1 },
});
