import {
	type FindRequest,
	findAnswerPayload,
	findDeclinePayload,
} from "@/src/protocol/payloads/find";
import {
	DECLINES,
	type Decline,
	RING_LASTS,
	type SearchOutcome,
	STOP_WAIT,
} from "@/src/rules/find";
import { addEvent } from "@/src/services/conversations/history";
import {
	admitSeeker,
	getSeeker,
	listRunningSeekers,
	nextSeekerDeadline,
	type Seeker,
	updateSeeker,
} from "@/src/stores/find";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision, nextRevision } from "@/src/stores/updates";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { notify, withdrawNotice } from "../notices";
import { refOf, sendPayload, toContact } from "../sending";
import { recognisedContact } from "../standing";
import { type Alerts, pastSearchNotice } from "./alerts";
import { createChallenges } from "./challenges";
import {
	ANSWER_TOPIC,
	NOW_OR_NEVER,
	REQUEST_TOPIC,
	UNTIL_HEARD,
} from "./delivery";

/** This phone's side of the searches for its user. Each `id` is a seeker's. */
export interface Sought {
	/** Handles a request. The caller has checked that this seeker is allowed to search. */
	hear(tx: Transaction, id: string, request: FindRequest): Promise<boolean>;
	close(tx: Transaction, id: string, outcome: SearchOutcome): Promise<void>;
	/** Tells the user of each running search again, and declines those that cannot be shown. */
	notifyAgain(tx: Transaction): Promise<void>;
	/** After a restart: the notices come back, but no ring does. */
	resume(tx: Transaction): Promise<void>;
	/** `stop` and `silence` end the sound before they write to the disk, which may be busy or full. */
	stop(id: string): Promise<void>;
	silence(id: string): Promise<void>;
}

export function createSought(core: Core, alerts: Alerts): Sought {
	const { lifetime, storage } = core;
	const challenges = createChallenges(core);
	/** Seekers whom the user has stopped, until that is saved. A Stop must work even if the disk is full. */
	const unsavedStops = new Set<string>();

	async function answer(
		tx: Transaction,
		id: string,
		search: number,
		told: Seeker | null,
	): Promise<void> {
		const payload = findAnswerPayload.make({
			revision: await nextRevision(tx, id, ANSWER_TOPIC),
			search,
			challenge: challenges.issue(id, search),
			told: told !== null,
			ring: told?.ring ?? 0,
			ringing: told !== null && told.ringUntil !== null,
		});
		await sendPayload(core, tx, toContact(id), payload, NOW_OR_NEVER);
	}

	async function decline(
		tx: Transaction,
		{ id, search, waitUntil }: Seeker,
		reason: Decline,
	): Promise<void> {
		const wait = Math.min(Math.max(waitUntil - lifetime.now(), 0), STOP_WAIT);
		await sendPayload(
			core,
			tx,
			toContact(id),
			findDeclinePayload.make({ search, reason, wait }),
			{
				...UNTIL_HEARD,
				ref: refOf(ANSWER_TOPIC, id),
			},
		);
	}

	/** Notifies the user of the search, and answers the seeker only once the user can see it. */
	async function announce(tx: Transaction, id: string): Promise<void> {
		if (unsavedStops.has(id)) return close(tx, id, "stopped");
		const shown = await getSeeker(tx, id);
		if (!shown || shown.outcome) return;
		tx.afterCommit(async () => {
			const seen = await alerts.raise(shown);
			storage.background("find answer", async (later) => {
				const seeker = await getSeeker(later, id);
				if (seeker?.search !== shown.search || seeker.outcome) return;
				if (seen) await answer(later, id, shown.search, shown);
				// Android lets the user switch off the ring's notification alone.
				else if (shown.ringUntil !== null) await endRing(later, id);
				else await close(later, id, "unseen");
			});
		});
	}

	async function close(
		tx: Transaction,
		id: string,
		outcome: SearchOutcome,
	): Promise<void> {
		challenges.cancel(id);
		tx.afterCommit(() => unsavedStops.delete(id));
		const seeker = await getSeeker(tx, id);
		if (!seeker || seeker.outcome) return;
		tx.afterCommit(() => alerts.clear(id));
		let { stoppedAt, waitUntil } = seeker;
		if (outcome === "stopped") {
			const now = lifetime.now();
			if (stoppedAt !== null && now - stoppedAt < STOP_WAIT)
				waitUntil = now + STOP_WAIT;
			stoppedAt = now;
		}
		await updateSeeker(tx, id, {
			outcome,
			expiresAt: null,
			ringUntil: null,
			stoppedAt,
			waitUntil,
		});
		const reason = DECLINES.find((each) => each === outcome);
		if (!reason) notify(core, tx, pastSearchNotice(seeker));
		else if (await recognisedContact(core, tx, id))
			await decline(tx, { ...seeker, waitUntil }, reason);
	}

	async function begin(
		tx: Transaction,
		id: string,
		{ search, remaining }: FindRequest,
	): Promise<void> {
		await admitSeeker(tx, id, search, lifetime.now() + remaining);
		const seeker = await getSeeker(tx, id);
		if (!seeker) return;
		withdrawNotice(core, tx, pastSearchNotice(seeker).id);
		await addEvent(core, tx, id, "searchStarted");
	}

	async function hear(
		tx: Transaction,
		id: string,
		request: FindRequest,
	): Promise<boolean> {
		const { search, ring } = request;
		const now = lifetime.now();
		const last = await getSeeker(tx, id);
		if (last && search < last.search) return false;
		if (!(await hearRevision(tx, id, REQUEST_TOPIC, request.revision)))
			return false;

		const isNew = search !== last?.search;
		if (last?.outcome && (!isNew || now < last.waitUntil)) {
			const reason = DECLINES.find((each) => each === last.outcome);
			if (reason) await decline(tx, { ...last, search }, reason);
			return true;
		}
		if (!challenges.spend(id, search, request.echo)) {
			await answer(tx, id, search, null);
			return true;
		}

		if (isNew) await begin(tx, id, request);
		if (ring > (last?.ring ?? 0))
			await updateSeeker(tx, id, {
				ring,
				ringUntil: last?.ringUntil ?? now + RING_LASTS,
			});
		else if (ring === 0 && last?.ringUntil)
			await updateSeeker(tx, id, { ringUntil: null });
		await announce(tx, id);
		return true;
	}

	async function endRing(tx: Transaction, id: string): Promise<void> {
		await updateSeeker(tx, id, { ringUntil: null });
		await announce(tx, id);
	}

	keepDeadline(core, {
		table: "seekers",
		next: nextSeekerDeadline,
		async due(tx, now) {
			for (const { id, expiresAt, ringUntil } of await listRunningSeekers(tx)) {
				if (Math.min(expiresAt, ringUntil ?? expiresAt) > now) continue;
				alerts.stopSound(id);
				await (expiresAt <= now ? close(tx, id, "timedOut") : endRing(tx, id));
			}
		},
	});

	return {
		hear,
		close,
		async notifyAgain(tx) {
			for (const { id } of await listRunningSeekers(tx)) await announce(tx, id);
		},
		async resume(tx) {
			for (const { id } of await listRunningSeekers(tx)) await endRing(tx, id);
		},
		stop(id) {
			unsavedStops.add(id);
			alerts.clear(id);
			return storage.transact((tx) => close(tx, id, "stopped"));
		},
		silence(id) {
			alerts.stopSound(id);
			return storage.transact((tx) => endRing(tx, id));
		},
	};
}
