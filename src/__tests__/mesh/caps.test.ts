import { utf8ToBytes } from "@noble/ciphers/utils.js";
import fc from "fast-check";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { packetId } from "@/src/protocol/wire/packet";
import { sealToKey } from "@/src/protocol/wire/sealed-packet";
import { chargeFor } from "@/src/stores/mesh/charge";
import { tallyRange } from "@/src/stores/mesh/ranges";
import {
	holds,
	many,
	plant,
	postUnderFreshKey,
	strangersPacket,
} from "./packets";
import { createRig, numbered, PUBLIC } from "./rig";

const PIECE_BYTES = chargeFor(8061);
const FULL = Math.floor(50_000_000 / PIECE_BYTES);
const pieces = ({ crypto }, count) =>
	many(count, () => strangersPacket(crypto, 8000));

async function relayWithNeighbour() {
	const rig = createRig();
	const [relay] = await rig.add("r");
	const peer = rig.addScripted("x");
	await rig.chain(relay, peer);
	return { rig, relay, peer };
}

test("after 72 hours, reboots included, a packet is gone everywhere and its author is told", async () => {
	const rig = createRig();
	const [a, b, c, away] = await rig.add("abcw");
	rig.pair(a, away);
	await a.send("w", "hi");
	await rig.meet(a, b);
	await rig.run(70 * HOUR);
	await rig.meet(b, c);
	c.device.reboot();
	await c.restart();
	await rig.run(2 * HOUR - MINUTE);
	expect((await c.carried()).count).toBe(1);
	await rig.run(MINUTE);
	for (const relay of [b, c]) expect((await relay.carried()).count).toBe(0);
	expect(a.progress("hi")).toEqual(["relayed", "expired"]);
});

test("at 50 MB the oldest go first, but not the outbox or what contacts brought", async () => {
	const { rig, relay, peer } = await relayWithNeighbour();
	await relay.send(null, "own", PUBLIC);
	await rig.run(SECOND);
	const own = peer.got("offer")[0].offers.map(({ id }) => id);
	const reserved = await plant(relay, pieces(relay, 10), "friend", true);
	const others = [];
	for (const [index, piece] of pieces(relay, FULL - 10).entries())
		others.push(...(await plant(relay, [piece], `link ${index % 20}`)));
	for (const piece of pieces(peer, 5)) peer.push(piece);
	await rig.run(10 * SECOND);
	expect(await relay.carried()).toEqual({
		count: FULL,
		bytes: FULL * PIECE_BYTES,
	});
	expect(await holds(relay, others.slice(0, 5))).toBe(0);
	expect(await holds(relay, [...own, ...reserved])).toBe(11);

	await relay.storage.transact(relay.mesh.clearCarried);
	expect(await relay.carried()).toEqual({ count: 0, bytes: 0 });
	expect(await holds(relay, own)).toBe(1);
	const spread = await relay.storage.transact((db) => tallyRange(db, ""));
	expect(spread.count).toBe(1);
	for (const piece of pieces(peer, 2)) peer.push(piece);
	await rig.run(10 * SECOND);
	expect(await relay.carried()).toEqual({ count: 2, bytes: 2 * PIECE_BYTES });
});

test.each([20, 125, 1400, 2100, 8000])(
	"packets of %i bytes count for the disk that they take",
	async (bytes) => {
		const [relay] = await createRig().add("r");
		const onDisk = () => relay.device.disk.database.serialize().length;
		const before = onDisk();
		const packets = many(1000, () => strangersPacket(relay.crypto, bytes));
		await plant(relay, packets, "0123456789ab-100");
		const ratio = (onDisk() - before) / (await relay.carried()).bytes;
		expect(ratio).toBeLessThanOrEqual(1);
		expect(ratio).toBeGreaterThan(0.75);
	},
);

test("a link past its share loses its own packets, whoever brings the next", async () => {
	const { rig, relay, peer } = await relayWithNeighbour();
	const newcomer = rig.addScripted("n");
	const flooder = relay.mesh.neighbours.get()[0].link;
	await rig.chain(relay, newcomer);
	const honest = await plant(relay, pieces(relay, 100));
	const flood = await plant(relay, pieces(peer, FULL - 100), flooder);
	for (const sender of [peer, newcomer])
		for (const piece of pieces(sender, 20)) sender.push(piece);
	await rig.run(MINUTE);
	expect(await holds(relay, honest)).toBe(100);
	expect(await holds(relay, flood)).toBe(flood.length - 40);
});

