import { HOUR } from "@/src/lib/durations";

/** At or below this a file may cross the mesh; above it, never. */
export const MESH_FILE_LIMIT = 262_144;
export const FILE_LIMIT = 4 * 2 ** 30;
export const PIECE_BYTES = 8192;

/** How long a file may stay unfinished on the mesh, and pieces wait for their manifest. */
export const TRANSFER_TIMEOUT = 72 * HOUR;

/** Free bytes that incoming files may not use, so that a sender cannot fill the disk and block texts. */
export const DISK_RESERVE = 50_000_000;

/** How many files may have pieces stored before their manifest has arrived. */
export const UNANNOUNCED_FILES = { perAuthor: 16, perScope: 48 };

/** One bit a piece. A file on the mesh has at most 32. */
export type PieceSet = number;

export function fitsMesh(sizeBytes: number): boolean {
	return sizeBytes <= MESH_FILE_LIMIT;
}

/** Empty for a file that is too large for the mesh. */
export function pieceIndexes(sizeBytes: number): number[] {
	const length = fitsMesh(sizeBytes) ? Math.ceil(sizeBytes / PIECE_BYTES) : 0;
	return Array.from({ length }, (_, index) => index);
}

export function pieceLength(sizeBytes: number, index: number): number {
	return Math.min(PIECE_BYTES, sizeBytes - index * PIECE_BYTES);
}

export function hasPiece(pieces: PieceSet, index: number): boolean {
	return (pieces & (1 << index)) !== 0;
}

export function withPiece(pieces: PieceSet, index: number): PieceSet {
	return (pieces | (1 << index)) >>> 0;
}

export function bytesIn(pieces: PieceSet, sizeBytes: number): number {
	return pieceIndexes(sizeBytes)
		.filter((index) => hasPiece(pieces, index))
		.reduce((sum, index) => sum + pieceLength(sizeBytes, index), 0);
}
