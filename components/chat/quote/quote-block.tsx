import { t } from "@lingui/core/macro";
import { createContext, type ReactElement, use } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { PressableScale } from "@/components/ui/pressable-scale";
import { showToast } from "@/contexts/toast";
import type { Quote } from "@/src/stores/quotes";
import { joinWithCommas } from "@/src/text/lists";
import { summaryOfMessage } from "@/src/text/messages";
import { type Ink, SIZE, SPACE, usePalette } from "@/theme";
import { QuotedWords, useQuotedAuthor } from "./quoted-words";

/** Brings a message of the chat into view. */
export const ShowMessageContext = createContext<(messageId: string) => unknown>(
	() => {},
);

function spokenQuote(
	mine: boolean,
	name: string | undefined,
	words: string | null,
): string {
	if (!words) return t`Reply to an earlier message`;
	if (mine) return t`Reply to your message: ${words}`;
	return name
		? t`Reply to ${name}: ${words}`
		: t`Reply to an earlier message: ${words}`;
}

/** The top of a reply's bubble. A tap goes to the quoted message. */
export function QuoteBlock({
	conversationId,
	quote: { quotedId, quotedSenderId, quotedType, quotedText },
	ink,
	onLongPress,
	style,
}: {
	conversationId: string;
	quote: Partial<Quote>;
	ink: Ink;
	onLongPress(): void;
	style?: StyleProp<ViewStyle>;
}): ReactElement {
	const show = use(ShowMessageContext);
	const { mine, name } = useQuotedAuthor(
		conversationId,
		quotedSenderId ?? null,
	);
	const words = quotedType
		? summaryOfMessage(quotedType, quotedText ?? "")
		: null;
	const note = quotedId ? undefined : t`Not on this phone`;
	const spoken = spokenQuote(mine, name, words);
	return (
		<PressableScale
			aria-label={note ? joinWithCommas([spoken, note]) : spoken}
			onPress={() =>
				quotedId
					? show(quotedId)
					: showToast(
							t`That message was deleted, or has not reached you.`,
							"problem",
						)
			}
			onLongPress={onLongPress}
			style={[styles.block, style]}
		>
			<View
				style={[
					StyleSheet.absoluteFill,
					styles.tint,
					{ backgroundColor: usePalette()[ink] },
				]}
			/>
			<QuotedWords
				heading={name ?? t`An earlier message`}
				words={words}
				note={note}
				lines={2}
				ink={ink}
			/>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	block: {
		alignSelf: "stretch",
		minHeight: SIZE.target,
		paddingHorizontal: 10,
		paddingVertical: SPACE.sm,
	},
	tint: { opacity: 0.1, borderRadius: 16 },
});
