import fc from "fast-check";
import { idOf, sighting } from "@/sim/people";
import { createWorld } from "@/sim/world";
import {
	blockPerson,
	removeContact,
	setRevoked,
	unblockPerson,
} from "@/src/actions/contacts";
import { setListed, switchMode } from "@/src/actions/settings";
import { confirmWords } from "@/src/actions/verification";
import { acceptWave, requestConsent, waveAt } from "@/src/actions/waves";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { reachOf, theirSideEndsAt } from "@/src/rules/reach";
import { isRecognised, recognitionOf } from "@/src/rules/recognition";
import { isBlocked } from "@/src/stores/blocks";
import { isAcceptOnItsWay } from "@/src/stores/sent-accepts";
import { listWaves } from "@/src/stores/waves";
import { Refusal } from "@/src/text/refusal";
import { contactOf, expectTalking, read, say, textsOf } from "./support/scene";

const oneOf = fc.constantFrom;
const step = (weight: number, kind: string, fields = {}) => ({
	weight,
	arbitrary: fc.record(
		{
			kind: fc.constant(kind),
			by: oneOf(0, 1),
			...fields,
			pause: oneOf(10, 60, 3 * SECOND, 20 * SECOND),
		},
		{ noNullPrototype: true },
	),
});

// Which pairs are in range. R is a stranger who only relays.
const places = oneOf("AB", "AB", "AB AR BR", "AR BR", "AR", "BR", "");

const accidents = fc.array(
	fc.oneof(
		step(3, "waveByKey"),
		step(3, "accept"),
		step(5, "text"),
		step(4, "move", { places }),
		step(2, "stayApart", { hours: oneOf(1, 23, 50) }),
		step(2, "restart"),
		step(4, "remove"),
		step(2, "verify"),
		step(2, "block"),
		step(1, "revoke"),
		step(1, "protect"),
		step(4, "relent"),
	),
	{ maxLength: 3 },
);

/** A wave and its Accept, with partings and accidents around them. Steps drawn one by one would seldom get this far. */
const attempts = fc
	.record({
		by: oneOf(0, 1),
		kind: oneOf("waveAtCard", "waveByKey"),
		places: oneOf("AB", "AB", "AB AR BR", "AR BR"),
		hoursToAccept: oneOf(0, 12, 23),
		hoursToMeet: oneOf(0, 0, 2, 13, 13, 25),
		before: fc.oneof(fc.constant([]), accidents),
		after: accidents,
	})
	.map(({ by, kind, places, hoursToAccept, hoursToMeet, before, after }) => {
		const apart = (hours) => (hours ? [{ kind: "stayApart", by, hours }] : []);
		return [
			{ kind: "move", by, places, pause: 5 * SECOND },
			{ kind, by, pause: 3 * SECOND },
			...apart(hoursToAccept),
			...before,
			{ kind: "accept", by: 1 - by },
			...after,
			...apart(hoursToMeet),
		];
	});

const histories = fc
	.array(attempts, { minLength: 1, maxLength: 4 })
	.map((parts) => parts.flat());

/** What the chat says, by the rules that its screen uses. */
async function standingOf(who, other) {
	const { settings, lifetime } = who.phone;
	const contact = await contactOf(who, other);
	if (!contact) return "noChat";
	const recognition = recognitionOf(
		contact,
		settings.get().mode,
		lifetime.now(),
	);
	if (!isRecognised(recognition)) return recognition;
	return reachOf({
		inRange: sighting(who, other)?.contactId === contact.id,
		acceptOnItsWay: await read(who, isAcceptOnItsWay, contact.id),
		theirTimeIsUp: (theirSideEndsAt(contact) ?? Number.NaN) <= lifetime.now(),
	});
}

