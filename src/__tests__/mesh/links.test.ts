import { bytesToHex } from "@noble/ciphers/utils.js";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { packetId } from "@/src/protocol/wire/packet";
import { Priority } from "@/src/transport/types";
import { createRig, DATAGRAM, forgetSaid, numbered } from "./rig";

const channelsSeenBy = (node) =>
	node.mesh.neighbours.get().map(({ channels }) => channels);
const idOf = (node) => bytesToHex(node.mesh.discoveryId.get());

test("proofs follow keys on a live link, in both directions", async () => {
	const rig = createRig();
	const [a, b] = await rig.add("ab");
	const [ours, theirs] = rig.pairKeys(a, b);
	await rig.chain(a, b);
	a.addKey(ours);
	await rig.run(SECOND);
	expect([a, b].map(channelsSeenBy)).toEqual([[[]], [[]]]);
	b.addKey(theirs);
	await rig.run(100);
	expect([a, b].map(channelsSeenBy)).toEqual([[["b"]], [["a"]]]);
	a.keys.set([{ ...ours, provesLinks: false }]);
	await rig.run(100);
	expect([a, b].map(channelsSeenBy)).toEqual([[[]], [[]]]);
});

test("with 100 contacts each, meeting costs half the baseline, and the same for a contact as for a stranger", async () => {
	async function bytesToMeet(contacts, knowEachOther) {
		const rig = createRig();
		const [a, b] = await rig.add("ab");
		for (const node of [a, b])
			node.keys.set(
				numbered("contact", contacts).map(
					(name) => rig.pairKeys(node, { name })[0],
				),
			);
		if (knowEachOther) rig.pair(a, b);
		let bytes = 0;
		rig.air.tap(({ frame }) => {
			bytes += frame?.length ?? 0;
		});
		await rig.chain(a, b);
		expect(channelsSeenBy(a)).toEqual([knowEachOther ? ["b"] : []]);
		return bytes;
	}
	const bytes = await bytesToMeet(99, true);
	expect(bytes).toBeLessThanOrEqual(2148 / 2);
	expect([await bytesToMeet(100, false), await bytesToMeet(65, false)]).toEqual(
		[bytes, bytes],
	);
});

test("a hint that fits proves nothing without its full proof", async () => {
	const rig = createRig();
	const [a] = await rig.add("a");
	const lucky = rig.addScripted("x");
	const [ours, theirs] = rig.pairKeys(a, lucky);
	a.addKey(ours);
	await rig.chain(a, lucky);
	const [{ challenge }] = lucky.got("hello");
	for (const [type, proved] of [
		["hints", []],
		["proofs", ["x"]],
	]) {
		lucky.say({
			type,
			proofs: lucky.proofsFor(challenge, [theirs.outbound], type),
		});
		await rig.run(SECOND);
		expect(channelsSeenBy(a)).toEqual([proved]);
	}
});

test("recorded and reflected proofs prove nothing", async () => {
	const rig = createRig();
	const [a, b] = await rig.add("ab");
	const stranger = rig.addScripted("x");
	rig.pair(a, b);
	await rig.chain(b, a, stranger);
	for (const { bytes } of [...b.said, ...a.said].filter(
		({ proofs }) => proofs,
	)) {
		stranger.write(bytes);
		await rig.run(SECOND);
		expect(channelsSeenBy(a).flat()).toEqual(["b"]);
	}
});

test("disconnecting a channel drops only that link, and its holder never hears the new ID on it", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, b);
	await rig.chain(b, a, c);
	const { link } = a.mesh.neighbours.get().find((n) => n.channels.length);
	const before = idOf(a);
	forgetSaid([a]);
	a.dropKeys("b");
	a.mesh.disconnect("b");
	await rig.run(200);
	expect(idOf(a)).not.toBe(before);
	expect(["b", "c"].map((n) => rig.air.linked("a", n))).toEqual([false, true]);
	expect(a.said.filter((message) => message.link === link)).toEqual([]);
	await rig.run(MINUTE);
	expect(channelsSeenBy(b)).toEqual([[]]);
});

