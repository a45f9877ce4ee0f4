import { DAY, HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import type { RecognitionFacts } from "./recognition";

export const SEARCH_LASTS = 12 * HOUR;
/** A search is live, and shows nearness, for this long at a time. In between it waits. */
export const LIVE_LASTS = 10 * MINUTE;
export const RING_LASTS = 60 * SECOND;
export const CHALLENGE_LASTS = 30 * SECOND;
/** A seeker who is stopped twice within this time must wait this long before searching again. */
export const STOP_WAIT = 10 * MINUTE;

/** `unheard`: the search waits, and its news has had no reply. That reply comes unasked, so asking is only a fallback. */
export const ASK_EVERY = {
	live: 4 * SECOND,
	waiting: 3 * MINUTE,
	unheard: 12 * MINUTE,
};
/** While a search is live, word from the other phone counts for this long: two requests in a row may be lost. */
export const ANSWER_WITHIN = 14 * SECOND;

export const LAST_IN_RANGE = { roundedTo: 15 * MINUTE, keptFor: DAY };

/** Why the sought phone ended a search. */
export const DECLINES = ["stopped", "withdrawn"] as const;
export type Decline = (typeof DECLINES)[number];
export type SearchOutcome = Decline | "ended" | "timedOut";

/** `muted`: the phone could not show the ring. `interrupted`: the seeker ended it, or the app restarted. */
export const RING_ENDS = [
	"answered",
	"silenced",
	"rangOut",
	"muted",
	"interrupted",
] as const;
export type RingEnd = (typeof RING_ENDS)[number];

interface FindFacts extends RecognitionFacts {
	findAllowed: boolean;
	verifiedByThem: boolean;
	findAllowedByThem: boolean;
}

export type FindObstacle =
	"unrecognised" | "unverified" | "unverifiedByThem" | "notAllowed";

function isCutOff({ blocked, revoked, lapsed }: RecognitionFacts): boolean {
	return blocked || revoked || lapsed;
}

export function mayFindMe(contact: FindFacts): boolean {
	return contact.verified && contact.findAllowed && !isCutOff(contact);
}

/** Null when the user may search for this contact, as far as this phone has heard. */
export function findObstacle(contact: FindFacts): FindObstacle | null {
	if (isCutOff(contact)) return "unrecognised";
	if (!contact.verified) return "unverified";
	if (contact.findAllowedByThem) return null;
	return contact.verifiedByThem ? "notAllowed" : "unverifiedByThem";
}
