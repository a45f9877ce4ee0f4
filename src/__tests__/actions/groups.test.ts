import { addInPerson, befriend, idOf, meet } from "@/sim/people";
import { blockPerson } from "@/src/actions/contacts";
import {
	createGroup,
	inviteToGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { discardConversation, sendText } from "@/src/actions/messages";
import { saveNickname } from "@/src/actions/profile";
import { acceptWave, requestConsent } from "@/src/actions/waves";
import { DAY, MINUTE } from "@/src/lib/durations";
import { signedEnvelope } from "@/src/protocol/envelope";
import { groupRosterPayload } from "@/src/protocol/payloads/groups";
import { listChats } from "@/src/stores/chat-list";
import { getGroup, listGroupInvitations } from "@/src/stores/groups";
import { listPastAndPresent } from "@/src/stores/members";
import { listMemberships } from "@/src/stores/memberships";
import { listMessages } from "@/src/stores/messages";
import { listWaves } from "@/src/stores/waves";
import { eventText } from "@/src/text/events";
import { keysOf, namesIn, passAsleep, stateIn, textsIn } from "../groups/camp";
import {
	expectIgnored,
	sendAnyway,
	textPayload,
} from "../support/modified-client";
import {
	AGED_13,
	contactOf,
	expectTalking,
	groupOfThree,
	openWorld,
	read,
	say,
} from "../support/scene";

test("members talk through a relay, also after their private windows have lapsed", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	for (const member of [a, c]) world.part(owner, member);
	await passAsleep(world, [owner, a, c], 2 * DAY);
	const relay = await world.addPhone("R");
	for (const member of [owner, a, c]) await meet(world, relay, member);
	await sendText(a.phone, id, "question");
	await world.settle();
	await sendText(c.phone, id, "answer");
	await world.settle();
	for (const member of [owner, a, c])
		expect([await textsIn(member, id), await namesIn(member, id)]).toEqual([
			["question", "answer"],
			["A", "C", "O"],
		]);
	expect(c.device.noticeHistory.at(-1)).toMatchObject({
		title: "Camp",
		body: expect.stringContaining("(unverified)"),
	});
});

test("acceptance 6: a 17th member is refused, pending invitations counted, and sixteen long names fit", async () => {
	const world = openWorld();
	const owner = await world.addPhone("O");
	const people = [];
	for (let count = 0; count < 16; count++) {
		people.push(
			await world.addPhone(`P${count}`, { nickname: "👨‍👩‍👧‍👦".repeat(24) }),
		);
		await befriend(world, owner, people.at(-1));
		world.part(owner, people.at(-1));
	}
	const [last, ...members] = people;
	await expect(
		createGroup(owner.phone, "All", people.map(idOf)),
	).rejects.toThrow("Group full (16)");
	const id = await createGroup(owner.phone, "All", members.map(idOf));
	await expect(inviteToGroup(owner.phone, id, [idOf(last)])).rejects.toThrow(
		"Group full (16)",
	);

	for (const [at, member] of members.entries())
		world.link(member, at < 5 ? owner : members[at - 5]);
	await world.run(MINUTE);
	for (const member of members) await joinGroup(member.phone, id);
	await world.run(3 * MINUTE);
	await expect(inviteToGroup(owner.phone, id, [idOf(last)])).rejects.toThrow(
		"Group full (16)",
	);
	await sendText(members[14].phone, id, "all here");
	await world.settle();
	for (const member of members)
		expect([
			(await namesIn(member, id)).length,
			await textsIn(member, id),
		]).toEqual([16, ["all here"]]);
});

test("acceptance 7: membership gives no private chat until a consent request is accepted", async () => {
	const { world, a, c } = await groupOfThree();
	await expect(say(c, a, "psst")).rejects.toThrow("consent");
	await requestConsent(c.phone, idOf(a));
	await world.settle();
	expect([await contactOf(a, c), await contactOf(c, a)]).toEqual([null, null]);
	await acceptWave(a.phone, (await read(a, listWaves))[0].id);
	await world.settle();
	await expectTalking(world, a, c);
});

test("an invitee gets no key, text or stranger's name, and on joining reads nothing from before the invitation", async () => {
	const { world, owner, a, id } = await groupOfThree();
	const late = await world.addPhone("L");
	await befriend(world, owner, late);
	await sendText(a.phone, id, "before");
	await world.settle();
	await inviteToGroup(owner.phone, id, [idOf(late)]);
	await world.settle();
	expect(await read(late, listGroupInvitations)).toMatchObject([
		{
			title: "Camp",
			unnamed: [{}, {}],
			members: [{ name: "O" }, { name: "L" }],
		},
	]);
	expect([keysOf(late, id), (await read(late, listChats, 9)).length]).toEqual([
		[],
		1,
	]);

	const earlierKeys = keysOf(owner, id);
	await joinGroup(late.phone, id);
	await world.settle();
	await sendText(a.phone, id, "after");
	await world.settle();
	expect(await textsIn(late, id)).toEqual(["after"]);
	for (const key of keysOf(late, id))
		expect(earlierKeys).not.toContainEqual(key);
});

