import { plural, t } from "@lingui/core/macro";
import CirclePlay from "lucide-react-native/icons/circle-play";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Megaphone from "lucide-react-native/icons/megaphone";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import Radar from "lucide-react-native/icons/radar";
import Siren from "lucide-react-native/icons/siren";
import TimerOff from "lucide-react-native/icons/timer-off";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useQuery } from "@/hooks/useQuery";
import { isEmergency } from "@/src/rules/sos";
import { listContacts } from "@/src/stores/contacts";
import { getOwnSosSummary } from "@/src/stores/own-sos";
import type { Mode } from "@/src/stores/settings";

export function ModeChanges({ to }: { to: Mode }): ReactElement {
	const unverified =
		useQuery(listContacts)?.filter(
			({ verified, lapsed, blocked }) => !verified && !lapsed && !blocked,
		).length ?? 0;
	const sos = useQuery(getOwnSosSummary);

	return to === "protected" ? (
		<Section
			label={t`What will change`}
			note={t`With verified contacts, messages, photos, voice and Find work as before.`}
		>
			{unverified > 0 && (
				<ListRow
					icon={TimerOff}
					title={plural(unverified, {
						one: "# chat will end",
						other: "# chats will end",
					})}
					detail={t`Chats with people you haven't verified stop now, and end within 24 hours. Verify someone in person before then to keep talking.`}
				/>
			)}
			<ListRow
				icon={EyeOff}
				title={t`Nearby goes away`}
				detail={t`Strangers can't see you or wave. Waiting waves are deleted, and nothing in your profile stays public.`}
			/>
			<ListRow
				icon={MegaphoneOff}
				title={t`No public posts`}
				detail={t`Posts on this phone are deleted, and yours are withdrawn. Your SOS goes only to verified contacts.`}
			/>
			{sos?.audience === "everyone" && isEmergency(sos.status) && (
				<ListRow
					icon={Siren}
					title={t`Your public SOS is withdrawn`}
					detail={t`Strangers see it until that news reaches their phones.`}
				/>
			)}
			<ListRow
				icon={UsersRound}
				title={t`Some groups pause`}
				detail={t`A group works only if you have verified everyone in it.`}
			/>
		</Section>
	) : (
		<Section
			label={t`What will change`}
			note={t`You can go back to protected mode at any time.`}
		>
			<ListRow
				icon={Radar}
				title={t`You get the Nearby tab`}
				detail={t`Strangers see you there only if you list yourself.`}
			/>
			<ListRow
				icon={Megaphone}
				title={t`You see public posts`}
				detail={t`Anyone nearby can write them, and read yours.`}
			/>
			<ListRow
				icon={Lock}
				title={t`You can chat without verifying`}
				detail={t`Someone you haven't verified may not be who they say they are.`}
			/>
			{unverified > 0 && (
				<ListRow
					icon={CirclePlay}
					title={plural(unverified, {
						one: "# chat will continue",
						other: "# chats will continue",
					})}
				/>
			)}
		</Section>
	);
}
