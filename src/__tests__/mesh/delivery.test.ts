import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { Priority } from "@/src/transport/types";
import { createRig, DATAGRAM, numbered, PUBLIC } from "./rig";

test("a contact in range gets a text at once, and no bystander sees it", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, b);
	await rig.chain(c, a, b);
	await a.send("b", "hi");
	await rig.run(100);
	expect(b.inbox()).toEqual(["hi"]);
	expect(b.arrivals[0].hops).toBe(1);
	expect(a.progress("hi")).toEqual(["delivered"]);
	await rig.run(HOUR);
	expect(a.sent("packet")).toHaveLength(1);
	expect(await a.waiting()).toEqual({ count: 0, bytes: 0 });
});

test("texts wait through restarts and arrive in order, with their age", async () => {
	const rig = createRig();
	const [a, b] = await rig.add("ab");
	rig.pair(a, b);
	const texts = numbered("text", 20);
	for (const text of texts) await a.send("b", text, { bytes: 100 });
	expect(await a.waiting()).toEqual({ count: 20, bytes: 2000 });
	await rig.run(3 * HOUR);
	await a.restart();
	await rig.chain(a, b);
	expect(b.inbox()).toEqual(texts);
	expect(b.arrivals[0].remaining / HOUR).toBeCloseTo(69);
});

test("field case 3: a text and a post that can come two ways come once", async () => {
	const rig = createRig();
	const [a, b, c, d] = await rig.add("abcd");
	rig.pair(a, d);
	await rig.chain(a, b, d, c, a);
	await a.send("d", "text");
	await a.send(null, "post", PUBLIC);
	await rig.run(HOUR);
	expect(d.inbox().sort()).toEqual(["post", "text"]);
	expect(a.inbox()).toEqual([]);
	expect(a.progress("text")).toEqual(["relayed", "delivered"]);
	expect(a.progress("post")).toEqual(["relayed"]);
	for (const relay of [b, c]) expect((await relay.carried()).count).toBe(1);
});

test("field case 8: a suspended relay's packets survive and move on", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	await a.send("c", "hi");
	await rig.chain(a, b);
	b.device.setSuspended(true);
	rig.link(b, c);
	await rig.run(30 * MINUTE);
	expect(c.inbox()).toEqual([]);
	b.device.setSuspended(false);
	await rig.run(MINUTE);
	expect(c.inbox()).toEqual(["hi"]);
	expect(a.progress("hi")).toEqual(["relayed", "delivered"]);
});

test("a pocket carries a text there and its receipt back, across reboots", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	await a.send("c", "hi");
	for (const other of [a, c, a]) {
		expect(a.progress("hi")).not.toContain("delivered");
		await rig.meet(b, other);
		await rig.run(2 * HOUR);
		b.device.reboot();
		await b.restart();
	}
	expect(c.inbox()).toEqual(["hi"]);
	expect(a.progress("hi")).toEqual(["relayed", "delivered"]);
	expect(await b.carried()).toEqual({ count: 0, bytes: 0 });
});

test.each([
	["stored", {}],
	["datagram", DATAGRAM],
])(
	"a %s packet crosses eight links in two seconds, and never nine",
	async (_, how) => {
		const rig = createRig();
		const line = await rig.add("abcdefghij");
		const [a, i, j] = [line[0], line[8], line[9]];
		rig.pair(a, i);
		rig.pair(a, j);
		await rig.chain(...line);
		await a.send("i", "eight", how);
		await a.send("j", "nine", how);
		await rig.run(2 * SECOND);
		expect(i.arrivals.map(({ hops }) => hops)).toEqual([8]);
		await rig.run(HOUR);
		expect(j.inbox()).toEqual([]);
	},
);

test("a shorter way gives a packet that ran out of hops some back", async () => {
	const rig = createRig();
	const line = await rig.add("abcdefghij");
	rig.pair(line[0], line[9]);
	await rig.chain(...line);
	await line[0].send("j", "far");
	await rig.run(MINUTE);
	await rig.chain(line[6], line[8]);
	expect(line[9].arrivals.map(({ hops }) => hops)).toEqual([8]);
});

test("a text written to a vanished neighbour is not called relayed", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	await rig.chain(a, b, c);
	await a.send("c", "first");
	await rig.run(SECOND);
	rig.air.setVanished("b", true);
	await a.send("c", "second");
	await rig.run(HOUR);
	expect(a.progress("second")).toEqual([]);
});

test.each([
	["its lifetime", async (rig) => rig.run(72 * HOUR), ["relayed", "expired"]],
	[
		"its channel",
		async (_, a) => {
			expect(await a.cancel({ channel: "c" })).toEqual(["hi"]);
			a.dropKeys("c");
		},
		["relayed"],
	],
])("a receipt counts after the end of %s, unasked", async (_, end, before) => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	await a.send("c", "hi");
	await rig.meet(a, b);
	await rig.run(5 * HOUR);
	await rig.meet(b, c);
	await end(rig, a);
	expect(a.progress("hi")).toEqual(before);
	await a.restart();
	a.said.length = 0;
	await rig.meet(a, b);
	expect(a.progress("hi")).toEqual([...before, "delivered"]);
	expect(a.sent("offer")).toEqual([]);
});

test("a new sending replaces a waiting one, whose receipt then counts for nothing", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	await a.send("c", "read 1", { ref: "read" });
	await a.send("c", "read 2", { ref: "read" });
	await rig.meet(a, b);
	await rig.meet(b, c);
	await a.send("c", "read 3", { ref: "read" });
	await rig.meet(a, b);
	expect(c.inbox()).toEqual(["read 2"]);
	expect(a.progress("read")).not.toContain("delivered");
	expect((await a.waiting()).count).toBe(1);
});

