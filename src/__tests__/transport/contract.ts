import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Timeline } from "@/src/platform/node/timeline";
import { DISCOVERY_ID_BYTES } from "@/src/protocol/ids";
import {
	MAX_LINKS,
	MAX_PACKET_BYTES,
	Priority,
	type Radio,
} from "@/src/transport/types";

/** The world around the transports under test. */
export interface Rig extends Pick<Timeline, "run" | "until"> {
	add(name: string): Radio;
	setInRange(a: string, b: string, inRange: boolean): void;
	setBluetooth(name: string, on: boolean): void;
	/** Its frames stop both ways, and no disconnection is reported. */
	vanish(name: string): void;
}

export function patterned(length: number, salt = 0) {
	return Uint8Array.from({ length }, (_, at) => at * 7 + (at >> 8) + salt);
}

let adverts = 0;
const freshId = () => patterned(DISCOVERY_ID_BYTES, ++adverts);

/** Advertises and scans, and records all that the transport reports. */
export function switchOn(transport: Radio) {
	const links: string[] = [];
	const everUp: string[] = [];
	const packets: Uint8Array[] = [];
	const signals: number[] = [];
	transport.onPacket((peerId, packet) => {
		expect(links).toContain(peerId);
		packets.push(packet);
	});
	transport.advertise(freshId());
	const scan = transport.scan({
		up(peerId) {
			expect(everUp).not.toContain(peerId);
			everUp.push(peerId);
			expect(links.push(peerId)).toBeLessThanOrEqual(MAX_LINKS);
		},
		down(peerId) {
			expect(links).toContain(peerId);
			links.splice(links.indexOf(peerId), 1);
		},
		signal: (_, dBm) => void signals.push(dBm),
	});
	const send = (packet: Uint8Array, priority: Priority = Priority.text) =>
		transport.send(links[0], packet, priority);
	return { transport, scan, links, everUp, packets, signals, send };
}

export async function linkedPair(rig: Rig) {
	const a = switchOn(rig.add("a"));
	const b = switchOn(rig.add("b"));
	const linksAre = (count: number, limit = 2 * MINUTE) =>
		rig.until(
			() => a.links.length === count && b.links.length === count,
			limit,
		);
	rig.setInRange("a", "b", true);
	await linksAre(1);
	return { rig, a, b, linksAre };
}

