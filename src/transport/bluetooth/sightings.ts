import { type BackOff, backOff } from "@/src/lib/back-off";
import { BoundedMap } from "@/src/lib/bounded-map";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { advertisedHint, SERVICE } from "./gatt";
import type { Advert, BluetoothHost, Ending } from "./types";

const MOST_REMEMBERED = 512;
/** A little over the time between two reports. A phone seen longer ago may have left. */
const FRESH_FOR = 6 * SECOND;
/** Unseen for this long, it has surely been away. */
const AWAY_AFTER = 16 * SECOND;
const UNKNOWN_SIGNAL = -127;
/** A link that ends sooner counts as a failure, so that a flapping one backs off. */
const STEADY_AFTER = 30 * SECOND;
/** But only so far: at the edge of range, short links are all that two people have. */
const MOST_FLAPS = 3;
/** Adverts carry further than connections. A phone this much louder than when it failed has come nearer. */
const NEARER_DB = 15;

/** The first and the longest rest after each way that an attempt can end. */
const RESTS: Record<Ending, BackOff> = {
	closed: { first: SECOND, longest: MINUTE },
	// Slow to grow, so that minutes of failing at the edge of range delay a return by only seconds.
	lost: { first: SECOND, longest: 5 * MINUTE, factor: 1.3 },
	duplicate: { first: 5 * SECOND, longest: 5 * MINUTE },
	moved: { first: SECOND, longest: SECOND },
	full: { first: MINUTE, longest: 5 * MINUTE },
};

/** A phone that has been seen or met. */
export interface Candidate {
	hint: string | null;
	/** False for a pocketed iPhone. Its `hint` is then from their last link, and may be out of date. */
	advertisesHint: boolean;
	/** Null until its advert is seen. */
	address: string | null;
	/** Only an Android phone can be seen by every other while in a pocket. */
	android: boolean;
	dBm: number;
	/** Since when it has been seen without a break. */
	arrivedAt: number;
	seenAt: number;
	/** Its link was given up to make room. */
	hadTurn: boolean;
	/** This phone was in no need when they last met, so a refusal says nothing of places kept for need. */
	mayHaveSpare: boolean;
	lastEnding: Ending | null;
	failures: number;
	triedAt: number | null;
	triedDBm: number;
	restUntil: number;
}

export type Addressed = Candidate & { address: string };

export interface Sightings {
	/** True if it was not in range before, has a new address, or is worth dialling sooner. */
	saw(advert: Advert): boolean;
	named(hint: string): Candidate;
	/** `lasted` is how long the link was up, or null if it never was. */
	ended(candidate: Candidate, ending: Ending, lasted: number | null): void;
	/** Those lately seen. */
	inRange(): Addressed[];
	/** All whose address is known, the latest seen first. A pocketed iPhone hears of each only once. */
	remembered(): Addressed[];
	/** A linked phone has rotated its ID. */
	renamed(from: string, to: string): void;
	forgetAll(): void;
}

export function createSightings({
	clock,
	randomBytes,
}: BluetoothHost): Sightings {
	/** By hint, or else by address; least recently used first. */
	const known = new BoundedMap<string, Candidate>(MOST_REMEMBERED);

	function recall(key: string, hint: string | null): Candidate {
		const candidate: Candidate = known.get(key) ?? {
			hint,
			advertisesHint: false,
			address: null,
			android: false,
			dBm: 0,
			arrivedAt: 0,
			seenAt: Number.NEGATIVE_INFINITY,
			hadTurn: false,
			mayHaveSpare: false,
			lastEnding: null,
			failures: 0,
			triedAt: null,
			triedDBm: 0,
			restUntil: clock.monotonic(),
		};
		known.set(key, candidate);
		return candidate;
	}

	function seenSince(time: number): Addressed[] {
		return known
			.values()
			.filter((candidate): candidate is Addressed => candidate.seenAt > time);
	}

	return {
		renamed(from, to) {
			const candidate = known.get(from);
			known.delete(from);
			if (candidate && !known.get(to))
				known.set(to, Object.assign(candidate, { hint: to }));
		},
		forgetAll: () => known.clear(),
		named: (hint) => recall(hint, hint),
		saw(advert) {
			const { id: address, rssi, serviceData } = advert;
			const hint = advertisedHint(advert);
			// Stacks give 0 or 127 for "unknown".
			const dBm = rssi && rssi < 0 ? rssi : UNKNOWN_SIGNAL;
			// The hint comes in a second packet, which may follow a report without it.
			if (hint) known.delete(address);
			const seenAt = clock.monotonic();
			const candidate = recall(hint ?? address, hint);
			const unseenFor = seenAt - candidate.seenAt;
			const moved = address !== candidate.address;
			const android = serviceData?.[SERVICE] !== undefined;
			if (unseenFor >= AWAY_AFTER) candidate.arrivedAt = seenAt;
			Object.assign(candidate, {
				address,
				android,
				dBm,
				seenAt,
				advertisesHint: hint !== null,
			});
			const cameNearer =
				candidate.lastEnding === "lost" &&
				candidate.restUntil > seenAt &&
				dBm >= candidate.triedDBm + NEARER_DB;
			if (cameNearer) candidate.restUntil = seenAt;
			return unseenFor >= FRESH_FOR || moved || cameNearer;
		},
		ended(candidate, ending, lasted) {
			const steady = ending !== "full" && (lasted ?? 0) >= STEADY_AFTER;
			const [chance = 0] = randomBytes(1);
			candidate.lastEnding = ending;
			if (lasted !== null) candidate.hadTurn = ending === "full";
			// One that has yet to get its turn keeps asking, so that it is ahead of those who have.
			const queueing = ending === "full" && !candidate.hadTurn;
			candidate.failures = steady || queueing ? 0 : candidate.failures + 1;
			if (lasted !== null)
				candidate.failures = Math.min(candidate.failures, MOST_FLAPS);
			candidate.triedAt = clock.monotonic();
			candidate.triedDBm = candidate.dBm;
			candidate.restUntil =
				candidate.triedAt +
				backOff(candidate.failures, RESTS[ending]) * (1 + chance / 512);
		},
		inRange: () => seenSince(clock.monotonic() - FRESH_FOR),
		remembered: () =>
			seenSince(Number.NEGATIVE_INFINITY).sort((a, b) => b.seenAt - a.seenAt),
	};
}
