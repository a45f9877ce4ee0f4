import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSendPosition } from "@/components/guidance/useSendPosition";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useQuery } from "@/hooks/useQuery";
import { silenceSeeker, stopSeeker } from "@/src/actions/find";
import { searchNotice } from "@/src/api/find";
import type { Seeker } from "@/src/stores/find";
import type { MessageState } from "@/src/stores/messages";
import { getPointState } from "@/src/stores/points";
import { SPACE } from "@/theme";

const POSITION_NOTICES: Record<MessageState, () => string> = {
	queued: () => t`Your position will go when a phone is in range.`,
	relayed: () => t`Your position is on its way.`,
	delivered: () => t`They have your position.`,
	read: () => t`They have your position.`,
	failed: () => t`Your position could not be sent.`,
};

/**
 * Tells the user that a contact is looking for them, with the same buttons as the
 * notification.
 */
export function SeekerCard({ seeker }: { seeker: Seeker }): ReactElement {
	const { title, body, kind } = searchNotice(seeker);
	const stop = useAction(stopSeeker);
	const silence = useAction(silenceSeeker);
	// Problems show in the card, as a toast would cover the Stop button.
	const position = useSendPosition(seeker.id, { inline: true });
	const state = useQuery(getPointState, position.sentId ?? "");
	const news = position.problem ?? (state && POSITION_NOTICES[state]());
	useAnnouncement(news);
	useAnnouncement(`${title}. ${body}`);
	return (
		<Card role="alert" tone="caution" style={styles.card}>
			<Row gap="md">
				<Avatar avatar={seeker.avatar} size={44} />
				<View style={styles.words}>
					<Text variant="strong" numberOfLines={1}>
						{seeker.name}
					</Text>
					<Text variant="detail">
						{t({
							message: "is looking for you",
							comment: "On a line of its own, under a contact's name",
						})}
					</Text>
				</View>
			</Row>
			<Row wrap>
				<Button
					compact
					grow
					label={t({ message: "Stop", comment: "Verb: stop a search" })}
					onPress={() => stop.run(seeker.id)}
				/>
				{/* Stays after the ring ends, so that a second tap cannot land on "Send my position". */}
				{seeker.ring > 0 && (
					<Button
						compact
						grow
						variant="secondary"
						icon={BellOff}
						label={t({ message: "Silence", comment: "Verb: stop the ringing" })}
						disabled={kind !== "ring"}
						onPress={() => silence.run(seeker.id)}
					/>
				)}
				<Button
					compact
					grow
					variant="secondary"
					icon={MapPin}
					label={position.locating ? t`Waiting for GPS` : t`Send my position`}
					busy={position.locating}
					onPress={position.send}
				/>
			</Row>
			<Text variant="caption" centered>
				{news ?? body}
			</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: SPACE.md },
	words: { flex: 1 },
});
