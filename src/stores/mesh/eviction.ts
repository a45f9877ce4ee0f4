import { gradeOf, type PacketId } from "@/src/protocol/wire/packet";
import type { Reader } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import { chargeFor } from "./charge";
import { SHELF_OF, Shelf } from "./shelves";
import { LIMIT } from "./sql";

/** Bytes of one shelf. */
interface Shares {
	/** A link that has brought more loses its own packets first. */
	link: number;
	/** What contacts have brought goes last, up to this much. */
	contacts: number;
}

export interface StoreLimits {
	bytes: number;
	/** Files push out nothing else, so without room of their own a full store would pass none on. */
	leftForFiles: number;
	/** SOS never take more than this, and nothing else pushes them out. */
	sos: number;
	/** Posts past this go before any text. */
	posts: number;
	shares: Record<Shelf, Shares>;
}

interface Use {
	shelf: Shelf;
	bytes: number;
	fromContacts: number;
}

interface Evictable {
	seq: number;
	id: PacketId;
	charge: number;
}

/** One way to choose up to `count` packets, oldest first. */
type Choice = (db: Reader, count: number) => Promise<Evictable[]>;

function oldest(
	shelf: Shelf,
	column: "source" | "from_contact",
	value: PeerId | 0 | 1,
): Choice {
	return (db, count) =>
		db.all(
			`SELECT seq, id, charge FROM relay_packets
			WHERE shelf = ? AND ${column} = ? AND source IS NOT NULL ORDER BY seq ${LIMIT}`,
			shelf,
			value,
			count,
		);
}

/** From the link that is furthest past its share or, if one is named, only from that. */
function pastShare(
	shelf: Shelf,
	{ link }: Shares,
	only: PeerId | null,
): Choice {
	return async (db, count) => {
		const greedy = await db.get<{ source: PeerId }>(
			`SELECT source FROM carried_sources INDEXED BY carried_sources_by_bytes
			WHERE shelf = ? AND bytes > ? AND source = coalesce(?, source) ORDER BY bytes DESC LIMIT 1`,
			shelf,
			link,
			only,
		);
		return greedy ? oldest(shelf, "source", greedy.source)(db, count) : [];
	};
}

function unreserved(
	{ shelf, fromContacts }: Use,
	{ contacts }: Shares,
): Choice {
	return async (db, count) => {
		const strangers = await oldest(shelf, "from_contact", 0)(db, count);
		if (fromContacts <= contacts) return strangers;
		const others = await oldest(shelf, "from_contact", 1)(db, count);
		return [...strangers, ...others].sort((a, b) => a.seq - b.seq);
	};
}

/** How many bytes must go now that a packet has come, and where to look for them, in order. */
function planEviction(
	limits: StoreLimits,
	uses: Use[],
	shelf: Shelf,
	source: PeerId,
): { excess: number; choices: Choice[] } {
	const useOf = (wanted: Shelf): Use =>
		uses[wanted] ?? { shelf: wanted, bytes: 0, fromContacts: 0 };
	const from = (crowded: Shelf): Choice[] => [
		pastShare(crowded, limits.shares[crowded], null),
		unreserved(useOf(crowded), limits.shares[crowded]),
	];
	const excess = uses.reduce((sum, { bytes }) => sum + bytes, -limits.bytes);
	if (shelf === Shelf.files)
		return {
			excess,
			choices: [...from(shelf), oldest(shelf, "from_contact", 1)],
		};

	const excessOfSos = useOf(Shelf.sos).bytes - limits.sos;
	if (shelf === Shelf.sos && excessOfSos > 0)
		return { excess: Math.max(excessOfSos, excess), choices: from(shelf) };

	const postsOrTexts = from(
		useOf(Shelf.posts).bytes > limits.posts ? Shelf.posts : Shelf.texts,
	);
	const inFilesRoom = excess - useOf(Shelf.files).bytes + limits.leftForFiles;
	if (inFilesRoom > 0)
		return { excess: Math.max(inFilesRoom, excess), choices: postsOrTexts };
	const own = pastShare(shelf, limits.shares[shelf], source);
	return { excess, choices: [own, ...from(Shelf.files), ...postsOrTexts] };
}

/** The carried packets that must go to make room for one that has just been stored. */
export async function chooseEvicted(
	db: Reader,
	limits: StoreLimits,
	{ id, source }: { id: PacketId; source: PeerId },
): Promise<PacketId[]> {
	const uses = await db.all<Use>(
		"SELECT shelf, bytes, from_contacts AS fromContacts FROM carried_totals ORDER BY shelf",
	);
	const plan = planEviction(limits, uses, SHELF_OF[gradeOf(id)], source);
	const evicted = new Set<PacketId>();
	let { excess } = plan;
	for (const choose of plan.choices) {
		if (excess <= 0) break;
		const most = evicted.size + Math.ceil(excess / chargeFor(0));
		for (const packet of await choose(db, most)) {
			if (excess <= 0 || evicted.has(packet.id)) continue;
			evicted.add(packet.id);
			excess -= packet.charge;
		}
	}
	return [...evicted];
}
