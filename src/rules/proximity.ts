import { SECOND } from "@/src/lib/durations";

export type Level = "near" | "medium" | "far" | "none";
export type Trend = "stronger" | "weaker" | "steady";

export const SIGNAL_LOST_AFTER = 8 * SECOND;

interface Band {
	level: Level;
	/** In dBm. */
	floor: number;
	ceiling: number;
}

const NEAR: Band = { level: "near", floor: -70, ceiling: Infinity };
const MEDIUM: Band = { level: "medium", floor: -84, ceiling: NEAR.floor };
const FAR: Band = { level: "far", floor: -Infinity, ceiling: MEDIUM.floor };

/**
 * How far outside its band a reading must lie to count, in multiples of the signal's own jitter,
 * which a pocket doubles. `hold` is added to `farther` on moving nearer, and then fades.
 */
const MARGIN = { nearer: 1, farther: 0.5, hold: 1.5 };
/** A signal this many dB inside its band is not hovering at the edge, so the hold ends. */
const CLEAR_OF_EDGE = 12;
/** In dB: the jitter assumed at first, and the most that one reading adds to it. */
const JITTER = { first: 2, most: 8 };
/** The most that one reading counts for, in dB. */
const CAP = 12;
/**
 * The evidence needed to change level, in dB-seconds. Farther needs more, as a
 * passing body weakens a signal but nothing strengthens one.
 */
const PROOF = { nearer: 14, farther: 30 };
/** The time constants of the moving averages, in seconds. */
const MEMORY = { recent: 2, earlier: 8, jitter: 15, hold: 60 };
/** The gap between the recent and the earlier average, in dB, that begins and ends a trend. */
const TREND = { begins: 4, ends: 2.5 };
/**
 * The most that the slow average may trail the fast one, in dB. Otherwise one
 * large jump would hide a change of direction for many seconds.
 */
const LONGEST_LAG = 5;

/** Warmth is 0 at `weakest` dBm, and rises by one for each `step`. */
const WARMTH = { weakest: -95, step: 5 };
export const MOST_WARMTH = 11;

export interface Proximity {
	band: Band;
	trend: Trend;
	/** Finer than the level, for the glow and the haptics. It is never shown as a number. */
	warmth: number;
	jitter: number;
	hold: number;
	heardAt: number;
	recent: number;
	earlier: number;
	nearer: number;
	farther: number;
}

function capped(dB: number, most: number): number {
	return Math.min(Math.max(dB, -most), most);
}

function bandOf(dBm: number): Band {
	return [NEAR, MEDIUM].find((band) => dBm >= band.floor) ?? FAR;
}

function trendOf(rise: number, before: Trend): Trend {
	const way = rise > 0 ? "stronger" : "weaker";
	const needed = way === before ? TREND.ends : TREND.begins;
	return Math.abs(rise) >= needed ? way : "steady";
}

/** It moves only once the signal is a whole step away, so that jitter does not make it flicker. */
function warmthOf(dBm: number, before = Number.POSITIVE_INFINITY): number {
	const exact = (dBm - WARMTH.weakest) / WARMTH.step;
	if (Math.abs(exact - before) < 1) return before;
	return Math.min(Math.max(Math.round(exact), 0), MOST_WARMTH);
}

export function levelAt(proximity: Proximity | null, at: number): Level {
	return proximity && at - proximity.heardAt < SIGNAL_LOST_AFTER
		? proximity.band.level
		: "none";
}

/**
 * A cumulative-sum test: the level moves once the signal has spent enough dB-seconds outside
 * its band. A large step proves itself in a few readings, while noise at an edge cancels out.
 */
export function hearSignal(
	before: Proximity | null,
	at: number,
	dBm: number,
): Proximity | null {
	// Radios report 0 or 127 when they have no reading.
	if (!(dBm < 0 && dBm >= -127)) return before;
	if (!before || levelAt(before, at) === "none") {
		const averages = { recent: dBm, earlier: dBm };
		return {
			...averages,
			band: bandOf(dBm),
			trend: "steady",
			warmth: warmthOf(dBm),
			jitter: JITTER.first,
			hold: 0,
			heardAt: at,
			nearer: 0,
			farther: 0,
		};
	}

	// A reading counts for at most one second, however long the pause before it.
	const seconds = Math.min(Math.max(at - before.heardAt, 0) / SECOND, 1);
	const follow = (average: keyof typeof MEMORY, value = dBm): number =>
		value + (before[average] - value) * Math.exp(-seconds / MEMORY[average]);
	const weigh = (way: keyof typeof PROOF, beyond: number): number =>
		Math.max(
			0,
			before[way] + seconds * capped(beyond - MARGIN[way] * before.jitter, CAP),
		);

	const { band } = before;
	const recent = follow("recent");
	const earlier = recent + capped(follow("earlier") - recent, LONGEST_LAG);
	const after: Proximity = {
		band,
		trend: trendOf(recent - earlier, before.trend),
		warmth: warmthOf(recent, before.warmth),
		jitter: follow(
			"jitter",
			Math.min(Math.abs(dBm - before.recent), JITTER.most),
		),
		hold: recent > band.floor + CLEAR_OF_EDGE ? 0 : follow("hold", 0),
		heardAt: at,
		recent,
		earlier,
		nearer: weigh("nearer", dBm - band.ceiling),
		farther: weigh("farther", band.floor - before.hold - dBm),
	};
	const moved = { ...after, nearer: 0, farther: 0 };
	if (after.nearer > PROOF.nearer)
		return {
			...moved,
			band: bandOf(Math.max(recent, band.ceiling)),
			hold: MARGIN.hold * after.jitter,
		};
	return after.farther > PROOF.farther
		? { ...moved, band: bandOf(Math.min(recent, band.floor - 1)) }
		: after;
}
