import { idOf, meet } from "@/sim/people";
import { sendText } from "@/src/actions/messages";
import { getDraft, setDraft } from "@/src/stores/conversations";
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

test("a commit waits for the disk whenever another phone is told of it", async () => {
	const { world, a, b } = await verifiedPair();
	const first = await world.addPhone("First");
	const second = await world.addPhone("Second");
	world.part(a, b);
	await meet(world, a, first);
	await meet(world, first, second);
	await world.settle();
	const carried = [first, second].map((who) => flushesOf(who, "relay_packets"));
	await say(a, b, "Gate 4");
	await world.settle();
	expect(await statesOf(a, b)).toEqual(["relayed"]);
	expect(carried).toEqual([[true], [false]]);

	const received = flushesOf(b, "messages");
	await meet(world, second, b);
	await world.settle();
	expect(await textsOf(b, a)).toEqual(["Gate 4"]);
	expect(received).toEqual([true]);
	expect(carried[1]).toEqual([false, true]);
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
