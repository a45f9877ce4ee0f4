import type { BundleName } from "@/src/protocol/wire/bundles";
import type { PacketId } from "@/src/protocol/wire/packet";
import { type PieceSet, withPiece } from "@/src/rules/transfers";
import type { Reader } from "@/src/stores/transaction";

interface HeldPiece {
	id: PacketId;
	index: number;
	hops: number;
}

/** Those of a bundle's pieces that the relay store has, in order. Of two sealings, the later. */
export function heldPieces(
	db: Reader,
	name: BundleName,
	among: PieceSet,
): Promise<HeldPiece[]> {
	return db.all(
		`SELECT id, piece AS "index", hops, max(seq) FROM relay_packets
		WHERE bundle = ? AND (? >> piece) & 1 GROUP BY piece ORDER BY piece`,
		name,
		among,
	);
}

export function setOf(pieces: HeldPiece[]): PieceSet {
	return pieces.reduce((set, { index }) => withPiece(set, index), 0);
}
