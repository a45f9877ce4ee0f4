import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Pace, Shortfall } from "./effort";
import type { Addressed, Candidate } from "./sightings";

/** A phone that stays near for this long is not just passing. */
const STAYING_AFTER = MINUTE;
const JUST_ARRIVED = 6 * SECOND;
const LONGEST_REST_SEARCHING = 10 * SECOND;
/** Both end within the ten seconds or so that iOS allows after a Bluetooth event. */
const LONGEST_REST_QUEUEING = 8 * SECOND;
const LONGEST_REST_PENDING = 2 * SECOND;
/** Many minutes at the edge of range. Past this, that phone has a fault. */
const MOST_FAILURES_PENDING = 60;

/** What the choice of whom to dial rests on. */
export interface Situation extends Shortfall {
	now: number;
	pace: Pace;
	linkless: boolean;
	/** It leaves its dials pending, as it may be suspended before any timer fires. */
	pends: boolean;
}

/** When a phone that was tried before may be dialled again. */
export function restEnds(
	{
		restUntil,
		triedAt,
		lastEnding,
		hadTurn,
		failures,
		mayHaveSpare,
	}: Candidate,
	{ pace, lacking, linkless, pends }: Situation,
): number {
	const limits: number[] = [];
	if (pace === "searching") limits.push(LONGEST_REST_SEARCHING);
	if (lacking > 0 && lastEnding === "full" && mayHaveSpare) limits.push(0);
	if (linkless && lastEnding === "full" && !hadTurn)
		limits.push(LONGEST_REST_QUEUEING);
	if (pends && failures < MOST_FAILURES_PENDING) {
		if (lastEnding === "lost") limits.push(0);
		if (lastEnding === "closed") limits.push(LONGEST_REST_PENDING);
	}
	return Math.min(restUntil, (triedAt ?? restUntil) + Math.min(...limits));
}

/** A link to an iPhone keeps it running for long after each event, its end included. */
export function androidFirst({
	linkless,
}: Situation): (a: Candidate, b: Candidate) => number {
	return (a, b) => (linkless ? 0 : Number(b.android) - Number(a.android));
}

/** Best first. Whoever is looking at the screen wants the people nearest to them. */
export function inDiallingOrder(
	inRange: Addressed[],
	situation: Situation,
): Addressed[] {
	const { now, pace, lacking } = situation;
	const byWait = (a: Candidate, b: Candidate): number =>
		(a.triedAt ?? -1) - (b.triedAt ?? -1);
	// An advert with no hint is a pocketed iPhone's: costly to wake, and perhaps linked already.
	const putOff = ({ hint }: Candidate): number =>
		Number(pace === "onScreen" && hint === null);
	if (pace === "searching" || pace === "onScreen")
		return inRange.sort(
			(a, b) => putOff(a) - putOff(b) || byWait(a, b) || b.dBm - a.dBm,
		);

	// A pocket wants links that last: to a phone that stays near, or else one with its whole pass ahead.
	const isNew = ({ arrivedAt }: Candidate): boolean =>
		now - arrivedAt < JUST_ARRIVED;
	const promise = (candidate: Candidate): number =>
		now - candidate.arrivedAt >= STAYING_AFTER ? 2 : Number(isNew(candidate));
	// Strength counts only in a hurry, as links to the nearest make long paths across a crowd.
	return inRange.sort(
		(a, b) =>
			promise(b) - promise(a) ||
			androidFirst(situation)(a, b) ||
			(lacking > 0 && isNew(a) ? b.dBm - a.dBm : byWait(a, b)),
	);
}
