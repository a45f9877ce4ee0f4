import { SECOND } from "@/src/lib/durations";
import { Scope } from "@/src/lib/scope";
import { createAlarm } from "@/src/lib/timing";
import { TokenBucket } from "@/src/lib/token-bucket";
import type { Unsubscribe } from "@/src/lib/watchable";
import { channelOf } from "@/src/protocol/channels";
import type { FindAnswer, FindRequest } from "@/src/protocol/payloads/find";
import { ANSWER_WITHIN, ASK_EVERY } from "@/src/rules/find";
import {
	hearSignal,
	type Level,
	type Proximity,
	SIGNAL_LOST_AFTER,
	type Trend,
} from "@/src/rules/proximity";
import type { Core } from "../core";
import type { Hints } from "./hints";
import { isLinkedTo, onJoining } from "./links";
import { type RingStatus, trackRing } from "./ring-tracker";
import { APART_AFTER, createRounds } from "./rounds";

/** Long enough for a pocketed phone to sleep in between. */
const WAITING_PATIENCE = 30 * SECOND;
/** Requests sent out of turn, because of an answer or a lost link. */
const EXTRA_REQUESTS = { burst: 4, perSecond: 1 / 4 };
/** Floods take different ways, so the distance shown is the shortest of so many answers. */
const HOPS_REMEMBERED = 3;

/** What the seeker knows just now. */
export interface Tracking {
	/** How the last answer came. `untold`: their phone is in range, but cannot tell them of the search. */
	reach: "asking" | "direct" | "relayed" | "untold" | "none";
	/** While relayed: the links that answers cross. */
	hops: number;
	level: Level;
	trend: Trend;
	warmth: number;
	ring: RingStatus;
	/** When their phone was last heard. Null before that, and while it keeps answering a live search. */
	heardAt: number | null;
}

const NO_SIGNAL = { level: "none", trend: "steady", warmth: 0 } as const;

export const JUST_STARTED: Tracking = {
	...NO_SIGNAL,
	reach: "asking",
	hops: 0,
	ring: "off",
	heardAt: null,
};

export function isWithinReach({ reach }: Tracking): boolean {
	return reach === "direct" || reach === "relayed";
}

/** The in-memory state and timers of one running search. */
export interface Tracker {
	/** Asks for the ring of this number or, with 0, for its end. */
	setRing(number: number): void;
	/** The fields for the next request. Each challenge is echoed only once. */
	nextRequest(
		revision: number,
	): Pick<FindRequest, "round" | "echo" | "ring" | "hint">;
	hear(answer: FindAnswer, hops: number): void;
	hearUntold(): void;
	/** They have the news of the search, so from now on only asking can find them. */
	hearTold(): void;
	/** Starts a new round in which the signal is read. */
	goLive(): void;
	/** Lets the radio rest, and asks only now and then. */
	wait(): void;
	stop(): void;
}

interface TrackerEvents {
	changed(tracking: Tracking): void;
	timeToAsk(): void;
	/** The round's first answer, and its first over a direct link. */
	reached(hops: number): void;
	lost(): void;
	/** They are back after a break too short to count as a new meeting. */
	regained(hops: number): void;
}

