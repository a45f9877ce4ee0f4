import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { PersonCard } from "@/components/people/person-card";
import { useSentWave, WaveButton } from "@/components/people/wave-button";
import { WrittenLines } from "@/components/profile/written-fields";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { setCardHidden } from "@/src/actions/cards";
import type { NearbyPhone } from "@/src/api/people";
import { avatarOfStranger } from "@/src/api/people";
import { readCard } from "@/src/protocol/payloads/profile";
import { aliasOf } from "@/src/rules/alias";
import { filledFields } from "@/src/rules/profile";

export function StrangerCard({
	stranger,
	wavedAtMe,
}: {
	stranger: NearbyPhone;
	wavedAtMe: boolean;
}): ReactElement {
	const { discoveryId, listing } = stranger;
	const alias = aliasOf(discoveryId);
	const card = readCard(listing?.card);
	const hiding = useAction(setCardHidden);
	const { progress } = useSentWave(discoveryId);
	const otherwise = card.photo ? t`Shares a photo` : undefined;
	useAnnouncement(progress);
	return (
		<PersonCard
			avatar={avatarOfStranger(stranger)}
			name={alias}
			detail={progress ?? (wavedAtMe ? t`Waved at you` : otherwise)}
			action={
				filledFields(card).some((field) => field !== "avatar") && (
					<IconButton
						icon={ChevronRight}
						variant="secondary"
						label={t`Profile of ${alias}`}
						onPress={() => router.push(`/stranger/${discoveryId}`)}
					/>
				)
			}
		>
			<WrittenLines card={card} />
			<Row wrap>
				<WaveButton discoveryId={discoveryId} />
				<Button
					compact
					label={t`Hide`}
					spokenLabel={t`Hide ${alias}`}
					icon={EyeOff}
					variant="plain"
					onPress={() => hiding.run(stranger, true)}
				/>
			</Row>
		</PersonCard>
	);
}
