export interface KeyPair {
	publicKey: Uint8Array;
	privateKey: Uint8Array;
}

/**
 * The libsodium calls that phones have, in libsodium-wrappers' own shape.
 * Calls that open something throw on a forgery. Phones do not check input
 * lengths, so only src/protocol/crypto.ts calls these.
 */
export interface Sodium {
	crypto_sign_seed_keypair(seed: Uint8Array): KeyPair;
	crypto_sign_detached(message: Uint8Array, privateKey: Uint8Array): Uint8Array;
	crypto_sign_verify_detached(
		signature: Uint8Array,
		message: Uint8Array,
		publicKey: Uint8Array,
	): boolean;
	crypto_sign_ed25519_pk_to_curve25519(publicKey: Uint8Array): Uint8Array;
	crypto_box_seed_keypair(seed: Uint8Array): KeyPair;
	crypto_box_seal(message: Uint8Array, publicKey: Uint8Array): Uint8Array;
	crypto_box_seal_open(
		ciphertext: Uint8Array,
		publicKey: Uint8Array,
		privateKey: Uint8Array,
	): Uint8Array;
	crypto_aead_xchacha20poly1305_ietf_encrypt(
		message: Uint8Array,
		additionalData: string,
		secretNonce: null,
		nonce: Uint8Array,
		key: Uint8Array,
	): Uint8Array;
	crypto_aead_xchacha20poly1305_ietf_decrypt(
		secretNonce: null,
		ciphertext: Uint8Array,
		additionalData: string,
		nonce: Uint8Array,
		key: Uint8Array,
	): Uint8Array;
	/** BLAKE2b; `length` is 16 to 64. */
	crypto_generichash(
		length: number,
		message: Uint8Array,
		key: Uint8Array | null,
	): Uint8Array;
}
