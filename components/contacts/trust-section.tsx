import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { ConsentButton } from "@/components/people/consent-button";
import { useRecognition } from "@/components/people/standing";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { isRecognised, type Recognition } from "@/src/rules/recognition";
import type { Contact } from "@/src/stores/contacts";
import { whyChatEnded, whyUnrecognised } from "@/src/text/consent";
import { joinSentences } from "@/src/text/lists";

const MEANINGS: Record<Recognition, (contact: Contact) => string> = {
	verified: () =>
		t`Their phone can tell when you are near and can write to you, until you revoke that.`,
	window: () =>
		t`Their phone can tell when you are near and can write to you, for 24 hours after your last message. Verify them to keep it that way.`,
	lapsed: ({ endReason }) =>
		joinSentences(
			t`This chat has ended, so you are a stranger to their phone.`,
			whyChatEnded(endReason),
		),
	mismatched: () => whyUnrecognised("mismatched"),
	paused: () => whyUnrecognised("paused"),
	revoked: () =>
		t`You revoked their recognition. You are a stranger to their phone, and no messages pass.`,
	blocked: () => t`You blocked them. Nothing from them reaches you.`,
};

export function TrustSection({ contact }: { contact: Contact }): ReactElement {
	const recognition = useRecognition(contact);
	const recognised = isRecognised(recognition);
	return (
		<Section label={t({ message: "Trust", comment: "Noun" })}>
			<ListRow
				icon={recognised ? Eye : EyeOff}
				title={
					recognised ? t`They can recognise you` : t`They can't recognise you`
				}
				detail={MEANINGS[recognition](contact)}
			/>
			{recognition === "verified" && (
				<ListRow
					icon={ShieldCheck}
					title={
						contact.verifiedByThem
							? t`You verified each other`
							: t`They haven't verified you yet`
					}
					detail={t`See your six words and code`}
					onPress={() => router.push(`/verify/${contact.id}`)}
				/>
			)}
			{recognition === "verified" && (
				<ListRow
					icon={Smartphone}
					title={t`Is this a contact's new phone?`}
					onPress={() => router.push(`/new-phone/${contact.id}`)}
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
