import { createJob } from "@/src/lib/scheduler";
import { Scope } from "@/src/lib/scope";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";

/** Runs `step` until it returns false, each time in a transaction of its own. A failed step is tried again. */
export function runInSteps(
	core: Core,
	event: string,
	step: (tx: Transaction) => Promise<boolean>,
): void {
	const { storage, lifetime } = core;
	const scope = new Scope(core.platform.clock);
	const run = createJob({ scope, lifetime }, event, async () =>
		(await storage.transact(step)) ? lifetime.now() : null,
	);
	run();
	core.onStop(() => scope.close());
}
