import type { FieldReader } from "./fields";
import { MAX_HOPS } from "./packet";

/**
 * One byte for each relay in turn: its own name for the link to take. A path
 * names no phone, and means nothing once one of its links is down.
 */
export type Path = readonly number[];

const MAX_TURNS = MAX_HOPS - 1;

/** The path as seen from one phone further back. One that is too long to use starts again. */
export function extendPath(turn: number, path: Path): Path {
	return path.length < MAX_TURNS ? [turn, ...path] : [];
}

export function pathField(path: Path = []): Uint8Array {
	return Uint8Array.of(path.length, ...path);
}

export function readPath(fields: FieldReader): Path {
	const turns = fields.uint(1);
	fields.require(turns <= MAX_TURNS);
	return [...fields.bytes(Math.min(turns, MAX_TURNS))];
}
