import { createField } from "@/sim/field";
import { migrate } from "@/src/stores/migrations";
import { createStorage } from "@/src/stores/transaction";
import { createLiveView, VIEW_CELL, VIEW_TABLE } from "@/src/stores/view";

const SCHEMA = `
PRAGMA foreign_keys = ON;
CREATE TABLE owners (id INTEGER PRIMARY KEY, name, age, active, note);
CREATE INDEX active_names ON owners (name) WHERE active = 1;
CREATE INDEX by_age ON owners (age);
CREATE TABLE pets (name, ownerId REFERENCES owners ON DELETE CASCADE ON UPDATE CASCADE);
CREATE TABLE homes (street, id PRIMARY KEY, ownerId REFERENCES owners ON DELETE SET NULL) WITHOUT ROWID;
CREATE TABLE tally (gone);
CREATE TABLE boxes (side, area AS (side * side) STORED);
CREATE TABLE seats (who, seat UNIQUE ON CONFLICT REPLACE);
CREATE TRIGGER pet_gone AFTER DELETE ON pets BEGIN UPDATE tally SET gone = gone + 1; END;
CREATE TRIGGER birthday AFTER UPDATE OF age ON owners BEGIN UPDATE owners SET note = 'older' WHERE id = NEW.id; END;
CREATE VIEW pet_names AS SELECT name AS called FROM pets;
INSERT INTO owners VALUES (1, 'Ana', 30, 1, ''), (2, 'Ben', 40, 1, '');
INSERT INTO pets VALUES ('Rex', 1);
INSERT INTO homes VALUES ('Elm', 7, 2);
INSERT INTO tally VALUES (0);
INSERT INTO boxes VALUES (2);
INSERT INTO seats VALUES ('Ana', 1), ('Ben', 2);`;

async function open() {
	const { platform } = createField().addDevice("A").launch();
	const database = await platform.openDatabase();
	return { database, storage: createStorage(database, platform.clock) };
}

async function watchThrough(sql, write) {
	const { database, storage } = await open();
	await database.exec(SCHEMA);
	const view = createLiveView(storage);
	const query = jest.fn((db) => db.all(sql));
	const fresh = () => storage.transact((db) => db.all(sql));
	view.watch(query, []);
	const before = await fresh();
	await storage.transact(write);
	const after = await fresh();
	const shown = view.store.getCell(
		VIEW_TABLE,
		view.rowOf(query, []),
		VIEW_CELL,
	);
	return {
		before,
		after,
		shown: JSON.parse(shown),
		reads: query.mock.calls.length,
	};
}

const RENAME_PET = ["UPDATE pets SET name = ? WHERE ownerId = 1", "Max"];
const DELETE_ANA = ["DELETE FROM owners WHERE id = 1"];
const RENUMBER_ANA = ["UPDATE owners SET id = ? WHERE id = 1", 3];

test.each([
	[
		"a comma join",
		"SELECT p.name FROM owners o, pets p WHERE p.ownerId = o.id",
		RENAME_PET,
	],
	[
		"a subquery",
		"select id from owners where exists (select 1 from pets where ownerId = id and pets.name = 'Rex')",
		RENAME_PET,
	],
	[
		"a common table expression",
		"WITH named AS MATERIALIZED (SELECT * FROM pets) SELECT name FROM named",
		RENAME_PET,
	],
	["a view", "SELECT called FROM pet_names", RENAME_PET],
	[
		"a covering index",
		"SELECT count(*) FROM owners INDEXED BY by_age WHERE age > 20",
		DELETE_ANA,
	],
	[
		"a partial index's condition",
		"SELECT name FROM owners INDEXED BY active_names WHERE active = 1",
		["UPDATE owners SET active = ? WHERE id = 1", 0],
	],
	[
		"a table without rowid",
		"SELECT street FROM homes",
		["UPDATE homes SET STREET = ? WHERE id = 7", "Oak"],
	],
	["a changed rowid", "SELECT name FROM owners WHERE rowid = 1", RENUMBER_ANA],
	[
		"a generated column",
		"SELECT area FROM boxes",
		["UPDATE boxes SET side = ? WHERE true", 3],
	],
	[
		"a row replaced on conflict",
		"SELECT who FROM seats",
		["UPDATE seats SET seat = ? WHERE who = 'Ana'", 2],
	],
	["a delete that cascades", "SELECT name FROM pets", DELETE_ANA],
	["an update that cascades", "SELECT ownerId FROM pets", RENUMBER_ANA],
	[
		"a reference set to null",
		"SELECT ownerId FROM homes",
		["DELETE FROM owners WHERE id = 2"],
	],
	[
		"a cascade from INSERT OR REPLACE",
		"SELECT name FROM pets",
		["INSERT OR REPLACE INTO owners (id) VALUES (1)"],
	],
	["a trigger fired by a cascade", "SELECT gone FROM tally", DELETE_ANA],
	[
		"a trigger on the updated table",
		"SELECT note FROM owners",
		["UPDATE owners SET age = ? WHERE id = 1", 31],
	],
	["a table emptied at once", "SELECT who FROM seats", ["DELETE FROM seats"]],
	[
		"the database's size",
		"SELECT * FROM pragma_page_count",
		["INSERT INTO tally VALUES (zeroblob(9000))"],
	],
])("a live query follows %s", async (_, sql, write) => {
	const { before, after, shown } = await watchThrough(sql, (tx) =>
		tx.run(...write),
	);
	expect(after).not.toEqual(before);
	expect(shown).toEqual(after);
});

test("a live query follows a write that returns rows", async () => {
	const { shown } = await watchThrough("SELECT name FROM pets", (tx) =>
		tx.all("DELETE FROM owners WHERE id = 1 RETURNING name"),
	);
	expect(shown).toEqual([]);
});

test.each([
	["another table", "SELECT * FROM owners", RENAME_PET],
	[
		"another column",
		"SELECT name FROM owners WHERE active = 1",
		["UPDATE owners SET note = ? WHERE id = 1", "Hi"],
	],
	[
		"another column of a table without rowid",
		"SELECT ownerId FROM homes",
		["UPDATE homes SET street = ? WHERE id = 7", "Oak"],
	],
	["no row", "SELECT gone FROM tally", ["DELETE FROM owners WHERE id = 9"]],
	[
		"a table that only refers to its own",
		"SELECT name FROM owners",
		["INSERT INTO pets VALUES ('Tom', 2)"],
	],
	[
		"another table, though it reads a JSON list",
		"SELECT name FROM owners WHERE id IN (SELECT value FROM json_each('[1]'))",
		RENAME_PET,
	],
])(
	"a live query is not read again after a write to %s",
	async (_, sql, write) => {
		const { reads } = await watchThrough(sql, (tx) => tx.run(...write));
		expect(reads).toBe(1);
	},
);

// A statement that changed no row is taken to have fired no trigger, which holds only for these.
test("every trigger in the app's schema runs AFTER its change", async () => {
	const { database, storage } = await open();
	await migrate(database);
	const triggers = await storage.transact((db) =>
		db.all("SELECT sql FROM sqlite_schema WHERE type = 'trigger'"),
	);
	expect(triggers).not.toEqual([]);
	for (const { sql } of triggers)
		expect(sql).toMatch(/^CREATE TRIGGER \w+ AFTER /);
});
