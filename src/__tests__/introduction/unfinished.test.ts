import { valuesOn } from "@/sim/inspection";
import { befriend, idOf, meet, sighting } from "@/sim/people";
import { blockPerson } from "@/src/actions/contacts";
import {
	closeIntroduction,
	confirmIntroduction,
	removeUnfinished,
	showInvitation,
} from "@/src/actions/introduction";
import { DAY, MINUTE } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { keyInUsePayload } from "@/src/protocol/payloads/pair";
import { beginPair } from "@/src/services/introduction/unfinished";
import { contactOf, expectTalking, read } from "../support/scene";
import {
	compareWords,
	confirmAll,
	gather,
	stateOf,
	tamper,
	unfinishedOn,
	verifiedBy,
} from "./gate";

/** Both have stored the secret, and the phones part before either hears so. */
async function partedAtTheLastStep({ chatting = false } = {}) {
	const { world, people } = await gather(chatting ? "Mum Sam" : "Mum Kit");
	const [mum, kit] = people;
	if (chatting) await befriend(world, mum, kit);
	const held = [];
	const restorers = people.map((who) =>
		tamper(who, keyInUsePayload, (_fields, sending) => {
			held.push([who, sending]);
			return null;
		}),
	);
	await compareWords(world, people);
	await confirmAll(world, people);
	expect(sighting(mum, kit).contactId !== null).toBe(chatting);
	world.part(mum, kit);
	for (const restore of restorers) restore();
	for (const [who, sending] of held)
		await read(who, (tx) => who.phone.mesh.send(tx, sending));
	return { world, people, mum, kit };
}

test("a pair cut off at the last step is no contact, and finishes by itself a week and a restart later", async () => {
	const { world, people, mum, kit } = await partedAtTheLastStep();
	expect(stateOf(kit)).toMatchObject({ addedIds: [], unfinished: 1 });
	expect(people.map(verifiedBy)).toEqual(["", ""]);
	await kit.restart();
	await world.run(7 * DAY);
	expect(people.map(unfinishedOn)).toEqual(["Kit", "Mum"]);

	await meet(world, mum, kit);
	await world.settle();
	expect(people.map(verifiedBy)).toEqual(["Kit", "Mum"]);
	expect(people.map(unfinishedOn)).toEqual(["", ""]);
	expect(kit.device.noticeHistory).toMatchObject([
		{ title: expect.stringMatching(/Mum.* is verified/) },
	]);
	await expectTalking(world, mum, kit);
});

test("an unfinished pair outlasts the 24 hours of an earlier, unverified chat", async () => {
	const { world, people } = await partedAtTheLastStep({ chatting: true });
	await world.run(2 * DAY);
	expect((await contactOf(...people)).lapsed).toBe(true);
	await meet(world, ...people);
	await world.settle();
	expect(people.map(verifiedBy)).toEqual(["Sam", "Mum"]);
	await expectTalking(world, ...people);
});

test.each([
	["removing", ({ phone }, id) => removeUnfinished(phone, id)],
	[
		"blocking",
		({ phone }, id) => blockPerson(phone, { id, name: "", avatar: 0 }),
	],
])(
	"%s an unfinished pair erases it, and then neither side finishes",
	async (_name, end) => {
		const { world, people, mum, kit } = await partedAtTheLastStep();
		await end(kit, idOf(mum));
		await meet(world, mum, kit);
		await world.run(11 * MINUTE);
		expect(people.map(verifiedBy)).toEqual(["", ""]);
		for (const table of ["unfinished_pairs", "channel_keys", "outbox"])
			expect(valuesOn(kit, `SELECT 1 FROM ${table}`)).toEqual([]);
	},
);

test("with 28 people not finished, Add in person asks to remove some", async () => {
	const [a] = (await gather("A")).people;
	const { phone } = a;
	const secret = { secret: phone.crypto.random(32), role: "maker", rank: 1 };
	for (let count = 0; count < 28; count++)
		await read(a, (tx) =>
			beginPair(phone, tx, { id: `${count}`, nickname: "B" }, secret),
		);
	await expect(showInvitation(phone)).rejects.toThrow("Remove some");
	await removeUnfinished(phone, "0");
	await showInvitation(phone);
	expect(stateOf(a).step).toBe("showing");
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9])(
	"whenever phones part, restart or leave after confirming, a pair ends verified on both or on neither (seed %i)",
	async (seed) => {
		const { pick, between } = createRandom(seed, "faults");
		const { world, people } = await gather("H A Kit", { seed });
		const [host, a, kit] = people;
		await compareWords(world, people);
		for (const { phone } of people) await confirmIntroduction(phone);
		for (const _fault of [1, 2]) {
			await world.run(between(0, 400));
			await pick([
				() => world.part(host, pick([a, kit])),
				() => pick(people).restart(),
				() => closeIntroduction(pick(people).phone),
			])();
		}
		await world.run(pick([MINUTE, 20 * MINUTE]));
		const pairs = [
			[host, a],
			[host, kit],
			[a, kit],
		];
		for (const pair of pairs) await meet(world, ...pair);
		await world.run(MINUTE);
		for (const [one, other] of pairs) {
			const added = (await contactOf(one, other)) !== null;
			expect((await contactOf(other, one)) !== null).toBe(added);
			if (added) await expectTalking(world, one, other);
		}
	},
);
