import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button, ButtonPair } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { Seeker } from "@/src/stores/find";
import { SPACE } from "@/theme";
import { useSeekerWords } from "./useSeekerWords";

/** Says above every screen that a contact is looking for the user. */
export function SeekerCard({
	seeker,
	onAnswer,
	onStop,
}: {
	seeker: Seeker;
	onAnswer(): void;
	onStop(): void;
}): ReactElement {
	const { title, body } = useSeekerWords(seeker);
	useAnnouncement(title);
	return (
		<Card role="group" aria-label={title} tone="caution" style={styles.card}>
			<Row gap="md">
				<Avatar avatar={seeker.avatar} size={44} />
				<View style={styles.words}>
					<Text role="alert" variant="strong">
						{title}
					</Text>
					<Text variant="caption">{body}</Text>
				</View>
			</Row>
			<ButtonPair>
				<Button
					compact
					grow
					variant="secondary"
					label={t`Stop the search`}
					onPress={onStop}
				/>
				<Button
					compact
					grow
					label={t({
						message: "Answer",
						comment: "Verb: answer someone who is looking for you",
					})}
					onPress={onAnswer}
				/>
			</ButtonPair>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: SPACE.md, gap: SPACE.sm },
	words: { flex: 1 },
});
