import { SECOND } from "@/src/lib/durations";
import { MAX_LINKS } from "@/src/transport/types";
import type { AirLink, Pair, Station } from "./stations";

const SHORTEST_STAY = 30 * SECOND;
const SHORTEST_STAY_SEARCHING = 3 * SECOND;
const FEW_LINKS = 2;

/** The links to drop so that two phones have room to connect, and the earliest time to drop them. */
export interface Eviction {
	evict: AirLink[];
	at: number;
}

// Only new arrivals, searching phones and phones with few links may displace a link. Otherwise a still crowd would reconnect for ever.
function mayDisplace({ linkedAt, ends }: Pair): boolean {
	return (
		linkedAt === null ||
		ends.some((end) => end.preferences.searching || end.links.size < FEW_LINKS)
	);
}

export function isPreferred(
	{ id, pair }: AirLink,
	as: "keep" | "measure",
): boolean {
	return pair.ends.some(({ preferences }) => preferences[as].includes(id));
}

export function longestWaiting(a: Pair, b: Pair): number {
	return (a.linkedAt ?? -1) - (b.linkedAt ?? -1);
}

function leastWanted(station: Station): AirLink | undefined {
	const kept = (link: AirLink): number => Number(isPreferred(link, "keep"));
	return [...station.links.values()]
		.filter((link) => !isPreferred(link, "measure"))
		.sort((a, b) => kept(a) - kept(b) || longestWaiting(a.pair, b.pair))[0];
}

/** Null when either phone is at its limit of links and may drop none of them. */
export function planEviction(pair: Pair): Eviction | null {
	const hurried = pair.ends.some(({ preferences }) => preferences.searching);
	const stay = hurried ? SHORTEST_STAY_SEARCHING : SHORTEST_STAY;
	const eviction: Eviction = { evict: [], at: 0 };
	for (const end of pair.ends) {
		if (end.links.size < MAX_LINKS) continue;
		const link = mayDisplace(pair) && leastWanted(end);
		if (!link) return null;
		eviction.evict.push(link);
		eviction.at = Math.max(eviction.at, (link.pair.linkedAt ?? 0) + stay);
	}
	return eviction;
}
