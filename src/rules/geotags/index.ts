// Removes the position from a picture that is sent as a document. Bytes are overwritten
// where they lie, so the pixels and every offset stay as they were.
import { hasTextAt, textOf } from "./bytes";
import { JPEG_START, scrubJpeg, scrubTagSegments, withoutVideo } from "./jpeg";
import { scrubPng } from "./png";
import { isCameraRaw, isTiff, scrubTiff } from "./tiff";
import { scrubWebp } from "./webp";

/** A picture is cleaned in memory, so a larger one is not. */
export const CLEANABLE_BYTES = 48 * 2 ** 20;
const HEAD_BYTES = 16;

/**
 * `removableWithVideo`: a motion photo, which also loses its video.
 * `unremovable`: the file may hold a position, and cannot be cleaned.
 */
export type Geotag =
	"none" | "removable" | "removableWithVideo" | "unremovable";

interface Inspection {
	geotag: Geotag;
	/** The file without its position, if it had one that could be removed. */
	cleaned?: Uint8Array;
}

/** Wipes positions, and the notes that may repeat them. True if there was a position. */
type Scrub = (file: Uint8Array) => boolean;

const UNCLEANABLE_HEADS = [
	/^[\s\S]{4}(ftyp(?!M4[ABP] )|moov|mdat)/, // HEIC, AVIF, MP4 and QuickTime, but not music
	/^[\s\S]{4}(JXL |jP {2})\r\n/, // JPEG XL and JPEG 2000
	/^(.E\xdf\xa3|RIFF[\s\S]{4}AVI )/, // Matroska, WebM and AVI
	/^(IIR[OS]|II[U+]\0|MM\0\+|FUJIFILMCCD|8BPS)/, // Raw pictures, BigTIFF and Photoshop
];
const UNCLEANABLE_TYPES = /^(video\/|image\/hei)/;

function scrubberFor(head: Uint8Array): Scrub | null {
	if (hasTextAt(head, JPEG_START)) return scrubJpeg;
	if (/^\x89PNG/.test(textOf(head))) return scrubPng;
	if (/^RIFF[\s\S]{4}WEBP/.test(textOf(head))) return scrubWebp;
	return isTiff(head) ? scrubTiff : null;
}

function clean(file: Uint8Array, scrub: Scrub): Inspection {
	if (file.length > CLEANABLE_BYTES || (isTiff(file) && isCameraRaw(file)))
		return { geotag: "unremovable" };
	const cleaned = scrub === scrubJpeg ? withoutVideo(file) : file;
	const found = [scrubTagSegments(cleaned), scrub(cleaned)].includes(true);
	if (cleaned !== file) return { geotag: "removableWithVideo", cleaned };
	return found ? { geotag: "removable", cleaned } : { geotag: "none" };
}

/**
 * Judges a file by its contents, as its name and type may be wrong.
 * `readStart` gives a copy of the file's first bytes, up to that length.
 */
export async function inspectGeotag(
	readStart: (length: number) => Promise<Uint8Array>,
	mime = "",
): Promise<Inspection> {
	const head = await readStart(HEAD_BYTES);
	const scrub = scrubberFor(head);
	if (!scrub) {
		const suspect =
			UNCLEANABLE_TYPES.test(mime) ||
			UNCLEANABLE_HEADS.some((pattern) => pattern.test(textOf(head)));
		return { geotag: suspect ? "unremovable" : "none" };
	}
	const file = await readStart(CLEANABLE_BYTES + 1);
	try {
		return clean(file, scrub);
	} catch {
		// Damaged tags may still hold a position.
		return { geotag: "unremovable" };
	}
}