/** What the mesh may rely on from any Radio. */
export function describeTransport(title: string, createRig: () => Rig) {
	describe(`the Transport contract: ${title}`, () => {
		test("phones link only in range, once, and stay linked while idle and rotating", async () => {
			const { rig, a, b } = await linkedPair(createRig());
			const distant = switchOn(rig.add("distant"));
			await rig.run(3 * MINUTE);
			a.transport.advertise(freshId());
			await rig.run(3 * MINUTE);
			expect(a.transport.state().get().bluetooth).toBe("on");
			for (const phone of [a, b])
				expect(phone.everUp).toEqual([phone.links[0]]);
			expect(distant.everUp).toEqual([]);
		});

		test("packets of every size arrive whole, once and in order, both ways", async () => {
			const { rig, a, b } = await linkedPair(createRig());
			const sizes = [1, 17, 18, 19, 180, 181, 510, 511, 3000, MAX_PACKET_BYTES];
			const packets = sizes.map(patterned);
			const written = packets.flatMap((packet) => [
				a.send(packet),
				b.send(packet),
			]);
			await rig.run(2 * MINUTE);
			expect(await Promise.all(written)).not.toContain(false);
			expect(a.packets).toEqual(packets);
			expect(b.packets).toEqual(packets);
		});

		test("a text overtakes media that is already on its way", async () => {
			const { rig, a, b } = await linkedPair(createRig());
			void a.send(patterned(MAX_PACKET_BYTES), Priority.media);
			await rig.run(20);
			void a.send(patterned(100));
			await rig.until(() => b.packets.length === 2, 2 * MINUTE);
			expect(b.packets).toEqual([patterned(100), patterned(MAX_PACKET_BYTES)]);
		});

		test("send says no to an unknown link, a packet too long and a full queue", async () => {
			const { rig, a, b } = await linkedPair(createRig());
			const large = patterned(MAX_PACKET_BYTES);
			expect(await a.transport.send("nobody", large, Priority.text)).toBe(
				false,
			);
			expect(await a.send(patterned(MAX_PACKET_BYTES + 1))).toBe(false);
			for (let count = 0; count < 100; count++)
				void a.send(large, Priority.media);
			expect(await a.send(large, Priority.media)).toBe(false);
			void a.send(patterned(40));
			await rig.until(() => b.packets.some(({ length }) => length === 40));
		});

		test("parting fails what was not yet written, and meeting again makes a new link", async () => {
			const { rig, a, b, linksAre } = await linkedPair(createRig());
			const written = Array.from({ length: 40 }, () =>
				a.send(patterned(MAX_PACKET_BYTES)),
			);
			await rig.run(20);
			rig.setInRange("a", "b", false);
			await linksAre(0);
			expect(await written.at(-1)).toBe(false);
			rig.setInRange("a", "b", true);
			await linksAre(1);
			void a.send(patterned(300));
			await rig.run(20 * SECOND);
			expect(b.packets).toEqual([patterned(300)]);
		});

		test("a dropped link goes down at both ends, and the phones may link again", async () => {
			const { rig, a, b, linksAre } = await linkedPair(createRig());
			for (const dropper of [a, b]) {
				const before = [a.links[0], b.links[0]];
				dropper.scan.drop(dropper.links[0]);
				await rig.until(
					() => a.links[0] !== before[0] && b.links[0] !== before[1],
				);
				await linksAre(1);
			}
		});

		test("stopping ends every link for good", async () => {
			const { rig, a, b, linksAre } = await linkedPair(createRig());
			a.scan.stop();
			await linksAre(0);
			await rig.run(2 * MINUTE);
			expect([a.everUp.length, b.everUp.length]).toEqual([1, 1]);
		});

		test("Bluetooth going off and on is reported, and the link comes back by itself", async () => {
			const { rig, a, linksAre } = await linkedPair(createRig());
			const states: string[] = [];
			a.transport.state().watch(({ bluetooth }) => states.push(bluetooth));
			rig.setBluetooth("a", false);
			await linksAre(0);
			expect(states.at(-1)).toBe("off");
			rig.setBluetooth("a", true);
			await linksAre(1);
			expect(states.at(-1)).toBe("on");
		});

		test.each([
			["idle", 59 * SECOND],
			["sending", 9 * SECOND],
		])("a vanished peer's link goes down while %s", async (activity, limit) => {
			const { rig, a } = await linkedPair(createRig());
			await rig.run(SECOND);
			rig.vanish("b");
			if (activity === "sending") void a.send(patterned(40));
			await rig.run(limit);
			expect(a.links).toEqual([]);
		});

		test("either end can measure the signal, for as long as it asks", async () => {
			const { rig, a, b } = await linkedPair(createRig());
			for (const phone of [a, b]) {
				const measure = (links: string[]) =>
					phone.scan.prefer({ keep: [], measure: links, searching: false });
				measure([...phone.links]);
				await rig.run(10 * SECOND);
				measure([]);
				await rig.run(5 * SECOND);
				const readings = phone.signals.splice(0);
				expect(readings.length).toBeGreaterThanOrEqual(12);
				expect(Math.max(...readings)).toBeLessThan(0);
				await rig.run(10 * SECOND);
				expect(phone.signals).toEqual([]);
			}
		});

		test("a full phone makes room for newcomers, and keeps the links it prefers", async () => {
			const { rig, a } = await linkedPair(createRig());
			const arrive = (name: string) => {
				const phone = switchOn(rig.add(name));
				rig.setInRange("a", name, true);
				return phone;
			};
			arrive("sought");
			await rig.until(() => a.links.length === 2, 2 * MINUTE);
			const [kept, measured] = a.links;
			a.scan.prefer({ keep: [kept], measure: [measured], searching: false });
			const crowd = Array.from({ length: 12 }, (_, at) =>
				arrive(`stranger ${at}`),
			);
			await rig.until(
				() => crowd.every(({ everUp }) => everUp.length > 0),
				20 * MINUTE,
			);
			expect(a.links).toEqual(expect.arrayContaining([kept, measured]));
		});
	});
}
