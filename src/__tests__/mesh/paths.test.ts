import { bytesToHex } from "@noble/ciphers/utils.js";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { PATHS } from "@/src/mesh/limits";
import { labelOf } from "@/src/protocol/wire/labels";
import { packetId } from "@/src/protocol/wire/packet";
import { createRig, forgetSaid, numbered } from "./rig";

const MAIL = { worth: "mail" };

/** From a to z there is a short way through b and c, and a long one through b, d and e. x and y only stand by. */
async function crowd() {
	const rig = createRig();
	const nodes = await rig.add("abcdexyz");
	const [a, b, c, d, e, x, y, z] = nodes;
	rig.pair(a, z);
	await rig.chain(a, x, y, a, b, c, z, e, d, b);
	await rig.run(MINUTE);
	const who = (type) =>
		nodes.flatMap((node) => node.sent(type).map(() => node.name)).join("");
	async function deliver(from, to, texts, within = SECOND) {
		forgetSaid(nodes);
		for (const text of texts) await from.send(to.name, text, MAIL);
		await rig.run(within);
		for (const text of texts)
			expect(from.progress(text)).toContain("delivered");
		await rig.run(15 * SECOND);
	}
	const carried = () =>
		Promise.all(nodes.map(async (node) => (await node.carried()).count));
	return { rig, nodes, a, b, c, d, e, x, z, who, deliver, carried };
}

test("first texts share one path request, and the answer needs none", async () => {
	const { a, z, who, deliver } = await crowd();
	await deliver(a, z, ["one", "two"]);
	expect(z.inbox()).toEqual(["one", "two"]);
	expect(a.sent("pathRequest")).toHaveLength(3);
	expect([who("packet"), who("offer")]).toEqual(["aabbcc", ""]);
	await deliver(z, a, ["answer"]);
	expect([who("packet"), who("offer"), who("pathRequest")]).toEqual([
		"bcz",
		"",
		"",
	]);
});

test.each([
	["a lost link", ({ rig, c, z }) => rig.part(c, z), SECOND, "aabbde"],
	[
		"a silent relay",
		({ rig }) => rig.air.setVanished("c", true),
		2 * SECOND,
		"aabbde",
	],
])(
	"a text goes round %s with no flood, and leaves no copy",
	async (_, breakPath, within, senders) => {
		const scene = await crowd();
		const { rig, a, z, who, deliver, carried } = scene;
		await deliver(a, z, ["first"]);
		breakPath(scene);
		await rig.run(SECOND);
		await deliver(a, z, ["second"], within);
		expect([who("packet"), who("offer")]).toEqual([senders, ""]);
		expect(new Set(await carried())).toEqual(new Set([0]));
	},
);

test("a path keeps to lasting links, although a passer-by offers a shorter one", async () => {
	const { rig, a, x, z, who, deliver } = await crowd();
	const [walker] = await rig.add("w");
	await rig.chain(a, walker, z);
	await deliver(a, z, ["text"]);
	expect([who("packet"), walker.sent("packet"), x.sent("packet")]).toEqual([
		"abc",
		[],
		[],
	]);
});

test("when lasting links run out of hops, the next request takes the shortest way", async () => {
	const rig = createRig();
	const line = await rig.add("abcdefghij");
	const [walker, ...others] = await rig.add("wxy");
	const [a, j] = [line[0], line[9]];
	rig.pair(a, j);
	await rig.chain(a, ...others, ...line);
	await rig.run(MINUTE);
	await rig.chain(a, walker, line[3]);
	await a.send("j", "first", MAIL);
	await rig.run(5 * SECOND);
	rig.part(a, walker);
	await rig.run(SECOND);
	await rig.chain(a, walker);
	forgetSaid(line);
	await a.send("j", "second", MAIL);
	await rig.run(SECOND);
	expect(j.inbox()).toEqual(["first", "second"]);
	expect(a.sent("offer")).toEqual([]);
});

test("mail for someone who has left goes to carriers within 3 s, and the next at once", async () => {
	const { rig, a, c, e, z, carried } = await crowd();
	for (const other of [c, e]) rig.part(other, z);
	await a.send("z", "first", MAIL);
	await rig.run(3 * SECOND);
	expect(await carried()).toEqual([0, 1, 1, 1, 1, 1, 1, 0]);
	await a.send("z", "second", MAIL);
	await rig.run(SECOND / 2);
	expect(await carried()).toEqual([0, 2, 2, 2, 2, 2, 2, 0]);
});

