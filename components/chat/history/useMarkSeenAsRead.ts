import { useEffect, useEffectEvent, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import { useThrottle } from "@/hooks/useThrottle";
import { markRead } from "@/src/actions/messages";
import type { HistoryWindow } from "@/src/stores/history-window";
import type { Viewport } from "./viewport";

const CHECK_EVERY_MS = 150;

/** Unread messages that are out of view. */
export interface Unseen {
	count: number;
	/** Whether the first of them is further up. */
	earlier: boolean;
}

/**
 * Marks messages read once they have been on screen. A delayed message is sorted
 * by when it was written, so an unread one can be far from the latest.
 */
export function useMarkSeenAsRead(
	conversationId: string,
	shown: HistoryWindow | undefined,
	viewport: Viewport,
): Unseen | null {
	const visible = useScreenVisible();
	const read = useAction(markRead, { inline: true }).run;
	const [count, setCount] = useState(0);
	const [earlier, setEarlier] = useState(false);

	const scheduleCheck = useThrottle(CHECK_EVERY_MS, () => {
		if (!shown || !visible) return;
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

	const check = useEffectEvent(scheduleCheck);
	useEffect(() => {
		if (!visible || !shown) return;
		check();
		if (shown.unread > 0) return viewport.moved.on(() => check());
	}, [visible, shown, viewport]);

	return count > 0 && shown?.unread ? { count, earlier } : null;
}
