import { router } from "expo-router";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import HardDrive from "lucide-react-native/icons/hard-drive";
import Heart from "lucide-react-native/icons/heart";
import Info from "lucide-react-native/icons/info";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { AppearanceChoice } from "@/components/me/appearance-choice";
import { ProfileHeader } from "@/components/me/profile-header";
import { ProfileSection } from "@/components/profile/profile-section";
import { SafetySection } from "@/components/safety/safety-section";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useErasing } from "@/hooks/useErasing";

export default function MeTab(): ReactElement {
	const erasing = useErasing();
	return (
		<Screen tab title="Me">
			<ProfileHeader />
			<ProfileSection />
			<SafetySection />
			<Section label="This phone">
				<ListRow
					icon={Bluetooth}
					title="Connection"
					onPress={() => router.push("/me/connection")}
				/>
				<ListRow
					icon={HardDrive}
					title="Storage"
					onPress={() => router.push("/me/storage")}
				/>
			</Section>
			<AppearanceChoice />
			<Section label="About">
				<ListRow
					icon={Info}
					title="Privacy and limits"
					onPress={() => router.push("/me/limits")}
				/>
				<ListRow
					icon={Heart}
					title="Credits"
					onPress={() => router.push("/me/credits")}
				/>
			</Section>
			<Section>
				<ListRow
					danger
					icon={Trash}
					title="Erase everything"
					onPress={erasing.run}
				/>
			</Section>
		</Screen>
	);
}
