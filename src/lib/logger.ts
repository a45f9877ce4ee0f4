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

export function logFor(module: string): ModuleLog {
	return {
		warn: (event, facts) => write({ module, event, facts }),
		failure: (event, error) => write({ module, event, error }),
	};
}
