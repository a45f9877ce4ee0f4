import { t } from "@lingui/core/macro";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Forward from "lucide-react-native/icons/forward";
import Radio from "lucide-react-native/icons/radio";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useTimeSince } from "@/hooks/useLifetime";
import type { Tracking } from "@/src/api/find";
import { SECOND } from "@/src/lib/durations";
import type { Search } from "@/src/stores/find";
import { formatAgo, formatDuration } from "@/src/text/format";
import { useLastInRange } from "./useLastInRange";

interface FactProps {
	icon: LucideIcon;
	text: string;
}

function Fact({ icon, text }: FactProps): ReactElement {
	return (
		<Row gap="md">
			<Icon icon={icon} size={18} ink="muted" />
			<Text variant="detail" style={styles.words}>
				{text}
			</Text>
		</Row>
	);
}

function useNews({ toldAt, relayedAt }: Search): FactProps {
	const ago = formatAgo(useTimeSince(toldAt));
	if (toldAt !== null)
		return {
			icon: Check,
			text: t`Their phone told them of your search ${ago}`,
		};
	return relayedAt === null
		? {
				icon: Clock,
				text: t`News of your search leaves with the next phone that you pass`,
			}
		: {
				icon: Forward,
				text: t`Other phones are carrying the news of your search`,
			};
}

/** What is known while their phone is not answering a live search. */
export function SearchFacts({
	search,
	tracking: { heardAt, reach },
}: {
	search: Search;
	tracking: Tracking;
}): ReactElement {
	const lastInRange = useLastInRange(search.id);
	const silence = useTimeSince(heardAt, SECOND);
	const lastDetected =
		silence < 5 * SECOND
			? t`Last detected just now`
			: t`Last detected ${{ duration: formatDuration(silence) }} ago`;
	return (
		<Card>
			<Fact {...useNews(search)} />
			{heardAt !== null && reach !== "direct" && (
				<Fact icon={Radio} text={lastDetected} />
			)}
			{lastInRange && <Fact icon={Clock} text={lastInRange} />}
		</Card>
	);
}

const styles = StyleSheet.create({ words: { flex: 1 } });
