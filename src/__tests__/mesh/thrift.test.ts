import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { chargeFor } from "@/src/stores/mesh/charge";
import { many, plant, strangersPacket } from "./packets";
import { createRig, forgetSaid, numbered, PUBLIC, total } from "./rig";

const senders = (nodes) =>
	nodes.flatMap((node) => node.sent("packet").map(() => node.name)).join("");

test("later texts take the path of the first receipt, and find another when it breaks", async () => {
	const rig = createRig();
	const nodes = await rig.add("abcdez");
	const [a, b, c, d, e, z] = nodes;
	rig.pair(a, z);
	await rig.chain(a, b, c, z, e, d, b);
	async function pathOf(text, within) {
		forgetSaid(nodes);
		await a.send("z", text);
		await rig.run(within);
		expect(a.progress(text)).toEqual(["relayed", "delivered"]);
		await rig.run(SECOND);
		return senders(nodes);
	}
	await pathOf("scout", SECOND);
	expect(await pathOf("routed", 250)).toBe("abc");
	expect(nodes.flatMap((node) => node.sent("offer"))).toEqual([]);
	rig.air.setVanished("c", true);
	await pathOf("detour", 3 * SECOND);
	expect(await pathOf("routed again", 350)).toBe("abde");
	for (const node of nodes) expect((await node.carried()).count).toBe(0);
});

test("in a room where all hear all, each phone is sent a post once", async () => {
	const rig = createRig();
	const nodes = await rig.add("abcdefgh");
	for (const a of nodes) for (const b of nodes) if (a !== b) rig.link(a, b);
	await rig.run(10 * SECOND);
	await nodes[0].send(null, "post", PUBLIC);
	await rig.run(HOUR);
	expect(nodes.flatMap((node) => node.inbox())).toHaveLength(7);
	expect(senders(nodes)).toHaveLength(7);

	forgetSaid(nodes);
	await rig.run(8 * HOUR);
	expect(total(nodes[0].said) / 7 / 8).toBeLessThan(100);
});

test.each([
	[100, 1200],
	[10_000, 2500],
])(
	"five packets are found among %i shared ones for under %i bytes",
	async (shared, budget) => {
		const rig = createRig();
		const [a, b] = await rig.add("ab");
		const packets = many(shared + 5, () => strangersPacket(a.crypto));
		await plant(a, packets);
		await plant(b, packets.slice(5));
		async function bytesToReconcile() {
			forgetSaid([a, b]);
			await rig.meet(a, b);
			return total([
				...b.sent("survey"),
				...a.sent("split"),
				...a.sent("stock"),
			]);
		}
		expect(await bytesToReconcile()).toBeLessThan(budget);
		expect(senders([a, b])).toBe("aaaaa");
		expect(await bytesToReconcile()).toBe(8);
	},
);

test("a meeting moves the newest texts first, and files last", async () => {
	const rig = createRig();
	const [a, b] = await rig.add("ab");
	await plant(
		a,
		many(20, () => strangersPacket(a.crypto, 8000)),
	);
	const texts = await plant(
		a,
		many(2000, () => strangersPacket(a.crypto)),
	);
	await rig.meet(a, b, 9 * SECOND);
	const wanted = b
		.sent("want")
		.flatMap(({ ids }) => ids)
		.filter((id) => texts.includes(id));
	expect(wanted.slice(0, 32)).toEqual(texts.slice(-32).reverse());
	const { count, bytes } = await b.carried();
	expect(count).toBeGreaterThan(400);
	expect(bytes / count).toBeLessThan(chargeFor(200));
	await rig.meet(a, b, MINUTE);
	expect((await b.carried()).count).toBe(2020);
});

test("posts past a link's allowance come later, not never", async () => {
	const rig = createRig();
	const [a, b] = await rig.add("ab");
	for (const post of numbered("post", 30)) await a.send(null, post, PUBLIC);
	await rig.chain(a, b);
	expect(b.inbox()).toHaveLength(20);
	await rig.run(MINUTE);
	expect(b.inbox()).toHaveLength(30);
});
