import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useState } from "react";
import { useRecognition } from "@/components/people/standing";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import {
	openVerify,
	rejectWords,
	verificationCode,
} from "@/src/actions/verification";
import { isRecognised } from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { CodeCard } from "./code-card";
import { ComparePage, type Way } from "./compare-page";
import { WordsWith } from "./six-words";
import { VerifiedPage } from "./verified-page";
import { CannotVerify, ChatEnded, SomeoneElse } from "./verify-failures";

export function VerifyFlow({ contact }: { contact: Contact }): ReactElement {
	const recognition = useRecognition(contact);
	const [way, setWay] = useState<Way>("words");
	const [result, setResult] = useState<
		"verified" | "someoneElse" | "ended" | null
	>(null);
	const rejecting = useAction(rejectWords);
	const { call } = usePhone();
	const visible = useScreenVisible();
	useEffect(
		() => (visible ? call(openVerify, contact.id) : undefined),
		[call, contact.id, visible],
	);

	async function endChat(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`End your chat with ${{ name: isolated(contact.name) }}?`,
			message: t`First check that they opened Verify for you, and not for another contact. If it still doesn't match, this chat is with someone else.`,
			action: t`End chat`,
			cancel: t`Check again`,
			danger: true,
		});
		if (agreed && (await rejecting.run(contact.id)).ok) setResult("ended");
	}

	if (result === "ended") return <ChatEnded contact={contact} />;
	if (recognition !== "paused" && !isRecognised(recognition))
		return <CannotVerify contact={contact} why={recognition} />;
	if (result === "someoneElse")
		return (
			<SomeoneElse
				contact={contact}
				onRetry={() => setResult(null)}
				onEnd={endChat}
			/>
		);
	if (result === "verified")
		return (
			<VerifiedPage title={t`Verify`} contact={contact}>
				{!contact.verifiedByThem && (
					<TheirTurn contact={contact} way={way} onSwitch={setWay} />
				)}
			</VerifiedPage>
		);
	return (
		<ComparePage
			contact={contact}
			way={way}
			onWay={setWay}
			onResult={setResult}
			onMismatch={endChat}
		/>
	);
}

/**
 * Keeps the words or code on screen after the user confirms, as the other person
 * still needs them.
 */
function TheirTurn({
	contact,
	way,
	onSwitch,
}: {
	contact: Contact;
	way: Way;
	onSwitch(way: Way): void;
}): ReactElement {
	const phone = usePhone();
	const byWords = way === "words";
	return (
		<Column gap="xs">
			{byWords ? (
				<WordsWith contactId={contact.id} />
			) : (
				<CodeCard code={phone.call(verificationCode)} />
			)}
			<Button
				compact
				variant="plain"
				label={byWords ? t`Show my code instead` : t`Show the words instead`}
				onPress={() => onSwitch(byWords ? "code" : "words")}
			/>
		</Column>
	);
}
