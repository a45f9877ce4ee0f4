import { t } from "@lingui/core/macro";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { EvidenceFile } from "@/components/media/attachment-body";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { goBack } from "@/components/ui/screen-header";
import { Section, SectionLabel } from "@/components/ui/section";
import { Text, UserText } from "@/components/ui/text";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useDates } from "@/hooks/useDates";
import { useQuery } from "@/hooks/useQuery";
import { discardReport } from "@/src/actions/reports";
import { listEvidence, type Report } from "@/src/stores/reports";
import { isolated } from "@/src/text/people";
import { evidenceText, reportKindText } from "@/src/text/reports";
import { BlockButton } from "./block-button";

export function SavedReport({ report }: { report: Report }): ReactElement {
	const { targetId, name, label, avatar, kind, note } = report;
	const evidence = useQuery(listEvidence, report.id) ?? [];
	const discarding = useAction(discardReport);
	const { dayAndTime } = useDates();

	async function discard(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Delete the report about ${{ name: isolated(name) }}?`,
			message: t`Its evidence goes too. There is no other copy.`,
			action: t`Delete`,
			danger: true,
		});
		if (agreed && (await discarding.run(report.id)).ok) goBack();
	}

	return (
		<>
			<NoticeStrip
				icon={Smartphone}
				text={t`Saved under Me, in Reports. Nobody was told. If you feel unsafe, show it to an adult you trust or to the police.`}
			/>
			<ListRow
				card
				title={name}
				leading={<Avatar avatar={avatar} />}
				detail={[
					label && t`In your contacts as ${{ name: isolated(label) }}`,
					reportKindText(kind),
					dayAndTime(report.createdOn),
				]
					.filter(Boolean)
					.join("\n")}
			/>
			<BlockButton person={{ id: targetId, name: label ?? name, avatar }} />
			{note !== "" && (
				<Column gap="sm">
					<SectionLabel>{t`Your own words`}</SectionLabel>
					<Card>
						<UserText selectable>{note}</UserText>
					</Card>
				</Column>
			)}
			{evidence.length > 0 && (
				<Column gap="sm">
					<SectionLabel>{t`What they sent`}</SectionLabel>
					{evidence.map(({ id, type, heading, body, sentOn, point }) => (
						<Card key={id}>
							<Column gap="xs">
								<UserText selectable>
									{evidenceText({ type, heading, body, point })}
								</UserText>
								<EvidenceFile id={id} type={type} />
								<Text variant="caption" ink="muted">
									{dayAndTime(sentOn)}
								</Text>
							</Column>
						</Card>
					))}
				</Column>
			)}
			<Section>
				<ListRow
					danger
					icon={Trash}
					title={t`Delete report`}
					onPress={discard}
				/>
			</Section>
		</>
	);
}