export function startTracker(
	core: Core,
	contactId: string,
	hints: Hints,
	events: TrackerEvents,
): Tracker {
	const { lifetime, mesh, platform } = core;
	const scope = new Scope(platform.clock);
	const nextAsk = createAlarm(scope);
	const reachLapse = createAlarm(scope);
	const signalLapse = createAlarm(scope);
	const extraRequests = new TokenBucket(platform.clock, EXTRA_REQUESTS);
	const ring = trackRing(scope, (status) => set({ ring: status }));
	const rounds = createRounds(lifetime);
	let tracking = JUST_STARTED;
	/** Set while the search is live. */
	let stopSeeking: Unsubscribe | null = null;
	let proximity: Proximity | null = null;
	let challenge: Uint8Array = new Uint8Array();
	let latestHops: number[] = [];
	let heardAt: number | null = null;
	let askOwed = false;
	let waitingPace: "unheard" | "waiting" = "unheard";
	let linked = isLinkedTo(core, contactId);
	let unlinkedAt = Number.NEGATIVE_INFINITY;

	function set(change: Partial<Tracking>): void {
		const next = { ...tracking, ...change };
		if (JSON.stringify(next) === JSON.stringify(tracking)) return;
		tracking = next;
		events.changed(tracking);
	}

	function ask(): void {
		// With no links there is nobody to ask, so no timer runs until the next link comes.
		askOwed = mesh.neighbours.get().length === 0;
		if (askOwed) return;
		nextAsk.set(ASK_EVERY[stopSeeking ? "live" : waitingPace], ask);
		if (!stopSeeking && tracking.reach === "relayed")
			reachLapse.set(WAITING_PATIENCE, loseReach);
		// While the search waits, the link itself shows that they are in range.
		if (stopSeeking || rounds.isDue() || !linked || tracking.reach !== "direct")
			events.timeToAsk();
	}

	function askOutOfTurn(): void {
		if (extraRequests.take()) ask();
	}

	function loseReach(reach: "none" | "untold" = "none"): void {
		const wasReached = latestHops.length > 0;
		latestHops = [];
		reachLapse.cancel();
		ring.doubt();
		set({ ...NO_SIGNAL, reach, heardAt });
		if (!wasReached) return;
		rounds.noteLoss();
		events.lost();
		askOutOfTurn();
	}

	function hearReading(dBm: number): void {
		// No level is shown unless their phone has lately said that it is telling them.
		if (latestHops.length === 0) return;
		const heard = hearSignal(proximity, lifetime.now(), dBm);
		if (!heard || heard === proximity) return;
		proximity = heard;
		heardAt = heard.heardAt;
		const { band, trend, warmth } = heard;
		set({ level: band.level, trend, warmth, reach: "direct", heardAt: null });
		signalLapse.set(SIGNAL_LOST_AFTER, () =>
			tracking.reach === "direct" ? loseReach() : set(NO_SIGNAL),
		);
	}

	function followLinks(): void {
		const wasLinked = linked;
		linked = isLinkedTo(core, contactId);
		if (linked && !wasLinked) {
			if (!stopSeeking && lifetime.now() - unlinkedAt >= APART_AFTER)
				rounds.end();
			ask();
		} else if (wasLinked && !linked) {
			unlinkedAt = lifetime.now();
			ring.doubt();
			if (!stopSeeking || tracking.reach === "untold") loseReach();
			else askOutOfTurn();
		} else if (!stopSeeking && mesh.neighbours.get().length === 0) loseReach();
		else if (askOwed) ask();
	}

	function rest(): void {
		stopSeeking?.();
		stopSeeking = null;
		hints.end(contactId);
	}

	scope.onClose(onJoining(core, () => isLinkedTo(core, contactId) || ask()));
	scope.onClose(mesh.neighbours.watch(followLinks));
	scope.onClose(rest);
	reachLapse.set(SIGNAL_LOST_AFTER, loseReach);
	events.changed(tracking);

	return {
		setRing(number) {
			if (number > 0) ring.start(number);
			else ring.end();
			ask();
		},
		nextRequest(revision) {
			const echo = challenge;
			challenge = new Uint8Array();
			const hint =
				stopSeeking && latestHops.length > 0 ? hints.give(contactId) : null;
			return {
				round: rounds.numberFor(revision),
				echo,
				ring: ring.wanted(),
				hint,
			};
		},
		hear(answer, hops) {
			// Their phone also calls unasked. That shows nothing until it has told them of this round.
			if (!rounds.isCurrent(answer.round)) return askOutOfTurn();
			const isFirst = latestHops.length === 0;
			challenge = answer.challenge;
			heardAt = lifetime.now();
			latestHops = [hops, ...latestHops].slice(0, HOPS_REMEMBERED);
			ring.hear(answer);
			if (stopSeeking) {
				reachLapse.set(ANSWER_WITHIN, loseReach);
				hints.follow(contactId, answer.hint);
			} else reachLapse.cancel();
			// After a first direct answer the reading sets `reach`, or "In range" would flash before the level.
			if (!stopSeeking || hops > 1 || !isFirst)
				set({
					reach: hops > 1 ? "relayed" : "direct",
					hops: hops > 1 ? Math.max(2, Math.min(...latestHops)) : 0,
					heardAt: stopSeeking ? null : heardAt,
				});
			if (rounds.noteAnswer(hops === 1)) events.reached(hops);
			else if (isFirst) events.regained(hops);
			// The ring now has a challenge to echo, and their phone may now have this one's hint.
			if (tracking.ring === "asking" || (isFirst && answer.hint))
				askOutOfTurn();
		},
		hearUntold: () => loseReach(linked ? "untold" : "none"),
		hearTold() {
			if (waitingPace === "waiting") return;
			waitingPace = "waiting";
			if (!stopSeeking) ask();
		},
		goLive() {
			rounds.end();
			stopSeeking ??= mesh.seek(channelOf("contact", contactId), hearReading);
			// Answers from while the search waited do not unlock the level.
			if (tracking.heardAt !== null) latestHops = [];
			if (tracking.reach === "none") set({ reach: "asking" });
			reachLapse.set(SIGNAL_LOST_AFTER, loseReach);
			ask();
		},
		wait() {
			rest();
			ring.end();
			signalLapse.cancel();
			set({ ...NO_SIGNAL, heardAt });
			if (linked && tracking.reach === "direct") reachLapse.cancel();
			ask();
		},
		stop: () => scope.close(),
	};
}
