import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { FooterCard } from "@/components/chat/footer-card";
import { ConsentButton } from "@/components/people/consent-button";
import { STANDINGS, useWindowLeft } from "@/components/people/standing";
import { useBlocking } from "@/components/safety/useBlocking";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { setRevoked } from "@/src/actions/contacts";
import type { Contact } from "@/src/stores/contacts";
import { formatTimeLeft, whyChatEnded } from "@/src/text/consent";
import { joinSentences } from "@/src/text/lists";

type Words = (
	contact: Contact,
	left: number,
) => { title: string; detail: string };

const WORDS = {
	lapsed: ({ endReason }) => ({
		title: t`This chat has ended`,
		detail: joinSentences(
			whyChatEnded(endReason),
			t`It continues if you both agree again.`,
		),
	}),
	mismatched: () => ({
		title: t`The six words didn't match`,
		detail: t`This may be someone else, so no messages or waves pass. Add the real person to start a safe chat.`,
	}),
	paused: (_contact, left) => ({
		title: t`Paused in protected mode`,
		detail: t`You can chat only with people you have verified. Unless you verify them in person, this chat ends in ${{ time: formatTimeLeft(left) }}.`,
	}),
	revoked: () => ({
		title: t`You revoked their recognition`,
		detail: t`Their phone can't recognise yours, and no messages pass.`,
	}),
	blocked: () => ({
		title: t`You blocked this person`,
		detail: t`Nothing they send reaches you. They weren't told.`,
	}),
} satisfies Record<string, Words>;

/** Replaces the composer while no messages can be sent to this contact. */
export function ClosedChat({
	contact,
	why,
}: {
	contact: Contact;
	why: keyof typeof WORDS;
}): ReactElement {
	const { unblock } = useBlocking();
	const revoke = useAction(setRevoked).run;
	const { id } = contact;
	const left = useWindowLeft(contact);
	return (
		<FooterCard icon={STANDINGS[why]().icon} {...WORDS[why](contact, left)}>
			{why === "lapsed" && <ConsentButton personId={id} />}
			{why === "mismatched" && <ConsentButton personId={id} inPersonOnly />}
			{why === "paused" && (
				<Button
					compact
					label={t`Verify in person`}
					onPress={() => router.push(`/verify/${id}`)}
				/>
			)}
			{why === "revoked" && (
				<Button
					compact
					label={t`Restore recognition`}
					onPress={() => revoke(id, false)}
				/>
			)}
			{why === "blocked" && (
				<Button compact label={t`Unblock`} onPress={() => unblock(contact)} />
			)}
		</FooterCard>
	);
}
