import type { PacketId } from "@/src/protocol/wire/packet";
import type { Reader } from "@/src/stores/transaction";
import { chargeFor } from "./charge";
import { LIMIT } from "./sql";

interface Shares {
	bytes: number;
	linkShare: number;
	contactsShare: number;
}

interface Evictable {
	seq: number;
	id: PacketId;
	charge: number;
}

function oldest(
	db: Reader,
	column: "source" | "from_contact",
	value: string | number,
	count: number,
): Promise<Evictable[]> {
	return db.all(
		`SELECT seq, id, charge FROM relay_packets
		WHERE ${column} = ? AND source IS NOT NULL ORDER BY seq ${LIMIT}`,
		value,
		count,
	);
}

async function candidates(
	db: Reader,
	shares: Shares,
	fromContacts: number,
	count: number,
): Promise<Evictable[]> {
	const greediest = await db.get<{ source: string }>(
		"SELECT source FROM carried_sources WHERE bytes > ? ORDER BY bytes DESC LIMIT 1",
		shares.linkShare,
	);
	if (greediest) return oldest(db, "source", greediest.source, count);
	const strangers = await oldest(db, "from_contact", 0, count);
	if (fromContacts <= shares.contactsShare) return strangers;
	const contacts = await oldest(db, "from_contact", 1, count);
	return [...strangers, ...contacts].sort((a, b) => a.seq - b.seq);
}

/** The carried packets that must go for the store to be within its size. */
export async function chooseEvicted(
	db: Reader,
	shares: Shares,
): Promise<PacketId[]> {
	const totals = await db.get<{ bytes: number; fromContacts: number }>(
		"SELECT sum(bytes) AS bytes, sum(bytes * from_contact) AS fromContacts FROM carried_totals",
	);
	if (!totals || totals.bytes <= shares.bytes) return [];
	let excess = totals.bytes - shares.bytes;
	const most = Math.ceil(excess / chargeFor(0));
	const evicted: PacketId[] = [];
	for (const packet of await candidates(
		db,
		shares,
		totals.fromContacts,
		most,
	)) {
		if (excess > 0) evicted.push(packet.id);
		excess -= packet.charge;
	}
	return evicted;
}
