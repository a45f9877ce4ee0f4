import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { usePaging } from "@/hooks/usePaging";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { type Contact, searchContacts } from "@/src/stores/contacts";
import { ContactStatus } from "./contact-status";

/** Undefined while it first loads. */
export function useHasContacts(): boolean | undefined {
	const first = useFocusedQuery(searchContacts, "", 1);
	return first && first.length > 0;
}

export function ContactList({ typed }: { typed: string }): ReactElement | null {
	const { mode } = useWatch(usePhone().settings);
	const { limit, loadMore } = usePaging();
	const found = useFocusedQuery(searchContacts, typed, limit);
	const searchable = useHasContacts();
	if (!found || searchable === undefined) return null;
	return (
		<CardList
			data={found}
			renderItem={({ item }) => <ContactRow contact={item} />}
			onEndReached={() => loadMore(found)}
			ListEmptyComponent={
				searchable ? (
					<EmptyState
						icon={SearchX}
						title={t`No contact has that name`}
						detail={t`Try a part of their nickname, or your label for them.`}
					/>
				) : (
					<EmptyState
						icon={UsersRound}
						title={t`No contacts yet`}
						detail={
							mode === "protected"
								? t`Stand next to a parent or friend who has this app, and both tap Add in person.`
								: t`Add someone who is next to you, or wave at people in Nearby.`
						}
					/>
				)
			}
		/>
	);
}

function ContactRow({ contact }: { contact: Contact }): ReactElement {
	return (
		<ListRow
			card
			lines={1}
			title={contact.name}
			leading={<Avatar avatar={contact.avatar} />}
			detail={<ContactStatus contact={contact} />}
			onPress={() => router.push(`/contact/${contact.id}`)}
		/>
	);
}
