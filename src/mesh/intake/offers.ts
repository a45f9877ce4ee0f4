import { giveReceipts } from "@/src/mesh/relay/tombstones";
import type { Offer, Receipt } from "@/src/protocol/wire/messages";
import { gradeOf, type PacketId } from "@/src/protocol/wire/packet";
import { offersOfNote } from "@/src/stores/mesh/offers";
import {
	findPacket,
	heldAmong,
	keepToTheEnd,
} from "@/src/stores/mesh/relay-packets";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Link } from "../links/link";
import type { Outbox } from "../outbox";
import type { Relay } from "../relay";

/** Deals with the packets that a neighbour holds and this phone already knows. Returns the rest. */
export async function siftKnown(
	{ forwarding, keyIndex }: Relay,
	outbox: Outbox,
	tx: Transaction,
	link: Link,
	offers: Offer[],
): Promise<Offer[]> {
	const distinct = new Map(offers.map((offer) => [offer.id, offer]));
	const unknown: Offer[] = [];
	const receipts: Receipt[] = [];
	const taken: PacketId[] = [];

	for (const offer of await offersOfNote(tx, [...distinct.values()])) {
		const { id, heldHops, reach, secret, channel } = offer;
		// Knowing a former contact's packet would let them recognise this phone.
		const settled =
			offer.settled && (channel === null || keyIndex.has(channel));
		if (heldHops !== null) {
			if (heldHops === 0) await outbox.taken(tx, id);
			if (offer.hops === 0) taken.push(id);
			if (offer.passing) await keepToTheEnd(tx, id);
			// A shorter way here leaves the packet more hops for going on.
			const hops = Math.min(heldHops, offer.hops + 1);
			if (!offer.spread || hops < heldHops)
				await forwarding.spread(tx, { id, hops, reach }, link);
		} else if (!settled) unknown.push(offer);
		else if (secret) receipts.push({ id, secret });
	}
	tx.afterCommit(() => {
		giveReceipts(link, receipts);
		if (taken.length > 0) void link.say({ type: "taken", ids: taken });
	});
	return unknown;
}

export async function answerWant(
	{ sendQueue }: Relay,
	outbox: Outbox,
	db: Reader,
	link: Link,
	ids: PacketId[],
): Promise<void> {
	const held = await heldAmong(db, ids);
	const gone: PacketId[] = [];
	for (const id of new Set(ids)) {
		const packet = held.find((each) => each.id === id);
		const served =
			packet?.spread &&
			!(packet.source === null && (await outbox.goesDirectly(db, id, link))) &&
			sendQueue.serve(
				link,
				gradeOf(id),
				(reader) => findPacket(reader, id),
				id,
			);
		if (!served) gone.push(id);
	}
	if (gone.length > 0) void link.say({ type: "gone", ids: gone });
}
