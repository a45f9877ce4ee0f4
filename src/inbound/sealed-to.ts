import { equalBytes } from "@noble/ciphers/utils.js";
import type { Arrival } from "@/src/mesh/types";
import type { Core } from "@/src/services/core";

/** Which of this phone's keys opened a sealed packet. Null for any other packet. */
export function sealedTo(
	{ crypto, signing }: Core,
	{ origin }: Arrival,
): "identityKey" | "waveKey" | null {
	const identity = crypto.sealingKeyOf(signing.publicKey);
	if (origin.kind !== "sealed" || !identity) return null;
	return equalBytes(origin.publicKey, identity) ? "identityKey" : "waveKey";
}
