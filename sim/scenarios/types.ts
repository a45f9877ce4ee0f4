export const MAX_PHONES = 2000;

/** A wrong argument or file, in words for whoever ran the command. */
export class UsageError extends Error {}

export interface Request {
	seed: number;
	files: string[];
	phones?: number;
	chart?: string;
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
	options: readonly ("phones" | "chart")[];
	run(request: Request): Promise<Report>;
}
