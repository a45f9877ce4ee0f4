import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Arrival } from "@/src/mesh/types";
import {
	type FindAnswer,
	type FindDecline,
	findEndPayload,
	findRequestPayload,
} from "@/src/protocol/payloads/find";
import {
	findObstacle,
	SEARCH_LASTS,
	type SearchOutcome,
} from "@/src/rules/find";
import {
	getSearch,
	listRunningSearches,
	putSearch,
	updateSearch,
} from "@/src/stores/find";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision, nextRevision } from "@/src/stores/updates";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { ageOf, refOf, sendPayload, toContact } from "../sending";
import { recognisedContact, requireContact } from "../standing";
import {
	ANSWER_TOPIC,
	NOW_OR_NEVER,
	REQUEST_TOPIC,
	UNTIL_HEARD,
} from "./delivery";
import { startTracker, type Tracker, type Tracking } from "./tracker";

/** The user's own searches. Each `id` is a sought contact's. */
export interface Seeking {
	tracking: Watchable<ReadonlyMap<string, Tracking>>;
	start(tx: Transaction, id: string): Promise<void>;
	/** Sends a request now, if a search is running. */
	ask(tx: Transaction, id: string): Promise<void>;
	setRinging(tx: Transaction, id: string, on: boolean): Promise<void>;
	close(tx: Transaction, id: string, outcome: SearchOutcome): Promise<void>;
	hearAnswer(
		tx: Transaction,
		id: string,
		answer: FindAnswer,
		arrival: Arrival,
	): Promise<boolean>;
	hearDecline(
		tx: Transaction,
		id: string,
		decline: FindDecline,
		arrival: Arrival,
	): Promise<void>;
}

export function createSeeking(core: Core): Seeking {
	const { lifetime, storage } = core;
	const trackers = new Map<string, Tracker>();
	const tracking = createWritable<ReadonlyMap<string, Tracking>>(new Map());

	function askSoon(id: string): void {
		storage.background("find request", (tx) => ask(tx, id));
	}

	function track(id: string): void {
		trackers.set(
			id,
			startTracker(core, id, {
				changed: (now) => tracking.set(new Map(tracking.get()).set(id, now)),
				timeToAsk: () => askSoon(id),
			}),
		);
		askSoon(id);
	}

	function untrack(id: string): void {
		trackers.get(id)?.stop();
		trackers.delete(id);
		tracking.set(new Map([...tracking.get()].filter(([each]) => each !== id)));
	}

	async function saveDetection(tx: Transaction, id: string): Promise<void> {
		const detectedAt = trackers.get(id)?.detectedAt();
		if (detectedAt) await updateSearch(tx, id, { detectedAt });
	}

	async function ask(tx: Transaction, id: string): Promise<void> {
		const tracker = trackers.get(id);
		const row = tracker && (await getSearch(tx, id));
		if (!row?.expiresAt || !tracker) return;
		const remaining = Math.min(row.expiresAt - lifetime.now(), SEARCH_LASTS);
		if (remaining <= 0) return close(tx, id, "timedOut");
		if (findObstacle(await requireContact(tx, id)))
			return close(tx, id, "withdrawn");
		await saveDetection(tx, id);
		const payload = findRequestPayload.make({
			...tracker.nextRequest(),
			revision: await nextRevision(tx, id, REQUEST_TOPIC),
			search: row.search,
			remaining,
		});
		await sendPayload(core, tx, toContact(id), payload, NOW_OR_NEVER);
	}

	async function close(
		tx: Transaction,
		id: string,
		outcome: SearchOutcome,
	): Promise<void> {
		const row = await getSearch(tx, id);
		if (!row || row.outcome) return;
		await saveDetection(tx, id);
		await updateSearch(tx, id, { outcome, expiresAt: null });
		tx.afterCommit(() => untrack(id));
		if (outcome !== "ended" || !(await recognisedContact(core, tx, id))) return;
		const revision = await nextRevision(tx, id, REQUEST_TOPIC);
		await sendPayload(
			core,
			tx,
			toContact(id),
			findEndPayload.make({ revision }),
			{
				...UNTIL_HEARD,
				lifetime: SEARCH_LASTS,
				ref: refOf(REQUEST_TOPIC, id),
			},
		);
	}

	storage.background("find restart", async (tx) => {
		for (const { id } of await listRunningSearches(tx))
			tx.afterCommit(() => track(id));
	});
	keepDeadline(core, {
		table: "searches",
		async due(tx, now) {
			for (const { id, expiresAt } of await listRunningSearches(tx))
				if (expiresAt <= now) await close(tx, id, "timedOut");
		},
	});
	core.onStop(() => [...trackers.keys()].forEach(untrack));

	return {
		tracking,
		ask,
		close,
		async start(tx, id) {
			const obstacle = findObstacle(await requireContact(tx, id));
			if (obstacle) throw new Refusal("cannotFind", { obstacle });
			const now = lifetime.now();
			const last = await getSearch(tx, id);
			if (last && !last.outcome) return;
			if (last && last.waitUntil > now)
				throw new Refusal("searchTooSoon", { waitMs: last.waitUntil - now });
			await putSearch(tx, id, {
				search: await nextRevision(tx, id, REQUEST_TOPIC),
				expiresAt: now + SEARCH_LASTS,
				outcome: null,
				detectedAt: last?.detectedAt ?? null,
				waitUntil: 0,
			});
			tx.afterCommit(() => track(id));
		},
		async setRinging(tx, id, on) {
			const tracker = trackers.get(id);
			if (!tracker) throw new Refusal("searchEnded");
			const ring = on ? await nextRevision(tx, id, REQUEST_TOPIC) : 0;
			tx.afterCommit(() => {
				if (on) tracker.startRing(ring);
				else tracker.endRing();
				askSoon(id);
			});
		},
		async hearAnswer(tx, id, answer, { hops }) {
			const tracker = trackers.get(id);
			if (!tracker || (await getSearch(tx, id))?.search !== answer.search)
				return false;
			if (!(await hearRevision(tx, id, ANSWER_TOPIC, answer.revision)))
				return false;
			tx.afterCommit(() => {
				tracker.hear(answer, hops);
				if (!answer.told) askSoon(id);
			});
			return true;
		},
		async hearDecline(tx, id, { search, reason, wait }, arrival) {
			if ((await getSearch(tx, id))?.search !== search) return;
			// Each search is declined once, so a replay cannot prolong the wait.
			if (!(await hearRevision(tx, id, "find decline", search))) return;
			await close(tx, id, reason);
			await updateSearch(tx, id, {
				outcome: reason,
				waitUntil: lifetime.now() + wait - ageOf(arrival, UNTIL_HEARD.lifetime),
			});
		},
	};
}
