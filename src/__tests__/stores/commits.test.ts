import BetterSqlite from "better-sqlite3";
import { addInPerson, idOf, meet } from "@/sim/people";
import { sendText } from "@/src/actions/messages";
import { getDraft, setDraft } from "@/src/stores/conversations";
import { listMessages } from "@/src/stores/messages";
import {
	groupOfThree,
	read,
	say,
	statesOf,
	textsOf,
	verifiedPair,
} from "../support/scene";

const FULL = 2;

/** For each commit to the table, whether it waited for the disk. */
function flushesOf({ phone, device }, table) {
	const flushes = [];
	phone.storage.onCommit((tables) => {
		const level = device.disk.database.pragma("synchronous", { simple: true });
		if (tables.has(table)) flushes.push(level === FULL);
	});
	return flushes;
}

test("a phone that has carried a packet waits for the disk again before it confirms a message", async () => {
	const { world, a, b } = await verifiedPair();
	const away = await world.addPhone("Away");
	await addInPerson(world, a, away);
	world.part(a, away);
	await world.settle();
	const carried = flushesOf(b, "relay_packets");
	const received = flushesOf(b, "messages");
	for (const to of [away, b]) {
		await say(a, to, "Gate 4");
		await world.settle();
	}
	expect({ carried, received }).toEqual({ carried: [false], received: [true] });
});

test("what a relay loses to a power cut comes again from its author, a group's message too", async () => {
	const { world, owner, a, id } = await groupOfThree();
	const relay = await world.addPhone("Relay");
	world.part(owner, a);
	await meet(world, a, relay);
	await world.settle();
	const flushed = relay.device.disk.database.serialize();
	await say(a, owner, "Gate 4");
	await sendText(a.phone, id, "Dinner at 7");
	await world.settle();
	expect(await statesOf(a, owner)).toEqual(["relayed"]);

	relay.device.kill();
	relay.device.disk.database = new BetterSqlite(flushed);
	await relay.restart();
	await meet(world, a, relay);
	await meet(world, relay, owner);
	await world.settle();
	expect(await textsOf(owner, a)).toEqual(["Gate 4"]);
	expect(await read(owner, listMessages, id, 1)).toMatchObject([
		{ body: "Dinner at 7" },
	]);
});

test("a write that fails after its caller has moved on undoes the whole transaction, effects included", async () => {
	const { a, b } = await verifiedPair();
	const effect = jest.fn();
	await expect(
		a.phone.storage.transact(async (tx) => {
			await setDraft(tx, idOf(b), "before");
			expect(await getDraft(tx, idOf(b))).toBe("before");
			await tx.run("INSERT INTO drafts VALUES (?, 'twice')", idOf(b));
			await setDraft(tx, idOf(b), "after");
			tx.afterCommit(effect);
		}),
	).rejects.toMatchObject({ code: "SQLITE_CONSTRAINT_PRIMARYKEY" });
	expect(await read(a, getDraft, idOf(b))).toBe("");
	expect(effect).not.toHaveBeenCalled();
});

test("a group's message waits for the disk, though it came from a relay and is carried on", async () => {
	const { world, a, c, id } = await groupOfThree();
	const received = flushesOf(c, "messages");
	await sendText(a.phone, id, "Gate 4");
	await world.settle();
	expect(received).toEqual([true]);
});
