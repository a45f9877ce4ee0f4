import { MINUTE, SECOND } from "@/src/lib/durations";
import {
	type LinkPreferences,
	MAX_LINKS,
	type PeerId,
} from "@/src/transport/types";
import { Need } from "./link-control";
import type { Session } from "./session";

/** How long a link stays before it can be displaced, and how often any may be. */
const TURNS: Record<Need, { stay: number; gap: number }> = {
	[Need.ordinary]: { stay: 30 * SECOND, gap: 2 * MINUTE },
	[Need.lonely]: { stay: 30 * SECOND, gap: 10 * SECOND },
	[Need.searching]: { stay: 3 * SECOND, gap: SECOND },
};

const UNHURRIED_TURN = { stay: 30 * SECOND, gap: 10 * MINUTE };
/** Kept free in a pocket for phones in need, so that each passer-by does not break a lasting link. */
const SPARE_PLACES = 3;

export const CALL_BACK_TAKES = 30 * SECOND;
const CALL_BACK_EVERY = 2 * MINUTE;
const LASTING = MINUTE;

/** A session, from its greeting on. */
export interface LinkSlot {
	peerId: PeerId;
	session: Session;
	hint: string | null;
	/** When it was found to claim the ID of a link that is up. */
	doubtedAt: number | null;
	/** Known from its advert to be an Android phone. */
	android: boolean;
	/** This phone dialled its connection. */
	outgoing: boolean;
	/** When either end last asked for a call back. */
	callBackAt: number;
	/** The greater of the two ends' needs. */
	need: Need;
	admitted: boolean;
	upAt: number | null;
}

/** Nobody needs the link, and nobody is looking. */
function isUnhurried(need: Need, onScreen: boolean): boolean {
	return need === Need.ordinary && !onScreen;
}

export function placesFor(need: Need, onScreen: boolean): number {
	return isUnhurried(need, onScreen) ? MAX_LINKS - SPARE_PLACES : MAX_LINKS;
}

/** The oldest stranger's link; a contact's only when there is none. */
export function leastWanted(
	linked: LinkSlot[],
	{ keep, measure }: LinkPreferences,
): LinkSlot | undefined {
	// Anyone can claim to be measuring, so that never outranks a contact.
	const worth = ({ peerId, session }: LinkSlot): number =>
		2 * Number(keep.includes(peerId)) + Number(session.meter.inUse());
	return linked
		.filter(({ peerId }) => !measure.includes(peerId))
		.sort((a, b) => worth(a) - worth(b) || (a.upAt ?? 0) - (b.upAt ?? 0))[0];
}

/** When a full phone will next give up a link for one with this need. */
export function nextTurn(
	leaver: LinkSlot | undefined,
	freedAt: number,
	need: Need,
	onScreen: boolean,
): number {
	if (!leaver) return Number.POSITIVE_INFINITY;
	const { stay, gap } = isUnhurried(need, onScreen)
		? UNHURRIED_TURN
		: TURNS[need];
	return Math.max((leaver.upAt ?? 0) + stay, freedAt + gap);
}

export function mayCallBack({ callBackAt }: LinkSlot, now: number): boolean {
	return now - callBackAt >= CALL_BACK_EVERY;
}

/** Neither end is just walking past. */
export function hasLasted({ upAt }: LinkSlot, now: number): boolean {
	return now - (upAt ?? now) >= LASTING;
}
