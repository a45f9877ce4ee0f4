import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ContactDetails } from "@/components/contacts/contact-details";
import { MissingPerson } from "@/components/people/missing-person";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { getContact } from "@/src/stores/contacts";

export default function ContactRoute(): ReactElement {
	const contact = useQuery(
		getContact,
		useLocalSearchParams<{ id: string }>().id,
	);
	if (contact === null)
		return (
			<MissingPerson
				title={t({ message: "Contact", comment: "Noun: a person" })}
			/>
		);
	return (
		<Screen title={t`Contact`}>
			{contact && <ContactDetails key={contact.id} contact={contact} />}
		</Screen>
	);
}
