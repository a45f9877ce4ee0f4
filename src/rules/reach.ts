import { RECOGNITION_WINDOW } from "./recognition";

interface TheirSide {
	verifiedByThem: boolean;
	lastIncomingAt: number;
}

/**
 * What an open chat can say about the other phone. `acceptOnItsWay`: it may not know of the chat yet.
 * `mayHaveEnded`: nothing that would have renewed its 24 hours has arrived.
 */
export type Reach = "inRange" | "acceptOnItsWay" | "mayHaveEnded" | "away";

/** The earliest that the chat can end on their phone; null if they have verified the user. */
export function theirSideEndsAt({
	verifiedByThem,
	lastIncomingAt,
}: TheirSide): number | null {
	return verifiedByThem ? null : lastIncomingAt + RECOGNITION_WINDOW;
}

export function reachOf(signs: {
	inRange: boolean;
	acceptOnItsWay: boolean;
	theirTimeIsUp: boolean;
}): Reach {
	if (signs.inRange) return "inRange";
	if (signs.acceptOnItsWay) return "acceptOnItsWay";
	return signs.theirTimeIsUp ? "mayHaveEnded" : "away";
}
