import { t } from "@lingui/core/macro";
import Compass from "lucide-react-native/icons/compass";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { KeepAwake } from "@/components/keep-awake";
import { Button } from "@/components/ui/button";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHaptic } from "@/hooks/useHaptic";
import { usePermission } from "@/hooks/usePermission";
import { compassDirection } from "@/src/rules/guidance";
import type { Point } from "@/src/stores/points";
import {
	formatAccuracy,
	pointTitle,
	walkingInstruction,
} from "@/src/text/guidance";
import { Dial } from "./dial";
import { PointAge } from "./point-age";
import { useGuidance } from "./useGuidance";

export function GuidanceScreen({ point }: { point: Point }): ReactElement {
	const guidance = useGuidance(point);
	const { course, fix, heading, headline } = guidance;
	const location = usePermission("location");
	const { height } = useWindowDimensions();
	const walking = course !== null && !course.arrived;
	// Only the direction is announced: the distance changes with every step.
	useAnnouncement(
		walking ? walkingInstruction(compassDirection(course.bearing)) : headline,
	);
	useHaptic(course?.arrived && !guidance.outdated ? "success" : null);

	const remedy = {
		unasked: <Button label={t`Allow location`} onPress={location.ask} />,
		denied: <Button label={t`Open settings`} onPress={location.openSettings} />,
		granted: null,
	}[location.status];

	return (
		<Screen
			title={pointTitle(point)}
			subtitle={t`A sent point, not a live position`}
			footer={remedy}
		>
			{guidance.allowed && <KeepAwake />}
			<Column grow centered gap="xl">
				<Dial guidance={guidance} size={Math.min(height / 3, 280)} />
				<Column gap="xs">
					<Text variant={walking ? "display" : "heading"} centered>
						{headline}
					</Text>
					<Text variant={walking ? "strong" : "body"} centered>
						{guidance.detail}
					</Text>
				</Column>
			</Column>
			{location.status === "denied" && (
				<NoticeStrip
					tone="caution"
					text={t`Allow precise location in settings to be guided.`}
				/>
			)}
			{walking && heading === null && (
				<NoticeStrip
					icon={Compass}
					tone="caution"
					text={t`No compass reading. Face north, then follow the arrow.`}
				/>
			)}
			{walking && course.rough && (
				<NoticeStrip
					tone="caution"
					text={t`GPS is rough here, so the arrow may be wrong.`}
				/>
			)}
			<Column gap="xs">
				<PointAge point={point} centered />
				{fix && (
					<Text variant="detail" ink="muted" centered>
						{t`Your position: ${{ accuracy: formatAccuracy(fix) }}`}
					</Text>
				)}
			</Column>
		</Screen>
	);
}
