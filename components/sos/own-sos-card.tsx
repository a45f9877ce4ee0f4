import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { PublicLabel } from "@/components/posts/public-label";
import { WordsAndPlace } from "@/components/posts/statement-body";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { markSafe } from "@/src/actions/sos";
import { isEmergency } from "@/src/rules/sos";
import { getOwnSosSummary, type OwnSosSummary } from "@/src/stores/own-sos";
import { joinSentences } from "@/src/text/lists";
import { NoEmergencyService, StatusLine } from "./status-line";

function reachOf({
	audience,
	recipients,
	reached,
	owedToPublic,
	hasPoint,
}: OwnSosSummary): string {
	const inPublic = owedToPublic
		? t`No phone nearby has taken it yet.`
		: t`A phone nearby has taken it.`;
	const withPosition =
		audience === "everyone"
			? t`Everyone nearby, with your position.`
			: t`Verified contacts only, with your position.`;
	const withoutPosition =
		audience === "everyone" ? t`Everyone nearby.` : t`Verified contacts only.`;
	return joinSentences(
		hasPoint ? withPosition : withoutPosition,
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

export function OwnSosCard(): ReactElement {
	const sos = useQuery(getOwnSosSummary);
	const ending = useAction(markSafe);
	const raised = sos ? isEmergency(sos.status) : false;

	async function end(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Mark yourself safe?`,
			message: t`This ends your SOS, and tells the people it went to.`,
			action: t`Mark me safe`,
		});
		if (agreed) await ending.run();
	}

	return (
		<Card testID="own-sos" tone={raised ? "danger" : undefined}>
			{sos && (
				<>
					<Text variant="label">{t`Your status`}</Text>
					<StatusLine status={sos.status} />
					<WordsAndPlace text={sos.text} place={sos.place} />
					<Text variant="detail" aria-live="polite">
						{reachOf(sos)}
					</Text>
					{sos.audience === "everyone" && <PublicLabel />}
				</>
			)}
			{raised ? (
				<Column gap="sm">
					<Button
						compact
						variant="secondary"
						label={t`Update my SOS`}
						onPress={() => router.push("/sos")}
					/>
					<Button
						compact
						variant="secondary"
						label={t`I'm safe`}
						busy={ending.busy}
						onPress={end}
					/>
				</Column>
			) : (
				<Button
					variant="danger"
					icon={Siren}
					label={t`Raise an SOS`}
					onPress={() => router.push("/sos")}
				/>
			)}
			<NoEmergencyService />
		</Card>
	);
}
