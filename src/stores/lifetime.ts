import { SECOND } from "@/src/lib/durations";
import type { Clock } from "@/src/platform/types";
import type { Reader, Storage, Transaction } from "./transaction";

const CHECKPOINT_EVERY = 30 * SECOND;
/** A wall clock that moves this far against the monotonic one has been set. */
const LEAST_JUMP = 2 * SECOND;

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
	const uptime = clock.monotonic();
	const ranOn = uptime >= last.monotonic;
	const surelyPassed = ranOn ? uptime - last.monotonic : uptime;
	if (ranOn && last.boot === clock.boot()) return last.counter + surelyPassed;
	return last.counter + Math.max(surelyPassed, clock.wall() - last.wall);
}

/** There is one from the first start after set-up. */
export function getCheckpoint(db: Reader): Promise<Checkpoint | undefined> {
	return db.get("SELECT * FROM lifetime");
}

export async function openLifetime(
	storage: Storage,
	clock: Clock,
): Promise<Lifetime> {
	const last = await storage.transact(getCheckpoint);
	const offset = resume(last, clock) - clock.monotonic();
	let savedAt = Number.NEGATIVE_INFINITY;
	let wallAhead = clock.wall() - clock.monotonic();

	/** A reboot is bridged from the last checkpoint's wall time, so setting the clock calls for a new one. */
	function now(): number {
		const monotonic = clock.monotonic();
		const ahead = clock.wall() - monotonic;
		if (Math.abs(ahead - wallAhead) > LEAST_JUMP) {
			wallAhead = ahead;
			savedAt = Number.NEGATIVE_INFINITY;
			storage.background("checkpoint", checkpoint);
		}
		return Math.floor(offset + monotonic);
	}

	async function checkpoint(tx: Transaction): Promise<void> {
		const counter = now();
		if (counter - savedAt < CHECKPOINT_EVERY) return;
		await tx.run(
			"INSERT OR REPLACE INTO lifetime VALUES (1, ?, ?, ?, ?, NULL)",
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
