import { existsSync } from "node:fs";
import { dirname } from "node:path";
import { parseArgs, types } from "node:util";
import { crowd } from "./scenarios/crowd";
import { festival } from "./scenarios/festival";
import { find } from "./scenarios/find";
import { findScore } from "./scenarios/find-score";
import { groups } from "./scenarios/groups";
import { pair } from "./scenarios/pair";
import { pocket } from "./scenarios/pocket";
import { search } from "./scenarios/search";
import { trace } from "./scenarios/trace";
import {
	MAX_PHONES,
	type Report,
	SCENARIO_OPTIONS,
	type Scenario,
	UsageError,
} from "./scenarios/types";
import { week } from "./scenarios/week";

const SCENARIOS = new Map<string, Scenario>(
	Object.entries({
		pocket,
		festival,
		search,
		pair,
		crowd,
		groups,
		trace,
		find,
		"find-score": findScore,
		week,
	}),
);
const FEWEST_PHONES = 5;

const HELP = [
	"Usage: npm run -s sim -- SCENARIO [--seed N] [--json]",
	...[...SCENARIOS.values()].map(
		({ usage, summary }) => `  ${usage}\n      ${summary}`,
	),
].join("\n");

const OPTIONS = {
	seed: { type: "string", default: "1" },
	phones: { type: "string" },
	chart: { type: "string" },
	modelled: { type: "boolean" },
	adoption: { type: "string" },
	json: { type: "boolean" },
	help: { type: "boolean", short: "h" },
} as const;

type Parsed = ReturnType<
	typeof parseArgs<{ options: typeof OPTIONS; allowPositionals: true }>
>;

function parse(args: string[]): Parsed {
	try {
		return parseArgs({ args, options: OPTIONS, allowPositionals: true });
	} catch (error) {
		if (!types.isNativeError(error)) throw error;
		throw new UsageError(`${error.message}\n${HELP}`);
	}
}

function wholeNumber(
	option: string,
	typed: string,
	least: number,
	most: number,
): number {
	if (/^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= most)
		return Number(typed);
	throw new UsageError(
		`--${option} takes a whole number from ${least} to ${most}, not "${typed}".`,
	);
}

function requireChartPath(path: string): void {
	if (!path.toLowerCase().endsWith(".svg") || !existsSync(dirname(path)))
		throw new UsageError(
			`--chart takes an .svg file in a folder that exists, not "${path}".`,
		);
}

function rounded(_: string, value: unknown): unknown {
	return typeof value === "number" ? Number(value.toFixed(4)) : value;
}

function tabulate(table: Report["table"]): string {
	const columns = Object.values(table).map(
		(figures) => new Map(Object.entries(figures)),
	);
	const measures = new Set(columns.flatMap((column) => [...column.keys()]));
	const line = (first: string, cells: string[]): string =>
		(
			first.padEnd(18) + cells.map((cell) => cell.padStart(14)).join("")
		).trimEnd();
	return [
		line("Simulated", Object.keys(table)),
		...[...measures].map((measure) =>
			line(
				measure,
				columns.map(
					(column) => column.get(measure)?.toLocaleString("en") ?? "",
				),
			),
		),
		...("baseline" in table
			? ["The baseline is a model of bitchat's rules."]
			: []),
	].join("\n");
}

/** Runs what the arguments ask for, and gives what to print. */
export async function simulate(args: string[]): Promise<string> {
	const { values, positionals } = parse(args);
	const [name, ...files] = positionals;
	if (values.help) return HELP;
	const scenario = SCENARIOS.get(name?.toLowerCase() ?? "");
	if (!scenario)
		throw new UsageError(
			`${name ? `There is no scenario "${name}".` : "Name a scenario."}\n${HELP}`,
		);

	const usage = `Usage: npm run -s sim -- ${scenario.usage}`;
	if (files.length < scenario.files.least)
		throw new UsageError(`${name} needs a file.\n${usage}`);
	if (files.length > scenario.files.most)
		throw new UsageError(`${name} has no use for "${files.at(-1)}".\n${usage}`);
	for (const option of SCENARIO_OPTIONS)
		if (option in values && !scenario.options.includes(option))
			throw new UsageError(`${name} has no use for --${option}.\n${usage}`);

	const { phones, chart, modelled, adoption = "100" } = values;
	if (chart !== undefined) requireChartPath(chart);
	const seed = wholeNumber("seed", values.seed, 0, Number.MAX_SAFE_INTEGER);
	const { json, table } = await scenario.run({
		seed,
		files,
		chart,
		modelled,
		adoption: wholeNumber("adoption", adoption.replace(/%$/, ""), 1, 100),
		phones:
			phones === undefined
				? undefined
				: wholeNumber("phones", phones, FEWEST_PHONES, MAX_PHONES),
	});
	return values.json ? JSON.stringify(json, rounded) : tabulate(table);
}
