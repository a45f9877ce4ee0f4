import { befriend, chatOf, idOf, meet } from "@/sim/people";
import { createWorld, type Handset, type World } from "@/sim/world";
import { markRead, sendText } from "@/src/actions/messages";
import { MINUTE, SECOND } from "@/src/lib/durations";
import {
	findHistoryStart,
	HISTORY_PAGE,
	LIVE_END,
	readWindow,
	type SortKey,
	sortKeyOf,
} from "@/src/stores/history-window";

let world: World;
let ana: Handset;
let ben: Handset;

beforeEach(async () => {
	world = createWorld();
	ana = await world.addPhone("Ana");
	ben = await world.addPhone("Ben");
	await befriend(world, ana, ben);
});
afterEach(() => world.stop());

const windowAt = (end: SortKey, size = HISTORY_PAGE) =>
	ana.phone.storage.transact((db) => readWindow(db, idOf(ben), size, ...end));

async function write(from: Handset, to: Handset, count: number) {
	const bodies = Array.from(
		{ length: count },
		(_, index) => `${from.name} ${index}`,
	);
	for (const body of bodies) await sendText(from.phone, idOf(to), body);
	return bodies;
}

test("the window passes over every message both ways, even when all share a position", async () => {
	world.part(ana, ben);
	const bodies = await write(ana, ben, 110);
	await ana.phone.storage.transact((tx) =>
		tx.run("UPDATE messages SET position = 7"),
	);

	let shown = await windowAt(LIVE_END);
	const back = [...shown.messages];
	while (shown.hasOlder) {
		shown = await windowAt(sortKeyOf(back[back.length - 1]));
		back.push(...shown.messages.slice(1));
	}
	expect(back.map(({ body }) => body).reverse()).toEqual(bodies);

	const forth = [...shown.messages].reverse();
	while (shown.nextEnd) {
		shown = await windowAt(shown.nextEnd);
		forth.push(...shown.messages.reverse());
	}
	expect([...new Set(forth.map(({ body }) => body))]).toEqual(bodies);
});

test("a chat opens at a late message, however far back it sorted", async () => {
	world.part(ana, ben);
	await write(ben, ana, 1);
	await world.run(10 * MINUTE);
	await write(ana, ben, 80);
	await meet(world, ana, ben);
	await world.run(MINUTE);

	const latest = await windowAt(LIVE_END);
	expect(latest).toMatchObject({ unread: 1, written: 80 });
	expect(latest.messages.filter(({ unread }) => unread)).toEqual([]);
	const opening = await ana.phone.storage.transact((db) =>
		findHistoryStart(db, idOf(ben)),
	);
	const { messages } = await windowAt(opening.end, 2 * HISTORY_PAGE);
	expect(messages[HISTORY_PAGE]).toMatchObject({
		id: opening.messageId,
		body: "Ben 0",
	});
});

test("only the messages that were seen are reported read", async () => {
	await write(ben, ana, 4);
	await world.run(5 * SECOND);
	const [first, , ...rest] = await chatOf(ana, ben);
	await markRead(
		ana.phone,
		idOf(ben),
		[first, ...rest].map(({ id }) => id),
	);
	await world.run(5 * SECOND);
	expect((await chatOf(ben, ana)).map(({ state }) => state)).toEqual([
		"read",
		"delivered",
		"read",
		"read",
	]);
	expect((await windowAt(LIVE_END)).unread).toBe(1);
});
