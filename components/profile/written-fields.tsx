import type { ReactElement } from "react";
import { Card as Block } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Text, UserText } from "@/components/ui/text";
import { type Card, WRITTEN_FIELDS } from "@/src/rules/profile";
import { FIELDS } from "./fields";

export function WrittenFields({ card }: { card: Card }): ReactElement | null {
	const fields = WRITTEN_FIELDS.filter((field) => card[field]);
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
