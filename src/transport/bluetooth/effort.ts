import { MINUTE } from "@/src/lib/durations";
import type { Rate } from "@/src/lib/token-bucket";
import { MAX_LINKS } from "@/src/transport/types";
import type { Seat } from "./room";
import type { BluetoothHost } from "./types";

export type Activity = "searching" | "onScreen" | "pocket";
/** How hard the radio works. A phone is `resting` in a pocket, with links enough. */
export type Pace = Activity | "resting";

/** A phone that stays near for this long is not just passing. */
export const STAYING_AFTER = MINUTE;

interface LinkGoals {
	/** With fewer links, a phone dials without waiting, and others make room for it. */
	fewest: number;
	/** With this many links that have stayed, it rests. */
	enough: number;
}

const USUAL: LinkGoals = { fewest: 3, enough: 4 };
const SAVING: LinkGoals = { fewest: 1, enough: 1 };

export type DialRate = Pace | "lacking" | "crowded";

/** Constant reconnecting can wedge Android's Bluetooth, so even a phone that lacks links has a limit. */
export const DIAL_RATES: Record<DialRate, Rate> = {
	searching: { burst: 16, perSecond: 1 },
	lacking: { burst: 16, perSecond: 1 / 3 },
	onScreen: { burst: 8, perSecond: 1 / 10 },
	crowded: { burst: 1, perSecond: 1 / 40 },
	pocket: { burst: 1, perSecond: 1 / 60 },
	resting: { burst: 1, perSecond: 1 / 1800 },
};

/** In a crowd each new link costs somebody an old one, and wakes four phones. */
export function usualRate(
	pace: Pace,
	links: number,
	inRange: number,
): DialRate {
	const crowded = links >= USUAL.enough && inRange > MAX_LINKS;
	return pace === "onScreen" && crowded ? "crowded" : pace;
}

export function linkGoals({ conditions }: BluetoothHost): LinkGoals {
	return conditions.get()?.saving ? SAVING : USUAL;
}

/** iOS may suspend it at any moment, and Android phones cannot see it. */
export function isPocketedIphone({ os, foreground }: BluetoothHost): boolean {
	return os === "ios" && !foreground.get();
}

/** An Android newcomer can reach a pocketed iPhone only through another Android phone. */
function isOutOfSight(host: BluetoothHost, seats: Seat[]): boolean {
	return isPocketedIphone(host) && !seats.some(({ android }) => android);
}

export function linksLacking(host: BluetoothHost, seats: Seat[]): number {
	const short = linkGoals(host).fewest - seats.length;
	return Math.max(short, Number(isOutOfSight(host, seats)));
}

/** When the phone may rest, if it keeps these links. */
export function restsAt(host: BluetoothHost, seats: Seat[]): number {
	const upTimes = seats.flatMap(({ upAt }) => upAt ?? []).sort((a, b) => a - b);
	const lastNeeded = upTimes[linkGoals(host).enough - 1];
	return lastNeeded === undefined || isOutOfSight(host, seats)
		? Number.POSITIVE_INFINITY
		: lastNeeded + STAYING_AFTER;
}
