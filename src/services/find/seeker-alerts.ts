import { MINUTE } from "@/src/lib/durations";
import type { Unsubscribe } from "@/src/lib/watchable";
import { getSearch } from "@/src/stores/find";
import type { Transaction } from "@/src/stores/transaction";
import { outOfReachNotice, withinReachNotice } from "@/src/text/find";
import type { NoticeText } from "@/src/text/notifications";
import type { Core } from "../core";
import { notify, withdrawNotice } from "../notices";
import { isLinkedTo } from "./links";

/** Long enough for someone who was walking past to be gone. */
const SOUND_WAITS = 10 * MINUTE;

type Words = (name: string) => NoticeText;

/** Notifies the seeker of what happens while they are not looking at Find. Each `id` is a sought contact's. */
export interface SeekerAlerts {
	/** Call while the Find screen for this contact is open. */
	lookAt(id: string): Unsubscribe;
	reached(id: string, hops: number): void;
	lost(id: string): void;
	regained(id: string, hops: number): void;
	/**
	 * Late news may have waited until its sender came near, and must not tell the seeker to look
	 * up just then. It shows at once, and sounds only later, if still unread and they are out of range.
	 */
	tell(
		tx: Transaction,
		id: string,
		text: Words,
		options?: { late: boolean },
	): Promise<void>;
	clear(tx: Transaction, id: string): void;
}

/** `onLook` runs once the seeker looks at Find while someone is newly within reach. */
export function createSeekerAlerts(
	core: Core,
	onLook: (tx: Transaction, id: string) => Promise<void>,
): SeekerAlerts {
	const { clock, foreground, notifications } = core.platform;
	const { background } = core.storage;
	const newlyReached = new Set<string>();
	const soundsOwed = new Map<string, Unsubscribe>();
	let onScreen: string | null = null;

	const isLookingAt = (id: string): boolean =>
		foreground.get() && onScreen === id;
	const reachId = (id: string): string => `reach-${id}`;
	const newsId = (id: string): string => `search-${id}`;

	async function post(
		tx: Transaction,
		id: string,
		text: Words,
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

	/** Keeps a "within reach" notification true, unless the seeker has dismissed it. */
	async function reword(id: string, text: Words): Promise<void> {
		if (newlyReached.has(id) && (await notifications.isShown(reachId(id))))
			background(
				"find alert",
				async (tx) =>
					newlyReached.has(id) &&
					post(tx, id, text, { id: reachId(id), quiet: true }),
			);
	}

	function cancelSound(id: string): void {
		soundsOwed.get(id)?.();
		soundsOwed.delete(id);
	}

	function soundLater(id: string, text: Words): void {
		async function sound(): Promise<void> {
			if (!(await notifications.isShown(newsId(id)))) return cancelSound(id);
			background("find alert", async (tx) => {
				if (!soundsOwed.delete(id)) return;
				if (isLinkedTo(core, id)) soundLater(id, text);
				else await post(tx, id, text, { id: newsId(id) });
			});
		}
		soundsOwed.set(id, clock.after(SOUND_WAITS, sound));
	}

	function clear(tx: Transaction, id: string): void {
		newlyReached.delete(id);
		cancelSound(id);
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
	core.onStop(() => [...soundsOwed.keys()].forEach(cancelSound));

	return {
		clear,
		async tell(tx, id, text, { late } = { late: false }) {
			await post(tx, id, text, { id: newsId(id), quiet: late });
			if (late) tx.afterCommit(() => soundLater(id, text));
		},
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
		lost: (id) => reword(id, outOfReachNotice),
		regained: (id, hops) => reword(id, (name) => withinReachNotice(name, hops)),
	};
}
