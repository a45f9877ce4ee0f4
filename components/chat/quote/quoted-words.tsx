import { t } from "@lingui/core/macro";
import { type ReactElement, use } from "react";
import { StyleSheet, View } from "react-native";
import { SendersContext } from "@/components/groups/senders";
import { Text, UserText } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { getContact } from "@/src/stores/contacts";
import { type Ink, SPACE, usePalette } from "@/theme";

export function useAuthorName(
	conversationId: string,
	senderId: string | null,
): string {
	const me = useWatch(usePhone().me);
	const members = use(SendersContext);
	const contact = useQuery(getContact, conversationId);
	if (senderId === me.id) return t`You`;
	const author = members ? members.find(({ id }) => id === senderId) : contact;
	return author?.name ?? t`An earlier message`;
}

/** A heading and some words beside a bar. Always text, so that quoting a photo never shows it. */
export function QuotedWords({
	heading,
	words,
	note,
	lines,
	ink,
}: {
	heading: string;
	words: string | null;
	note?: string;
	lines: number;
	ink: Ink;
}): ReactElement {
	return (
		<View style={[styles.barred, { borderColor: usePalette()[ink] }]}>
			<Text
				variant="caption"
				ink={ink}
				numberOfLines={1}
				style={styles.heading}
			>
				{heading}
			</Text>
			{words ? (
				<UserText variant="detail" ink={ink} numberOfLines={lines}>
					{words}
				</UserText>
			) : null}
			{note ? (
				<Text variant="caption" ink={ink} style={styles.note}>
					{note}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	barred: { borderStartWidth: 3, paddingStart: SPACE.sm, overflow: "hidden" },
	heading: { fontWeight: "600" },
	note: { fontStyle: "italic" },
});
