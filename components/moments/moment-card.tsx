import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { Byline } from "@/components/people/byline";
import { StandingBadge } from "@/components/people/standing";
import { IconButton } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text, UserText } from "@/components/ui/text";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useTimeLeft } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { removeMoment } from "@/src/actions/moments";
import { withFewBreaks } from "@/src/rules/posts";
import { getContact } from "@/src/stores/contacts";
import { listRecipients, type Moment } from "@/src/stores/moments";
import { formatDuration } from "@/src/text/format";
import { isolated } from "@/src/text/people";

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
			<Byline
				author={author}
				badge={contact && <StandingBadge contact={contact} />}
				note={`${formatDuration(left)} left`}
			>
				<IconButton icon={Trash} label="Remove this moment" onPress={remove} />
			</Byline>
			<UserText>{withFewBreaks(moment.text)}</UserText>
			{mine && <Recipients momentId={moment.id} />}
		</Card>
	);
}
