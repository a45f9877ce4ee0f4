import { logFor } from "@/src/logger";
import { MINUTE } from "@/src/rules/durations";
import { createAlarm } from "@/src/timing";
import type { Context } from "./context";
import { backoff } from "./limits";

const log = logFor("mesh");
const NEVER = Number.POSITIVE_INFINITY;

/** Asks for a run by that time on the lifetime counter, or at once. */
export type Chore = (by?: number) => void;

/** Runs `work` one run at a time. It returns when to run next; a failed run is tried again. */
export function createChore(
	{ scope, lifetime }: Context,
	event: string,
	work: () => Promise<number | null>,
): Chore {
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
			next = lifetime.now() + backoff(failures++, MINUTE);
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
