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

/** The name is missing if this phone does not know the author. */
export function useQuotedAuthor(
	conversationId: string,
	senderId: string | null,
): { mine: boolean; name?: string } {
	const me = useWatch(usePhone().me);
	const members = use(SendersContext);
	const contact = useQuery(getContact, conversationId);
	if (senderId === me.id) return { mine: true, name: t`Your message` };
	const author = members ? members.find(({ id }) => id === senderId) : contact;
	return { mine: false, name: author?.name };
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
