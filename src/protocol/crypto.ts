import { concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import type { KeyPair } from "@/src/platform/sodium";
import type { Platform } from "@/src/platform/types";

export const KEY_BYTES = 32;
export const SIGNATURE_BYTES = 64;
export const NONCE_BYTES = 24;
export const MAC_BYTES = 16;
export const SEAL_OVERHEAD = KEY_BYTES + MAC_BYTES;
const SHORTEST_HASH = 16;

/**
 * Every hash, signature and cipher takes a label that names its one purpose.
 * Bad input gives null or false.
 */
export interface Crypto {
	random(length: number): Uint8Array;
	/** BLAKE2b, keyed unless `key` is null. The parts must split in only one way. */
	hash(
		label: string,
		length: number,
		key: Uint8Array | null,
		...parts: Uint8Array[]
	): Uint8Array;
	/** `hash` of one message under many keys, 16 bytes each, with the message built once. */
	hasher(
		label: string,
		...parts: Uint8Array[]
	): (key: Uint8Array) => Uint8Array;
	signingKeys(seed: Uint8Array): KeyPair;
	sign(label: string, message: Uint8Array, privateKey: Uint8Array): Uint8Array;
	verify(
		label: string,
		message: Uint8Array,
		signature: Uint8Array,
		publicKey: Uint8Array,
	): boolean;
	/** With an identity's seed, the pair that opens what was sealed to `sealingKeyOf` that identity. */
	sealingKeys(seed: Uint8Array): KeyPair;
	sealingKeyOf(signingKey: Uint8Array): Uint8Array | null;
	seal(message: Uint8Array, publicKey: Uint8Array): Uint8Array | null;
	unseal(ciphertext: Uint8Array, keys: KeyPair): Uint8Array | null;
	encrypt(
		label: string,
		message: Uint8Array,
		nonce: Uint8Array,
		key: Uint8Array,
	): Uint8Array;
	decrypt(
		label: string,
		ciphertext: Uint8Array,
		nonce: Uint8Array,
		key: Uint8Array,
	): Uint8Array | null;
}

const encodedLabels = new Map<string, Uint8Array>();

function labelled(label: string, parts: Uint8Array[]): Uint8Array {
	let prefix = encodedLabels.get(label);
	if (!prefix) {
		prefix = utf8ToBytes(`nearby/1/${label}\0`);
		encodedLabels.set(label, prefix);
	}
	return concatBytes(prefix, ...parts);
}

function orNull<Value>(attempt: () => Value): Value | null {
	try {
		return attempt();
	} catch {
		return null;
	}
}

export function createCrypto({
	sodium,
	randomBytes,
}: Pick<Platform, "sodium" | "randomBytes">): Crypto {
	return {
		random: randomBytes,
		hash(label, length, key, ...parts) {
			const digest = sodium.crypto_generichash(
				Math.max(length, SHORTEST_HASH),
				labelled(label, parts),
				key,
			);
			return length < SHORTEST_HASH ? digest.slice(0, length) : digest;
		},
		hasher(label, ...parts) {
			const message = labelled(label, parts);
			return (key) => sodium.crypto_generichash(SHORTEST_HASH, message, key);
		},
		signingKeys: (seed) => sodium.crypto_sign_seed_keypair(seed),
		sign: (label, message, privateKey) =>
			sodium.crypto_sign_detached(labelled(label, [message]), privateKey),
		verify: (label, message, signature, publicKey) =>
			signature.length === SIGNATURE_BYTES &&
			publicKey.length === KEY_BYTES &&
			sodium.crypto_sign_verify_detached(
				signature,
				labelled(label, [message]),
				publicKey,
			),
		sealingKeys: (seed) => sodium.crypto_box_seed_keypair(seed),
		sealingKeyOf: (signingKey) =>
			signingKey.length === KEY_BYTES
				? orNull(() => sodium.crypto_sign_ed25519_pk_to_curve25519(signingKey))
				: null,
		seal: (message, publicKey) =>
			publicKey.length === KEY_BYTES
				? orNull(() => sodium.crypto_box_seal(message, publicKey))
				: null,
		unseal: (ciphertext, { publicKey, privateKey }) =>
			ciphertext.length > SEAL_OVERHEAD
				? orNull(() =>
						sodium.crypto_box_seal_open(ciphertext, publicKey, privateKey),
					)
				: null,
		encrypt: (label, message, nonce, key) =>
			sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
				message,
				`nearby/1/${label}`,
				null,
				nonce,
				key,
			),
		decrypt: (label, ciphertext, nonce, key) =>
			ciphertext.length > MAC_BYTES && nonce.length === NONCE_BYTES
				? orNull(() =>
						sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
							null,
							ciphertext,
							`nearby/1/${label}`,
							nonce,
							key,
						),
					)
				: null,
	};
}
