import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FindButton } from "@/components/find/find-button";
import { Avatar } from "@/components/ui/avatar";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { usePaging } from "@/hooks/usePaging";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { findObstacle } from "@/src/rules/find";
import { type Contact, searchContacts } from "@/src/stores/contacts";
import { SIZE, SPACE } from "@/theme";
import { ContactStatus } from "./contact-status";
import { LooseEnds } from "./loose-ends";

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
			ListHeaderComponent={LooseEnds}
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
	const findable = findObstacle(contact) === null;
	// Find lies over the row and not in it, as screen readers skip a button inside a button.
	return (
		<View style={styles.row}>
			<ListRow
				card
				lines={1}
				title={contact.name}
				leading={<Avatar avatar={contact.avatar} />}
				detail={<ContactStatus contact={contact} />}
				onPress={() => router.push(`/contact/${contact.id}`)}
				trailing={findable && <View style={styles.roomForFind} />}
			/>
			{findable && (
				<View style={styles.find}>
					<FindButton person={contact} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { justifyContent: "center" },
	roomForFind: { width: SIZE.target },
	find: { position: "absolute", end: SPACE.card },
});
