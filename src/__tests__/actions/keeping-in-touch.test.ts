import { idOf, meet } from "@/sim/people";
import { blockPerson } from "@/src/actions/contacts";
import { lookAtChat } from "@/src/actions/messages";
import { switchMode } from "@/src/actions/settings";
import {
	howLongItWaits,
	leaveUndelivered,
	retryUndelivered,
} from "@/src/actions/undelivered";
import { confirmWords, openVerify } from "@/src/actions/verification";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { verifyInvitationPayload } from "@/src/protocol/payloads/pair";
import { toContact } from "@/src/services/sending";
import { listChats } from "@/src/stores/chat-list";
import { isInvitedToVerify } from "@/src/stores/verify-invitations";
import { sendAnyway } from "../support/modified-client";
import {
	contactOf,
	read,
	say,
	textsOf,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";

const tray = (who) =>
	[...who.device.notices.values()].map(({ title }) => title);
const invited = (who, other) => read(who, isInvitedToVerify, idOf(other));

describe("opening Verify", () => {
	test("invites the other phone once they are in range, until it is left", async () => {
		const { world, a, b } = await unverifiedPair();
		world.part(a, b);
		await world.run(MINUTE);
		const leave = openVerify(a.phone, idOf(b));
		await meet(world, a, b);
		await world.settle();
		expect([...b.device.notices.values()]).toMatchObject([
			{ title: "Verify each other?", route: `/verify/${idOf(a)}` },
		]);
		expect(await invited(b, a)).toBe(true);
		leave();
		await world.settle();
		expect([tray(b), await invited(b, a)]).toEqual([[], false]);
	});

	test("notifies neither someone who has it open, nor anyone over and over", async () => {
		const { world, a, b } = await unverifiedPair();
		const before = [a, b].map((who) => who.device.noticeHistory.length);
		for (const _time of [1, 2, 3, 4]) {
			const leave = openVerify(a.phone, idOf(b));
			await world.settle();
			const leaveToo = openVerify(b.phone, idOf(a));
			await world.settle();
			leave();
			leaveToo();
		}
		expect(
			[a, b].map((who, at) => who.device.noticeHistory.length - before[at]),
		).toEqual([0, 2]);
	});

	test("invites nobody through a relay or on a protected phone, even from a modified client", async () => {
		const { world, a, b } = await unverifiedPair();
		const insist = async () => {
			const invitation = verifyInvitationPayload.make({ open: true });
			await sendAnyway(a, toContact(idOf(b)), invitation);
			await world.settle();
			expect([tray(b), await invited(b, a)]).toEqual([[], false]);
		};
		const relay = await world.addPhone("R");
		world.part(a, b);
		for (const who of [a, b]) await meet(world, who, relay);
		await insist();
		await switchMode(b.phone, "protected");
		await meet(world, a, b);
		await insist();
	});
});

describe("before an unverified chat ends", () => {
	test("both are reminded once if it was used, and writing or verifying keeps it", async () => {
		const { world, a, b } = await unverifiedPair();
		await say(a, b, "See you tomorrow");
		await world.settle();
		world.part(a, b);
		for (const [who, other] of [
			[a, b],
			[b, a],
		])
			lookAtChat(who.phone, idOf(other))();
		await world.run(21 * HOUR);
		expect([tray(a), tray(b)]).toEqual([[], []]);
		await world.run(1.5 * HOUR);
		expect([...tray(a), ...tray(b)]).toEqual(Array(2).fill("A chat ends soon"));

		const shown = a.device.noticeHistory.length;
		await a.restart();
		await say(a, b, "Still on?");
		await confirmWords(b.phone, idOf(a));
		await world.run(3 * HOUR);
		expect([a.device.noticeHistory.length, tray(b)]).toEqual([shown, []]);
		await meet(world, a, b);
		await world.settle();
		expect(await textsOf(b, a)).toContain("Still on?");
	});

	test.each([
		["normal", "quiet"],
		["protected", "protected"],
	])(
		"nobody is reminded of an unused one, and in %s mode it ends as %s",
		async (mode, endReason) => {
			const { world, a, b } = await unverifiedPair();
			world.part(a, b);
			await switchMode(b.phone, mode);
			const shown = b.device.noticeHistory.length;
			await world.run(25 * HOUR);
			expect(b.device.noticeHistory).toHaveLength(shown);
			expect(await contactOf(b, a)).toMatchObject({ endReason });
			expect(await read(b, listChats, 1)).toMatchObject([{ closed: "lapsed" }]);
		},
	);
});

test("a waiting text promises only the time that its chat has left", async () => {
	const { world, a, b } = await unverifiedPair();
	world.part(a, b);
	const id = await say(a, b, "Waiting");
	await world.run(4 * HOUR);
	expect(await howLongItWaits(a.phone, id)).toEqual({
		left: 20 * HOUR,
		untilChatEnds: true,
	});
	await confirmWords(a.phone, idOf(b));
	expect(await howLongItWaits(a.phone, id)).toEqual({
		left: 68 * HOUR,
		untilChatEnds: false,
	});
});

describe("messages that fail", () => {
	test("at a chat's end make one notification, in place of the reminder", async () => {
		const { world, a, b } = await unverifiedPair();
		world.part(a, b);
		for (const text of ["One", "Two", "Three"]) await say(b, a, text);
		await world.run(25 * HOUR);
		expect(b.device.noticeHistory.slice(1).map(({ title }) => title)).toEqual([
			"A chat ends soon",
			"3 messages weren't delivered",
		]);
		expect(tray(b)).toEqual(["3 messages weren't delivered"]);
	});

	test("because the user closed the chat make none", async () => {
		const { world, a, b } = await verifiedPair();
		world.part(a, b);
		await say(a, b, "One");
		await blockPerson(a.phone, await contactOf(a, b));
		await world.settle();
		expect(a.device.noticeHistory).toEqual([]);
	});

	test("go again together, but for those that the user chose to leave", async () => {
		const { world, a, b } = await verifiedPair();
		world.part(a, b);
		await say(a, b, "Out of date");
		await world.run(73 * HOUR);
		await leaveUndelivered(a.phone, idOf(b));
		const texts = ["1", "2", "3", "4", "5", "6"];
		for (const text of texts) await say(a, b, text);
		await world.run(73 * HOUR);
		expect(tray(a)).toEqual(["6 messages weren't delivered"]);

		await Promise.all([1, 2].map(() => retryUndelivered(a.phone, idOf(b))));
		await meet(world, a, b);
		await world.settle();
		expect(await textsOf(b, a)).toEqual(texts);
	});
});

test("“Your wave was accepted” leaves the tray when its empty chat is opened", async () => {
	const { world, a, b } = await unverifiedPair();
	expect(tray(a)).toEqual(["Your wave was accepted"]);
	lookAtChat(a.phone, idOf(b));
	await world.settle();
	expect(tray(a)).toEqual([]);
});
