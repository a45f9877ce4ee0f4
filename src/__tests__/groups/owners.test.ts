import { waysOf } from "@/sim/forging";
import { idOf, meet } from "@/sim/people";
import { blockPerson, unblockPerson } from "@/src/actions/contacts";
import {
	createGroup,
	inviteToGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { admit } from "@/src/inbound/admission";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { signHandover } from "@/src/protocol/group-proofs";
import {
	encodeRoster,
	groupInvitationPayload,
	groupLeavePayload,
	groupRemovalPayload,
} from "@/src/protocol/payloads/groups";
import { toContact } from "@/src/services/sending";
import { expectIgnored, sendAnyway } from "../support/modified-client";
import { contactOf, read, unverifiedPair } from "../support/scene";
import {
	bringIn,
	camp,
	groupOn,
	linesIn,
	markOf,
	namesIn,
	overhearOn,
	passAsleep,
	stateIn,
	textsIn,
} from "./camp";

const ownerOn = async (who, id) => (await groupOn(who, id)).ownerId;

test("a leaving owner hands the group on, also for a member and an invitee whom they never meet again", async () => {
	const { world, id, pass, o, a, b, c } = await camp("ab", "c");
	await inviteToGroup(o.phone, id, [idOf(c)]);
	await world.settle();
	for (const away of [b, c]) world.part(o, away);
	await world.run(MINUTE);
	await sendText(o.phone, id, "Over to A");
	await leaveGroup(o.phone, id);
	await world.settle();
	const readByLeaver = overhearOn(o);
	await sendText(a.phone, id, "Mine now");
	await world.settle();
	expect(readByLeaver("Mine now")).toBe(false);
	world.part(o, a);
	await pass(96 * HOUR);

	await joinGroup(c.phone, id);
	for (const back of [b, c]) await meet(world, a, back);
	await world.run(2 * MINUTE);
	for (const member of [a, b, c])
		expect([
			await ownerOn(member, id),
			await namesIn(member, id),
			await textsIn(member, id),
		]).toEqual([idOf(a), ["A", "B", "C"], ["Over to A", "Mine now"]]);
	expect(await linesIn(a, id)).toContain("You now own the group");
	expect(await linesIn(b, id)).toContain("A now owns the group");

	await removeFromGroup(a.phone, id, idOf(b));
	await meet(world, a, o);
	await bringIn(world, a, o, id);
	expect([await stateIn(b, id), await namesIn(o, id)]).toEqual([
		"removed",
		["A", "C", "O"],
	]);
});

test("a successor who has left too passes the group straight on", async () => {
	const { world, id, o, a, b, c } = await camp("abc");
	for (const { phone } of [a, o]) await leaveGroup(phone, id);
	await world.run(2 * MINUTE);
	await sendText(c.phone, id, "Still here");
	await world.settle();
	expect([
		await ownerOn(c, id),
		await namesIn(c, id),
		await textsIn(b, id),
		await stateIn(a, id),
	]).toEqual([idOf(b), ["B", "C"], ["Still here"], "left"]);
});

test("a member leaves a group that is handed to someone whom they blocked", async () => {
	const { world, id, o, a, b } = await camp("ab");
	await blockPerson(b.phone, { id: idOf(a), name: "A", avatar: 0 });
	await leaveGroup(o.phone, id);
	await world.run(MINUTE);
	expect([await stateIn(b, id), await namesIn(a, id)]).toEqual([
		"ownerBlocked",
		["A"],
	]);
});

test("a former owner who kept the channels can speak neither for the group nor for a member", async () => {
	const { world, id, o, a, b } = await camp("ab");
	await leaveGroup(o.phone, id);
	await world.run(MINUTE);
	const hand = (reader, payload) => {
		const [{ origin, enclose }] = waysOf("membership", o, reader);
		const arrival = {
			origin,
			payload: enclose(payload),
			hops: 1,
			remaining: HOUR,
		};
		return read(reader, (tx) => admit(reader.phone, tx, arrival));
	};
	const successor = Uint8Array.from(Buffer.from(markOf(o, id), "hex"));
	const { crypto, signing } = o.phone;
	const toSelf = signHandover(
		crypto,
		{ groupId: id, position: 1e6, successor },
		signing,
		true,
	);
	for (const handovers of [[], [toSelf]])
		await hand(b, groupRemovalPayload.make({ closed: true, handovers }));
	await hand(
		a,
		groupLeavePayload.make({ lastSequence: 0, proof: crypto.random(64) }),
	);
	const invitation = groupInvitationPayload.make({
		revision: 9,
		groupId: Uint8Array.from(Buffer.from(id, "hex")),
		title: "Camp",
		secret: crypto.random(32),
		position: 0,
		members: encodeRoster(
			[o, b].map((who) => ({
				mark: markOf(who, id),
				state: "joined",
				position: 0,
				lastSequence: 0,
			})),
		),
	});
	await expectIgnored(world, b, () =>
		sendAnyway(o, toContact(idOf(b)), invitation),
	);
	expect([await stateIn(b, id), await namesIn(a, id)]).toEqual([
		"active",
		["A", "B"],
	]);
});

describe("an invitation sent 22 hours into an unverified chat", () => {
	async function invited(inRange) {
		const { world, a, b } = await unverifiedPair();
		const pass = (ms) => passAsleep(world, [a, b], ms);
		await pass(22 * HOUR);
		if (!inRange) world.part(a, b);
		const id = await createGroup(a.phone, "Camp", [idOf(b)]);
		await world.run(MINUTE);
		await pass(4 * HOUR);
		const sides = async () => [await namesIn(a, id), await stateIn(b, id)];
		return { world, pass, a, b, id, sides };
	}

	test("can be accepted after the chat has ended", async () => {
		const { world, b, id, sides } = await invited(true);
		expect(await sides()).toEqual([["A", "B"], "invited"]);
		await joinGroup(b.phone, id);
		await world.run(MINUTE);
		expect(await sides()).toEqual([["A", "B"], "active"]);
	});

	test("ends on both phones after two weeks with no answer", async () => {
		const { world, pass, a, b, sides } = await invited(true);
		world.part(a, b);
		await pass(13 * DAY);
		expect(await sides()).toEqual([["A", "B"], "invited"]);
		await pass(DAY);
		expect(await sides()).toEqual([["A"], "removed"]);
	});

	test("frees its place if the chat ends before it arrives", async () => {
		const { sides } = await invited(false);
		expect(await sides()).toEqual([["A"], undefined]);
	});
});

test.each(["a member", "an invitee"])(
	"%s who blocks and unblocks the owner can be invited again",
	async (role) => {
		const { world, id, o, a } = await (role === "a member"
			? camp("a")
			: camp("", "a"));
		await inviteToGroup(o.phone, id, [idOf(a)]);
		await world.settle();
		await blockPerson(a.phone, await contactOf(a, o));
		await unblockPerson(a.phone, idOf(o));
		await world.run(2 * MINUTE);
		expect(await namesIn(o, id)).toEqual(["O"]);
		await bringIn(world, o, a, id);
		await sendText(a.phone, id, "Back");
		await world.settle();
		expect(await textsIn(o, id)).toEqual(["Back"]);
	},
);
