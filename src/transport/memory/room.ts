import { SECOND } from "@/src/lib/durations";
import { MAX_LINKS } from "@/src/transport/types";
import type { AirLink, Path, Station } from "./stations";

const SHORTEST_STAY = 30 * SECOND;
const SHORTEST_STAY_SEARCHING = 3 * SECOND;
const FEW_LINKS = 2;

/** The links that must go before a path can have one, and when they may. */
export interface Room {
	evict: AirLink[];
	at: number;
}

// Anyone else waits for a free place, so that a still crowd settles.
function mayDisplace({ linkedAt, ends }: Path): boolean {
	return (
		linkedAt === null ||
		ends.some((end) => end.preferences.searching || end.links.size < FEW_LINKS)
	);
}

export function isPreferred(
	{ id, path }: AirLink,
	as: "keep" | "measure",
): boolean {
	return path.ends.some(({ preferences }) => preferences[as].includes(id));
}

export function longestWaiting(a: Path, b: Path): number {
	return (a.linkedAt ?? -1) - (b.linkedAt ?? -1);
}

function leastWanted(station: Station): AirLink | undefined {
	const kept = (link: AirLink): number => Number(isPreferred(link, "keep"));
	return [...station.links.values()]
		.filter((link) => !isPreferred(link, "measure"))
		.sort((a, b) => kept(a) - kept(b) || longestWaiting(a.path, b.path))[0];
}

/** Null when a full phone will give up nothing for this path. */
export function findRoom(path: Path): Room | null {
	const hurried = path.ends.some(({ preferences }) => preferences.searching);
	const stay = hurried ? SHORTEST_STAY_SEARCHING : SHORTEST_STAY;
	const room: Room = { evict: [], at: 0 };
	for (const end of path.ends) {
		if (end.links.size < MAX_LINKS) continue;
		const link = mayDisplace(path) && leastWanted(end);
		if (!link) return null;
		room.evict.push(link);
		room.at = Math.max(room.at, (link.path.linkedAt ?? 0) + stay);
	}
	return room;
}
