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
import type { Tracking } from "@/src/api/find";
import { LastDetected } from "./last-detected";
import { lookOf } from "./levels";

const TRENDS = {
	stronger: () => ({ icon: TrendingUp, words: t`Getting stronger` }),
	weaker: () => ({ icon: TrendingDown, words: t`Getting weaker` }),
	steady: () => ({ icon: Minus, words: t`Detected now, steady` }),
};

export function Nearness({
	tracking,
	detectedAt,
}: {
	tracking: Tracking;
	detectedAt: number | null;
}): ReactElement {
	const { word, contact, advice, haptic } = lookOf(tracking);
	const trend = TRENDS[tracking.trend]();
	useHaptic(haptic);
	useAnnouncement(contact);
	useAnnouncement(
		tracking.trend === "steady" ? word : `${word}. ${trend.words}`,
	);
	return (
		<Column gap="sm" centered>
			<Text role="status" variant="display" centered>
				{word}
			</Text>
			{contact && (
				<Text variant="strong" centered>
					{contact}
				</Text>
			)}
			{tracking.level === "none" ? (
				detectedAt !== null && <LastDetected at={detectedAt} />
			) : (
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
