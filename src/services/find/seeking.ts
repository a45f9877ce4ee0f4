import { MINUTE } from "@/src/lib/durations";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Arrival } from "@/src/mesh/types";
import {
	type FindAnswer,
	type FindDecline,
	type FindReply,
	findEndPayload,
	findNewsPayload,
	findRequestPayload,
} from "@/src/protocol/payloads/find";
import {
	findObstacle,
	LIVE_LASTS,
	RING_LASTS,
	SEARCH_LASTS,
	type SearchOutcome,
} from "@/src/rules/find";
import {
	getSearch,
	listRunningSearches,
	nextFindDeadline,
	putSearch,
	updateSearch,
} from "@/src/stores/find";
import { eraseLastInRange } from "@/src/stores/last-in-range";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision, nextRevision } from "@/src/stores/updates";
import { answeredNotice, searchOverNotice } from "@/src/text/find";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { ageOf, onProgress, sendPayload, toContact } from "../sending";
import { recognisedContact, requireContact } from "../standing";
import { ANSWER_TOPIC, carried, NOW_OR_NEVER, REQUEST_TOPIC } from "./delivery";
import { createHints } from "./hints";
import { createSeekerAlerts, type SeekerAlerts } from "./seeker-alerts";
import { startTracker, type Tracker, type Tracking } from "./tracker";

/** A Stop that is older than this when it arrives does not sound at once. */
const STOP_SOUNDS_WITHIN = MINUTE;

type Hear<Payload, Result = void> = (
	tx: Transaction,
	id: string,
	payload: Payload,
	arrival: Arrival,
) => Promise<Result>;

/** The user's own searches. Each `id` is a sought contact's. */
export interface Seeking extends Pick<SeekerAlerts, "lookAt"> {
	tracking: Watchable<ReadonlyMap<string, Tracking>>;
	/** Starts a search, or makes one that waits live again. */
	start(tx: Transaction, id: string): Promise<void>;
	setRinging(tx: Transaction, id: string, on: boolean): Promise<void>;
	close(tx: Transaction, id: string, outcome: SearchOutcome): Promise<void>;
	/** The user may no longer find this contact. Ends the search, and erases when they were last in range. */
	forget(tx: Transaction, id: string, outcome: SearchOutcome): Promise<void>;
	hearAnswer: Hear<FindAnswer, boolean>;
	hearUntold: Hear<{ search: number }, boolean>;
	hearReply: Hear<FindReply>;
	hearDecline: Hear<FindDecline>;
}