async function live(seed: number, history) {
	const field = createWorld({ seed });
	const world = { ...field, settle: () => field.run(20 * SECOND) };
	const people = [await world.addPhone("A"), await world.addPhone("B")];
	const [a, b] = people;
	await world.addPhone("R");
	/** Those whom the other has shut out on purpose, which must look like absence. */
	const untold = new Set();
	const dropped = [];
	let texts = 0;

	const steps = {
		async waveAtCard(who, other) {
			const card = sighting(who, other);
			if (card && !card.contactId) await waveAt(who.phone, card.discoveryId);
		},
		waveByKey: (who, other) => requestConsent(who.phone, idOf(other)),
		async accept(who) {
			for (const { id } of await read(who, listWaves))
				await acceptWave(who.phone, id);
		},
		async text(who, other) {
			const body = `Text ${texts++}`;
			await say(who, other, body);
			const blocked = await read(other, isBlocked, idOf(who));
			if (blocked || (await contactOf(other, who))?.revoked) dropped.push(body);
		},
		move(_who, _other, { places }) {
			for (const pair of ["AB", "AR", "BR"])
				world.air.setInRange(pair[0], pair[1], places.includes(pair));
		},
		stayApart(who, other, { hours }) {
			steps.move(who, other, { places: "" });
			return world.run(hours * HOUR);
		},
		restart: (who) => who.restart(),
		remove: (who, other) => removeContact(who.phone, idOf(other)),
		verify: (who, other) => confirmWords(who.phone, idOf(other)),
		block: (who, other) =>
			blockPerson(who.phone, { id: idOf(other), name: "", avatar: 0 }),
		revoke: (who, other) => setRevoked(who.phone, idOf(other), true),
		protect: (who) => switchMode(who.phone, "protected"),
		async relent(who, other) {
			await switchMode(who.phone, "normal");
			await setListed(who.phone, true);
			await unblockPerson(who.phone, idOf(other));
			await setRevoked(who.phone, idOf(other), false);
		},
	};

	const standings = async () => [
		await standingOf(a, b),
		await standingOf(b, a),
	];

	try {
		steps.move(a, b, { places: "AB" });
		await world.run(5 * SECOND);
		for (const { kind, by, pause = 0, ...fields } of history) {
			const other = people[1 - by];
			if (["remove", "block", "revoke", "protect"].includes(kind))
				untold.add(other);
			try {
				await steps[kind](people[by], other, fields);
			} catch (error) {
				if (!(error instanceof Refusal)) throw error;
			}
			await world.run(pause);
		}

		steps.move(a, b, { places: "AB AR BR" });
		await world.run(MINUTE);
		const together = await standings();
		if (together.includes("inRange")) {
			expect(together).toEqual(["inRange", "inRange"]);
			await expectTalking(world, a, b);
		}
		const leftGuessing = people.filter(
			(who, at) => together[at] === "away" && !untold.has(who),
		);
		expect([together, leftGuessing.length]).toEqual([together, 0]);

		// Whatever went before, one wave and its Accept are enough.
		await steps.relent(a, b);
		await steps.relent(b, a);
		const [waver, waved] = seed % 2 ? [a, b] : [b, a];
		await steps.waveByKey(waver, waved);
		await world.settle();
		// "Wave again" first accepts a wave that is waiting, which may have been withdrawn.
		if ((await standingOf(waver, waved)) === "acceptOnItsWay") {
			await steps.waveByKey(waver, waved);
			await world.settle();
		}
		await steps.accept(waved);
		await world.settle();
		await expectTalking(world, a, b);
		const [ofA, ofB] = [await textsOf(a, b), await textsOf(b, a)];
		expect(
			dropped.filter((body) => ofA.includes(body) && ofB.includes(body)),
		).toEqual([]);
	} finally {
		await world.stop();
	}
}

test(
	"after any history of waves, blocks and partings, two people who are together can talk both ways or see why not",
	() =>
		fc.assert(fc.asyncProperty(fc.noShrink(fc.nat()), histories, live), {
			seed: Number(process.env.SEED ?? 1),
			numRuns: Number(process.env.RUNS ?? 25),
		}),
	HOUR,
);