test.each([
	["its own", 0, 50],
	["passed on", 3, 140],
])(
	"field case 12: an SOS gets past 500 waves and 500 posts that a neighbour calls %s",
	async (_, hops, most) => {
		const { rig, relay, peer } = await relayWithNeighbour();
		const [caller, reader] = await rig.add("cd");
		await rig.chain(caller, relay, reader);
		const wave = { store: false, relay: false };
		const { publicKey } = relay.identity.sealing;
		for (const text of numbered("spam", 500)) {
			peer.push(postUnderFreshKey(peer.crypto, text), hops);
			peer.push(sealToKey(peer.crypto, utf8ToBytes(text), publicKey, wave));
		}
		await rig.run(3 * SECOND);
		await caller.send(null, "SOS", PUBLIC);
		await rig.run(3 * SECOND);
		expect(reader.inbox()).toContain("SOS");
		await rig.run(MINUTE);
		expect(relay.inbox().length).toBeLessThan(most);
	},
);

test("a neighbour that offers a packet and withholds it only delays it", async () => {
	const { rig, relay, peer } = await relayWithNeighbour();
	const [holder] = await rig.add("h");
	const [id] = await plant(holder, [strangersPacket(holder.crypto)]);
	peer.say({ type: "offer", offers: [{ id, hops: 1 }] });
	await rig.chain(relay, holder);
	await rig.run(SECOND);
	expect(await holds(relay, [id])).toBe(1);
});

test("forged receipts and forged posts change nothing", async () => {
	const { rig, relay, peer } = await relayWithNeighbour();
	const [a, away] = await rig.add("aw");
	rig.pair(a, away);
	rig.pair(relay, away);
	for (const author of [a, relay]) await author.send("w", "hi");
	await rig.chain(a, relay);
	const ids = peer.got("offer").flatMap((m) => m.offers.map(({ id }) => id));
	const receipts = ids.map((id) => ({ id, secret: peer.crypto.random(12) }));
	peer.say({ type: "receipt", receipts });
	const post = postUnderFreshKey(peer.crypto, "forged");
	post[50] ^= 1;
	peer.push(post);
	await rig.run(SECOND);
	expect(await holds(relay, [...ids, packetId(peer.crypto, post)])).toBe(2);
	expect([relay.progress("hi"), relay.inbox()]).toEqual([["relayed"], []]);
});

test("a link that asks for costly work without pause is slowed, then dropped", async () => {
	const { rig, relay, peer } = await relayWithNeighbour();
	const [friend] = await rig.add("f");
	rig.pair(friend, relay);
	await rig.chain(friend, relay);
	const { link } = peer;
	for (const text of numbered("text", 5)) {
		if (peer.link === link)
			many(900, () =>
				peer.say({ type: "survey", ranges: [{ prefix: "", sum: 1 }] }),
			);
		await friend.send("r", text);
		await rig.run(SECOND);
		expect(relay.inbox()).toContain(text);
	}
	expect(peer.got("split").length).toBeLessThan(250);
	expect(relay.mesh.neighbours.get().map((n) => n.link)).not.toContain(link);
});

test("random and damaged messages raise no failure and stop no text", async () => {
	const { rig, relay, peer } = await relayWithNeighbour();
	const [a, c] = await rig.add("ac");
	rig.pair(a, c);
	await plant(
		a,
		many(100, () => strangersPacket(a.crypto)),
	);
	await a.send("c", "before");
	await rig.chain(a, relay, c);
	const real = [...a.said, ...relay.said].map(({ bytes }) => bytes);
	const damaged = fc
		.tuple(fc.constantFrom(...real), fc.nat(), fc.nat(255), fc.nat(3))
		.map(([bytes, at, value, cut]) => {
			const copy = bytes.slice(0, cut === 0 ? at % bytes.length : undefined);
			copy[at % bytes.length] = value;
			return copy;
		});
	const noise = fc.oneof(damaged, damaged, fc.uint8Array({ maxLength: 300 }));
	for (const bytes of fc.sample(noise, { seed: 1, numRuns: 2000 })) {
		peer.write(bytes);
		await rig.run(30);
	}
	await a.send("c", "after");
	await rig.run(SECOND);
	expect(c.inbox()).toEqual(["before", "after"]);
	expect(relay.inbox()).toEqual([]);
});
