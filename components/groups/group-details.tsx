import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { hasEnded, MAX_GROUP_SIZE } from "@/src/rules/groups";
import type { Group } from "@/src/stores/groups";
import type { Member } from "@/src/stores/members";
import { whyGroupIsShut } from "@/src/text/groups";
import { refusalText } from "@/src/text/refusal";
import { MemberRow, UnknownMembersRow } from "./member-row";
import { headcountOf, mayManage, useGroupStanding } from "./standing";
import { useLeaveGroup } from "./useLeaveGroup";

export function GroupDetails({ group }: { group: Group }): ReactElement {
	const { id, ownerId, members, unknownMembers } = group;
	const standing = useGroupStanding(group);
	const leave = useLeaveGroup();
	const ended = hasEnded(group.state);
	const pending = members.filter(({ invited }) => invited);
	const room = MAX_GROUP_SIZE - members.length;
	const rowOf = (member: Member): ReactElement => (
		<MemberRow
			key={member.id}
			member={member}
			ownerId={ownerId}
			onPress={() => router.push(`/member/${id}/${member.id}`)}
		/>
	);
	return (
		<Screen title={group.title}>
			{standing !== "active" && (
				<NoticeStrip
					tone={standing === "paused" ? "caution" : "neutral"}
					text={whyGroupIsShut(standing)}
				/>
			)}
			{mayManage(group) && standing === "active" && (
				<Section>
					<ListRow
						icon={UserRoundPlus}
						title={t`Invite contacts`}
						detail={
							room > 0
								? plural(
										{ count: room },
										{ one: "# place left", other: "# places left" },
									)
								: refusalText("groupFull", { limit: MAX_GROUP_SIZE })
						}
						onPress={() => router.push(`/group/invite/${id}`)}
					/>
				</Section>
			)}
			<Section
				label={ended ? t`Last known members` : headcountOf(group)}
				note={ended ? undefined : t`Only the owner adds or removes people.`}
			>
				{members.filter(({ invited }) => !invited).map(rowOf)}
				{unknownMembers > 0 && <UnknownMembersRow count={unknownMembers} />}
			</Section>
			{!ended && pending.length > 0 && (
				<Section
					label={t({
						message: "Invited",
						context: "heading of a list of people",
					})}
					note={t`Each holds a place until they answer or you take the invitation back.`}
				>
					{pending.map(rowOf)}
				</Section>
			)}
			{!ended && (
				<Section>
					<ListRow
						danger
						icon={LogOut}
						title={t`Leave group`}
						onPress={() => leave(group)}
					/>
				</Section>
			)}
		</Screen>
	);
}
