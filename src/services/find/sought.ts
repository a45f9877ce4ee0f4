import type { Arrival } from "@/src/mesh/types";
import type { FindRequest } from "@/src/protocol/payloads/find";
import {
	DECLINES,
	RING_LASTS,
	type RingEnd,
	SEARCH_LASTS,
	type SearchOutcome,
	STOP_WAIT,
} from "@/src/rules/find";
import { addEvent } from "@/src/services/conversations/history";
import {
	admitSeeker,
	getSeeker,
	listRunningSeekers,
	nextFindDeadline,
	type Seeker,
	updateSeeker,
} from "@/src/stores/find";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision, isStaleRevision } from "@/src/stores/updates";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { notify, withdrawNotice } from "../notices";
import { ageOf, onProgress } from "../sending";
import { recognisedContact } from "../standing";
import type { Alerts } from "./alerts";
import { createAnswering } from "./answering";
import { createChallenges } from "./challenges";
import { ANSWER_TOPIC, REQUEST_TOPIC } from "./delivery";
import { createHints } from "./hints";
import { pastNoticeId, pastSearchNotice } from "./sought-notices";

/** Why a search is announced: a request came, this phone `joined` new neighbours, or something `changed` here. */
type Cause = FindRequest | "joined" | "changed";

/** This phone's side of the searches for its user. Each `id` is a seeker's. */
export interface Sought {
	/** For these two, the caller has checked that this seeker is allowed to search. */
	hear(tx: Transaction, id: string, request: FindRequest): Promise<boolean>;
	hearNews(
		tx: Transaction,
		id: string,
		search: number,
		arrival: Arrival,
	): Promise<void>;
	close(tx: Transaction, id: string, outcome: SearchOutcome): Promise<void>;
	announceAll(
		tx: Transaction,
		cause: Exclude<Cause, FindRequest>,
	): Promise<void>;
	/** After a restart: the notices come back, but no ring does. */
	resume(tx: Transaction): Promise<void>;
	/** These three end the sound before they write to the disk, which may be busy or full. */
	stop(id: string): Promise<void>;
	silence(id: string): Promise<void>;
	here(id: string): Promise<void>;
}

/** A seeker who was cut off and then allowed again may never have heard of it, so that search may resume. */
function mayBegin(search: number, last: Seeker, now: number): boolean {
	return (
		now >= last.waitUntil &&
		(search > last.search ||
			(search === last.search && last.outcome === "withdrawn"))
	);
}

