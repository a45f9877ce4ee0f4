import { concatBytes, createView } from "@noble/ciphers/utils.js";
import { type Crypto, NONCE_BYTES } from "./crypto";

export const SALT_BYTES = 16;

/** One end of one connection. Records open only in the order in which they were sealed. */
export interface StreamCipher {
	/** Sent first, in the clear. */
	salt: Uint8Array;
	seal(record: Uint8Array): Uint8Array;
	open(sealed: Uint8Array, theirSalt: Uint8Array): Uint8Array | null;
}

function nonceOf(salt: Uint8Array, count: number): Uint8Array {
	const nonce = concatBytes(salt, new Uint8Array(NONCE_BYTES - SALT_BYTES));
	createView(nonce).setUint32(NONCE_BYTES - 4, count);
	return nonce;
}

/** Each end draws its own salt, so no nonce repeats even if the other phone offers an old key. */
export function createStreamCipher(
	crypto: Crypto,
	key: Uint8Array,
	end: "listener" | "dialler",
): StreamCipher {
	const other = end === "listener" ? "dialler" : "listener";
	const salt = crypto.random(SALT_BYTES);
	let sealed = 0;
	let opened = 0;
	return {
		salt,
		seal: (record) =>
			crypto.encrypt(`wifi ${end}`, record, nonceOf(salt, sealed++), key),
		open: (record, theirSalt) =>
			crypto.decrypt(
				`wifi ${other}`,
				record,
				nonceOf(theirSalt, opened++),
				key,
			),
	};
}
