import {
	addInPerson,
	befriend,
	chatOf,
	idOf,
	meet,
	sighting,
	wave,
} from "@/sim/people";
import {
	blockPerson,
	removeContact,
	setFindAllowed,
	setLabel,
	setRevoked,
	unblockPerson,
} from "@/src/actions/contacts";
import { discardConversation, markRead } from "@/src/actions/messages";
import { shareMoment } from "@/src/actions/moments";
import { fileReport } from "@/src/actions/reports";
import { switchMode } from "@/src/actions/settings";
import { confirmWords } from "@/src/actions/verification";
import { acceptWave, requestConsent } from "@/src/actions/waves";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { outboxUsage } from "@/src/stores/mesh/usage";
import { listMoments } from "@/src/stores/moments";
import { listEvidence } from "@/src/stores/reports";
import { listWaves } from "@/src/stores/waves";
import {
	contactOf,
	expectTalking,
	read,
	say,
	textsOf,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";

async function apartFor(world, a, b, ms) {
	world.part(a, b);
	await world.run(ms);
	await meet(world, a, b);
}

test("acceptance 5: a text that comes 25 hours after the last outgoing one is dropped, whatever came in between", async () => {
	const { world, a, b } = await unverifiedPair();
	await say(a, b, "mine");
	await world.settle();
	await apartFor(world, a, b, DAY - 5 * MINUTE);
	await say(b, a, "just in time");
	await world.settle();
	await markRead(a.phone, idOf(b));
	await apartFor(world, a, b, HOUR + 5 * MINUTE);
	const notices = a.device.noticeHistory.length;
	await say(b, a, "too late");
	await world.settle();
	expect(await textsOf(a, b)).toEqual(["mine", "just in time"]);
	expect(a.device.noticeHistory).toHaveLength(notices);
	expect(sighting(b, a).contactId).toBeNull();
	await expect(say(a, b, "me too")).rejects.toThrow("new wave");
});

test("writing renews the window, even while out of range", async () => {
	const { world, a, b } = await unverifiedPair();
	world.part(a, b);
	for (const day of [1, 2]) {
		await world.run(23 * HOUR);
		await say(a, b, `A ${day}`);
		await say(b, a, `B ${day}`);
	}
	await meet(world, a, b);
	await world.settle();
	expect(await textsOf(a, b)).toHaveLength(4);
});

test("at the end of the window a waiting text fails, and a new wave rejoins the history", async () => {
	const { world, a, b } = await unverifiedPair();
	world.part(a, b);
	await world.settle();
	await say(a, b, "waiting");
	await apartFor(world, a, b, 25 * HOUR);
	expect(await chatOf(a, b)).toMatchObject([
		{ state: "failed", failure: "recognition" },
	]);
	await requestConsent(a.phone, idOf(b));
	await world.settle();
	await acceptWave(b.phone, (await read(b, listWaves))[0].id);
	await world.settle();
	await expectTalking(world, a, b);
	expect((await textsOf(a, b))[0]).toBe("waiting");
});

test("a verified contact has no window", async () => {
	const { world, a, b } = await verifiedPair();
	await apartFor(world, a, b, 10 * DAY);
	await expectTalking(world, a, b);
});

test.each([
	[
		"revoking",
		(a, contact) => setRevoked(a.phone, contact.id, true),
		(a, contact) => setRevoked(a.phone, contact.id, false),
	],
	[
		"blocking",
		(a, contact) => blockPerson(a.phone, contact),
		(a, contact) => unblockPerson(a.phone, contact.id),
	],
])(
	"%s takes effect on a live link, withdraws Find, and can be undone",
	async (_name, end, undo) => {
		const { world, a, b } = await verifiedPair();
		const contact = await contactOf(a, b);
		await setFindAllowed(a.phone, contact.id, true);
		await world.settle();
		expect((await contactOf(b, a)).findAllowedByThem).toBe(true);
		const before = sighting(b, a);

		await end(a, contact);
		await say(b, a, "still there?");
		await world.run(MINUTE);
		const after = sighting(b, a);
		expect(after.contactId).toBeNull();
		expect(after.link).not.toBe(before.link);
		expect(after.discoveryId).not.toBe(before.discoveryId);
		expect([await textsOf(a, b), a.device.noticeHistory]).toEqual([[], []]);

		await undo(a, contact);
		await expectTalking(world, a, b);
		expect((await contactOf(b, a)).findAllowedByThem).toBe(false);
	},
);

test("what was sent during a block stays dropped after it, and nothing else does", async () => {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	await world.settle();
	await say(b, a, "before");
	await world.settle();
	await blockPerson(a.phone, await contactOf(a, b));
	await meet(world, a, b);
	await say(b, a, "during");
	await shareMoment(b.phone, "during", [idOf(a)]);
	await world.run(HOUR);
	await unblockPerson(a.phone, idOf(b));
	await say(b, a, "after");
	await world.settle();
	await a.restart();
	await apartFor(world, a, b, HOUR);
	await world.run(HOUR);
	expect(await textsOf(a, b)).toEqual(["before", "after"]);
	expect(await read(a, listMoments)).toEqual([]);
});

test.each([-400, 400])(
	"the window keeps its length when the clock is moved by %i days and the phone later reboots",
	async (days) => {
		const { world, a, b } = await unverifiedPair();
		world.part(a, b);
		await world.run(HOUR);
		a.device.shiftWallClock(days * DAY);
		await world.run(20 * HOUR);
		a.device.reboot();
		await a.restart();
		await world.run(3 * HOUR - MINUTE);
		expect((await contactOf(a, b)).lapsed).toBe(false);
		await world.run(MINUTE);
		expect((await contactOf(a, b)).lapsed).toBe(true);
	},
);

test("the time since a reboot counts, even on a clock that went back", async () => {
	const { world, a, b } = await unverifiedPair();
	a.device.reboot();
	a.device.shiftWallClock(-400 * DAY);
	await world.run(25 * HOUR);
	await a.restart();
	await expect(say(a, b, "too late")).rejects.toThrow("ended");
});

test("a removed contact who is added again loses no new message to old numbers", async () => {
	const { world, a, b } = await verifiedPair();
	await setLabel(a.phone, idOf(b), "Neighbour");
	await expectTalking(world, a, b);
	await removeContact(a.phone, idOf(b));
	expect([await contactOf(a, b), await textsOf(a, b)]).toEqual([null, []]);
	await world.run(MINUTE);
	await befriend(world, a, b);
	await expectTalking(world, a, b);
	expect(await contactOf(a, b)).toMatchObject({
		name: "B",
		verified: false,
		verifiedByThem: true,
	});
	expect((await contactOf(b, a)).verifiedByThem).toBe(false);
});

test("protected mode pauses unverified contacts and drops waves, until they are verified", async () => {
	const { world, a, b } = await unverifiedPair();
	const [family, stranger] = [
		await world.addPhone("F"),
		await world.addPhone("S"),
	];
	await addInPerson(world, a, family);
	await wave(world, stranger, a);

	await switchMode(a.phone, "protected");
	await say(b, a, "unverified");
	await world.run(MINUTE);
	expect([await textsOf(a, b), await read(a, listWaves)]).toEqual([[], []]);
	expect(sighting(b, a)).toMatchObject({ contactId: null, listing: null });
	await expect(say(a, b, "no")).rejects.toThrow("Protected mode");
	await expect(requestConsent(a.phone, idOf(stranger))).rejects.toThrow(
		"Protected mode",
	);
	await expectTalking(world, a, family);

	await confirmWords(a.phone, idOf(b));
	await expectTalking(world, a, b);
});

test("Find can be allowed only to a verified contact", async () => {
	const { a, b } = await unverifiedPair();
	await expect(setFindAllowed(a.phone, idOf(b), true)).rejects.toThrow(
		"Verify",
	);
});

test("a report sends nothing, and its evidence outlives the chat", async () => {
	const { world, a, b } = await unverifiedPair();
	await say(b, a, "something nasty");
	await world.settle();
	const id = await fileReport(
		a.phone,
		await contactOf(a, b),
		{ kind: "bullying" },
		await chatOf(a, b),
	);
	expect((await read(a, outboxUsage)).bytes).toBe(0);
	await discardConversation(a.phone, idOf(b));
	expect(await read(a, listEvidence, id)).toMatchObject([
		{ body: "something nasty" },
	]);
});
