import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Smartphone from "lucide-react-native/icons/smartphone";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { FindPermission } from "@/components/find/find-permission";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Instruction } from "@/components/verify/instruction";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { inviteToGroup } from "@/src/actions/groups";
import { retryUndelivered } from "@/src/actions/undelivered";
import type { Contact } from "@/src/stores/contacts";
import { getGroup } from "@/src/stores/groups";
import { countUndelivered } from "@/src/stores/undelivered";
import { isolated } from "@/src/text/people";

/** What the change of phone did, and the steps that it leaves to the user. */
export function PhoneReplaced({
	contact,
	groupIds,
}: {
	contact: Contact;
	/** The groups that the old phone was in. */
	groupIds: readonly string[];
}): ReactElement {
	const undelivered = useQuery(countUndelivered, contact.id) ?? 0;
	const retrying = useAction(retryUndelivered);

	async function resend(): Promise<void> {
		if ((await retrying.run(contact.id)).ok)
			showToast(t`Sending to the new phone`);
	}

	// The screens underneath may show the old contact, who is gone.
	function openChat(): void {
		router.dismissTo("/");
		router.push(`/chat/${contact.id}`);
	}

	return (
		<Screen
			title={t`New phone`}
			glow={0.6}
			footer={<Button label={t`Open chat`} onPress={openChat} />}
		>
			<Column centered>
				<Emblem icon={Smartphone} tone="verified" size={72} />
				<Instruction
					title={t`${{ name: isolated(contact.name) }} has a new phone`}
					words={t`Your messages are now in one chat. The old phone is no longer a contact, so it can't message or find you.`}
				/>
			</Column>
			{(undelivered > 0 || groupIds.length > 0) && (
				<Section label={t`What is left to do`}>
					{undelivered > 0 && (
						<ListRow
							icon={CircleAlert}
							title={plural(undelivered, {
								one: "# message wasn't delivered",
								other: "# messages weren't delivered",
							})}
							trailing={
								<Button
									compact
									variant="secondary"
									label={t`Resend`}
									onPress={resend}
								/>
							}
						/>
					)}
					{groupIds.map((id) => (
						<FormerGroup key={id} groupId={id} contactId={contact.id} />
					))}
				</Section>
			)}
			<FindPermission contact={contact} />
		</Screen>
	);
}

function FormerGroup({
	groupId,
	contactId,
}: {
	groupId: string;
	contactId: string;
}): ReactElement | null {
	const group = useQuery(getGroup, groupId);
	const inviting = useAction(inviteToGroup);
	const { me } = usePhone();
	if (!group) return null;
	if (group.ownerId !== me.get().id)
		return (
			<ListRow
				icon={UsersRound}
				title={group.title}
				detail={t`The old phone can still read this group. Ask its owner to remove it.`}
			/>
		);
	const invited = group.members.some(({ id }) => id === contactId);
	return (
		<ListRow
			icon={UsersRound}
			title={group.title}
			detail={
				invited ? t`The new phone is invited` : t`The old phone was removed`
			}
			trailing={
				!invited && (
					<Button
						compact
						variant="secondary"
						label={t`Invite`}
						spokenLabel={t`Invite to ${{ group: isolated(group.title) }}`}
						onPress={() => inviting.run(groupId, [contactId])}
					/>
				)
			}
		/>
	);
}
