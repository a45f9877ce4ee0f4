import { LOSSY_16_BY_12 } from "@/sim/picked-files";
import { preparePhoto } from "@/src/platform/photo/prepare";
import { CHAT_PHOTO_BUDGET } from "@/src/rules/picture";
import { PROFILE_PHOTO_BUDGET } from "@/src/rules/profile";

const cache = new Map<string, Uint8Array>();
const system = { original: null, detail: 0, unreleased: 0, saves: [] };

jest.mock("expo-file-system", () => ({
	Paths: { cache: { uri: "cache/" } },
	File: jest.fn((uri) => ({
		exists: cache.has(uri),
		bytes: async () => cache.get(uri),
		create() {},
		write: (bytes) => cache.set(uri, bytes),
		delete: () => cache.delete(uri),
	})),
}));
jest.mock("expo-image-manipulator", () => ({
	SaveFormat: { WEBP: "webp" },
	ImageManipulator: { manipulate: (source) => contextFor(source) },
}));

function native(methods) {
	system.unreleased++;
	return { ...methods, release: () => system.unreleased-- };
}

/** As with a real encoder, bytes fall more slowly than area and quality do. */
function save({ width, height }, quality) {
	const length =
		2 *
		Math.round(20 + system.detail * (width * height) ** 0.9 * (0.3 + quality));
	const file = Buffer.concat([LOSSY_16_BY_12], 20 + length);
	file.writeUInt32LE(length, 16);
	file.writeUInt16LE(width, 26);
	file.writeUInt16LE(height, 28);
	const uri = `cache/${system.saves.push(quality)}`;
	cache.set(uri, file);
	return { uri };
}

function contextFor(source) {
	let size = typeof source === "string" ? system.original : source;
	return native({
		resize(smaller) {
			// Android would skip pixels.
			expect(size.width / smaller.width).toBeLessThanOrEqual(2);
			expect(size.height / smaller.height).toBeLessThanOrEqual(2);
			size = smaller;
		},
		renderAsync: async () =>
			native({
				...size,
				saveAsync: async ({ compress }) => save(size, compress),
			}),
	});
}

test.each([
	[
		"the densest stays wide enough to read",
		1080,
		6700,
		0.4,
		CHAT_PHOTO_BUDGET,
		700,
		0.08,
	],
	[
		"a long screenshot keeps its size",
		1080,
		6700,
		0.03,
		CHAT_PHOTO_BUDGET,
		1080,
		0.72,
	],
	[
		"a denser one loses quality first",
		1080,
		6700,
		0.13,
		CHAT_PHOTO_BUDGET,
		1080,
		0.3,
	],
	[
		"a panorama keeps 8 megapixels",
		8000,
		1600,
		0.025,
		CHAT_PHOTO_BUDGET,
		6324,
		0.72,
	],
	[
		"a camera's picture is shrunk last",
		4000,
		3000,
		0.4,
		CHAT_PHOTO_BUDGET,
		1600,
		0.3,
	],
	[
		"a photo of small print gets more pixels",
		4000,
		3000,
		0.22,
		CHAT_PHOTO_BUDGET,
		2000,
		0.3,
	],
	[
		"a profile photo keeps 800 px",
		4032,
		3024,
		0.1,
		PROFILE_PHOTO_BUDGET,
		800,
		0.72,
	],
])(
	"on a phone, %s",
	async (_what, width, height, detail, budget, leastWidth, quality) => {
		Object.assign(system, { original: { width, height }, detail, saves: [] });
		const photo = await preparePhoto("picked", budget);
		expect(photo.width).toBeGreaterThanOrEqual(leastWidth);
		expect(photo.width * photo.height).toBeLessThanOrEqual(8_000_000);
		expect(photo.sizeBytes).toBeLessThanOrEqual(budget.bytes);
		expect(system.saves.at(-1)).toBe(quality);
		expect(system.saves.length).toBeLessThanOrEqual(5);
		photo.discard();
		expect([system.unreleased, cache.size]).toEqual([0, 0]);
	},
);

test.each([0.05, 0.11, 0.15])(
	"an everyday camera photo with detail %d takes under 100 KB and two tries",
	async (detail) => {
		const original = { width: 4032, height: 3024 };
		Object.assign(system, { original, detail, saves: [] });
		const photo = await preparePhoto("picked", CHAT_PHOTO_BUDGET);
		photo.discard();
		const [_blur, ...tries] = system.saves;
		expect(photo).toMatchObject({ width: 1706, height: 1280 });
		expect(photo.sizeBytes).toBeLessThan(100_000);
		expect(tries.length).toBeLessThanOrEqual(2);
	},
);
