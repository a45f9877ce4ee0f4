import { addInPerson } from "@/sim/people";
import {
	endSearch,
	setRinging,
	setTestRing,
	startSearch,
} from "@/src/actions/find";
import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { RING_LASTS, SEARCH_LASTS } from "@/src/rules/find";
import { listMessages } from "@/src/stores/messages";
import { eventText } from "@/src/text/events";
import { MAX_LINKS } from "@/src/transport/types";
import { allowSeeker, createFamily } from "./family";

test("the level and trend follow the signal while the sought person is told", async () => {
	const { world, child, find } = await createFamily();
	world.air.setSignal("Parent", "Child", -92);
	await find.start();
	expect(find.live()).toMatchObject({
		reach: "direct",
		level: "far",
		trend: "steady",
		ring: "off",
	});
	expect(find.notice()).toMatchObject({
		kind: "search",
		title: expect.stringMatching(/Parent.? is looking for you/),
	});

	for (const [dBm, level, trend] of [
		[-76, "medium", "stronger"],
		[-58, "near", "stronger"],
		[-83, "medium", "weaker"],
	] as const) {
		world.air.setSignal("Parent", "Child", dBm);
		await world.run(3 * SECOND);
		expect(find.live()).toMatchObject({ level, trend });
		await world.run(30 * SECOND);
		expect(find.live()).toMatchObject({ level, trend: "steady" });
	}
	expect(child.device.noticeHistory).toHaveLength(1);
});

test("field case 5: a phone that vanishes is Not detected within 10 s, and is found again", async () => {
	const { world, parent, find } = await createFamily();
	await find.start();
	const vanishedAt = parent.phone.lifetime.now();
	world.air.setVanished("Child", true);
	await world.until(() => find.live()?.level === "none", 10 * SECOND);
	await world.run(2 * MINUTE);
	expect(find.live()?.reach).toBe("none");
	expect(Math.abs(vanishedAt - (find.live()?.heardAt ?? 0))).toBeLessThan(
		SECOND,
	);

	world.air.setVanished("Child", false);
	await world.until(() => find.live()?.level === "near", 5 * SECOND);
});

test("acceptance 10: Stop in the notification ends the ring, and the seeker sees Stopped", async () => {
	const { world, parent, child, find } = await createFamily();
	await find.start();
	await setRinging(parent.phone, find.soughtId, true);
	expect(find.live()?.ring).toBe("asking");
	await world.until(() => find.live()?.ring === "ringing", SECOND);
	expect(child.device.ringing.get()).toBe(true);
	expect(find.notice()?.kind).toBe("ring");

	find.tap("stop");
	await world.run(0);
	expect(child.device.ringing.get()).toBe(false);
	await world.run(SECOND);
	expect(await find.outcome()).toBe("stopped");
	expect(find.live()).toBeUndefined();
	expect(find.notice()).toBeUndefined();
});

test("Silence ends only the ring, the seeker can end it too, and it lasts 60 s at most", async () => {
	const { world, child, find } = await createFamily();
	await find.start();
	await find.ring();
	find.tap("silence");
	await world.run(20 * SECOND);
	expect(child.device.ringing.get()).toBe(false);
	expect(find.live()).toMatchObject({ level: "near", ring: "silenced" });
	expect(find.notice()?.kind).toBe("search");

	await find.ring();
	expect(child.device.ringing.get()).toBe(true);
	await find.ring(false);
	expect([child.device.ringing.get(), find.live()?.ring]).toEqual([
		false,
		"off",
	]);

	await find.ring();
	world.air.setVanished("Parent", true);
	const rang = await world.until(() => !child.device.ringing.get(), RING_LASTS);
	expect(rang).toBeGreaterThan(RING_LASTS - 2 * SECOND);
	await world.until(() => find.live()?.ring === "off", 10 * SECOND);
});

test("a ring and its Stop cross relays, which give no level", async () => {
	const { world, parent, child, find } = await createFamily();
	const first = await world.addPhone("First");
	const second = await world.addPhone("Second");
	world.part(parent, child);
	world.link(parent, first);
	world.link(first, second);
	world.link(second, child);
	await world.run(MINUTE);
	await find.start();
	await find.ring();
	expect(find.live()).toMatchObject({
		reach: "relayed",
		level: "none",
		ring: "ringing",
	});
	find.tap("stop");
	await world.until(
		async () => (await find.outcome()) === "stopped",
		3 * SECOND,
	);
});

test("Stop reaches the seeker after a dropped link and a restart, even once the search has timed out", async () => {
	const { world, parent, child, find } = await createFamily();
	await find.start();
	await find.ring();
	world.part(parent, child);
	await world.run(HOUR);
	find.tap("stop");
	await world.run(SEARCH_LASTS - HOUR);
	expect(await find.outcome()).toBe("timedOut");
	await child.restart();
	world.link(parent, child);
	await world.until(
		async () => (await find.outcome()) === "stopped",
		5 * SECOND,
	);
});

test("Stop silences a phone whose disk is full, and the seeker loses the level", async () => {
	const { world, child, find } = await createFamily();
	await find.start();
	await find.ring();
	child.device.setDiskFull(true);
	find.tap("stop");
	await world.run(20 * SECOND);
	child.device.foreground.set(true);
	await world.run(SECOND);
	expect([child.device.ringing.get(), find.live()?.level]).toEqual([
		false,
		"none",
	]);

	child.device.setDiskFull(false);
	await world.run(10 * SECOND);
	expect([child.device.ringing.get(), await find.outcome()]).toEqual([
		false,
		"stopped",
	]);
});

