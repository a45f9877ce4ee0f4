import { backOff } from "./back-off";
import { MINUTE, SECOND } from "./durations";
import { logFor } from "./logger";
import type { Scope } from "./scope";
import { createAlarm } from "./timing";

const log = logFor("scheduler");
const NEVER = Number.POSITIVE_INFINITY;
const RETRY = { first: 5 * SECOND, longest: MINUTE, factor: 3 };

interface JobHost {
	/** The job stops when this scope closes. */
	scope: Scope;
	/** The clock that the job's deadlines are measured on. */
	lifetime: { now(): number };
}

/** Asks for a run no later than `by`. With no time, asks for one at once. */
export type Job = (by?: number) => void;

/** Runs `work` one run at a time. It returns when to run next; a failed run is tried again. */
export function createJob(
	{ scope, lifetime }: JobHost,
	event: string,
	work: () => Promise<number | null>,
): Job {
	let dueAt = NEVER;
	let running = false;
	let failures = 0;
	const alarm = createAlarm(scope);

	function arm(): void {
		alarm.cancel();
		if (running || dueAt === NEVER || !scope.open) return;
		const wait = dueAt - lifetime.now();
		if (wait > 0) alarm.set(wait, run);
		else void run();
	}

	async function run(): Promise<void> {
		running = true;
		dueAt = NEVER;
		let next: number | null;
		try {
			next = await work();
			failures = 0;
		} catch (error) {
			if (scope.open) log.failure(event, error);
			next = lifetime.now() + backOff(++failures, RETRY);
		}
		running = false;
		dueAt = Math.min(dueAt, next ?? NEVER);
		arm();
	}

	return (by = 0) => {
		if (by >= dueAt) return;
		dueAt = by;
		arm();
	};
}
