import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useSentWave, WaveButton } from "@/components/people/wave-button";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { avatarOfStranger, type NearbyPhone } from "@/src/api/people";
import { readCard } from "@/src/protocol/payloads/profile";
import { aliasOf } from "@/src/rules/alias";
import { type Card, WRITTEN_FIELDS } from "@/src/rules/profile";
import { isolated } from "@/src/text/people";
import { PersonRow } from "./person-row";

function summaryOf(card: Card): string {
	const written = WRITTEN_FIELDS.flatMap((field) => card[field] || [])
		.map((text) => isolated(text.replace(/\s+/g, " ")))
		.join(" · ");
	return written || (card.photo ? t`Shares a photo` : "");
}

/** Opens their public profile, which also has Hide. */
export function StrangerRow({
	stranger,
	wavedAtMe,
	above,
}: {
	stranger: NearbyPhone;
	wavedAtMe: boolean;
	above: string;
}): ReactElement {
	const { discoveryId, listing } = stranger;
	const { progress } = useSentWave(discoveryId);
	useAnnouncement(progress);
	return (
		<PersonRow
			avatar={avatarOfStranger(stranger)}
			name={aliasOf(discoveryId)}
			detail={
				progress ??
				(wavedAtMe ? t`Waved at you` : summaryOf(readCard(listing?.card)))
			}
			above={above}
			onOpen={() => router.push(`/stranger/${discoveryId}`)}
		>
			<WaveButton discoveryId={discoveryId} />
		</PersonRow>
	);
}
