import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { FooterCard } from "@/components/chat/footer-card";
import { ConsentButton } from "@/components/people/consent-button";
import { STANDINGS } from "@/components/people/standing";
import { useBlocking } from "@/components/safety/useBlocking";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { setRevoked } from "@/src/actions/contacts";
import type { Contact } from "@/src/stores/contacts";

const WORDS = {
	lapsed: () => ({
		title: t`This chat has ended`,
		detail: t`No messages pass until you both agree again. Your history stays.`,
	}),
	mismatched: () => ({
		title: t`The six words didn't match`,
		detail: t`This may be someone else, so no messages or waves pass. Add the real person to start a safe chat.`,
	}),
	paused: () => ({
		title: t`Paused in protected mode`,
		detail: t`You can chat only with people you have verified in person.`,
	}),
	revoked: () => ({
		title: t`You revoked their recognition`,
		detail: t`Their phone can't recognise yours, and no messages pass.`,
	}),
	blocked: () => ({
		title: t`You blocked this person`,
		detail: t`Nothing they send reaches you. They weren't told.`,
	}),
};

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
	return (
		<FooterCard icon={STANDINGS[why]().icon} {...WORDS[why]()}>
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
