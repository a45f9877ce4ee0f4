import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import type { Person } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";

interface BylineProps {
	author: Omit<Person, "id">;
	badge: ReactNode;
	note?: string;
	/** Buttons at the end of the row. */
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
		<Row>
			<Avatar avatar={author.avatar} size={40} />
			<View style={styles.words}>
				<Text variant="strong" numberOfLines={2}>
					{isolated(author.name)}
				</Text>
				<Row wrap>
					{badge}
					{note ? (
						<Text variant="caption" ink="muted">
							{note}
						</Text>
					) : null}
				</Row>
			</View>
			{children}
		</Row>
	);
}

const styles = StyleSheet.create({ words: { flex: 1 } });
