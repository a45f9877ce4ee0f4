import Check from "lucide-react-native/icons/check";
import Hand from "lucide-react-native/icons/hand";
import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTimeLeft } from "@/hooks/useLifetime";
import { waveAt } from "@/src/actions/waves";
import { aliasOf, standInAvatar } from "@/src/rules/alias";
import { SECOND } from "@/src/rules/durations";
import type { NearbyPhone } from "@/src/services/nearby";
import type { SentWave } from "@/src/stores/waves";
import { PersonCard } from "./person-card";

/** A wave crosses one link at once or never, so this long a silence means never. */
const HAND_OVER_TIME = 10 * SECOND;

interface StrangerCardProps {
	stranger: NearbyPhone;
	/** The latest wave sent to them. */
	sent?: SentWave;
	wavedAtMe: boolean;
}

export function StrangerCard({
	stranger,
	sent,
	wavedAtMe,
}: StrangerCardProps): ReactElement {
	const alias = aliasOf(stranger.discoveryId);
	const wave = useAction(waveAt);
	const leaving =
		useTimeLeft(sent && sent.sentAt + HAND_OVER_TIME, HAND_OVER_TIME) > 0;
	const waiting = sent?.handedOver || leaving;
	const progress =
		sent &&
		(waiting ? "Waiting for an answer" : "Your wave didn't get through");
	useAnnouncement(progress);
	return (
		<PersonCard
			avatar={standInAvatar(stranger.discoveryId)}
			name={alias}
			detail={progress ?? (wavedAtMe ? "Waved at you" : undefined)}
			action={
				waiting ? (
					<Badge icon={Check} label="Waved" />
				) : (
					<Button
						label="Wave"
						spokenLabel={`Wave at ${alias}`}
						icon={Hand}
						variant="secondary"
						compact
						disabled={wave.busy}
						onPress={() => wave.run(stranger.discoveryId)}
					/>
				)
			}
		/>
	);
}
