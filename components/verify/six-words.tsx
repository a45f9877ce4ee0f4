import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DirectedView } from "@/components/ui/directed-view";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { wordsWith } from "@/src/actions/verification";
import { numberOfWord } from "@/src/api/introduction";
import { SIZE, SPACE } from "@/theme";

/** One under the other and never mirrored, so that they look the same on both phones. */
export function SixWords({
	words,
}: {
	words: readonly string[];
}): ReactElement {
	const rows = words.map((word, place) => ({ word, place }));
	return (
		<Card style={styles.card}>
			<DirectedView
				direction="ltr"
				role="list"
				aria-label={t`Six words`}
				style={styles.list}
			>
				{rows.map(({ word, place }) => (
					<Row
						key={place}
						wrap
						role="listitem"
						accessible
						accessibilityLanguage="en"
						style={styles.row}
					>
						<Text variant="title">{word}</Text>
						<Text variant="detail" ink="muted" style={styles.number}>
							{numberOfWord(word)}
						</Text>
					</Row>
				))}
			</DirectedView>
		</Card>
	);
}

export function WordsWith({ contactId }: { contactId: string }): ReactElement {
	const phone = usePhone();
	const [words, setWords] = useState<string[]>([]);
	useEffect(
		() => void phone.call(wordsWith, contactId).then(setWords),
		[phone, contactId],
	);
	return <SixWords words={words} />;
}

/**
 * Place these after the words and not in a footer, where large text would let
 * people answer without seeing all six.
 */
export function MatchButtons({
	waiting,
	onMatch,
	onMismatch,
}: {
	waiting?: boolean;
	onMatch(): void;
	onMismatch(): void;
}): ReactElement {
	return (
		<Row wrap>
			<Button
				compact
				grow
				label={t`They don't match`}
				variant="secondary"
				style={styles.answer}
				onPress={onMismatch}
			/>
			<Button
				compact
				grow
				label={t`They match`}
				disabled={waiting}
				style={styles.answer}
				onPress={onMatch}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	card: { minHeight: 212, alignItems: "center", paddingVertical: SPACE.lg },
	list: { minWidth: 220, maxWidth: "100%" },
	row: { rowGap: 0 },
	number: { marginStart: "auto", fontVariant: ["tabular-nums"] },
	answer: { minHeight: SIZE.control, paddingHorizontal: SPACE.sm },
});
