import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import type { Crypto } from "@/src/protocol/crypto";

export const PROOF_BYTES = 8;
export const PROOF_SALT_BYTES = 8;
const MAX_PROOFS = 1024;
/** A list is filled up to one of these, which hides how many contacts a phone has. */
export const PROOF_COUNTS = [16, 64, 256, 512, MAX_PROOFS];

export interface Proofs {
	/** Fresh for each list, so that comparing two lists does not show which entries are real. */
	salt: Uint8Array;
	entries: Uint8Array;
}

export interface Challenges {
	prover: Uint8Array;
	verifier: Uint8Array;
}

function proofMaker(
	crypto: Crypto,
	{ prover, verifier }: Challenges,
	salt: Uint8Array,
): (key: Uint8Array) => string {
	const hashUnder = crypto.hasher("link-proof", prover, verifier, salt);
	return (key) => bytesToHex(hashUnder(key).slice(0, PROOF_BYTES));
}

export function makeProofs(
	crypto: Crypto,
	challenges: Challenges,
	keys: readonly Uint8Array[],
): Proofs {
	const salt = crypto.random(PROOF_SALT_BYTES);
	const real = keys
		.slice(0, MAX_PROOFS)
		.map(proofMaker(crypto, challenges, salt));
	const count = PROOF_COUNTS.find((size) => size >= real.length) ?? MAX_PROOFS;
	const missing = count - real.length;
	const filling =
		missing > 0 ? split(crypto.random(missing * PROOF_BYTES)) : [];
	// Sorting values that look random shuffles them.
	return { salt, entries: hexToBytes([...real, ...filling].sort().join("")) };
}

function split(entries: Uint8Array): string[] {
	return bytesToHex(entries).match(/.{16}/g) ?? [];
}

/** Gives a test of whether the list proves a key. */
export function readProofs(
	crypto: Crypto,
	challenges: Challenges,
	{ salt, entries }: Proofs,
): (key: Uint8Array) => boolean {
	const listed = new Set(split(entries));
	const proofOf = proofMaker(crypto, challenges, salt);
	return (key) => listed.has(proofOf(key));
}
