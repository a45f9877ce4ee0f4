import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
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

function listLimits(): { icon: LucideIcon; title: string; detail: string }[] {
	return [
		{
			icon: Siren,
			title: t`It is not an emergency service`,
			detail: t`Nobody is watching for your SOS. Call your emergency number if you can.`,
		},
		{
			icon: Route,
			title: t`Delivery is not guaranteed`,
			detail: t`A message needs a chain of phones to carry it. It can be late, or never arrive.`,
		},
		{
			icon: RadioTower,
			title: t`Range and delay vary`,
			detail: t`They depend on the phones, on walls and crowds, and on your permissions. A phone may stop the app in the background.`,
		},
		{
			icon: HardDrive,
			title: t`History is not yet encrypted on this phone`,
			detail: t`Private chats and groups are encrypted on their way. Anyone who gets into your phone can read them.`,
		},
		{
			icon: ShieldAlert,
			title: t`A name proves nothing`,
			detail: t`Until you verify someone in person, encryption doesn't tell you who they are.`,
		},
		{
			icon: LockOpen,
			title: t`Public posts are signed, not encrypted`,
			detail: t`Anyone nearby can read and keep them.`,
		},
		{
			icon: Copy,
			title: t`What you send can be copied`,
			detail: t`A camera or a changed app can keep a photo or a moment for good.`,
		},
		{
			icon: CloudOff,
			title: t`No data is collected`,
			detail: t`There is no account or server. Nothing goes to the developer, and your birth date and reports stay here.`,
		},
		{
			icon: Smartphone,
			title: t`There is no backup`,
			detail: t`If you lose or erase this phone, your chats and contacts are gone.`,
		},
	];
}

export function PrivacyAndLimits(): ReactElement {
	return (
		<Screen title={t`Privacy and limits`}>
			<Section>
				{listLimits().map((limit) => (
					<ListRow key={limit.title} {...limit} />
				))}
			</Section>
		</Screen>
	);
}
