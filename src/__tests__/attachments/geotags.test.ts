import ExifReader from "exifreader";
import fc from "fast-check";
import { idOf } from "@/sim/people";
import { pickFile } from "@/sim/picked-files";
import { findGeotag, sendAttachment } from "@/src/actions/attachments";
import { CLEANABLE_BYTES, inspectGeotag } from "@/src/rules/geotags";
import { verifiedPair } from "../support/scene";
import { attachmentOn } from "./files";
import {
	bytes,
	COMPRESSED_EXIF,
	captionedTiff,
	exifSegment,
	hasValidChecksum,
	jpeg,
	mediaFile,
	PIXELS,
	png,
	segment,
	TRACES,
	tiff,
	webp,
	XMP,
	xmpSegment,
} from "./tagged-pictures";

const CAMERA_JPEG = jpeg(exifSegment(tiff()));
const UNLOCATED = tiff({ located: false });

const inspect = (file, mime?) =>
	inspectGeotag(
		async (length) => new Uint8Array(file.subarray(0, length)),
		mime,
	);
const cleaned = async (file) => Buffer.from((await inspect(file)).cleaned);
const tracesIn = (file) =>
	[...TRACES, COMPRESSED_EXIF].filter((trace) => file.includes(trace));

async function sendingDocuments() {
	const { world, a, b } = await verifiedPair();
	const pick = (file) => ({
		type: "document",
		name: "notes.txt",
		mime: "text/plain",
		uri: pickFile(a, file),
	});
	async function deliver(file, choice = {}) {
		await sendAttachment(a.phone, idOf(b), { ...pick(file), ...choice });
		await world.settle();
		const { transferId } = await attachmentOn(b);
		return Buffer.from(b.device.disk.files.get(transferId));
	}
	return { a, pick, deliver };
}

test("field case 18: a camera JPEG sent as a document loses its position, under any name, unless the sender chooses", async () => {
	const { a, pick, deliver } = await sendingDocuments();
	const original = Buffer.from(CAMERA_JPEG);
	expect(await findGeotag(a.phone, pick(original))).toBe("removable");
	expect(ExifReader.load(original).GPSLatitude.description).toBeCloseTo(48.858);

	const received = await deliver(original);
	const tags = ExifReader.load(received);
	expect(Object.keys(tags).filter((name) => name.includes("GPS"))).toEqual([]);
	expect([tags.Orientation.value, tracesIn(received)]).toEqual([6, []]);
	expect(await deliver(original, { keepPosition: true })).toEqual(CAMERA_JPEG);
});

test("a file that cannot be cleaned leaves only if the sender chooses", async () => {
	const { a, pick, deliver } = await sendingDocuments();
	const file = mediaFile("heic");
	await expect(deliver(file)).rejects.toThrow("can't remove");
	expect(a.device.disk.files.size).toBe(0);
	expect(await deliver(file, { keepPosition: true })).toEqual(file);

	const unreadable = { ...pick(file), uri: "gone" };
	expect(await findGeotag(a.phone, unreadable)).toBe("unremovable");
	await expect(findGeotag(a.phone, pick(bytes()))).rejects.toThrow("is empty");
});

test.each([
	[
		"jpeg",
		"little-endian EXIF",
		jpeg(exifSegment(tiff({ littleEndian: true }))),
	],
	[
		"jpeg",
		"a second EXIF segment",
		jpeg(exifSegment(UNLOCATED), exifSegment(tiff())),
	],
	["jpeg", "a thumbnail", jpeg(exifSegment(UNLOCATED, CAMERA_JPEG))],
	[
		"jpeg",
		"a thumbnail's XMP",
		jpeg(exifSegment(UNLOCATED, jpeg(xmpSegment(XMP)))),
	],
	["jpeg", "the maker's notes", jpeg(exifSegment(tiff({ noteTag: 0x927c })))],
	["jpeg", "XMP", jpeg(xmpSegment(XMP))],
	[
		"jpeg",
		"extended XMP",
		jpeg(segment(0xe1, "http://ns.adobe.com/xmp/extension/\0", XMP)),
	],
	[
		"jpeg",
		"IPTC",
		jpeg(segment(0xed, "Photoshop 3.0\0\x1c\x02\x5a\0\x05Paris")),
	],
	["jpeg", "a comment", jpeg(exifSegment(tiff()), segment(0xfe, "Paris"))],
	[
		"jpeg",
		"appended images",
		bytes(jpeg(), "\0\0", CAMERA_JPEG, jpeg(xmpSegment(XMP)), "Paris"),
	],
	[
		"jpeg",
		"an appended video",
		bytes(jpeg(), "MotionPhoto_Data", mediaFile("mp42")),
	],
	[
		"jpeg",
		"XMP that is cut short",
		jpeg(xmpSegment("<photoshop:City>Paris</photo")),
	],
	["jpeg", "a Windows comment", jpeg(exifSegment(tiff({ noteTag: 0x9c9c })))],
	[
		"jpeg",
		"EXIF whose link has no count",
		jpeg(exifSegment(tiff().fill(0, 26, 30))),
	],
	["png", "EXIF", png("eXIf", tiff())],
	["png", "XMP", png("iTXt", "XML:com.adobe.xmp\0\0\0\0\0", XMP)],
	["png", "a text", png("tEXt", "exif:GPSLatitude\0", "48,51.498N")],
	[
		"png",
		"compressed EXIF",
		png("zTXt", "Raw profile type exif\0\0", COMPRESSED_EXIF),
	],
	["webp", "EXIF", webp("EXIF", tiff())],
	["webp", "EXIF with a prefix", webp("EXIF", bytes("Exif\0\0", tiff()))],
	["webp", "XMP", webp("XMP ", XMP)],
	["tiff", "its own tags", tiff({ littleEndian: true })],
	["tiff", "a preview", bytes(UNLOCATED, CAMERA_JPEG)],
])(
	"a %s loses a position in %s, and keeps its pixels",
	async (format, _where, file) => {
		expect(tracesIn(file)).not.toEqual([]);
		const result = await cleaned(file);
		expect(tracesIn(result)).toEqual([]);
		expect(result.indexOf(PIXELS[format])).toBe(file.indexOf(PIXELS[format]));
		expect(await inspect(result)).toEqual({ geotag: "none" });
		if (format === "png") expect(hasValidChecksum(result)).toBe(true);
	},
);

