import { chatOf, idOf, meet } from "@/sim/people";
import {
	discardConversation,
	discardMessage,
	markRead,
	retryMessage,
	setMuted,
} from "@/src/actions/messages";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { countUnread, searchMessages } from "@/src/stores/chat-list";
import { getDraft, setDraft } from "@/src/stores/conversations";
import {
	read,
	say,
	statesOf,
	textsOf,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";

test("a text goes from queued to delivered to read, with one notification that opens its chat", async () => {
	const { world, a, b } = await verifiedPair();
	await say(a, b, "  hello  ");
	expect(await statesOf(a, b)).toEqual(["queued"]);
	await world.settle();
	expect([await statesOf(a, b), await read(b, countUnread)]).toEqual([
		["delivered"],
		1,
	]);
	expect([...b.device.notices.values()]).toMatchObject([
		{ title: "A", body: "hello", route: `/chat/${idOf(a)}` },
	]);
	await markRead(b.phone, idOf(a));
	await world.settle();
	expect([
		await statesOf(a, b),
		await read(b, countUnread),
		b.device.notices.size,
	]).toEqual([["read"], 0, 0]);
});

test("a muted or open chat makes no notification, unless the app is in the background", async () => {
	const { world, a, b } = await verifiedPair();
	const noticesAfter = async (text) => {
		await say(a, b, text);
		await world.settle();
		return b.device.noticeHistory.length;
	};
	await setMuted(b.phone, idOf(a), true);
	expect(await noticesAfter("muted")).toBe(0);
	await setMuted(b.phone, idOf(a), false);
	b.phone.onScreen.set(idOf(a));
	expect(await noticesAfter("open")).toBe(0);
	b.device.foreground.set(false);
	expect(await noticesAfter("pocketed")).toBe(1);
});

test("field case 1: five texts written apart arrive once, in order, with their times, after restarts", async () => {
	const { world, a, b } = await unverifiedPair();
	world.part(a, b);
	const texts = ["one", "two", "three", "four", "five"];
	for (const text of texts) {
		await say(a, b, text);
		await world.run(MINUTE);
	}
	a.device.reboot();
	await Promise.all([a.restart(), b.restart()]);
	await world.run(3 * HOUR);
	await meet(world, a, b);
	await world.settle();
	expect(await textsOf(b, a)).toEqual(texts);
	const [sent, got] = [await chatOf(a, b), await chatOf(b, a)];
	for (const [index, { sentOn }] of got.entries())
		expect(Math.abs(sentOn - sent[index].sentOn)).toBeLessThan(5000);
});

test("field case 2: with wrong clocks, each answer follows its question on both phones", async () => {
	const { world, a, b } = await unverifiedPair();
	const said = [];
	for (const shift of [
		-10 * MINUTE,
		3 * HOUR + 10 * MINUTE,
		-4000 * DAY,
		9000 * DAY,
	]) {
		b.device.shiftWallClock(shift);
		for (const [from, to] of [
			[a, b],
			[b, a],
			[b, a],
			[a, b],
		]) {
			said.push(`line ${said.length}`);
			await say(from, to, said.at(-1));
			await world.run(300);
		}
	}
	expect([await textsOf(a, b), await textsOf(b, a)]).toEqual([said, said]);
});

test("texts written apart interleave as they were written", async () => {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	const turns = [
		[a, b],
		[a, b],
		[a, b],
		[b, a],
		[a, b],
		[b, a],
	];
	for (const [index, [from, to]] of turns.entries()) {
		await say(from, to, `${index}`);
		await world.run(MINUTE);
	}
	await meet(world, a, b);
	await world.settle();
	expect([
		(await textsOf(a, b)).join(""),
		(await textsOf(b, a)).join(""),
	]).toEqual(["012345", "012345"]);
});

test("field case 6: texts wait while Bluetooth is off and each arrives once, ten times over", async () => {
	const { world, a, b } = await unverifiedPair();
	const said = [];
	for (let round = 0; round < 10; round++) {
		a.device.setBluetooth(false);
		await world.run(1000);
		for (const text of [`${round}a`, `${round}b`]) {
			said.push(text);
			await say(a, b, text);
		}
		await world.settle();
		expect(a.phone.transport.state().get().bluetooth).toBe("off");
		expect((await statesOf(a, b)).slice(-2)).toEqual(["queued", "queued"]);
		a.device.setBluetooth(true);
		await world.settle();
		expect(await textsOf(b, a)).toEqual(said);
	}
});

test("with the permission denied, waiting and new texts fail, and go on Retry once it is back", async () => {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	const waiting = await say(a, b, "waiting");
	a.device.setPermission("bluetooth", "denied");
	await world.settle();
	const fresh = await say(a, b, "fresh");
	expect(await chatOf(a, b)).toMatchObject(
		Array(2).fill({ state: "failed", failure: "permission" }),
	);
	a.device.setPermission("bluetooth", "granted");
	await meet(world, a, b);
	for (const id of [fresh, waiting]) await retryMessage(a.phone, id);
	await world.settle();
	expect(await textsOf(b, a)).toEqual(["waiting", "fresh"]);
});

test("a text fails after 72 hours, and reading the ones around it does not mark it read", async () => {
	const { world, a, b } = await verifiedPair();
	await say(a, b, "first");
	await world.settle();
	world.part(a, b);
	await world.settle();
	const lost = await say(a, b, "second");
	await world.run(72 * HOUR + MINUTE);
	await say(a, b, "third");
	await meet(world, a, b);
	await world.settle();
	await markRead(b.phone, idOf(a));
	await world.settle();
	expect(await chatOf(a, b)).toMatchObject([
		{ state: "read" },
		{ state: "failed", failure: "expired" },
		{ state: "read" },
	]);
	await retryMessage(a.phone, lost);
	await world.settle();
	expect(await textsOf(b, a)).toEqual(["first", "second", "third"]);
});

test("a deleted text or chat that had not left is never sent", async () => {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	await world.settle();
	await discardMessage(a.phone, await say(a, b, "regret"));
	await say(b, a, "regret");
	await discardConversation(b.phone, idOf(a));
	await meet(world, a, b);
	await say(b, a, "kept");
	await world.settle();
	expect([await textsOf(a, b), await textsOf(b, a)]).toEqual([
		["kept"],
		["kept"],
	]);
});

test("a text past 2,000 characters is refused, and its draft survives that and a restart", async () => {
	const { world, a, b } = await verifiedPair();
	const longest = "😀".repeat(2000);
	await read(a, setDraft, idOf(b), `${longest}!`);
	await expect(say(a, b, `${longest}!`)).rejects.toThrow("Too long by 1");
	await a.restart();
	expect(await read(a, getDraft, idOf(b))).toBe(`${longest}!`);
	await say(a, b, longest);
	await world.settle();
	expect([await textsOf(b, a), await read(a, getDraft, idOf(b))]).toEqual([
		[longest],
		"",
	]);
});

test("search ignores case and accents in any script, and takes wildcards as text", async () => {
	const { a, b } = await verifiedPair();
	for (const text of [
		"Café at 5",
		"ПРИВЕТ",
		"100% '; DROP TABLE messages",
		"Straße",
		"I’m here",
	])
		await say(a, b, text);
	const found = async (typed) =>
		(await read(a, searchMessages, typed, 10)).map(({ body }) => body);
	expect(await found("CAFE")).toEqual(["Café at 5"]);
	expect(await found("привет")).toEqual(["ПРИВЕТ"]);
	expect(await found("strasse")).toEqual(["Straße"]);
	expect(await found("i'm")).toEqual(["I’m here"]);
	expect(await found("%")).toEqual(["100% '; DROP TABLE messages"]);
	expect([await found("_"), await found(" ")]).toEqual([[], []]);
});
