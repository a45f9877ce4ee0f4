// A TIFF file and an EXIF block have the same form: linked directories of tagged values (TIFF 6.0, section 2).
import { createView } from "@noble/ciphers/utils.js";
import { hasTextAt } from "./bytes";
import { scrubXmp, wipeNote } from "./text-tags";

// untranslated: bytes in a file
export const EXIF_NAME = "Exif\0";
const EXIF_PREFIX_BYTES = 6;
const ENTRY_BYTES = 12;
const MAX_READS = 100_000;
const MAX_WIPED_VALUES = 1000;
/** Indexed by an entry's type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

const TAG = {
	caption: 0x010e,
	subImages: 0x014a,
	xmp: 0x02bc,
	iptc: 0x83bb,
	photoshop: 0x8649,
	exif: 0x8769,
	gps: 0x8825,
	makerNote: 0x927c,
	comment: 0x9286,
	windowsTitle: 0x9c9b,
	windowsComment: 0x9c9c,
	dngVersion: 0xc612,
};
const POINTERS = [TAG.subImages, TAG.exif, TAG.gps];
const NOTES = [
	TAG.caption,
	TAG.iptc,
	TAG.photoshop,
	TAG.makerNote,
	TAG.comment,
	TAG.windowsTitle,
	TAG.windowsComment,
];
/** In the GPS directory: the camera's and the subject's coordinates, and the area's name. */
const POSITION_TAGS = [2, 4, 20, 22, 28];
/** The tags that say where the pixels start and how long they are, for strips and for tiles. */
const PIXEL_TAGS = [
	[0x0111, 0x0117],
	[0x0144, 0x0145],
];
const OFFSET_TAGS = [...POINTERS, ...PIXEL_TAGS.flat()];

interface Entry {
	tag: number;
	/** The value as a list, for one of `OFFSET_TAGS`. */
	numbers: number[];
	at: number;
	value: Uint8Array;
}

interface Directory {
	at: number;
	end: number;
	isGps: boolean;
	entries: Entry[];
}

export function isTiff(bytes: Uint8Array): boolean {
	// untranslated: bytes in a file
	return hasTextAt(bytes, "II*\0") || hasTextAt(bytes, "MM\0*");
}

const isLittleEndian = (tiff: Uint8Array): boolean => tiff[0] === 0x49;

function directoriesOf(tiff: Uint8Array): Directory[] {
	if (!isTiff(tiff)) throw new RangeError("Not a TIFF header");
	const view = createView(tiff);
	const short = (at: number): number =>
		view.getUint16(at, isLittleEndian(tiff));
	const long = (at: number): number => view.getUint32(at, isLittleEndian(tiff));
	const directories: Directory[] = [];
	// A Map's loop also visits what is added during it, and each offset only once.
	const tagsByOffset = new Map([[long(4), 0]]);
	let readsLeft = MAX_READS;

	function list<Item>(length: number, read: (index: number) => Item): Item[] {
		readsLeft -= length + 1;
		if (readsLeft < 0) throw new RangeError("Too many TIFF values");
		return Array.from({ length }, (_, index) => read(index));
	}

	function readEntry(at: number): Entry {
		const tag = short(at);
		// Readers follow these two links whatever type and count they claim.
		const isLink = tag === TAG.exif || tag === TAG.gps;
		const width = isLink ? 4 : (VALUE_BYTES[short(at + 2)] ?? 1);
		const count = isLink ? 1 : long(at + 4);
		const start = width * count > 4 ? long(at + 8) : at + 8;
		const numbers = OFFSET_TAGS.includes(tag)
			? list(count, (index) =>
					(width === 2 ? short : long)(start + index * width),
				)
			: [];
		if (POINTERS.includes(tag))
			for (const offset of numbers)
				if (offset > 0) tagsByOffset.set(offset, tag);
		return {
			tag,
			numbers,
			at,
			value: tiff.subarray(start, start + width * count),
		};
	}

	for (const [at, tag] of tagsByOffset) {
		const length = short(at);
		const entries = list(length, (index) =>
			readEntry(at + 2 + index * ENTRY_BYTES),
		);
		const end = at + 2 + length * ENTRY_BYTES + 4;
		directories.push({ at, end, isGps: tag === TAG.gps, entries });
		// Only images are chained. Cameras leave rubbish in the other directories' links.
		const isImage = tag !== TAG.exif && tag !== TAG.gps;
		const next = isImage && end <= tiff.length ? long(end - 4) : 0;
		if (next > 0 && next < tiff.length - 2 && !tagsByOffset.has(next))
			tagsByOffset.set(next, 0);
	}
	return directories;
}

