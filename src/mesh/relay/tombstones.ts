import { HOUR } from "@/src/lib/durations";
import type { Job } from "@/src/lib/scheduler";
import type { Context } from "@/src/mesh/context";
import { RECEIPTS } from "@/src/mesh/limits";
import type { Link } from "@/src/mesh/links/link";
import type { Neighbourhood } from "@/src/mesh/links/neighbourhood";
import type { Channel } from "@/src/mesh/types";
import type { Receipt } from "@/src/protocol/wire/messages";
import { extendPath } from "@/src/protocol/wire/path";
import { type HeldPacket, removePacket } from "@/src/stores/mesh/relay-packets";
import {
	owedStubs,
	type Settled,
	storeSettled,
} from "@/src/stores/mesh/settled-packets";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Forwarding, Way } from "./forwarding";

interface Ending {
	secret: Uint8Array;
	/** Given when this phone is the packet's author or recipient. */
	channel?: Channel;
	/** The way that the receipt came. */
	from?: Way;
}

/** Remembers the packets that this phone is done with, and passes their receipts on. */
export interface Tombstones {
	remember(tx: Transaction, settled: Settled, owed?: boolean): Promise<void>;
	/** Drops a held packet, and tells the neighbours that had it from or gave it to this phone. */
	end(tx: Transaction, held: HeldPacket, ending: Ending): Promise<void>;
}

export function giveReceipts(link: Link, receipts: Receipt[]): void {
	if (receipts.length > 0) void link.say({ type: "receipt", receipts });
}

/** When to forget a receipt. Whole hours, so that forgetting seldom wakes the phone. */
export function receiptExpiry(from: number): number {
	return Math.ceil((from + RECEIPTS.keptFor) / HOUR) * HOUR;
}

export function createTombstones(
	context: Context,
	neighbourhood: Neighbourhood,
	forwarding: Forwarding,
	sweep: Job,
): Tombstones {
	const { lifetime } = context;

	const remember: Tombstones["remember"] = async (tx, settled, owed) => {
		const expiresAt = receiptExpiry(lifetime.now());
		const row = { ...settled, owed: owed ?? false, expiresAt };
		await storeSettled(tx, row, RECEIPTS.kept);
		tx.afterCommit(() => sweep(expiresAt));
	};

	// An author that has given up no longer offers its packet, and asking would give it away.
	neighbourhood.onMet((link) =>
		context.later("giving owed receipts", async (db) => {
			const stubs = await owedStubs(db, RECEIPTS.owed);
			if (stubs.length > 0)
				void link.say({ type: "owed", stubs }, Priority.carried);
		}),
	);

	return {
		remember,
		async end(tx, held, { secret, channel, from }) {
			const { id, hops, source, bundle } = held;
			const upstream = neighbourhood.link(source);
			// Any neighbour may have drawn a piece of a bundle.
			const spread = held.spread || bundle !== null;
			await removePacket(tx, id);
			if (spread || source !== null) {
				const owed =
					hops === 1 && !upstream && !bundle && channel === undefined;
				await remember(tx, { id, secret, channel: channel ?? null }, owed);
			}
			tx.afterCommit(() => {
				const holders = spread
					? neighbourhood.links()
					: new Set([upstream, ...forwarding.sharedWith(id)]);
				forwarding.forget(id);
				const path = from && extendPath(from.link.turn, from.path);
				for (const link of holders)
					if (link && link !== from?.link)
						giveReceipts(link, [{ id, secret, path }]);
			});
		},
	};
}
