import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { ChoiceList } from "@/components/ui/choice";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { SectionLabel } from "@/components/ui/section";
import { Submit } from "@/components/ui/submit";
import { TextField } from "@/components/ui/text-field";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { usePhone } from "@/hooks/usePhone";
import { useTask } from "@/hooks/useTask";
import { fileReport } from "@/src/actions/reports";
import {
	REPORT_KINDS,
	REPORT_NOTE_LIMIT,
	type ReportKind,
} from "@/src/rules/report";
import type { Person } from "@/src/stores/contacts";
import type { Evidence } from "@/src/stores/reports";
import { isolated } from "@/src/text/people";
import { reportKindText } from "@/src/text/reports";
import { EvidencePicker } from "./evidence-picker";

export function ReportForm({
	person,
	attached,
}: {
	person: Person;
	attached: readonly Evidence[];
}): ReactElement {
	const phone = usePhone();
	const [kind, setKind] = useState<ReportKind | null>(null);
	const [note, setNote] = useState("");
	const [ticked, setChosen] = useState<readonly Evidence[] | null>(null);
	const chosen = ticked ?? attached;
	const filing = useTask(
		() => phone.call(fileReport, person, { kind, note }, chosen),
		{ inline: true },
	);
	const allowLeaving = useDiscardGuard(
		kind !== null || ticked !== null || note.trim() !== "",
		{
			title: t`Discard the report about ${{ name: isolated(person.name) }}?`,
			cancel: t`Keep writing`,
		},
	);

	async function save(): Promise<void> {
		const filed = await filing.run();
		if (!filed.ok) return;
		allowLeaving();
		router.replace(`/me/reports/${filed.value}`);
	}

	return (
		<Screen
			title={t`Report ${{ name: isolated(person.name) }}`}
			leading={<Avatar avatar={person.avatar} size={36} />}
			footer={
				<Submit
					label={t`Save report`}
					busy={filing.busy}
					problem={filing.problem}
					onPress={save}
				/>
			}
		>
			<NoticeStrip
				icon={Smartphone}
				text={t`Nobody receives this report. It stays on your phone, so that you can show it to someone you trust.`}
			/>
			<Column gap="sm">
				<SectionLabel>{t`What happened?`}</SectionLabel>
				<ChoiceList
					label={t`What happened?`}
					options={REPORT_KINDS.map((value) => ({
						value,
						label: reportKindText(value),
					}))}
					value={kind}
					onChange={(picked) => {
						setKind(picked);
						filing.clearProblem();
					}}
				/>
			</Column>
			<EvidencePicker
				personId={person.id}
				attached={attached}
				chosen={chosen}
				onChange={setChosen}
			/>
			<TextField
				multiline
				label={t`Your own words (optional)`}
				value={note}
				onChangeText={setNote}
				limit={REPORT_NOTE_LIMIT.characters}
			/>
		</Screen>
	);
}
