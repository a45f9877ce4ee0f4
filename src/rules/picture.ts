import {
	concatBytes,
	createView,
	equalBytes,
	utf8ToBytes,
} from "@noble/ciphers/utils.js";
import { MESH_FILE_LIMIT } from "./transfers";

/** Every photo and blur is a still WebP (RFC 9649): smaller than a JPEG, and it keeps transparency. */
export const PICTURE_MIME = "image/webp";
/** The most that WebP allows. */
export const PHOTO_EDGE_LIMIT = 16_383;
/** In pixels. Such a picture takes 32 MB once decoded. */
export const PHOTO_AREA_LIMIT = 8_000_000;

export interface PictureSize {
	width: number;
	height: number;
}

/** The most that a picture may measure: its longer side in pixels, and its file. */
export interface PictureBudget {
	edge: number;
	bytes: number;
}

export const BLUR_BUDGET: PictureBudget = { edge: 16, bytes: 600 };
export const CHAT_PHOTO_BUDGET: PictureBudget = {
	edge: PHOTO_EDGE_LIMIT,
	bytes: MESH_FILE_LIMIT,
};

const FILE_HEADER = 12;
const CHUNK_HEADER = 8;
const FOURTEEN_BITS = 0x3fff;
const HAS_ALPHA = 0x10;

function littleEndian(value: number, length: number): Uint8Array {
	return Uint8Array.from({ length }, (_, at) => value >>> (8 * at));
}

function chunk(name: string, ...parts: Uint8Array[]): Uint8Array {
	const body = concatBytes(...parts);
	const padding = new Uint8Array(body.length % 2);
	return concatBytes(
		utf8ToBytes(name),
		littleEndian(body.length, 4),
		body,
		padding,
	);
}

export function webpChunks(
	file: Uint8Array,
): [name: string, data: Uint8Array][] {
	const chunks: [string, Uint8Array][] = [];
	const view = createView(file);
	for (let at = FILE_HEADER; at + CHUNK_HEADER <= file.length; ) {
		const length = view.getUint32(at + 4, true);
		const end = at + CHUNK_HEADER + length;
		const name = String.fromCharCode(...file.subarray(at, at + 4));
		if (end <= file.length)
			chunks.push([name, file.subarray(end - length, end)]);
		at = end + (length % 2);
	}
	return chunks;
}

function sizeOfLossy(pixels: Uint8Array): PictureSize | null {
	if (pixels.length < 10) return null;
	const view = createView(pixels);
	if (view.getUint32(3) >>> 8 !== 0x9d012a) return null;
	return {
		width: view.getUint16(6, true) & FOURTEEN_BITS,
		height: view.getUint16(8, true) & FOURTEEN_BITS,
	};
}

function sizeOfLossless(pixels: Uint8Array): PictureSize | null {
	if (pixels.length < 5 || pixels[0] !== 0x2f) return null;
	const bits = createView(pixels).getUint32(1, true);
	return {
		width: (bits & FOURTEEN_BITS) + 1,
		height: ((bits >>> 14) & FOURTEEN_BITS) + 1,
	};
}

/**
 * Builds a new file from a WebP's pixels alone, so that no EXIF, position, colour
 * profile or animation survives. The size is the one that a decoder will allocate.
 */
export function barePicture(
	file: Uint8Array,
): (PictureSize & { bytes: Uint8Array }) | null {
	const chunks = new Map(webpChunks(file));
	const lossy = chunks.get("VP8 ");
	const pixels = lossy ?? chunks.get("VP8L");
	const size = pixels && (lossy ? sizeOfLossy : sizeOfLossless)(pixels);
	if (!pixels || !size?.width || !size.height) return null;
	const alpha = lossy && chunks.get("ALPH");
	const canvas = [size.width, size.height].map((side) =>
		littleEndian(side - 1, 3),
	);
	const transparency = alpha
		? [
				chunk("VP8X", littleEndian(HAS_ALPHA, 4), ...canvas),
				chunk("ALPH", alpha),
			]
		: [];
	const image = chunk(lossy ? "VP8 " : "VP8L", pixels);
	return {
		...size,
		bytes: chunk("RIFF", utf8ToBytes("WEBP"), ...transparency, image),
	};
}

/** Whether a received file holds only pixels, within the size limit. Check this before decoding it. */
export function isBarePicture(file: Uint8Array, edge: number): boolean {
	const bare = barePicture(file);
	return (
		bare !== null &&
		Math.max(bare.width, bare.height) <= edge &&
		bare.width * bare.height <= PHOTO_AREA_LIMIT &&
		equalBytes(bare.bytes, file)
	);
}
