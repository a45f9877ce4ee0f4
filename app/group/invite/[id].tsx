import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { InviteForm } from "@/components/groups/invite-form";
import { MissingGroup } from "@/components/groups/missing-group";
import { useQuery } from "@/hooks/useQuery";
import { getGroup } from "@/src/stores/groups";

export default function InviteRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const group = useQuery(getGroup, id);
	return group ? (
		<InviteForm group={group} />
	) : (
		<MissingGroup loading={group === undefined} />
	);
}
