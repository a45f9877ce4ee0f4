import { MINUTE } from "@/src/rules/durations";
import { deleteExpired, nextExpiry } from "@/src/stores/rows";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { createAlarm } from "@/src/timing";
import type { Core } from "./core";

const RETRY_AFTER = MINUTE;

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
	const alarm = createAlarm(core.platform.clock);
	let queued = false;
	let stopped = false;

	function checkAfter(ms: number | null): void {
		if (ms === null || stopped) alarm.cancel();
		else alarm.set(ms, check);
	}

	function check(): void {
		if (queued) return;
		queued = true;
		core.storage.background(`deadline of ${table}`, async (tx) => {
			queued = false;
			const at = await next(tx);
			const now = core.lifetime.now();
			if (at === null || at > now)
				return checkAfter(at === null ? null : at - now);
			// In case this fails, as on a full disk.
			checkAfter(RETRY_AFTER);
			await due(tx, now);
		});
	}

	check();
	core.onStop(core.storage.onCommit((tables) => tables.has(table) && check()));
	core.onStop(() => {
		stopped = true;
		checkAfter(null);
	});
}
