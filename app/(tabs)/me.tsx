import { router } from "expo-router";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import Heart from "lucide-react-native/icons/heart";
import type { ReactElement } from "react";
import { AppearanceChoice } from "@/components/me/appearance-choice";
import { ProfileHeader } from "@/components/me/profile-header";
import { SafetySection } from "@/components/safety/safety-section";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";

export default function MeTab(): ReactElement {
	return (
		<Screen tab title="Me">
			<ProfileHeader />
			<SafetySection />
			<Section label="This phone">
				<ListRow
					icon={Bluetooth}
					title="Connection"
					onPress={() => router.push("/me/connection")}
				/>
			</Section>
			<AppearanceChoice />
			<Section label="About">
				<ListRow
					icon={Heart}
					title="Credits"
					onPress={() => router.push("/me/credits")}
				/>
			</Section>
		</Screen>
	);
}
