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

/** In dB. A reading within MARGIN of the band counts as inside it, and one outside counts for at most CAP. */
const MARGIN = 1.5;
const CAP = 8;
/**
 * The evidence needed to change level, in dB-seconds. Farther needs more, as a
 * passing body weakens a signal but nothing strengthens one.
 */
const PROOF = { nearer: 12, farther: 18 };
/** The time constants of the two moving averages, in seconds, then the gap between them, in dB, that begins and ends a trend. */
const MEMORY = { recent: 2, earlier: 8 };
const TREND = { begins: 4, ends: 2.5 };
/**
 * The most that the slow average may trail the fast one, in dB. Otherwise one
 * large jump would hide a change of direction for many seconds.
 */
const LONGEST_LAG = 5;

export interface Proximity {
	band: Band;
	trend: Trend;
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
			heardAt: at,
			nearer: 0,
			farther: 0,
		};
	}

	// A reading counts for at most one second, however long the pause before it.
	const seconds = Math.min(Math.max(at - before.heardAt, 0) / SECOND, 1);
	const follow = (average: keyof typeof MEMORY): number =>
		dBm + (before[average] - dBm) * Math.exp(-seconds / MEMORY[average]);
	const weigh = (proof: number, beyond: number): number =>
		Math.max(0, proof + seconds * capped(beyond - MARGIN, CAP));

	const { band } = before;
	const recent = follow("recent");
	const earlier = recent + capped(follow("earlier") - recent, LONGEST_LAG);
	const nearer = weigh(before.nearer, dBm - band.ceiling);
	const farther = weigh(before.farther, band.floor - dBm);
	const trend = trendOf(recent - earlier, before.trend);
	const after = { band, trend, heardAt: at, recent, earlier, nearer, farther };
	if (nearer <= PROOF.nearer && farther <= PROOF.farther) return after;

	const reached =
		nearer > PROOF.nearer
			? Math.max(recent, band.ceiling)
			: Math.min(recent, band.floor - 1);
	return { ...after, band: bandOf(reached), nearer: 0, farther: 0 };
}
