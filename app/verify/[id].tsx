import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { MissingPerson } from "@/components/people/missing-person";
import { Screen } from "@/components/ui/screen";
import { VerifyFlow } from "@/components/verify/verify-flow";
import { useQuery } from "@/hooks/useQuery";
import { getContact } from "@/src/stores/contacts";

export default function VerifyRoute(): ReactElement {
	const contact = useQuery(
		getContact,
		useLocalSearchParams<{ id: string }>().id,
	);
	if (contact === null)
		return (
			<MissingPerson
				title={t({
					message: "Verify",
					comment: "Verb: check in person who someone is",
				})}
			/>
		);
	return contact ? (
		<VerifyFlow key={contact.id} contact={contact} />
	) : (
		<Screen title={t`Verify`} />
	);
}
