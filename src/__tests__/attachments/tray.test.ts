import { getDocumentAsync } from "expo-document-picker";
import { openFileTray } from "@/components/chat/composer/file-tray";
import { idOf } from "@/sim/people";
import { exposePhone } from "@/src/api/phone";
import { discardCached } from "@/src/platform/photo/cached-file";
import { verifiedPair } from "../support/scene";
import { attachmentsOn, placeFile } from "./files";

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("@/src/platform/photo/pick", () => ({}));
jest.mock("@/src/platform/photo/cached-file", () => ({
	discardCached: jest.fn(),
}));

async function composing() {
	const { a, b } = await verifiedPair();
	const cache = a.device.disk.outside;
	discardCached.mockImplementation((uri) => cache.delete(uri));
	const tray = openFileTray(exposePhone(a.phone), idOf(b));
	const namesOf = (files) => files.map(({ name }) => name).join("");
	return {
		tray,
		cache,
		waiting: () => namesOf(tray.files.get()),
		sent: async () => namesOf(await attachmentsOn(a)),
		/** Each letter is a file, and "0" is an empty one. */
		pick(names) {
			const assets = [...names].map((name) => ({
				name,
				uri: name,
				size: placeFile(a, name, name === "0" ? 0 : 100).length,
			}));
			getDocumentAsync.mockResolvedValue({ assets });
			return tray.add("document");
		},
	};
}

test("the composer holds ten files, and a refused one costs no other", async () => {
	const { cache, pick, waiting } = await composing();
	await expect(pick("a0b")).rejects.toThrow("is empty");
	await expect(pick("bcdefghijkl")).rejects.toThrow("10 files at a time");
	expect([waiting(), cache.size]).toEqual(["abcdefghij", 10]);
});

test("a failed send keeps the rest, and leaving while sending loses none", async () => {
	const { tray, cache, pick, waiting, sent } = await composing();
	await pick("abcd");
	cache.delete("b");
	await expect(tray.send()).rejects.toThrow("could not be copied");
	expect([await sent(), waiting()]).toEqual(["a", "bcd"]);

	tray.remove("b");
	await Promise.all([tray.send(), tray.send(), tray.clear()]);
	expect([await sent(), cache.size]).toEqual(["acd", 0]);
});
