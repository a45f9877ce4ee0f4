import { idOf } from "@/sim/people";
import { MINUTE } from "@/src/lib/durations";
import { wifiCallPayload } from "@/src/protocol/payloads/wifi";
import { createStreamCipher } from "@/src/protocol/wifi-cipher";
import { addressFacing } from "@/src/rules/wifi";
import { toContact } from "@/src/services/sending";
import { openFastLink } from "@/src/transport/wifi/fast-link";
import { attachmentOn } from "../attachments/files";
import { sendAnyway } from "../support/modified-client";
import { openWorld, recordAir, strangers } from "../support/scene";
import { choose, largeFile, NOTHING_OPEN, SIZE } from "./large-file";

test.each([
	["192.168.1.9", "192.168.1.2", 24, true],
	["172.20.10.1", "172.20.10.2", 28, true],
	["192.168.2.9", "192.168.1.2", 24, false],
	["192.168.1.2", "192.168.1.2", 24, false],
	["203.0.113.9", "203.0.113.2", 24, false],
	["203.0.113.9", "192.168.1.2", 0, false],
	["127.0.0.1", "192.168.1.2", 0, false],
	["169.254.7.7", "192.168.1.2", 0, false],
	["0xc0.168.1.9", "192.168.1.2", 24, false],
	["example.invalid", "192.168.1.2", 24, false],
])("%s may be dialled from %s/%d: %s", (target, address, prefixLength, may) => {
	expect(addressFacing(target, [{ address, prefixLength }])).toBe(
		may ? address : null,
	);
});

test("an address that is not local never reaches the sockets", async () => {
	const double = {
		dial: jest.fn(),
		survey: async () => ({
			addresses: [{ address: "192.168.1.2", prefixLength: 24 }],
		}),
	};
	await expect(
		openFastLink(double, openWorld().timeline).dial({
			address: "203.0.113.9",
			port: 4000,
		}),
	).rejects.toThrow("not a local address");
	expect(double.dial).not.toHaveBeenCalled();
});

test("one key offered twice gives two streams, and a record opens only in its place and direction", async () => {
	const { crypto } = (await strangers()).a.phone;
	const [key, record] = [crypto.random(32), new Uint8Array(32)];
	const [first, second] = [1, 2].map(() =>
		createStreamCipher(crypto, key, "dialler"),
	);
	const sealed = [first.seal(record), first.seal(record), second.seal(record)];
	expect(new Set(sealed.map((each) => `${each.slice(0, 32)}`)).size).toBe(3);
	const opens = (end, each) =>
		createStreamCipher(crypto, key, end).open(each, first.salt);
	expect(sealed.map((each) => opens("listener", each))).toEqual([
		record,
		null,
		null,
	]);
	expect(opens("dialler", sealed[0])).toBeNull();
});

test("neither radio carries the file, an address or the hotspot's passphrase in the clear", async () => {
	const { world, a, b, ...file } = await largeFile();
	const frames = [a, b].map((who) => recordAir(world, who));
	await file.approve();
	await file.expectDelivered();
	const heard = Buffer.concat([...frames.flat(), ...file.written]);
	const [content] = a.device.disk.files.values();
	for (const secret of [
		"10.0.",
		"AndroidShare",
		"simulated-",
		"Maps.zip",
		content.slice(100, 116),
	])
		expect(heard.includes(secret)).toBe(false);
	expect(Buffer.concat(frames.flat()).length).toBeLessThan(3000);
});

test.each([
	["changed", (bytes) => bytes.map((byte, at) => (at === 9 ? byte ^ 1 : byte))],
	["dropped", () => new Uint8Array()],
	["repeated", (bytes) => Buffer.concat([bytes, bytes])],
])(
	"a record that is %s on the way is never written, and the file resumes",
	async (_how, spoil) => {
		const { world, b, ...file } = await largeFile();
		let records = 0;
		world.wifi.meddle((bytes) =>
			bytes.length > 1000 && ++records === 21 ? spoil(bytes) : bytes,
		);
		await file.approve();
		await world.until(async () => (await attachmentOn(b)).status === "paused");
		expect([...b.device.disk.files.values()][0].length).toBeLessThanOrEqual(
			21 * 65_536,
		);
		await file.expectDelivered();
	},
);

describe("a modified receiver's call", () => {
	async function opened({ world, a, b }, fields = {}) {
		const { sequence } = await attachmentOn(b);
		const call = {
			attemptId: new Uint8Array(8),
			sequence,
			offset: 0,
			failed: [],
			switchedOn: true,
			canHost: false,
			addresses: [],
		};
		await sendAnyway(
			b,
			toContact(idOf(a)),
			wifiCallPayload.make({ ...call, ...fields }),
		);
		await world.settle();
		return world.wifi.inUse();
	}

	test("opens nothing unapproved, past the file's end or through a relay", async () => {
		const file = await largeFile();
		const { world, a, b } = file;
		expect(await opened(file)).toEqual(NOTHING_OPEN);
		await choose(a);
		expect(await opened(file, { offset: SIZE })).toEqual(NOTHING_OPEN);
		const c = await world.addPhone("C");
		world.part(a, b);
		for (const who of [a, b]) world.link(who, c);
		await world.settle();
		expect(await opened(file)).toEqual(NOTHING_OPEN);
	});

	test("keeps a hotspot and listener for two minutes at most", async () => {
		const file = await largeFile();
		await choose(file.a);
		expect(await opened(file)).toMatchObject({ hotspots: 1, listeners: 1 });
		await file.world.run(2 * MINUTE);
		expect(file.world.wifi.inUse()).toEqual(NOTHING_OPEN);
	});
});