/** A raw picture cannot be developed without its maker's notes, which may name the place. */
export function isCameraRaw(tiff: Uint8Array): boolean {
	return directoriesOf(tiff).some(({ entries }) =>
		entries.some(({ tag }) => tag === TAG.makerNote || tag === TAG.dngVersion),
	);
}

function pixelsOf({ entries }: Directory): { start: number; end: number }[] {
	return PIXEL_TAGS.flatMap((tags) => {
		const [starts = [], lengths = []] = tags.map(
			(wanted) => entries.find(({ tag }) => tag === wanted)?.numbers,
		);
		return starts.map((start, index) => ({
			start,
			end: start + (lengths[index] ?? 1),
		}));
	});
}

/** A damaged offset or length can point a tag at the pixels. */
function canWipeSafely(tiff: Uint8Array, directories: Directory[]): boolean {
	const pixels = directories.flatMap(pixelsOf);
	const wiped = directories.flatMap(({ isGps, entries }) =>
		entries.filter(
			({ tag }) => isGps || tag === TAG.xmp || NOTES.includes(tag),
		),
	);
	const wipedBytes = wiped.reduce((sum, { value }) => sum + value.length, 0);
	if (wiped.length > MAX_WIPED_VALUES || wipedBytes > 2 * tiff.length)
		return false;
	return wiped.every(({ value }) => {
		const at = value.byteOffset - tiff.byteOffset;
		return pixels.every(
			({ start, end }) => end <= at || at + value.length <= start,
		);
	});
}

function wipeGps(tiff: Uint8Array, { at, end, entries }: Directory): boolean {
	// With location off, cameras write zeros, or fractions of 0/1.
	const found = entries.some(
		({ tag, value }) =>
			POSITION_TAGS.includes(tag) && value.some((byte) => byte > 1),
	);
	for (const { value } of entries) value.fill(0);
	tiff.fill(0, at, end);
	return found;
}

/** Strict readers refuse a link to an empty directory. */
function unlinkGps(tiff: Uint8Array, { at, end, entries }: Directory): void {
	const link = entries.find(({ tag }) => tag === TAG.gps);
	if (!link) return;
	tiff.copyWithin(link.at, link.at + ENTRY_BYTES, end);
	createView(tiff).setUint16(at, entries.length - 1, isLittleEndian(tiff));
}

function scrubEntry({ tag, value }: Entry): boolean {
	if (tag === TAG.xmp) return scrubXmp(value);
	return NOTES.includes(tag) && wipeNote(value);
}

/** Takes a TIFF file, or an EXIF block with or without its prefix. True if it held a position. */
export function scrubTiff(block: Uint8Array): boolean {
	const tiff = block.subarray(isExif(block) ? EXIF_PREFIX_BYTES : 0);
	const directories = directoriesOf(tiff);
	if (!canWipeSafely(tiff, directories))
		throw new RangeError("TIFF values overlap");
	const found = directories.flatMap((directory) =>
		directory.isGps
			? wipeGps(tiff, directory)
			: directory.entries.map(scrubEntry),
	);
	for (const directory of directories) unlinkGps(tiff, directory);
	return found.includes(true);
}

export function isExif(block: Uint8Array): boolean {
	return hasTextAt(block, EXIF_NAME);
}
