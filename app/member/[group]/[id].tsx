import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import {
	MemberDetails,
	MissingMember,
} from "@/components/contacts/member-details";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { getGroup } from "@/src/stores/groups";
import { listPastAndPresent } from "@/src/stores/members";

export default function MemberRoute(): ReactElement {
	const { group: groupId, id } = useLocalSearchParams<{
		group: string;
		id: string;
	}>();
	const group = useQuery(getGroup, groupId);
	const everyone = useQuery(listPastAndPresent, groupId);
	if (group === undefined || !everyone) return <Screen title={t`Member`} />;
	const member = everyone.find((one) => one.id === id && !one.mine);
	return group && member ? (
		<MemberDetails group={group} member={member} />
	) : (
		<MissingMember />
	);
}
