import { plural, t } from "@lingui/core/macro";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Emblem } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import type { Member } from "@/src/stores/members";
import { notReceiving } from "./paused-members";
import { MemberBadge } from "./standing";

interface MemberRowProps {
	member: Member;
	ownerId: string;
	onPress?(): void;
}

export function MemberRow({
	member,
	ownerId,
	onPress,
}: MemberRowProps): ReactElement {
	const { id, name, avatar, mine } = member;
	return (
		<ListRow
			testID="member"
			title={mine ? t`You` : name}
			lines={2}
			leading={<Avatar avatar={avatar} size={36} />}
			detail={
				<Row wrap>
					{!mine && <MemberBadge member={member} />}
					{member.mustVerify.length > 0 && <Badge {...notReceiving()} />}
					{id === ownerId && (
						<Text variant="caption" ink="muted">
							{t`Owner`}
						</Text>
					)}
				</Row>
			}
			onPress={mine ? undefined : onPress}
		/>
	);
}

export function UnnamedMembersRow({
	count,
	onPress,
}: {
	count: number;
	onPress?(): void;
}): ReactElement {
	return (
		<ListRow
			leading={<Emblem icon={UsersRound} size={36} />}
			title={plural(count, { one: "# other person", other: "# other people" })}
			detail={t`Not among your contacts`}
			onPress={onPress}
		/>
	);
}
