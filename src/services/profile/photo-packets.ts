import { createView } from "@noble/ciphers/utils.js";
import { PHOTO_PACKET_LIFETIME, type PhotoOffer } from "@/src/rules/profile";
import { type Delivery, PATIENTLY } from "../sending";

/** A photo is wanted only while its viewer waits for it, so its packets expire quickly. */
export const BRIEFLY: Delivery = {
	...PATIENTLY,
	lifetime: PHOTO_PACKET_LIFETIME,
};

/**
 * Tells one photo's pieces from another's. It comes from the hash, as a
 * counter would reveal how many photos there have been.
 */
export function serialOf({ sha256 }: PhotoOffer): number {
	return createView(sha256).getUint32(0);
}
