import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { askToConfirm } from "@/contexts/confirm";
import { openRoute } from "@/contexts/open-route";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { useTimeLeft } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { quotePostInDraft } from "@/src/actions/posts";
import { requestConsent } from "@/src/actions/waves";
import { recognises } from "@/src/api/people";
import { WAIT_AFTER_IGNORE } from "@/src/rules/waves";
import { getContact } from "@/src/stores/contacts";
import type { Statement } from "@/src/stores/posts";
import { listSentWaves, listWaves } from "@/src/stores/waves";
import { isolated } from "@/src/text/people";

/** Opens the chat with the author of a post or an SOS, or asks them for one. */
export function AnswerButton({
	statement: { authorId, nickname },
	postId,
}: {
	statement: Statement;
	/** The post that the wave or the message quotes. */
	postId?: string;
}): ReactElement {
	const phone = usePhone();
	const contact = useQuery(getContact, authorId);
	const waving = useAction(requestConsent);
	const quoting = useAction(quotePostInDraft);
	const theyWaved = useQuery(listWaves)?.some(
		(wave) => wave.authorId === authorId,
	);
	const sent = useQuery(listSentWaves)?.find(
		(wave) => wave.personId === authorId && !wave.crossed,
	);
	const canWrite = contact && phone.call(recognises, contact);
	const waved =
		useTimeLeft(sent && sent.sentAt + WAIT_AFTER_IGNORE) > 0 &&
		!canWrite &&
		!theyWaved;
	const name = contact?.name ?? nickname;
	const openChat = (): void => openRoute(`/chat/${authorId}`);

	async function write(): Promise<void> {
		if (postId) await quoting.run(postId);
		openChat();
	}

	async function wave(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Answer ${{ name: isolated(name) }}?`,
			message: t`They get a wave with your nickname. A chat opens if they accept.`,
			action: t`Send a wave`,
		});
		if (!agreed || !(await waving.run(authorId, postId)).ok) return;
		if (theyWaved) openChat();
		else showToast(t`You waved. A chat opens if they accept.`);
	}

	return (
		<Button
			compact
			variant="secondary"
			label={
				waved
					? t({ message: "Waved", comment: "The user has waved" })
					: t({ message: "Answer", context: "verb, for a post" })
			}
			spokenLabel={
				waved
					? t`Waved at ${name}`
					: t({ message: `Answer ${name}`, context: "verb, for a post" })
			}
			disabled={waved || waving.busy}
			onPress={canWrite ? write : wave}
		/>
	);
}
