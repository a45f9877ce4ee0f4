import type { ReactElement, ReactNode } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import type { Person } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";

interface BylineProps {
	author: Omit<Person, "id">;
	badge: ReactNode;
	note: string;
	/** A button at the end of the row. */
	children: ReactNode;
}

/** Who wrote a post, an SOS or a moment. */
export function Byline({
	author,
	badge,
	note,
	children,
}: BylineProps): ReactElement {
	return (
		<Row gap="md">
			<Avatar avatar={author.avatar} size={40} />
			<Column grow gap="xs">
				<Text variant="strong" numberOfLines={2}>
					{isolated(author.name)}
				</Text>
				<Row wrap>
					{badge}
					<Text variant="caption" ink="muted">
						{note}
					</Text>
				</Row>
			</Column>
			{children}
		</Row>
	);
}
