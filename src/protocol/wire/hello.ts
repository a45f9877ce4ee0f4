import type { FieldReader } from "./fields";

export const CHALLENGE_BYTES = 16;
const MAX_ADDED_BYTES = 255;

/** Every wire version from `oldest` to `newest`. */
export interface Versions {
	oldest: number;
	newest: number;
}

/** People with no internet cannot update together, so `oldest` never rises. */
export const WIRE_VERSIONS: Versions = { oldest: 2, newest: 2 };

/** Sent before a version is agreed, so it has the same form in all of them. */
export interface Hello {
	versions: Versions;
	challenge: Uint8Array;
}

/** The newest version that both phones speak, or null if there is none. */
export function agreeOnVersion(theirs: Versions): number | null {
	const newest = Math.min(WIRE_VERSIONS.newest, theirs.newest);
	return newest >= Math.max(WIRE_VERSIONS.oldest, theirs.oldest)
		? newest
		: null;
}

export function helloFields({ versions, challenge }: Hello): Uint8Array[] {
	const { oldest, newest } = versions;
	const fields = [Uint8Array.of(oldest), challenge];
	return newest === oldest ? fields : [...fields, Uint8Array.of(newest)];
}

/** Skips whatever a later release has put at the end. */
export function readHello(fields: FieldReader): Hello {
	const oldest = fields.uint(1);
	const challenge = fields.bytes(CHALLENGE_BYTES);
	const newest = fields.left > 0 ? fields.uint(1) : oldest;
	fields.require(oldest <= newest);
	fields.bytes(Math.min(fields.left, MAX_ADDED_BYTES));
	return { versions: { oldest, newest }, challenge };
}
