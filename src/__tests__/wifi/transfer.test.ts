import { addInPerson, idOf } from "@/sim/people";
import { cancelAttachment, requestAttachment } from "@/src/actions/attachments";
import { blockPerson, removeContact, setRevoked } from "@/src/actions/contacts";
import { chooseWifi } from "@/src/actions/wifi";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { RECOGNITION_WINDOW } from "@/src/rules/recognition";
import { DISK_RESERVE, FILE_LIMIT } from "@/src/rules/transfers";
import {
	attachmentOn,
	attachmentsOn,
	hashesOn,
	lastMessage,
	sendFile,
} from "../attachments/files";
import { contactOf, unverifiedPair, verifiedPair } from "../support/scene";
import {
	bytesOn,
	choose,
	DOCUMENT,
	largeFile,
	NOTHING_OPEN,
	SIZE,
	stateOn,
} from "./large-file";

const MB = 2 ** 20;
const IPHONE = { canHost: false };

test.each([
	[
		"a shared network",
		{ router: "joined" },
		{ router: "joined" },
		"onNetwork",
		false,
	],
	["the sender's hotspot", {}, IPHONE, "onHotspot", false],
	["the receiver's hotspot", IPHONE, {}, "onHotspot", true],
	[
		"a hotspot when the router keeps guests apart",
		{ router: "isolated" },
		{ router: "isolated" },
		"onHotspot",
		false,
	],
])(
	"a large file crosses %s, and leaves nothing open",
	async (_way, ofA, ofB, step, theirs) => {
		const { world, a, ...file } = await largeFile();
		world.wifi.set("A", ofA);
		world.wifi.set("B", ofB);
		await file.approve();
		await file.halfway();
		expect(stateOn(a)).toEqual({ step, theirs });
		expect(world.wifi.inUse()).toMatchObject({ listeners: 0, sockets: 2 });
		await file.expectDelivered();
	},
);

test.each([
	["a", "b"],
	["b", "a"],
])(
	"%s's approval alone opens nothing, and %s's no pauses the file",
	async (first, second) => {
		const file = await largeFile();
		const { world, [first]: willing, [second]: other } = file;
		expect([...file.b.device.notices.values()].at(-1).body).toBe(
			"Approve Wi-Fi to get it. Document: Maps.zip",
		);
		await choose(willing);
		await world.run(5 * MINUTE);
		await choose(other, false);
		await willing.restart();
		await world.settle();
		await choose(willing);
		await world.settle();
		expect(stateOn(willing)).toEqual({ step: "declined", theirs: true });
		for (const who of [willing, other])
			expect((await attachmentOn(who)).status).toBe("paused");
		expect(file.written).toEqual([]);

		await choose(other);
		await file.halfway();
		await choose(other, false);
		await world.run(MINUTE);
		expect(stateOn(willing)).toEqual({ step: "paused", theirs: true });
		await other.restart();
		await willing.restart();
		await world.settle();
		expect(stateOn(willing)).toEqual({ step: "paused", theirs: true });
		expect(world.wifi.inUse()).toEqual(NOTHING_OPEN);
		await choose(other);
		await file.expectDelivered();

		file.written.length = 0;
		await sendFile(file.a, file.b, MB, DOCUMENT);
		await world.run(MINUTE);
		expect(file.written).toEqual([]);
	},
);

test.each([
	[
		"the sender's Wi-Fi goes off",
		({ world }) => world.wifi.set("A", { switchedOn: false }),
	],
	[
		"the receiver's Wi-Fi goes off",
		({ world }) => world.wifi.set("B", { switchedOn: false }),
	],
	["they walk apart", ({ world, a, b }) => world.part(a, b)],
	["the sender is killed", ({ a }) => a.device.kill()],
	["the receiver is killed", ({ b }) => b.device.kill()],
])("it resumes by itself after %s", async (_what, cut) => {
	const file = await largeFile();
	const { world, a, b } = file;
	await file.approve();
	await file.halfway();
	cut(file);
	await world.run(HOUR);
	expect(world.wifi.inUse()).toEqual(NOTHING_OPEN);
	for (const who of [a, b]) if (!who.device.running()) await who.restart();
	for (const who of [a, b])
		expect((await attachmentOn(who)).status).toBe("paused");

	file.written.length = 0;
	file.set({ switchedOn: true });
	world.link(a, b);
	await file.expectDelivered();
	expect(Buffer.concat(file.written).length).toBeLessThan(SIZE / 2);
});

test.each([
	...[2, 3, 30, 31].map((count) => [count, 0]),
	...[1, 2, 3, 4, 5, 6].map((count) => [count, SIZE]),
])(
	"a receiver killed at its write %d after byte %d still gets the whole file",
	async (count, byte) => {
		const { world, b, ...file } = await largeFile();
		const { files } = b.phone.platform;
		const { sha256 } = files;
		// The hash is checked once the last byte is on disk.
		jest.spyOn(files, "sha256").mockImplementationOnce((name) => {
			b.device.killAtWrite(count);
			return sha256(name);
		});
		await file.approve();
		if (byte === 0) b.device.killAtWrite(count);
		await world.until(() => !b.device.running());
		await b.restart();
		await file.expectDelivered();
	},
);

test("two iPhones are told to share a network, and go on once they do", async () => {
	const { world, a, b, ...file } = await largeFile();
	file.set(IPHONE);
	await file.approve();
	await world.run(MINUTE);
	expect([a, b].map((who) => stateOn(who).step)).toEqual([
		"noNetwork",
		"noNetwork",
	]);
	file.set({ router: "joined" });
	await file.expectDelivered();
});

