import CloudOff from "lucide-react-native/icons/cloud-off";
import Copy from "lucide-react-native/icons/copy";
import HardDrive from "lucide-react-native/icons/hard-drive";
import LockOpen from "lucide-react-native/icons/lock-open";
import RadioTower from "lucide-react-native/icons/radio-tower";
import Route from "lucide-react-native/icons/route";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Siren from "lucide-react-native/icons/siren";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";

const LIMITS = [
	{
		icon: Siren,
		title: "It is not an emergency service",
		detail:
			"Nobody is watching for your SOS. Call your emergency number if you can.",
	},
	{
		icon: Route,
		title: "Delivery is not guaranteed",
		detail:
			"A message needs a chain of phones to carry it. It can be late, or never arrive.",
	},
	{
		icon: RadioTower,
		title: "Range and delay vary",
		detail:
			"They depend on the phones, on walls and crowds, and on your permissions. A phone may stop the app in the background.",
	},
	{
		icon: HardDrive,
		title: "History is not yet encrypted on this phone",
		detail:
			"Private chats and groups are encrypted on their way. Anyone who gets into your phone can read them.",
	},
	{
		icon: ShieldAlert,
		title: "A name proves nothing",
		detail:
			"Until you verify someone in person, encryption doesn't tell you who they are.",
	},
	{
		icon: LockOpen,
		title: "Public posts are signed, not encrypted",
		detail: "Anyone nearby can read and keep them.",
	},
	{
		icon: Copy,
		title: "What you send can be copied",
		detail: "A camera or a changed app can keep a photo or a moment for good.",
	},
	{
		icon: CloudOff,
		title: "No data is collected",
		detail:
			"There is no account or server. Nothing goes to the developer, and your birth date and reports stay here.",
	},
	{
		icon: Smartphone,
		title: "There is no backup",
		detail:
			"If you lose or erase this phone, your chats and contacts are gone.",
	},
];

export function PrivacyAndLimits(): ReactElement {
	return (
		<Screen title="Privacy and limits">
			<Section>
				{LIMITS.map((limit) => (
					<ListRow key={limit.title} {...limit} />
				))}
			</Section>
		</Screen>
	);
}
