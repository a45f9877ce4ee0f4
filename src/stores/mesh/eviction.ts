import type { PacketId } from "@/src/protocol/wire/packet";
import type { Reader } from "@/src/stores/transaction";

interface Shares {
	bytes: number;
	linkShare: number;
	contactsShare: number;
}

interface Evictable {
	seq: number;
	id: PacketId;
}

function oldest(
	db: Reader,
	column: "source" | "from_contact",
	value: string | number,
): Promise<Evictable | undefined> {
	return db.get(
		`SELECT seq, id FROM relay_packets
		WHERE ${column} = ? AND source IS NOT NULL ORDER BY seq LIMIT 1`,
		value,
	);
}

/** The carried packet that must go next, if the store is over its size. */
export async function nextToEvict(
	db: Reader,
	shares: Shares,
): Promise<Evictable | undefined> {
	const totals = await db.get<{ bytes: number; fromContacts: number }>(
		"SELECT sum(bytes) AS bytes, sum(bytes * from_contact) AS fromContacts FROM carried_totals",
	);
	if (!totals || totals.bytes <= shares.bytes) return undefined;

	const greediest = await db.get<{ source: string }>(
		"SELECT source FROM carried_sources WHERE bytes > ? ORDER BY bytes DESC LIMIT 1",
		shares.linkShare,
	);
	if (greediest) return oldest(db, "source", greediest.source);

	const strangers = await oldest(db, "from_contact", 0);
	if (strangers && totals.fromContacts <= shares.contactsShare)
		return strangers;
	const contacts = await oldest(db, "from_contact", 1);
	return strangers && contacts && strangers.seq < contacts.seq
		? strangers
		: contacts;
}
