import type { PacketId } from "@/src/protocol/wire/packet";
import { editionOf } from "@/src/protocol/wire/public-packet";
import { hasRow } from "@/src/stores/rows";
import type { Reader } from "@/src/stores/transaction";

/** Whether this phone holds a later revision of this public packet. */
export async function isSuperseded(
	db: Reader,
	content: Uint8Array,
): Promise<boolean> {
	const edition = editionOf(content);
	return (
		edition !== null &&
		hasRow(
			db,
			"SELECT 1 FROM relay_packets WHERE series = ? AND revision > ?",
			edition.series,
			edition.revision,
		)
	);
}

/** The carried packets that are earlier revisions of this one. Check its signature first. */
export async function listSupersededBy(
	db: Reader,
	content: Uint8Array,
): Promise<PacketId[]> {
	const edition = editionOf(content);
	if (!edition) return [];
	const rows = await db.all<{ id: PacketId }>(
		"SELECT id FROM relay_packets WHERE series = ? AND revision < ? AND source IS NOT NULL",
		edition.series,
		edition.revision,
	);
	return rows.map(({ id }) => id);
}
