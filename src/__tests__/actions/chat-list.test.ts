import BetterSqlite from "better-sqlite3";
import { addHistory } from "@/bench/fill";
import { readPhone, thawPhone } from "@/sim/freeze/release";
import { valuesOn } from "@/sim/inspection";
import { idOf } from "@/sim/people";
import { openDraft } from "@/src/actions/draft";
import { discardConversation, markRead } from "@/src/actions/messages";
import { ROWS_PER_STEP, searchHistory } from "@/src/api/search";
import { excerptOf } from "@/src/rules/excerpt";
import { foldForSearch } from "@/src/rules/search";
import { countUnread, listChats, searchChats } from "@/src/stores/chat-list";
import {
	groupOfThree,
	openWorld,
	read,
	say,
	statesOf,
	verifiedPair,
} from "../support/scene";

const FIELD_CASE = [
	["Jestem w Łodzi", "lodzi", "Łodzi"],
	["پیش علی بمان", "علي", "علی"],
	["Пʼять хвилин", "п'ять", "Пʼять"],
];

test.each([
	...FIELD_CASE,
	["På Nørrebro", "norrebro", "Nørrebro"],
	["ở Đà Nẵng", "da nang", "Đà Nẵng"],
	["ma sœur", "SOEUR", "sœur"],
	["GROẞE Bühne", "große", "GROẞE"],
	["Kadıköy’de", "KADIKOY'DE", "Kadıköy’de"],
	["Oʻzbek tili", "o`zbek", "Oʻzbek"],
	["gate ۴۲", "42", "۴۲"],
	["gate 42", "٤٢", "42"],
	["گیت ४२", "۴۲", "४२"],
	["كـــتاب", "کتاب", "كـــتاب"],
	["في المدرسة", "المدرسه", "المدرسة"],
	["ג׳ירפה", "ג'ירפה", "ג׳ירפה"],
	["അവന്\u200d", "അവൻ", "അവന്\u200d"],
	["5–6 pm", "5-6", "5–6"],
])("field case 16: %j is found by %j", (text, typed, match) =>
	expect(excerptOf(text, typed).match).toBe(match),
);

test("different names stay different", () => {
	const names = ["李", "黎", "Li", "علي", "على حسن", "Ли"];
	expect(new Set(names.map(foldForSearch)).size).toBe(names.length);
});

test("field case 16: what 0.1.0 stored is folded again after the start, also across a kill", async () => {
	const frozen = readPhone("0.1.0");
	const old = new BetterSqlite(Buffer.from(frozen.database));
	const insert = old.prepare(
		"INSERT INTO messages SELECT ?, id, id, 0, 0, 0, 'text', 'read', NULL, 0, 0, 0, ?, ?, NULL, NULL FROM contacts LIMIT 1",
	);
	const copies = 1000;
	for (let copy = 0; copy < copies; copy++)
		for (const [text] of FIELD_CASE)
			insert.run(`${copy} ${text}`, text.toUpperCase(), text);
	const database = old.serialize();
	old.close();

	const world = openWorld();
	const user = await thawPhone(world, "0.1.0", { ...frozen, database });
	expect(valuesOn(user, "SELECT task FROM backlog")).toContain(
		"refold messages",
	);
	await user.restart();
	await world.settle();
	for (const [, typed] of FIELD_CASE)
		expect(await searchHistory(user.phone, typed, 2 * copies)).toHaveLength(
			copies,
		);
});

test("a search in steps finds each message once, latest first, and stops when it is told to", async () => {
	const { a, b } = await verifiedPair();
	const count = 2 * ROWS_PER_STEP + 1;
	await read(a, (tx) => addHistory(a.phone, tx, idOf(b), count));
	const all = valuesOn(
		a,
		"SELECT id FROM messages WHERE type = 'text' ORDER BY rowid DESC",
	);
	for (const limit of [3, ROWS_PER_STEP + 3, count + 3])
		expect(
			(await searchHistory(a.phone, "gate", limit)).map(({ id }) => id),
		).toEqual(all.slice(0, limit));
	const once = jest.fn(() => false).mockReturnValueOnce(true);
	expect(await searchHistory(a.phone, "gate", count, once)).toHaveLength(
		ROWS_PER_STEP,
	);
});

test("marking a chat read reaches every message, however many steps it takes", async () => {
	const { world, a, b } = await verifiedPair();
	for (let line = 0; line < 105; line++) await say(a, b, `Line ${line}`);
	await world.until(async () => (await read(b, countUnread)) === 105);
	await markRead(b.phone, idOf(a));
	await world.settle();
	expect(await read(b, countUnread)).toBe(0);
	expect(new Set(await statesOf(a, b))).toEqual(new Set(["read"]));
});

test("a draft can be found: in a deleted chat, in an emptied group, and by its words", async () => {
	const { world, owner, a, id } = await groupOfThree();
	await discardConversation(a.phone, idOf(owner));
	openDraft(a.phone, idOf(owner)).edit("Half a thought");
	openDraft(a.phone, id).edit("For everyone");
	await world.settle();
	await discardConversation(a.phone, id);
	expect(await read(a, listChats, 9)).toMatchObject([
		{ draft: "For everyone" },
		{ draft: "Half a thought" },
	]);
	expect(await read(a, searchChats, "thought", 9)).toMatchObject([
		{ id: idOf(owner) },
	]);
});
