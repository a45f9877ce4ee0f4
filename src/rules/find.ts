import { MINUTE, SECOND } from "@/src/lib/durations";
import type { RecognitionFacts } from "./recognition";

export const SEARCH_LASTS = 10 * MINUTE;
export const RING_LASTS = 60 * SECOND;
export const CHALLENGE_LASTS = 30 * SECOND;
/** A seeker who is stopped twice within this time must wait this long before searching again. */
export const STOP_WAIT = 10 * MINUTE;

/** Why the sought phone ended a search. `unseen` means that it could not show its user the notification. */
export const DECLINES = ["stopped", "withdrawn", "unseen"] as const;
export type Decline = (typeof DECLINES)[number];
export type SearchOutcome = Decline | "ended" | "timedOut";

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
