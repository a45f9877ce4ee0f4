import type { Unsubscribe } from "@/src/lib/watchable";
import { getSearch } from "@/src/stores/find";
import type { Transaction } from "@/src/stores/transaction";
import { outOfReachNotice, withinReachNotice } from "@/src/text/find";
import type { NoticeText } from "@/src/text/notifications";
import type { Core } from "../core";
import { notify, withdrawNotice } from "../notices";

/** Notifies the seeker of what happens while they are not looking at Find. Each `id` is a sought contact's. */
export interface SeekerAlerts {
	/** Call while the Find screen for this contact is open. */
	lookAt(id: string): Unsubscribe;
	reached(id: string, hops: number): void;
	lost(id: string): void;
	tell(
		tx: Transaction,
		id: string,
		text: (name: string) => NoticeText,
		options?: { quiet: boolean },
	): Promise<void>;
	clear(tx: Transaction, id: string): void;
}

/** `onLook` runs once the seeker looks at Find while someone is newly within reach. */
export function createSeekerAlerts(
	core: Core,
	onLook: (tx: Transaction, id: string) => Promise<void>,
): SeekerAlerts {
	const { foreground, notifications } = core.platform;
	const { background } = core.storage;
	const newlyReached = new Set<string>();
	let onScreen: string | null = null;

	const isLookingAt = (id: string): boolean =>
		foreground.get() && onScreen === id;
	const reachId = (id: string): string => `reach-${id}`;
	const newsId = (id: string): string => `search-${id}`;

	async function post(
		tx: Transaction,
		id: string,
		text: (name: string) => NoticeText,
		notice: { id: string; quiet?: boolean },
	): Promise<void> {
		const search = await getSearch(tx, id);
		if (!search || isLookingAt(id)) return;
		notify(core, tx, {
			...notice,
			...text(search.name),
			kind: "alert",
			route: `/find/${id}`,
			avatar: search.avatar,
		});
	}

	function clear(tx: Transaction, id: string): void {
		newlyReached.delete(id);
		for (const each of [reachId, newsId]) withdrawNotice(core, tx, each(id));
	}

	function review(): void {
		const id = onScreen;
		if (!id || !foreground.get()) return;
		background("find look", async (tx) => {
			if (newlyReached.has(id)) await onLook(tx, id);
			clear(tx, id);
		});
	}

	core.onStop(foreground.watch(review));

	return {
		clear,
		tell: (tx, id, text, options) =>
			post(tx, id, text, { ...options, id: newsId(id) }),
		lookAt(id) {
			onScreen = id;
			review();
			return () => {
				if (onScreen === id) onScreen = null;
			};
		},
		reached(id, hops) {
			newlyReached.add(id);
			if (isLookingAt(id)) return review();
			background(
				"find alert",
				async (tx) =>
					newlyReached.has(id) &&
					post(tx, id, (name) => withinReachNotice(name, hops), {
						id: reachId(id),
					}),
			);
		},
		async lost(id) {
			if (newlyReached.has(id) && (await notifications.isShown(reachId(id))))
				background(
					"find alert",
					async (tx) =>
						newlyReached.has(id) &&
						post(tx, id, outOfReachNotice, { id: reachId(id), quiet: true }),
				);
		},
	};
}
