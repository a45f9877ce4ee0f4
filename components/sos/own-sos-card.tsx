import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PublicMark } from "@/components/posts/public-label";
import { WordsAndPlace } from "@/components/posts/statement-body";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column, Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Text } from "@/components/ui/text";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { usePermission } from "@/hooks/usePermission";
import { useQuery } from "@/hooks/useQuery";
import { markSafe } from "@/src/actions/sos";
import { isEmergency } from "@/src/rules/sos";
import { getOwnSosSummary, type OwnSosSummary } from "@/src/stores/own-sos";
import { joinSentences } from "@/src/text/lists";
import { SPACE } from "@/theme";
import { NoEmergencyService, PositionAge, StatusLine } from "./status-line";

function reachOf({
	audience,
	recipients,
	reached,
	owedToPublic,
}: OwnSosSummary): string {
	const inPublic = owedToPublic
		? t`No phone nearby has taken it yet.`
		: t`A phone nearby has taken it.`;
	return joinSentences(
		audience === "everyone" ? t`Everyone nearby.` : t`Verified contacts only.`,
		recipients > 0
			? plural(recipients, {
					one: `Reached ${reached} of # verified contact.`,
					other: `Reached ${reached} of # verified contacts.`,
				})
			: t`You have no verified contact to tell.`,
		audience === "everyone"
			? inPublic
			: owedToPublic && t`Strangers may still see your earlier SOS.`,
	);
}

function PositionToFollow({ hasPoint }: { hasPoint: boolean }): ReactElement {
	const location = usePermission("location");
	if (location.status !== "granted")
		return (
			<NoticeStrip
				tone="caution"
				text={t`Your position can't follow.`}
				action={t`Allow location`}
				onPress={location.ask}
			/>
		);
	return (
		<NoticeStrip
			tone="caution"
			text={
				hasPoint
					? t`A new position follows when GPS finds one. Keep the app open.`
					: t`No position sent yet. It follows when GPS finds one. Keep the app open, with Location on.`
			}
		/>
	);
}

function RaisedSos({ sos }: { sos: OwnSosSummary }): ReactElement {
	const ending = useAction(markSafe);

	async function end(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Mark yourself safe?`,
			message: t`This ends your SOS, and tells the people it went to.`,
			action: t`Mark me safe`,
		});
		if (agreed) await ending.run();
	}

	return (
		<Card testID="own-sos" tone="danger">
			<Text variant="label">{t`Your status`}</Text>
			<StatusLine status={sos.status} />
			<WordsAndPlace text={sos.text} place={sos.place} />
			<Column gap="xs" aria-live="polite">
				<Text variant="detail">{reachOf(sos)}</Text>
				{sos.hasPoint && <PositionAge takenAt={sos.pointTakenAt} />}
				{sos.audience === "everyone" && <PublicMark />}
			</Column>
			{sos.locating && <PositionToFollow hasPoint={sos.hasPoint} />}
			<Row wrap>
				<Button
					compact
					grow
					variant="secondary"
					label={t`Update my SOS`}
					onPress={() => router.push("/sos")}
				/>
				<Button
					compact
					grow
					variant="secondary"
					label={t`I'm safe`}
					busy={ending.busy}
					onPress={end}
				/>
			</Row>
			<NoEmergencyService />
		</Card>
	);
}

/** With no SOS raised it is one line high, to leave the screen to other people's. */
export function OwnSosCard(): ReactElement {
	const sos = useQuery(getOwnSosSummary);
	if (sos && isEmergency(sos.status)) return <RaisedSos sos={sos} />;
	return (
		<Card testID="own-sos" style={styles.idle}>
			{sos && (
				<Column gap="xs" style={styles.ended}>
					<Text variant="label">{t`Your status`}</Text>
					<StatusLine status={sos.status} />
					<Text variant="caption" aria-live="polite">
						{reachOf(sos)}
					</Text>
				</Column>
			)}
			<Row wrap>
				<Text
					variant="caption"
					ink="muted"
					style={styles.note}
				>{t`Not an emergency service`}</Text>
				<Button
					compact
					grow
					variant="danger"
					icon={Siren}
					label={t`Raise an SOS`}
					onPress={() => router.push("/sos")}
				/>
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	idle: { padding: SPACE.xs, gap: SPACE.xs },
	ended: { padding: 10, paddingBottom: 0 },
	note: {
		flexGrow: 1,
		flexBasis: "35%",
		paddingStart: 10,
		paddingVertical: SPACE.xs,
	},
});
