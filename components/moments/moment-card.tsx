import { t } from "@lingui/core/macro";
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
import { startOf } from "@/src/rules/text";
import { getContact } from "@/src/stores/contacts";
import { listRecipients, type Moment } from "@/src/stores/moments";
import { formatDuration } from "@/src/text/format";
import { joinWithCommas } from "@/src/text/lists";
import { isolated } from "@/src/text/people";

function Recipients({ momentId }: { momentId: string }): ReactElement {
	const recipients = (useQuery(listRecipients, momentId) ?? []).map(
		(recipient) => {
			const name = isolated(recipient.name ?? t`a removed contact`);
			if (recipient.delivered) return t`${name} (delivered)`;
			return recipient.givenUp
				? t`${name} (chat ended, not delivered)`
				: t`${name} (waiting)`;
		},
	);
	return (
		<Text variant="caption" ink="muted">
			{t`To ${{ recipients: joinWithCommas(recipients) }}`}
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
	const author = mine ? { name: t`You`, avatar: me.avatar } : contact;
	// An expired moment is hidden at once, even if a full disk delays its deletion.
	if (!author || left === 0) return null;

	async function remove(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Remove the moment “${{ words: isolated(startOf(moment.text, 30)) }}”?`,
			message: t`Other phones that have it keep it until its 24 hours end.`,
			action: t`Remove`,
			danger: true,
		});
		if (agreed) await removing.run(moment.id);
	}

	return (
		<Card testID="moment">
			<Byline
				author={author}
				badge={contact && <StandingBadge contact={contact} />}
				note={t`${{ duration: formatDuration(left) }} left`}
			>
				<IconButton
					icon={Trash}
					label={t`Remove this moment`}
					onPress={remove}
				/>
			</Byline>
			<UserText>{withFewBreaks(moment.text)}</UserText>
			{mine && <Recipients momentId={moment.id} />}
		</Card>
	);
}
