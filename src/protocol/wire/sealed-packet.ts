import { concatBytes } from "@noble/ciphers/utils.js";
import type { KeyPair } from "@/src/platform/sodium";
import type { Crypto } from "@/src/protocol/crypto";
import { type Handling, typeByte } from "./packet";
import { pad, unpad } from "./padding";

/** Null when the key is not a usable one. */
export function sealToKey(
	crypto: Crypto,
	payload: Uint8Array,
	publicKey: Uint8Array,
	{ store, relay }: Omit<Handling, "kind">,
): Uint8Array | null {
	// The type byte is repeated inside, where a relay cannot change it.
	const type = typeByte({ kind: "sealed", store, relay });
	const box = crypto.seal(pad(concatBytes(type, payload)), publicKey);
	return box && concatBytes(type, box);
}

export function openSealed(
	crypto: Crypto,
	content: Uint8Array,
	keys: KeyPair,
): Uint8Array | null {
	const padded = crypto.unseal(content.subarray(1), keys);
	const inside = padded && unpad(padded);
	return inside && inside[0] === content[0] ? inside.subarray(1) : null;
}
