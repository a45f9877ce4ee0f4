import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ownerOf } from "@/components/groups/standing";
import { CountBadge } from "@/components/ui/badge";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import type { Group } from "@/src/stores/groups";
import { isolated } from "@/src/text/people";
import { ChatCard } from "./chat-card";

export function InvitationCards({
	groups,
}: {
	groups: readonly Group[];
}): ReactElement {
	return (
		<Column gap="sm">
			{groups.map((group) => (
				<ChatCard
					key={group.id}
					chat={{ name: group.title, avatar: null, verified: false }}
					sentOn={null}
					onPress={() => router.navigate(`/group/${group.id}`)}
				>
					<Row gap="xs">
						<Column grow>
							<Text variant="detail" numberOfLines={1}>
								{t`Invitation from ${{ name: isolated(ownerOf(group)?.name ?? "") }}`}
							</Text>
						</Column>
						<CountBadge count={1} label={t`1 invitation`} />
					</Row>
				</ChatCard>
			))}
		</Column>
	);
}