test("seeking reports the signal of the channel's link only", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, b);
	rig.air.setSignal("a", "b", -50);
	rig.air.setSignal("a", "c", -80);
	const readings = [];
	const stop = a.mesh.seek("b", (dBm) => readings.push(dBm));
	await rig.chain(b, a, c);
	expect(new Set(readings.splice(0))).toEqual(new Set([-50]));
	stop();
	await rig.run(5 * SECOND);
	expect(readings).toEqual([]);
});

test("field case 4: a chat and a file run across the rotation, with one neighbour listed", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	await rig.chain(a, b, c);
	await rig.run(15 * MINUTE - 10 * SECOND);
	const before = idOf(b);
	const listed = new Set();
	a.mesh.neighbours.watch((neighbours) => listed.add(neighbours.length));
	for (const piece of numbered("piece", 32))
		await a.send("c", piece, { bytes: 8192, priority: Priority.media });
	for (const text of numbered("text", 40)) {
		await a.send("c", text);
		await rig.run(500);
		expect(c.inbox()).toContain(text);
	}
	expect(c.inbox()).toHaveLength(72);
	expect(idOf(b)).not.toBe(before);
	expect(bytesToHex(a.mesh.neighbours.get()[0].discoveryId)).toBe(idOf(b));
	expect(listed).toEqual(new Set([1]));
});

test("a wave key opens for one period after its rotation, sleep included", async () => {
	const rig = createRig();
	const [a, b] = await rig.add("ab");
	b.card.set(new Uint8Array());
	await rig.chain(a, b);
	const listedKey = () => a.mesh.neighbours.get()[0].listing.waveKey;
	async function wave(text, publicKey) {
		const audience = { kind: "sealed", publicKey };
		await a.send(null, text, { ...DATAGRAM, relay: false, audience });
		await rig.run(SECOND);
	}
	const first = listedKey();
	await rig.run(29 * MINUTE);
	await wave("in time", first);
	await rig.run(2 * MINUTE);
	await wave("late", first);
	const beforeSleep = listedKey();
	b.device.setSuspended(true);
	await rig.run(HOUR);
	b.device.setSuspended(false);
	await rig.run(MINUTE);
	await wave("stale", beforeSleep);
	await wave("fresh", listedKey());
	expect(b.inbox()).toEqual(["in time", "fresh"]);
});

test("field case 14: with nothing left in other phones, no six bytes come again after a rotation", async () => {
	const rig = createRig();
	const [a, near, relay, far, away] = await rig.add("anrfw");
	const stranger = rig.addScripted("x");
	for (const contact of [near, far, away]) rig.pair(a, contact);
	await rig.chain(relay, far);
	const earlier = new Set();
	const stretchesOf = ({ bytes }) =>
		Array.from({ length: bytes.length - 5 }, (_, at) =>
			bytesToHex(bytes.subarray(at, at + 6)),
		);
	for (const round of numbered("round", 4)) {
		await a.send("n", `near ${round}`);
		await rig.meet(a, near);
		await a.send("f", `far ${round}`);
		for (const other of [stranger, relay]) await rig.meet(a, other);
		const sent = a.said.splice(0).flatMap(stretchesOf);
		// An empty store's sum is zero on every phone.
		const personal = sent.filter(
			(stretch) => !stretch.endsWith("00".repeat(5)),
		);
		expect(personal.length).toBeGreaterThan(400);
		expect(personal.filter((stretch) => earlier.has(stretch))).toEqual([]);
		for (const stretch of personal) earlier.add(stretch);
		await rig.run(15 * MINUTE);
	}
	expect(far.inbox()).toHaveLength(4);
});

test("a packet that nobody has taken is offered under a new ID after a rotation", async () => {
	const rig = createRig();
	const [a, away] = await rig.add("aw");
	const stranger = rig.addScripted("x");
	rig.pair(a, away);
	await a.send("w", "waiting");
	async function offeredOnMeeting() {
		await rig.meet(a, stranger);
		const offers = stranger.heard.splice(0).flatMap((m) => m.offers ?? []);
		return [...new Set(offers.map(({ id }) => id))];
	}
	const before = await offeredOnMeeting();
	await rig.run(15 * MINUTE);
	const after = await offeredOnMeeting();
	expect([before.length, after.length]).toEqual([1, 1]);
	expect(after).not.toEqual(before);
});

