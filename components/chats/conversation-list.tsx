import { t } from "@lingui/core/macro";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { StartButtons } from "@/components/people/start-buttons";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { GuardedRows } from "@/components/ui/tap-guard";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { usePaging } from "@/hooks/usePaging";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { listChats } from "@/src/stores/chat-list";
import { listGroupInvitations } from "@/src/stores/groups";
import { ConversationCard } from "./conversation-card";
import { InvitationCards } from "./groups-entry";

const ROWS_IN_VIEW = 10;

export function ConversationList(): ReactElement | null {
	const { limit, loadMore } = usePaging();
	const chats = useFocusedQuery(listChats, limit);
	const invitations = useQuery(listGroupInvitations);
	const { mode } = useWatch(usePhone().settings);
	if (!chats || !invitations) return null;
	return (
		<GuardedRows
			order={[...invitations, ...chats]
				.slice(0, ROWS_IN_VIEW)
				.map(({ id }) => id)
				.join()}
			style={styles.fill}
		>
			<CardList
				data={chats}
				renderItem={({ item }) => <ConversationCard {...item} />}
				onEndReached={() => loadMore(chats)}
				ListHeaderComponent={
					invitations.length > 0 ? (
						<InvitationCards groups={invitations} />
					) : null
				}
				ListEmptyComponent={
					<EmptyState
						icon={MessageCircle}
						title={
							mode === "normal"
								? t`No conversations yet — wave or add a contact.`
								: t`No conversations yet — add a contact.`
						}
					>
						<StartButtons />
					</EmptyState>
				}
			/>
		</GuardedRows>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
