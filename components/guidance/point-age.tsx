import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { useTimeSince } from "@/hooks/useLifetime";
import { MINUTE } from "@/src/lib/durations";
import type { Point } from "@/src/stores/points";
import { formatAgo } from "@/src/text/format";
import { formatAccuracy } from "@/src/text/guidance";

const OLD_AFTER = 10 * MINUTE;

export function PointAge({
	point,
	centered,
}: {
	point: Point;
	centered?: boolean;
}): ReactElement {
	const age = useTimeSince(point.takenAt);
	const old = age >= OLD_AFTER;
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
