import { router } from "expo-router";
import Hand from "lucide-react-native/icons/hand";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useTimeLeft } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { requestConsent } from "@/src/actions/waves";
import { WAIT_AFTER_IGNORE } from "@/src/rules/waves";
import { listSentWaves, listWaves } from "@/src/stores/waves";

const AGAIN = {
	ask: "Wave again",
	asked: "You waved. The chat continues if they accept.",
};
const FIRST = {
	ask: "Send a consent request",
	asked: "Your request left as a wave. A chat opens if they accept.",
};

/** The way to new consent with someone known: a wave, or in protected mode a meeting. */
export function ConsentButton({
	personId,
	variant,
	first,
	inPersonOnly,
}: {
	personId: string;
	variant?: "secondary";
	/** They have never been a contact. */
	first?: boolean;
	inPersonOnly?: boolean;
}): ReactElement {
	const words = first ? FIRST : AGAIN;
	const { mode } = useWatch(usePhone().settings);
	const { run, busy } = useAction(requestConsent);
	const theyWaved = useQuery(listWaves)?.some(
		({ authorId }) => authorId === personId,
	);
	const sent = useQuery(listSentWaves)?.find(
		(wave) => wave.personId === personId && !wave.crossed,
	);
	// Had they ignored it, another would go unheard until then.
	const tooSoon = useTimeLeft(sent && sent.sentAt + WAIT_AFTER_IGNORE) > 0;

	if (inPersonOnly || mode === "protected")
		return (
			<Button
				compact
				variant={variant}
				icon={QrCode}
				label="Add in person"
				onPress={() => router.push("/add-in-person")}
			/>
		);

	const button = (
		<Button
			compact
			variant={variant}
			icon={Hand}
			label={theyWaved ? "Accept their wave" : words.ask}
			busy={busy}
			onPress={() => run(personId)}
		/>
	);
	if (!sent || theyWaved) return button;
	return (
		<>
			<NoticeStrip
				icon={Hand}
				text={
					sent.handedOver
						? words.asked
						: "Your wave will leave when a phone is in range."
				}
			/>
			{!tooSoon && button}
		</>
	);
}
