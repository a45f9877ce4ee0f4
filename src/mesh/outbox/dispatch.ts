import { createJob, type Job } from "@/src/lib/scheduler";
import {
	copiedChannels,
	dueRows,
	nextDue,
	scheduleRow,
	wakeChannel,
	wakeRow,
	wakeWaiting,
} from "@/src/stores/mesh/outbox";
import type { Transaction } from "@/src/stores/transaction";
import { BATCH } from "../limits";
import type { Relay } from "../relay";
import type { Channel } from "../types";
import { attempt } from "./attempt";
import { createDirect, type Direct } from "./direct";

type Waking = (tx: Transaction) => Promise<void>;

/** Attempts each outbox row when its time comes, or when a link or a key gives it a new chance. */
export function startDispatch(relay: Relay): {
	dispatch: Job;
	direct: Direct;
} {
	const { keyIndex, lifetime, neighbourhood, storage } = relay;
	// Kept until they are committed, so that a full disk only delays them.
	const wakings = new Map<string, Waking>();

	const direct = createDirect(relay, (row, link) => {
		if (!link.open || (row.attempts === 0 && (row.relay || row.confirm)))
			wake(`row ${row.id}`, (tx) => wakeRow(tx, row.id));
	});

	const dispatch = createJob(relay, "sending", () =>
		storage.transact(async (tx) => {
			for (const [name, waking] of [...wakings]) {
				await waking(tx);
				tx.afterCommit(
					() => wakings.get(name) === waking && wakings.delete(name),
				);
			}
			for (const row of await dueRows(tx, lifetime.now(), BATCH.attempts)) {
				const { dueAt, tried } = await attempt(relay, direct, tx, row);
				await scheduleRow(tx, row.id, dueAt, row.attempts + (tried ? 1 : 0));
			}
			return nextDue(tx);
		}),
	);

	function wake(name: string, waking: Waking): void {
		wakings.set(name, waking);
		dispatch();
	}

	function wakeFor(channel: Channel): void {
		wake(`channel ${channel}`, (tx) => wakeChannel(tx, channel));
	}

	function wakeOrphans(): void {
		wake("orphans", async (tx) => {
			for (const { channel, copyKey } of await copiedChannels(tx))
				if (!keyIndex.byId(copyKey)) await wakeChannel(tx, channel);
		});
	}

	neighbourhood.onMet(() => wake("waiting", (tx) => wakeWaiting(tx)));
	neighbourhood.onProved(wakeFor);
	keyIndex.onChange(({ sendsAnew }) => {
		sendsAnew.forEach(wakeFor);
		wakeOrphans();
	});
	wakeOrphans();
	return { dispatch, direct };
}
