import { createField } from "@/sim/field";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { MAX_PACKET_BYTES, Priority } from "@/src/transport/types";
import { describeTransport, linkedPair, patterned, switchOn } from "./contract";

function createRig(radio = {}) {
	const field = createField({ radio });
	const devices = new Map();
	const frames: { from: string; frame: Uint8Array; lost: boolean }[] = [];
	field.air.tap((event) => event.kind === "frame" && frames.push(event));
	return {
		...field,
		devices,
		frames,
		add(name: string) {
			devices.set(name, field.addDevice(name));
			return devices.get(name).launch().transport;
		},
		setInRange: field.air.setInRange,
		setBluetooth: (name: string, on: boolean) =>
			devices.get(name).setBluetooth(on),
		vanish: (name: string) => field.air.setVanished(name, true),
	};
}

const bytesOf = (frames) =>
	frames.reduce((sum, { frame }) => sum + frame.length, 0);

describeTransport("the in-memory bus", () => createRig());
describeTransport("the in-memory bus with 20-byte frames and loss", () =>
	createRig({ frameBytes: 20, loss: 0.1 }),
);

test("a phone's rate is shared among its links, and nearly all of it carries packets", async () => {
	const rig = createRig({ frameBytes: 512 });
	const { a, b } = await linkedPair(rig);
	const c = switchOn(rig.add("c"));
	rig.setInRange("a", "c", true);
	await rig.until(() => a.links.length === 2);
	for (const link of a.links)
		for (let count = 0; count < 25; count++)
			void a.transport.send(link, patterned(8000), Priority.media);
	const took = await rig.until(() => b.packets.length === 25);
	expect(c.packets.length).toBeGreaterThanOrEqual(24);
	expect(took / SECOND).toBeGreaterThan(20);
	expect(took / SECOND).toBeLessThan(20.3);
});

test("an idle link costs under a fifth of a byte a second", async () => {
	const rig = createRig();
	await linkedPair(rig);
	await rig.run(HOUR);
	expect(bytesOf(rig.frames) / 3600).toBeLessThan(0.2);
});

test("a link is cut at the chosen byte and returns after the chosen time", async () => {
	const rig = createRig({ frameBytes: 102 });
	const { a, b, linksAre } = await linkedPair(rig);
	rig.air.cutAfter("a", "b", 3 * 102 + 50, 10 * SECOND);
	for (let count = 0; count < 9; count++) void a.send(patterned(100, count));
	await linksAre(0);
	expect(await linksAre(1)).toBe(12 * SECOND);
	expect(b.packets).toEqual([0, 1, 2].map((salt) => patterned(100, salt)));
});

test("a rejecting peer is never linked until it relents", async () => {
	const rig = createRig();
	const { a, linksAre } = await linkedPair(rig);
	rig.air.setRejecting("b", true);
	a.scan.drop(a.links[0]);
	await rig.run(5 * MINUTE);
	expect(a.links).toEqual([]);
	rig.air.setRejecting("b", false);
	await linksAre(1);
});

test("frames follow a size that changes in the middle of a packet", async () => {
	const rig = createRig({ frameBytes: 20 });
	const { a, b } = await linkedPair(rig);
	void a.send(patterned(MAX_PACKET_BYTES));
	for (const frameBytes of [517, 64]) {
		await rig.run(100);
		rig.air.tune({ frameBytes });
	}
	await rig.run(SECOND);
	const sizes = rig.frames.map(({ frame }) => frame.length);
	expect(sizes).toEqual(expect.arrayContaining([20, 512, 64]));
	expect(Math.max(...sizes)).toBe(512);
	expect(b.packets).toEqual([patterned(MAX_PACKET_BYTES)]);
});

test("phones that both slept keep their link, and one that slept alone links again", async () => {
	const rig = createRig();
	const { a, linksAre } = await linkedPair(rig);
	async function sleep(...names: string[]) {
		for (const suspended of [true, false]) {
			for (const name of names) rig.devices.get(name).setSuspended(suspended);
			await rig.run(30 * MINUTE);
		}
		await linksAre(1, 0);
	}
	await sleep("a", "b");
	expect(a.everUp).toHaveLength(1);
	await sleep("a");
	expect(a.everUp).toHaveLength(2);
});

test("twenty phones in one room all meet, then settle with nobody left out", async () => {
	const rig = createRig();
	const names = Array.from({ length: 20 }, (_, at) => `phone ${at}`);
	const phones = names.map((name) => switchOn(rig.add(name)));
	for (const a of names)
		for (const b of names) if (a < b) rig.setInRange(a, b, true);
	await rig.run(10 * MINUTE);
	const meetings = phones.map(({ everUp }) => everUp.length);
	await rig.run(10 * MINUTE);
	expect(Math.min(...meetings)).toBeGreaterThanOrEqual(19);
	expect(phones.map(({ everUp }) => everUp.length)).toEqual(meetings);
	for (const { links } of phones) expect(links.length).toBeGreaterThan(1);
});
