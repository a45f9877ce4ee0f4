import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Screen } from "@/components/ui/screen";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { recognises } from "@/src/api/people";
import { listContacts } from "@/src/stores/contacts";
import { getGroup } from "@/src/stores/groups";
import { NewGroupForm } from "./new-group-form";

/** The form for a new group, filled in from an earlier one. A lost phone can be unticked there. */
export function StartAfresh({ groupId }: { groupId: string }): ReactElement {
	const phone = usePhone();
	const group = useQuery(getGroup, groupId);
	const contacts = useQuery(listContacts);
	if (group === undefined || !contacts) return <Screen title={t`New group`} />;
	const contactIds = contacts
		.filter((contact) => group?.members.some(({ id }) => id === contact.id))
		.filter((contact) => phone.call(recognises, contact))
		.map(({ id }) => id);
	return <NewGroupForm suggested={{ title: group?.title ?? "", contactIds }} />;
}
