import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Flag from "lucide-react-native/icons/flag";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundMinus from "lucide-react-native/icons/user-round-minus";
import type { ReactElement } from "react";
import { MemberBadge, mayManage } from "@/components/groups/standing";
import { useRemoveMember } from "@/components/groups/useRemoveMember";
import { ConsentButton } from "@/components/people/consent-button";
import { openReport } from "@/components/safety/open-report";
import { useBlocking } from "@/components/safety/useBlocking";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { Text, UserText } from "@/components/ui/text";
import type { Group } from "@/src/stores/groups";
import type { Member } from "@/src/stores/members";

interface MemberProps {
	group: Group;
	member: Member;
}

function RemoveRow({ group, member }: MemberProps): ReactElement {
	const removeMember = useRemoveMember(group.id);

	async function remove(): Promise<void> {
		if (await removeMember(member)) goBack();
	}

	return (
		<ListRow
			danger
			icon={UserRoundMinus}
			title={member.invited ? t`Take back invitation` : t`Remove from group`}
			onPress={remove}
		/>
	);
}

function PrivateChat({ id, isContact }: Member): ReactElement {
	if (isContact)
		return (
			<Section>
				<ListRow
					icon={MessageCircle}
					title={t`Open private chat`}
					onPress={() => router.push(`/chat/${id}`)}
				/>
				<ListRow
					icon={CircleUserRound}
					title={t`Contact details`}
					onPress={() => router.push(`/contact/${id}`)}
				/>
			</Section>
		);
	return (
		<Card>
			<Column gap="xs">
				<Text variant="strong">{t`Not one of your contacts`}</Text>
				<Text variant="detail" ink="muted">
					{t`Sharing a group gives no private chat. One opens only after you both agree to it.`}
				</Text>
			</Column>
			<ConsentButton personId={id} first />
		</Card>
	);
}

function roleOf({ group, member }: MemberProps): string {
	if (member.gone) return t`Former member`;
	if (member.invited)
		return t({ message: "Invited", comment: "Said of one person" });
	return member.id === group.ownerId
		? t({ message: "Owner", comment: "Of a group" })
		: t`Member`;
}

export function MemberDetails(props: MemberProps): ReactElement {
	const { group, member } = props;
	const { block, unblock } = useBlocking();
	const person = { id: member.id, name: member.name, avatar: member.avatar };
	return (
		<Screen title={roleOf(props)} subtitle={group.title}>
			<Column centered gap="sm">
				<Avatar avatar={member.avatar} size={88} />
				<UserText variant="title" centered>
					{member.name}
				</UserText>
				<MemberBadge member={member} />
			</Column>
			{!member.blocked && <PrivateChat {...member} />}
			<Section>
				<ListRow
					icon={Flag}
					title={t`Report`}
					onPress={() => openReport(person)}
				/>
				{member.blocked ? (
					<ListRow
						icon={Ban}
						title={t`Unblock`}
						trailing={null}
						onPress={() => unblock(person)}
					/>
				) : (
					<ListRow
						danger
						icon={Ban}
						title={t`Block`}
						onPress={() => block(person)}
					/>
				)}
				{mayManage(group) && !member.gone && <RemoveRow {...props} />}
			</Section>
		</Screen>
	);
}

export function MissingMember(): ReactElement {
	return (
		<Screen title={t`Member`}>
			<EmptyState
				icon={UserRoundMinus}
				title={t`They are not in this group`}
				detail={t`They left, declined or were removed.`}
			/>
		</Screen>
	);
}