test.each([
	["a rotation", (rig) => rig.run(15 * MINUTE)],
	["a restart", (_, author) => author.restart()],
])(
	"field case 14: after %s, an unlisted author offers its relayed packet just as its relay does",
	async (_, changeId) => {
		const rig = createRig();
		const [a, relay, carrier, away] = await rig.add("arcw");
		const stranger = rig.addScripted("x");
		rig.pair(a, away);
		await a.send("w", "waiting");
		await rig.meet(a, relay);
		await changeId(rig, a);
		async function offersOf(node) {
			await rig.chain(node, stranger);
			stranger.say({ type: "survey", ranges: [{ prefix: "", sum: 0 }] });
			await rig.meet(node, stranger);
			return stranger.heard.splice(0).flatMap((m) => m.offers ?? []);
		}
		const carried = await offersOf(relay);
		expect(carried).toHaveLength(1);
		expect(await offersOf(a)).toEqual(carried);

		for (const end of [a, away, a]) await rig.meet(carrier, end);
		expect(a.progress("waiting")).toEqual(["relayed", "delivered"]);
	},
);

test.each([
	["stored", {}],
	["datagram", DATAGRAM],
	["direct", { relay: false }],
])("refusing a %s packet sounds the same as having no key", async (_, how) => {
	async function heardFromMiddle(holdsKey) {
		const rig = createRig();
		const [a, b, c] = await rig.add("abc");
		const [ours, theirs] = rig.pairKeys(a, b, { provesLinks: false });
		a.addKey(ours);
		if (holdsKey) b.addKey(theirs);
		b.admits = jest.fn(() => false);
		await rig.chain(a, b, c);
		const frames = [];
		rig.air.tap(({ from, to, frame }) => {
			if (from === "b") frames.push([rig.timeline.monotonic(), to, frame]);
		});
		await a.send("b", "unwelcome", how);
		await rig.run(MINUTE);
		expect(b.admits.mock.calls.length > 0).toBe(holdsKey);
		return frames;
	}
	expect(await heardFromMiddle(true)).toEqual(await heardFromMiddle(false));
});

test("a packet recorded between two contacts opens on no other link", async () => {
	const rig = createRig();
	const [a, b] = await rig.add("ab");
	const stranger = rig.addScripted("x");
	rig.pair(a, b);
	await rig.chain(a, b, stranger);
	await a.send("b", "stored");
	await a.send("b", "datagram", DATAGRAM);
	await rig.run(SECOND);
	await b.restart();
	await rig.run(MINUTE);
	stranger.heard.length = 0;
	for (const { bytes } of a.sent("packet")) stranger.write(bytes);
	await rig.run(SECOND);
	expect(b.inbox()).toHaveLength(2);
	expect(stranger.heard).toEqual([]);
});

test("a former contact cannot find a phone by a packet that it once confirmed", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	const prober = rig.addScripted("x");
	rig.pair(a, c);
	await a.send("c", "hi");
	await rig.meet(a, b);
	await rig.meet(b, c);
	c.dropKeys("a");
	await rig.chain(c, prober);
	const { content } = a.sent("packet")[0].packet;
	const id = packetId(prober.crypto, content);
	prober.heard.length = 0;
	prober.say({ type: "offer", offers: [{ id, hops: 0 }] });
	prober.push(content);
	await rig.run(SECOND);
	expect(prober.heard.map(({ type }) => type)).toEqual(["want", "taken"]);
});

test("a stopped mesh says nothing and wakes nothing", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	await rig.chain(a, b);
	await a.send("c", "waiting");
	await rig.run(SECOND);
	a.mesh.stop();
	await rig.run(SECOND);
	forgetSaid([a]);
	const { wakeUps } = a.device.counts;
	rig.pair(a, b);
	await rig.run(100 * HOUR);
	expect([a.said, b.mesh.neighbours.get()]).toEqual([[], []]);
	expect(a.device.counts.wakeUps).toBe(wakeUps);
});
