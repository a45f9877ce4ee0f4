import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import BellOff from "lucide-react-native/icons/bell-off";
import Flag from "lucide-react-native/icons/flag";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { NormalModeOffer } from "./age-notices";
import { MODES } from "./modes";

export function SafetySection(): ReactElement {
	const { mode } = useWatch(usePhone().settings);
	return (
		<>
			<NormalModeOffer />
			<Section label={t`Safety`}>
				<ListRow
					icon={ShieldCheck}
					title={t`Mode`}
					detail={MODES[mode]().label}
					onPress={() => router.push("/me/mode")}
				/>
				<ListRow
					icon={Ban}
					title={t`Blocked people`}
					onPress={() => router.push("/me/blocked")}
				/>
				{mode === "normal" && (
					<ListRow
						icon={BellOff}
						title={t`Muted in Help`}
						onPress={() => router.push("/me/muted")}
					/>
				)}
				<ListRow
					icon={Flag}
					title={t`Reports`}
					onPress={() => router.push("/me/reports")}
				/>
			</Section>
		</>
	);
}
