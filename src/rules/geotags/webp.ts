import { webpChunks } from "../picture";
import { scrubXmp, wipeNote } from "./text-tags";
import { scrubTiff } from "./tiff";

/** Chunks that say how to draw the picture. */
const KEPT = /VP8|ALPH|ANIM|ANMF|ICCP/;

function scrubChunk([name, data]: [string, Uint8Array]): boolean {
	if (name === "EXIF") return scrubTiff(data);
	if (name === "XMP ") return scrubXmp(data);
	return !KEPT.test(name) && wipeNote(data);
}

export function scrubWebp(file: Uint8Array): boolean {
	const chunks = webpChunks(file);
	const [, last] = chunks.at(-1) ?? [];
	const end = last ? last.byteOffset - file.byteOffset + last.length : 0;
	// One byte may be padding. Any more could be tags that were not read.
	if (file.length - end > 1) throw new RangeError("A WebP chunk is cut short");
	return chunks.map(scrubChunk).includes(true);
}
