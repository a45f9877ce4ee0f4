import { plural, t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { useQuery } from "@/hooks/useQuery";
import {
	listGroupRecipients,
	type Recipient,
} from "@/src/stores/group-receipts";
import type { Message } from "@/src/stores/messages";
import { joinWithCommas } from "@/src/text/lists";
import { isolated } from "@/src/text/people";

const HEADINGS: Record<Recipient["standing"], (names: string) => string> = {
	has: (names) => t`Confirmed: ${names}`,
	lacks: (names) => t`Not confirmed: ${names}`,
	invited: (names) => t`Invited, not joined yet: ${names}`,
	paused: (names) => t`Not receiving: ${names}`,
};

function countOf(
	{ state, failure }: Message,
	recipients: readonly Recipient[],
): string | null {
	const total = recipients.length;
	const count = recipients.filter(({ standing }) => standing === "has").length;
	if (count === 0 || count === total) return null;
	if (failure === "expired")
		return plural(count, {
			one: `Failed: only # of ${total} has it`,
			other: `Failed: only # of ${total} have it`,
		});
	return state === "failed"
		? null
		: plural(count, {
				one: `# of ${total} has it`,
				other: `# of ${total} have it`,
			});
}

/** "2 of 3 have it" while only some recipients have the user's group message. Otherwise it gives `otherwise`. */
export function RecipientCount({
	message,
	otherwise,
}: {
	message: Message;
	otherwise: string;
}): string {
	const recipients = useQuery(
		listGroupRecipients,
		message.conversationId,
		message.sequence,
	);
	return countOf(message, recipients ?? []) ?? otherwise;
}

export function RecipientList({
	recipients,
}: {
	recipients: readonly Recipient[];
}): ReactElement[] {
	return Object.entries(HEADINGS).flatMap(([wanted, heading]) => {
		const names = recipients
			.filter(({ standing }) => standing === wanted)
			.map(({ name }) => isolated(name));
		return names.length > 0 ? (
			<Text key={wanted} variant="detail">
				{heading(joinWithCommas(names))}
			</Text>
		) : (
			[]
		);
	});
}
