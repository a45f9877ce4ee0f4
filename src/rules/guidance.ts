import getDistance from "geolib/es/getDistance";
import getGreatCircleBearing from "geolib/es/getGreatCircleBearing";
import { MINUTE, SECOND } from "@/src/lib/durations";

/** In metres. The user has arrived when nearer than the two positions' combined error, clamped to this range. */
const ARRIVAL = { least: 5, most: 20 };
/** How long a reading counts. A compass reports only when the phone turns, so it may be silent for longer. */
export const FRESH_FOR = { fix: 15 * SECOND, heading: 30 * SECOND };
/** After this long, a person may have left the point that they sent. */
export const POINT_OLD_AFTER = 10 * MINUTE;
const DIRECTIONS = [
	"north",
	"northEast",
	"east",
	"southEast",
	"south",
	"southWest",
	"west",
	"northWest",
] as const;
const TURNS = ["ahead", "right", "behind", "left"] as const;

export interface Fix {
	lat: number;
	lon: number;
	/** Metres; null when the phone does not say. */
	accuracy: number | null;
}

export interface Course {
	metres: number;
	/** Whole degrees clockwise from north. */
	bearing: number;
	arrived: boolean;
	/** The GPS error exceeds the distance, so the bearing may be very wrong. */
	rough: boolean;
}

export function courseTo(from: Fix, to: Fix): Course {
	const metres = getDistance(from, to);
	const error = Math.hypot(from.accuracy ?? 0, to.accuracy ?? 0);
	return {
		metres,
		bearing: Math.round(getGreatCircleBearing(from, to)) % 360,
		arrived: metres <= Math.min(Math.max(error, ARRIVAL.least), ARRIVAL.most),
		rough: metres < error,
	};
}

export function compassDirection(bearing: number): (typeof DIRECTIONS)[number] {
	return DIRECTIONS[Math.round(bearing / 45)] ?? "north";
}

/** Where the bearing lies for someone who faces `heading`. */
export function turnTowards(
	bearing: number,
	heading: number,
): (typeof TURNS)[number] {
	const quarter = Math.round(((bearing - heading + 360) % 360) / 90);
	return TURNS[quarter] ?? "ahead";
}

/** The angle that equals `to` and lies nearest `from`, so that a needle never spins the long way round. */
export function nearestAngle(from: number, to: number): number {
	return to + 360 * Math.round((from - to) / 360);
}
