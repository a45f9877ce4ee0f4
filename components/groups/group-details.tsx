import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import CopyPlus from "lucide-react-native/icons/copy-plus";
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
import { unnamedMember, whyGroupIsShut } from "@/src/text/groups";
import { joinSentences } from "@/src/text/lists";
import { refusalText } from "@/src/text/refusal";
import { MemberRow, UnnamedMembersRow } from "./member-row";
import { PauseNotice, pausedMembersOf } from "./paused-members";
import {
	everyoneIn,
	headcountOf,
	mayManage,
	useGroupStanding,
} from "./standing";
import { useLeaveGroup } from "./useLeaveGroup";
import { useRemoveMember } from "./useRemoveMember";

export function GroupDetails({ group }: { group: Group }): ReactElement {
	const { id, ownerId, members, unnamed } = group;
	const standing = useGroupStanding(group);
	const leave = useLeaveGroup();
	const ended = hasEnded(group.state);
	const removeMember = useRemoveMember(id);
	const room = MAX_GROUP_SIZE - everyoneIn(group).length;
	const rowOf = (member: Member): ReactElement => (
		<MemberRow
			key={member.id}
			member={member}
			ownerId={ownerId}
			onPress={() => router.push(`/member/${id}/${member.id}`)}
		/>
	);

	// The owner gets a row for each unnamed member, so that they can be removed.
	function rowsOf(invited: boolean): ReactElement[] {
		const named = members.filter((member) => member.invited === invited);
		const others = unnamed.filter((member) => member.invited === invited);
		const otherRows = mayManage(group)
			? others.map((member) => (
					<UnnamedMembersRow
						key={member.mark}
						count={1}
						onPress={() => removeMember({ ...member, name: unnamedMember() })}
					/>
				))
			: [<UnnamedMembersRow key="unnamed" count={others.length} />];
		return [...named.map(rowOf), ...(others.length > 0 ? otherRows : [])];
	}

	const pending = rowsOf(true);
	return (
		<Screen title={group.title}>
			{pausedMembersOf(group).map((member) => (
				<PauseNotice key={member.id} member={member} group={group} />
			))}
			{standing !== "active" && (
				<NoticeStrip
					tone={standing === "paused" ? "caution" : "neutral"}
					text={joinSentences(
						whyGroupIsShut(standing),
						standing === "paused" &&
							unnamed.length > 0 &&
							t`Ask the owner who else is in this one.`,
					)}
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
				{rowsOf(false)}
			</Section>
			{!ended && pending.length > 0 && (
				<Section
					label={t({
						message: "Invited",
						context: "heading of a list of people",
					})}
					note={t`They get what is written from now on if they join. An invitation ends after two weeks.`}
				>
					{pending}
				</Section>
			)}
			<Section>
				{!mayManage(group) && (
					<ListRow
						icon={CopyPlus}
						title={t`Start afresh`}
						detail={t`A new group of your own, with the same contacts`}
						onPress={() => router.push(`/group/new?from=${id}`)}
					/>
				)}
				{!ended && (
					<ListRow
						danger
						icon={LogOut}
						title={t`Leave group`}
						onPress={() => leave(group)}
					/>
				)}
			</Section>
		</Screen>
	);
}
