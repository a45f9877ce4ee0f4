import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { ChooseOwner } from "@/components/new-phone/choose-owner";
import { PhoneReplaced } from "@/components/new-phone/phone-replaced";
import { MissingPerson } from "@/components/people/missing-person";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { getContact } from "@/src/stores/contacts";

export default function NewPhoneRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const contact = useQuery(getContact, id);
	const [formerGroups, setFormerGroups] = useState<string[] | null>(null);
	if (contact === undefined) return <Screen title={t`New phone`} />;
	if (contact === null) return <MissingPerson title={t`New phone`} />;
	return formerGroups ? (
		<PhoneReplaced contact={contact} groupIds={formerGroups} />
	) : (
		<ChooseOwner contact={contact} onReplaced={setFormerGroups} />
	);
}
