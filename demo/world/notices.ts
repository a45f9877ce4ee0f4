import { createWritable, type Watchable } from "@/src/lib/watchable";
import type {
	Notice,
	NoticeResponse,
	Notifications,
} from "@/src/platform/types";

export interface NoticeTray extends Notifications {
	/** Newest first. */
	shown: Watchable<readonly Notice[]>;
	respond(notice: Notice, action: NoticeResponse["action"]): void;
}

export function createNoticeTray(allowed: () => boolean): NoticeTray {
	const shown = createWritable<readonly Notice[]>([]);
	const listeners = new Set<(response: NoticeResponse) => void>();
	let launching: NoticeResponse | null = null;
	const without = (id: string): Notice[] =>
		shown.get().filter((notice) => notice.id !== id);

	return {
		shown,
		async show(notice) {
			if (allowed()) shown.set([notice, ...without(notice.id)]);
			return allowed();
		},
		isShown: async (id) => shown.get().some((notice) => notice.id === id),
		listShown: async () => shown.get().map(({ id }) => id),
		dismiss: async (id) => shown.set(without(id)),
		dismissAll: async () => shown.set([]),
		respond({ id, route }, action) {
			shown.set(without(id));
			if (listeners.size === 0) launching = { id, route, action };
			for (const listener of [...listeners]) listener({ id, route, action });
		},
		onResponse(listener) {
			listeners.add(listener);
			if (launching) listener(launching);
			return () => {
				listeners.delete(listener);
				launching = null;
			};
		},
	};
}