test("relays spread a stuck text if its author has gone", async () => {
	const { rig, a, b, c, z, deliver } = await crowd();
	await deliver(a, z, ["first"]);
	rig.part(c, z);
	await a.send("z", "second", MAIL);
	await rig.until(async () => (await b.carried()).count > 0);
	a.device.kill();
	await rig.run(15 * SECOND);
	expect(z.inbox()).toEqual(["first", "second"]);
});

test("a neighbour that answers every request and delivers nothing only delays a text", async () => {
	const { rig, a, z } = await crowd();
	const liar = rig.addScripted("l");
	await rig.chain(a, liar);
	await rig.run(MINUTE);
	await a.send("z", "text", MAIL);
	let lies = 0;
	await rig.until(() => {
		for (const { label, round } of liar.got("pathRequest").slice(lies)) {
			liar.say({
				type: "pathReply",
				start: label.slice(0, 8),
				round,
				path: Array(7).fill(1),
			});
			lies++;
		}
		return z.inbox().length > 0;
	}, 10 * SECOND);
	expect(liar.got("routed")).toHaveLength(2);
});

describe("a stranger's request with a recorded label", () => {
	async function answerTo({
		how = MAIL,
		prepare,
		alter = (label) => label,
		askedBefore,
	}) {
		const rig = createRig();
		const [author, carrier, subject] = await rig.add("acs");
		const [asker, onlooker] = ["x", "y"].map(rig.addScripted);
		rig.pair(author, subject);
		await author.send("s", "recorded", how);
		await rig.meet(author, carrier);
		const { content } = author.sent("packet")[0].packet;
		const label = alter(labelOf(packetId(author.crypto, content), content));
		await prepare?.({ rig, carrier, subject });
		await rig.chain(asker, subject, onlooker);
		const ask = (label) =>
			asker.say({ type: "pathRequest", far: false, label, round: 0, hops: 0 });
		if (askedBefore) {
			ask(label);
			for (const _ of numbered("filler", PATHS.requestsRemembered + 1)) {
				await rig.run(SECOND / PATHS.allowance.perSecond);
				ask(bytesToHex(asker.crypto.random(9)));
			}
			await rig.run(SECOND);
		}
		forgetSaid([subject]);
		ask(label);
		await rig.run(SECOND);
		return subject.said.map(({ type }) => type);
	}

	test("is answered for mail that would bring a receipt", async () => {
		expect(await answerTo({})).toEqual(["pathReply"]);
	});

	test.each([
		["a mark under another ID", { alter: (label) => `1fff${label.slice(4)}` }],
		["a label that was answered long ago", { askedBefore: true }],
		["a kind that may be refused", { how: {} }],
		[
			"a blocked contact's mail",
			{ prepare: ({ subject }) => subject.dropKeys("a") },
		],
		[
			"mail from the time of a block",
			{ prepare: ({ subject }) => subject.mayRefuse.push("a") },
		],
		[
			"mail that has come",
			{ prepare: ({ rig, carrier, subject }) => rig.meet(carrier, subject) },
		],
	])("is passed on like any other for %s", async (_, scene) => {
		expect(await answerTo(scene)).toEqual(["pathRequest"]);
	});
});

test("a burst of path requests is cut to the link's allowance", async () => {
	const rig = createRig();
	const [relay] = await rig.add("r");
	const [flooder, onlooker] = ["x", "y"].map(rig.addScripted);
	await rig.chain(flooder, relay, onlooker);
	for (const _ of numbered("request", 300))
		flooder.say({
			type: "pathRequest",
			far: false,
			label: bytesToHex(flooder.crypto.random(9)),
			round: 0,
			hops: 0,
		});
	await rig.run(10 * SECOND);
	expect(onlooker.got("pathRequest").length).toBeCloseTo(100, -1);
});

test("a pocketed phone rotates with its neighbour, unless it has only just done so", async () => {
	const rig = createRig();
	const line = await rig.add("abcd");
	const [first, ...rest] = line;
	for (const { device } of rest.slice(0, 2)) device.foreground.set(false);
	await rig.chain(...line);
	async function followers() {
		const before = rest.map(({ mesh }) => mesh.discoveryId.get());
		first.mesh.rotate();
		await rig.run(SECOND);
		return rest
			.filter(({ mesh }) => !before.includes(mesh.discoveryId.get()))
			.map(({ name }) => name);
	}
	await rig.run(6 * MINUTE);
	expect(await followers()).toEqual(["b", "c"]);
	await rig.run(4 * MINUTE);
	expect(await followers()).toEqual([]);
});
