import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MissingPerson } from "@/components/people/missing-person";
import { useReportSubject } from "@/components/safety/open-report";
import { ReportForm } from "@/components/safety/report-form";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { getContact } from "@/src/stores/contacts";

export default function ReportRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const contact = useQuery(getContact, id);
	const subject = useReportSubject(id);
	if (contact === undefined)
		return (
			<Screen
				title={t({ message: "Report", comment: "Verb: report a person" })}
			/>
		);
	const person = contact ?? subject?.person;
	return person ? (
		<ReportForm key={id} person={person} attached={subject?.attached ?? []} />
	) : (
		<MissingPerson title={t`Report`} />
	);
}
