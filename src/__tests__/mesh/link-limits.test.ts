import { bareRadioBeside } from "@/sim/bare-radio";
import { BoundedMap } from "@/src/lib/bounded-map";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { sealForChannel } from "@/src/protocol/wire/channel-packet";
import { decodeMessage } from "@/src/protocol/wire/messages";
import { many, plant, postUnderFreshKey, strangersPacket } from "./packets";
import { createRig } from "./rig";

/** On a radio so fast that only the limits hold the neighbour back. */
async function besideFlooder() {
	const rig = createRig({
		radio: { bytesPerSecond: 1e9, frameBytes: 512, hopMs: 1 },
	});
	const [relay] = await rig.add("r");
	const peer = rig.addScripted("x");
	await rig.chain(relay, peer);
	async function pour(contents, hops = 0) {
		for (const content of contents) {
			peer.push(content, hops);
			await rig.run(0.1);
		}
		await rig.run(10 * SECOND);
	}
	return { rig, relay, peer, pour };
}

const inSixtyFours = (items) =>
	many(Math.ceil(items.length / 64), (_, at) =>
		items.slice(64 * at, 64 * (at + 1)),
	);

test("a neighbour that never greets is dropped", async () => {
	const rig = createRig();
	const [relay] = await rig.add("r");
	const { heard } = bareRadioBeside(rig, relay, []);
	const links = () =>
		heard.filter((bytes) => decodeMessage(bytes).type === "hello").length;
	await rig.run(40 * SECOND);
	expect(links()).toBe(1);
	await rig.run(30 * SECOND);
	expect(links()).toBe(2);
});

test.each([
	["posts", 100, 0, 20],
	["posts", 100, 3, 100],
	["clip pieces", 2600, 0, 64],
	["clip pieces", 2600, 3, 128],
])(
	"a burst of public packets is cut short: %s of %i bytes after %i hops",
	async (_, bytes, hops, most) => {
		const { relay, peer, pour } = await besideFlooder();
		await pour(
			many(most + 10, () => postUnderFreshKey(peer.crypto, "x".repeat(bytes))),
			hops,
		);
		expect((await relay.carried()).count).toBe(most);
	},
);

test("a burst of private packets is cut short", async () => {
	const { relay, peer, pour } = await besideFlooder();
	await pour(many(2400, () => strangersPacket(peer.crypto, 1)));
	const { count } = await relay.carried();
	expect(count).toBeGreaterThanOrEqual(2000);
	expect(count).toBeLessThan(2250);
});

test("few unstored packets are passed on", async () => {
	const { rig, relay, peer, pour } = await besideFlooder();
	const others = ["y", "z"].map(rig.addScripted);
	const listener = rig.addScripted("l");
	for (const other of [...others, listener]) await rig.chain(relay, other);
	const { crypto } = peer;
	const datagram = () =>
		sealForChannel(crypto, new Uint8Array(950), {
			key: crypto.random(32),
			tag: crypto.random(8),
			store: false,
			challenge: null,
		});
	await pour(many(30, datagram));
	expect(listener.got("packet")).toHaveLength(9);
	await rig.run(MINUTE);
	for (const each of [peer, ...others]) many(30, () => each.push(datagram()));
	await rig.run(SECOND);
	expect(listener.got("packet")).toHaveLength(9 + 18);
});

test("offers past a full queue are not fetched", async () => {
	const { rig, peer } = await besideFlooder();
	const all = many(1500, (_, at) => ({
		id: `1${String(at).padStart(15, "0")}`,
		hops: 1,
	}));
	for (const offers of inSixtyFours(all)) peer.say({ type: "offer", offers });
	await rig.run(SECOND);
	for (let answered = 0; answered < peer.got("want").length; answered++) {
		peer.say({ type: "gone", ids: peer.got("want")[answered].ids });
		await rig.run(50);
	}
	const asked = peer.got("want").flatMap(({ ids }) => ids).length;
	expect(asked).toBeGreaterThanOrEqual(1024);
	expect(asked).toBeLessThanOrEqual(1024 + 32);
});

test("wants past a full queue are answered with gone", async () => {
	const { rig, relay, peer } = await besideFlooder();
	const held = await plant(
		relay,
		many(400, () => strangersPacket(relay.crypto, 2000)),
	);
	rig.air.tune({ bytesPerSecond: 20_000 });
	for (const ids of inSixtyFours(held)) peer.say({ type: "want", ids });
	await rig.run(MINUTE);
	const served = peer.got("packet").length;
	expect(served).toBeGreaterThanOrEqual(256);
	expect(served).toBeLessThan(266);
	expect(peer.got("gone").flatMap(({ ids }) => ids)).toHaveLength(400 - served);
});

test("only the newest receipts are remembered and told", async () => {
	const { rig, relay } = await besideFlooder();
	const { database } = relay.device.disk;
	const settle = database.prepare(
		"INSERT INTO settled_packets (seq, id, secret, owed, expires_at) VALUES (?, hex(randomblob(8)), randomblob(12), 1, ?)",
	);
	for (const seq of [...many(40, (_, at) => at + 1), 50_000])
		settle.run(seq, HOUR);
	const [friend] = await rig.add("f");
	rig.pair(friend, relay);
	const [between] = await rig.add("b");
	await rig.chain(friend, between, relay);
	await friend.send("r", "hi");
	await rig.run(SECOND);
	expect(relay.sent("owed")[0].stubs).toHaveLength(32);
	expect(
		database.prepare("SELECT min(seq) FROM settled_packets").pluck().get(),
	).toBe(2);
});

test("a cache forgets its oldest entry", () => {
	const recent = new BoundedMap(2);
	for (const key of "abac") recent.set(key, true);
	expect([..."abc"].filter((key) => recent.get(key))).toEqual(["a", "c"]);
});
