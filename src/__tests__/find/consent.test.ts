import { addInPerson, befriend, idOf } from "@/sim/people";
import type { Handset } from "@/sim/world";
import {
	blockPerson,
	removeContact,
	setFindAllowed,
	setRevoked,
} from "@/src/actions/contacts";
import { endSearch, startSearch } from "@/src/actions/find";
import { MINUTE, SECOND } from "@/src/lib/durations";
import type { Sending } from "@/src/mesh/types";
import { CHALLENGE_LASTS, STOP_WAIT } from "@/src/rules/find";
import type { Phone } from "@/src/services";
import { updateContact } from "@/src/stores/contacts";
import { updateSearch } from "@/src/stores/find";
import { createFamily } from "./family";

/** Records what a phone sends, holds it back on request, and sends it again sealed afresh. */
function record({ phone }: Handset) {
	const { send } = phone.mesh;
	const tape = {
		held: false,
		sendings: [] as Sending[],
		play: (sendings: Sending[]) =>
			phone.storage.transact(async (tx) => {
				for (const sending of sendings) await send(tx, sending);
			}),
	};
	jest.spyOn(phone.mesh, "send").mockImplementation(async (tx, sending) => {
		tape.sendings.push(sending);
		if (!tape.held) await send(tx, sending);
	});
	return tape;
}

test.each([
	["verified", addInPerson, /Allow to find me/],
	["unverified", befriend, /Verify each other/],
])(
	"a modified client of a contact who is %s but not allowed gets nothing",
	async (_, meet, advice) => {
		const { world, parent } = await createFamily();
		const other = await world.addPhone("Other");
		await meet(world, other, parent);
		await expect(startSearch(other.phone, idOf(parent))).rejects.toThrow(
			advice,
		);

		await other.phone.storage.transact((tx) =>
			updateContact(tx, idOf(parent), {
				verifiedOn: 1,
				findAllowedByThem: true,
			}),
		);
		const answers = record(parent);
		parent.device.noticeHistory.length = 0;
		await startSearch(other.phone, idOf(parent));
		await world.run(MINUTE);
		expect(answers.sendings).toEqual([]);
		expect(parent.device.noticeHistory).toEqual([]);
		expect([...other.phone.find.seeking.tracking.get().values()]).toMatchObject(
			[{ level: "none", reach: "none" }],
		);
	},
);

test("withdrawing Find ends the search on both phones at once", async () => {
	const { world, child, find } = await createFamily();
	await find.start();
	await find.ring();
	await setFindAllowed(child.phone, find.seekerId, false);
	await world.run(SECOND / 2);
	expect([child.device.ringing.get(), find.notice()]).toEqual([
		false,
		undefined,
	]);
	expect(await find.outcome()).toBe("withdrawn");
	await expect(find.start()).rejects.toThrow(/Allow to find me/);
});

test.each([
	["revoking", (phone: Phone, id: string) => setRevoked(phone, id, true)],
	[
		"blocking",
		(phone: Phone, id: string) =>
			blockPerson(phone, { id, name: "Parent", avatar: 0 }),
	],
	["removing", removeContact],
])(
	"%s the seeker ends the search, and looks like absence",
	async (_, cutOff) => {
		const { world, child, find } = await createFamily();
		await find.start();
		await find.ring();
		await cutOff(child.phone, find.seekerId);
		await world.run(0);
		expect([child.device.ringing.get(), child.device.notices.size]).toEqual([
			false,
			0,
		]);
		await world.until(() => find.live()?.level === "none", 10 * SECOND);
		await find.ring();
		await world.run(30 * SECOND);
		expect(find.live()).toMatchObject({
			level: "none",
			reach: "none",
			ring: "unreached",
		});
		expect(child.device.notices.size).toBe(0);
	},
);

test("a search that cannot be shown is declined before any level or ring", async () => {
	const { world, parent, child, find } = await createFamily();
	child.device.setPermission("notifications", "denied");
	const levels = new Set();
	parent.phone.find.seeking.tracking.watch(() =>
		levels.add(find.live()?.level ?? "none"),
	);
	await find.start();
	expect(find.live()?.reach).toBe("untold");
	expect([...levels]).toEqual(["none"]);

	child.device.foreground.set(true);
	await find.start();
	await find.ring();
	expect(find.live()).toMatchObject({ level: "near", ring: "ringing" });
	child.device.foreground.set(false);
	await world.run(SECOND / 2);
	expect(find.live()).toMatchObject({ reach: "untold", level: "none" });
	expect(child.device.ringing.get()).toBe(false);
});

