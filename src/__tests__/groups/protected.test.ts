import { valuesOn } from "@/sim/inspection";
import { addInPerson, befriend, idOf, meet } from "@/sim/people";
import {
	createGroup,
	inviteToGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { switchMode } from "@/src/actions/settings";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { sendFile } from "../attachments/files";
import { AGED_13, openWorld, read } from "../support/scene";
import {
	askForEverything,
	bringIn,
	fillChannelsOn,
	groupOn,
	isOnDisk,
	keysOf,
	markOf,
	namesIn,
	overhearOn,
	receiptsOf,
	textsIn,
} from "./camp";

const NICKNAME = "Bumblebee";
const SECRET = "I am at the swings";

/** A has verified B and C, who do not know each other. B is protected. */
async function family(answers = AGED_13, addB = addInPerson) {
	const world = openWorld();
	const a = await world.addPhone("A");
	const b = await world.addPhone("B", { ...answers, nickname: NICKNAME });
	const c = await world.addPhone("C");
	await addB(world, a, b);
	await addInPerson(world, a, c);
	const decrypted = overhearOn(c);
	const knownToC = () => [
		...[NICKNAME, SECRET, b.phone.signing.publicKey].filter(decrypted),
		...[NICKNAME, idOf(b)].filter((text) => isOnDisk(c, text)),
	];
	async function startWithB() {
		const id = await createGroup(a.phone, "Family", []);
		await bringIn(world, a, b, id);
		return id;
	}
	return { world, a, b, c, knownToC, startWithB };
}

const mustVerifyOn = async (owner, member, id) =>
	(await groupOn(owner, id)).members.find(({ id }) => id === idOf(member))
		.mustVerify;

test("an invitation counts the other invitees, and the owner sees whom a protected invitee must verify", async () => {
	const { world, a, b, c, knownToC } = await family();
	const id = await createGroup(a.phone, "Family", [b, c].map(idOf));
	await world.settle();
	expect((await groupOn(b, id)).unnamed).toHaveLength(1);
	await joinGroup(c.phone, id);
	await world.settle();
	await expect(joinGroup(b.phone, id)).rejects.toThrow("Protected mode");
	expect([await mustVerifyOn(a, b, id), knownToC()]).toEqual([
		[markOf(c, id)],
		[],
	]);

	await addInPerson(world, b, c);
	await joinGroup(b.phone, id);
	await world.settle();
	await sendText(b.phone, id, SECRET);
	await world.settle();
	expect([await mustVerifyOn(a, b, id), await textsIn(c, id)]).toEqual([
		[],
		[SECRET],
	]);
	expect(knownToC()).toHaveLength(5);
});

test("an invitation follows later invitations, and their withdrawal", async () => {
	const { world, a, b, c } = await family();
	const id = await createGroup(a.phone, "Family", [idOf(b)]);
	await inviteToGroup(a.phone, id, [idOf(c)]);
	await world.settle();
	await expect(joinGroup(b.phone, id)).rejects.toThrow("Protected mode");
	await leaveGroup(c.phone, id);
	await world.settle();
	await joinGroup(b.phone, id);
});

test("someone added later learns nothing of a protected member, and the owner sees that the member is not receiving", async () => {
	const { world, a, b, c, knownToC, startWithB } = await family();
	const id = await startWithB();
	await inviteToGroup(a.phone, id, [idOf(c)]);
	await world.settle();
	await sendFile(b, id, 9000);
	await sendText(b.phone, id, SECRET);
	await world.settle();
	await joinGroup(c.phone, id);
	await meet(world, b, c);
	await world.settle();
	await sendText(c.phone, id, "From a stranger");
	const sent = await sendText(a.phone, id, "Dinner");
	await world.settle();
	await askForEverything(c, id, [b]);
	await world.run(2 * MINUTE);
	expect([knownToC(), await namesIn(c, id)]).toEqual([[], ["A", "C"]]);
	expect(fillChannelsOn(c)).toEqual([]);
	expect(await mustVerifyOn(a, b, id)).toEqual([markOf(c, id)]);
	expect(await receiptsOf(a, sent)).toEqual({
		state: "relayed",
		[NICKNAME]: "paused",
		C: "has",
	});

	await removeFromGroup(a.phone, id, idOf(c));
	await world.run(2 * MINUTE);
	expect([
		await textsIn(b, id),
		await mustVerifyOn(a, b, id),
		knownToC(),
	]).toEqual([[SECRET, "Dinner"], [], []]);
});

test.each([
	["has not verified", []],
	["has verified", [SECRET]],
])(
	"what a protected member writes while away reaches a newcomer whom they %s: %j",
	async (standing, expected) => {
		const { world, a, b, c, knownToC, startWithB } = await family();
		if (standing === "has verified") await addInPerson(world, b, c);
		const id = await startWithB();
		for (const other of [a, c]) world.part(b, other);
		await bringIn(world, a, c, id);
		await world.run(HOUR);
		await sendText(b.phone, id, SECRET);
		await meet(world, a, b);
		await world.run(MINUTE);
		await askForEverything(c, id, [b]);
		await world.run(MINUTE);
		expect([await textsIn(a, id), await textsIn(c, id)]).toEqual([
			[SECRET],
			expected,
		]);
		expect(knownToC().length > 0).toBe(expected.length > 0);
	},
);

test("a stranger who comes to own the group gets no key, name or receipt from a protected member, who can still leave", async () => {
	const { world, a, b, c, knownToC, startWithB } = await family();
	const id = await startWithB();
	world.part(a, b);
	await bringIn(world, a, c, id);
	await leaveGroup(a.phone, id);
	await world.settle();
	await sendText(b.phone, id, SECRET);
	await meet(world, b, c);
	await world.run(2 * MINUTE);
	expect((await groupOn(c, id)).ownerId).toBe(idOf(c));
	await expect(sendText(b.phone, id, "Hello?")).rejects.toThrow(
		"Protected mode",
	);
	expect(
		valuesOn(c, "SELECT 1 FROM outbox WHERE ref LIKE 'group roster:%'"),
	).toHaveLength(1);

	await leaveGroup(b.phone, id);
	await world.run(MINUTE);
	expect([(await groupOn(c, id)).unnamed, knownToC()]).toEqual([[], []]);
});

describe.each(["A", "B"])(
	"a stranger with a modified client who hands the group to %s",
	(heir) => {
		/** C owns the group, and A is back in it. Resolves once C has run `sql` on its own database and left. */
		async function handOn(sql) {
			const { world, a, b, c, startWithB } = await family();
			const id = await startWithB();
			await bringIn(world, a, c, id);
			await leaveGroup(a.phone, id);
			await world.run(MINUTE);
			await bringIn(world, c, a, id);
			await world.run(MINUTE);
			expect((await groupOn(b, id)).ownerId).toBe(idOf(c));
			const [successor, other] = heir === "A" ? [a, b] : [b, a];
			const strangersKeys = keysOf(c, id);
			await read(c, async (tx) => {
				await tx.run(
					"UPDATE members SET id = ? WHERE mark = ?",
					idOf(b),
					markOf(b, id),
				);
				await tx.run(
					`UPDATE members SET mustVerify = '[""]' WHERE id = ?`,
					idOf(other),
				);
				await tx.run(sql);
			});
			await leaveGroup(c.phone, id);
			await world.run(MINUTE);
			expect((await groupOn(successor, id)).ownerId).toBe(idOf(successor));
			return { world, id, a, b, successor, strangersKeys };
		}

		test("cannot have a protected member resume under a key that the stranger has", async () => {
			const { id, b, strangersKeys } = await handOn(
				"UPDATE chat_groups SET rank = rank - 1",
			);
			expect(strangersKeys).not.toContainEqual(keysOf(b, id)[0]);
		});

		test("cannot have the next key sealed to a key of the stranger's choice", async () => {
			const planted = "09".repeat(32);
			const { world, id, a, b, successor } = await handOn(
				`UPDATE memberships SET signedKey = x'${planted.repeat(3)}'`,
			);
			expect(
				valuesOn(successor, "SELECT hex(sealingKey) FROM memberships"),
			).not.toContain(planted);
			await sendText(b.phone, id, SECRET);
			await world.settle();
			expect(await textsIn(a, id)).toEqual([SECRET]);
		});
	},
);

test("a member who turns to protected mode is not named to newcomers, though the owner was never told", async () => {
	const { world, a, b, c, knownToC, startWithB } = await family({}, befriend);
	const id = await startWithB();
	await switchMode(b.phone, "protected");
	await world.run(2 * MINUTE);
	await bringIn(world, a, c, id);
	await world.run(MINUTE);
	expect([knownToC(), await mustVerifyOn(a, b, id)]).toEqual([[], []]);
});

describe("a stranger hands the group to an owner who does not know the protected member's friend", () => {
	async function handOn({ forged, friendsBefore }) {
		const { world, a, b, c } = await family({});
		const friend = await world.addPhone("Friend");
		await befriend(world, c, b);
		await befriend(world, c, friend);
		if (friendsBefore) await addInPerson(world, b, friend);
		const id = await createGroup(c.phone, "Camp", [idOf(friend)]);
		await world.settle();
		await joinGroup(friend.phone, id);
		await world.run(MINUTE);
		// Away from now on, so A never sees anything that the friend signed.
		for (const other of [b, c]) world.part(other, friend);
		for (const who of [a, b]) await bringIn(world, c, who, id);
		await switchMode(b.phone, "protected");
		if (forged)
			await c.phone.storage.transact((tx) =>
				tx.run(
					`UPDATE memberships SET signedKey = x'${"09".repeat(96)}' WHERE mark = ?`,
					markOf(friend, id),
				),
			);
		await leaveGroup(c.phone, id);
		await world.run(MINUTE);
		expect((await groupOn(b, id)).ownerId).toBe(idOf(a));
		if (!friendsBefore) await addInPerson(world, b, friend);
		await meet(world, a, friend);
		return { world, id, b, friend };
	}

	test("the protected member resumes, and the friend reads them", async () => {
		const { world, id, b, friend } = await handOn({
			forged: false,
			friendsBefore: true,
		});
		await sendText(b.phone, id, SECRET);
		await world.run(MINUTE);
		expect(await textsIn(friend, id)).toEqual([SECRET]);
	});

	test.each([true, false])(
		"posing as the friend closes the group for the protected member (friends before: %s)",
		async (friendsBefore) => {
			const { id, b } = await handOn({ forged: true, friendsBefore });
			expect(keysOf(b, id)).toEqual([]);
			await expect(sendText(b.phone, id, SECRET)).rejects.toThrow("posed as");
		},
	);
});
