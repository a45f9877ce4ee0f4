import type { Notice } from "@/src/platform/types";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";

export function notify(
	{ platform }: Core,
	tx: Transaction,
	notice: Notice,
): void {
	tx.afterCommit(() => platform.notifications.show(notice));
}

export function withdrawNotice(
	{ platform }: Core,
	tx: Transaction,
	id: string,
): void {
	tx.afterCommit(() => platform.notifications.dismiss(id));
}

/** What a chat's notification is about: a new message or chat, failed messages, its coming end, or an invitation to verify. */
const CHAT_TOPICS = ["chat", "failed", "ending", "verify"] as const;
type ChatTopic = (typeof CHAT_TOPICS)[number];

/** A conversation has at most one notification on each topic, and gets none while the user is looking at it. */
export function notifyOfChat(
	core: Core,
	tx: Transaction,
	conversationId: string,
	content: Pick<Notice, "title" | "body" | "avatar"> & { route?: string },
	topic: ChatTopic = "chat",
): void {
	if (core.platform.foreground.get() && core.onScreen.get() === conversationId)
		return;
	notify(core, tx, {
		route: `/chat/${conversationId}`,
		...content,
		id: `${topic}-${conversationId}`,
		kind: "message",
	});
}

/** Without a topic, withdraws all of the chat's notifications. */
export function withdrawChatNotice(
	core: Core,
	tx: Transaction,
	conversationId: string,
	topic?: ChatTopic,
): void {
	for (const each of topic ? [topic] : CHAT_TOPICS)
		withdrawNotice(core, tx, `${each}-${conversationId}`);
}

/** Clears a chat's notifications when it is opened, or the app returns to it. */
export function clearNoticesOfOpenChat(core: Core): void {
	const { onScreen, platform, storage } = core;
	function clear(): void {
		const id = onScreen.get();
		if (id && platform.foreground.get())
			storage.background("chat opened", async (tx) =>
				withdrawChatNotice(core, tx, id),
			);
	}
	core.onStop(onScreen.watch(clear));
	core.onStop(platform.foreground.watch(clear));
}
