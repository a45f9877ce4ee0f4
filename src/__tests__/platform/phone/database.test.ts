import BetterSqlite from "better-sqlite3";
import { openDatabaseAsync } from "expo-sqlite";
import { befriend, chatOf, idOf } from "@/sim/people";
import { createWorld } from "@/sim/world";
import { sendText } from "@/src/actions/messages";
import { openExpoDatabase } from "@/src/platform/expo-database";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const MARKER = "__expo_dynamic_extension__#";
const unfinalised = new Set();
let stored: Buffer | undefined;

/** The worse of what Android and iOS do to a value on its way to JavaScript. */
function fromNative([column, value]) {
	if (Buffer.isBuffer(value)) return [column, new Uint8Array(value)];
	if (typeof value !== "string") return [column, value];
	if (value.startsWith(MARKER)) throw new Error("Android kills the app");
	return [column, value.split("\0")[0]];
}

jest.mocked(openDatabaseAsync).mockImplementation(async () => {
	const sqlite = new BetterSqlite(stored);
	return {
		execAsync: async (sql) => void sqlite.exec(sql),
		closeAsync: async () => void sqlite.close(),
		async prepareAsync(sql) {
			const statement = sqlite.prepare(sql);
			unfinalised.add(statement);
			return {
				finalizeAsync: async () => void unfinalised.delete(statement),
				async executeAsync(values) {
					if (!unfinalised.has(statement)) throw new Error("Finalised");
					const rows = statement.reader ? statement.all(values) : [];
					const ran = statement.reader ? {} : statement.run(values);
					return {
						changes: ran.changes,
						lastInsertRowId: ran.lastInsertRowid,
						getAllAsync: async () =>
							rows.map((row) =>
								Object.fromEntries(Object.entries(row).map(fromNative)),
							),
					};
				},
			};
		},
	};
});

test("a phone keeps whole the texts that Expo's modules would cut short or die of", async () => {
	const world = createWorld();
	const ana = await world.addPhone("Ana");
	const ben = await world.addPhone("Ben");
	const { launch, disk } = ben.device;
	ben.device.launch = () => {
		const device = launch();
		const openDatabase = () => openExpoDatabase("nearby.db");
		return { ...device, platform: { ...device.platform, openDatabase } };
	};
	stored = disk.database.serialize();
	await ben.restart();
	await befriend(world, ana, ben);
	const texts = [
		`${MARKER}7`,
		MARKER.toUpperCase(),
		"Meet at the gate\0 tomorrow",
		"\u2060\uFFFD \u2060\u2060_ 🙂",
	];
	for (const text of texts) await sendText(ana.phone, idOf(ben), text);
	await world.until(
		async () => (await chatOf(ana, ben)).at(-1).state === "delivered",
	);
	expect((await chatOf(ben, ana)).map(({ body }) => body)).toEqual(texts);
	await world.stop();
});

test("statements are reused, capped and all finalised on closing", async () => {
	unfinalised.clear();
	const database = await openExpoDatabase("nearby.db");
	for (let count = 0; count < 600; count++)
		for (const value of [-1, count % 300])
			expect(
				await database.run([{ sql: `SELECT ${value} AS value` }]),
			).toMatchObject([{ rows: [{ value }] }]);
	expect(unfinalised.size).toBe(256);
	await database.close();
	expect(unfinalised.size).toBe(0);
});
