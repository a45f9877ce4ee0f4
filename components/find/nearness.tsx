import { t } from "@lingui/core/macro";
import Minus from "lucide-react-native/icons/minus";
import TrendingDown from "lucide-react-native/icons/trending-down";
import TrendingUp from "lucide-react-native/icons/trending-up";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHaptic } from "@/hooks/useHaptic";
import { isWithinReach, type Tracking } from "@/src/api/find";
import { lookOf } from "./levels";
import { useWarmthHaptics } from "./useWarmthHaptics";

const TRENDS = {
	stronger: () => ({ icon: TrendingUp, words: t`Getting stronger` }),
	weaker: () => ({ icon: TrendingDown, words: t`Getting weaker` }),
	steady: () => ({ icon: Minus, words: t`Detected now, steady` }),
};

export function Nearness({
	tracking,
	live,
}: {
	tracking: Tracking;
	live: boolean;
}): ReactElement {
	const { word, detail, advice, haptic } = lookOf(tracking, live);
	const hasLevel = tracking.level !== "none";
	const trend = TRENDS[tracking.trend]();
	useHaptic(haptic);
	useWarmthHaptics(hasLevel ? tracking.warmth : null);
	useAnnouncement(
		tracking.trend === "steady" ? word : `${word}. ${trend.words}`,
	);
	useAnnouncement(detail);
	return (
		<Column gap="sm" centered>
			<Text
				role="status"
				variant={isWithinReach(tracking) ? "display" : "heading"}
				centered
			>
				{word}
			</Text>
			{detail && (
				<Text variant="strong" centered>
					{detail}
				</Text>
			)}
			{hasLevel && (
				<Row>
					<Icon icon={trend.icon} />
					<Text variant="strong" style={{ flexShrink: 1 }}>
						{trend.words}
					</Text>
				</Row>
			)}
			<Text variant="detail" ink="muted" centered>
				{advice}
			</Text>
		</Column>
	);
}
