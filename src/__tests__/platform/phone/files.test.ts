import { files } from "@/src/platform/phone/files";
import { PIECE_BYTES } from "@/src/rules/transfers";
import { patterned } from "../../transport/contract";

/** What the app sees, and what would be left after a power cut. */
const cache = new Map<string, Uint8Array>();
const disk = new Map<string, Uint8Array>();
const system = { handles: 0, flushes: 0, full: false };

jest.mock("@/src/platform/phone/storage", () => ({ privateFolder: String }));
jest.mock("@/src/platform/phone/lent", () => ({ clearLent() {} }));
jest.mock("@/modules/nearby-radio", () => ({
	nearbyRadio: {
		sha256: async (uri) => `hash of ${cache.get(uri).length}`,
		async flush(uri) {
			await new Promise(setImmediate);
			system.flushes++;
			disk.set(uri, cache.get(uri));
		},
	},
}));
jest.mock("expo-file-system", () => ({
	FileMode: { ReadOnly: "r", ReadWrite: "rw" },
	File: jest.fn((...parts) => fileAt(parts.join("/"))),
}));

/** As strict as iOS, which neither opens a missing file nor creates one twice. */
function fileAt(uri: string) {
	const mustExist = (exists: boolean) => expect(cache.has(uri)).toBe(exists);
	return {
		uri,
		exists: cache.has(uri),
		size: cache.get(uri)?.length,
		create() {
			mustExist(false);
			cache.set(uri, new Uint8Array());
		},
		delete() {
			mustExist(true);
			cache.delete(uri);
		},
		copy: async (to) => void cache.set(to.uri, cache.get(uri)),
		open(mode: string) {
			mustExist(true);
			system.handles++;
			return {
				offset: 0,
				close: () => system.handles--,
				readBytes(length: number) {
					return cache.get(uri).slice(this.offset, this.offset + length);
				},
				writeBytes(bytes: Uint8Array) {
					if (system.full || mode !== "rw") throw new Error("Unable to write");
					const before = cache.get(uri);
					const after = new Uint8Array(
						Math.max(before.length, this.offset + bytes.length),
					);
					after.set(before);
					after.set(bytes, this.offset);
					cache.set(uri, after);
				},
			};
		},
	};
}

beforeEach(() => Object.assign(system, { flushes: 0, full: false }));
afterEach(() => expect(system.handles).toBe(0));

test("pieces written in any order are each on the disk before they count", async () => {
	const whole = patterned(3 * PIECE_BYTES);
	for (const start of [2, 0, 1].map((index) => index * PIECE_BYTES)) {
		const piece = whole.slice(start, start + PIECE_BYTES);
		await files.write("photo", start, piece);
		expect(disk.get("files/photo")).toBe(cache.get("files/photo"));
		expect(await files.read("photo", start, PIECE_BYTES)).toEqual(piece);
	}
	expect(disk.get("files/photo")).toEqual(whole);
});

test("a large file and a picked one are flushed once, by the time their hash is known", async () => {
	for (const offset of [300_000, 300_010])
		await files.write("large", offset, patterned(10));
	cache.set("picked", patterned(5));
	expect(await files.peek("picked", 16)).toEqual(patterned(5));
	await files.adopt("picked", "own");
	expect(await files.sha256("large")).toBe("hash of 300020");
	expect(await files.sha256("own")).toBe("hash of 5");
	expect(disk.get("files/large")).toHaveLength(300_020);
	expect([disk.get("files/own"), system.flushes]).toEqual([patterned(5), 2]);
});

test("a full disk rejects the write, and removing twice is no error", async () => {
	system.full = true;
	await expect(files.write("late", 0, patterned(5))).rejects.toThrow();
	for (const _ of [1, 2]) await files.remove("late");
	expect(await files.size("late")).toBeNull();
});
