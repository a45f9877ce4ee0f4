import { crc32, deflateSync } from "node:zlib";
import { LOSSY_16_BY_12 } from "@/sim/picked-files";

// Flat colours with no tags, encoded by ImageMagick.
const JPEG = Buffer.from(
	"/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AB//Z",
	"base64",
);
const PNG = Buffer.from(
	"iVBORw0KGgoAAAANSUhEUgAAAAIAAAACAQMAAABIeJ9nAAAAA1BMVEX/AAAZ4gk3AAAADElEQVQI12NgYGAAAAAEAAEnNCcKAAAAAElFTkSuQmCC",
	"base64",
);
const PNG_HEADER_BYTES = 33;

export const bytes = (...parts) =>
	Buffer.concat(parts.map((part) => Buffer.from(part, "latin1")));
const number = (value, length) =>
	Buffer.from(value.toString(16).padStart(2 * length, "0"), "hex");

export const PIXELS = {
	jpeg: JPEG.subarray(2),
	png: PNG.subarray(PNG_HEADER_BYTES),
	webp: Buffer.from(LOSSY_16_BY_12.subarray(12)),
	tiff: bytes("a strip of pixels"),
};

/** 48° 51' 29.88", as three fractions. */
const LATITUDE = [48, 1, 51, 1, 2988, 100].map((value) => number(value, 4));
/** Every form in which these pictures give the place away. */
export const TRACES = [
	bytes(...LATITUDE),
	bytes(...LATITUDE).swap32(),
	"48,51.498N",
	"Paris",
];

/** A TIFF structure that says "turn it clockwise", with a latitude and a note that names the city. */
export function tiff({
	littleEndian = false,
	located = true,
	noteTag = 0x9286,
} = {}) {
	const int = (value, length) =>
		littleEndian ? number(value, length).reverse() : number(value, length);
	const entry = (tag, type, count, value) =>
		bytes(int(tag, 2), int(type, 2), int(count, 4), value);
	const directory = (...entries) =>
		bytes(int(entries.length, 2), ...entries, int(0, 4));
	return bytes(
		littleEndian ? "II*\0" : "MM\0*",
		int(8, 4),
		directory(
			entry(0x0112, 3, 1, bytes(int(6, 2), "\0\0")),
			entry(0x8825, 4, 1, int(50, 4)),
			entry(noteTag, 7, 6, int(92, 4)),
		),
		directory(entry(2, 5, 3, int(68, 4))),
		located ? TRACES[Number(littleEndian)] : Buffer.alloc(24),
		located ? "Paris\0" : "Hello\0",
		PIXELS.tiff,
	);
}

/** A TIFF whose caption names a latitude in its first 8 bytes. The pixels come straight after those. */
export function captionedTiff(captionBytes) {
	const entry = (tag, type, count, value) =>
		bytes(number(tag, 2), number(type, 2), number(count, 4), number(value, 4));
	return bytes(
		"MM\0*\0\0\0\x08\0\x03",
		entry(0x010e, 2, captionBytes, 50),
		entry(0x0111, 4, 1, 58),
		entry(0x0117, 4, 1, PIXELS.tiff.length),
		"\0\0\0\0Latitude",
		PIXELS.tiff,
	);
}

export const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF><rdf:Description
	exif:GPSLatitude="48,51.498N" hdrgm:Version="1.0"><photoshop:City>Paris</photoshop:City>
	</rdf:Description></rdf:RDF></x:xmpmeta>`;

export function segment(marker, ...parts) {
	const body = bytes(...parts);
	return bytes([0xff, marker], number(body.length + 2, 2), body);
}
export const exifSegment = (...parts) => segment(0xe1, "Exif\0\0", ...parts);
export const xmpSegment = (xmp) =>
	segment(0xe1, "http://ns.adobe.com/xap/1.0/\0", xmp);
export const jpeg = (...segments) =>
	bytes("\xff\xd8", ...segments, PIXELS.jpeg);

export function png(name, ...parts) {
	const chunk = bytes(name, ...parts);
	return bytes(
		PNG.subarray(0, PNG_HEADER_BYTES),
		number(chunk.length - 4, 4),
		chunk,
		number(crc32(chunk), 4),
		PIXELS.png,
	);
}

/** Whether the chunk that `png` added still has the right checksum. */
export function hasValidChecksum(file: Buffer) {
	const end = file.length - PIXELS.png.length - 4;
	return (
		file.readUInt32BE(end) === crc32(file.subarray(PNG_HEADER_BYTES + 4, end))
	);
}

export const COMPRESSED_EXIF = deflateSync(tiff().toString("hex"));

function riffChunk(name, ...parts) {
	const body = bytes(...parts);
	return bytes(
		name,
		number(body.length, 4).reverse(),
		body,
		Buffer.alloc(body.length % 2),
	);
}
export const webp = (name, data) =>
	riffChunk("RIFF", "WEBP", PIXELS.webp, riffChunk(name, data));

export const mediaFile = (brand) =>
	bytes("\0\0\0\x10ftyp", brand, "\0\0\0\0", "\xa9xyz Paris");
