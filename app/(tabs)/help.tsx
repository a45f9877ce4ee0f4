import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactElement } from "react";
import { RadioBanner } from "@/components/radio-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export default function HelpTab(): ReactElement {
	return (
		<Screen tab title="Help" pinned={<RadioBanner />}>
			<EmptyState icon={LifeBuoy} title="No posts nearby" />
		</Screen>
	);
}
