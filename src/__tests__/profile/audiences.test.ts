import { addInPerson, befriend, idOf, meet, sighting } from "@/sim/people";
import { setCardHidden } from "@/src/actions/cards";
import {
	saveAvatar,
	saveNickname,
	savePhoto,
	saveWritten,
	setSociable,
} from "@/src/actions/profile";
import { setListed, switchMode } from "@/src/actions/settings";
import { DAY, MINUTE } from "@/src/lib/durations";
import { encodeCardFor, readCard } from "@/src/protocol/payloads/profile";
import { standInAvatar } from "@/src/rules/alias";
import {
	BLANK_CARD,
	filledFields,
	PROFILE_FIELDS,
	WRITTEN_FIELDS,
} from "@/src/rules/profile";
import { isHidden } from "@/src/services/profile/cards";
import {
	dropCopies,
	fetchFromContact,
	fetchFromStranger,
} from "@/src/services/profile/fetching";
import { listHiddenCards } from "@/src/stores/hidden-cards";
import { listMessages } from "@/src/stores/messages";
import { saveAudience } from "@/src/stores/profile";
import { eventText } from "@/src/text/events";
import { hashesOn } from "../attachments/files";
import {
	contactOf,
	openWorld,
	read,
	recordAir,
	strangers,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";
import { contactCard, givePhoto, offerOf, publicCard, sizeOf } from "./scene";

const AUDIENCES = ["nobody", "verified", "contacts", "public"];
const bornAgo = (age) => `${2025 - age}-06-14`;
const PRIVATE = {
	verified: "verified contacts public",
	contact: "contacts public",
	stranger: "",
};
const PROTECTED = { ...PRIVATE, contact: "" };
const SOCIABLE = { ...PRIVATE, stranger: "public" };

// The rules are written out again here, so that the test does not borrow them from the code.
test.each([
	[13, "protected", PROTECTED],
	[15, "protected", PROTECTED],
	...[16, 17, 18].flatMap((age) => [
		[age, "protected", PROTECTED],
		[age, "not Sociable", PRIVATE],
		[age, "Sociable but unlisted", PRIVATE],
		[age, "Sociable", SOCIABLE],
	]),
])(
	"aged %i and %s, every field reaches its audience and nobody else",
	async (age, state, reach) => {
		const world = openWorld();
		const owner = await world.addPhone("Owner", {
			birthDate: bornAgo(age),
			sociable: state !== "not Sociable",
		});
		const viewers = {
			verified: await world.addPhone("V"),
			contact: await world.addPhone("C"),
			stranger: await world.addPhone("S"),
		};
		await addInPerson(world, owner, viewers.verified);
		await (age >= 16 ? befriend : meet)(world, owner, viewers.contact);
		await meet(world, owner, viewers.stranger);
		const { waveKey = new Uint8Array(32).fill(9) } =
			sighting(viewers.stranger, owner).listing ?? {};

		await saveAvatar(owner.phone, 4321, "nobody");
		const hash = await givePhoto(owner, "nobody");
		for (const field of WRITTEN_FIELDS)
			await saveWritten(owner.phone, field, `my ${field}`, "nobody");
		await world.settle();
		if (state === "protected") await switchMode(owner.phone, "protected");
		if (state.endsWith("unlisted")) await setListed(owner.phone, false);
		const offer = offerOf(owner);
		const values = {
			avatar: 4321,
			photo: offer,
			about: "my about",
			availability: "my availability",
			interests: "my interests",
		};

		for (const turn of AUDIENCES.keys()) {
			const audienceOf = (field) =>
				AUDIENCES[(PROFILE_FIELDS.indexOf(field) + turn) % 4];
			// Past the editor's refusals, so that the check at sending is tried alone.
			await read(owner, (tx) =>
				owner.phone.profile.edit(tx, async () => {
					for (const field of PROFILE_FIELDS)
						await saveAudience(tx, field, audienceOf(field));
				}),
			);
			await world.settle();

			for (const [kind, viewer] of Object.entries(viewers)) {
				const expected = { ...BLANK_CARD };
				for (const field of PROFILE_FIELDS)
					if (reach[kind].includes(audienceOf(field)))
						expected[field] = values[field];
				if (kind === "stranger" && age < 18) expected.photo = null;
				const received = await (kind === "stranger" ? publicCard : contactCard)(
					viewer,
					owner,
				);
				expect({ kind, ...received }).toEqual({ kind, ...expected });
				const preview = encodeCardFor(kind, owner.phone.profile.own.get(), {
					...owner.phone.settings.get(),
					age,
				});
				expect(readCard(preview)).toEqual(received);
				expect(hashesOn(viewer)).toEqual([]);

				// As a client would that knows the photo's hash, offered or not.
				await read(viewer, (tx) =>
					kind === "stranger"
						? fetchFromStranger(
								viewer.phone,
								tx,
								offer,
								sighting(viewer, owner),
								waveKey,
							)
						: fetchFromContact(viewer.phone, tx, offer, idOf(owner)),
				);
				await world.settle();
				expect([kind, hashesOn(viewer)]).toEqual([
					kind,
					expected.photo ? [hash] : [],
				]);
				await read(
					viewer,
					dropCopies,
					kind === "stranger" ? null : idOf(owner),
				);
			}
		}
	},
);

test("public is refused in protected mode, and for a photo under 18 or with no warning", async () => {
	const world = openWorld();
	const teen = await world.addPhone("T", { birthDate: "2007-06-15" });
	const adult = await world.addPhone("A");
	await expect(givePhoto(teen, "public")).rejects.toThrow("from age 18");
	expect(hashesOn(teen)).toEqual([]);
	await givePhoto(adult, "contacts");
	await expect(savePhoto(adult.phone, null, "public")).rejects.toThrow(
		"warning",
	);

	await savePhoto(adult.phone, null, "public", true);
	await switchMode(adult.phone, "protected");
	await expect(
		saveWritten(adult.phone, "about", "hi", "public"),
	).rejects.toThrow("Protected mode");
	await expect(setSociable(adult.phone, true)).rejects.toThrow(
		"Protected mode",
	);
	await switchMode(adult.phone, "normal");
	await setListed(adult.phone, true);
	await setSociable(adult.phone, true);
	expect(filledFields(readCard(adult.phone.publicCard.get()))).toEqual([
		"avatar",
	]);
});

test("Sociable from set-up shows strangers the avatar alone, also after a restart", async () => {
	const { world, b } = await strangers({ radio: { frameBytes: 512 } });
	const owner = await world.addPhone("A rare nickname", { sociable: true });
	const frames = recordAir(world, owner);
	await owner.restart();
	await meet(world, owner, b);
	expect(publicCard(b, owner)).toEqual({
		...BLANK_CARD,
		avatar: owner.phone.me.get().avatar,
	});
	expect(Buffer.concat(frames).includes("rare nickname")).toBe(false);
});

test("an edit puts nothing on the air for those whose view stays the same", async () => {
	const { world, a, b } = await unverifiedPair();
	await setSociable(a.phone, true);
	await world.run(MINUTE);
	const sent = jest.spyOn(a.phone.transport, "send");
	await saveWritten(a.phone, "about", "for family", "verified");
	await saveWritten(a.phone, "interests", "my secret", "nobody");
	await givePhoto(a, "verified");
	await saveNickname(a.phone, "A");
	await world.settle();
	expect(sent).not.toHaveBeenCalled();

	await addInPerson(world, a, b);
	expect(sent).toHaveBeenCalled();
	expect(filledFields(await contactCard(b, a))).toEqual([
		"avatar",
		"photo",
		"about",
	]);
});

test("a contact who was away for days gets the latest name once, and sees that it changed", async () => {
	const { world, a, b } = await verifiedPair();
	expect((await contactOf(b, a)).avatar).toBe(a.phone.me.get().avatar);
	world.part(a, b);
	await world.run(MINUTE);
	for (const name of ["First", "  Ana   María "])
		await saveNickname(a.phone, name);
	await saveAvatar(a.phone, 7, "nobody");
	await expect(saveNickname(a.phone, "\u200b")).rejects.toThrow("Type a name");
	await a.restart();
	await world.run(4 * DAY);
	await meet(world, a, b);
	await world.settle();
	expect(await contactOf(b, a)).toMatchObject({
		nickname: "Ana María",
		avatar: standInAvatar(idOf(a)),
	});
	const lines = (await read(b, listMessages, idOf(a), -1)).map(({ body }) =>
		eventText(body),
	);
	expect(lines.filter((line) => line.includes("is now called"))).toEqual([
		"\u2068A\u2069 is now called \u2068Ana María\u2069",
	]);
});

test("a profile adds nothing to a later meeting of contacts", async () => {
	async function meetingBytes(fill) {
		const { world, a, b } = await verifiedPair();
		await fill(a);
		await world.settle();
		world.part(a, b);
		await world.run(MINUTE);
		const frames = recordAir(world, a);
		await meet(world, a, b);
		await world.settle();
		return sizeOf(frames);
	}
	expect(await meetingBytes((a) => givePhoto(a, "contacts"))).toBe(
		await meetingBytes(() => {}),
	);
});

test.each([true, false])(
	"a hidden card (Sociable: %s) stays hidden across a rotation, until it changes or is undone",
	async (sociable) => {
		const { world, a, b } = await strangers();
		const c = await world.addPhone("C", { sociable });
		await setSociable(b.phone, sociable);
		for (const other of [b, c]) await meet(world, a, other);
		const hidden = async () => {
			const marks = await read(a, listHiddenCards);
			return [b, c].map((other) =>
				isHidden(a.phone, marks, sighting(a, other)),
			);
		};

		const before = sighting(a, b);
		await setCardHidden(a.phone, before, true);
		if (sociable) await a.restart();
		await world.run(16 * MINUTE);
		expect(sighting(a, b).discoveryId).not.toBe(before.discoveryId);
		expect(await hidden()).toEqual([true, false]);
		world.part(a, b);
		await world.run(2 * MINUTE);
		await meet(world, a, b);
		expect(await hidden()).toEqual([true, false]);
		await world.run(16 * MINUTE);
		expect(await hidden()).toEqual([true, false]);
		await setCardHidden(a.phone, sighting(a, b), false);
		expect(await hidden()).toEqual([false, false]);

		await setCardHidden(a.phone, sighting(a, b), true);
		await saveWritten(b.phone, "about", "new", "public");
		await setSociable(b.phone, true);
		await world.settle();
		expect(await hidden()).toEqual([false, false]);
	},
);