test("a second Stop makes the seeker wait ten minutes, whatever their client does and across a reboot", async () => {
	const { world, parent, child, find } = await createFamily();
	async function searchAndStop() {
		await find.start();
		find.tap("stop");
		await world.run(SECOND);
	}
	const waitLeft = async () =>
		((await find.row())?.waitUntil ?? 0) - parent.phone.lifetime.now();
	await searchAndStop();
	await world.run(STOP_WAIT);
	await searchAndStop();
	expect(await waitLeft()).toBeLessThanOrEqual(0);
	await searchAndStop();
	await expect(find.start()).rejects.toThrow("search again in 10 min");

	child.device.reboot();
	await child.restart();
	await world.run(4 * MINUTE);
	expect((await waitLeft()) / MINUTE).toBeCloseTo(6, 0);
	await parent.phone.storage.transact((tx) =>
		updateSearch(tx, find.soughtId, { waitUntil: 0 }),
	);
	const answers = record(child);
	await find.start();
	await world.run(5 * MINUTE);
	expect([answers.sendings, find.notice()]).toEqual([[], undefined]);

	await world.run(MINUTE + 5 * SECOND);
	expect([find.live()?.level, find.notice()?.kind]).toEqual(["near", "search"]);
});

test("replayed requests ring nothing and get no answer", async () => {
	const { world, parent, child, find } = await createFamily();
	const requests = record(parent);
	await find.start();
	await find.ring();
	find.tap("silence");
	requests.held = true;
	const recorded = [...requests.sendings];
	for (const restart of [false, true]) {
		if (restart) await child.restart();
		await world.run(10 * SECOND);
		const answers = record(child);
		await requests.play(recorded);
		await world.run(SECOND);
		expect([child.device.ringing.get(), answers.sendings]).toEqual([false, []]);
	}
});

test.each([
	[5 * SECOND, true],
	[CHALLENGE_LASTS, false],
])("a ring held back for %i ms rings: %s", async (delay, rings) => {
	const { world, parent, child, find } = await createFamily();
	await find.start();
	const requests = record(parent);
	requests.held = true;
	await find.ring();
	await world.run(delay);
	await requests.play(requests.sendings.slice(0, 1));
	await world.run(SECOND);
	expect(child.device.ringing.get()).toBe(rings);
});

test.each(["Stop", "the search's end"])(
	"a ring that %s overtook never sounds",
	async (ending) => {
		const { world, parent, child, find } = await createFamily();
		await find.start();
		const requests = record(parent);
		requests.held = true;
		await find.ring();
		requests.held = false;
		if (ending === "Stop") find.tap("stop");
		else await endSearch(parent.phone, find.soughtId);
		await world.run(SECOND);
		await requests.play(requests.sendings.slice(0, 1));
		await world.run(SECOND);
		expect(child.device.noticeHistory.map(({ kind }) => kind)).not.toContain(
			"ring",
		);
	},
);

test("a Ring pressed out of range does not sound when the phones meet", async () => {
	const { world, parent, child, find } = await createFamily();
	await find.start();
	world.part(parent, child);
	await find.ring();
	await world.run(15 * SECOND);
	expect(find.live()?.ring).toBe("unreached");
	world.link(parent, child);
	await world.run(20 * SECOND);
	expect([find.live()?.level, child.device.ringing.get()]).toEqual([
		"near",
		false,
	]);
});

test("a client that renews its search without ending it cannot hide behind a notification that was swiped away", async () => {
	const { world, parent, child, find } = await createFamily();
	await find.start();
	await child.phone.platform.notifications.dismiss(`find-${find.seekerId}`);
	await world.run(9 * MINUTE);
	await parent.phone.storage.transact((tx) =>
		parent.phone.find.seeking.close(tx, find.soughtId, "timedOut"),
	);
	await find.start();
	expect([find.live()?.level, find.notice()?.kind]).toEqual(["near", "search"]);
});

test("with only the ring's notifications off, Ring is muted and the search goes on", async () => {
	const { child, find } = await createFamily();
	const { notifications } = child.phone.platform;
	const { show } = notifications;
	notifications.show = async (notice) => notice.kind !== "ring" && show(notice);
	await find.start();
	await find.ring();
	expect(find.live()).toMatchObject({ level: "near", ring: "muted" });
	expect([child.device.ringing.get(), find.notice()?.kind]).toEqual([
		false,
		"search",
	]);
});
