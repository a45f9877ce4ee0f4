import { router } from "expo-router";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import ShieldOff from "lucide-react-native/icons/shield-off";
import ShieldX from "lucide-react-native/icons/shield-x";
import type { ReactElement } from "react";
import { BlockButton } from "@/components/safety/block-button";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { WHY_UNRECOGNISED } from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { Verdict } from "./instruction";

function AddInPersonButton(): ReactElement {
	return (
		<Button
			label="Add in person"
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
			title="Verify"
			footer={
				<>
					<Button label="Scan again" onPress={onRetry} />
					<Button label="End this chat" variant="dangerSoft" onPress={onEnd} />
				</>
			}
		>
			<Verdict
				icon={ShieldAlert}
				tone="danger"
				title="That's someone else's code"
				words={`It isn't from the phone that you chat with as ${isolated(contact.name)}. If you scanned the right person, someone may be pretending to be them in this chat.`}
			/>
		</Screen>
	);
}

export function ChatEnded({ contact }: { contact: Contact }): ReactElement {
	return (
		<Screen
			title="Verify"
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
				title="Chat ended"
				words="It wasn't with the person next to you, so someone else may have read it. Nothing more can be sent in it. Add the real person to start a safe chat."
			/>
		</Screen>
	);
}

const OBSTACLES = {
	lapsed:
		"This chat has ended. Add them in person: that brings it back and verifies you both.",
	mismatched: WHY_UNRECOGNISED.mismatched,
	revoked: "You revoked their recognition. Restore it first.",
	blocked: WHY_UNRECOGNISED.blocked,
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
			title="Verify"
			footer={
				why === "lapsed" || why === "mismatched" ? (
					<AddInPersonButton />
				) : (
					<Button
						label="Open contact"
						onPress={() => router.dismissTo(`/contact/${contact.id}`)}
					/>
				)
			}
		>
			<Verdict
				icon={ShieldOff}
				title={`You can't verify ${isolated(contact.name)} now`}
				words={OBSTACLES[why]}
			/>
		</Screen>
	);
}
