import { createView } from "@noble/ciphers/utils.js";

/** An avatar is 32 bits, and every value draws one. Takes the first four bytes. */
export function avatarFrom(bytes: Uint8Array): number {
	return createView(bytes).getUint32(0);
}