test("cleaning keeps the colour profile and an HDR map", async () => {
	const profile = segment(0xe2, "ICC_PROFILE\0colours");
	const map = jpeg(segment(0xe2, "urn:iso:std:iso:ts:21496:-1\0gain"));
	const result = await cleaned(bytes(jpeg(xmpSegment(XMP), profile), map));
	for (const part of [profile, map, 'hdrgm:Version="1.0"'])
		expect(result.includes(part)).toBe(true);
});

test.each([
	[
		"none",
		"a picture taken with location off",
		jpeg(exifSegment(UNLOCATED), segment(0xfe, "Hi")),
	],
	["none", "a screenshot", png("tEXt", "Software\0Phone")],
	["none", "a PDF", bytes("%PDF-1.7", CAMERA_JPEG)],
	["none", "a text", bytes("The movie is free at this latitude")],
	["none", "music", mediaFile("M4A ")],
	["unremovable", "a video", mediaFile("qt  ")],
	["unremovable", "a WebM video", bytes("\x1aE\xdf\xa3 and more")],
	["unremovable", "an unknown video", bytes("anything"), "video/mp2t"],
	[
		"none",
		"pixels that spell a JPEG marker",
		bytes(UNLOCATED, "\xff\xe1\x80".repeat(1000)),
	],
	[
		"unremovable",
		"a picture with endless tags",
		jpeg(...Array(1000).fill(xmpSegment(XMP))),
	],
	["unremovable", "a raw picture", tiff({ noteTag: 0x927c })],
	[
		"unremovable",
		"a picture with damaged tags",
		jpeg(exifSegment(tiff().subarray(0, 55))),
	],
])("%s is the verdict on %s", async (...[geotag, _what, file, mime]) => {
	expect(await inspect(file, mime)).toEqual({ geotag });
});

test("a tag that runs into the pixels is not wiped", async () => {
	expect((await cleaned(captionedTiff(8))).includes(PIXELS.tiff)).toBe(true);
	expect(await inspect(captionedTiff(9))).toEqual({ geotag: "unremovable" });
});

test("a picture too large to clean needs the sender's choice", async () => {
	const file = Buffer.concat([CAMERA_JPEG], CLEANABLE_BYTES + 1);
	expect(await inspect(file)).toEqual({ geotag: "unremovable" });
});

test("whatever is damaged, no position that a reader can find is let through", async () => {
	const latitudeIn = (file) => {
		try {
			return ExifReader.load(Buffer.from(file)).GPSLatitude?.description;
		} catch {
			return undefined;
		}
	};
	const files = [
		CAMERA_JPEG,
		png("eXIf", tiff()),
		webp("EXIF", tiff()),
		tiff(),
	];
	await fc.assert(
		fc.asyncProperty(
			fc.constantFrom(...files),
			fc.nat(),
			fc.nat(255),
			async (whole, at, byte) => {
				const file = Buffer.from(whole);
				file[at % file.length] = byte;
				const { geotag, cleaned = file } = await inspect(file);
				return (
					geotag === "unremovable" ||
					latitudeIn(cleaned) !== latitudeIn(CAMERA_JPEG)
				);
			},
		),
		{ seed: 18, numRuns: 1000 },
	);
});
