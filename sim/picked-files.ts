import { bytesToHex } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import type { Handset } from "./world";

/** A flat colour, encoded by libwebp 1.2.4. Small enough to be its own blur. */
export const LOSSY_16_BY_12 = base64.decode(
	"UklGRjgAAABXRUJQVlA4ICwAAACQAQCdASoQAAwAAgA0JaACdLoAA5gA/u8pR8TxdvIb/6MP/xpH/GkfDmAAAA==",
);

/** Puts a file where a picker would offer it, in place of the last one, and gives its address. */
export function pickFile(
	{ device, phone }: Handset,
	bytes: Uint8Array,
): string {
	const uri = `picked:${bytesToHex(phone.crypto.random(4))}`;
	device.disk.outside.clear();
	device.disk.outside.set(uri, bytes);
	return uri;
}

export function pickPhoto(handset: Handset): {
	uri: string;
	blur: Uint8Array;
	width: number;
	height: number;
} {
	const uri = pickFile(handset, LOSSY_16_BY_12);
	return { uri, blur: LOSSY_16_BY_12, width: 16, height: 12 };
}
