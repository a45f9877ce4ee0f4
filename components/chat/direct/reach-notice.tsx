import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Hand from "lucide-react-native/icons/hand";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { ConsentButton } from "@/components/people/consent-button";
import { openMenu } from "@/components/ui/menu";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { PinnedText, Text } from "@/components/ui/text";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { useInRange } from "@/hooks/useInRange";
import { useTimeLeft } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { requestConsent } from "@/src/actions/waves";
import { SECOND } from "@/src/lib/durations";
import { reachOf, theirSideEndsAt } from "@/src/rules/reach";
import type { Contact } from "@/src/stores/contacts";
import { isAcceptOnItsWay } from "@/src/stores/sent-accepts";
import { getWaitingSince } from "@/src/stores/undelivered";
import { listWaves } from "@/src/stores/waves";
import { isolated } from "@/src/text/people";

/** What is confirmed sooner than this needs no explanation. */
const USUAL_DELIVERY_TIME = 5 * SECOND;

function useIsLate(sentAt: number | null | undefined): boolean {
	const dueAt =
		typeof sentAt === "number" ? sentAt + USUAL_DELIVERY_TIME : null;
	return useTimeLeft(dueAt, USUAL_DELIVERY_TIME) === 0 && dueAt !== null;
}

/** Says why messages wait in an open chat, and what the user can do. */
export function ReachNotice({
	contact,
}: {
	contact: Contact;
}): ReactElement | null {
	const { id } = contact;
	const name = isolated(contact.name);
	const phone = usePhone();
	const waving = useAction(requestConsent);
	const theirEnd = theirSideEndsAt(contact);
	const theirTimeLeft = useTimeLeft(theirEnd);
	const theyWaved = useQuery(listWaves)?.some((wave) => wave.authorId === id);
	const reach = reachOf({
		inRange: useInRange(id),
		acceptOnItsWay: useQuery(isAcceptOnItsWay, id) ?? false,
		theirTimeIsUp: theyWaved || (theirEnd !== null && theirTimeLeft === 0),
	});
	const acceptIsLate = useIsLate(contact.lastIncomingAt);
	const textIsLate = useIsLate(useQuery(getWaitingSince, id));
	// With nobody in range, the banner at the top already says that messages wait.
	const alone = useWatch(phone.nearby).length === 0;

	async function waveAgain(): Promise<void> {
		if ((await waving.run(id)).ok)
			showToast(t`You waved. The chat continues if they accept.`);
	}

	function explain(): void {
		openMenu({
			title: t`Waiting for ${name}`,
			message: t`Messages arrive when you are near each other, or when other phones carry them over. If ${name} is next to you with the app open, the chat may have ended on their phone. Start it again:`,
			items: [
				phone.settings.get().mode === "normal" && {
					label: t`Wave again`,
					icon: Hand,
					onPress: waveAgain,
				},
				{
					label: t`Add in person`,
					icon: QrCode,
					onPress: () => router.push("/add-in-person"),
				},
			],
		});
	}

	if (reach === "mayHaveEnded")
		return (
			<PinnedText>
				<Text role="status" variant="caption" ink="caution" centered>
					{t`The chat may have ended on their phone, so your messages may not reach them.`}
				</Text>
				<ConsentButton personId={id} variant="secondary" />
			</PinnedText>
		);
	const text =
		reach === "acceptOnItsWay"
			? acceptIsLate &&
				t`${name} may not know yet that you accepted. Messages wait until your phone reaches theirs.`
			: reach === "away" &&
				textIsLate &&
				!alone &&
				t`${name} is out of range. Messages wait until you meet, or other phones carry them over.`;
	return text ? (
		<PinnedText>
			<NoticeStrip icon={Clock} text={text} onPress={explain} />
		</PinnedText>
	) : null;
}
