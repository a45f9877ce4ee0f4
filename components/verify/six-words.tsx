import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { wordsWith } from "@/src/actions/verification";
import { SIZE } from "@/theme";

/** One under the other, so that two people read them in the same order. */
export function SixWords({
	words,
}: {
	words: readonly string[];
}): ReactElement {
	const numbered = words.map((word, index) => ({ word, place: index + 1 }));
	return (
		<Card style={styles.card}>
			<Column gap="xs" role="list" aria-label={t`Six words`}>
				{numbered.map(({ word, place }) => (
					<Row
						key={place}
						gap="lg"
						role="listitem"
						accessible
						accessibilityLanguage="en"
					>
						<Text ink="muted" style={styles.place}>
							{place}
						</Text>
						<Text variant="heading">{word}</Text>
					</Row>
				))}
			</Column>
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
	card: { minHeight: 260, alignItems: "center" },
	place: { fontVariant: ["tabular-nums"] },
	answer: { minHeight: SIZE.control },
});
