import { createView } from "@noble/ciphers/utils.js";
import { hasTextAt, offsetsOf, textOf } from "./bytes";
import { scrubXmp, wipeNote } from "./text-tags";
import { EXIF_NAME, isExif, scrubTiff } from "./tiff";

export const JPEG_START = "\xff\xd8\xff";
const MARKER = {
	firstWithLength: 0xc0,
	firstRestart: 0xd0,
	endOfImage: 0xd9,
	firstMetadata: 0xe0,
	fill: 0xff,
};
const TAGS_MARKER = "\xff\xe1";
const XMP_NAME = "http://ns.adobe.com/xap/1.0/";
/** Segments that say how to draw the picture. */
const KEPT = /^(JFIF|ICC_PROFILE|MPF|Adobe|AROT|urn:iso:)/;

const isXmp = (segment: Uint8Array): boolean => hasTextAt(segment, XMP_NAME);
const holdsTags = (segment: Uint8Array): boolean =>
	isExif(segment) || isXmp(segment);

/** Scrubs EXIF and XMP segments anywhere in a file of any format, as thumbnails and previews carry their own. */
export function scrubTagSegments(file: Uint8Array): boolean {
	const view = createView(file);
	// Found by name, as uncompressed pixels can spell the marker millions of times.
	const segments = [EXIF_NAME, XMP_NAME]
		.flatMap((name) => offsetsOf(file, name))
		.filter((at) => hasTextAt(file, TAGS_MARKER, at - 4))
		.map((at) => file.subarray(at, at - 2 + view.getUint16(at - 2)));
	// Last first, so that a thumbnail is read before the note around it is wiped.
	return segments
		.sort((one, other) => other.byteOffset - one.byteOffset)
		.map((segment) =>
			isXmp(segment)
				? scrubXmp(segment.subarray(XMP_NAME.length + 1))
				: scrubTiff(segment),
		)
		.includes(true);
}

function wipeIfNote(segment: Uint8Array): boolean {
	const kept = holdsTags(segment) || KEPT.test(textOf(segment.subarray(0, 16)));
	return !kept && wipeNote(segment);
}

function hasLength(marker: number): boolean {
	const standsAlone =
		marker >= MARKER.firstRestart && marker <= MARKER.endOfImage;
	return (
		marker >= MARKER.firstWithLength && marker !== MARKER.fill && !standsAlone
	);
}

/** The metadata of the image that starts here, including any between its scans, and where it ends. */
function readImage(
	file: Uint8Array,
	start: number,
): { segments: Uint8Array[]; end: number } {
	const view = createView(file);
	const segments: Uint8Array[] = [];
	for (let at = start; at >= 0; at = file.indexOf(0xff, at)) {
		const marker = file[at + 1] ?? 0;
		if (marker === MARKER.endOfImage) return { segments, end: at + 2 };
		const end = at + (hasLength(marker) ? 2 + view.getUint16(at + 2) : 1);
		if (hasLength(marker) && marker >= MARKER.firstMetadata)
			segments.push(file.subarray(at + 4, end));
		at = end;
	}
	return { segments, end: file.length };
}

/** Cuts off a motion photo's video, which has a position of its own. */
export function withoutVideo(file: Uint8Array): Uint8Array {
	const { end } = readImage(file, 0);
	// A video's first box has a short length in four bytes, then this name.
	const name = offsetsOf(file, "ftyp").find(
		(at) => at - 4 >= end && hasTextAt(file, "\0\0\0", at - 4),
	);
	return name ? file.subarray(0, name - 4) : file;
}

/** Wipes the notes in, between and after the images. Phones append several, such as depth and HDR maps. */
export function scrubJpeg(file: Uint8Array): boolean {
	const found: boolean[] = [];
	let at = 0;
	for (const start of offsetsOf(file, JPEG_START)) {
		if (start < at || !hasLength(file[start + JPEG_START.length] ?? 0))
			continue;
		const { segments, end } = readImage(file, start);
		found.push(
			wipeNote(file.subarray(at, start)),
			segments.map(wipeIfNote).includes(true),
		);
		at = end;
	}
	return wipeNote(file.subarray(at)) || found.includes(true);
}
