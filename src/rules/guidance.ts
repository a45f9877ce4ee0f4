import getDistance from "geolib/es/getDistance";
import getGreatCircleBearing from "geolib/es/getGreatCircleBearing";

/** In metres. Arrival is declared within the two fixes' error, kept between these. */
const ARRIVAL = { least: 5, most: 20 };
const DIRECTIONS = [
	"north",
	"north-east",
	"east",
	"south-east",
	"south",
	"south-west",
	"west",
	"north-west",
];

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
	/** The fixes' error exceeds the distance, so the bearing may be far out. */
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

/** "40 m", "1.2 km", "35 km". */
export function formatDistance(metres: number): string {
	if (metres < 999.5) return `${Math.round(metres)}\u00a0m`;
	return `${Number((metres / 1000).toFixed(metres < 10_000 ? 1 : 0))}\u00a0km`;
}

export function formatAccuracy({ accuracy }: Fix): string {
	return accuracy === null
		? "accuracy unknown"
		: `accurate to ${formatDistance(Math.max(accuracy, 1))}`;
}

export function compassDirection(bearing: number): string {
	return DIRECTIONS[Math.round(bearing / 45)] ?? "north";
}

/** The arrow in words. */
export function turnTowards(bearing: number, heading: number): string {
	const quarter = Math.round(((bearing - heading + 360) % 360) / 90);
	return (
		["ahead", "to your right", "behind you", "to your left"][quarter] ?? "ahead"
	);
}

/** The angle that equals `to` and lies nearest `from`, so that a needle never spins the long way round. */
export function nearestAngle(from: number, to: number): number {
	return to + 360 * Math.round((from - to) / 360);
}
