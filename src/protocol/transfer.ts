import { z } from "zod";
import { MESH_FILE_LIMIT, PIECE_BYTES } from "@/src/rules/transfers";
import { bytesField, countField } from "./fields";

const SHA256_BYTES = 32;

/** What a receiver must be told of a file, by a payload that it trusts. */
export interface Manifest {
	sizeBytes: number;
	sha256: Uint8Array;
}

export function manifestFields(largest: number = MESH_FILE_LIMIT): {
	[Field in keyof Manifest]: z.ZodType<Manifest[Field]>;
} {
	return {
		sizeBytes: z.int().positive().max(largest),
		sha256: bytesField(SHA256_BYTES),
	};
}

export interface Piece {
	/** Tells one author's files apart. In a conversation it is the message's sequence number. */
	serial: number;
	index: number;
	bytes: Uint8Array;
}

export const pieceFields = {
	serial: countField,
	index: countField.lt(MESH_FILE_LIMIT / PIECE_BYTES),
	bytes: bytesField(1, PIECE_BYTES),
};

export const pieceSetField = countField.lt(2 ** 32);
