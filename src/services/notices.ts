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

function chatNoticeId(conversationId: string): string {
	return `chat-${conversationId}`;
}

/** Each conversation has at most one notification, and gets none while the user is looking at it. */
export function notifyOfChat(
	core: Core,
	tx: Transaction,
	conversationId: string,
	content: Pick<Notice, "title" | "body" | "avatar">,
): void {
	if (core.platform.foreground.get() && core.onScreen.get() === conversationId)
		return;
	notify(core, tx, {
		...content,
		id: chatNoticeId(conversationId),
		kind: "message",
		route: `/chat/${conversationId}`,
	});
}

export function withdrawChatNotice(
	core: Core,
	tx: Transaction,
	conversationId: string,
): void {
	withdrawNotice(core, tx, chatNoticeId(conversationId));
}