test("a removed member who keeps the old key can neither read nor write", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	const [membership] = await read(c, listMemberships, id);
	await c.phone.storage.transact((tx) =>
		c.phone.keyring.remove(tx, `membership:${membership.id}`),
	);
	await removeFromGroup(owner.phone, id, idOf(c));
	await world.run(2 * MINUTE);
	await sendText(a.phone, id, "after");
	await expectIgnored(world, a, () =>
		sendAnyway(c, { kind: "channel", channel: `group:${id}` }, textPayload(), {
			confirm: false,
		}),
	);
	expect([
		await textsIn(c, id),
		await textsIn(owner, id),
		await namesIn(a, id),
	]).toEqual([[], ["after"], ["A", "O"]]);
});

test("a member can neither write as another nor change the roster", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	const group = { kind: "channel", channel: `group:${id}` };
	const forged = signedEnvelope(c.phone.crypto, textPayload(), group, {
		...c.phone.signing,
		publicKey: owner.phone.signing.publicKey,
	});
	await expectIgnored(world, a, () =>
		sendAnyway(c, group, forged, { confirm: false }),
	);
	const [membership] = await read(c, listMemberships, id);
	const roster = groupRosterPayload.make({
		position: 0,
		rank: 9,
		sealedSecret: new Uint8Array(80),
		members: [],
		handovers: [],
		uncheckedJoins: [],
	});
	await expectIgnored(world, owner, () =>
		sendAnyway(
			c,
			{ kind: "channel", channel: `membership:${membership.id}` },
			roster,
		),
	);
	await expect(removeFromGroup(c.phone, id, idOf(a))).rejects.toThrow(
		"Only the group's owner",
	);
});

test("a latecomer's first message follows what the group wrote before", async () => {
	const { world, owner, a, id } = await groupOfThree();
	const late = await world.addPhone("L");
	await befriend(world, owner, late);
	await world.run(10 * MINUTE);
	await sendText(owner.phone, id, "earlier");
	await inviteToGroup(owner.phone, id, [idOf(late)]);
	await world.settle();
	await joinGroup(late.phone, id);
	await world.settle();
	await sendText(late.phone, id, "hello");
	await world.settle();
	for (const member of [owner, a])
		expect((await read(member, listMessages, id, 1))[0].body).toBe("hello");
});

test("a member away through two changes reads what was written between them", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	world.part(owner, a);
	await leaveGroup(c.phone, id);
	await world.settle();
	await sendText(owner.phone, id, "between");
	await inviteToGroup(owner.phone, id, [idOf(c)]);
	await world.settle();
	await joinGroup(c.phone, id);
	await world.settle();
	await sendText(c.phone, id, "back again");
	await meet(world, owner, a);
	await world.settle();
	expect([await textsIn(a, id), await textsIn(c, id)]).toEqual([
		["between", "back again"],
		["back again"],
	]);
});

test("news of a removal and of the new key outlasts 72 hours apart", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	for (const member of [a, c]) world.part(owner, member);
	await world.settle();
	await removeFromGroup(owner.phone, id, idOf(c));
	await passAsleep(world, [owner, a, c], 10 * DAY);
	for (const member of [a, c]) await meet(world, owner, member);
	await sendText(owner.phone, id, "much later");
	await world.settle();
	expect([await stateIn(c, id), await textsIn(a, id)]).toEqual([
		"removed",
		["much later"],
	]);
});

test("declining frees the place, blocking the owner leaves, and a group with nobody to take it over closes", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	const other = await createGroup(owner.phone, "Other", [idOf(a)]);
	await world.settle();
	await leaveGroup(a.phone, other);
	await blockPerson(c.phone, await contactOf(c, owner));
	await world.settle();
	expect([
		await namesIn(owner, other),
		await read(a, listGroupInvitations),
	]).toEqual([["O"], []]);
	await inviteToGroup(owner.phone, other, [idOf(a)]);
	await world.settle();
	await leaveGroup(owner.phone, other);
	await joinGroup(a.phone, other);
	await world.settle();
	await expect(sendText(a.phone, other, "hello?")).rejects.toThrow(
		"owner left",
	);
	await expect(sendText(c.phone, id, "hello?")).rejects.toThrow(
		"you blocked its owner",
	);
});

test("a blocked member's texts are dropped, and the others' still come", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	await blockPerson(a.phone, { id: idOf(c), name: "C", avatar: 0 });
	await sendText(c.phone, id, "blocked");
	await sendText(owner.phone, id, "welcome");
	await world.settle();
	expect(await textsIn(a, id)).toEqual(["welcome"]);
});

