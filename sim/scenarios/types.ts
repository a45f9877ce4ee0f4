export const MAX_PHONES = 2000;
/** Those that only some scenarios take. */
export const SCENARIO_OPTIONS = [
	"phones",
	"chart",
	"modelled",
	"adoption",
] as const;

/** A wrong argument or file, in words for whoever ran the command. */
export class UsageError extends Error {}

export interface Request {
	seed: number;
	files: string[];
	phones?: number;
	chart?: string;
	/** On modelled phones, in place of the ideal radio. */
	modelled?: boolean;
	/** The percentage of people who have the app. */
	adoption?: number;
}

export interface Report {
	/** What `--json` prints. */
	json: object;
	/** Printed otherwise: columns of figures, by heading. */
	table: Record<string, object>;
}

export interface Scenario {
	usage: string;
	summary: string;
	files: { least: number; most: number };
	options: readonly (typeof SCENARIO_OPTIONS)[number][];
	run(request: Request): Promise<Report>;
}
