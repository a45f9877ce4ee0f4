import { router } from "expo-router";
import type { ReactElement } from "react";
import { ConsentButton } from "@/components/people/consent-button";
import { STANDINGS } from "@/components/people/standing";
import { useBlocking } from "@/components/safety/useBlocking";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { setRevoked } from "@/src/actions/contacts";
import type { Contact } from "@/src/stores/contacts";
import { FootCard } from "../foot-card";

const WORDS = {
	lapsed: {
		title: "This chat has ended",
		detail: "No messages pass until you both agree again. Your history stays.",
	},
	mismatched: {
		title: "The six words didn't match",
		detail:
			"This may be someone else, so no messages or waves pass. Add the real person to start a safe chat.",
	},
	paused: {
		title: "Paused in protected mode",
		detail: "You can chat only with people you have verified in person.",
	},
	revoked: {
		title: "You revoked their recognition",
		detail: "Their phone can't recognise yours, and no messages pass.",
	},
	blocked: {
		title: "You blocked this person",
		detail: "Nothing they send reaches you. They weren't told.",
	},
};

/** Stands in for the composer. */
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
		<FootCard icon={STANDINGS[why].icon} {...WORDS[why]}>
			{why === "lapsed" && <ConsentButton personId={id} />}
			{why === "mismatched" && <ConsentButton personId={id} inPersonOnly />}
			{why === "paused" && (
				<Button
					compact
					label="Verify in person"
					onPress={() => router.push(`/verify/${id}`)}
				/>
			)}
			{why === "revoked" && (
				<Button
					compact
					label="Restore recognition"
					onPress={() => revoke(id, false)}
				/>
			)}
			{why === "blocked" && (
				<Button compact label="Unblock" onPress={() => unblock(contact)} />
			)}
		</FootCard>
	);
}
