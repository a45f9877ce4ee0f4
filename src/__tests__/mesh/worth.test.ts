import { MINUTE, SECOND } from "@/src/lib/durations";
import { packetId } from "@/src/protocol/wire/packet";
import { Priority } from "@/src/transport/types";
import {
	many,
	plant,
	postUnderFreshKey,
	sosUnderFreshKey,
	strangersPacket,
} from "./packets";
import { createRig, numbered, PUBLIC } from "./rig";

const SOS = { ...PUBLIC, worth: "emergency" };
const SLOW = { radio: { bytesPerSecond: 8000 } };
const starting = (node, word) =>
	node.inbox().filter((text) => text.startsWith(word));

test("a newcomer gets 20 SOS from among 2,000 posts at once, then the newest posts, and news overtakes the rest", async () => {
	const rig = createRig(SLOW);
	const [caller, holder, newcomer] = await rig.add("chn");
	const { crypto } = holder;
	const posts = numbered("post", 2000);
	await rig.chain(caller, holder);
	await plant(
		holder,
		numbered("SOS", 20).map((text) => sosUnderFreshKey(crypto, text)),
	);
	await plant(
		holder,
		posts.map((text) => postUnderFreshKey(crypto, text)),
	);
	await rig.chain(holder, newcomer);
	expect(starting(newcomer, "SOS")).toHaveLength(20);

	await rig.run(30 * SECOND);
	expect(starting(newcomer, "post").slice(0, 100)).toEqual(
		posts.slice(-100).reverse(),
	);
	await caller.send(null, "new SOS", SOS);
	await caller.send(null, "new post", PUBLIC);
	await rig.run(2 * SECOND);
	expect(starting(newcomer, "new")).toEqual(["new SOS", "new post"]);
});

test("a link is given SOS, then texts, then posts, then files, whatever the order of asking", async () => {
	const rig = createRig(SLOW);
	const [holder] = await rig.add("h");
	const peer = rig.addScripted("x");
	const { crypto } = holder;
	await rig.chain(holder, peer);
	const ids = await plant(holder, [
		...many(2, () => strangersPacket(crypto, 8000)),
		...many(20, () => postUnderFreshKey(crypto, "post")),
		...many(20, () => strangersPacket(crypto)),
		...many(20, () => sosUnderFreshKey(crypto, "SOS")),
	]);
	peer.say({ type: "want", ids });
	await rig.run(10 * SECOND);
	const grades = peer
		.got("packet")
		.map(({ packet }) => packetId(crypto, packet.content)[0]);
	expect(grades).toHaveLength(62);
	const byLastArrival = [...new Set(grades.reverse())].reverse();
	expect(byLastArrival).toEqual(["0", "1", "2", "4"]);
});

test.each([
	["its own", 0, 20 + 12],
	["passed on", 3, 100 + 60],
])(
	"a flood of false SOS that a neighbour calls %s gets that link's allowance, and holds up nothing",
	async (_, hops, allowance) => {
		const rig = createRig(SLOW);
		const [a, relay, b] = await rig.add("arb");
		const flooder = rig.addScripted("x");
		rig.pair(a, b);
		rig.link(flooder, relay);
		await rig.chain(a, relay, b);
		for (const text of numbered("false", 300))
			flooder.push(sosUnderFreshKey(flooder.crypto, text.padEnd(1000)), hops);
		await rig.run(2 * SECOND);
		await a.send("b", "true text");
		await a.send(null, "true post", PUBLIC);
		await a.send(null, "true SOS", SOS);
		await rig.run(5 * SECOND);
		expect(starting(b, "true")).toHaveLength(3);
		await rig.run(MINUTE - 7 * SECOND);
		expect(starting(relay, "false").length).toBeLessThanOrEqual(allowance);
	},
);

test.each([
	["directly", "ab"],
	["along a path", "arb"],
])(
	"an urgent private packet goes %s in the same frames as any other",
	async (_, names) => {
		async function framesAt(priority) {
			const rig = createRig();
			const line = await rig.add(names);
			rig.pair(line[0], line.at(-1));
			await rig.chain(...line);
			const frames = [];
			rig.air.tap(({ frame }) => frames.push(frame));
			for (const text of ["first", "second"]) {
				await line[0].send("b", text, { priority });
				await rig.run(SECOND);
			}
			return frames;
		}
		expect(await framesAt(Priority.control)).toEqual(
			await framesAt(Priority.text),
		);
	},
);

test("a shorter way that is offered during a fetch counts, and the longer one hears of it", async () => {
	const rig = createRig();
	const [relay] = await rig.add("r");
	const [long, short] = ["l", "s"].map(rig.addScripted);
	await rig.chain(long, relay, short);
	const content = strangersPacket(long.crypto, 8000);
	const id = packetId(long.crypto, content);
	long.say({ type: "offer", offers: [{ id, hops: 7 }] });
	await rig.run(SECOND);
	short.say({ type: "offer", offers: [{ id, hops: 2 }] });
	await rig.run(SECOND);
	long.push(content, 7);
	await rig.run(SECOND);
	expect(long.got("offer").flatMap(({ offers }) => offers)).toEqual([
		{ id, hops: 3 },
	]);
	expect(short.got("want")).toEqual([]);
});
