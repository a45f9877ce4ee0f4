import { chatOf } from "@/sim/people";
import { blockPerson, removeContact, setRevoked } from "@/src/actions/contacts";
import { sendQuickText } from "@/src/actions/find";
import { sendPosition } from "@/src/actions/points";
import { SECOND } from "@/src/lib/durations";
import { RING_LASTS } from "@/src/rules/find";
import { createFamily } from "./family";

const CUT_OFFS = {
	revokes: (phone, id) => setRevoked(phone, id, true),
	blocks: (phone, id) => blockPerson(phone, { id, name: "Them", avatar: 0 }),
	removes: removeContact,
};

async function ringing() {
	const family = await createFamily();
	await family.find.start();
	await family.find.ring();
	family.parent.device.foreground.set(false);
	family.find.sounded();
	return family;
}

test("I'm here ends the ring and tells the seeker, however often, and the search goes on", async () => {
	const { world, child, find } = await ringing();
	for (const _ of [1, 2, 3]) {
		find.tap("here");
		await world.run(SECOND);
		expect([child.device.ringing.get(), find.notice()?.kind]).toEqual([
			false,
			"search",
		]);
		expect(find.live()).toMatchObject({ ring: "answered", level: "near" });
		expect(find.sounded()[0]).toEqual(["Child answered"]);
		await find.ring();
		expect(child.device.ringing.get()).toBe(true);
	}
});

test("Stop sounds on the seeker's phone, and the next notification turns Find off", async () => {
	const { world, child, find } = await ringing();
	find.tap("stop");
	await world.run(SECOND);
	expect(find.sounded()).toEqual([["Child stopped the search"], []]);
	child.device.tapNotice(`sought-${find.seekerId}`, "turnOff");
	await world.run(SECOND);
	expect(child.device.notices.size).toBe(0);
	await expect(find.start()).rejects.toThrow(/Allow to find me/);
});

test("sending a position ends the ring before there is a fix", async () => {
	const { child, find } = await ringing();
	await expect(sendPosition(child.phone, find.seekerId)).rejects.toThrow(
		"No position",
	);
	expect(child.device.ringing.get()).toBe(false);
});

test("a ready-made text that is tapped twice goes once", async () => {
	const { world, parent, child, find } = await ringing();
	for (const _ of [1, 2]) {
		await sendQuickText(parent.phone, find.soughtId, "Stay there");
		await world.run(SECOND / 2);
	}
	expect(await chatOf(child, parent)).toMatchObject([{ body: "Stay there" }]);
});

test.each([
	[
		"blocks",
		1,
		({ child, find }) => CUT_OFFS.blocks(child.phone, find.seekerId),
	],
	["walks off", 1, ({ world, parent, child }) => world.part(parent, child)],
	["vanishes", 7, ({ world }) => world.air.setVanished("Child", true)],
])(
	"when the other phone %s, Ringing is gone within %i s",
	async (_, seconds, leave) => {
		const family = await ringing();
		await leave(family);
		await family.world.run(seconds * SECOND);
		expect(family.find.live()?.ring).toBe("unknown");
	},
);

test("a ring that nobody touched is never called silenced", async () => {
	const { world, child, find } = await ringing();
	await world.run(RING_LASTS);
	expect(find.live()?.ring).toBe("rangOut");
	await find.ring();
	await child.restart();
	await world.run(20 * SECOND);
	expect(find.live()?.ring).toBe("interrupted");
});

test.each([
	["revokes", "directly"],
	["blocks", "directly"],
	["removes", "directly"],
	["revokes", "through a relay"],
])(
	"a seeker who %s the contact mid-ring ends the ring and the search, %s",
	async (verb, way) => {
		const { world, parent, child, find } = await ringing();
		if (way !== "directly") {
			const relay = await world.addPhone("Relay");
			for (const phone of [parent, child]) world.link(relay, phone);
			world.part(parent, child);
			await world.run(10 * SECOND);
		}
		const id = parent.phone.mesh.discoveryId.get();
		await CUT_OFFS[verb](parent.phone, find.soughtId);
		await world.run(SECOND);
		expect([child.device.ringing.get(), find.notice()]).toEqual([
			false,
			undefined,
		]);
		expect(parent.phone.mesh.discoveryId.get()).not.toEqual(id);
		await world.run(30 * SECOND);
		expect(
			child.phone.nearby.get().filter(({ contactId }) => contactId),
		).toEqual([]);
	},
);
