import { t } from "@lingui/core/macro";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import type { BadgeLook } from "@/components/ui/badge";
import { NoticeStrip } from "@/components/ui/notice-strip";
import type { Group } from "@/src/stores/groups";
import type { Member } from "@/src/stores/members";
import { unnamedMember } from "@/src/text/groups";
import { joinWithAnd } from "@/src/text/lists";
import { isolated } from "@/src/text/people";

export function notReceiving(): BadgeLook {
	return { label: t`Not receiving`, tone: "caution", icon: ShieldAlert };
}

/** Those whom protected mode keeps out of the group. Only its owner is told of them. */
export function pausedMembersOf({ members, state }: Group): Member[] {
	return state === "active"
		? members.filter(({ mustVerify }) => mustVerify.length > 0)
		: [];
}

function explainPause(member: Member, { members }: Group): string {
	const name = isolated(member.name);
	const others = joinWithAnd(
		member.mustVerify.map((wanted) =>
			isolated(
				members.find(({ mark }) => mark === wanted)?.name ?? unnamedMember(),
			),
		),
	);
	return member.invited
		? t`${name} can't join yet, and must first verify ${others} in person.`
		: t`${name} gets no messages here, and must first verify ${others} in person.`;
}

interface PauseNoticeProps {
	member: Member;
	group: Group;
	onPress?(): void;
}

export function PauseNotice({
	member,
	group,
	onPress,
}: PauseNoticeProps): ReactElement {
	return (
		<NoticeStrip
			tone="caution"
			icon={ShieldAlert}
			text={explainPause(member, group)}
			onPress={onPress}
		/>
	);
}
