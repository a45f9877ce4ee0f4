import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GroupDetails } from "@/components/groups/group-details";
import { GroupInvitation } from "@/components/groups/group-invitation";
import { MissingGroup } from "@/components/groups/missing-group";
import { useQuery } from "@/hooks/useQuery";
import { getGroup } from "@/src/stores/groups";

export default function GroupRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const group = useQuery(getGroup, id);
	if (group?.state === "invited") return <GroupInvitation group={group} />;
	return group?.members.some(({ mine, invited }) => mine && !invited) ? (
		<GroupDetails group={group} />
	) : (
		<MissingGroup loading={group === undefined} />
	);
}
