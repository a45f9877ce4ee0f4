import { valuesOn } from "@/sim/inspection";
import { idOf, meet } from "@/sim/people";
import { blockPerson, unblockPerson } from "@/src/actions/contacts";
import { raiseSos } from "@/src/actions/sos";
import { SECOND } from "@/src/lib/durations";
import { decodeMessage } from "@/src/protocol/wire/messages";
import { many, plant, strangersPacket } from "../mesh/packets";
import { contactOf, say, textsOf, verifiedPair } from "../support/scene";
import { sosOn } from "./square";

/** A is with a stranger, whom B meets later. */
async function carriedToB() {
	const { world, a, b } = await verifiedPair();
	const carrier = await world.addPhone("C");
	world.part(a, b);
	await meet(world, a, carrier);
	const claims = [];
	carrier.phone.transport.onPacket((_link, bytes) =>
		claims.push(...(decodeMessage(bytes).starts ?? [])),
	);
	async function meetBehindBacklog() {
		await plant(
			carrier.phone,
			many(1000, () => strangersPacket(carrier.phone.crypto)),
		);
		await meet(world, carrier, b);
		await world.run(2 * SECOND);
	}
	return { world, a, b, carrier, claims, meetBehindBacklog };
}

test("a private SOS looks like a text to its carrier, and both go ahead of its backlog", async () => {
	const { world, a, b, carrier, claims, meetBehindBacklog } =
		await carriedToB();
	await raiseSos(a.phone, { status: "injured", audience: "verified" });
	await world.settle();
	const shapes = () =>
		valuesOn(
			carrier,
			"SELECT json_array(shelf, hex(substr(content, 1, 9)), length(content)) FROM relay_packets ORDER BY seq",
		);
	const texts = many(4, (_, step) => "x".repeat(1 + 16 * step));
	for (const text of texts) await say(a, b, text);
	await world.settle();
	const [sos, ...others] = shapes();
	expect(others).toContain(sos);

	await meetBehindBacklog();
	expect(claims).toHaveLength(5);
	expect([await textsOf(b, a), (await sosOn(b)).length]).toEqual([texts, 1]);
});

test("a public SOS takes the top grade", async () => {
	const { world, a, carrier } = await carriedToB();
	await raiseSos(a.phone, {
		status: "help",
		audience: "everyone",
		text: "🆘".repeat(280),
		place: "🚩".repeat(60),
	});
	await world.settle();
	expect(
		valuesOn(carrier, "SELECT substr(id, 1, 1) FROM relay_packets ORDER BY id"),
	).toEqual(["0", "1"]);
});

test("a text from the time of a block is not picked out once the block is lifted", async () => {
	const { world, a, b, claims, meetBehindBacklog } = await carriedToB();
	await blockPerson(b.phone, await contactOf(b, a));
	await world.settle();
	await say(a, b, "unwelcome");
	await world.settle();
	await unblockPerson(b.phone, idOf(a));
	await meetBehindBacklog();
	expect([claims, await textsOf(b, a)]).toEqual([[], []]);
});
