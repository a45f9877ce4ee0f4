import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StandingBadge } from "@/components/contacts/standing";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { askToConfirm } from "@/components/ui/confirm";
import { Column, Row } from "@/components/ui/layout";
import { Text, UserText } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useTimeLeft } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { removeMoment } from "@/src/actions/moments";
import { formatDuration } from "@/src/rules/format";
import { withFewBreaks } from "@/src/rules/posts";
import { isolated } from "@/src/rules/wording";
import { getContact } from "@/src/stores/contacts";
import { listRecipients, type Moment } from "@/src/stores/moments";

function Recipients({ momentId }: { momentId: string }): ReactElement {
	const names = useQuery(listRecipients, momentId)?.map(
		({ name, delivered }) =>
			`${isolated(name ?? "a removed contact")} (${delivered ? "delivered" : "waiting"})`,
	);
	return (
		<Text variant="caption" ink="muted">
			To {names?.join(", ")}
		</Text>
	);
}

export function MomentCard({
	moment,
}: {
	moment: Moment;
}): ReactElement | null {
	const me = useWatch(usePhone().me);
	const contact = useQuery(getContact, moment.authorId);
	const left = useTimeLeft(moment.expiresAt);
	const removing = useAction(removeMoment);
	const mine = moment.authorId === me.id;
	const author = mine ? { name: "You", avatar: me.avatar } : contact;
	// A full disk can delay the erasing, but not this.
	if (!author || left === 0) return null;

	async function remove(): Promise<void> {
		const agreed = await askToConfirm({
			title: "Remove this moment?",
			message: "Other phones that have it keep it until its 24 hours end.",
			action: "Remove",
			danger: true,
		});
		if (agreed) await removing.run(moment.id);
	}

	return (
		<Card testID="moment">
			<Row gap="md">
				<Avatar avatar={author.avatar} size={40} />
				<Column grow gap="xs">
					<Text variant="strong" numberOfLines={2}>
						{isolated(author.name)}
					</Text>
					<Row wrap>
						{contact && <StandingBadge contact={contact} />}
						<Text variant="caption" ink="muted">
							{formatDuration(left)} left
						</Text>
					</Row>
				</Column>
				<IconButton icon={Trash} label="Remove this moment" onPress={remove} />
			</Row>
			<UserText>{withFewBreaks(moment.text)}</UserText>
			{mine && <Recipients momentId={moment.id} />}
		</Card>
	);
}
