import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { GuidanceScreen } from "@/components/guidance/guidance-screen";
import { EndedPostPoint, EndedSosPoint } from "@/components/help/ended-point";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { getPoint } from "@/src/stores/points";

function MissingPoint({
	source,
	id,
}: {
	source: string;
	id: string;
}): ReactElement {
	if (source === "sos") return <EndedSosPoint id={id} />;
	if (source === "post") return <EndedPostPoint id={id} />;
	return (
		<EmptyState
			icon={MapPinOff}
			title={t`This point is no longer on this phone`}
			detail={t`Ask for the position again.`}
		/>
	);
}

export default function GuidanceRoute(): ReactElement {
	const { source, id } = useLocalSearchParams<{ source: string; id: string }>();
	const point = useQuery(getPoint, source, id);
	if (point) return <GuidanceScreen point={point} />;
	return (
		<Screen
			title={t({ message: "Guidance", comment: "Directions to a place" })}
		>
			{point === null && <MissingPoint source={source} id={id} />}
		</Screen>
	);
}
