import { bytesToHex } from "@noble/ciphers/utils.js";
import { v4 as uuid } from "uuid";
import type { Crypto } from "./crypto";

export const ID_BYTES = 16;
export const DISCOVERY_ID_BYTES = 8;
/** As base64, the eight characters of name that fit an iPhone's advert. */
export const ADVERT_HINT_BYTES = 6;

/** The start of a discovery ID, which tells adverts apart while their addresses change. */
export function advertHint(discoveryId: Uint8Array): Uint8Array {
	return discoveryId.slice(0, ADVERT_HINT_BYTES);
}

export function randomId(crypto: Crypto): string {
	return uuid({ random: crypto.random(ID_BYTES) });
}

/** An ID that whoever knows the key and the parts works out alike. */
export function derivedId(
	crypto: Crypto,
	label: string,
	key: Uint8Array | null,
	...parts: Uint8Array[]
): string {
	return bytesToHex(crypto.hash(label, ID_BYTES, key, ...parts));
}
