import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Heart from "lucide-react-native/icons/heart";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import Share2 from "lucide-react-native/icons/share-2";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { LockSetting } from "@/components/app-lock/lock-setting";
import { AppearanceChoice } from "@/components/me/appearance-choice";
import { ProfileHeader } from "@/components/me/profile-header";
import { ProfileSection } from "@/components/profile/profile-section";
import { SafetySection } from "@/components/safety/safety-section";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useErasing } from "@/hooks/useErasing";
import { useLanguage } from "@/hooks/useLanguage";
import { LANGUAGE_NAMES } from "@/src/text/languages";

export default function MeTab(): ReactElement {
	const erasing = useErasing();
	const { language } = useLanguage();
	return (
		<Screen
			tab
			title={t({ message: "Me", comment: "The tab for profile and settings" })}
		>
			<ProfileHeader />
			<ProfileSection />
			<SafetySection />
			<LockSetting />
			<Section label={t`This phone`}>
				<ListRow
					icon={Languages}
					title={t`Language`}
					detail={LANGUAGE_NAMES[language]}
					onPress={() => router.push("/me/language")}
				/>
				<ListRow
					icon={Bluetooth}
					title={t`Connection`}
					onPress={() => router.push("/me/connection")}
				/>
				<ListRow
					icon={HardDrive}
					title={t`Storage`}
					onPress={() => router.push("/me/storage")}
				/>
				<ListRow
					icon={Share2}
					title={t`Pass the app on`}
					onPress={() => router.push("/me/pass-on")}
				/>
			</Section>
			<AppearanceChoice />
			<Section label={t`About`}>
				<ListRow
					icon={Info}
					title={t`Privacy and limits`}
					onPress={() => router.push("/me/limits")}
				/>
				<ListRow
					icon={Heart}
					title={t({ message: "Credits", comment: "Acknowledgements" })}
					onPress={() => router.push("/me/credits")}
				/>
			</Section>
			<Section>
				<ListRow
					danger
					icon={Trash}
					title={t`Erase everything`}
					onPress={erasing.run}
				/>
			</Section>
		</Screen>
	);
}
