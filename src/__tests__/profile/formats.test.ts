import fc from "fast-check";
import { idOf } from "@/sim/people";
import {
	decodeCard,
	encodeCardFor,
	profilePayload,
} from "@/src/protocol/payloads/profile";
import { MAX_CARD_BYTES } from "@/src/protocol/wire/messages";
import {
	BLUR_BUDGET,
	barePicture,
	isBarePicture,
	PHOTO_EDGE_LIMIT,
} from "@/src/rules/picture";
import {
	BLANK_CARD,
	PROFILE_FIELDS,
	requireWritten,
	WRITTEN_FIELDS,
	WRITTEN_LIMITS,
} from "@/src/rules/profile";
import { drawablePicture } from "@/src/services/pictures";
import { toContact } from "@/src/services/sending";
import { expectIgnored, sendAnyway } from "../support/modified-client";
import { strangers, verifiedPair } from "../support/scene";
import {
	LOSSLESS_3000_BY_5000,
	LOSSY_16_BY_12,
	LOSSY_17_BY_12,
	TRANSPARENT_9_BY_16,
} from "./pictures";

const cardOf = (values) =>
	encodeCardFor(
		"verified",
		{
			values: { ...BLANK_CARD, ...values },
			audiences: Object.fromEntries(
				PROFILE_FIELDS.map((field) => [field, "public"]),
			),
		},
		{},
	);
const offerWith = (blur) => ({
	blur,
	width: 800,
	height: 800,
	sizeBytes: 49_152,
	sha256: new Uint8Array(32),
});

function withChunk(file, name, body) {
	const chunk = Buffer.concat([Buffer.from(`${name}size`), Buffer.from(body)]);
	chunk.writeUInt32LE(body.length, 4);
	const longer = Buffer.concat([file, chunk]);
	longer.writeUInt32LE(longer.length - 8, 4);
	return new Uint8Array(longer);
}

test.each([
	[16, 12, LOSSY_16_BY_12],
	[9, 16, TRANSPARENT_9_BY_16],
	[3000, 5000, LOSSLESS_3000_BY_5000],
])(
	"a %i by %i picture is measured, and loses all but its pixels",
	(width, height, bytes) => {
		const tagged = ["EXIF", "XMP ", "ICCP", "priv"].reduce(
			(file, name) => withChunk(file, name, "GPS 52.52N"),
			bytes,
		);
		expect(barePicture(tagged)).toEqual({ width, height, bytes });
		expect(isBarePicture(tagged, 5000)).toBe(false);
	},
);

test("a small picture cannot carry a large one, nor a large one pass as small", () => {
	const largeCanvas = TRANSPARENT_9_BY_16.slice().fill(0x3f, 24, 26);
	const smallPixels = LOSSY_16_BY_12.subarray(20);
	for (const file of [
		largeCanvas,
		withChunk(LOSSLESS_3000_BY_5000, "VP8 ", smallPixels),
		withChunk(LOSSY_17_BY_12, "VP8 ", smallPixels),
		Uint8Array.of(0xff, 0xd8, 0xff, ...LOSSY_16_BY_12.subarray(3)),
	])
		expect(isBarePicture(file, 16)).toBe(false);
});

test("no damage to a picture or a card throws", () => {
	const samples = [
		TRANSPARENT_9_BY_16,
		LOSSLESS_3000_BY_5000,
		cardOf({ photo: offerWith(LOSSY_16_BY_12) }),
	];
	fc.assert(
		fc.property(
			fc.constantFrom(...samples),
			fc.nat(130),
			fc.nat(60),
			fc.nat(255),
			(sample, length, at, value) => {
				const damaged = sample.slice(0, length).fill(value, at, at + 1);
				expect(() => [
					isBarePicture(damaged, 16),
					decodeCard(damaged),
				]).not.toThrow();
			},
		),
		{ seed: 1, numRuns: 2000 },
	);
});

test("a file that would exhaust memory, or is no picture, never gets an address to draw", async () => {
	const { a } = await strangers();
	const files = {
		fine: LOSSY_17_BY_12,
		huge: LOSSLESS_3000_BY_5000,
		text: Buffer.from("<svg/>"),
	};
	for (const [name, bytes] of Object.entries(files)) {
		await a.phone.platform.files.write(name, 0, bytes);
		expect([name, (await drawablePicture(a.phone, name)) !== null]).toEqual([
			name,
			name === "fine",
		]);
	}
});

test.each([
	[1080, 6700, true],
	[16_000, 500, true],
	[16_000, 501, false],
])(
	"a picture of %i by %i px is within the limit: %s",
	(width, height, safe) => {
		const file = Buffer.from(LOSSY_17_BY_12);
		file.writeUInt16LE(width, 26);
		file.writeUInt16LE(height, 28);
		expect(isBarePicture(file, PHOTO_EDGE_LIMIT)).toBe(safe);
	},
);

test("a card whose blur is larger than 16 px is refused", async () => {
	const { world, a, b } = await verifiedPair();
	expect(
		decodeCard(cardOf({ photo: offerWith(LOSSY_16_BY_12) })),
	).not.toBeNull();
	const update = {
		revision: 99,
		nickname: "A",
		card: cardOf({ photo: offerWith(LOSSY_17_BY_12) }),
	};
	await expectIgnored(world, b, () =>
		sendAnyway(a, toContact(idOf(b)), profilePayload.make(update)),
	);
});

test("the fullest profile fits a public card", () => {
	const written = WRITTEN_FIELDS.map((field) => [
		field,
		"x".repeat(WRITTEN_LIMITS[field].bytes),
	]);
	const photo = offerWith(new Uint8Array(BLUR_BUDGET.bytes));
	expect(
		cardOf({ avatar: 2 ** 32 - 1, photo, ...Object.fromEntries(written) })
			.length,
	).toBeLessThanOrEqual(MAX_CARD_BYTES);
});

test("written fields are tidied on both phones, and refused past their limit", () => {
	expect(requireWritten("about", " Nurse\n\n\u202eand  cyclist ")).toBe(
		"Nurse and cyclist",
	);
	expect(decodeCard(cardOf({ about: "a\n\n\n\u202eb" })).about).toBe("a b");
	expect(requireWritten("about", "😀".repeat(160))).toHaveLength(320);
	expect(() => requireWritten("about", "x".repeat(161))).toThrow("up to 160");
	expect(decodeCard(cardOf({ about: "x".repeat(161) }))).toBeNull();
});
