import type { Clock } from "@/src/platform/types";
import { SECOND } from "@/src/rules/durations";
import type { Storage, Transaction } from "./transaction";

const CHECKPOINT_EVERY = 30 * SECOND;

/** The counter that every expiry is measured on, whatever the user's clock does. */
export interface Lifetime {
	/** Whole milliseconds; comparable only with this phone's own readings. */
	now(): number;
}

interface Checkpoint {
	counter: number;
	boot: string;
	monotonic: number;
	wall: number;
}

function resume(last: Checkpoint | undefined, clock: Clock): number {
	if (!last) return 0;
	const sameBoot =
		last.boot === clock.boot() && clock.monotonic() >= last.monotonic;
	if (sameBoot) return last.counter + clock.monotonic() - last.monotonic;
	return last.counter + Math.max(0, clock.wall() - last.wall);
}

export async function openLifetime(
	storage: Storage,
	clock: Clock,
): Promise<Lifetime> {
	const last = await storage.transact((tx) =>
		tx.get<Checkpoint>("SELECT * FROM lifetime"),
	);
	const offset = resume(last, clock) - clock.monotonic();
	const now = (): number => Math.floor(offset + clock.monotonic());
	let savedAt = Number.NEGATIVE_INFINITY;

	async function checkpoint(tx: Transaction): Promise<void> {
		const counter = now();
		if (counter - savedAt < CHECKPOINT_EVERY) return;
		await tx.run(
			"INSERT OR REPLACE INTO lifetime VALUES (1, ?, ?, ?, ?)",
			counter,
			clock.boot(),
			clock.monotonic(),
			clock.wall(),
		);
		tx.afterCommit(() => {
			savedAt = counter;
		});
	}

	storage.beforeCommit(checkpoint);
	storage.background("checkpoint", checkpoint);
	return { now };
}
