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
import { formatCount } from "@/src/text/format";
import { AUDIENCE_WORDS, NoEmergencyService, StatusLine } from "./status-line";

function reachOf({
	audience,
	recipients,
	reached,
	owedToPublic,
	hasPoint,
}: OwnSosSummary): string {
	const inPublic = owedToPublic
		? "No phone nearby has taken it yet."
		: "A phone nearby has taken it.";
	return [
		`${AUDIENCE_WORDS[audience]}${hasPoint ? ", with your position" : ""}.`,
		recipients > 0
			? `Reached ${reached} of ${formatCount(recipients, "verified contact")}.`
			: "You have no verified contact to tell.",
		audience === "everyone"
			? inPublic
			: owedToPublic && "Strangers may still see your earlier SOS.",
	]
		.filter(Boolean)
		.join(" ");
}

export function OwnSosCard(): ReactElement {
	const sos = useQuery(getOwnSosSummary);
	const ending = useAction(markSafe);
	const raised = sos ? isEmergency(sos.status) : false;

	async function end(): Promise<void> {
		const agreed = await askToConfirm({
			title: "Mark yourself safe?",
			message: "This ends your SOS, and tells the people it went to.",
			action: "Mark me safe",
		});
		if (agreed) await ending.run();
	}

	return (
		<Card testID="own-sos" tone={raised ? "danger" : undefined}>
			{sos && (
				<>
					<Text variant="label">Your status</Text>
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
						label="Update my SOS"
						onPress={() => router.push("/sos")}
					/>
					<Button
						compact
						variant="secondary"
						label="I'm safe"
						busy={ending.busy}
						onPress={end}
					/>
				</Column>
			) : (
				<Button
					variant="danger"
					icon={Siren}
					label="Raise an SOS"
					onPress={() => router.push("/sos")}
				/>
			)}
			<NoEmergencyService />
		</Card>
	);
}