test("in protected mode a group is joined, and stays open, only while everyone in it is verified", async () => {
	const world = openWorld();
	const [parent, child, friend] = [
		await world.addPhone("P"),
		await world.addPhone("C", AGED_13),
		await world.addPhone("F"),
	];
	for (const other of [child, friend]) await addInPerson(world, parent, other);
	const bringIn = async (who, id) => {
		await inviteToGroup(parent.phone, id, [idOf(who)]);
		await world.settle();
		await joinGroup(who.phone, id);
		await world.settle();
	};
	const [mixed, family] = [
		await createGroup(parent.phone, "Mixed", []),
		await createGroup(parent.phone, "Family", []),
	];
	await bringIn(friend, mixed);
	await expect(bringIn(child, mixed)).rejects.toThrow("Protected mode");

	await bringIn(child, family);
	await sendText(child.phone, family, "hi");
	await bringIn(friend, family);
	await sendText(friend.phone, family, "a stranger writes");
	await world.settle();
	await expect(sendText(child.phone, family, "who?")).rejects.toThrow(
		"Protected mode",
	);
	await saveNickname(child.phone, "Kid");
	await world.settle();
	expect(await namesIn(friend, family)).toEqual(["F", "P"]);

	await removeFromGroup(parent.phone, family, idOf(friend));
	await sendText(parent.phone, family, "just us");
	await world.settle();
	expect(await textsIn(child, family)).toEqual(["hi", "just us"]);
	expect((await read(parent, getGroup, family)).members[1].nickname).toBe(
		"Kid",
	);
});

test("new nicknames reach members who are not contacts, under the same key", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	const keys = keysOf(c, id);
	for (const nickname of ["Al", "Alma"]) await saveNickname(a.phone, nickname);
	await saveNickname(owner.phone, "Olu");
	await world.settle();
	const { members } = await read(c, getGroup, id);
	expect(members.map(({ nickname }) => nickname).sort()).toEqual([
		"Alma",
		"C",
		"Olu",
	]);
	expect(
		(await read(c, listMessages, id, 9)).map(({ body }) => eventText(body)),
	).toContain("\u2068A\u2069 is now called \u2068Alma\u2069");
	expect(keysOf(c, id)).toEqual(keys);
});

test("an owner hears a blocked member leave and sends no receipt, and those who read them keep their name", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	await blockPerson(owner.phone, await contactOf(owner, c));
	await sendText(c.phone, id, "goodbye");
	await world.run(2 * MINUTE);
	const [key] = keysOf(a, id);
	const heard = [];
	c.phone.hooks.progress.add(async (_tx, _ref, progress) =>
		heard.push(progress),
	);
	await leaveGroup(c.phone, id);
	await world.run(2 * MINUTE);
	expect([
		await namesIn(owner, id),
		await namesIn(a, id),
		await textsIn(owner, id),
	]).toEqual([["A", "O"], ["A", "O"], []]);
	expect(keysOf(a, id)[0]).not.toEqual(key);
	expect(await read(a, listPastAndPresent, id)).toContainEqual(
		expect.objectContaining({ name: "C", gone: true }),
	);
	expect(heard).toEqual(["relayed"]);
});

test("when a group ends, only the messages that never left have failed", async () => {
	const { world, owner, a, id } = await groupOfThree();
	await sendText(a.phone, id, "taken");
	await world.settle();
	world.part(owner, a);
	await world.run(MINUTE);
	await sendText(a.phone, id, "waiting");
	await blockPerson(a.phone, await contactOf(a, owner));
	expect(
		(await read(a, listMessages, id, 9)).filter(({ mine }) => mine),
	).toMatchObject([
		{ body: "waiting", state: "failed" },
		{ body: "taken", state: "delivered" },
	]);
});

test("deleting a group's chat keeps it in Chats until it is left", async () => {
	const { a, id } = await groupOfThree();
	const listed = async () =>
		(await read(a, listChats, 9)).some((chat) => chat.id === id);
	await sendText(a.phone, id, "hello");
	await discardConversation(a.phone, id);
	expect([await listed(), await textsIn(a, id)]).toEqual([true, []]);
	await leaveGroup(a.phone, id);
	await discardConversation(a.phone, id);
	expect(await listed()).toBe(false);
});

test("someone who left, deleted the chat and was invited back is heard again, and reads nothing from between", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	await sendText(c.phone, id, "first");
	await world.settle();
	await leaveGroup(c.phone, id);
	await discardConversation(c.phone, id);
	await world.settle();
	await sendText(a.phone, id, "between");
	await inviteToGroup(owner.phone, id, [idOf(c)]);
	await world.settle();
	await joinGroup(c.phone, id);
	await world.settle();
	await sendText(c.phone, id, "back");
	await world.settle();
	expect([await textsIn(a, id), await textsIn(c, id)]).toEqual([
		["first", "between", "back"],
		["back"],
	]);
});

test("a member who missed a change for over a week is still heard, though the old key has gone", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	for (const member of [a, c]) world.part(owner, member);
	await removeFromGroup(owner.phone, id, idOf(a));
	await passAsleep(world, [owner, a, c], 8 * DAY);
	await sendText(c.phone, id, "back");
	await meet(world, owner, c);
	await world.run(MINUTE);
	await sendText(c.phone, id, "caught up");
	await world.run(MINUTE);
	expect(await textsIn(owner, id)).toEqual(["back", "caught up"]);
	expect(keysOf(owner, id)).toHaveLength(1);
});
