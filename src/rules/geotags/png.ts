import { createView, utf8ToBytes } from "@noble/ciphers/utils.js";
import crc32 from "crc-32";
import { hasTextAt, textOf } from "./bytes";
import { scrubXmp, wipeNote } from "./text-tags";
import { scrubTiff } from "./tiff";

const SIGNATURE_BYTES = 8;
/** Chunks that say how to draw the picture. A capital first letter marks the essential ones. */
const KEPT =
	/^([A-Z]|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|mDCV|cLLI|sBIT|bKGD|pHYs|acTL|fcTL|fdAT)/;
// untranslated: bytes in a file
const PLAIN_XMP = "XML:com.adobe.xmp\0\0\0\0\0";
/** Tags that are compressed or in hex count as holding a position. */
const UNREADABLE_TAGS = /^(Raw profile type (?!ic[cm])|XML:com\.adobe\.xmp)/;
/** By its capitals, a private chunk that every reader skips. */
// untranslated: bytes in a file
const WIPED = "wiPe";

/** `chunk` is a name followed by its data. */
function scrubChunk(name: string, chunk: Uint8Array): boolean {
	const data = chunk.subarray(name.length);
	if (/exif/i.test(name)) return scrubTiff(data);
	if (hasTextAt(data, PLAIN_XMP))
		return scrubXmp(data.subarray(PLAIN_XMP.length));
	const unreadable = UNREADABLE_TAGS.test(textOf(data.subarray(0, 32)));
	chunk.set(utf8ToBytes(WIPED));
	return wipeNote(data) || unreadable;
}

export function scrubPng(file: Uint8Array): boolean {
	const view = createView(file);
	let found = false;
	let at = SIGNATURE_BYTES;
	for (let name = ""; name !== "IEND"; ) {
		const end = at + 8 + view.getUint32(at);
		const chunk = file.subarray(at + 4, end);
		name = textOf(chunk.subarray(0, 4));
		if (!KEPT.test(name)) {
			found = scrubChunk(name, chunk) || found;
			view.setInt32(end, crc32.buf(chunk));
		}
		at = end + 4;
	}
	return wipeNote(file.subarray(at)) || found;
}
