import { t } from "@lingui/core/macro";
import Lock from "lucide-react-native/icons/lock";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Emblem, Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { useDates } from "@/hooks/useDates";
import type { ChatSummary } from "@/src/stores/chat-list";
import { SIZE, SPACE } from "@/theme";

interface ChatCardProps {
	chat: Pick<ChatSummary, "name" | "avatar" | "verified">;
	sentOn: number | null;
	/** No messages pass, so the avatar fades and there is no lock. */
	closed?: boolean;
	/** After the name and its lock. */
	marks?: ReactNode;
	onPress(): void;
	onLongPress?(): void;
	children: ReactNode;
}

/** The frame that a conversation and a search result share. */
export function ChatCard({
	chat,
	sentOn,
	closed,
	marks,
	children,
	...presses
}: ChatCardProps): ReactElement {
	const { stamp } = useDates();
	return (
		<ListRow
			card
			lines={1}
			testID="chat-card"
			title={chat.name}
			leading={
				chat.avatar === null ? (
					<Emblem icon={UsersRound} size={SIZE.control} />
				) : (
					<View style={closed && styles.faded}>
						<Avatar avatar={chat.avatar} />
					</View>
				)
			}
			mark={
				<>
					{chat.verified && !closed && (
						<Icon
							icon={Lock}
							size={15}
							ink="verified"
							label={t({ message: "Verified", comment: "Said of a person" })}
						/>
					)}
					{marks}
					{sentOn !== null && (
						<Text variant="tiny" ink="muted" style={styles.stamp}>
							{stamp(sentOn)}
						</Text>
					)}
				</>
			}
			detail={children}
			{...presses}
		/>
	);
}

const styles = StyleSheet.create({
	faded: { opacity: 0.4 },
	stamp: { marginStart: "auto", paddingStart: SPACE.xs, flexShrink: 0 },
});
