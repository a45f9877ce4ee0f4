import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { SectionLabel } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Point } from "@/src/stores/points";
import { Dial } from "./dial";
import { PointAge } from "./point-age";
import { useGuidance } from "./useGuidance";

/**
 * Live guidance in one card. It keeps GPS running, so lists should link to the
 * guidance screen instead.
 */
export function GuidanceCard({
	label,
	point,
	onPress,
}: {
	label: string;
	point: Point;
	onPress(): void;
}): ReactElement {
	const guidance = useGuidance(point);
	return (
		<Column gap="sm">
			<SectionLabel>{label}</SectionLabel>
			<ListRow
				card
				leading={<Dial guidance={guidance} size={72} />}
				title={guidance.headline}
				detail={
					<>
						<Text variant="detail">
							{guidance.allowed ? guidance.detail : t`Tap to be guided there.`}
						</Text>
						{guidance.course?.arrived === false &&
							guidance.heading === null && (
								<Text variant="caption" ink="caution">
									{t`No compass: north is up.`}
								</Text>
							)}
						<PointAge point={point} />
					</>
				}
				onPress={onPress}
			/>
		</Column>
	);
}
