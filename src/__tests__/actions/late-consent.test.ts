import { befriend, chatOf, idOf, meet, sighting, wave } from "@/sim/people";
import {
	blockPerson,
	removeContact,
	setRevoked,
	unblockPerson,
} from "@/src/actions/contacts";
import { acceptWave, requestConsent, waveAt } from "@/src/actions/waves";
import { admit } from "@/src/inbound/admission";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { PATIENTLY } from "@/src/services/sending";
import { isAcceptOnItsWay } from "@/src/stores/sent-accepts";
import { listWaves } from "@/src/stores/waves";
import {
	contactOf,
	expectTalking,
	read,
	say,
	strangers,
	textsOf,
	verifiedPair,
} from "../support/scene";

const personOf = (who) => ({ id: idOf(who), name: who.name, avatar: 0 });
const waveAtCard = (from, to) =>
	waveAt(from.phone, sighting(from, to).discoveryId);

/** A waves, they part, and B accepts 12 hours later. */
async function lateYes(options) {
	const scene = await strangers(options);
	const { world, a, b } = scene;
	const { id } = await wave(world, a, b);
	world.part(a, b);
	await world.run(12 * HOUR);
	await acceptWave(b.phone, id);
	return scene;
}

test("a yes that comes after the wave's own day still opens the chat on both phones", async () => {
	const { world, a, b } = await lateYes();
	await world.run(13 * HOUR);
	expect(await read(b, isAcceptOnItsWay, idOf(a))).toBe(true);
	await meet(world, a, b);
	await world.settle();
	expect(await read(b, isAcceptOnItsWay, idOf(a))).toBe(false);
	await expectTalking(world, a, b);
});

test.each([
	[50, ["First", "Second"], null],
	[62, [], "unanswered"],
])(
	"a yes is kept up while its sender writes, but not past the waver's listening: after %i hours",
	async (hours, arrived, endReason) => {
		const { world, a, b } = await lateYes();
		for (const text of ["First", "Second"]) {
			await world.run(20 * HOUR);
			await say(b, a, text);
		}
		await world.run((hours - 40) * HOUR);
		await meet(world, a, b);
		await world.settle();
		expect(await textsOf(a, b)).toEqual(arrived);
		expect(await contactOf(b, a)).toMatchObject({
			endReason,
			lapsed: endReason !== null,
		});
	},
);

test("a yes that a block held back goes out after the unblock", async () => {
	const { world, a, b } = await lateYes();
	await blockPerson(b.phone, personOf(a));
	await meet(world, a, b);
	await world.settle();
	expect(await contactOf(a, b)).toBeNull();
	await unblockPerson(b.phone, idOf(a));
	await world.settle();
	await expectTalking(world, a, b);
});

describe.each([1, 2, 3])("seed %i", (seed) => {
	test("the key of a yes that never arrived is given up for the next, even through a relay", async () => {
		const { world, a, b } = await strangers({ seed });
		const relay = await world.addPhone("R");
		for (const who of [a, b]) await meet(world, who, relay);
		// Twice, so that the dead key ranks above the next whichever id is lower.
		for (const _time of [1, 2]) {
			await requestConsent(a.phone, idOf(b));
			await world.settle();
			await removeContact(a.phone, idOf(b));
			await acceptWave(b.phone, (await read(b, listWaves))[0].id);
		}
		await requestConsent(b.phone, idOf(a));
		await world.settle();
		await acceptWave(a.phone, (await read(a, listWaves))[0].id);
		await world.settle();
		await expectTalking(world, a, b);
	});

	test("a phone that seals with a key which the other has erased is put right when they meet", async () => {
		const { world, a, b } = await strangers({ seed });
		await befriend(world, a, b);
		await requestConsent(a.phone, idOf(b));
		await world.settle();
		await acceptWave(b.phone, (await read(b, listWaves))[0].id);
		await world.settle();
		b.device.disk.database.exec(
			"DELETE FROM channel_keys WHERE rank = (SELECT max(rank) FROM channel_keys)",
		);
		await b.restart();
		await world.settle();
		await expectTalking(world, a, b);
	});
});

describe("a wave at someone the user blocked is refused", () => {
	test("for a contact, hours and a restart later", async () => {
		const { world, a, b } = await verifiedPair();
		await blockPerson(a.phone, personOf(b));
		world.part(a, b);
		await world.run(3 * HOUR);
		await a.restart();
		await meet(world, a, b);
		await expect(waveAtCard(a, b)).rejects.toThrow("You blocked");
		await wave(world, a, await world.addPhone("C"));
	});

	test("for a waver, while they stay in range and again once they wave", async () => {
		const { world, a, b } = await strangers();
		await wave(world, b, a);
		await blockPerson(a.phone, personOf(b));
		await world.run(20 * MINUTE);
		await expect(waveAtCard(a, b)).rejects.toThrow("You blocked");

		await a.restart();
		await world.run(MINUTE);
		await waveAtCard(b, a);
		await world.settle();
		await expect(waveAtCard(a, b)).rejects.toThrow("You blocked");
		expect(await read(b, listWaves)).toEqual([]);
		await unblockPerson(a.phone, idOf(b));
		await waveAtCard(a, b);
	});
});

describe.each([
	[
		"blocked",
		(a, b) => blockPerson(a.phone, personOf(b)),
		(a, b) => unblockPerson(a.phone, idOf(b)),
	],
	[
		"revoked",
		(a, b) => setRevoked(a.phone, idOf(b), true),
		(a, b) => setRevoked(a.phone, idOf(b), false),
	],
])("a text sent in the last 10 s of being %s", (_name, shut, reopen) => {
	test.each(["first", "later"])(
		"stays dropped when its %s copy stalls for 36 s on the link",
		async (stalled) => {
			const { world, a, b } = await verifiedPair();
			await shut(a, b);
			if (stalled === "first") world.part(a, b);
			await world.run(MINUTE);
			await say(b, a, "during");
			const sentAt = b.phone.lifetime.now();
			const payload = b.device.disk.database
				.prepare("SELECT payload FROM outbox WHERE ref LIKE 'message:%'")
				.pluck()
				.get();
			await world.run(10 * SECOND);
			await reopen(a, b);
			await say(b, a, "after");
			await world.run(MINUTE);

			const [key] = a.phone.keyring.liveKeysOf(`contact:${idOf(b)}`);
			const age = b.phone.lifetime.now() - sentAt - 36 * SECOND;
			await a.phone.storage.transact((tx) =>
				admit(a.phone, tx, {
					origin: { kind: "channel", key },
					payload: new Uint8Array(payload),
					remaining: PATIENTLY.lifetime - age,
					link: "stalled",
					hops: 1,
				}),
			);
			await meet(world, a, b);
			await world.run(MINUTE);
			expect((await chatOf(a, b)).map(({ body }) => body)).toEqual(["after"]);
		},
	);
});

test.each([1, 3])(
	"a text sent just after an unblock arrives within two minutes through %i relays",
	async (relays) => {
		const { world, a, b } = await verifiedPair();
		world.part(a, b);
		await blockPerson(a.phone, personOf(b));
		let last = a;
		for (let count = 0; count < relays; count++) {
			const relay = await world.addPhone(`R${count}`);
			await meet(world, last, relay);
			last = relay;
		}
		await meet(world, last, b);
		await say(b, a, "during");
		await world.run(10 * SECOND);
		await unblockPerson(a.phone, idOf(b));
		await world.run(30 * SECOND);
		await say(b, a, "after");
		await world.run(2 * MINUTE);
		expect(await textsOf(a, b)).toEqual(["after"]);
	},
);
