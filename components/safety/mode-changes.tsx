import CirclePause from "lucide-react-native/icons/circle-pause";
import CirclePlay from "lucide-react-native/icons/circle-play";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock";
import Megaphone from "lucide-react-native/icons/megaphone";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import Radar from "lucide-react-native/icons/radar";
import Siren from "lucide-react-native/icons/siren";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useQuery } from "@/hooks/useQuery";
import { isEmergency } from "@/src/rules/sos";
import { listContacts } from "@/src/stores/contacts";
import { getOwnSosSummary } from "@/src/stores/own-sos";
import type { Mode } from "@/src/stores/settings";
import { formatCount } from "@/src/text/format";

export function ModeChanges({ to }: { to: Mode }): ReactElement {
	const unverified =
		useQuery(listContacts)?.filter(
			({ verified, lapsed, blocked }) => !verified && !lapsed && !blocked,
		).length ?? 0;
	const sos = useQuery(getOwnSosSummary);
	const chats = formatCount(unverified, "chat");
	return to === "protected" ? (
		<Section
			label="What will change"
			note="With verified contacts, messages, photos, voice and Find work as before."
		>
			{unverified > 0 && (
				<ListRow
					icon={CirclePause}
					title={`${chats} will pause`}
					detail="Verify those people in person to keep talking."
				/>
			)}
			<ListRow
				icon={EyeOff}
				title="Nearby goes away"
				detail="Strangers can't see you or wave. Waiting waves are deleted, and nothing in your profile stays public."
			/>
			<ListRow
				icon={MegaphoneOff}
				title="No public posts"
				detail="Posts on this phone are deleted. Your SOS goes only to verified contacts."
			/>
			{sos?.audience === "everyone" && isEmergency(sos.status) && (
				<ListRow
					icon={Siren}
					title="Your public SOS is withdrawn first"
					detail="That needs a phone in range now. Otherwise strangers may see it for up to 72 hours."
				/>
			)}
			<ListRow
				icon={UsersRound}
				title="Some groups pause"
				detail="A group works only if you have verified everyone in it."
			/>
		</Section>
	) : (
		<Section
			label="What will change"
			note="You can go back to protected mode at any time."
		>
			<ListRow
				icon={Radar}
				title="You get the Nearby tab"
				detail="Strangers see you there only if you list yourself."
			/>
			<ListRow
				icon={Megaphone}
				title="You see public posts"
				detail="Anyone nearby can write them, and read yours."
			/>
			<ListRow
				icon={Lock}
				title="You can chat without verifying"
				detail="Someone you haven't verified may not be who they say they are."
			/>
			{unverified > 0 && (
				<ListRow icon={CirclePlay} title={`${chats} will continue`} />
			)}
		</Section>
	);
}