test.each(["ended", "timedOut"])(
	"a search that has %s leaves a trace, and then nothing runs",
	async (outcome) => {
		const { world, parent, child, find } = await createFamily();
		child.device.shiftWallClock(-3 * HOUR);
		await find.start();
		if (outcome === "ended") await endSearch(parent.phone, find.soughtId);
		await world.run(outcome === "ended" ? SECOND : SEARCH_LASTS);
		expect(await find.outcome()).toBe(outcome);
		expect([...child.device.notices.values()]).toMatchObject([
			{ title: expect.stringContaining("looked for you") },
		]);
		const [last] = await child.phone.storage.transact((tx) =>
			listMessages(tx, find.seekerId, 1),
		);
		expect(eventText(last.body)).toContain("started a search for you");

		const sends = [parent, child].map(({ phone }) =>
			jest.spyOn(phone.mesh, "send"),
		);
		await world.run(MINUTE);
		for (const send of sends) expect(send).not.toHaveBeenCalled();
		expect(
			parent.device.counts.positionUses + child.device.counts.positionUses,
		).toBe(0);
	},
);

test("two seekers at once are told apart, and share the ring", async () => {
	const { world, child, find } = await createFamily();
	const other = await allowSeeker(await world.addPhone("Aunt"), child);
	for (const each of [find, other]) {
		await each.start();
		await each.ring();
	}
	find.tap("stop");
	await world.run(10 * SECOND);
	expect(await find.outcome()).toBe("stopped");
	expect(other.live()).toMatchObject({ level: "near", ring: "ringing" });
	expect(other.notice()?.title).toContain("Aunt");
	expect(child.device.ringing.get()).toBe(true);
	other.tap("silence");
	await world.run(0);
	expect(child.device.ringing.get()).toBe(false);
});

test("a rotation mid-search changes nothing on screen", async () => {
	const { world, parent, child, find } = await createFamily();
	const before = child.phone.mesh.discoveryId.get();
	await world.run(12 * MINUTE);
	await find.start();
	const changes = jest.fn();
	parent.phone.find.seeking.tracking.watch(changes);
	await world.run(6 * MINUTE);
	expect(child.phone.mesh.discoveryId.get()).not.toEqual(before);
	expect(changes).not.toHaveBeenCalled();
	expect(find.live()?.level).toBe("near");
});

test.each(["parent", "child"] as const)(
	"the search outlives a restart of the %s's app, and the ring does not",
	async (who) => {
		const family = await createFamily();
		const { world, child, find } = family;
		await find.start();
		await find.ring();
		const { expiresAt } = (await find.row()) ?? {};
		await family[who].restart();
		await world.run(20 * SECOND);
		expect(find.live()).toMatchObject({ level: "near", reach: "direct" });
		expect(await find.row()).toMatchObject({ expiresAt });
		expect([find.notice()?.kind, child.device.ringing.get()]).toEqual([
			"search",
			false,
		]);
	},
);

test("a Stop tapped while the app was dead counts when it starts", async () => {
	const { world, child, find } = await createFamily();
	await find.start();
	child.device.kill();
	find.tap("stop");
	await child.restart();
	await world.until(async () => (await find.outcome()) === "stopped");
	expect(child.device.noticeHistory.map(({ kind }) => kind)).toEqual([
		"search",
		"stopped",
	]);
});

test("a notification that was opened is back when the app is left", async () => {
	const { world, child, find } = await createFamily();
	await find.start();
	find.tap("open");
	child.device.foreground.set(true);
	await world.run(10 * SECOND);
	expect(find.notice()).toBeUndefined();
	child.device.foreground.set(false);
	await world.run(0);
	expect(find.notice()?.kind).toBe("search");
});

test("a search wins a link when other contacts have taken them all", async () => {
	const { world, parent, find } = await createFamily();
	for (let count = 0; count < MAX_LINKS; count++)
		await addInPerson(world, parent, await world.addPhone(`Friend ${count}`));
	for (const name of ["Friend 0", "Friend 1"])
		world.air.setInRange("Child", name, true);
	await addInPerson(world, parent, await world.addPhone("Latecomer"));
	await world.until(() => !world.air.linked("Parent", "Child"), 5 * MINUTE);
	await world.run(MINUTE);
	expect(world.air.linked("Parent", "Child")).toBe(false);
	await startSearch(parent.phone, find.soughtId);
	await world.until(() => find.live()?.level === "near", 10 * SECOND);
});

test("a test ring sounds briefly and sends nothing", async () => {
	const { world, child } = await createFamily();
	const send = jest.spyOn(child.phone.mesh, "send");
	setTestRing(child.phone, true);
	await world.run(SECOND);
	expect([child.device.ringing.get(), child.device.notices.size]).toEqual([
		true,
		1,
	]);
	await world.run(5 * SECOND);
	expect([child.device.ringing.get(), child.device.notices.size]).toEqual([
		false,
		0,
	]);
	expect(send).not.toHaveBeenCalled();
});

test("walking past someone turns the trend within 3 s", async () => {
	const { world, find } = await createFamily();
	world.air.setSignal("Parent", "Child", -92);
	await find.start();
	world.air.setSignal("Parent", "Child", -45);
	await world.run(4 * SECOND);
	expect(find.live()?.trend).toBe("stronger");
	world.air.setSignal("Parent", "Child", -78);
	await world.run(3 * SECOND);
	expect(find.live()?.trend).toBe("weaker");
});

test("a search holds, and Stop arrives, with one frame in ten lost", async () => {
	const { world, find } = await createFamily();
	world.air.tune({ loss: 0.1, frameBytes: 20 });
	await find.start();
	await world.run(2 * MINUTE);
	expect(find.live()?.level).toBe("near");
	find.tap("stop");
	await world.until(
		async () => (await find.outcome()) === "stopped",
		10 * SECOND,
	);
});
