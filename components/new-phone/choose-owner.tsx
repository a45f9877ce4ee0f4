import { t } from "@lingui/core/macro";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { SearchPill } from "@/components/ui/search-pill";
import { SectionNote } from "@/components/ui/section";
import { Instruction } from "@/components/verify/instruction";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useDates } from "@/hooks/useDates";
import { useInRange } from "@/hooks/useInRange";
import { useQuery } from "@/hooks/useQuery";
import { replacePhone, tellApart } from "@/src/actions/new-phone";
import { findNamesake } from "@/src/rules/look-alike";
import { mayReplace } from "@/src/rules/new-phone";
import { withName } from "@/src/rules/search";
import { type Contact, listContacts } from "@/src/stores/contacts";
import { joinSentences } from "@/src/text/lists";
import { isolated } from "@/src/text/people";
import { SPACE } from "@/theme";

const SEARCH_ABOVE = 8;

/** Asks whose new phone `contact` is. Contacts of the same name come first, but none is chosen for the user. */
export function ChooseOwner({
	contact,
	onReplaced,
}: {
	contact: Contact;
	onReplaced(groupIds: string[]): void;
}): ReactElement {
	const [typed, setTyped] = useState("");
	const replacing = useAction(replacePhone);
	const tellingApart = useAction(tellApart);
	const offered = useQuery(listContacts)?.filter((older) =>
		mayReplace(contact, older),
	);
	const rank = (older: Contact): number =>
		findNamesake([older], contact.nickname) ? 0 : 1;
	const found = withName(offered ?? [], typed).sort(
		(a, b) => rank(a) - rank(b),
	);

	async function replace(older: Contact, stillNear: boolean): Promise<void> {
		const name = isolated(older.name);
		const agreed = await askToConfirm({
			title: t`Is this ${name}'s new phone?`,
			message: joinSentences(
				t`Say yes only if ${name} was the person next to you when you verified it. The old phone loses your trust for good, and is removed from your groups.`,
				stillNear && t`The phone that ${name} had before is in range now.`,
			),
			action: t`Yes, use the new phone`,
		});
		if (!agreed) return;
		const replaced = await replacing.run(older.id, contact.id);
		if (replaced.ok) onReplaced(replaced.value);
	}

	async function keepApart(): Promise<void> {
		if ((await tellingApart.run(contact.id)).ok) goBack();
	}

	return (
		<Screen
			title={t`New phone`}
			leading={<Avatar avatar={contact.avatar} size={36} />}
			scroll={false}
			footer={
				<Button
					label={t`This is someone new`}
					variant="secondary"
					onPress={keepApart}
				/>
			}
		>
			<CardList
				data={found}
				renderItem={({ item }) => <Candidate older={item} onPress={replace} />}
				ListHeaderComponent={
					<Column gap="lg" style={styles.head}>
						<Instruction
							title={t`Whose new phone is this?`}
							words={t`It uses the nickname ${{ nickname: isolated(contact.nickname) }}. Anyone can pick a name, so go by the person you verified it with.`}
						/>
						{offered && offered.length > SEARCH_ABOVE && (
							<SearchPill
								label={t`Search contacts`}
								value={typed}
								onChangeText={setTyped}
							/>
						)}
					</Column>
				}
				ListEmptyComponent={
					offered && (
						<SectionNote>
							{offered.length > 0
								? t`No contact has that name.`
								: t`There is no earlier contact to choose. Blocked and revoked contacts are not offered.`}
						</SectionNote>
					)
				}
			/>
		</Screen>
	);
}

function Candidate({
	older,
	onPress,
}: {
	older: Contact;
	onPress(older: Contact, stillNear: boolean): void;
}): ReactElement {
	const { dayAndTime } = useDates();
	const inRange = useInRange(older.id);
	return (
		<ListRow
			card
			title={older.name}
			leading={<Avatar avatar={older.avatar} />}
			detail={
				older.verifiedOn === null
					? t`Not verified`
					: t`Verified: ${{ when: dayAndTime(older.verifiedOn) }}`
			}
			onPress={() => onPress(older, inRange)}
		/>
	);
}

const styles = StyleSheet.create({ head: { paddingVertical: SPACE.md } });
