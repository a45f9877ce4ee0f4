import { bytesToHex } from "@noble/ciphers/utils.js";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { receiptSecret } from "@/src/protocol/wire/channel-packet";
import { packetId } from "@/src/protocol/wire/packet";
import { Priority } from "@/src/transport/types";
import { createRig, numbered } from "./rig";

const NAME = "ab".repeat(8);
const PIECES = numbered("piece", 8);
const WHOLE = { name: NAME, pieces: 0xff };

/** `a` is the author. */
async function camp(names, memberNames) {
	const rig = createRig({ radio: { frameBytes: 512 } });
	const all = await rig.add(names);
	const nodes = Object.fromEntries(all.map((node) => [node.name, node]));
	const key = rig.groupKey(nodes.a);
	for (const name of `a${memberNames}`) nodes[name].addKey(key);
	return {
		...nodes,
		rig,
		key,
		line: (some) => rig.chain(...[...some].map((name) => nodes[name])),
		async sendFile() {
			for (const [index, piece] of PIECES.entries())
				await nodes.a.send("group", piece, {
					bytes: 8192,
					confirm: false,
					priority: Priority.media,
					bundle: { name: NAME, index },
				});
		},
		piecesSent: () => all.flatMap((node) => node.sent("packet")).length,
		async carriers() {
			const usages = await Promise.all(all.map((node) => node.carried()));
			return [...names].filter((_, at) => usages[at].count > 0).join("");
		},
	};
}

test("pieces cross only the links that lead to those who want them, once each", async () => {
	const { rig, line, sendFile, piecesSent, carriers, a, m, n } = await camp(
		"abcmnxy",
		"mn",
	);
	for (const names of ["xabcm", "ybcn"]) await line(names);
	await sendFile();
	const onEnd = jest.fn();
	for (const member of [m, n]) member.mesh.gather(WHOLE, onEnd);
	await rig.run(15 * SECOND);
	expect([m.inbox(), n.inbox()]).toEqual([PIECES, PIECES]);
	expect(onEnd).toHaveBeenCalledTimes(2);
	await rig.run(4 * MINUTE);
	expect([piecesSent(), await carriers()]).toEqual([4 * PIECES.length, "bcmn"]);

	for (const piece of PIECES) await a.finish(piece);
	await rig.run(SECOND);
	expect(await carriers()).toBe("");
	await rig.run(HOUR);
	expect(piecesSent()).toBe(4 * PIECES.length);
});

test("they cross eight links, and never nine", async () => {
	const { rig, line, sendFile, i, j } = await camp("abcdefghij", "ij");
	await line("abcdefghij");
	await sendFile();
	const gaveUp = jest.fn();
	i.mesh.gather(WHOLE);
	j.mesh.gather(WHOLE, gaveUp);
	await rig.run(30 * SECOND);
	expect([i.inbox(), j.inbox()]).toEqual([PIECES, []]);
	expect(gaveUp).toHaveBeenCalled();
});

test.each([
	["goes down", (rig, { a, b }) => rig.part(a, b), 10 * SECOND],
	["falls silent", (rig) => rig.air.setVanished("b", true), 40 * SECOND],
])(
	"when a link on the way %s, the rest comes by another",
	async (_, cut, within) => {
		const scene = await camp("abcdefm", "m");
		const { rig, line, sendFile, a, m } = scene;
		await line("abcmfeda");
		await sendFile();
		m.mesh.gather(WHOLE);
		await rig.until(() => m.inbox().length === 2);
		cut(rig, scene);
		await rig.run(within);
		expect(m.inbox().sort()).toEqual(PIECES);
		expect(a.sent("packet").length).toBeLessThan(2 * PIECES.length);
	},
);

