import { hex } from "@scure/base";
import { NONCE_BYTES } from "@/src/protocol/crypto";
import { type Check, expectStep, step } from "./steps";

// The first four are test 2 of RFC 8032. The rest are what libsodium and
// OpenSSL give for the same seed and message on a computer.
const SEED = "4ccd089b28ff96da9db6c346ec114e0f5b8a319f35aba624da8cf6ed4fb8a6fb";
const MESSAGE = "72";
const SIGNING_KEY =
	"3d4017c3e843895a92b70aa74d1b7ebc9c982ccf2ec4968cc0cd55f12af4660c";
const SIGNATURE =
	"92a009a9f0d4cab8720e820b5f642540a2b27b5416503f8fb3762223ebdb69da085ac1e43e15996e458f3613d0f11d8c387b2eaeb4302aeeb00d291612bb0c00";
const SEALING_KEY =
	"25c704c594b88afc00a76b69d1ed2b984d7e22550f3ed0802d04fbcd07d38d47";
const SEALED =
	"63aaa4f6d942583b7a64673f8ab1301ab593e67ae4ae0b4cbc6b08132f5b712fede14764547a64a4bdb2abd3d71426d22c";
const ENCRYPTED = "6d85f3872a5d112ef4bcbe6f0172927c9c";
const BLAKE2B = "2d4e1f50c09a9d7adce7355ef7fdd27a";
const KEYED_BLAKE2B = "359b84d1956266ecc8dcf5da4ff8ea80";
const SHA256 =
	"454349e422f05297191ead13e21d3db520e5abef52055e4964b82fb213f593a1";

/** Calls libsodium directly, as `createCrypto` would hide why a call failed. */
export const checkCryptography: Check = async ({ platform }) => {
	const { sodium, sha256, randomBytes } = platform;
	const seed = hex.decode(SEED);
	// The engine passes views into packets, and a binding may ignore where a view starts.
	const message = hex.decode(`00${MESSAGE}00`).subarray(1, 2);
	const nonce = seed.subarray(0, NONCE_BYTES);
	const signing = await step("crypto_sign_seed_keypair", () =>
		sodium.crypto_sign_seed_keypair(seed),
	);
	const sealing = await step("crypto_box_seed_keypair", () =>
		sodium.crypto_box_seed_keypair(seed),
	);
	const verify = (signed: Uint8Array): boolean =>
		sodium.crypto_sign_verify_detached(
			hex.decode(SIGNATURE),
			signed,
			signing.publicKey,
		);
	const unseal = (sealed: Uint8Array): Uint8Array =>
		sodium.crypto_box_seal_open(sealed, sealing.publicKey, sealing.privateKey);

	await expectStep(
		"crypto_sign_seed_keypair",
		SIGNING_KEY,
		() => signing.publicKey,
	);
	await expectStep("crypto_sign_detached", SIGNATURE, () =>
		sodium.crypto_sign_detached(message, signing.privateKey),
	);
	await expectStep("crypto_sign_verify_detached", [true, false], () =>
		[message, seed].map(verify),
	);
	await expectStep("crypto_sign_ed25519_pk_to_curve25519", SEALING_KEY, () =>
		sodium.crypto_sign_ed25519_pk_to_curve25519(signing.publicKey),
	);
	await expectStep(
		"crypto_box_seed_keypair",
		SEALING_KEY,
		() => sealing.publicKey,
	);
	await expectStep("crypto_box_seal_open", MESSAGE, () =>
		unseal(hex.decode(SEALED)),
	);
	await expectStep("crypto_box_seal", MESSAGE, () =>
		unseal(sodium.crypto_box_seal(message, sealing.publicKey)),
	);
	await expectStep("xchacha20poly1305 encrypt", ENCRYPTED, () =>
		sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
			message,
			"label",
			null,
			nonce,
			seed,
		),
	);
	await expectStep("xchacha20poly1305 decrypt", MESSAGE, () =>
		sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
			null,
			hex.decode(ENCRYPTED),
			"label",
			nonce,
			seed,
		),
	);
	await expectStep("crypto_generichash", [BLAKE2B, KEYED_BLAKE2B], () =>
		[null, seed].map((key) => sodium.crypto_generichash(16, message, key)),
	);
	await expectStep("sha256", SHA256, () => sha256(message));
	await expectStep(
		"different draws of random bytes",
		2,
		() =>
			new Set([16, 16].map((length) => hex.encode(randomBytes(length)))).size,
	);
	return "passed";
};