export function createSought(core: Core, alerts: Alerts): Sought {
	const { lifetime, mesh, storage } = core;
	const challenges = createChallenges(core);
	const hints = createHints(core);
	const say = createAnswering(core, challenges, hints);
	/** Seekers whom the user has stopped, until that is saved. A Stop must work even if the disk is full. */
	const unsavedStops = new Set<string>();

	/** Notifies the user of the search. The seeker hears nothing until the user can see it. */
	async function announce(
		tx: Transaction,
		id: string,
		cause: Cause,
	): Promise<void> {
		if (unsavedStops.has(id)) return close(tx, id, "stopped");
		const shown = await getSeeker(tx, id);
		if (!shown || shown.outcome) return;
		const asked = typeof cause === "object";
		tx.afterCommit(async () => {
			const seen = await alerts.raise(shown, asked);
			storage.background("find answer", async (later) => {
				const seeker = await getSeeker(later, id);
				if (
					seeker?.search !== shown.search ||
					seeker.outcome ||
					unsavedStops.has(id)
				)
					return;
				if (seen)
					return respond(
						later,
						{ ...shown, toldRound: seeker.toldRound },
						cause,
					);
				// Android lets the user switch off the ring's notification alone.
				if (shown.ringUntil !== null) return endRing(later, id, "muted");
				hints.end(id);
				if (asked || shown.liveUntil !== null) await say.untold(later, shown);
			});
		});
	}

	async function respond(
		tx: Transaction,
		told: Seeker,
		cause: Cause,
	): Promise<void> {
		const { id, round, toldRound, liveUntil } = told;
		if (toldRound !== round) await updateSeeker(tx, id, { toldRound: round });
		if (toldRound === null) await say.reply(tx, told, "told");
		if (liveUntil === null) hints.end(id);
		else if (typeof cause === "object") hints.follow(id, cause.hint);
		if (cause !== "changed" || toldRound !== round || liveUntil !== null)
			await say.answer(tx, told);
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
		tx.afterCommit(() => {
			alerts.clear(id);
			hints.end(id);
		});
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
			liveUntil: null,
			ringUntil: null,
			stoppedAt,
			waitUntil,
		});
		const reason = DECLINES.find((each) => each === outcome);
		if (!reason) notify(core, tx, pastSearchNotice(seeker));
		else if (await recognisedContact(core, tx, id))
			await say.decline(tx, { ...seeker, waitUntil }, reason);
	}

	/** The running search that a request or news belongs to, begun if it is new. Null refuses it. */
	async function admit(
		tx: Transaction,
		id: string,
		{
			revision,
			search,
			age,
			remaining,
		}: Pick<FindRequest, "revision" | "search" | "age" | "remaining">,
	): Promise<Seeker | null> {
		const now = lifetime.now();
		const last = await getSeeker(tx, id);
		const isRunning = search === last?.search && !last.outcome;
		if (!isRunning && last && !mayBegin(search, last, now)) return null;
		if (await isStaleRevision(tx, id, REQUEST_TOPIC, revision)) return null;
		await hearRevision(tx, id, REQUEST_TOPIC, revision);
		if (isRunning) return last;
		await admitSeeker(tx, id, {
			search,
			startedAt: now - age,
			expiresAt: now + remaining,
		});
		withdrawNotice(core, tx, pastNoticeId(id));
		await addEvent(core, tx, id, "searchStarted", { age });
		return getSeeker(tx, id);
	}

	async function hear(
		tx: Transaction,
		id: string,
		request: FindRequest,
	): Promise<boolean> {
		const seeker = await admit(tx, id, request);
		if (!seeker) return false;
		const { search, round, liveFor, ring, echo } = request;
		const now = lifetime.now();
		await updateSeeker(tx, id, { heardAt: now });
		if (round > seeker.round)
			await updateSeeker(tx, id, {
				round,
				liveUntil: liveFor > 0 ? now + liveFor : null,
				answer: null,
			});
		if (challenges.spend(id, search, echo) && ring > seeker.ring)
			await updateSeeker(tx, id, {
				ring,
				ringUntil: seeker.ringUntil ?? now + RING_LASTS,
				ringEnd: null,
				answer: null,
			});
		else if (ring === 0 && seeker.ringUntil !== null)
			await updateSeeker(tx, id, { ringUntil: null, ringEnd: "interrupted" });
		await announce(tx, id, request);
		return true;
	}

	async function endRing(
		tx: Transaction,
		id: string,
		ringEnd: RingEnd,
	): Promise<void> {
		if ((await getSeeker(tx, id))?.ringUntil)
			await updateSeeker(tx, id, { ringUntil: null, ringEnd });
		await announce(tx, id, "changed");
	}

	keepDeadline(core, {
		table: "seekers",
		next: (db) => nextFindDeadline(db, "seekers"),
		async due(tx, now) {
			const isDue = (at: number | null): boolean => at !== null && at <= now;
			for (const {
				id,
				expiresAt,
				liveUntil,
				ringUntil,
			} of await listRunningSeekers(tx)) {
				if (isDue(expiresAt) || isDue(ringUntil)) alerts.stopSound(id);
				if (isDue(expiresAt)) await close(tx, id, "timedOut");
				else if (isDue(ringUntil)) await endRing(tx, id, "rangOut");
				else if (isDue(liveUntil)) {
					await updateSeeker(tx, id, { liveUntil: null });
					await announce(tx, id, "changed");
				}
			}
		},
	});
	onProgress(core, ANSWER_TOPIC, async (tx, id, progress) => {
		if (progress !== "delivered") return;
		if ((await getSeeker(tx, id))?.answer !== "sent") return;
		await updateSeeker(tx, id, { answer: "delivered" });
		await announce(tx, id, "changed");
	});

	return {
		hear,
		close,
		async hearNews(tx, id, search, arrival) {
			const age = ageOf(arrival, SEARCH_LASTS);
			// A search's number is its first revision, so any request or end makes its news stale.
			const news = {
				revision: search,
				search,
				age,
				remaining: SEARCH_LASTS - age,
			};
			if (await admit(tx, id, news)) await announce(tx, id, "changed");
		},
		async announceAll(tx, cause) {
			for (const { id } of await listRunningSeekers(tx))
				await announce(tx, id, cause);
		},
		async resume(tx) {
			for (const { id } of await listRunningSeekers(tx))
				await endRing(tx, id, "interrupted");
		},
		stop(id) {
			unsavedStops.add(id);
			alerts.clear(id);
			mesh.rotate();
			return storage.transact((tx) => close(tx, id, "stopped"));
		},
		silence(id) {
			alerts.stopSound(id);
			return storage.transact((tx) => endRing(tx, id, "silenced"));
		},
		here(id) {
			alerts.stopSound(id);
			return storage.transact(async (tx) => {
				const seeker = await getSeeker(tx, id);
				if (!seeker || seeker.outcome) return;
				await updateSeeker(tx, id, {
					toldRound: seeker.round,
					ringUntil: null,
					ringEnd: "answered",
					answer: "sent",
				});
				await say.reply(tx, seeker, "here");
				await announce(tx, id, "changed");
			});
		},
	};
}
