import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldOff from "lucide-react-native/icons/shield-off";
import ShieldX from "lucide-react-native/icons/shield-x";
import type { ReactElement } from "react";
import { BlockButton } from "@/components/safety/block-button";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import type { Contact } from "@/src/stores/contacts";
import { whyUnrecognised } from "@/src/text/consent";
import { isolated } from "@/src/text/people";
import { Verdict } from "./instruction";

function AddInPersonButton(): ReactElement {
	return (
		<Button
			label={t`Add in person`}
			onPress={() => router.replace("/add-in-person")}
		/>
	);
}

export function SomeoneElse({
	contact,
	onRetry,
	onEnd,
}: {
	contact: Contact;
	onRetry(): void;
	onEnd(): void;
}): ReactElement {
	return (
		<Screen
			title={t`Verify`}
			footer={
				<>
					<Button label={t`Scan again`} onPress={onRetry} />
					<Button
						label={t`End this chat`}
						variant="dangerSoft"
						onPress={onEnd}
					/>
				</>
			}
		>
			<Verdict
				icon={ShieldAlert}
				tone="danger"
				title={t`That's someone else's code`}
				words={t`It isn't from the phone that you chat with as ${{ name: isolated(contact.name) }}. If you scanned the right person, someone may be pretending to be them in this chat.`}
			/>
		</Screen>
	);
}

export function ChatEnded({ contact }: { contact: Contact }): ReactElement {
	return (
		<Screen
			title={t`Verify`}
			footer={
				<>
					<AddInPersonButton />
					<BlockButton person={contact} />
				</>
			}
		>
			<Verdict
				icon={ShieldX}
				tone="danger"
				title={t`Chat ended`}
				words={t`It wasn't with the person next to you, so someone else may have read it. Nothing more can be sent in it. Add the real person to start a safe chat.`}
			/>
		</Screen>
	);
}

const OBSTACLES = {
	lapsed: () =>
		t`This chat has ended. Add them in person: that brings it back and verifies you both.`,
	mismatched: () => whyUnrecognised("mismatched"),
	revoked: () => t`You revoked their recognition. Restore it first.`,
	blocked: () => whyUnrecognised("blocked"),
};

export function CannotVerify({
	contact,
	why,
}: {
	contact: Contact;
	why: keyof typeof OBSTACLES;
}): ReactElement {
	return (
		<Screen
			title={t`Verify`}
			footer={
				why === "lapsed" || why === "mismatched" ? (
					<AddInPersonButton />
				) : (
					<Button
						label={t`Open contact`}
						onPress={() => router.dismissTo(`/contact/${contact.id}`)}
					/>
				)
			}
		>
			<Verdict
				icon={ShieldOff}
				title={t`You can't verify ${{ name: isolated(contact.name) }} now`}
				words={OBSTACLES[why]()}
			/>
		</Screen>
	);
}
