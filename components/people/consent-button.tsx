import { t } from "@lingui/core/macro";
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

/** Asks a known person for a chat: by a wave, or in protected mode by adding them in person. */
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
	const words = first
		? {
				ask: t`Send a consent request`,
				asked: t`Your request left as a wave. A chat opens if they accept.`,
			}
		: {
				ask: t`Wave again`,
				asked: t`You waved. The chat continues if they accept.`,
			};
	const { mode } = useWatch(usePhone().settings);
	const { run, busy } = useAction(requestConsent);
	const theyWaved = useQuery(listWaves)?.some(
		({ authorId }) => authorId === personId,
	);
	const sent = useQuery(listSentWaves)?.find(
		(wave) => wave.personId === personId && !wave.crossed,
	);
	// If they ignored the wave, their phone drops further ones for a while, so none
	// is offered yet.
	const tooSoon = useTimeLeft(sent && sent.sentAt + WAIT_AFTER_IGNORE) > 0;

	if (inPersonOnly || mode === "protected")
		return (
			<Button
				compact
				variant={variant}
				icon={QrCode}
				label={t`Add in person`}
				onPress={() => router.push("/add-in-person")}
			/>
		);

	const button = (
		<Button
			compact
			variant={variant}
			icon={Hand}
			label={theyWaved ? t`Accept their wave` : words.ask}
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
						: t`Your wave will leave when a phone is in range.`
				}
			/>
			{!tooSoon && button}
		</>
	);
}
