import { bytesToHex } from "@noble/ciphers/utils.js";
import {
	addInPerson,
	befriend,
	idOf,
	introductionsAt,
	scanCodeOf,
} from "@/sim/people";
import {
	blockPerson,
	removeContact,
	setFindAllowed,
	setLabel,
	setRevoked,
} from "@/src/actions/contacts";
import {
	closeIntroduction,
	confirmIntroduction,
	finishScanning,
	scanInvitation,
	showInvitation,
} from "@/src/actions/introduction";
import { wordsWith } from "@/src/actions/verification";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { cardsPayload } from "@/src/protocol/payloads/introduction";
import { contactOf, expectTalking, say, textsOf } from "../support/scene";
import {
	compareWords,
	confirmAll,
	gather,
	sentBy,
	stateOf,
	unfinishedOn,
	verifiedBy,
} from "./gate";

const block = (who, other) =>
	blockPerson(who.phone, { id: idOf(other), name: other.name, avatar: 0 });

test("a family of four sees one count and one set of words, and each pair gets a secret of its own", async () => {
	const { world, people } = await gather("Mum Dad Kit Sam");
	const [mum, dad, kit, sam] = people;
	const shown = [];
	for (const { phone } of people)
		phone.introduction.watch((view) => shown.push(view));
	await compareWords(world, people);
	const { words } = stateOf(mum);
	expect(people.map(stateOf)).toMatchObject(
		Array(4).fill({ people: 4, words }),
	);

	await confirmAll(world, [mum, dad, kit]);
	expect(people.map(verifiedBy)).toEqual(["", "", "", ""]);
	await confirmAll(world, [sam]);
	expect(people.map(verifiedBy)).toEqual([
		"Dad Kit Sam",
		"Kit Mum Sam",
		"Dad Mum Sam",
		"Dad Kit Mum",
	]);
	expect(await contactOf(kit, dad)).toMatchObject({
		verifiedByThem: true,
		findAllowed: false,
		findAllowedByThem: false,
	});
	const pairKeysOf = ({ phone }) =>
		phone.keyring.live
			.get()
			.filter((key) => key.provesLinks)
			.flatMap((key) => [key.inbound, key.outbound].map(bytesToHex));
	expect(new Set(people.flatMap(pairKeysOf)).size).toBe(12);
	await expectTalking(world, kit, dad);

	const values = shown.flatMap(Object.values).flat();
	expect(values.filter((value) => value && typeof value === "object")).toEqual(
		[],
	);
});

test("eight people add each other, and a ninth gets no seat", async () => {
	const { world, people } = await gather("A B C D E F G H I");
	const [host, ...guests] = people.slice(0, 8);
	await scanCodeOf(host, guests);
	await introductionsAt(world, guests, "seated");
	await scanInvitation(people[8].phone, stateOf(host).code);
	await introductionsAt(world, [people[8]], "failed");
	await finishScanning(host.phone);
	await introductionsAt(world, guests, "comparing");
	await confirmAll(world, people);
	expect(
		people.map((who) => verifiedBy(who).replaceAll(" ", "").length),
	).toEqual([...Array(8).fill(7), 0]);
});

test("two people see the words of Verify, and three see new ones each time", async () => {
	const { world, people } = await gather("A B C");
	const [a, b] = people;
	await compareWords(world, [a, b]);
	const ofVerify = await wordsWith(a.phone, idOf(b));
	expect([stateOf(a).words, stateOf(b).words]).toEqual([ofVerify, ofVerify]);
	const seen = new Set();
	for (const _time of [1, 2]) {
		for (const { phone } of people) await closeIntroduction(phone);
		await compareWords(world, people);
		seen.add(stateOf(a).words.join());
	}
	expect(seen.size).toBe(2);
});

test("the longest nicknames fit", async () => {
	const { world, people } = await gather("A");
	const nickname = "👩🏽‍❤️‍💋‍👨🏿".repeat(24);
	await addInPerson(world, people[0], await world.addPhone("B", { nickname }));
	expect(verifiedBy(people[0])).toBe(nickname);
});

test("verified, lapsed and removed contacts keep their history and choices, and talk", async () => {
	const { world, people } = await gather("H A B C");
	const [, a, b, c] = people;
	await addInPerson(world, a, b);
	await setFindAllowed(a.phone, idOf(b), true);
	await setLabel(a.phone, idOf(b), "Bee");
	await say(b, a, "from before");
	await befriend(world, a, c);
	await addInPerson(world, b, c);
	await removeContact(c.phone, idOf(b));
	await world.run(25 * HOUR);
	expect((await contactOf(a, c)).lapsed).toBe(true);

	await addInPerson(world, ...people);
	expect(await contactOf(a, b)).toMatchObject({
		name: "Bee",
		findAllowed: true,
	});
	expect(await textsOf(a, b)).toEqual(["from before"]);
	for (const [one, other] of [
		[a, b],
		[a, c],
		[b, c],
	])
		await expectTalking(world, one, other);
});

