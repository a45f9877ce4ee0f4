import { valuesOn } from "@/sim/inspection";
import { idOf, meet } from "@/sim/people";
import { cancelAttachment } from "@/src/actions/attachments";
import { blockPerson, unblockPerson } from "@/src/actions/contacts";
import {
	createGroup,
	inviteToGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { discardMessage, retryMessage, sendText } from "@/src/actions/messages";
import { sendPosition } from "@/src/actions/points";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { signedEnvelope } from "@/src/protocol/envelope";
import { forwardedMessagesPayload } from "@/src/protocol/payloads/group-sync";
import { STATUS } from "@/src/rules/groups";
import { sendRosters } from "@/src/services/groups/owning";
import { listChats } from "@/src/stores/chat-list";
import { listMessages } from "@/src/stores/messages";
import { getPoint } from "@/src/stores/points";
import { updateSeat } from "@/src/stores/seats";
import { hashesOn, sendFile, untilPartly } from "../attachments/files";
import { sendAnyway, textPayload } from "../support/modified-client";
import { contactOf, read } from "../support/scene";
import {
	askForEverything,
	bringIn,
	camp,
	fillChannelsOn,
	linesIn,
	markOf,
	namesIn,
	overhearOn,
	receiptsOf,
	tellGroup,
	textsIn,
} from "./camp";

test("a message says who has it, is delivered when all do, and then leaves the phones that carry it", async () => {
	const { world, id, o, a, c } = await camp("abc");
	world.part(o, c);
	const sent = await sendText(a.phone, id, "Lunch?");
	await world.settle();
	expect(await receiptsOf(a, sent)).toEqual({
		state: "relayed",
		O: "has",
		B: "has",
		C: "lacks",
	});
	const [copy] = valuesOn(
		a,
		"SELECT hex(copy_id) FROM outbox WHERE ref LIKE 'message:%'",
	);
	expect(valuesOn(o, "SELECT hex(id) FROM relay_packets")).toContain(copy);

	await meet(world, o, c);
	await world.settle();
	expect(await receiptsOf(a, sent)).toMatchObject({
		state: "delivered",
		C: "has",
	});
	expect(valuesOn(o, "SELECT hex(id) FROM relay_packets")).not.toContain(copy);
});

test("one receipt confirms many messages", async () => {
	const { world, id, o, a } = await camp("ab");
	const statusesSent = () => valuesOn(a, "SELECT revision FROM chat_groups")[0];
	const before = statusesSent();
	const sent = [];
	while (sent.length < 20) sent.push(await sendText(o.phone, id, "More"));
	await world.settle();
	expect(statusesSent() - before).toBe(1);
	for (const message of sent)
		expect((await receiptsOf(o, message)).state).toBe("delivered");
});

test("a message that a stranger took and no member got fails, and Try again delivers it to those whom it was for", async () => {
	const { world, id, pass, o, a, b, n } = await camp("ab", "n");
	const stranger = await world.addPhone("S");
	world.part(o, a);
	await meet(world, a, stranger);
	const sent = [
		await sendText(a.phone, id, "One"),
		await sendText(a.phone, id, "Two"),
	];
	await world.settle();
	expect((await receiptsOf(a, sent[0])).state).toBe("relayed");
	stranger.device.kill();
	await pass(80 * HOUR);
	expect(await receiptsOf(a, sent[0])).toEqual({
		state: "failed",
		O: "lacks",
		B: "lacks",
	});

	await bringIn(world, o, n, id);
	const readByNewcomer = overhearOn(n);
	await retryMessage(a.phone, sent[0]);
	world.link(o, a);
	await world.until(
		() =>
			valuesOn(a, "SELECT 1 FROM members WHERE state = 'joined'").length === 4,
	);
	await retryMessage(a.phone, sent[1]);
	await world.run(MINUTE);
	for (const message of sent)
		expect(await receiptsOf(a, message)).toEqual({
			state: "delivered",
			O: "has",
			B: "has",
		});
	expect(await textsIn(b, id)).toEqual(["One", "Two"]);
	expect(["One", "Two"].filter(readByNewcomer)).toEqual([]);
});

test("a member who was away for 96 hours gets everything from another member, with its author and its age", async () => {
	const { world, id, pass, o, a, b, c } = await camp("abc");
	world.part(o, c);
	const texts = Array.from({ length: 130 }, (_, at) => `Text ${at}`);
	texts.push("😀".repeat(2000));
	for (const text of texts) await sendText(a.phone, id, text);
	const { hash } = await sendFile(a, id, 30_000);
	await world.run(MINUTE);
	for (const member of [a, b]) world.part(o, member);
	await pass(96 * HOUR);

	await meet(world, b, c);
	await world.run(2 * MINUTE);
	expect([await textsIn(c, id), hashesOn(c)]).toEqual([texts, [hash]]);
	const newest = async (who) =>
		(await read(who, listMessages, id, 9)).find(({ type }) => type === "text");
	const [written, got] = [await newest(a), await newest(c)];
	expect(got.senderId).toBe(idOf(a));
	expect(Math.abs(got.sentOn - written.sentOn)).toBeLessThan(30 * SECOND);
	expect((await linesIn(c, id)).join()).not.toContain("not arrived");
});

test("only one of the members who could fill a gap does", async () => {
	const { world, id, pass, o, a, b, c } = await camp("abc");
	world.part(o, c);
	await sendText(a.phone, id, "Missed");
	await world.settle();
	await pass(80 * HOUR);
	for (const member of [o, a, b]) world.link(member, c);
	await world.run(3 * MINUTE);
	expect(await textsIn(c, id)).toEqual(["Missed"]);
	expect(fillChannelsOn(c)).toHaveLength(1);
});

test("a gap that nobody near can fill is shown in its place, until someone does", async () => {
	const { world, id, pass, o, a, b } = await camp("ab");
	world.part(o, b);
	const sent = [];
	for (const text of ["1", "2", "3", "4"])
		sent.push(await sendText(o.phone, id, text));
	await world.settle();
	world.part(o, a);
	for (const message of sent.slice(1, 3))
		await discardMessage(o.phone, message);
	await pass(96 * HOUR);

	await meet(world, o, b);
	await world.run(3 * MINUTE);
	expect((await linesIn(b, id)).at(-1)).toBe(
		"2 messages from O have not arrived",
	);
	expect(await read(b, listMessages, id, 3)).toMatchObject([
		{ body: "4" },
		{ type: "event" },
		{ body: "1" },
	]);
	await meet(world, a, b);
	await world.run(MINUTE);
	expect(await textsIn(b, id)).toEqual(["1", "2", "3", "4"]);
	expect((await linesIn(b, id)).join()).not.toContain("not arrived");
});

test("a message that was deleted or cancelled before it left does not show as missing", async () => {
	const { world, id, o, a } = await camp("a");
	world.part(o, a);
	await world.run(MINUTE);
	const regretted = await sendText(a.phone, id, "Oops");
	const file = await sendFile(a, id, 20_000);
	await sendText(a.phone, id, "Hello");
	await discardMessage(a.phone, regretted);
	await world.run(MINUTE);
	await cancelAttachment(a.phone, file.id);
	await meet(world, o, a);
	await world.run(3 * MINUTE);
	expect(await textsIn(o, id)).toEqual(["Hello"]);
	expect((await linesIn(o, id)).join()).not.toContain("not arrived");
});

test("one absent member makes every message fail, but only one notification", async () => {
	const { world, id, pass, o, b } = await camp("ab");
	world.part(o, b);
	const sent = [];
	for (const text of ["1", "2", "3"]) {
		sent.push(await sendText(o.phone, id, text));
		await world.settle();
		await pass(9 * HOUR);
	}
	await pass(72 * HOUR);
	for (const message of sent)
		expect(await receiptsOf(o, message)).toEqual({
			state: "failed",
			A: "has",
			B: "lacks",
		});
	expect(
		o.device.noticeHistory.filter((notice) => notice.id === `failed-${id}`),
	).toHaveLength(1);
});

test.each(["left", "were removed"])(
	"what someone wrote before they %s reaches a member who hears of that first, and nothing later does",
	async (how) => {
		const { world, id, pass, o, b, c } = await camp("bc");
		const { hash } = await sendFile(b, id, 60_000);
		await untilPartly(world, c);
		world.part(o, c);
		await sendText(b.phone, id, "Going home");
		await world.settle();
		if (how === "left") await leaveGroup(b.phone, id);
		await world.settle();
		world.part(o, b);
		if (how !== "left") await removeFromGroup(o.phone, id, idOf(b));
		await read(b, (tx) => tx.run("UPDATE channel_keys SET expiresAt = NULL"));
		await pass(80 * HOUR);

		await meet(world, o, c);
		await world.run(2 * MINUTE);
		await tellGroup(b, id, textPayload({ sequence: 3 }));
		const decrypted = overhearOn(c);
		world.part(o, c);
		await c.phone.storage.transact(c.phone.mesh.clearCarried);
		await meet(world, b, c);
		await world.settle();
		expect(decrypted("let me in")).toBe(true);
		expect([await namesIn(c, id), await textsIn(c, id), hashesOn(c)]).toEqual([
			["C", "O"],
			["Going home"],
			[hash],
		]);
	},
);

test("a text and a photo sent just before leaving still go out", async () => {
	const { world, id, a, b } = await camp("ab");
	await sendText(a.phone, id, "Bye");
	const { hash } = await sendFile(a, id, 30_000);
	await leaveGroup(a.phone, id);
	await world.run(MINUTE);
	expect([await textsIn(b, id), hashesOn(b)]).toEqual([["Bye"], [hash]]);
});

test("a newcomer gets what an absent member wrote after they joined, and not what that member wrote before", async () => {
	const { world, id, pass, o, b, c } = await camp("b", "c");
	world.part(o, b);
	await sendText(b.phone, id, "Before");
	await world.run(MINUTE);
	await bringIn(world, o, c, id);
	await pass(2 * HOUR);
	const later = await sendText(b.phone, id, "Later");
	await meet(world, o, b);
	await world.run(MINUTE);
	expect(await textsIn(c, id)).toEqual(["Later"]);
	expect(await receiptsOf(b, later)).toEqual({
		state: "delivered",
		O: "has",
		C: "has",
	});
	await world.run(2 * MINUTE);
	expect(await linesIn(c, id)).toEqual([]);
});

test("what is written as soon as a group is made reaches each invitee when they join", async () => {
	const { world, pass, o, a, b } = await camp("", "ab");
	const id = await createGroup(o.phone, "New", [a, b].map(idOf));
	const sent = await sendText(o.phone, id, "Welcome");
	const { hash } = await sendFile(o, id, 20_000);
	await world.settle();
	await joinGroup(a.phone, id);
	await world.settle();
	expect([await textsIn(a, id), hashesOn(a)]).toEqual([["Welcome"], [hash]]);

	await pass(80 * HOUR);
	expect(await receiptsOf(o, sent)).toEqual({
		state: "relayed",
		A: "has",
		B: "invited",
	});
	await joinGroup(b.phone, id);
	await world.run(MINUTE);
	expect([await textsIn(b, id), hashesOn(b)]).toEqual([["Welcome"], [hash]]);
	expect((await receiptsOf(o, sent)).state).toBe("delivered");
});

test("earlier messages stay hidden from a newcomer who asks for them, even if the owner backdates the invitation", async () => {
	const { world, id, o, a, n } = await camp("ab", "n");
	await sendFile(a, id, 20_000);
	await sendText(a.phone, id, "Not for newcomers");
	await world.run(MINUTE);
	await bringIn(world, o, n, id);
	const decrypted = overhearOn(n);
	await read(o, async (tx) => {
		await updateSeat(tx, { groupId: id, mark: markOf(n, id) }, { position: 0 });
		await sendRosters(o.phone, tx, id);
	});
	await world.settle();
	await askForEverything(n, id, [a]);
	await world.run(MINUTE);
	expect(fillChannelsOn(n)).toEqual([]);
	await sendText(a.phone, id, "For everyone");
	await world.run(MINUTE);
	expect(["Not for newcomers", "For everyone"].filter(decrypted)).toEqual([
		"For everyone",
	]);
});

test("a removed member who kept the key has no gap filled", async () => {
	const { world, id, o, a, b } = await camp("ab");
	await sendText(a.phone, id, "Once for you");
	await world.settle();
	const [membership] = valuesOn(b, "SELECT id FROM memberships");
	await read(b, (tx) => b.phone.keyring.remove(tx, `membership:${membership}`));
	await removeFromGroup(o.phone, id, idOf(b));
	await world.settle();
	await askForEverything(b, id, [a]);
	await world.run(MINUTE);
	for (const member of [o, a]) expect(fillChannelsOn(member)).toEqual([]);
});

test("a member who fills a gap can neither forge a message nor pass on an earlier one", async () => {
	const { world, id, o, a, n } = await camp("a", "n");
	await sendText(a.phone, id, "Earlier");
	await world.run(MINUTE);
	world.part(o, a);
	await inviteToGroup(o.phone, id, [idOf(n)]);
	await sendText(o.phone, id, "Real");
	await world.settle();
	await joinGroup(n.phone, id);
	await world.settle();

	const forged = signedEnvelope(
		o.phone.crypto,
		textPayload({ position: 1e6 }),
		{ kind: "channel", channel: `group:${id}` },
		{ ...o.phone.signing, publicKey: a.phone.signing.publicKey },
	);
	const [earlier] = valuesOn(
		o,
		"SELECT envelope FROM group_messages ORDER BY position",
	);
	const heard = await sendAnyway(
		o,
		{ kind: "channel", channel: `fill:${id}/${markOf(n, id)}/maker` },
		forwardedMessagesPayload.make({
			messages: [
				[forged, 0],
				[new Uint8Array(earlier), 0],
			],
		}),
	);
	await world.settle();
	expect([heard.at(-1), await textsIn(n, id)]).toEqual(["delivered", ["Real"]]);
});

test("neither a cancelled file nor what was written during a block comes later to fill a gap", async () => {
	const { world, id, pass, o, a } = await camp("a");
	await blockPerson(o.phone, await contactOf(o, a));
	await world.settle();
	await sendText(a.phone, id, "While blocked");
	await world.settle();
	world.part(o, a);
	await unblockPerson(o.phone, idOf(a));
	await pass(HOUR);
	await cancelAttachment(a.phone, (await sendFile(a, id, 20_000)).id);
	await sendText(a.phone, id, "Afterwards");
	await meet(world, o, a);
	await world.run(2 * MINUTE);
	const got = await read(o, listMessages, id, 9);
	expect(got.filter(({ type }) => type !== "event")).toMatchObject([
		{ body: "Afterwards" },
	]);
});

test("a position reaches the group under its sender's name, which Chats shows too", async () => {
	const { world, id, a, b } = await camp("ab");
	a.device.fix.set({ lat: 48.858_37, lon: -2.294_481, accuracy: 8 });
	await sendPosition(a.phone, id);
	await world.settle();
	const [message] = await read(b, listMessages, id, 1);
	expect(await read(b, getPoint, "message", message.id)).toMatchObject({
		lat: 48.858_37,
		name: "A",
	});
	expect(await read(b, listChats, 1)).toMatchObject([
		{ lastType: "point", lastSender: "A" },
	]);
	expect(await read(a, listChats, 1)).toMatchObject([{ lastSender: null }]);
});

test("a silent group stops sending statuses, though a roster still waits for an absent member", async () => {
	const { world, id, pass, o, a, b } = await camp("ab");
	world.part(o, b);
	await world.run(MINUTE);
	await removeFromGroup(o.phone, id, idOf(a));
	await world.settle();
	world.part(o, a);
	await pass(STATUS.renewedFor + 2 * STATUS.renewedAfter);
	expect(valuesOn(o, "SELECT ref FROM outbox")).toEqual([
		expect.stringMatching(/^group roster/),
	]);
	await meet(world, o, b);
	await sendText(o.phone, id, "Welcome back");
	await world.run(MINUTE);
	expect(await textsIn(b, id)).toEqual(["Welcome back"]);
});
