import { SECOND } from "@/src/lib/durations";
import { type Level, SIGNAL_LOST_AFTER } from "@/src/rules/proximity";
import { readRows } from "../rows";
import { percentile, sum } from "../statistics";
import { countChanges, type Reading, shownLevels } from "./find";
import { type Scenario, UsageError } from "./types";

/** As often as a phone reports a link's signal. */
const READINGS_A_SECOND = 2;
const SHORTEST_RUN = 10 * READINGS_A_SECOND;

/** One phone standing at one distance, with no long gap. */
interface Run {
	device: string;
	centimetres: number;
	readings: Reading[];
}

type Indicator = (readings: readonly Reading[]) => Level[];

function readRuns(path: string): Run[] {
	const rows = readRows(path, ["device", "elapsed", "rss", "dist"])
		.map((row) => ({
			device: row.id("device"),
			centimetres: row.number("dist"),
			seconds: row.number("elapsed"),
			dBm: row.number("rss"),
		}))
		.sort((a, b) => a.seconds - b.seconds);
	const slotOf = ({ seconds }: Reading): number =>
		Math.floor(seconds * READINGS_A_SECOND);
	const runs: Run[] = [];
	for (const { device, centimetres, ...reading } of rows) {
		const run = runs.findLast(
			(each) => each.device === device && each.centimetres === centimetres,
		);
		const last = run?.readings.at(-1);
		if (!last || (reading.seconds - last.seconds) * SECOND >= SIGNAL_LOST_AFTER)
			runs.push({ device, centimetres, readings: [reading] });
		else if (slotOf(reading) > slotOf(last)) run?.readings.push(reading);
	}
	return runs.filter(({ readings }) => readings.length >= SHORTEST_RUN);
}

/** The same bands, applied to the mean of the last five readings. */
const fiveReadingAverage: Indicator = (readings) =>
	readings.flatMap((_, index) => {
		const last = readings.slice(Math.max(0, index - 4), index + 1);
		return shownLevels([
			{ seconds: 0, dBm: sum(last.map(({ dBm }) => dBm)) / last.length },
		]);
	});

/** Splices two runs, and times the first nearer level from the last reading of the first. */
function jumpSeconds(indicator: Indicator, from: Run, to: Run): number {
	const order: Level[] = ["none", "far", "medium", "near"];
	const spliced = [...from.readings, ...to.readings].map(({ dBm }, index) => ({
		seconds: index / READINGS_A_SECOND,
		dBm,
	}));
	const ranks = indicator(spliced)
		.slice(from.readings.length - 1)
		.map((level) => order.indexOf(level));
	const steps = ranks.findIndex((rank) => rank > (ranks[0] ?? 0));
	return steps < 0 ? Infinity : steps / READINGS_A_SECOND;
}

function score(runs: readonly Run[], indicator: Indicator): object {
	const between = (least: number, most: number): Run[] =>
		runs.filter(
			({ centimetres }) => centimetres >= least && centimetres <= most,
		);
	function share(level: Level, among: Run[]): number | null {
		const levels = among.flatMap(({ readings }) => indicator(readings));
		return among.length === 0
			? null
			: levels.filter((each) => each === level).length / levels.length;
	}
	const minutes =
		sum(runs.map(({ readings }) => readings.length)) / READINGS_A_SECOND / 60;
	const jumps = between(300, 400).flatMap((from) =>
		between(20, 40)
			.filter(({ device }) => device === from.device)
			.map((to) => jumpSeconds(indicator, from, to)),
	);
	return {
		minutes,
		changesAMinute:
			sum(runs.map(({ readings }) => countChanges(indicator(readings)))) /
			minutes,
		jumpSeconds: percentile(jumps, 0.5),
		nearShare: share("near", between(0, 40)),
		mediumShare: share("medium", between(100, 200)),
		farShare: share("far", between(400, Infinity)),
	};
}

export const findScore: Scenario = {
	usage: "find-score RECORDING",
	summary:
		"Scores the Find level on a CSV with the columns device, elapsed (s), rss (dBm) and dist (cm).",
	files: { least: 1, most: 1 },
	options: [],
	async run({ files: [path = ""] }) {
		const runs = readRuns(path);
		if (runs.length === 0)
			throw new UsageError(
				`${path} has no ten seconds of one device at one distance.`,
			);
		const both = {
			app: score(runs, shownLevels),
			average: score(runs, fiveReadingAverage),
		};
		const devices = Object.fromEntries(
			[...new Set(runs.map(({ device }) => device))].map((device) => [
				device,
				score(
					runs.filter((run) => run.device === device),
					shownLevels,
				),
			]),
		);
		return { json: { ...both, devices }, table: { ...both, ...devices } };
	},
};