test("a refused system prompt is not repeated until a user tries again", async () => {
	const { world, a, b, ...file } = await largeFile();
	file.set({ joins: false });
	await file.approve();
	await world.run(MINUTE);
	file.set({ joins: true });
	await world.run(10 * MINUTE);
	expect([a, b].map((who) => stateOn(who).step)).toEqual([
		"noHotspot",
		"noHotspot",
	]);
	expect(world.wifi.inUse()).toEqual(NOTHING_OPEN);
	await choose(a);
	await file.expectDelivered();
});

test.each([
	["a", "b"],
	["b", "a"],
])(
	"a permission denied on %s is named on both, and granting it goes on",
	async (first, second) => {
		const file = await largeFile();
		file[first].device.setPermission("localNetwork", "denied");
		await file.approve();
		await file.world.settle();
		expect(stateOn(file[first])).toEqual({ step: "permission", theirs: false });
		expect(stateOn(file[second])).toEqual({ step: "permission", theirs: true });
		expect(file.world.wifi.inUse()).toEqual(NOTHING_OPEN);
		file[first].device.setPermission("localNetwork", "granted");
		await file.expectDelivered();
	},
);

test("a full disk stops it before it starts or part-way, and loses nothing", async () => {
	const { world, a, b, ...file } = await largeFile();
	async function expectFullThenRetry() {
		await world.settle();
		for (const who of [a, b])
			expect((await attachmentOn(who)).failure).toBe("diskFull");
		expect(world.wifi.inUse()).toEqual(NOTHING_OPEN);
		b.device.setDiskFull(false);
		await requestAttachment(b.phone, (await attachmentOn(b)).id);
	}
	b.device.disk.freeBytes = DISK_RESERVE + SIZE - 1;
	await file.approve();
	await expectFullThenRetry();
	expect(file.written).toEqual([]);
	await file.halfway();
	b.device.disk.freeBytes = 100_000;
	await expectFullThenRetry();
	expect(await bytesOn(b)).toBeGreaterThan(SIZE / 2);
	await file.expectDelivered();
});

test("a file past the limit is refused at once", async () => {
	const { a, b } = await verifiedPair();
	await expect(
		sendFile(a, b, 1, { ...DOCUMENT, sizeBytes: FILE_LIMIT + MB }),
	).rejects.toThrow(/the limit is 4/);
});

test("a file spoiled on disk fails its SHA-256, is erased, and can be fetched again", async () => {
	const { world, a, b, ...file } = await largeFile();
	await file.approve();
	await file.halfway();
	[...b.device.disk.files.values()][0][5] ^= 1;
	await world.settle();
	expect(await attachmentOn(a)).toMatchObject({
		failure: "damaged",
		bytesTransferred: 0,
	});
	expect(hashesOn(b)).toEqual([]);
	await requestAttachment(b.phone, (await attachmentOn(b)).id);
	await file.expectDelivered();
});

const ENDINGS = {
	cancels: async (who) =>
		cancelAttachment(who.phone, (await attachmentOn(who)).id),
	blocks: async (who, other) =>
		blockPerson(who.phone, await contactOf(who, other)),
	revokes: (who, other) => setRevoked(who.phone, idOf(other), true),
	"removes the contact": (who, other) => removeContact(who.phone, idOf(other)),
};
describe.each([
	["sender", "a", "b"],
	["receiver", "b", "a"],
])("when the %s", (_role, first, second) => {
	test.each(Object.keys(ENDINGS))(
		"%s, the stream, listener and hotspot end",
		async (ending) => {
			const file = await largeFile();
			await file.approve();
			await file.halfway();
			await ENDINGS[ending](file[first], file[second]);
			const senders = new Set();
			file.world.wifi.meddle((bytes, from) => senders.add(from) && bytes);
			await file.world.run(5 * MINUTE);
			expect(senders).not.toContain(file[first].name);
			expect(file.world.wifi.inUse()).toEqual(NOTHING_OPEN);
			expect((await attachmentOn(file.b))?.status).not.toBe("done");
			if (ending === "cancels") expect(hashesOn(file.b)).toEqual([]);
		},
	);
});

test("recognition that lapses part-way ends it", async () => {
	const { world, a, b, ...file } = await largeFile(unverifiedPair());
	const { lastOutgoingAt } = await contactOf(b, a);
	file.set({ router: "joined" });
	await choose(a);
	await world.run(
		lastOutgoingAt + RECOGNITION_WINDOW - b.phone.lifetime.now() - 500,
	);
	await choose(b);
	await world.run(5 * MINUTE);
	expect((await attachmentOn(b)).status).toBe("failed");
	expect(await bytesOn(b)).toBeGreaterThan(0);
	expect((await lastMessage(a, b)).state).toBe("failed");
	expect(world.wifi.inUse()).toEqual(NOTHING_OPEN);
});

test("files approved at once, both ways and with a third phone, take turns", async () => {
	const { world, a, b } = await verifiedPair();
	const c = await world.addPhone("C");
	await addInPerson(world, a, c);
	for (const [from, to] of [
		[a, b],
		[a, b],
		[b, a],
		[a, c],
		[c, a],
	])
		await sendFile(from, to, MB, DOCUMENT);
	await world.settle();
	for (const who of [a, b, c])
		for (const { id } of await attachmentsOn(who))
			await chooseWifi(who.phone, id, true);
	await world.run(MINUTE);
	expect((await attachmentsOn(a)).map(({ status }) => status)).toEqual(
		Array(5).fill("done"),
	);
	expect([...hashesOn(b), ...hashesOn(c)].sort()).toEqual(hashesOn(a).sort());
	expect(world.wifi.inUse()).toEqual(NOTHING_OPEN);
});
