import { SECOND } from "@/src/lib/durations";
import type { Unsubscribe } from "@/src/lib/watchable";
import { channelOf } from "@/src/protocol/channels";
import type { FindAnswer, FindRequest } from "@/src/protocol/payloads/find";
import { RING_LASTS } from "@/src/rules/find";
import {
	hearSignal,
	type Level,
	type Proximity,
	SIGNAL_LOST_AFTER,
	type Trend,
} from "@/src/rules/proximity";
import type { Core } from "../core";

const ASK_EVERY = 4 * SECOND;
/** Long enough for two requests in a row to be lost. */
const ANSWER_WITHIN = 14 * SECOND;

/** What the seeker knows just now. */
export interface Tracking {
	/** How the last answer arrived. `waiting` means that the search has only just started. */
	reach: "waiting" | "direct" | "relayed" | "none";
	level: Level;
	trend: Trend;
	ring: "off" | "asking" | "unanswered" | "ringing" | "ending" | "silenced";
}

export const JUST_STARTED: Tracking = {
	reach: "waiting",
	level: "none",
	trend: "steady",
	ring: "off",
};

export function wantsRing({ ring }: Tracking): boolean {
	return ring === "asking" || ring === "ringing";
}

/** The in-memory state and timers of one running search. */
export interface Tracker {
	/** The fields for the next request. Each challenge is echoed only once. */
	nextRequest(): Pick<FindRequest, "echo" | "ring">;
	hear(answer: FindAnswer, hops: number): void;
	startRing(ring: number): void;
	endRing(): void;
	detectedAt(): number | null;
	stop(): void;
}

interface TrackerEvents {
	changed(tracking: Tracking): void;
	timeToAsk(): void;
}

export function startTracker(
	core: Core,
	contactId: string,
	events: TrackerEvents,
): Tracker {
	const timers = new Map<string, Unsubscribe>();
	let tracking = JUST_STARTED;
	let proximity: Proximity | null = null;
	let challenge: Uint8Array = new Uint8Array();
	let lastRing = 0;
	let told = false;

	function restartTimer(name: string, ms: number, due: () => void): void {
		timers.get(name)?.();
		timers.set(name, core.platform.clock.after(ms, due));
	}

	function set<Key extends keyof Tracking>(
		key: Key,
		value: Tracking[Key],
	): void {
		if (tracking[key] === value) return;
		tracking = { ...tracking, [key]: value };
		events.changed(tracking);
	}

	function loseSignal(): void {
		set("level", "none");
		set("trend", "steady");
		if (tracking.reach === "direct") set("reach", "none");
	}

	function loseReach(): void {
		told = false;
		loseSignal();
		set("reach", "none");
	}

	function askLater(): void {
		restartTimer("ask", ASK_EVERY, () => {
			askLater();
			events.timeToAsk();
		});
	}

	const stopSeeking = core.mesh.seek(channelOf("contact", contactId), (dBm) => {
		// Show no signal level unless their phone has recently confirmed that its user was notified.
		if (!told) return;
		const heard = hearSignal(proximity, core.lifetime.now(), dBm);
		if (!heard || heard === proximity) return;
		proximity = heard;
		set("level", heard.band.level);
		set("trend", heard.trend);
		set("reach", "direct");
		restartTimer("signal", SIGNAL_LOST_AFTER, loseSignal);
	});

	restartTimer("reach", SIGNAL_LOST_AFTER, loseReach);
	askLater();
	events.changed(tracking);

	return {
		nextRequest() {
			const echo = challenge;
			challenge = new Uint8Array();
			askLater();
			return { echo, ring: wantsRing(tracking) ? lastRing : 0 };
		},
		hear(answer, hops) {
			challenge = answer.challenge;
			if (!answer.told) return;
			// After a first direct answer, wait for the signal reading to set `reach`, or "Not detected" would flash in between.
			if (hops > 1 || told) set("reach", hops > 1 ? "relayed" : "direct");
			told = true;
			restartTimer("reach", ANSWER_WITHIN, loseReach);
			if (wantsRing(tracking) && answer.ring === lastRing)
				set("ring", answer.ringing ? "ringing" : "silenced");
			else if (tracking.ring === "ending" && !answer.ringing)
				set("ring", "off");
		},
		startRing(ring) {
			lastRing = ring;
			set("ring", "asking");
			restartTimer("ring answer", ANSWER_WITHIN, () => {
				if (tracking.ring === "asking") set("ring", "unanswered");
			});
			restartTimer("ring", RING_LASTS, () => set("ring", "off"));
		},
		endRing: () => set("ring", tracking.ring === "ringing" ? "ending" : "off"),
		detectedAt: () => proximity?.heardAt ?? null,
		stop() {
			stopSeeking();
			for (const cancel of timers.values()) cancel();
		},
	};
}
