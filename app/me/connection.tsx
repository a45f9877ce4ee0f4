import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { MismatchesSection } from "@/components/connection/mismatches-section";
import { PermissionsSection } from "@/components/connection/permissions-section";
import { RadioSection } from "@/components/connection/radio-section";
import {
	LinksSection,
	WaitingSection,
} from "@/components/connection/traffic-sections";
import { Screen } from "@/components/ui/screen";

export default function ConnectionPage(): ReactElement {
	return (
		<Screen title={t`Connection`}>
			<RadioSection />
			<MismatchesSection />
			<LinksSection />
			<WaitingSection />
			<PermissionsSection />
		</Screen>
	);
}
