import { SECOND } from "@/src/lib/durations";
import type { Database, Platform } from "@/src/platform/types";

const LONGEST_CALL = 5 * SECOND;

export type Sleeper = Pick<Platform, "clock" | "foreground">;

/**
 * A Bluetooth event wakes a pocketed phone only for a moment, and a native call
 * that outlasts it would wait for the next waking. A near deadline prevents that.
 */
export function awakeDuring<Result>(
	{ clock, foreground }: Sleeper,
	call: Promise<Result>,
): Promise<Result> {
	if (foreground.get()) return call;
	return call.finally(clock.after(LONGEST_CALL, () => {}));
}

export function keptAwake(database: Database, phone: Sleeper): Database {
	return {
		...database,
		run: (statements) => awakeDuring(phone, database.run(statements)),
	};
}
