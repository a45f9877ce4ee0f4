import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useEffect } from "react";
import { MissingPerson } from "@/components/contacts/missing-person";
import { reportSubject } from "@/components/safety/open-report";
import { ReportForm } from "@/components/safety/report-form";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { getContact } from "@/src/stores/contacts";

export default function ReportRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const contact = useQuery(getContact, id);
	const handed = useWatch(reportSubject);
	const subject = handed?.person.id === id ? handed : null;
	// Or a later report on the same person would start with this one's post.
	useEffect(() => () => reportSubject.set(null), []);
	if (contact === undefined) return <Screen title="Report" />;
	const person = contact ?? subject?.person;
	return person ? (
		<ReportForm key={id} person={person} attached={subject?.attached ?? []} />
	) : (
		<MissingPerson title="Report" />
	);
}
