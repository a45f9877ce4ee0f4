import { t } from "@lingui/core/macro";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTimeSince } from "@/hooks/useLifetime";
import { useQuery } from "@/hooks/useQuery";
import { getLatestText } from "@/src/stores/find";
import type { MessageState } from "@/src/stores/messages";
import { formatAgo } from "@/src/text/format";

const OWN_STATES: Record<MessageState, (ago: string) => string> = {
	queued: (ago) => t`You wrote ${ago}. Still on your phone`,
	relayed: (ago) => t`You wrote ${ago}. On its way`,
	delivered: (ago) => t`You wrote ${ago}. Delivered`,
	read: (ago) => t`You wrote ${ago}. Delivered`,
	failed: (ago) => t`You wrote ${ago}. Not delivered`,
};

/** The last text that either person has written since a search began. */
export function LatestText({
	search,
	onPress,
}: {
	search: { id: string; startedAt: number };
	onPress(): void;
}): ReactElement | null {
	const latest = useQuery(getLatestText, search.id);
	const text = latest && latest.writtenAt >= search.startedAt ? latest : null;
	const ago = formatAgo(useTimeSince(text?.writtenAt));
	useAnnouncement(text?.mine ? null : text?.body);
	if (!text) return null;
	return (
		<ListRow
			card
			lines={2}
			icon={MessageCircle}
			title={text.body}
			detail={text.mine ? OWN_STATES[text.state](ago) : t`They wrote ${ago}`}
			onPress={onPress}
		/>
	);
}
