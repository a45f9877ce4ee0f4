import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import fc from "fast-check";
import { decodeMessage, encodeMessage } from "@/src/protocol/wire/messages";
import { pad, unpad } from "@/src/protocol/wire/padding";

const filled = (length, value) => new Uint8Array(length).fill(value);
const id = "0123456789abcdef";
const sums = Object.assign(new Array(16).fill(0), { 1: 5, 15: 2 ** 40 - 1 });
const content = hexToBytes(`13${"aa".repeat(65)}`);

const hello = (oldest, newest) => ({
	type: "hello",
	versions: { oldest, newest },
	challenge: filled(16, 7),
});

const VECTORS = [
	[`0102${"07".repeat(16)}`, hello(2, 2)],
	[`0102${"07".repeat(16)}05`, hello(2, 5)],
	[
		`02${"01".repeat(8)}`,
		{
			type: "presence",
			presence: { discoveryId: filled(8, 1), listing: null },
		},
	],
	[
		`02${"01".repeat(8)}${"02".repeat(32)}0303`,
		{
			type: "presence",
			presence: {
				discoveryId: filled(8, 1),
				listing: { waveKey: filled(32, 2), card: filled(2, 3) },
			},
		},
	],
	[
		`03${"04".repeat(4)}${"05".repeat(32)}`,
		{ type: "proofs", proofs: { salt: filled(4, 4), entries: filled(32, 5) } },
	],
	[
		`0d${"04".repeat(4)}${"05".repeat(96)}`,
		{ type: "hints", proofs: { salt: filled(4, 4), entries: filled(96, 5) } },
	],
	[`0e${id}03`, { type: "stock", offers: [{ id, hops: 3 }] }],
	["0f020f", { type: "newest", grade: 2, page: 15 }],
	["401234abcd0200", { type: "browse", after: "1234abcd", count: 512 }],
	[`41${id}ff`, { type: "labels", labels: [`${id}ff`] }],
	["421234abcd", { type: "claim", starts: ["1234abcd"] }],
	[
		`43c0ffee00${id}800000010208`,
		{
			type: "query",
			id: "c0ffee00",
			name: id,
			pieces: 2 ** 31 + 1,
			hops: 2,
			reach: 8,
		},
	],
	["44c0ffee0007", { type: "found", id: "c0ffee00", hops: 7 }],
	["45c0ffee0000000006", { type: "draw", id: "c0ffee00", pieces: 6 }],
	[`46${id}00000006`, { type: "lost", name: id, pieces: 6 }],
	[`04${id}07`, { type: "offer", offers: [{ id, hops: 7 }] }],
	[
		"471234abcd010203040597",
		{
			type: "pathRequest",
			far: true,
			label: "1234abcd0102030405",
			round: 1,
			hops: 7,
		},
	],
	[
		"481234abcd0102c801",
		{ type: "pathReply", start: "1234abcd", round: 1, path: [200, 1] },
	],
	[`49${id}`, { type: "pathBroken", id }],
	[`05${id}`, { type: "want", ids: [id] }],
	[`06${id}`, { type: "gone", ids: [id] }],
	[`07${id}`, { type: "taken", ids: [id] }],
	[
		`08${id}${"09".repeat(12)}02c801`,
		{
			type: "receipt",
			receipts: [{ id, secret: filled(12, 9), path: [200, 1] }],
		},
	],
	[
		`0b02c80105010203040513${"aa".repeat(65)}50000001`,
		{
			type: "routed",
			path: [200, 1],
			back: [1, 2, 3, 4, 5],
			packet: { content, hops: 5, remaining: 1 },
		},
	],
	[
		"09030ab00000000102",
		{ type: "survey", ranges: [{ prefix: "0ab", sum: 258 }] },
	],
	["0c090909090909", { type: "owed", stubs: ["090909090909"] }],
	["0a", { type: "split", splits: [] }],
	[
		"0a0080020000000005ffffffffff",
		{ type: "split", splits: [{ prefix: "", sums }] },
	],
	[
		`13${"aa".repeat(65)}7f731400`,
		{ type: "packet", packet: { content, hops: 7, remaining: 259_200_000 } },
	],
];

test.each(VECTORS)("fixed vector %#", (hex, message) => {
	expect(bytesToHex(encodeMessage(message))).toBe(hex);
	expect(decodeMessage(hexToBytes(hex))).toEqual(message);
});

test.each([
	["nothing", ""],
	["an unknown type", "ff"],
	[
		"a way back that is longer than the hops",
		`0b00010113${"aa".repeat(65)}00000001`,
	],
	["a third path request", "471234abcd010203040520"],
	[
		"a path past the eighth hop",
		`0b02c8010601020304050613${"aa".repeat(65)}60000001`,
	],
	["versions in the wrong order", `0103${"07".repeat(16)}02`],
	["a byte too many", `05${id}00`],
	["an empty list", "05"],
	["65 entries", `05${id.repeat(65)}`],
	["a card of 2,001 bytes", `02${"01".repeat(8 + 32 + 2001)}`],
	["17 proofs", `03${"04".repeat(4 + 17 * 8)}`],
	["33 hints", `0d${"04".repeat(4 + 33 * 3)}`],
	["a seventeenth page", "0f0210"],
	["a browse for 513 labels", "401234abcd0201"],
	["a query for no piece", `43c0ffee00${id}000000000008`],
	["a query past its reach", `43c0ffee00${id}000000010202`],
	["an offer with no hops left", `04${id}08`],
	["a prefix with a stray digit", "09030ab10000000102"],
	["an empty part marked as filled", "0a0000010000000000"],
	["a ninth hop", `13${"aa".repeat(65)}80000001`],
	["more than 72 hours", `13${"aa".repeat(65)}0f731401`],
	["no time left", `13${"aa".repeat(65)}00000000`],
	["a relayed direct packet", `12${"aa".repeat(60)}10000001`],
	["unpadded ciphertext", `13${"aa".repeat(66)}00000001`],
	["an oversize packet", `1b${"aa".repeat(8960)}00000001`],
])("refuses %s", (_, hex) => {
	expect(decodeMessage(hexToBytes(hex))).toBeNull();
});

test("a hello may have more at its end", () => {
	const longer = hexToBytes(`0102${"07".repeat(16)}03abcdef`);
	expect(decodeMessage(longer)).toEqual(hello(2, 3));
});

test("whatever decodes, but for a hello, has no other encoding", () => {
	const edits = fc.array(
		fc.tuple(fc.nat(), fc.nat(2), fc.array(fc.nat(255), { maxLength: 2 })),
		{ maxLength: 2 },
	);
	fc.assert(
		fc.property(fc.constantFrom(...VECTORS), edits, ([hex], splices) => {
			const values = [...hexToBytes(hex)];
			for (const [at, removed, added] of splices)
				values.splice(at % (values.length + 1), removed, ...added);
			const bytes = Uint8Array.from(values);
			const message = decodeMessage(bytes);
			return (
				!message ||
				message.type === "hello" ||
				bytesToHex(encodeMessage(message)) === bytesToHex(bytes)
			);
		}),
		{ seed: 1, numRuns: 10_000 },
	);
});

test("padding comes off exactly, and has one form", () => {
	for (let length = 0; length < 40; length++)
		for (const value of [0, 0x80])
			expect(unpad(pad(filled(length, value)))).toEqual(filled(length, value));
	expect(unpad(hexToBytes(`80${"00".repeat(31)}`))).toBeNull();
	expect(unpad(filled(16, 1))).toBeNull();
});
