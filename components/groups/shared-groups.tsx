import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useQuery } from "@/hooks/useQuery";
import { type Group, listGroupsWith } from "@/src/stores/groups";
import { mayManage } from "./standing";
import { useLeaveGroup } from "./useLeaveGroup";

function afterBlocking(group: Group, personId: string): string {
	if (group.ownerId === personId)
		return t`They own this group, so you leave it.`;
	return mayManage(group)
		? t`They read this group until you remove them.`
		: t`They still read what you write in this group.`;
}

/** The groups that the user is in with someone they are about to block. */
export function SharedGroups({ personId }: { personId: string }): ReactElement {
	const leave = useLeaveGroup();
	const shared = useQuery(listGroupsWith, personId)?.filter(
		({ state, members }) =>
			state !== "invited" &&
			members.some(({ id, invited }) => id === personId && !invited),
	);
	return (
		<>
			{shared?.map((group) => (
				<Row key={group.id}>
					<Column grow gap="xs">
						<Text variant="strong" numberOfLines={2}>
							{group.title}
						</Text>
						<Text variant="caption" ink="muted">
							{afterBlocking(group, personId)}
						</Text>
					</Column>
					<Button
						compact
						variant="dangerSoft"
						label={t({ message: "Leave", comment: "Verb: leave a group" })}
						spokenLabel={t`Leave ${{ group: group.title }}`}
						onPress={() => leave(group)}
					/>
				</Row>
			))}
		</>
	);
}