export function createSeeking(core: Core): Seeking {
	const { lifetime, storage } = core;
	const trackers = new Map<string, Tracker>();
	const tracking = createWritable<ReadonlyMap<string, Tracking>>(new Map());
	const hints = createHints(core);
	const alerts = createSeekerAlerts(core, keepLive);

	function track(id: string, live: boolean): void {
		const tracker = startTracker(core, id, hints, {
			changed: (now) => tracking.set(new Map(tracking.get()).set(id, now)),
			timeToAsk: () => storage.background("find request", (tx) => ask(tx, id)),
			reached: (hops) => alerts.reached(id, hops),
			lost: () => alerts.lost(id),
			regained: (hops) => alerts.regained(id, hops),
		});
		trackers.set(id, tracker);
		if (live) tracker.goLive();
		else tracker.wait();
	}

	function untrack(id: string): void {
		trackers.get(id)?.stop();
		trackers.delete(id);
		tracking.set(new Map([...tracking.get()].filter(([each]) => each !== id)));
	}

	async function ask(tx: Transaction, id: string): Promise<void> {
		const tracker = trackers.get(id);
		const row = tracker && (await getSearch(tx, id));
		const now = lifetime.now();
		if (!tracker || !row?.expiresAt || row.expiresAt <= now) return;
		const upTo = (most: number, ms: number): number =>
			Math.min(Math.max(ms, 0), most);
		const revision = await nextRevision(tx, id, REQUEST_TOPIC);
		const payload = findRequestPayload.make({
			...tracker.nextRequest(revision),
			revision,
			search: row.search,
			age: upTo(SEARCH_LASTS, now - row.startedAt),
			remaining: upTo(SEARCH_LASTS, row.expiresAt - now),
			liveFor: upTo(LIVE_LASTS, (row.liveUntil ?? now) - now),
		});
		await sendPayload(core, tx, toContact(id), payload, NOW_OR_NEVER);
	}

	/** Begins another live spell, unless more than `atLeast` is left of this one. */
	async function keepLive(
		tx: Transaction,
		id: string,
		atLeast = 0,
	): Promise<void> {
		const row = await getSearch(tx, id);
		const now = lifetime.now();
		if (!row || row.outcome || (row.liveUntil ?? now) > now + atLeast) return;
		await updateSearch(tx, id, { liveUntil: now + LIVE_LASTS });
		tx.afterCommit(() => trackers.get(id)?.goLive());
	}

	async function sendEnd(tx: Transaction, id: string): Promise<void> {
		const revision = await nextRevision(tx, id, REQUEST_TOPIC);
		await sendPayload(
			core,
			tx,
			toContact(id),
			findEndPayload.make({ revision }),
			// A contact who is being revoked, blocked or removed must not be left ringing.
			(await recognisedContact(core, tx, id))
				? carried(REQUEST_TOPIC, id)
				: { ...NOW_OR_NEVER, last: true },
		);
	}

	async function close(
		tx: Transaction,
		id: string,
		outcome: SearchOutcome,
		late = false,
	): Promise<void> {
		const row = await getSearch(tx, id);
		if (!row || row.outcome) return;
		await updateSearch(tx, id, { outcome, expiresAt: null, liveUntil: null });
		tx.afterCommit(() => untrack(id));
		alerts.clear(tx, id);
		if (outcome === "ended") await sendEnd(tx, id);
		else
			await alerts.tell(tx, id, (name) => searchOverNotice(name, outcome), {
				late,
			});
	}

	storage.background("find restart", async (tx) => {
		for (const { id, liveUntil, toldAt } of await listRunningSearches(tx))
			tx.afterCommit(() => {
				track(id, liveUntil !== null);
				if (toldAt !== null) trackers.get(id)?.hearTold();
			});
	});
	keepDeadline(core, {
		table: "searches",
		next: (db) => nextFindDeadline(db, "searches"),
		async due(tx, now) {
			for (const { id, expiresAt, liveUntil } of await listRunningSearches(
				tx,
			)) {
				if (expiresAt <= now) await close(tx, id, "timedOut");
				else if (liveUntil !== null && liveUntil <= now) {
					await updateSearch(tx, id, { liveUntil: null });
					tx.afterCommit(() => trackers.get(id)?.wait());
				}
			}
		},
	});
	onProgress(
		core,
		REQUEST_TOPIC,
		async (tx, id, progress) =>
			progress === "relayed" &&
			updateSearch(tx, id, { relayedAt: lifetime.now() }),
	);
	core.onStop(() => [...trackers.keys()].forEach(untrack));

	return {
		tracking,
		lookAt: alerts.lookAt,
		close,
		async forget(tx, id, outcome) {
			await close(tx, id, outcome, true);
			await eraseLastInRange(tx, id);
		},
		async start(tx, id) {
			const obstacle = findObstacle(await requireContact(tx, id));
			if (obstacle) throw new Refusal("cannotFind", { obstacle });
			const now = lifetime.now();
			const last = await getSearch(tx, id);
			if (last && !last.outcome) return keepLive(tx, id);
			if (last && last.waitUntil > now)
				throw new Refusal("searchTooSoon", { waitMs: last.waitUntil - now });
			const search = await nextRevision(tx, id, REQUEST_TOPIC);
			await putSearch(tx, id, {
				search,
				startedAt: now,
				expiresAt: now + SEARCH_LASTS,
				liveUntil: now + LIVE_LASTS,
				waitUntil: 0,
			});
			alerts.clear(tx, id);
			tx.afterCommit(() => track(id, true));
			const news = findNewsPayload.make({ search });
			await sendPayload(
				core,
				tx,
				toContact(id),
				news,
				carried(REQUEST_TOPIC, id),
			);
		},
		async setRinging(tx, id, on) {
			const tracker = trackers.get(id);
			if (!tracker) throw new Refusal("searchEnded");
			if (on) await keepLive(tx, id, RING_LASTS);
			const ring = on ? await nextRevision(tx, id, REQUEST_TOPIC) : 0;
			tx.afterCommit(() => tracker.setRing(ring));
		},
		async hearAnswer(tx, id, answer, { hops }) {
			const tracker = trackers.get(id);
			const row = await getSearch(tx, id);
			if (!tracker || row?.search !== answer.search) return false;
			if (!(await hearRevision(tx, id, ANSWER_TOPIC, answer.revision)))
				return false;
			if (row.toldAt === null)
				await updateSearch(tx, id, { toldAt: lifetime.now() });
			tx.afterCommit(() => tracker.hear(answer, hops));
			tx.afterCommit(tracker.hearTold);
			return true;
		},
		async hearUntold(tx, id, { search }) {
			const tracker = trackers.get(id);
			if (!tracker || (await getSearch(tx, id))?.search !== search)
				return false;
			tx.afterCommit(tracker.hearUntold);
			return true;
		},
		async hearReply(tx, id, { revision, search, here }, arrival) {
			const row = await getSearch(tx, id);
			if (row?.search !== search) return;
			if (!(await hearRevision(tx, id, "find reply", revision))) return;
			const sentAt = lifetime.now() - ageOf(arrival, SEARCH_LASTS);
			await updateSearch(tx, id, {
				toldAt: Math.min(row.toldAt ?? sentAt, sentAt),
				answeredAt: here ? sentAt : row.answeredAt,
			});
			tx.afterCommit(() => trackers.get(id)?.hearTold());
			if (here)
				await alerts.tell(tx, id, (name) =>
					answeredNotice(name, lifetime.now() - sentAt),
				);
		},
		async hearDecline(tx, id, { search, reason, wait }, arrival) {
			const row = await getSearch(tx, id);
			const age = ageOf(arrival, SEARCH_LASTS);
			// A wait also ends a later search, which their phone is ignoring.
			if (!row || search > row.search || (search < row.search && wait <= age))
				return;
			// Each search is declined once, so a replay cannot prolong the wait.
			if (!(await hearRevision(tx, id, "find decline", search))) return;
			if (search < row.search) await sendEnd(tx, id);
			await close(tx, id, reason, age > STOP_SOUNDS_WITHIN);
			await updateSearch(tx, id, {
				outcome: reason,
				waitUntil: lifetime.now() + wait - age,
			});
		},
	};
}
