import { computeDestinationPoint } from "geolib";
import type { Fix } from "@/src/rules/guidance";

/** Metres east and south of the map's top left corner. */
export interface Spot {
	x: number;
	y: number;
}

export const GROUND = { width: 60, height: 40, margin: 4 };
export const RANGE = 34;

const CORNER = { lat: 48.856, lon: 2.298 };
const GPS_ACCURACY = 3;
// These values model a crowd, where the signal fades faster than in open air.
const DBM_AT_ONE_METRE = -41;
const DB_LOST_PER_DECADE = 34;
/** About the spread between readings of two hand-held phones standing still. */
const NOISE_DB = 3.5;

export function metresBetween(a: Spot, b: Spot): number {
	return Math.hypot(a.x - b.x, a.y - b.y);
}

export function onGround({ x, y }: Spot): Spot {
	const within = (value: number, size: number): number =>
		Math.min(Math.max(value, GROUND.margin), size - GROUND.margin);
	return { x: within(x, GROUND.width), y: within(y, GROUND.height) };
}

export function readSignal(metres: number): number {
	const noise = 2 * (Math.random() + Math.random() + Math.random() - 1.5);
	const lost = DB_LOST_PER_DECADE * Math.log10(Math.max(1, metres));
	return Math.round(DBM_AT_ONE_METRE - lost + NOISE_DB * noise);
}

export function fixAt({ x, y }: Spot): Fix {
	const east = computeDestinationPoint(CORNER, x, 90);
	const { latitude, longitude } = computeDestinationPoint(east, y, 180);
	return { lat: latitude, lon: longitude, accuracy: GPS_ACCURACY };
}
