import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { ConsentButton } from "@/components/people/consent-button";
import { useRecognition } from "@/components/people/standing";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import {
	isRecognised,
	type Recognition,
	WHY_UNRECOGNISED,
} from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";

const MEANINGS: Record<Recognition, string> = {
	verified:
		"Their phone can tell when you are near and can write to you, until you revoke that.",
	window:
		"Their phone can tell when you are near and can write to you, for 24 hours after your last message. Verify them to keep it that way.",
	lapsed:
		"This chat has ended, so you are a stranger to their phone. Your messages are still here.",
	mismatched: WHY_UNRECOGNISED.mismatched,
	paused: WHY_UNRECOGNISED.paused,
	revoked:
		"You revoked their recognition. You are a stranger to their phone, and no messages pass.",
	blocked: "You blocked them. Nothing from them reaches you.",
};

export function TrustSection({ contact }: { contact: Contact }): ReactElement {
	const recognition = useRecognition(contact);
	const recognised = isRecognised(recognition);
	return (
		<Section label="Trust">
			<ListRow
				icon={recognised ? Eye : EyeOff}
				title={
					recognised ? "They can recognise you" : "They can't recognise you"
				}
				detail={MEANINGS[recognition]}
			/>
			{recognition === "verified" && (
				<ListRow
					icon={ShieldCheck}
					title={
						contact.verifiedByThem
							? "You verified each other"
							: "They haven't verified you yet"
					}
					detail="See your six words and code"
					onPress={() => router.push(`/verify/${contact.id}`)}
				/>
			)}
			{(recognition === "lapsed" || recognition === "mismatched") && (
				<Card>
					<ConsentButton
						personId={contact.id}
						inPersonOnly={contact.mismatched}
					/>
				</Card>
			)}
		</Section>
	);
}
