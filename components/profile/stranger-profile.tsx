import { t } from "@lingui/core/macro";
import { Redirect } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Radar from "lucide-react-native/icons/radar";
import { type ReactElement, useState } from "react";
import { useSentWave, WaveButton } from "@/components/people/wave-button";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { setCardHidden } from "@/src/actions/cards";
import type { NearbyPhone } from "@/src/api/people";
import { avatarOfStranger, followStranger } from "@/src/api/people";
import { readCard } from "@/src/protocol/payloads/profile";
import { aliasOf } from "@/src/rules/alias";
import { Portrait } from "./portrait";
import { TheirPhoto } from "./profile-photo";
import { WrittenFields } from "./written-fields";

/** Opens by discovery ID, then follows the same phone as its ID and link change. */
export function StrangerProfile({
	discoveryId,
}: {
	discoveryId: string;
}): ReactElement {
	const { nearby, settings } = usePhone();
	const phones = useWatch(nearby);
	const { mode } = useWatch(settings);
	const [last, setLast] = useState<NearbyPhone>();
	const present = last
		? followStranger(last, phones)
		: phones.find((phone) => phone.discoveryId === discoveryId);
	if (present && present !== last) setLast(present);

	if (mode === "protected") return <Redirect href="/" />;
	if (present?.contactId)
		return <Redirect href={`/contact/${present.contactId}`} />;
	if (last?.listing)
		return <Listed stranger={last} inRange={present !== undefined} />;
	return (
		<Screen title={t`Profile`}>
			<EmptyState
				icon={Radar}
				title={t`No longer in Nearby`}
				detail={t`They have moved on, or stopped sharing their profile.`}
			/>
		</Screen>
	);
}

function Listed({
	stranger,
	inRange,
}: {
	stranger: NearbyPhone;
	inRange: boolean;
}): ReactElement {
	const { discoveryId, link, listing } = stranger;
	const alias = aliasOf(discoveryId);
	const card = readCard(listing?.card);
	const hiding = useAction(setCardHidden);
	const progress =
		useSentWave(discoveryId).progress ?? t`Not verified. The name is made up.`;
	return (
		<Screen
			title={t`Profile`}
			footer={
				<Row wrap>
					{inRange && <WaveButton main discoveryId={discoveryId} />}
					<Button
						grow
						label={t`Hide card`}
						icon={EyeOff}
						variant="secondary"
						onPress={async () =>
							(await hiding.run(stranger, true)).ok && goBack()
						}
					/>
				</Row>
			}
		>
			<Portrait
				avatar={avatarOfStranger(stranger)}
				name={alias}
				note={inRange ? progress : t`No longer in range`}
			/>
			<TheirPhoto
				name={alias}
				owner={{ link: inRange ? link : null }}
				offer={card.photo}
			/>
			<WrittenFields card={card} />
		</Screen>
	);
}
