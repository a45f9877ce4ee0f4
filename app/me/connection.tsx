import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactElement } from "react";
import { MismatchesSection } from "@/components/connection/mismatches-section";
import { PermissionsSection } from "@/components/connection/permissions-section";
import { RadioSection } from "@/components/connection/radio-section";
import {
	LinksSection,
	WaitingSection,
} from "@/components/connection/traffic-sections";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";

export default function ConnectionPage(): ReactElement {
	return (
		<Screen title={t`Connection`}>
			<RadioSection />
			<MismatchesSection />
			<Section>
				<ListRow
					icon={Stethoscope}
					title={t`Check this phone`}
					detail={t`Find out what doesn't work, and what to do.`}
					onPress={() => router.push("/me/check")}
				/>
			</Section>
			<LinksSection />
			<WaitingSection />
			<PermissionsSection />
		</Screen>
	);
}
