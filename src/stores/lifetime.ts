import { DAY, SECOND } from "@/src/lib/durations";
import type { Clock } from "@/src/platform/types";
import { type Jump, reprieve } from "./reprieve";
import { insertRow } from "./rows";
import type { Reader, Storage, Transaction } from "./transaction";

const CHECKPOINT_EVERY = 30 * SECOND;
/** If the wall clock drifts this far from the monotonic one, someone has changed the time. */
const LEAST_JUMP = 2 * SECOND;
/** One that goes back this far has been reset, as by a flat battery. */
const LEAST_RESET = 7 * DAY;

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
	/** While the wall clock is reset: how far it was ahead of the counter before. */
	offsetBeforeReset: number | null;
}

/** The counter now: `from` is what the monotonic clock proves, and `to` adds the time spent switched off. */
function resume(last: Checkpoint | undefined, clock: Clock): Jump {
	if (!last) return { from: 0, to: 0 };
	const uptime = clock.monotonic();
	const ranOn = uptime >= last.monotonic;
	const from = Math.ceil(
		last.counter + (ranOn ? uptime - last.monotonic : uptime),
	);
	if (ranOn && last.boot === clock.boot()) return { from, to: from };

	const wall = clock.wall();
	const offset = last.wall - last.counter;
	const before = last.offsetBeforeReset ?? offset;
	// Putting a reset clock right moves it forward by years that never passed.
	const putRight = wall - before > last.counter - LEAST_RESET;
	const byWall = Math.floor(wall - (putRight ? before : offset));
	return { from, to: Math.max(from, byWall) };
}

/** Remembers the clock's setting from before a reset, until it is put right. */
function offsetBeforeReset(
	last: Checkpoint | undefined,
	offset: number,
): number | null {
	if (!last) return null;
	const before = last.offsetBeforeReset ?? last.wall - last.counter;
	return offset < before - LEAST_RESET ? before : null;
}

/** Undefined only until the first start after set-up. */
export function getCheckpoint(db: Reader): Promise<Checkpoint | undefined> {
	return db.get("SELECT * FROM lifetime");
}

export async function openLifetime(
	storage: Storage,
	clock: Clock,
): Promise<Lifetime> {
	const atStart = await storage.transact(getCheckpoint);
	const jump = resume(atStart, clock);
	const offset = jump.to - clock.monotonic();
	let last = atStart;
	let savedAt = Number.NEGATIVE_INFINITY;
	let wallAhead = clock.wall() - clock.monotonic();

	/** Time across a reboot is measured from the last checkpoint's wall time, so a changed clock needs a new checkpoint. */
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
		if (last === atStart && jump.to > jump.from) await reprieve(tx, jump);
		const wall = clock.wall();
		const next: Checkpoint = {
			counter,
			wall,
			boot: clock.boot(),
			monotonic: clock.monotonic(),
			offsetBeforeReset: offsetBeforeReset(last, wall - counter),
		};
		await insertRow(tx, "lifetime", { ...next, id: 1 }, "REPLACE");
		tx.afterCommit(() => {
			last = next;
			savedAt = counter;
		});
	}

	storage.beforeCommit(checkpoint);
	storage.background("checkpoint", checkpoint);
	return { now };
}
