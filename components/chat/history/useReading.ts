import { useEffect, useEffectEvent, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useLooking } from "@/hooks/useLooking";
import { useThrottle } from "@/hooks/useThrottle";
import { markRead } from "@/src/actions/messages";
import type { HistoryWindow } from "@/src/stores/history-window";
import type { Viewport } from "./viewport";

const GLANCE_MS = 150;

/** Unread messages that are out of view. */
export interface Unseen {
	count: number;
	/** Whether the first of them is further up. */
	earlier: boolean;
}

/**
 * Marks read only what has been in front of the user. A late message sorts to
 * when it was written, so it can be far from the latest ones.
 */
export function useReading(
	conversationId: string,
	shown: HistoryWindow | undefined,
	viewport: Viewport,
): Unseen | null {
	const looking = useLooking();
	const read = useAction(markRead, { inline: true }).run;
	const [count, setCount] = useState(0);
	const [earlier, setEarlier] = useState(false);

	const glance = useThrottle(GLANCE_MS, () => {
		if (!shown || !looking) return;
		const unread = shown.messages
			.filter((message) => message.unread)
			.map(({ id }) => id);
		const seen = unread.filter((id) => viewport.sideOf(id) === "within");
		if (seen.length > 0) void read(conversationId, seen);
		const oldest = shown.messages.at(-1)?.position ?? 0;
		setCount(shown.unread - seen.length);
		setEarlier(
			(shown.firstUnreadPosition ?? oldest) < oldest ||
				unread.some((id) => viewport.sideOf(id) === "above"),
		);
	});

	const look = useEffectEvent(glance);
	useEffect(() => {
		if (!looking || !shown) return;
		look();
		if (shown.unread > 0) return viewport.moved.on(() => look());
	}, [looking, shown, viewport]);

	return count > 0 && shown?.unread ? { count, earlier } : null;
}
