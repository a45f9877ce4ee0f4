import { addInPerson, befriend, idOf, meet } from "@/sim/people";
import { blockPerson, unblockPerson } from "@/src/actions/contacts";
import {
	hidePost,
	publishClip,
	publishPost,
	setAuthorMuted,
} from "@/src/actions/posts";
import { discardReport, fileReport } from "@/src/actions/reports";
import { switchMode } from "@/src/actions/settings";
import { raiseSos } from "@/src/actions/sos";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { POST_CAPS } from "@/src/rules/posts";
import { getPoint } from "@/src/stores/points";
import { expectIgnored, sendAnyway } from "../support/modified-client";
import {
	AGED_13,
	openWorld,
	read,
	recordAir,
	say,
	strangers,
	textsOf,
} from "../support/scene";
import {
	alertsOn,
	EVERYONE,
	FIX,
	feedOf,
	madePost,
	post,
	postsOn,
	sosOn,
	talk,
	WIDE_FRAMES,
} from "./square";

async function neighbours() {
	const scene = await strangers();
	await meet(scene.world, scene.a, scene.b);
	return scene;
}

const personOf = (who) => ({ id: idOf(who), name: who.name, avatar: 0 });

test("acceptance 9: a need with a meeting point arrives, and once hidden no replay brings it back", async () => {
	const { world, a, b } = await neighbours();
	a.device.fix.set(FIX);
	await post(a, "Water", {
		type: "need",
		place: " Gate 3 ",
		withPosition: true,
		atPlace: true,
	});
	await post(a, "Blankets", { type: "offer" });
	await world.settle();
	expect(a.device.counts.positionUses).toBe(1);
	expect(await feedOf(b, "offer")).toMatchObject([
		{ place: "", hasPoint: false },
	]);
	const [need] = await feedOf(b, "need");
	expect(need).toMatchObject({
		text: "Water",
		place: "Gate 3",
		authorId: idOf(a),
	});
	expect(await read(b, getPoint, "post", need.id)).toMatchObject({
		...FIX,
		name: "Gate 3",
	});

	await hidePost(b.phone, need.id);
	await world.run(73 * HOUR);
	await b.restart();
	await meet(world, a, b);
	for (const serial of [1, 2, 3])
		await sendAnyway(
			a,
			EVERYONE,
			madePost({ serial, text: `serial ${serial}` }),
		);
	await world.settle();
	expect(await postsOn(b)).toEqual(["serial 3"]);
});

test("a post waits for a phone, and ends 72 hours after it was written, whatever the clocks say", async () => {
	const { world, a, b } = await strangers();
	b.device.shiftWallClock(-9000 * HOUR);
	await post(a, "Bridge closed", { type: "alert" });
	await world.run(70 * HOUR);
	expect(await feedOf(a)).toMatchObject([{ mine: true, handedOver: false }]);
	await meet(world, a, b);
	await world.run(2 * HOUR - MINUTE);
	expect(await feedOf(a)).toMatchObject([{ handedOver: true }]);
	expect([await postsOn(b), b.device.notices.size]).toEqual([
		["Bridge closed"],
		1,
	]);
	await world.run(2 * MINUTE);
	expect([await postsOn(a), await postsOn(b), b.device.notices.size]).toEqual([
		[],
		[],
		0,
	]);
});

test("field case 3: by two paths, one bubble, one post and one notification each", async () => {
	const { world, a, b: d } = await strangers();
	await befriend(world, a, d);
	world.part(a, d);
	for (const name of ["L", "R"]) {
		const relay = await world.addPhone(name);
		for (const end of [a, d]) await meet(world, end, relay);
	}
	d.device.noticeHistory.length = 0;
	await say(a, d, "hello");
	await post(a, "Smoke", { type: "alert" });
	await world.run(5 * MINUTE);
	expect([await textsOf(d, a), await postsOn(d)]).toEqual([
		["hello"],
		["Smoke"],
	]);
	expect(d.device.noticeHistory.map(({ kind }) => kind).sort()).toEqual([
		"alert",
		"message",
	]);
});

test("field case 9: an alert is announced under a name only if its author is verified", async () => {
	const { world, a, b } = await strangers();
	await addInPerson(world, a, b);
	const copycat = await world.addPhone("C", { nickname: "B" });
	await meet(world, a, copycat);
	for (const author of [b, copycat]) {
		await post(author, "Come to the car", { type: "alert" });
		await world.settle();
	}
	expect(alertsOn(a).map(({ title }) => title)).toEqual([
		"Alert from \u2068B\u2069",
		"Alert from someone you haven't verified",
	]);
	expect(await textsOf(a, b)).toEqual([]);
});

test("muting keeps an author's posts out of sight until it is undone, but not their SOS; blocking drops both", async () => {
	const { world, a, b } = await neighbours();
	await setAuthorMuted(b.phone, personOf(a), true);
	await post(a, "one", { type: "alert" });
	await raiseSos(a.phone, { status: "help", audience: "everyone" });
	await world.settle();
	expect([await postsOn(b), await sosOn(b), alertsOn(b)]).toMatchObject([
		[],
		[{ status: "help" }],
		[{ body: "I need help" }],
	]);
	await setAuthorMuted(b.phone, personOf(a), false);
	expect(await postsOn(b)).toEqual(["one"]);
	await blockPerson(b.phone, personOf(a));
	await post(a, "two");
	await world.settle();
	await unblockPerson(b.phone, idOf(a));
	expect([await postsOn(b), await sosOn(b)]).toEqual([[], []]);
});

