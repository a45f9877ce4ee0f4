import { SECOND } from "@/src/lib/durations";
import {
	hearSignal,
	type Level,
	levelAt,
	type Proximity,
} from "@/src/rules/proximity";
import { readRows } from "../rows";
import type { Scenario } from "./types";

export interface Reading {
	seconds: number;
	dBm: number;
}

/** What the Find screen shows after each reading. */
export function shownLevels(readings: readonly Reading[]): Level[] {
	let proximity: Proximity | null = null;
	return readings.map(({ seconds, dBm }) => {
		proximity = hearSignal(proximity, seconds * SECOND, dBm);
		return levelAt(proximity, seconds * SECOND);
	});
}

export function countChanges(levels: readonly Level[]): number {
	return levels.filter(
		(level, index) => index > 0 && level !== levels[index - 1],
	).length;
}

export const find: Scenario = {
	usage: "find READINGS",
	summary: 'The Find level after each row of "seconds dBm".',
	files: { least: 1, most: 1 },
	options: [],
	async run({ files: [path = ""] }) {
		let latest = -Infinity;
		const levels = shownLevels(
			readRows(path, ["seconds", "dBm"]).map((row) => {
				const seconds = row.number("seconds");
				if (seconds < latest)
					row.refuse("the time goes back; sort the rows by time");
				latest = seconds;
				return { seconds, dBm: row.number("dBm") };
			}),
		);
		const rows = { near: 0, medium: 0, far: 0, none: 0 };
		for (const level of levels) rows[level]++;
		return {
			json: { levels },
			table: { rows: { ...rows, changes: countChanges(levels) } },
		};
	},
};
