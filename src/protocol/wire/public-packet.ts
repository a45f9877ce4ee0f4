import { concatBytes } from "@noble/ciphers/utils.js";
import type { KeyPair } from "@/src/platform/sodium";
import { type Crypto, KEY_BYTES, SIGNATURE_BYTES } from "@/src/protocol/crypto";
import { type Handling, SALT_BYTES, typeByte } from "./packet";

const LABEL = "public-packet";

export function signPublic(
	crypto: Crypto,
	payload: Uint8Array,
	author: KeyPair,
	{ variant, store, relay }: Omit<Handling, "kind">,
): Uint8Array {
	const signed = concatBytes(
		typeByte({ kind: "public", variant, store, relay }),
		author.publicKey,
		crypto.random(SALT_BYTES),
		payload,
	);
	return concatBytes(signed, crypto.sign(LABEL, signed, author.privateKey));
}

export function openPublic(
	crypto: Crypto,
	content: Uint8Array,
): { author: Uint8Array; payload: Uint8Array } | null {
	const signed = content.subarray(0, -SIGNATURE_BYTES);
	const author = signed.slice(1, 1 + KEY_BYTES);
	return crypto.verify(LABEL, signed, content.slice(signed.length), author)
		? { author, payload: signed.slice(1 + KEY_BYTES + SALT_BYTES) }
		: null;
}
