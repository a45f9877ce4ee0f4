import native from "sodium-native";
import type { KeyPair, Sodium } from "@/src/platform/sodium";

const KEY_BYTES = 32;
const MAC_BYTES = 16;
const SEAL_BYTES = KEY_BYTES + MAC_BYTES;

// Small inputs are copied into Node's buffer pool, as passing native code a small Uint8Array is far slower.
function pooled(bytes: Uint8Array): Buffer {
	return bytes.length > Buffer.poolSize
		? Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
		: Buffer.from(bytes);
}

function output(length: number, fill: (out: Buffer) => unknown): Uint8Array {
	const out = Buffer.allocUnsafe(length);
	if (fill(out) === false) throw new Error("Forged ciphertext");
	return length > Buffer.poolSize
		? new Uint8Array(out.buffer, out.byteOffset, length)
		: new Uint8Array(out);
}

function keyPair(
	privateBytes: number,
	derive: (publicKey: Buffer, privateKey: Buffer, seed: Buffer) => void,
): (seed: Uint8Array) => KeyPair {
	return (seed) => {
		const publicKey = Buffer.allocUnsafe(KEY_BYTES);
		const privateKey = output(privateBytes, (out) =>
			derive(publicKey, out, pooled(seed)),
		);
		return { publicKey: new Uint8Array(publicKey), privateKey };
	};
}

const boxKeys = keyPair(KEY_BYTES, native.crypto_box_seed_keypair);

/** Reusable memory: every buffer that it returns is a view of the same bytes, valid until the next call. */
function scratch(bytes: number): (length: number) => Buffer {
	const whole = Buffer.allocUnsafeSlow(bytes);
	const cuts: Buffer[] = [];
	return (length) => {
		if (length > bytes) return Buffer.allocUnsafe(length);
		cuts[length] ??= whole.subarray(0, length);
		return cuts[length];
	};
}

const [hashInput, hashKey, hashOutput] = [
	scratch(256),
	scratch(64),
	scratch(64),
];

// Reuses its buffers, as it runs once for each key on every packet, and allocating would cost more than hashing.
const hash: Sodium["crypto_generichash"] = (length, message, key) => {
	const input = hashInput(message.length);
	const out = hashOutput(length);
	input.set(message);
	if (key) {
		const secret = hashKey(key.length);
		secret.set(key);
		native.crypto_generichash(out, input, secret);
	} else native.crypto_generichash(out, input);
	return new Uint8Array(out);
};

/** Native libsodium in the shape that phones have. */
export function createSodium(
	randomBytes: (length: number) => Uint8Array,
): Sodium {
	return {
		crypto_sign_seed_keypair: keyPair(
			native.crypto_sign_SECRETKEYBYTES,
			native.crypto_sign_seed_keypair,
		),
		crypto_sign_detached: (message, privateKey) =>
			output(native.crypto_sign_BYTES, (out) =>
				native.crypto_sign_detached(out, pooled(message), pooled(privateKey)),
			),
		crypto_sign_verify_detached: (signature, message, publicKey) =>
			native.crypto_sign_verify_detached(
				pooled(signature),
				pooled(message),
				pooled(publicKey),
			),
		crypto_sign_ed25519_pk_to_curve25519: (publicKey) =>
			output(KEY_BYTES, (out) =>
				native.crypto_sign_ed25519_pk_to_curve25519(out, pooled(publicKey)),
			),
		crypto_box_seed_keypair: boxKeys,
		// libsodium's sealed box, spelled out because its own call cannot be seeded.
		crypto_box_seal(message, publicKey) {
			const sender = boxKeys(randomBytes(KEY_BYTES));
			const nonce = Buffer.allocUnsafe(native.crypto_box_NONCEBYTES);
			native.crypto_generichash(
				nonce,
				Buffer.concat([sender.publicKey, publicKey]),
			);
			return output(SEAL_BYTES + message.length, (out) => {
				out.set(sender.publicKey);
				native.crypto_box_easy(
					out.subarray(KEY_BYTES),
					pooled(message),
					nonce,
					pooled(publicKey),
					pooled(sender.privateKey),
				);
			});
		},
		crypto_box_seal_open: (ciphertext, publicKey, privateKey) =>
			output(ciphertext.length - SEAL_BYTES, (out) =>
				native.crypto_box_seal_open(
					out,
					pooled(ciphertext),
					pooled(publicKey),
					pooled(privateKey),
				),
			),
		crypto_aead_xchacha20poly1305_ietf_encrypt: (
			message,
			extra,
			_,
			nonce,
			key,
		) =>
			output(message.length + MAC_BYTES, (out) =>
				native.crypto_aead_xchacha20poly1305_ietf_encrypt(
					out,
					pooled(message),
					Buffer.from(extra),
					null,
					pooled(nonce),
					pooled(key),
				),
			),
		crypto_aead_xchacha20poly1305_ietf_decrypt: (
			_,
			sealed,
			extra,
			nonce,
			key,
		) =>
			output(sealed.length - MAC_BYTES, (out) =>
				native.crypto_aead_xchacha20poly1305_ietf_decrypt(
					out,
					null,
					pooled(sealed),
					Buffer.from(extra),
					pooled(nonce),
					pooled(key),
				),
			),
		crypto_generichash: hash,
	};
}
