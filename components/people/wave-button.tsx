import { t } from "@lingui/core/macro";
import Check from "lucide-react-native/icons/check";
import Hand from "lucide-react-native/icons/hand";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { useTimeLeft } from "@/hooks/useLifetime";
import { useQuery } from "@/hooks/useQuery";
import { waveAt } from "@/src/actions/waves";
import { SECOND } from "@/src/lib/durations";
import { aliasOf } from "@/src/rules/alias";
import { listSentWaves } from "@/src/stores/waves";

/**
 * A wave goes straight to the other phone, so one that has not left after this
 * long has failed.
 */
const HAND_OVER_TIME = 10 * SECOND;

/** The state of the user's latest wave at this stranger. */
export function useSentWave(discoveryId: string): {
	waiting: boolean;
	progress?: string;
} {
	const sent = useQuery(listSentWaves)?.find(
		(wave) => !wave.crossed && wave.discoveryId === discoveryId,
	);
	const leaving =
		useTimeLeft(sent && sent.sentAt + HAND_OVER_TIME, HAND_OVER_TIME) > 0;
	const waiting = Boolean(sent?.handedOver) || leaving;
	return {
		waiting,
		progress:
			sent &&
			(waiting ? t`Waiting for an answer` : t`Your wave didn't get through`),
	};
}

export function WaveButton({
	discoveryId,
	main,
}: {
	discoveryId: string;
	main?: boolean;
}): ReactElement {
	const wave = useAction(waveAt);
	const { waiting } = useSentWave(discoveryId);
	const name = aliasOf(discoveryId);
	const icon = waiting ? Check : Hand;
	return (
		<Button
			grow={main}
			label={
				waiting
					? t({ message: "Waved", comment: "The user has waved" })
					: t({
							message: "Wave",
							comment: "Verb: wave a hand, to ask for a chat",
						})
			}
			spokenLabel={waiting ? t`Waved at ${name}` : t`Wave at ${name}`}
			icon={main ? icon : undefined}
			variant={main ? "primary" : "secondary"}
			compact={!main}
			disabled={waiting || wave.busy}
			onPress={() => wave.run(discoveryId)}
		/>
	);
}
