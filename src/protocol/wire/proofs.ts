import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import type { Crypto } from "@/src/protocol/crypto";
import type { FieldReader } from "./fields";

const SALT_BYTES = 4;

/**
 * A phone lists a short hint for each of its keys, and then a full proof for each of
 * those that the neighbour hinted at too. Both are filled up to one of their `counts`,
 * which hides how many contacts a phone has, and whether the neighbour is one.
 */
const LISTS = {
	hints: { label: "link-hint", bytes: 3, counts: [32, 128, 256, 512, 1024] },
	proofs: { label: "link-proof", bytes: 8, counts: [4, 16, 64] },
};

export type ListKind = keyof typeof LISTS;

export interface Proofs {
	/** Fresh for each list, so that comparing two lists does not show which entries are real. */
	salt: Uint8Array;
	entries: Uint8Array;
}

export interface Challenges {
	prover: Uint8Array;
	verifier: Uint8Array;
}

function entryMaker(
	crypto: Crypto,
	{ prover, verifier }: Challenges,
	salt: Uint8Array,
	kind: ListKind,
): (key: Uint8Array) => string {
	const { label, bytes } = LISTS[kind];
	const hashUnder = crypto.hasher(label, prover, verifier, salt);
	return (key) => bytesToHex(hashUnder(key).subarray(0, bytes));
}

function split(entries: Uint8Array, kind: ListKind): string[] {
	const entry = new RegExp(`.{${2 * LISTS[kind].bytes}}`, "g");
	return bytesToHex(entries).match(entry) ?? [];
}

export function makeProofs(
	crypto: Crypto,
	challenges: Challenges,
	keys: readonly Uint8Array[],
	kind: ListKind,
): Proofs {
	const { bytes, counts } = LISTS[kind];
	const count =
		counts.find((size) => size >= keys.length) ?? Math.max(...counts);
	const salt = crypto.random(SALT_BYTES);
	const real = keys
		.slice(0, count)
		.map(entryMaker(crypto, challenges, salt, kind));
	const missing = count - real.length;
	const filling =
		missing > 0 ? split(crypto.random(missing * bytes), kind) : [];
	// Sorting values that look random shuffles them.
	return { salt, entries: hexToBytes([...real, ...filling].sort().join("")) };
}

/** Gives a test of whether the list has a key's entry. */
export function checkProofs(
	crypto: Crypto,
	challenges: Challenges,
	{ salt, entries }: Proofs,
	kind: ListKind,
): (key: Uint8Array) => boolean {
	const listed = new Set(split(entries, kind));
	const entryOf = entryMaker(crypto, challenges, salt, kind);
	return (key) => listed.has(entryOf(key));
}

export function readProofs(fields: FieldReader, kind: ListKind): Proofs {
	const { bytes, counts } = LISTS[kind];
	const salt = fields.bytes(SALT_BYTES);
	fields.require(counts.includes(fields.left / bytes));
	return { salt, entries: fields.bytes(fields.left) };
}