test("an unfinished file goes to the phones within two links, and one who returns draws it from them", async () => {
	const { rig, line, sendFile, carriers, a, b, m } = await camp("abcdem", "m");
	await line("abcde");
	await sendFile();
	await rig.run(MINUTE);
	rig.part(a, b);
	await rig.run(HOUR);
	expect(await carriers()).toBe("bc");
	await line("em");
	m.mesh.gather(WHOLE);
	await rig.run(15 * SECOND);
	expect(m.inbox()).toEqual(PIECES);
	expect(m.arrivals[0].remaining / HOUR).toBeCloseTo(71, 1);
});

test("most phones that pieces only pass through drop them, and a few keep them as members do", async () => {
	const { rig, line, sendFile, carriers, a, b, m } = await camp(
		"abcdefghm",
		"m",
	);
	await line("abcdefghm");
	await sendFile();
	m.mesh.gather(WHOLE);
	await rig.run(MINUTE);
	rig.part(a, b);
	await rig.run(HOUR);
	expect(await carriers()).toMatch(/^[b-h]{1,3}m$/);
});

test("only its author can end a group's packet, and that rides in pockets", async () => {
	const { rig, key, line, carriers, a, b, p } = await camp("abmp", "m");
	const member = rig.addScripted("x");
	await line("pabm");
	await rig.chain(b, member);
	await a.send("group", "hello", { confirm: false });
	await rig.run(SECOND);
	rig.part(a, p);
	const { content } = a.sent("packet")[0].packet;
	const secret = receiptSecret(member.crypto, content, key.inbound);
	member.say({
		type: "receipt",
		receipts: [{ id: packetId(member.crypto, content), secret }],
	});
	await rig.run(SECOND);
	expect(await carriers()).toBe("bmp");

	await a.restart();
	await a.finish("hello");
	await rig.run(MINUTE);
	expect(await carriers()).toBe("p");
	await rig.meet(b, p);
	expect(await carriers()).toBe("");
});

test("recorded pieces, and queries for them, draw the same frames from a member as from anyone", async () => {
	async function framesFrom(members) {
		const { rig, line, sendFile, a, s } = await camp("abs", members);
		const prober = rig.addScripted("x");
		await line("ab");
		await sendFile();
		await rig.run(MINUTE);
		const frames = [];
		rig.air.tap(
			({ from, frame }) =>
				from === "s" && frame && frames.push(bytesToHex(frame)),
		);
		await rig.chain(s, prober);
		for (const { packet } of a.sent("packet")) prober.push(packet.content, 3);
		for (const id of ["00000001", "00000002"]) {
			prober.say({ type: "query", id, ...WHOLE, hops: 0, reach: 1 });
			await rig.run(HOUR);
		}
		expect(s.inbox()).toEqual(members ? PIECES : []);
		return frames;
	}
	expect(await framesFrom("s")).toEqual(await framesFrom(""));
});

test("after a rotation, no new neighbour hears a name that the phone asked for before it", async () => {
	const { rig, line, m } = await camp("abm", "m");
	await line("bm");
	await rig.run(15 * MINUTE - rig.timeline.monotonic() - SECOND);
	const gaveUp = jest.fn();
	m.mesh.gather(WHOLE, gaveUp);
	const follower = rig.addScripted("x");
	await rig.meet(m, follower, MINUTE);
	expect(m.sent("query").length).toBeGreaterThan(3);
	expect([follower.got("query"), gaveUp.mock.calls.length]).toEqual([[], 1]);
});

test("a burst of queries is cut short", async () => {
	const { rig, a } = await camp("a", "");
	const [flooder, listener] = ["x", "y"].map(rig.addScripted);
	await rig.chain(flooder, a, listener);
	for (let count = 0; count < 300; count++)
		flooder.say({
			type: "query",
			id: `${count}`.padStart(8, "0"),
			...WHOLE,
			hops: 0,
			reach: 8,
		});
	await rig.run(SECOND);
	expect(listener.got("query").length).toBeGreaterThanOrEqual(100);
	expect(listener.got("query").length).toBeLessThan(105);
});
