import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";

interface PersonCardProps {
	avatar: number;
	name: string;
	detail?: string;
	/** Beside the name, or under it when the text is large. */
	action?: ReactNode;
	children?: ReactNode;
}

export function PersonCard({
	avatar,
	name,
	detail,
	action,
	children,
}: PersonCardProps): ReactElement {
	return (
		<Card role="group" aria-label={name} style={styles.card}>
			<Row wrap>
				<Row grow gap="md" style={styles.person}>
					<Avatar avatar={avatar} />
					<View style={styles.words}>
						<Text variant="strong">{name}</Text>
						{detail ? (
							<Text variant="caption" ink="muted">
								{detail}
							</Text>
						) : null}
					</View>
				</Row>
				{action}
			</Row>
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: 14 },
	person: { flexBasis: "58%" },
	words: { flex: 1 },
});
