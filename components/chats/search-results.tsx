import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { SectionLabel } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { usePaging } from "@/hooks/usePaging";
import { excerptOf } from "@/src/rules/excerpt";
import { type FoundMessage, searchChats } from "@/src/stores/chat-list";
import { ChatCard } from "./chat-card";
import { ConversationCard } from "./conversation-card";
import { useFoundMessages } from "./useFoundMessages";

function FoundCard({
	message,
	typed,
}: {
	message: FoundMessage;
	typed: string;
}): ReactElement {
	const { before, match, after } = excerptOf(message.body, typed);
	return (
		<ChatCard
			chat={message}
			sentOn={message.sentOn}
			onPress={() =>
				router.navigate(`/chat/${message.conversationId}?found=${message.id}`)
			}
		>
			<Text variant="detail" ink="muted" numberOfLines={2}>
				{before}
				<Text variant="detail" style={styles.match}>
					{match}
				</Text>
				{after}
			</Text>
		</ChatCard>
	);
}

/** Conversations by name or draft, then messages by their words. */
export function SearchResults({
	typed,
}: {
	typed: string;
}): ReactElement | null {
	const { limit, loadMore } = usePaging();
	const chats = useFocusedQuery(searchChats, typed, limit);
	const messages = useFoundMessages(typed, limit);
	if (!chats || !messages) return null;
	const results = [...chats, ...messages].slice(0, limit);
	return (
		<CardList
			data={results}
			renderItem={({ item, index }) =>
				"conversationId" in item ? (
					<Column gap="sm">
						{index === chats.length && (
							<SectionLabel>{t`Messages`}</SectionLabel>
						)}
						<FoundCard message={item} typed={typed} />
					</Column>
				) : (
					<ConversationCard {...item} />
				)
			}
			onEndReached={() => loadMore(results)}
			ListEmptyComponent={
				<EmptyState
					icon={SearchX}
					title={t`Nothing found`}
					detail={t`Try another name or word.`}
				/>
			}
		/>
	);
}

const styles = StyleSheet.create({
	match: { fontWeight: "700" },
});