describe("blocks hold", () => {
	test("a blocked host's code is refused, and a blocked guest gets no seat", async () => {
		const { world, people } = await gather("A B");
		const [a, b] = people;
		await block(a, b);
		await scanCodeOf(a, [b]);
		await world.run(MINUTE);
		expect([stateOf(a).people, stateOf(b).cause]).toEqual([1, "unreachable"]);
		await showInvitation(b.phone);
		expect(await scanInvitation(a.phone, stateOf(b).code)).toBe("blocked");
	});

	test("between two guests, while the other pairs finish and the host sees cards of one size", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await compareWords(world, people);
		await block(a, b);
		const dealt = sentBy(a, cardsPayload);
		await confirmAll(world, people);
		expect(people.map(verifiedBy)).toEqual(["A B", "H", "H"]);
		expect(people.map(unfinishedOn)).toEqual(["", "", ""]);
		expect([stateOf(a), stateOf(b)]).toMatchObject([
			{ step: "done", addedIds: [idOf(host)], shutOut: 1 },
			{ step: "done", addedIds: [idOf(host)], shutOut: 0 },
		]);
		const [toHost, , toBlocked] = dealt[0].cards;
		expect(toBlocked.length).toBe(toHost.length);
	});

	test("a revoked contact stays revoked among three, and is restored only one to one", async () => {
		const { world, people } = await gather("A B C");
		const [a, b] = people;
		await addInPerson(world, a, b);
		await setRevoked(a.phone, idOf(b), true);
		await compareWords(world, people);
		await confirmAll(world, people);
		expect(verifiedBy(a)).toBe("C");
		await closeIntroduction(b.phone);
		await addInPerson(world, a, b);
		await expectTalking(world, a, b);
	});
});

describe("someone leaves", () => {
	test("before the words: their seat is free, and they can scan again", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await scanCodeOf(host, [a, b]);
		await world.settle();
		await closeIntroduction(a.phone);
		await b.restart();
		await world.settle();
		expect(stateOf(host).people).toBe(2);
		for (const { phone } of [a, b])
			await scanInvitation(phone, stateOf(host).code);
		await introductionsAt(world, [a, b], "seated");
		expect(stateOf(host).people).toBe(3);
	});

	test("by walking away: nobody is left waiting for the words", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await scanCodeOf(host, [a, b]);
		await world.settle();
		world.part(host, b);
		await finishScanning(host.phone);
		await world.run(MINUTE);
		expect(people.map((who) => stateOf(who).cause)).toEqual([
			"unreachable",
			"stopped",
			"unreachable",
		]);
	});

	test("by walking away while others scan: they are no longer counted", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await scanCodeOf(host, [a, b]);
		await world.settle();
		world.part(host, b);
		await world.run(MINUTE);
		expect(stateOf(host)).toMatchObject({ step: "showing", people: 2 });
	});

	test.each([
		["walking away", (world, host, b) => world.part(host, b)],
		["a restart", (_world, _host, b) => b.restart()],
	])("at the words, by %s: the others are soon told", async (_name, vanish) => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await compareWords(world, people);
		await vanish(world, host, b);
		await confirmAll(world, [host, a]);
		expect([host, a].map((who) => stateOf(who).cause)).toEqual([
			"unreachable",
			"stopped",
		]);
	});

	test("for a moment: it goes on over their new link", async () => {
		const { world, people } = await gather("H A");
		await compareWords(world, people);
		world.part(...people);
		await world.run(10_000);
		world.link(...people);
		await world.run(MINUTE);
		await confirmAll(world, people);
		expect(people.map(verifiedBy)).toEqual(["A", "H"]);
	});

	test("at the words: it ends for everyone", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await compareWords(world, people);
		await closeIntroduction(b.phone);
		await confirmAll(world, [host, a]);
		expect([host, a].map(stateOf)).toEqual(
			Array(2).fill({ step: "failed", cause: "stopped" }),
		);
		expect(people.map(verifiedBy)).toEqual(["", "", ""]);
	});

	test("after confirming: the others add each other, and nobody has half of a pair", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await compareWords(world, people);
		await confirmAll(world, [b]);
		await b.restart();
		await confirmAll(world, [host, a]);
		expect(people.map(verifiedBy)).toEqual(["A", "H", ""]);
		expect(people.map(unfinishedOn)).toEqual(["", "", ""]);
	});

	test("the host, at once after the last confirmation: its phone still passes the cards on", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		await compareWords(world, people);
		await confirmAll(world, [a, b]);
		await confirmIntroduction(host.phone);
		await closeIntroduction(host.phone);
		await world.settle();
		expect(people.map(verifiedBy)).toEqual(["A B", "B H", "A H"]);
	});
});

test.each([1, 2, 3, 4])(
	"two who scan each other at the same moment get one host (seed %i)",
	async (seed) => {
		const { world, people } = await gather("A B", { seed });
		const [a, b] = people;
		for (const { phone } of people) await showInvitation(phone);
		const [ofA, ofB] = people.map((who) => stateOf(who).code);
		await Promise.all([
			scanInvitation(a.phone, ofB),
			scanInvitation(b.phone, ofA),
		]);
		await world.run(2000);
		for (const { phone } of people) await finishScanning(phone);
		await introductionsAt(world, people, "comparing");
		await confirmAll(world, people);
		await expectTalking(world, a, b);
	},
);

test.each([
	["its screen is closed", (_world, a) => closeIntroduction(a.phone)],
	["the app restarts", (_world, a) => a.restart()],
	["ten minutes pass", (world) => world.run(11 * MINUTE)],
])("a code is dead once %s", async (_name, end) => {
	const { world, people } = await gather("A B");
	const [a, b] = people;
	await showInvitation(a.phone);
	const { code } = stateOf(a);
	await end(world, a);
	await scanInvitation(b.phone, code);
	await world.run(MINUTE);
	expect(["closed", "failed"]).toContain(stateOf(a).step);
	expect(stateOf(b)).toEqual({ step: "failed", cause: "unreachable" });
});
