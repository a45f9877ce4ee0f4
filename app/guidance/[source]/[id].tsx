import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { GuidanceScreen } from "@/components/guidance/guidance-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { getPoint } from "@/src/stores/points";

export default function GuidanceRoute(): ReactElement {
	const { source, id } = useLocalSearchParams<{ source: string; id: string }>();
	const point = useQuery(getPoint, source, id);
	if (point) return <GuidanceScreen point={point} />;
	return (
		<Screen
			title={t({ message: "Guidance", comment: "Directions to a place" })}
		>
			{point === null && (
				<EmptyState
					icon={MapPinOff}
					title={t`This point is no longer on this phone`}
					detail={t`Ask for the position again.`}
				/>
			)}
		</Screen>
	);
}