test("a text that came before its key is opened when the key comes, even after a kill", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	const [ours, theirs] = rig.pairKeys(a, c);
	const group = rig.groupKey(a);
	a.keys.set([ours, group]);
	await rig.chain(a, b, c);
	await a.send("c", "early");
	await a.send("group", "all", { confirm: false });
	await rig.run(SECOND);
	c.addKey(theirs);
	await rig.run(SECOND);
	expect(c.inbox()).toEqual(["early"]);
	expect(a.progress("early")).toEqual(["relayed", "delivered"]);

	c.device.kill();
	c.addKey(group);
	await c.restart();
	await rig.run(MINUTE);
	await c.restart();
	await rig.run(MINUTE);
	expect(c.inbox()).toEqual(["early", "all"]);
});

test("a waiting text is sealed with the key that its channel has when it leaves", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	await a.send("c", "hi");
	await rig.chain(a, b);
	expect(a.sent("packet")).toEqual([]);
	a.addKey(rig.pairKeys(a, c)[0]);
	await rig.chain(b, c);
	expect(c.inbox()).toEqual([]);
	a.dropKeys("c");
	rig.pair(a, c);
	await rig.run(SECOND);
	expect(c.inbox()).toEqual(["hi"]);
});

test("a waiting group text keeps the key that it was written under", async () => {
	const rig = createRig();
	const [a, member, joiner] = await rig.add("amj");
	const [before, after] = [rig.groupKey(a), rig.groupKey(a)];
	for (const node of [a, member]) node.addKey(before);
	await a.send("group", "old", { confirm: false });
	a.keys.set([{ ...before, sends: false }, after]);
	joiner.addKey(after);
	await rig.chain(a, joiner, member);
	expect([member.inbox(), joiner.inbox()]).toEqual([["old"], []]);
});

test("a refused packet is sealed afresh once other receipts show the recipient is there", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c);
	c.admits = (text) => text === "header" || c.inbox().includes("header");
	await rig.chain(a, b, c);
	await a.send("c", "piece");
	await rig.run(HOUR);
	await a.send("c", "header");
	await rig.run(10 * SECOND);
	expect(c.inbox()).toEqual(["header", "piece"]);
});

test("group, public and sealed packets reach late arrivals, and ride on past their readers", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	const group = rig.groupKey(a);
	for (const member of [a, b, c]) member.addKey(group);
	await a.send("group", "group", { confirm: false });
	await a.send(null, "post", PUBLIC);
	await a.send(null, "request", {
		audience: { kind: "sealed", publicKey: b.identity.sealing.publicKey },
		confirm: false,
	});
	await rig.run(5 * HOUR);
	await rig.meet(a, b);
	await rig.meet(b, c);
	await rig.meet(a, c);
	expect(b.inbox().sort()).toEqual(["group", "post", "request"]);
	expect(c.inbox().sort()).toEqual(["group", "post"]);
	expect((await c.carried()).count).toBe(3);
	expect(b.sent("receipt")).toEqual([]);
	await rig.run(72 * HOUR);
	expect(a.progress("post")).toEqual(["relayed"]);
});

test("a wave is relayed when its neighbour has it, and expires when nobody does", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	b.card.set(new Uint8Array());
	await rig.chain(c, a, b);
	const { link, listing } = a.mesh.neighbours.get().find((n) => n.listing);
	const audience = { kind: "sealed", publicKey: listing.waveKey, via: link };
	const wave = { ...DATAGRAM, relay: false, audience };
	await a.send(null, "seen", wave);
	await rig.run(SECOND);
	rig.air.setVanished("b", true);
	await a.send(null, "unseen", wave);
	await rig.run(MINUTE);
	await a.send(null, "unsent", wave);
	await rig.run(SECOND);
	expect(b.inbox()).toEqual(["seen"]);
	expect(["seen", "unseen", "unsent"].map(a.progress)).toEqual([
		["relayed"],
		["expired"],
		["expired"],
	]);
});

test("a packet that may not be relayed, on a channel that proves no link, goes one hop to everyone", async () => {
	const rig = createRig();
	const [a, b, c] = await rig.add("abc");
	rig.pair(a, c, { provesLinks: false });
	await rig.chain(a, b, c);
	await a.send("c", "pairing", { relay: false });
	await rig.run(MINUTE);
	expect([c.inbox(), a.progress("pairing")]).toEqual([[], []]);
	expect((await b.carried()).count).toBe(0);
	await rig.chain(a, c);
	expect(c.inbox()).toEqual(["pairing"]);
	expect(a.progress("pairing")).toEqual(["delivered"]);
});

test.each([
	["directly", "ad"],
	["through relays", "abcd"],
])("a file goes %s once, and a text overtakes it", async (_, names) => {
	const rig = createRig();
	const line = await rig.add(names);
	const [bystander] = await rig.add("x");
	const [a, d] = [line[0], line.at(-1)];
	rig.pair(a, d);
	await rig.chain(bystander, ...line);
	const pieces = numbered("piece", 32);
	await a.send("d", "header");
	for (const piece of pieces)
		await a.send("d", piece, { bytes: 8192, priority: Priority.media });
	await rig.run(5 * SECOND);
	await a.send("d", "text");
	await rig.run(60 * (line.length - 1));
	expect(d.inbox()).toContain("text");
	await rig.run(12 * SECOND);
	expect(d.inbox().filter((text) => text.startsWith("piece"))).toEqual(pieces);
	await rig.run(HOUR);
	const bulk = a.sent("packet").filter(({ bytes }) => bytes.length > 8192);
	expect(bulk).toHaveLength(32);
});
