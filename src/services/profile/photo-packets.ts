import { createView } from "@noble/ciphers/utils.js";
import { PHOTO_PACKET_LIFETIME, type PhotoOffer } from "@/src/rules/profile";
import { type Delivery, PATIENTLY } from "../sending";

/** Someone is looking at the screen, so nothing about a photo is worth carrying for long. */
export const BRIEFLY: Delivery = {
	...PATIENTLY,
	lifetime: PHOTO_PACKET_LIFETIME,
};

/** Keeps an old photo's late pieces out of a new one, with no count that would betray photos never shown. */
export function serialOf({ sha256 }: PhotoOffer): number {
	return createView(sha256).getUint32(0);
}
