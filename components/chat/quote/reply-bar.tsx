import { t } from "@lingui/core/macro";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { PinnedText } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { replyTo } from "@/src/actions/messages";
import { quotedPartOf } from "@/src/protocol/quote";
import type { Message } from "@/src/stores/messages";
import { summaryOfMessage } from "@/src/text/messages";
import { isolated } from "@/src/text/people";
import { RADIUS, SPACE, useGrounds } from "@/theme";
import { QuotedWords, useQuotedAuthor } from "./quoted-words";

/** Above the composer: the message that the next one will quote. */
export function ReplyBar({
	target: { conversationId, senderId, mine, type, body },
}: {
	target: Message;
}): ReactElement {
	const { name } = useQuotedAuthor(conversationId, senderId);
	const toOther = name
		? t`Replying to ${{ name: isolated(name) }}`
		: t`Reply to an earlier message`;
	const heading = mine ? t`Replying to yourself` : toOther;
	const choosing = useAction(replyTo);
	useAnnouncement(heading);
	return (
		<PinnedText>
			<Row testID="reply-bar" style={[styles.bar, useGrounds().card]}>
				<View style={styles.words}>
					<QuotedWords
						heading={heading}
						words={summaryOfMessage(type, quotedPartOf(body))}
						lines={1}
						ink="text"
					/>
				</View>
				<IconButton
					icon={X}
					label={t`Cancel the reply`}
					onPress={() => choosing.run(conversationId, null)}
				/>
			</Row>
		</PinnedText>
	);
}

const styles = StyleSheet.create({
	bar: {
		borderRadius: RADIUS.strip,
		paddingStart: SPACE.md,
		paddingEnd: 2,
		paddingVertical: 6,
	},
	words: { flex: 1 },
});