test("what is past a limit is refused by the author's phone and by the reader's", async () => {
	const { world, a, b } = await neighbours();
	await expect(post(a, "x".repeat(501))).rejects.toThrow("Too long by 1");
	await expect(post(a, "x", { place: " " })).rejects.toThrow(
		"Name the meeting point",
	);
	await expect(post(a, "x", { withPosition: true })).rejects.toThrow(
		"No position",
	);
	await expect(talk(a, 262_145)).rejects.toThrow("the limit is 256 KB");
	a.device.fix.set(FIX);
	await expect(
		publishPost(
			a.phone,
			{ type: "need", text: "x", withPosition: true },
			() => false,
		),
	).rejects.toThrow("nothing was posted");
	for (const fields of [
		{ text: "x".repeat(501) },
		{ text: " " },
		{ type: "sos" },
		{ point: Uint8Array.of(1) },
		{ nickname: "" },
	])
		await expectIgnored(world, b, () =>
			sendAnyway(a, EVERYONE, madePost(fields)),
		);

	const longest = "नि".repeat(500);
	for (let count = 0; count < POST_CAPS.written.perAuthor; count++)
		await post(a, longest);
	await expect(post(a, "more")).rejects.toThrow("withdraw one first");
	await world.run(MINUTE);
	await sendAnyway(a, EVERYONE, madePost({ serial: 99 }));
	await world.settle();
	expect(await postsOn(b)).toEqual(["noise", ...Array(19).fill(longest)]);
});

test("a clip crosses a relay whole; hiding erases its file unless a report keeps it", async () => {
	const { world, a, b } = await neighbours();
	const c = await world.addPhone("C");
	await meet(world, b, c);
	const bytes = await talk(a, 60_000);
	await world.until(async () => (await feedOf(b)).length > 0);
	const [{ id }] = await feedOf(b);
	await hidePost(b.phone, id);
	await world.run(3 * MINUTE);
	expect(b.device.disk.files.size).toBe(0);

	const report = await fileReport(c.phone, personOf(a), { kind: "bullying" }, [
		{ id, type: "walkie", body: "", sentOn: 0 },
	]);
	await hidePost(c.phone, id);
	await world.settle();
	expect([...c.device.disk.files.values()]).toEqual([bytes]);
	await discardReport(c.phone, report);
	await world.settle();
	expect([c.device.disk.files.size, c.device.noticeHistory]).toEqual([0, []]);
});

test("clips are capped for each stranger and for all of them", async () => {
	const world = openWorld();
	const listener = await world.addPhone("L");
	for (const name of "ABCDE") {
		const talker = await world.addPhone(name);
		await meet(world, talker, listener);
		for (let clip = 0; clip < 7; clip++) {
			await talk(talker, 3000);
			await world.settle();
		}
		if (name === "A")
			expect(await feedOf(listener)).toHaveLength(POST_CAPS.clips.perAuthor);
		world.part(talker, listener);
	}
	expect(await feedOf(listener)).toHaveLength(POST_CAPS.clips.strangers);
	expect(listener.device.disk.files.size).toBe(POST_CAPS.clips.strangers);
});

test("turning protected cancels whatever was waiting to go public, and nothing more can", async () => {
	const { world, a, b } = await strangers(WIDE_FRAMES);
	await post(a, "waiting");
	await talk(a, 20_000);
	await raiseSos(a.phone, { status: "help", audience: "everyone" });
	await switchMode(a.phone, "protected");
	for (const attempt of [
		() => post(a, "x"),
		() => talk(a, 10),
		() => raiseSos(a.phone, { status: "help", audience: "everyone" }),
	])
		await expect(attempt()).rejects.toThrow("nothing public");
	const frames = recordAir(world, a);
	await meet(world, a, b);
	await world.run(MINUTE);
	expect(Buffer.concat(frames).includes(Buffer.from(idOf(a), "hex"))).toBe(
		false,
	);
	expect([
		await feedOf(a),
		await feedOf(b),
		await sosOn(b),
		a.device.disk.files.size,
	]).toEqual([[], [], [], 0]);
});

test("a protected phone shows nothing public, yet carries it in the very same bytes as a normal one", async () => {
	async function between(answers) {
		const { world, a, b } = await strangers();
		const subject = await world.addPhone("X", answers);
		const frames = recordAir(world, subject);
		for (const other of [a, b]) await meet(world, subject, other);
		await post(a, "Smoke", { type: "alert" });
		await raiseSos(a.phone, { status: "help", audience: "everyone" });
		a.device.disk.outside.set("clip", new Uint8Array(9000));
		await publishClip(a.phone, { uri: "clip", durationMs: 900 });
		await world.run(20 * MINUTE);
		expect(await feedOf(b)).toHaveLength(2);
		return {
			air: frames.map((frame) => frame.toString("hex")),
			shown: [
				await feedOf(subject),
				await sosOn(subject),
				alertsOn(subject),
			].map(({ length }) => length),
		};
	}

	const normal = await between({ listed: false });
	expect(normal.shown).toEqual([2, 1, 2]);
	expect(await between(AGED_13)).toEqual({ air: normal.air, shown: [0, 0, 0] });
});
