import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { GuidanceCard } from "@/components/guidance/guidance-card";
import { openGuidance } from "@/components/guidance/open-guidance";
import { useQuery } from "@/hooks/useQuery";
import { getPoint } from "@/src/stores/points";

export function LastPoint({
	messageId,
}: {
	messageId: string;
}): ReactElement | null {
	const point = useQuery(getPoint, "message", messageId);
	return point ? (
		<GuidanceCard
			label={t`Last sent point`}
			point={point}
			onPress={() => openGuidance("message", messageId)}
		/>
	) : null;
}
