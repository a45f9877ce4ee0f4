import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card as Block } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text, UserText } from "@/components/ui/text";
import {
	type Card,
	WRITTEN_FIELDS,
	type WrittenField,
} from "@/src/rules/profile";
import { SPACE } from "@/theme";
import { FIELDS } from "./fields";

const writtenIn = (card: Card): WrittenField[] =>
	WRITTEN_FIELDS.filter((field) => card[field]);

export function WrittenFields({ card }: { card: Card }): ReactElement | null {
	const fields = writtenIn(card);
	if (fields.length === 0) return null;
	return (
		<Block>
			{fields.map((field) => (
				<Column key={field} gap="xs">
					<Text variant="label" ink="muted">
						{FIELDS[field]().label}
					</Text>
					<UserText>{card[field]}</UserText>
				</Column>
			))}
		</Block>
	);
}

/** `WrittenFields`, shortened for a card in a list. */
export function WrittenLines({ card }: { card: Card }): ReactElement | null {
	const fields = writtenIn(card);
	if (fields.length === 0) return null;
	return (
		<Column gap="xs" style={styles.lines}>
			{fields.map((field) => (
				<Row key={field}>
					{field !== "about" && (
						<Icon {...FIELDS[field]()} size={16} ink="muted" />
					)}
					<UserText
						variant="detail"
						ink={field === "about" ? "text" : "muted"}
						numberOfLines={2}
						style={styles.line}
					>
						{card[field]}
					</UserText>
				</Row>
			))}
		</Column>
	);
}

const styles = StyleSheet.create({
	lines: { paddingHorizontal: SPACE.xs },
	line: { flex: 1 },
});
