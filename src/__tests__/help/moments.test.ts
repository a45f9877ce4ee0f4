import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import BetterSqlite from "better-sqlite3";
import { addInPerson, idOf, meet } from "@/sim/people";
import { blockPerson, removeContact, setRevoked } from "@/src/actions/contacts";
import { shareMoment } from "@/src/actions/moments";
import { switchMode } from "@/src/actions/settings";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { momentPayload } from "@/src/protocol/payloads/help";
import { MOMENTS_PER_AUTHOR } from "@/src/rules/moments";
import { toContact } from "@/src/services/sending";
import { carriedUsage } from "@/src/stores/mesh/usage";
import { listMoments, listRecipients } from "@/src/stores/moments";
import { expectIgnored, sendAnyway } from "../support/modified-client";
import {
	contactOf,
	openWorld,
	read,
	recordAir,
	say,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";
import { EVERYONE, feedOf, isOnDisk, WIDE_FRAMES } from "./square";

const TEXT = "a fleeting thought";
const momentsOn = async (who) =>
	(await read(who, listMoments)).map(({ text }) => text);
const share = (from, to, text = TEXT) =>
	shareMoment(from.phone, text, [idOf(to)]);

async function expectGone(...phones) {
	for (const who of phones) {
		expect(await momentsOn(who)).toEqual([]);
		expect(isOnDisk(who, TEXT)).toBe(false);
		expect(JSON.stringify(who.device.noticeHistory)).not.toContain(TEXT);
	}
}

test("acceptance 11: a moment goes only to those chosen, and at 24 hours is gone on both phones", async () => {
	const { world, a, b } = await verifiedPair(WIDE_FRAMES);
	const unchosen = await world.addPhone("C");
	await addInPerson(world, a, unchosen);
	const frames = recordAir(world, a);
	await share(a, b);
	await world.run(DAY - MINUTE);
	expect([await momentsOn(a), await momentsOn(b), await feedOf(b)]).toEqual([
		[TEXT],
		[TEXT],
		[],
	]);
	const [{ id }] = await read(a, listMoments);
	expect(await read(a, listRecipients, id)).toMatchObject([
		{ name: "B", delivered: 1 },
	]);
	expect(Buffer.concat(frames).includes(TEXT)).toBe(false);
	await expectGone(unchosen);
	await world.run(MINUTE);
	await expectGone(a, b);

	await sendAnyway(
		a,
		toContact(idOf(b)),
		momentPayload.make({ sequence: 1, text: TEXT }),
	);
	await world.settle();
	await expectGone(b);
});

test("time on slow links does not carry it past 24 hours, on the reader's phone or in a relay's store", async () => {
	const { world, a, b } = await verifiedPair({
		radio: { bytesPerSecond: 2000 },
	});
	const [away, relay] = [await world.addPhone("C"), await world.addPhone("R")];
	await addInPerson(world, a, away);
	await world.run(MINUTE);
	for (const other of [b, away]) world.part(a, other);
	for (const other of [a, b]) await meet(world, relay, other);
	await world.run(4 * DAY);
	const longest = "👨‍👩‍👧‍👦".repeat(280);
	await shareMoment(a.phone, longest, [idOf(b), idOf(away)]);
	await world.run(DAY - MINUTE);
	expect(await momentsOn(b)).toEqual([longest]);
	expect((await read(relay, carriedUsage)).count).toBeGreaterThan(0);
	await world.run(MINUTE);
	for (const who of [a, b, relay])
		expect([await momentsOn(who), await read(who, carriedUsage)]).toEqual([
			[],
			{ count: 0, bytes: 0 },
		]);
});

test("one that a relay brings 23 hours late has one hour, with the clocks years apart and both apps closed", async () => {
	const { world, a, b } = await verifiedPair();
	const relay = await world.addPhone("R");
	world.part(a, b);
	b.device.shiftWallClock(900 * DAY);
	await meet(world, a, relay);
	await share(a, b);
	await world.run(5 * MINUTE);
	a.device.kill();
	await world.run(23 * HOUR - 5 * MINUTE);
	await meet(world, relay, b);
	await world.settle();
	expect(await momentsOn(b)).toEqual([TEXT]);
	b.device.kill();
	b.device.shiftWallClock(-2000 * DAY);
	await world.run(HOUR);
	for (const who of [a, b]) await who.restart();
	await expectGone(a, b, relay);
});

test("a reboot keeps a moment, unless the clock went back so that its age is unknown", async () => {
	const { world, a, b } = await verifiedPair();
	await share(a, b);
	await world.settle();
	b.device.shiftWallClock(-3 * DAY);
	for (const who of [a, b]) {
		who.device.reboot();
		await who.restart();
	}
	expect(await momentsOn(a)).toEqual([TEXT]);
	await expectGone(b);
});

test("no byte of it stays in a database file or its write-ahead log, delivered or not", async () => {
	const folder = mkdtempSync(join(tmpdir(), "moments-"));
	const holding = () =>
		readdirSync(folder).filter((name) =>
			readFileSync(join(folder, name)).includes(TEXT),
		);
	const world = openWorld();
	const [a, b] = [
		await world.addPhone("A", null),
		await world.addPhone("B", null),
	];
	try {
		for (const who of [a, b]) {
			who.device.disk.database = new BetterSqlite(join(folder, who.name));
			who.device.disk.database.exec(
				"PRAGMA auto_vacuum = INCREMENTAL; PRAGMA journal_mode = WAL; PRAGMA synchronous = OFF",
			);
			await who.restart();
			await who.install.setUp({
				nickname: who.name,
				birthDate: "1990-01-01",
				mode: "protected",
			});
		}
		await addInPerson(world, a, b);
		for (let count = 1; count < MOMENTS_PER_AUTHOR; count++) {
			if (count === 12) world.part(a, b);
			await share(a, b, TEXT.repeat(1 + ((count * 7) % 15)));
			await share(b, a, TEXT.repeat(1 + ((count * 4) % 15)));
			await say(a, b, "a text that stays ".repeat(1 + count));
			await world.run(MINUTE);
		}
		await world.run(HOUR);
		await share(a, b, "a later one");
		expect(holding()).toEqual(expect.arrayContaining(["A-wal", "B-wal"]));
		await world.run(23 * HOUR);
		expect(holding()).toEqual([]);
	} finally {
		rmSync(folder, { recursive: true });
	}
});

test("the reader's phone holds a modified sender to the limits", async () => {
	const { world, a, b } = await verifiedPair();
	const made = (sequence, text = TEXT) =>
		momentPayload.make({ sequence, text });
	await expectIgnored(world, b, () =>
		sendAnyway(a, EVERYONE, made(1, "public")),
	);
	await sendAnyway(a, toContact(idOf(b)), made(1, "x".repeat(281)));
	for (let sequence = 2; sequence < 40; sequence++)
		await sendAnyway(a, toContact(idOf(b)), made(sequence), { confirm: false });
	await world.settle();
	expect(await momentsOn(b)).toEqual(Array(MOMENTS_PER_AUTHOR).fill(TEXT));
	world.part(a, b);
	await world.run(DAY);
	await expectGone(b);
});

test("a moment needs words and a recognised contact, renews no recognition, and goes with a block", async () => {
	const { world, a, b } = await unverifiedPair();
	await expect(share(a, b, "x".repeat(281))).rejects.toThrow("Too long by 1");
	await expect(shareMoment(a.phone, TEXT, [])).rejects.toThrow("Choose who");
	const { lastOutgoingAt } = await contactOf(a, b);
	await share(a, b);
	await world.settle();
	expect(await contactOf(a, b)).toMatchObject({ lastOutgoingAt });
	await blockPerson(b.phone, await contactOf(b, a));
	await expectGone(b);
	await setRevoked(a.phone, idOf(b), true);
	await expect(share(a, b)).rejects.toThrow("Untick them");
	expect(await momentsOn(a)).toHaveLength(1);
});

test("when an unverified chat ends, a moment keeps the time that was shown, and one that had not arrived says so", async () => {
	const { world, a, b } = await unverifiedPair();
	await world.run(22 * HOUR);
	await share(a, b);
	await world.settle();
	world.part(a, b);
	await world.run(HOUR);
	await share(a, b, "too late");
	await world.run(2 * HOUR);
	await b.restart();
	expect(await contactOf(b, a)).toMatchObject({ lapsed: true });
	const [{ id }] = await read(a, listMoments);
	expect(await read(a, listRecipients, id)).toMatchObject([
		{ delivered: 0, givenUp: 1 },
	]);
	await world.run(21 * HOUR - 2 * MINUTE);
	expect(await momentsOn(b)).toEqual([TEXT]);
	await world.run(2 * MINUTE);
	await expectGone(b);
});

test.each([
	["a block", async (b, a) => blockPerson(b.phone, await contactOf(b, a))],
	["removing them", (b, a) => removeContact(b.phone, idOf(a))],
	["protected mode", (b) => switchMode(b.phone, "protected")],
])("a moment that outlives its chat still goes with %s", async (_, act) => {
	const { world, a, b } = await unverifiedPair();
	await world.run(22 * HOUR);
	await share(a, b);
	await world.run(3 * HOUR);
	await act(b, a);
	expect(await momentsOn(b)).toEqual([]);
});
