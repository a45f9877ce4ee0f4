import { t } from "@lingui/core/macro";
import { createContext, memo, type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { RecipientCount } from "@/components/groups/recipients";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useDates } from "@/hooks/useDates";
import type { Message } from "@/src/stores/messages";
import { eventText } from "@/src/text/events";
import { SPACE, usePalette } from "@/theme";
import { ALIGN } from "@/theme/alignment";
import { Bubble } from "../bubble/bubble";
import { deliveryOf } from "../bubble/delivery";
import type { MessageMenu } from "../bubble/useMessageMenu";
import { SenderName, useInGroup } from "../group/sender-name";
import { type Line, LinesContext } from "./lines";
import type { Viewport } from "./viewport";

function DayDivider({ on }: { on: number }): ReactElement {
	return (
		<Text variant="caption" ink="muted" centered style={styles.divider}>
			{useDates().day(on)}
		</Text>
	);
}

function EventLine({ event }: { event: Message }): ReactElement {
	return (
		<View style={styles.event}>
			<Text variant="caption" ink="muted" centered>
				{eventText(event.body)}
			</Text>
			<Text variant="caption" ink="muted" centered>
				{useDates().time(event.sentOn)}
			</Text>
		</View>
	);
}

function UnreadDivider(): ReactElement {
	const rule = (
		<View style={[styles.rule, { backgroundColor: usePalette().line }]} />
	);
	return (
		<Row gap="md">
			{rule}
			<Text variant="caption" style={styles.divider}>
				{t`New messages`}
			</Text>
			{rule}
		</Row>
	);
}

function DeliveryNote({
	message,
	menu,
}: {
	message: Message;
	menu: MessageMenu;
}): ReactElement {
	const inGroup = useInGroup();
	const { brief } = deliveryOf(message, inGroup);
	const remedy = menu.remedyFor(message);
	return (
		<Column gap="xs" style={styles.note}>
			<Text
				variant="caption"
				ink={message.state === "failed" ? "danger" : "muted"}
				style={styles.noteWords}
			>
				{inGroup ? (
					<RecipientCount message={message} otherwise={brief} />
				) : (
					brief
				)}
			</Text>
			{remedy && (
				<Button
					compact
					variant="secondary"
					label={remedy.label}
					icon={remedy.icon}
					onPress={remedy.onPress}
				/>
			)}
		</Column>
	);
}

const DrawnLine = memo(function DrawnLine({
	menu,
	viewport,
	startsDay,
	startsUnread,
	joinsOlder,
	joinsNewer,
	latest,
	found,
	...message
}: Line & RowTools): ReactElement {
	const { id } = message;
	return (
		<View
			ref={(row) => viewport.track(id, row)}
			collapsable={false}
			style={joinsOlder ? styles.joined : styles.apart}
		>
			{startsDay && <DayDivider on={message.sentOn} />}
			{startsUnread && <UnreadDivider />}
			{!joinsOlder && (
				<SenderName
					conversationId={message.conversationId}
					senderId={message.senderId}
				/>
			)}
			{message.type === "event" ? (
				<EventLine event={message} />
			) : (
				<Bubble
					message={message}
					joinsOlder={joinsOlder}
					joinsNewer={joinsNewer}
					found={found}
					onOpen={menu.open}
				/>
			)}
			{message.mine && (latest || message.state === "failed") && (
				<DeliveryNote message={message} menu={menu} />
			)}
		</View>
	);
});

export interface RowTools {
	menu: MessageMenu;
	viewport: Viewport;
}

export const RowToolsContext = createContext<RowTools | null>(null);

export function HistoryRow({
	messageId,
}: {
	messageId: string;
}): ReactElement | null {
	const line = use(LinesContext).get(messageId);
	const tools = use(RowToolsContext);
	return line && tools ? <DrawnLine {...line} {...tools} /> : null;
}

const styles = StyleSheet.create({
	joined: { paddingTop: 2 },
	apart: { paddingTop: 10 },
	divider: { fontWeight: "600", paddingVertical: SPACE.md },
	rule: { flex: 1, height: 1 },
	event: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.xs },
	note: { alignItems: "flex-end", paddingTop: SPACE.xs },
	noteWords: { ...ALIGN.end, paddingHorizontal: SPACE.sm },
});
