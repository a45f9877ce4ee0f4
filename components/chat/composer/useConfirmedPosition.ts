import { t } from "@lingui/core/macro";
import {
	type PositionSender,
	useSendPosition,
} from "@/components/guidance/useSendPosition";
import { askToConfirm } from "@/contexts/confirm";
import { useQuery } from "@/hooks/useQuery";
import { type Audience, getAudience } from "@/src/stores/audience";
import { joinSentences } from "@/src/text/lists";
import { isolated } from "@/src/text/people";

function askFirst({ name, isGroup, allVerified }: Audience): Promise<boolean> {
	const [consequence, warning] = isGroup
		? [
				t`Everyone who is in this group or invited will know where you are now, and can keep it.`,
				t`You have not verified all of them.`,
			]
		: [
				t`They will know where you are now, and can keep it.`,
				t`You have not verified who this is.`,
			];
	return askToConfirm({
		title: t`Send your position to ${{ name: isolated(name) }}?`,
		message: joinSentences(consequence, !allVerified && warning),
		action: t`Send position`,
	});
}

/** Always asks first, as a slip in the list of attachments must not give away where the user is. */
export function useConfirmedPosition(
	conversationId: string,
): Pick<PositionSender, "send" | "locating"> {
	const { send, locating } = useSendPosition(conversationId);
	const audience = useQuery(getAudience, conversationId);
	return {
		locating,
		async send() {
			if (audience && (await askFirst(audience))) await send();
		},
	};
}
