import { subjectOfChannel } from "@/src/protocol/channels";
import { findObstacle, LAST_IN_RANGE } from "@/src/rules/find";
import { getContact } from "@/src/stores/contacts";
import { getLastInRange, putLastInRange } from "@/src/stores/last-in-range";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";

const { roundedTo, keptFor } = LAST_IN_RANGE;

/** Notes when each contact who allows Find was last in direct range. */
export function keepLastInRange(core: Core): void {
	const { lifetime, mesh, platform, storage } = core;
	const quarterNow = (): number =>
		Math.floor(platform.clock.wall() / roundedTo) * roundedTo;
	let inRange: string[] = [];
	let notedFor = quarterNow();

	async function note(tx: Transaction, id: string): Promise<void> {
		const contact = await getContact(tx, id);
		const seenOn = quarterNow();
		if (!contact || findObstacle(contact)) return;
		if ((await getLastInRange(tx, id)) === seenOn) return;
		// The expiry is rounded too, or it would give the exact time away.
		const seenAt = lifetime.now() - Math.floor(platform.clock.wall() - seenOn);
		await putLastInRange(tx, { id, seenOn, expiresAt: seenAt + keptFor });
	}

	// No timer is needed: a neighbour that stays changes its ID every quarter of an hour.
	core.onStop(
		mesh.neighbours.watch((neighbours) => {
			const before = inRange;
			const isNewQuarter = notedFor !== quarterNow();
			notedFor = quarterNow();
			inRange = neighbours.flatMap(({ channels }) =>
				channels.map(subjectOfChannel),
			);
			for (const id of new Set([...before, ...inRange]))
				if (isNewQuarter || before.includes(id) !== inRange.includes(id))
					storage.background("last in range", (tx) => note(tx, id));
		}),
	);
	keepDeadline(core, { table: "last_in_range" });
}
