import { type BackOff, backOff } from "@/src/lib/back-off";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { BluetoothHost, Ending } from "./types";

const MOST_REMEMBERED = 512;
/** An older address may have changed, or left. */
const FRESH_FOR = 15 * SECOND;
/** A link that ends sooner counts as a failure, so that a flapping one backs off. */
const STEADY_AFTER = 30 * SECOND;
/** But only so far: at the edge of range, short links are all that two people have. */
const MOST_FLAPS = 3;
/** Adverts carry further than connections. A phone this much louder than when it failed has come nearer. */
const NEARER_DB = 15;

/** The first and the longest rest after each way that an attempt can end. */
const RESTS: Record<Ending, BackOff> = {
	closed: { first: SECOND, longest: MINUTE },
	lost: { first: SECOND, longest: 5 * MINUTE },
	duplicate: { first: 5 * SECOND, longest: 5 * MINUTE },
	full: { first: MINUTE, longest: 5 * MINUTE },
};

/** A phone that has been seen or met. */
export interface Candidate {
	hint: string | null;
	/** Null until its advert is seen. */
	address: string | null;
	dBm: number;
	seenAt: number;
	/** Its link was given up to make room. */
	hadTurn: boolean;
	lastEnding: Ending | null;
	failures: number;
	triedAt: number | null;
	triedDBm: number;
	restUntil: number;
}

export interface Sightings {
	/** True if it was not in range before, or is worth dialling sooner. */
	saw(address: string, hint: string | null, dBm: number): boolean;
	named(hint: string): Candidate;
	/** `lasted` is how long the link was up, or null if it never was. */
	ended(candidate: Candidate, ending: Ending, lasted: number | null): void;
	/** Those lately seen: the untried first and strongest first, then the longest waiting. */
	inRange(): Candidate[];
	forget(hint: string): void;
	forgetAll(): void;
}

export function createSightings({
	clock,
	randomBytes,
}: BluetoothHost): Sightings {
	/** By hint, or else by address; least recently used first. */
	const known = new Map<string, Candidate>();

	function recall(key: string, hint: string | null): Candidate {
		const candidate: Candidate = known.get(key) ?? {
			hint,
			address: null,
			dBm: 0,
			seenAt: Number.NEGATIVE_INFINITY,
			hadTurn: false,
			lastEnding: null,
			failures: 0,
			triedAt: null,
			triedDBm: 0,
			restUntil: clock.monotonic(),
		};
		known.delete(key);
		known.set(key, candidate);
		const [oldest = key] = known.keys();
		if (known.size > MOST_REMEMBERED) known.delete(oldest);
		return candidate;
	}

	return {
		forget: (hint) => void known.delete(hint),
		forgetAll: () => known.clear(),
		named: (hint) => recall(hint, hint),
		saw(address, hint, dBm) {
			// The hint comes in a second packet, which may follow a report without it.
			if (hint) known.delete(address);
			const seenAt = clock.monotonic();
			const candidate = recall(hint ?? address, hint);
			const wasAway = seenAt - candidate.seenAt >= FRESH_FOR;
			Object.assign(candidate, { address, dBm, seenAt });
			const cameNearer =
				candidate.lastEnding === "lost" &&
				candidate.restUntil > seenAt &&
				dBm >= candidate.triedDBm + NEARER_DB;
			if (cameNearer) candidate.restUntil = seenAt;
			return wasAway || cameNearer;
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
		inRange() {
			const since = clock.monotonic() - FRESH_FOR;
			return [...known.values()]
				.filter(({ seenAt }) => seenAt > since)
				.sort((a, b) => (a.triedAt ?? -1) - (b.triedAt ?? -1) || b.dBm - a.dBm);
		},
	};
}
