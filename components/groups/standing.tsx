import { plural, t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useNamesake } from "@/components/people/namesake-warning";
import { STANDINGS } from "@/components/people/standing";
import { Badge } from "@/components/ui/badge";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { type GroupStanding, standingInGroup } from "@/src/rules/groups";
import type { Group } from "@/src/stores/groups";
import type { Member, UnnamedMember } from "@/src/stores/members";
import { isolated } from "@/src/text/people";

export function useGroupStanding(group: Group): GroupStanding {
	return standingInGroup(group, useWatch(usePhone().settings).mode);
}

export function ownerOf({ members, ownerId }: Group): Member | undefined {
	return members.find(({ id }) => id === ownerId);
}

export function mayManage(group: Group): boolean {
	return group.state === "active" && ownerOf(group)?.mine === true;
}

/** Everyone who is in the group or invited to it, the user included. */
export function everyoneIn({ members, unnamed }: Group): UnnamedMember[] {
	return [...members, ...unnamed];
}

export function countJoined(group: Group): number {
	return everyoneIn(group).filter(({ invited }) => !invited).length;
}

export function headcountOf(group: Group): string {
	const count = countJoined(group);
	return plural(count, { one: "# member", other: "# members" });
}

/** Verification is looked up by the member's key, as anyone can claim any nickname. */
export function MemberBadge({ member }: { member: Member }): ReactElement {
	const namesake = useNamesake(member);
	if (member.blocked) return <Badge {...STANDINGS.blocked()} />;
	if (member.verified) return <Badge {...STANDINGS.verified()} />;
	const { label, ...look } = STANDINGS.window();
	return (
		<Badge
			{...look}
			label={
				namesake
					? t`Not the ${{ name: isolated(namesake) }} you verified`
					: label
			}
		/>
	);
}
