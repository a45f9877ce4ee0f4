import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { DirectChat } from "@/components/chat/direct/direct-chat";
import { GroupChat } from "@/components/chat/group/group-chat";
import { NoChat } from "@/components/chat/no-chat";
import { useQuery } from "@/hooks/useQuery";
import { getChatHeading } from "@/src/stores/chat-list";

export default function ConversationScreen(): ReactElement {
	const { id, found } = useLocalSearchParams<{ id: string; found?: string }>();
	const chat = useQuery(getChatHeading, id);
	if (!chat) return <NoChat loading={chat === undefined} />;
	const Chat = chat.kind === "group" ? GroupChat : DirectChat;
	return <Chat key={id} chat={chat} foundId={found} />;
}
