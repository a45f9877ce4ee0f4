/** Only numbers and flags, so that no key, name, text or place can reach a log. */
type Facts = Record<string, number | boolean>;

export interface ModuleLog {
	warn(event: string, facts?: Facts): void;
	/** Keeps the error's class and code; its message may quote what a user wrote. */
	failure(event: string, error: unknown): void;
}

export interface LogLine {
	module: string;
	event: string;
	facts?: Facts;
	error?: unknown;
}

let write: (line: LogLine) => void = ({ module, event, facts, error }) =>
	// biome-ignore lint/suspicious/noConsole: the one place where logs leave
	console.warn(`[${module}] ${event}`, facts ?? kindOf(error));

function kindOf(error: unknown): string {
	if (!(error instanceof Error)) return "";
	return "code" in error ? `${error.name} ${error.code}` : error.name;
}

export function redirectLogs(sink: (line: LogLine) => void): void {
	write = sink;
}

const KEPT_LINES = 30;
let recent: string[] = [];

/** The latest different lines, oldest first, for the self-check's report. */
export function recentLogs(): readonly string[] {
	return recent;
}

function log(line: LogLine): void {
	const { module, event, facts, error } = line;
	const text = `[${module}] ${event} ${facts ? JSON.stringify(facts) : kindOf(error)}`;
	recent = [...recent.filter((old) => old !== text), text].slice(-KEPT_LINES);
	write(line);
}

export function logFor(module: string): ModuleLog {
	return {
		warn: (event, facts) => log({ module, event, facts }),
		failure: (event, error) => log({ module, event, error }),
	};
}
