import { addHistory, fill } from "@/bench/fill";
import { inspectDisk, valuesOn } from "@/sim/inspection";
import { idOf } from "@/sim/people";
import { setRevoked } from "@/src/actions/contacts";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { discardConversation } from "@/src/actions/messages";
import { shareMoment } from "@/src/actions/moments";
import { saveNickname, saveWritten } from "@/src/actions/profile";
import { switchMode } from "@/src/actions/settings";
import { raiseSos } from "@/src/actions/sos";
import { freeStorage } from "@/src/actions/storage";
import { MINUTE } from "@/src/lib/durations";
import { ROWS_PER_STEP } from "@/src/services/messages/clearing";
import { countUnread, listChats, searchMessages } from "@/src/stores/chat-list";
import { clearChat } from "@/src/stores/cleared-chats";
import { LIVE_END, readWindow } from "@/src/stores/history-window";
import { carriedUsage } from "@/src/stores/mesh/usage";
import { listWrittenBy } from "@/src/stores/reports";
import {
	contactOf,
	read,
	say,
	statesOf,
	textsOf,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";

const ABSENT_CONTACTS = {
	contacts: 80,
	messages: 160,
	posts: 1,
	relayBytes: 0,
};
const count = (who, rows) => valuesOn(who, `SELECT count(*) FROM ${rows}`)[0];

/** Kills the app just after the commit that leaves work for later. */
async function killOnceDeferred(who, act) {
	const stop = who.phone.storage.onCommit(
		(tables) => tables.has("backlog") && who.device.kill(),
	);
	await act();
	stop();
	expect(count(who, "backlog")).toBeGreaterThan(0);
}

async function longChat() {
	const scene = await verifiedPair();
	const { a, b } = scene;
	await a.phone.storage.transact(async (tx) => {
		await addHistory(a.phone, tx, idOf(b), 6 * ROWS_PER_STEP);
		await tx.run("UPDATE messages SET unread = NOT mine");
	});
	return scene;
}

test("a long chat leaves every screen at once, and what is written while it is being deleted stays", async () => {
	const { world, a, b } = await longChat();
	await discardConversation(a.phone, idOf(b));
	await say(a, b, "Afresh");
	await read(a, async (db) => {
		expect(count(a, "messages")).toBeGreaterThan(ROWS_PER_STEP);
		expect(await readWindow(db, idOf(b), 25, ...LIVE_END)).toMatchObject({
			messages: [{ body: "Afresh" }],
			hasOlder: false,
			unread: 0,
		});
		expect(await listChats(db, 9)).toMatchObject([
			{ lastBody: "Afresh", unread: 0 },
		]);
		expect(await countUnread(db)).toBe(0);
		expect(await searchMessages(db, "gate", 9)).toEqual([]);
		expect(await listWrittenBy(db, idOf(b), 9)).toEqual([]);
	});
	await world.settle();
	expect(valuesOn(a, "SELECT body FROM messages")).toEqual(["Afresh"]);
	expect(count(a, "cleared_chats")).toBe(0);
});

test("a new message is not hidden when it reuses the rowid of a cleared one", async () => {
	const { a, b } = await verifiedPair();
	await say(a, b, "Old");
	await a.phone.storage.transact(async (tx) => {
		await clearChat(tx, idOf(b));
		await tx.run("DELETE FROM messages WHERE body = 'Old'");
	});
	await say(a, b, "New");
	expect(await textsOf(a, b)).toEqual(["New"]);
});

test("deleting a long chat goes on after a kill", async () => {
	const { world, a, b } = await longChat();
	await killOnceDeferred(a, () => discardConversation(a.phone, idOf(b)));
	await a.restart();
	expect(await textsOf(a, b)).toEqual([]);
	await world.settle();
	expect([count(a, "messages"), count(a, "backlog")]).toEqual([0, 0]);
});

test("carried packets go at once, and their space is given back though the app is killed", async () => {
	const { world, a, b } = await verifiedPair();
	const pragma = (name) =>
		a.device.disk.database.pragma(name, { simple: true });
	world.part(a, b);
	await world.settle();
	a.device.disk.database.exec("PRAGMA auto_vacuum = INCREMENTAL; VACUUM");
	await a.restart();
	await fill(a.phone, {
		...ABSENT_CONTACTS,
		contacts: 2,
		relayBytes: 3_000_000,
	});
	a.phone.storage.onCommit(
		(tables) => tables.has("carried_totals") && a.device.kill(),
	);
	await freeStorage(a.phone, "carried");
	expect(pragma("freelist_count")).toBeGreaterThan(512);
	expect(pragma("secure_delete")).toBe(1);
	await a.restart();
	expect(await read(a, carriedUsage)).toEqual({ count: 0, bytes: 0 });
	await world.settle();
	expect(pragma("freelist_count")).toBe(0);
	inspectDisk(a);
});

test("a new nickname and an SOS reach the last contact and group after a kill", async () => {
	const { world, a, b } = await verifiedPair();
	for (const title of ["Camp", "Kitchen", "Gate"]) {
		const id = await createGroup(a.phone, title, [idOf(b)]);
		await world.settle();
		await joinGroup(b.phone, id);
	}
	await world.settle();
	await fill(a.phone, ABSENT_CONTACTS);
	for (const act of [
		() => saveNickname(a.phone, "Anna"),
		() => raiseSos(a.phone, { status: "help", audience: "verified" }),
	]) {
		await killOnceDeferred(a, act);
		expect(valuesOn(a, "SELECT subject FROM backlog")).toContain(idOf(b));
		await a.restart();
		await world.run(MINUTE);
	}
	expect(await contactOf(b, a)).toMatchObject({ nickname: "Anna" });
	expect(count(b, "members WHERE nickname = 'Anna'")).toBe(3);
	expect(valuesOn(b, "SELECT status FROM sos_statuses")).toEqual(["help"]);
	expect(count(a, "sos_recipients")).toBe(41);
});

test("narrowing a field's audience withdraws it from every waiting update in the same commit", async () => {
	const { world, a } = await verifiedPair();
	await fill(a.phone, ABSENT_CONTACTS);
	const waiting = () =>
		count(a, "outbox WHERE instr(payload, CAST('Tent 12' AS BLOB))");
	await saveWritten(a.phone, "about", "Tent 12", "contacts");
	await world.settle();
	expect(waiting()).toBe(80);
	await killOnceDeferred(a, () =>
		saveWritten(a.phone, "about", "Tent 12", "nobody"),
	);
	expect(waiting()).toBe(0);
});

test("protected mode shuts out every unverified contact at once, and tidies up after each despite a kill", async () => {
	const { world, a, b } = await unverifiedPair();
	await shareMoment(b.phone, "By the stage", [idOf(a)]);
	await world.settle();
	world.part(a, b);
	await say(a, b, "Never sent");
	await world.settle();
	await fill(a.phone, ABSENT_CONTACTS);
	await a.restart();

	await switchMode(a.phone, "protected");
	expect(a.phone.keyring.live.get()).toHaveLength(40);
	expect(count(a, "moments")).toBe(0);
	expect(valuesOn(a, "SELECT subject FROM backlog")).toContain(idOf(b));
	await a.restart();
	world.air.setInRange(a.name, b.name, true);
	await world.settle();
	expect(await statesOf(a, b)).toEqual(["failed"]);
	expect(await textsOf(b, a)).toEqual([]);
});

test("revoking stops many waiting messages at once, and marks each as failed despite a kill", async () => {
	const { world, a, b } = await verifiedPair();
	world.part(a, b);
	for (let number = 0; number < 40; number++) await say(a, b, `Text ${number}`);
	await killOnceDeferred(a, () => setRevoked(a.phone, idOf(b), true));
	expect(count(a, "outbox")).toBe(0);
	await a.restart();
	await world.settle();
	expect(await statesOf(a, b)).toEqual(Array(40).fill("failed"));
});

test("an item that fails holds up no other, and is tried again", async () => {
	const { world, a } = await verifiedPair();
	const { backlog, storage } = a.phone;
	let broken = "b";
	backlog.define("test", {
		perStep: 3,
		handle: (tx, id) =>
			tx.run("INSERT INTO drafts VALUES (?, ?)", id, id === broken ? null : id),
	});
	const done = () =>
		valuesOn(a, "SELECT text FROM drafts ORDER BY text").join("");
	const failures = world.expectFailures();
	await storage.transact((tx) => backlog.defer(tx, "test", [..."abcde"]));
	await world.run(0);
	expect(done()).toBe("acde");
	expect(failures).toHaveLength(1);
	broken = null;
	await world.settle();
	expect(done()).toBe("abcde");
});
