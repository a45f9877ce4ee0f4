import { thawPhone } from "@/sim/freeze/release";
import { addInPerson, idOf, meet } from "@/sim/people";
import { blockPerson, removeContact, setRevoked } from "@/src/actions/contacts";
import { saveAvatar, saveWritten, setSociable } from "@/src/actions/profile";
import { switchMode } from "@/src/actions/settings";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { filledFields } from "@/src/rules/profile";
import { hashesOn } from "../attachments/files";
import { openWorld, say, unverifiedPair, verifiedPair } from "../support/scene";
import { askContact, contactCard, givePhoto } from "./scene";

const WHOLE = ["avatar", "photo", "about"];

async function sharing(pair) {
	const { world, a, b } = await pair;
	await saveWritten(a.phone, "about", "Tent 4", "contacts");
	await givePhoto(a, "contacts");
	await world.settle();
	await askContact(b, a);
	await world.settle();
	const held = async () => filledFields(await contactCard(b, a));
	expect([await held(), hashesOn(b).length]).toEqual([WHOLE, 1]);
	return { world, a, b, held };
}

test.each([
	[
		"protected mode",
		unverifiedPair,
		({ a }) => switchMode(a.phone, "protected"),
		({ a }) => switchMode(a.phone, "normal"),
	],
	[
		"revoking",
		verifiedPair,
		({ a, b }) => setRevoked(a.phone, idOf(b), true),
		({ a, b }) => setRevoked(a.phone, idOf(b), false),
	],
	[
		"removing them",
		verifiedPair,
		({ a, b }) => removeContact(a.phone, idOf(b)),
		({ world, a, b }) => addInPerson(world, a, b),
	],
])(
	"%s takes the About and photo from a contact in range, until it is undone",
	async (_how, pair, end, undo) => {
		const scene = await sharing(pair());
		const { world, b, held } = scene;
		await end(scene);
		await world.run(MINUTE);
		expect([await held(), hashesOn(b)]).toEqual([["avatar"], []]);
		await undo(scene);
		await world.run(2 * MINUTE);
		expect(await held()).toEqual(WHOLE);
	},
);

test("a block withdraws nothing, and the card lapses as if its owner had left", async () => {
	const { world, a, b, held } = await sharing(unverifiedPair());
	await blockPerson(a.phone, { id: idOf(b), name: "B", avatar: 0 });
	await world.run(HOUR);
	world.part(a, b);
	await say(b, a, "This keeps my side of the chat open");
	await world.run(22 * HOUR);
	expect(await held()).toEqual(WHOLE);
	await b.restart();
	await world.run(HOUR + MINUTE);
	expect([await held(), hashesOn(b)]).toEqual([[], []]);
});

test.each(["a meeting", "a relayed message"])(
	"a verified contact's card lapses after a week apart, and %s brings it back",
	async (sign) => {
		const { world, a, b, held } = await sharing(verifiedPair());
		world.part(a, b);
		await world.run(6 * DAY);
		expect(await held()).toEqual(WHOLE);
		await world.run(DAY + MINUTE);
		expect(await held()).toEqual([]);
		if (sign === "a meeting") await meet(world, a, b);
		else {
			const relay = await world.addPhone("R");
			for (const end of [a, b]) await meet(world, end, relay);
			await say(a, b, "Back in town");
		}
		await world.run(2 * MINUTE);
		expect(await held()).toEqual(WHOLE);
	},
);

test("the avatar goes back to its audience when Sociable ends, unless the user chose another meanwhile", async () => {
	const a = await openWorld().addPhone("A", { sociable: true });
	const on = () => setSociable(a.phone, true);
	const off = () => setSociable(a.phone, false);
	const choose = (audience) => () => saveAvatar(a.phone, 7, audience);
	for (const [steps, audience] of [
		[[off], "contacts"],
		[[choose("nobody"), on, on, () => a.restart(), off], "nobody"],
		[[on, choose("public"), off], "nobody"],
		[[on, choose("verified"), off], "verified"],
		[[choose("public"), on, off], "public"],
		[[choose("nobody"), on, () => switchMode(a.phone, "protected")], "nobody"],
	]) {
		for (const step of steps) await step();
		expect(a.phone.profile.own.get().audiences.avatar).toBe(audience);
	}
});

test("an avatar that Sociable made public in 0.1.0 is public only while Sociable is on", async () => {
	const world = openWorld();
	const user = await thawPhone(world, "0.1.0");
	const audience = () => user.phone.profile.own.get().audiences.avatar;
	await world.settle();
	expect(audience()).toBe("public");
	await user.phone.settings.update({ sociable: false });
	await user.restart();
	await world.settle();
	expect(audience()).toBe("contacts");
});
