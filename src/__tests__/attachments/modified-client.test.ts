import { idOf } from "@/sim/people";
import { HOUR, MINUTE } from "@/src/lib/durations";
import {
	attachmentDetail,
	piecePayload,
} from "@/src/protocol/payloads/attachments";
import { MESSAGE_TYPES } from "@/src/protocol/payloads/messages";
import { safeFileName } from "@/src/rules/attachments";
import { UNANNOUNCED_FILES } from "@/src/rules/transfers";
import { toContact } from "@/src/services/sending";
import {
	expectIgnored,
	sendAnyway,
	textPayload,
} from "../support/modified-client";
import { verifiedPair } from "../support/scene";
import { attachmentOn, hashesOn, hashOf } from "./files";

const FILE = Uint8Array.from({ length: 20_000 }, (_, at) => at % 251);

const piece = (index, fields = {}) =>
	piecePayload.make({
		serial: 1000,
		index,
		bytes: FILE.slice(index * 8192, (index + 1) * 8192),
		...fields,
	});

const manifest = (type, fields = {}, body = "") =>
	textPayload({
		type: MESSAGE_TYPES.indexOf(type),
		body,
		detail: attachmentDetail.encode({
			sizeBytes: FILE.length,
			sha256: Uint8Array.from(Buffer.from(hashOf(FILE), "hex")),
			mime: "text/plain",
			durationMs: 0,
			width: 0,
			height: 0,
			blur: null,
			...fields,
		}),
	});

async function sender() {
	const { world, a, b } = await verifiedPair();
	return {
		world,
		a,
		b,
		send: (payload) => sendAnyway(a, toContact(idOf(b)), payload),
	};
}

test("pieces may come backwards, twice, before their manifest and across a restart", async () => {
	const { world, b, send } = await sender();
	for (const index of [2, 0, 2, 1]) await send(piece(index));
	await world.settle();
	expect(await attachmentOn(b)).toBeUndefined();
	await b.restart();
	await send(manifest("document", {}, "../../database/nearby.db"));
	await world.settle();
	expect(await attachmentOn(b)).toMatchObject({
		status: "done",
		name: "_.._database_nearby.db",
	});
	expect(hashesOn(b)).toEqual([hashOf(FILE)]);
	expect([...b.device.disk.files.keys()]).toEqual([
		expect.stringMatching(/^[0-9a-f]{32}$/),
	]);
});

test("pieces with no manifest are capped, and erased after 72 hours", async () => {
	const { world, a, b, send } = await sender();
	for (let serial = 1; serial < 30; serial++) await send(piece(2, { serial }));
	await world.run(MINUTE);
	expect(hashesOn(b)).toHaveLength(UNANNOUNCED_FILES.perAuthor);
	world.part(a, b);
	await world.run(73 * HOUR);
	expect(hashesOn(b)).toEqual([]);
});

test.each([
	["a photo above the mesh limit", manifest("photo", { sizeBytes: 262_145 })],
	["a walkie clip over 60 s", manifest("walkie", { durationMs: 60_001 })],
	["a blur that is no picture", manifest("photo", { blur: FILE.slice(0, 90) })],
	["an empty file", manifest("document", { sizeBytes: 0 }, "a")],
	[
		"a type that is no media type",
		manifest("document", { mime: "a/b\nc" }, "a"),
	],
	["a piece past the limit", piece(0, { index: 32 })],
])("%s is ignored", async (_what, payload) => {
	const { world, b, send } = await sender();
	await expectIgnored(world, b, () => send(payload));
});

test.each([
	["of the wrong length", {}, piece(0, { bytes: new Uint8Array(5) })],
	["past the file's end", {}, piece(2, { index: 3 })],
	["of a file too large for the mesh", { sizeBytes: 262_145 }, piece(0)],
])("a piece %s is ignored", async (_what, fields, payload) => {
	const { world, b, send } = await sender();
	await send(manifest("document", fields, "a"));
	await expectIgnored(world, b, () => send(payload));
	expect(hashesOn(b)).toEqual([]);
});

test.each([
	["Рейс 12 (final).PDF", "Рейс 12 (final).PDF"],
	["photo\u202egpj.exe", "photogpj.exe"],
	["C:\\a\\b?.txt", "C__a_b_.txt"],
	[`map.pdf${" ".repeat(90)}.apk`, "map.pdf.apk"],
	["50% off #1.pdf", "50% off #1.pdf"],
	["run.exe. ", "run.exe"],
	["..", "File"],
	[".profile", "File.profile"],
	["a\u0000\n.txt", "a.txt"],
	[`${"é".repeat(200)}.docx`, `${"é".repeat(60)}.docx`],
])("the name %j is kept as %j", (given, safe) => {
	expect(safeFileName(given)).toBe(safe);
});
