import { hexToBytes } from "@noble/ciphers/utils.js";
import { randomId } from "@/src/protocol/ids";
import type { Manifest, Piece } from "@/src/protocol/transfer";
import {
	hasPiece,
	PIECE_BYTES,
	type PieceSet,
	pieceIndexes,
	pieceLength,
} from "@/src/rules/transfers";
import type { Transaction } from "@/src/stores/transaction";
import { insertTransfer, type Transfer } from "@/src/stores/transfers";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "../core";

export type OwnFile = Pick<Transfer, "id" | "sizeBytes" | "sha256">;

export function manifestOf({ sizeBytes, sha256 }: OwnFile): Manifest {
	return { sizeBytes, sha256: hexToBytes(sha256) };
}

/**
 * Copies in what a picker or recorder produced, lets `rewrite` change the copy, then runs the
 * transaction in which `hold` writes the row that refers to it. If anything fails, the copy is removed.
 */
export async function importOwnFile<Result>(
	core: Core,
	uri: string,
	hold: (tx: Transaction, file: OwnFile) => Promise<Result>,
	rewrite?: (name: string) => Promise<void>,
): Promise<Result> {
	const { files } = core.platform;
	const id = randomId(core.crypto);
	try {
		await files.adopt(uri, id).catch(() => {
			throw new Refusal("fileNotCopied");
		});
		await rewrite?.(id);
		const sizeBytes = await files.size(id);
		if (!sizeBytes) throw new Refusal("fileEmpty");
		const file = { id, sizeBytes, sha256: await files.sha256(id) };
		return await core.storage.transact(async (tx) => {
			await insertTransfer(tx, file);
			return hold(tx, file);
		});
	} catch (error) {
		await files.remove(id);
		throw error;
	}
}

/** Reads a stored file's pieces, except those that the receiver `has`. */
export async function readPieces(
	core: Core,
	{ id, sizeBytes }: Pick<OwnFile, "id" | "sizeBytes">,
	serial: number,
	has: PieceSet = 0,
): Promise<Piece[]> {
	const missing = pieceIndexes(sizeBytes).filter(
		(index) => !hasPiece(has, index),
	);
	if (missing.length === 0) return [];
	const whole = await core.platform.files.read(id, 0, sizeBytes);
	return missing.map((index) => {
		const start = index * PIECE_BYTES;
		const end = start + pieceLength(sizeBytes, index);
		return { serial, index, bytes: whole.subarray(start, end) };
	});
}
