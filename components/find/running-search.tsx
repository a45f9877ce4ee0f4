import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useTimeLeft } from "@/hooks/useLifetime";
import { useTextScale } from "@/hooks/useRoom";
import { SECOND } from "@/src/lib/durations";
import type { Search } from "@/src/stores/find";
import { formatTimer } from "@/src/text/format";
import { FindFrame } from "./find-frame";
import { Halo } from "./halo";
import { LastPoint } from "./last-point";
import { lookOf } from "./levels";
import { Nearness } from "./nearness";
import { SearchControls } from "./search-controls";
import { useTracking } from "./useTracking";

/**
 * The halo is decoration, and gets only the height left over by the text and the
 * last sent point.
 */
const HEIGHTS = { words: 420, point: 160, minHalo: 88, maxHalo: 220 };

function TimeLeft({ until }: { until: number | null }): ReactElement {
	return (
		<Text variant="caption" ink="muted">
			{t`Ends in ${{ timer: formatTimer(useTimeLeft(until, SECOND)) }}`}
		</Text>
	);
}

export function RunningSearch({
	search,
	pointId,
}: {
	search: Search;
	pointId: string | null;
}): ReactElement {
	const tracking = useTracking(search.id);
	const { glow, rings } = lookOf(tracking);
	const taken = HEIGHTS.words + (pointId ? HEIGHTS.point : 0);
	const { height } = useWindowDimensions();
	const { top, bottom } = useSafeAreaInsets();
	const room = height - top - bottom - taken * useTextScale();
	return (
		<FindFrame
			person={search}
			subtitle={<TimeLeft until={search.expiresAt} />}
			glow={glow}
			footer={<SearchControls contactId={search.id} tracking={tracking} />}
		>
			<Column grow centered gap="lg">
				{room >= HEIGHTS.minHalo && (
					<Halo
						avatar={search.avatar}
						rings={rings}
						size={Math.min(room, HEIGHTS.maxHalo)}
					/>
				)}
				<Nearness tracking={tracking} detectedAt={search.detectedAt} />
			</Column>
			{pointId && <LastPoint messageId={pointId} />}
		</FindFrame>
	);
}
