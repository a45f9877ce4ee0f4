import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useTimeLeft } from "@/hooks/useLifetime";
import { SECOND } from "@/src/lib/durations";
import type { Search } from "@/src/stores/find";
import { formatDuration, formatTimer } from "@/src/text/format";
import { FindFrame } from "./find-frame";
import { Halo } from "./halo";
import { LastPoint } from "./last-point";
import { LatestText } from "./latest-text";
import { lookOf } from "./levels";
import { Nearness } from "./nearness";
import { NotificationsOff } from "./notifications-off";
import { SearchControls } from "./search-controls";
import { SearchFacts } from "./search-facts";
import { useTracking } from "./useTracking";

function TimeLeft({
	search,
	nearness,
}: {
	search: Search;
	nearness: boolean;
}): ReactElement {
	const live = useTimeLeft(nearness ? search.liveUntil : null, SECOND);
	const duration = formatDuration(useTimeLeft(search.expiresAt));
	return (
		<Text variant="caption" ink="muted">
			{live > 0
				? t`Nearness shows for ${{ timer: formatTimer(live) }}`
				: t`Ends in ${duration}`}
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
	const live = search.liveUntil !== null;
	const { glow, rings } = lookOf(tracking, live);
	const away = tracking.reach === "none";
	return (
		<FindFrame
			person={search}
			subtitle={
				<TimeLeft search={search} nearness={tracking.level !== "none"} />
			}
			glow={glow}
			footer={<SearchControls search={search} tracking={tracking} />}
		>
			<Column grow centered>
				<Halo avatar={search.avatar} rings={rings} />
				<Nearness tracking={tracking} live={live} />
			</Column>
			{away && (
				<NotificationsOff
					text={t`Notifications are off, so your phone can't alert you.`}
				/>
			)}
			{(away || !live) && <SearchFacts search={search} tracking={tracking} />}
			{pointId && <LastPoint messageId={pointId} />}
			<LatestText
				search={search}
				onPress={() => router.dismissTo(`/chat/${search.id}`)}
			/>
		</FindFrame>
	);
}
