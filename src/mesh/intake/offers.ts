import type { Offer, Receipt } from "@/src/protocol/wire/messages";
import {
	gradeOf,
	isBulkGrade,
	type PacketId,
} from "@/src/protocol/wire/packet";
import { findPacket, heldAmong } from "@/src/stores/mesh/relay-packets";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Link } from "../links/link";
import type { Outbox } from "../outbox";
import type { Relay } from "../relay";
import { giveReceipts } from "../relay/settlement";

function byId<Row extends { id: PacketId }>(rows: Row[]): Map<PacketId, Row> {
	return new Map(rows.map((row) => [row.id, row]));
}

/** Deals with the packets that a neighbour holds and this phone already knows. Returns the rest. */
export async function siftKnown(
	{ forwarding, settlement }: Relay,
	outbox: Outbox,
	tx: Transaction,
	link: Link,
	offers: Offer[],
): Promise<Offer[]> {
	const offered = byId(offers);
	const ids = [...offered.keys()];
	const held = byId(await heldAmong(tx, ids));
	const settled = byId(
		held.size < ids.length ? await settlement.among(tx, ids) : [],
	);
	const unknown: Offer[] = [];
	const receipts: Receipt[] = [];
	const taken: PacketId[] = [];

	for (const offer of offered.values()) {
		const { id } = offer;
		const mine = held.get(id);
		const secret = settled.get(id)?.secret;
		if (mine) {
			if (mine.source === null) await outbox.taken(tx, id);
			if (offer.hops === 0) taken.push(id);
			// A shorter way here leaves the packet more hops for going on.
			const hops = Math.min(mine.hops, offer.hops + 1);
			if (!mine.spread || hops < mine.hops)
				await forwarding.spread(tx, { id, hops }, link);
		} else if (secret) receipts.push({ id, secret });
		else if (!settled.has(id)) unknown.push(offer);
	}
	tx.afterCommit(() => {
		giveReceipts(link, receipts);
		if (taken.length > 0) void link.say({ type: "taken", ids: taken });
	});
	return unknown;
}

export async function answerWant(
	{ feeder }: Relay,
	outbox: Outbox,
	db: Reader,
	link: Link,
	ids: PacketId[],
): Promise<void> {
	const held = byId(await heldAmong(db, ids));
	const gone: PacketId[] = [];
	for (const id of new Set(ids)) {
		const packet = held.get(id);
		const priority = isBulkGrade(gradeOf(id))
			? Priority.carried
			: Priority.text;
		const served =
			packet?.spread &&
			!(packet.source === null && (await outbox.goesDirectly(db, id, link))) &&
			feeder.serve(link, priority, (reader) => findPacket(reader, id));
		if (!served) gone.push(id);
	}
	if (gone.length > 0) void link.say({ type: "gone", ids: gone });
}
