import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { UserText } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { joinGroup, leaveGroup } from "@/src/actions/groups";
import type { Group } from "@/src/stores/groups";
import { whyGroupIsShut } from "@/src/text/groups";
import { joinSentences } from "@/src/text/lists";
import { MemberRow, UnnamedMembersRow } from "./member-row";
import { useGroupStanding } from "./standing";

export function GroupInvitation({ group }: { group: Group }): ReactElement {
	const { id, ownerId, unnamed } = group;
	const named = group.members.filter(({ mine }) => !mine);
	const joining = useAction(joinGroup);
	const declining = useAction(leaveGroup);
	const barred = useGroupStanding({ ...group, state: "active" }) === "paused";

	async function accept(): Promise<void> {
		if ((await joining.run(id)).ok) router.dismissTo(`/chat/${id}`);
	}

	async function decline(): Promise<void> {
		if ((await declining.run(id)).ok) goBack();
	}

	return (
		<Screen
			title={t`Group invitation`}
			footer={
				<Row wrap>
					<Button
						grow
						label={t`Decline`}
						variant="secondary"
						disabled={joining.busy}
						onPress={decline}
					/>
					<Button
						grow
						label={t`Accept`}
						busy={joining.busy}
						disabled={barred}
						onPress={accept}
					/>
				</Row>
			}
		>
			<Column centered>
				<Emblem icon={UsersRound} size={72} />
				<UserText variant="title" centered>
					{group.title}
				</UserText>
			</Column>
			{barred && (
				<NoticeStrip
					tone="caution"
					icon={ShieldAlert}
					text={joinSentences(
						whyGroupIsShut("paused"),
						t`Ask the person who invited you who else is in it.`,
					)}
				/>
			)}
			<Section
				label={plural(
					{ count: named.length + unnamed.length },
					{ one: "# person in it", other: "# people in it or invited" },
				)}
				note={t`If you accept, everyone in the group sees your nickname and what you send there, and the owner can add more people. It lets none of them write to you privately.`}
			>
				{named.map((member) => (
					<MemberRow key={member.id} member={member} ownerId={ownerId} />
				))}
				{unnamed.length > 0 && <UnnamedMembersRow count={unnamed.length} />}
			</Section>
		</Screen>
	);
}
