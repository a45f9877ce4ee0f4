import { createJob } from "@/src/lib/scheduler";
import { Scope } from "@/src/lib/scope";
import { deleteExpired, nextExpiry } from "@/src/stores/rows";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";

interface Deadline {
	/** A change to this table may move the deadline. */
	table: string;
	/** On the lifetime counter. By default the table's earliest `expiresAt`. */
	next?(db: Reader): Promise<number | null>;
	/** Must change the table. By default deletes its expired rows. */
	due?(tx: Transaction, now: number): Promise<void>;
}

/** Keeps one timer on a table's earliest deadline, and catches up on any that passed while the app was closed. */
export function keepDeadline(core: Core, deadline: Deadline): void {
	const {
		table,
		next = (db) => nextExpiry(db, table),
		due = (tx, now) => deleteExpired(tx, table, now),
	} = deadline;
	const { storage, lifetime } = core;
	const scope = new Scope(core.platform.clock);
	const check = createJob({ scope, lifetime }, `deadline of ${table}`, () =>
		storage.transact(async (tx) => {
			const at = await next(tx);
			const now = lifetime.now();
			if (at === null || at > now) return at;
			// `due` changes the table, and that commit triggers the next check.
			await due(tx, now);
			return null;
		}),
	);

	check();
	core.onStop(storage.onCommit((tables) => tables.has(table) && check()));
	core.onStop(() => scope.close());
}
