import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { type PressableProps, StyleSheet, View } from "react-native";
import { GuardedPressable } from "@/components/ui/tap-guard";
import { Text } from "@/components/ui/text";
import { useLanguage } from "@/hooks/useLanguage";
import type { Message } from "@/src/stores/messages";
import type { Quote } from "@/src/stores/quotes";
import { formatTime } from "@/src/text/format";
import { summaryOfMessage } from "@/src/text/messages";
import {
	type Ink,
	type Palette,
	RADIUS,
	SIZE,
	SPACE,
	useGrounds,
	usePalette,
} from "@/theme";
import { QuoteBlock } from "../quote/quote-block";
import { DeliveryIcon, deliveryOf } from "./delivery";
import { isTextOnly, MessageBody } from "./message-body";

export interface BubbleProps {
	/** A reply has its quote's fields too. */
	message: Message & Partial<Quote>;
	/** The bubble above or below is from the same sender, and is drawn joined to this one. */
	joinsOlder: boolean;
	joinsNewer: boolean;
	/** A search result or a quote led to this message. */
	found: boolean;
	onOpen(message: Message): void;
}

const JOINED_CORNER = 8;

function coloursOf({ mine, state }: Message): {
	ink: Ink;
	ground: keyof Palette;
} {
	if (!mine) return { ink: "text", ground: "card" };
	return state === "failed"
		? { ink: "text", ground: "dangerTint" }
		: { ink: "onPrimary", ground: "primary" };
}

export function Bubble({
	message,
	joinsOlder,
	joinsNewer,
	found,
	onOpen,
}: BubbleProps): ReactElement {
	const palette = usePalette();
	const grounds = useGrounds();
	const time = formatTime(message.sentOn, useLanguage().dateLocale);
	const { mine, state } = message;
	const { ink, ground } = coloursOf(message);
	const stampInk = ink === "text" ? "muted" : ink;
	const side = mine ? outgoing : incoming;
	const summary = summaryOfMessage(message.type, message.body);
	const open = (): void => onOpen(message);
	const button: PressableProps = {
		role: "button",
		"aria-label": mine
			? t`You: ${summary}, ${time}, ${{ state: deliveryOf(message).name }}`
			: t`${summary}, ${time}`,
	};
	const stamp = (
		<View style={[styles.stamp, ink === "onPrimary" && styles.soft]}>
			<Text variant="caption" ink={stampInk}>
				{time}
			</Text>
			{mine && <DeliveryIcon state={state} ink={stampInk} size={15} />}
		</View>
	);
	// Buttons cannot nest. If the body has its own, the timestamp is the button that
	// screen readers use for the menu.
	const isPhoto = message.type === "photo";
	const isReply = message.quotedId !== undefined;
	const whole = isTextOnly(message) && !isReply;
	return (
		<GuardedPressable
			{...(whole ? button : { accessible: false, tabIndex: -1 })}
			testID="bubble"
			onPress={open}
			onLongPress={open}
			style={({ pressed }) => [
				styles.bubble,
				!whole && styles.stacked,
				isPhoto && [styles.photo, { borderColor: palette.line }],
				grounds[ground],
				side.bubble,
				joinsOlder && side.joinsOlder,
				joinsNewer && side.joinsNewer,
				found && [styles.found, { outlineColor: palette.text }],
				pressed && styles.soft,
			]}
		>
			{isReply && (
				<QuoteBlock
					conversationId={message.conversationId}
					quote={message}
					ink={ink}
					onLongPress={open}
					style={isPhoto ? styles.photoQuote : styles.quote}
				/>
			)}
			<MessageBody message={message} ink={ink} onMenu={open} />
			{whole ? (
				stamp
			) : (
				<GuardedPressable
					{...button}
					onPress={open}
					style={isPhoto ? styles.photoStamp : styles.stampTarget}
				>
					{stamp}
				</GuardedPressable>
			)}
		</GuardedPressable>
	);
}

const styles = StyleSheet.create({
	// The timestamp shares a short message's line, and wraps under a long one.
	bubble: {
		maxWidth: "86%",
		minHeight: SIZE.target,
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		alignItems: "flex-end",
		justifyContent: "flex-end",
		columnGap: SPACE.sm,
		paddingHorizontal: 14,
		paddingVertical: 10,
		borderRadius: RADIUS.bubble,
		// Text with many stacked combining marks must not paint over other messages.
		overflow: "hidden",
	},
	stamp: {
		flexDirection: "row",
		alignItems: "center",
		gap: 3,
		paddingBottom: 1,
	},
	// The timestamp's tap target extends into the bubble's padding, but not over the
	// body's buttons.
	stampTarget: {
		minWidth: SIZE.target,
		minHeight: SIZE.target,
		marginHorizontal: -SPACE.md,
		paddingHorizontal: SPACE.md,
		marginTop: -SPACE.xs,
		marginBottom: -10,
		paddingBottom: 10,
		justifyContent: "flex-end",
	},
	// Without this, a wide screen would put the timestamp in an empty column beside a file.
	stacked: { flexDirection: "column", flexWrap: "nowrap" },
	photo: {
		paddingHorizontal: 0,
		paddingVertical: 0,
		borderWidth: 1,
	},
	photoStamp: {
		minHeight: SIZE.target,
		justifyContent: "center",
		paddingHorizontal: 14,
	},
	quote: { marginHorizontal: -6, marginTop: -2, marginBottom: 6 },
	// No wider than the narrowest photo, which must fill its bubble.
	photoQuote: { margin: SPACE.sm, maxWidth: 180, alignSelf: "flex-start" },
	soft: { opacity: 0.75 },
	found: {
		outlineWidth: 2,
		outlineOffset: 2,
		outlineStyle: "solid",
		marginVertical: SPACE.xs,
	},
});

const incoming = StyleSheet.create({
	bubble: { alignSelf: "flex-start" },
	joinsOlder: { borderTopStartRadius: JOINED_CORNER },
	joinsNewer: { borderBottomStartRadius: JOINED_CORNER },
});

const outgoing = StyleSheet.create({
	bubble: { alignSelf: "flex-end" },
	joinsOlder: { borderTopEndRadius: JOINED_CORNER },
	joinsNewer: { borderBottomEndRadius: JOINED_CORNER },
});
