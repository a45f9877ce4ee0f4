import { valuesOn } from "@/sim/inspection";
import { setFindAllowed, setRevoked } from "@/src/actions/contacts";
import { endSearch, lookAtSearch } from "@/src/actions/find";
import { DAY, HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { LIVE_LASTS, SEARCH_LASTS } from "@/src/rules/find";
import { createFamily } from "./family";

const LOOKING = "Parent is looking for you";
const REACHED = "Child is within reach";

/** The child is lost, and the parent's search is waiting in a pocket. A stranger is near neither. */
async function lostChild() {
	const family = await createFamily();
	const { world, parent, child, find } = family;
	const stranger = await world.addPhone("Stranger");
	world.part(parent, child);
	await find.start();
	parent.device.foreground.set(false);
	await world.run(HOUR);
	async function visit(phone) {
		world.link(stranger, phone);
		await world.run(30 * SECOND);
		world.part(stranger, phone);
	}
	return { ...family, stranger, visit };
}

test("each time they come into range, the sought person is told, and then the pocketed seeker", async () => {
	const { world, parent, child, find } = await lostChild();
	for (const _ of [1, 2]) {
		world.link(parent, child);
		await world.until(
			() => parent.device.noticeHistory.some(({ quiet }) => !quiet),
			5 * SECOND,
		);
		expect(find.sounded()).toEqual([
			[REACHED],
			expect.arrayContaining([LOOKING]),
		]);
		await world.run(SECOND);
		find.sounded();

		const sends = jest.spyOn(parent.phone.mesh, "send").mockClear();
		await world.run(HOUR);
		expect(find.live()).toMatchObject({ reach: "direct", level: "none" });
		expect([find.sounded(), sends.mock.calls]).toEqual([[[], []], []]);
		world.part(parent, child);
		await world.run(5 * MINUTE);
		expect([...parent.device.notices.values()]).toMatchObject([
			{
				title: expect.stringContaining("was within reach"),
				route: `/find/${find.soughtId}`,
			},
		]);
	}
});

test("after a short break in the link, the alert says again that they are within reach, without a sound", async () => {
	const { world, parent, child, find } = await lostChild();
	const titles = () =>
		[...parent.device.notices.values()].map(({ title }) => title).join();
	world.link(parent, child);
	await world.run(MINUTE);
	find.sounded();
	world.part(parent, child);
	await world.until(() => titles().includes("was within reach"), MINUTE);
	world.link(parent, child);
	await world.run(10 * SECOND);
	expect(titles()).toContain("is within reach");
	expect(find.sounded()).toEqual([[], []]);
});

test("opening the alert shows nearness for ten minutes, and each further spell is told afresh", async () => {
	const { world, parent, child, find } = await lostChild();
	world.link(parent, child);
	await world.run(MINUTE);
	parent.device.foreground.set(true);
	for (const look of [
		() => lookAtSearch(parent.phone, find.soughtId),
		find.start,
	]) {
		find.sounded();
		await look();
		await world.run(LIVE_LASTS - 5 * SECOND);
		expect([find.live()?.level, find.sounded()]).toEqual([
			"near",
			[[], [LOOKING]],
		]);
		expect(find.notice()?.body).toContain("roughly how near");
		await world.run(10 * SECOND);
		expect(find.live()).toMatchObject({ reach: "direct", level: "none" });
		expect(find.notice()).toMatchObject({
			quiet: true,
			body: expect.stringContaining("within their reach"),
		});
	}
	expect(parent.device.notices.size).toBe(0);
});

test.each(["parent", "child", "a bridge"])(
	"they are reached through others when %s is the last to arrive, and that is said once",
	async (last) => {
		const { world, parent, child, stranger, visit, find } = await lostChild();
		await visit(parent);
		await visit(child);
		const other = await world.addPhone("Other");
		const links = {
			parent: [parent, stranger],
			child: [child, other],
			"a bridge": [stranger, other],
		};
		for (const [name, [a, b]] of Object.entries(links))
			if (name !== last) world.link(a, b);
		await world.run(20 * MINUTE);
		find.sounded();
		world.link(...links[last]);
		await world.run(last === "a bridge" ? 3 * MINUTE : 5 * SECOND);
		expect(find.sounded()).toEqual([[REACHED], [LOOKING]]);
		await world.run(HOUR);
		expect(find.live()).toMatchObject({ reach: "relayed", hops: 3 });
		expect(find.sounded()).toEqual([[], []]);
	},
);

test("the news and the answer travel in a stranger's pocket, each with its age", async () => {
	const { world, parent, child, stranger, visit, find } = await lostChild();
	expect((await find.row())?.relayedAt).toBeNull();
	await visit(parent);
	expect(await find.row()).toMatchObject({
		relayedAt: expect.any(Number),
		toldAt: null,
	});
	child.device.shiftWallClock(-DAY);
	await world.run(HOUR);
	await visit(child);
	expect(find.notice()).toMatchObject({
		kind: "search",
		body: expect.stringMatching(/started 2\sh ago/),
	});
	expect([child.device.ringing.get(), stranger.device.notices.size]).toEqual([
		false,
		0,
	]);

	const minutesSince = (at) =>
		Math.floor((parent.phone.lifetime.now() - at) / MINUTE);
	await world.run(20 * MINUTE);
	await visit(parent);
	expect(minutesSince((await find.row())?.toldAt)).toBe(20);
	expect(find.sounded()).toEqual([[], [LOOKING]]);

	find.tap("here");
	await visit(child);
	expect(find.notice()?.body).toMatch(/^Your answer is on its way/);
	await world.run(7 * MINUTE);
	await visit(parent);
	expect(minutesSince((await find.row())?.answeredAt)).toBe(7);
	expect(find.sounded()).toEqual([["Child answered"], []]);
	await visit(child);
	expect(find.notice()?.body).toMatch(/^They have your answer/);
	expect(find.sounded()).toEqual([[], []]);
});

test.each(["Find was turned off", "the search was ended"])(
	"news that comes after %s shows nothing",
	async (cause) => {
		const { world, parent, child, visit, find } = await lostChild();
		await visit(parent);
		if (cause === "Find was turned off")
			await setFindAllowed(child.phone, find.seekerId, false);
		else {
			await endSearch(parent.phone, find.soughtId);
			world.link(parent, child);
			await world.run(MINUTE);
		}
		await visit(child);
		await visit(parent);
		expect(child.device.noticeHistory).toEqual([]);
		expect([(await find.row())?.toldAt, find.sounded()]).toEqual([
			null,
			[[], []],
		]);
	},
);

test("someone who stopped a search from afar can walk by, and the seeker's phone sounds only when they have gone", async () => {
	const { world, parent, child, visit, find } = await lostChild();
	await visit(parent);
	await visit(child);
	find.tap("stop");
	await world.run(HOUR);
	find.sounded();
	world.link(parent, child);
	await world.run(MINUTE);
	expect([await find.outcome(), find.sounded()]).toEqual(["stopped", [[], []]]);
	expect([...parent.device.notices.values()]).toMatchObject([
		{ title: expect.stringContaining("stopped the search") },
	]);
	await world.run(HOUR);
	expect(find.sounded()).toEqual([[], []]);
	world.part(parent, child);
	await world.run(HOUR);
	expect(find.sounded()).toEqual([["Child stopped the search"], []]);
});

test("while its news is still out, a search rarely asks, yet alerts as soon as a bridge forms", async () => {
	const { world, parent, child, stranger, find } = await lostChild();
	const other = await world.addPhone("Other");
	world.link(parent, stranger);
	world.link(child, other);
	await world.run(MINUTE);
	const sends = jest.spyOn(parent.phone.mesh, "send");
	await world.run(HOUR);
	expect(sends).toHaveBeenCalledTimes(5);
	world.link(stranger, other);
	await world.run(10 * SECOND);
	expect(find.sounded()[0]).toEqual([REACHED]);
	world.part(stranger, other);
	await world.run(4 * MINUTE);
	expect(find.live()?.reach).toBe("none");
});

test("a second Stop that arrives late also ends the next search, and its news", async () => {
	const { world, parent, child, find } = await createFamily();
	await find.start();
	find.tap("stop");
	await world.run(SECOND);
	await find.start();
	world.part(parent, child);
	find.tap("stop");
	await endSearch(parent.phone, find.soughtId);
	await find.start();
	await world.run(4 * MINUTE);
	world.link(parent, child);
	await world.run(5 * SECOND);
	await expect(find.start()).rejects.toThrow(/again in 6.min/);
	await world.run(HOUR);
	expect([await find.outcome(), find.notice()]).toEqual(["stopped", undefined]);
});

test("a search resumes if the seeker was revoked and allowed again while apart", async () => {
	const { world, parent, child, visit, find } = await lostChild();
	await visit(parent);
	await visit(child);
	for (const revoked of [true, false])
		await setRevoked(child.phone, find.seekerId, revoked);
	await setFindAllowed(child.phone, find.seekerId, true);
	find.sounded();
	world.link(parent, child);
	await world.run(5 * SECOND);
	expect(find.sounded()).toEqual([[REACHED], [LOOKING]]);
});

test("a phone that cannot tell its user alerts nobody, until its app is opened", async () => {
	const { world, parent, child, stranger, find } = await lostChild();
	child.device.setPermission("notifications", "denied");
	for (const phone of [parent, child]) world.link(stranger, phone);
	await world.run(10 * MINUTE);
	expect(find.live()?.reach).toBe("none");
	world.link(parent, child);
	await world.run(10 * MINUTE);
	expect([(await find.row())?.toldAt, find.sounded()]).toEqual([
		null,
		[[], []],
	]);
	child.device.foreground.set(true);
	await world.run(SECOND);
	expect(find.sounded()).toEqual([[REACHED], []]);
});

test("a notification that was swiped away is back before the seeker learns more", async () => {
	const { world, parent, child, stranger, visit, find } = await lostChild();
	await visit(parent);
	await visit(child);
	child.device.notices.clear();
	await world.run(LIVE_LASTS);
	const sends = jest.spyOn(child.phone.mesh, "send");
	await visit(child);
	expect([sends.mock.calls, find.notice()]).toEqual([[], undefined]);

	for (const phone of [parent, child]) world.link(stranger, phone);
	await world.run(MINUTE);
	child.device.notices.clear();
	find.sounded();
	await world.run(LIVE_LASTS + 3 * MINUTE);
	expect(find.sounded()).toEqual([[], [LOOKING]]);
});

test("a search outlives reboots, and its end after 12 hours notifies both", async () => {
	const { world, parent, child, visit, find } = await lostChild();
	await visit(parent);
	await visit(child);
	for (const phone of [parent, child]) {
		phone.device.reboot();
		await phone.restart();
	}
	await world.run(SEARCH_LASTS - HOUR - 2 * MINUTE);
	expect([await find.outcome(), find.sounded()]).toEqual([
		null,
		[[], [LOOKING]],
	]);
	await world.run(2 * MINUTE);
	expect(find.sounded()).toEqual([
		["Your search for Child has ended"],
		["Parent looked for you"],
	]);
});

test("last in range is one rounded time, kept for a day, and only while Find is allowed", async () => {
	const { world, parent, child, find } = await createFamily();
	const kept = (phone = parent) =>
		valuesOn(phone, "SELECT seenOn FROM last_in_range");
	async function meet() {
		world.link(parent, child);
		await world.run(47 * MINUTE);
		world.part(parent, child);
		await world.run(0);
	}
	await meet();
	const wall = parent.phone.platform.clock.wall();
	await world.run(DAY - 16 * MINUTE);
	expect([kept(), kept(child)]).toEqual([[wall - (wall % (15 * MINUTE))], []]);
	await world.run(16 * MINUTE);
	expect(kept()).toEqual([]);

	await meet();
	await setRevoked(parent.phone, find.soughtId, true);
	expect(kept()).toEqual([]);
	await setRevoked(parent.phone, find.soughtId, false);
	await meet();
	expect(kept()).toHaveLength(1);
	await setFindAllowed(child.phone, find.seekerId, false);
	await meet();
	expect(kept()).toEqual([]);
});
