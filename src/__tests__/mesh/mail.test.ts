import { bytesToHex } from "@noble/ciphers/utils.js";
import fc from "fast-check";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { Priority } from "@/src/transport/types";
import { many, plant, strangersPacket } from "./packets";
import { createRig, numbered } from "./rig";

const MAIL = { worth: "mail", bytes: 125 };

test("a phone gets its 11 texts from among 10,000 others within 20 s at 8 kB/s, and talks meanwhile", async () => {
	const rig = createRig({ radio: { bytesPerSecond: 8000 } });
	const [author, holder, returning] = await rig.add("ahr");
	rig.pair(author, returning);
	await rig.chain(author, holder);
	for (const text of numbered("text", 10)) await author.send("r", text, MAIL);
	await author.send("r", "SOS", { ...MAIL, priority: Priority.control });
	await rig.run(SECOND);
	await plant(
		holder,
		many(10_000, () => strangersPacket(holder.crypto)),
	);

	await rig.chain(holder, returning);
	await author.send("r", "live", MAIL);
	await rig.run(SECOND);
	expect(returning.inbox()).toContain("live");
	await rig.run(15 * SECOND);
	expect(new Set(returning.inbox()).size).toBe(12);
});

/**
 * All that a phone says to a stranger who offers it one packet in a backlog, with and
 * without the packet's key. `pickedOut` is whether it asked for anything ahead of the rest.
 */
async function probe({ shared = false, how = MAIL, forge, prepare }) {
	async function saidWith(holdsKey) {
		const rig = createRig();
		const [author, stranger, subject] = await rig.add("axs");
		const [ours, theirs] = shared
			? Array(2).fill({ ...rig.groupKey(author), channel: "s" })
			: rig.pairKeys(author, subject);
		const unrelated = shared
			? rig.groupKey(author)
			: rig.pairKeys(author, subject)[1];
		author.addKey(ours);
		subject.addKey(holdsKey ? theirs : unrelated);
		await author.send("s", "recorded", { ...how, confirm: !shared });
		await rig.meet(author, stranger);
		const { content } = author.sent("packet")[0].packet;
		await stranger.storage.transact(stranger.mesh.clearCarried);
		await prepare?.({ rig, author, subject });
		await plant(stranger, [
			...(forge?.(content, stranger.crypto) ?? [content]),
			...many(150, () => strangersPacket(stranger.crypto)),
		]);

		const said = [];
		// Hints look random under any key, so only their length can be compared.
		subject.loses = ({ type, bytes }) =>
			!said.push(
				rig.timeline.monotonic(),
				type === "hints" ? bytes.length : bytesToHex(bytes),
			);
		await rig.meet(stranger, subject, MINUTE);
		expect(subject.sent("browse")).not.toEqual([]);
		return { said, subject };
	}
	const [withKey, without] = [await saidWith(true), await saidWith(false)];
	return {
		same: withKey.said.join() === without.said.join(),
		pickedOut: withKey.subject.sent("claim").length > 0,
		confirmed: withKey.subject.sent("receipt").length > 0,
	};
}

test("mail that is picked out is confirmed too, so picking it out tells no more", async () => {
	expect(await probe({})).toEqual({
		same: false,
		pickedOut: true,
		confirmed: true,
	});
});

const refuse = ({ subject }) => {
	subject.admits = () => false;
};

test.each([
	[
		"a recorded tag and mark under fresh IDs",
		{
			forge: (content, crypto) =>
				many(20, () => {
					const forged = content.slice();
					forged.set(crypto.random(8), 40);
					return forged;
				}),
		},
	],
	["a group's packet", { shared: true }],
	[
		"a blocked contact's mail",
		{ prepare: ({ subject }) => subject.dropKeys("a") },
	],
	[
		"mail from the time of a block that has been lifted",
		{
			prepare({ subject }) {
				refuse({ subject });
				subject.mayRefuse = ["a"];
			},
		},
	],
	[
		"a contact's packet of a kind that may be refused",
		{ how: { bytes: 125 }, prepare: refuse },
	],
])(
	"%s draws the same answers, at the same times, as a stranger's",
	async (_, scene) => {
		expect(await probe(scene)).toEqual({
			same: true,
			pickedOut: false,
			confirmed: false,
		});
	},
);

test("mail that has come once is not picked out again", async () => {
	async function prepare({ rig, author, subject }) {
		const [carrier] = await rig.add("c");
		for (const end of [author, subject]) await rig.meet(carrier, end);
	}
	expect((await probe({ prepare })).pickedOut).toBe(false);
});

test("a neighbour that sends no labels holds up its own backlog for 20 s only", async () => {
	const rig = createRig();
	const [holder, asker] = await rig.add("ha");
	await plant(
		holder,
		many(150, () => strangersPacket(holder.crypto)),
	);
	holder.loses = ({ type }) => type === "labels";
	await rig.meet(holder, asker, 30 * SECOND);
	expect((await asker.carried()).count).toBe(150);
});

test("made-up labels, in any order and number, draw no claim and raise no failure", async () => {
	const rig = createRig();
	const [asker, contact] = await rig.add("ac");
	const peer = rig.addScripted("x");
	rig.pair(asker, contact);
	peer.splitsFor = ({ ranges }) =>
		ranges
			.filter(({ prefix }) => prefix.length < 2)
			.map(({ prefix }) => ({ prefix, sums: Array(16).fill(1) }));
	await rig.chain(asker, peer);
	const label = fc.uint8Array({ minLength: 9, maxLength: 9 }).map(bytesToHex);
	const page = fc.array(label, { minLength: 512, maxLength: 512 });
	for (const labels of fc.sample(page, { seed: 1, numRuns: 12 })) {
		peer.say({ type: "labels", labels });
		await rig.run(2 * SECOND);
	}
	expect(peer.got("browse")).toHaveLength(10);
	expect(peer.got("claim")).toEqual([]);
});
