import BetterSqlite from "better-sqlite3";
import { idOf } from "@/sim/people";
import { screenAnswers } from "@/sim/screen-reading";
import { tourFeatures } from "@/sim/tour";
import { createWorld } from "@/sim/world";
import { removeContact } from "@/src/actions/contacts";
import { switchMode } from "@/src/actions/settings";
import { freeStorage } from "@/src/actions/storage";
import { SECOND } from "@/src/lib/durations";
import { createTurns } from "@/src/lib/timing";
import { createEmitter } from "@/src/lib/watchable";
import { openDatabase } from "@/src/platform/node/database";
import { createStorage } from "@/src/stores/transaction";
import { createLiveView, VIEW_CELL, VIEW_TABLE } from "@/src/stores/view";

/**
 * A phone commits again before its view has caught up, which could hide a missed change.
 * So this view is shown a copy of the database as each commit left it, one at a time.
 */
function checkEachCommit({ phone, device }, outcome) {
	const commits = createEmitter();
	const inTurn = createTurns();
	const watched = new Map();
	let copy = null;
	const storage = createStorage(
		{ run: (batch) => copy.run(batch) },
		phone.platform.clock,
	);
	const view = createLiveView({ ...storage, onCommit: commits.on });

	async function compare(written) {
		commits.emit(written);
		await storage.transact(async (db) => {
			const fresh = new Map();
			for (const [row, [query, args]] of watched) {
				fresh.set(row, await query(db, ...args));
				if (
					view.store.getCell(VIEW_TABLE, row, VIEW_CELL) !==
					JSON.stringify(fresh.get(row) ?? null)
				)
					outcome.stale.add(
						`${query.name} after a commit to ${[...written.keys()]}`,
					);
			}
			async function watchIfNew(query, ...args) {
				const row = view.rowOf(query, args);
				if (fresh.has(row)) return fresh.get(row);
				watched.set(row, [query, args]);
				view.watch(query, args);
				return query(db, ...args);
			}
			for await (const _ of screenAnswers(watchIfNew)) outcome.answers++;
		});
		// Lets the newly watched queries be read from this copy.
		await storage.transact(async () => {});
	}

	phone.storage.onCommit((written) => {
		const database = new BetterSqlite(device.disk.database.serialize());
		outcome.checks.push(
			inTurn(async () => {
				copy = openDatabase({
					disk: { database },
					read: async (work) => work(),
				});
				await compare(written);
				database.close();
			}),
		);
	});
}

test("every watched query equals a fresh read after each commit of a tour of all features", async () => {
	const world = createWorld();
	const outcome = { stale: new Set(), checks: [], answers: 0 };
	const { user, friend } = await tourFeatures({
		...world,
		async addPhone(name, answers) {
			const handset = await world.addPhone(name, answers);
			if (name === "User") checkEachCommit(handset, outcome);
			return handset;
		},
	});
	await freeStorage(user.phone, "carried");
	await removeContact(user.phone, idOf(friend));
	await Promise.all([
		switchMode(user.phone, "protected"),
		world.run(15 * SECOND),
	]);
	await Promise.all(outcome.checks);

	expect([...outcome.stale]).toEqual([]);
	expect(outcome.checks.length).toBeGreaterThan(100);
	expect(outcome.answers).toBeGreaterThan(10_000);
});
