import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { useTimeSince } from "@/hooks/useLifetime";
import { POINT_OLD_AFTER } from "@/src/rules/guidance";
import type { Point } from "@/src/stores/points";
import { formatAgo } from "@/src/text/format";
import { formatAccuracy } from "@/src/text/guidance";

export function PointAge({
	point,
	centered,
}: {
	point: Point;
	centered?: boolean;
}): ReactElement {
	const age = useTimeSince(point.takenAt);
	const old = age >= POINT_OLD_AFTER;
	const ago = formatAgo(age);
	const accuracy = formatAccuracy(point);
	return (
		<Text
			variant={centered ? "detail" : "caption"}
			ink={old ? "caution" : "muted"}
			centered={centered}
		>
			{old
				? t`Sent ${ago}, ${accuracy}\nThey may have moved since`
				: t`Sent ${ago}, ${accuracy}`}
		</Text>
	);
}
