import BetterSqlite from "better-sqlite3";
import { openDatabase } from "@/src/platform/node/database";
import { createDisk } from "@/src/platform/node/disk";
import { migrate } from "@/src/stores/migrations";

let image: Promise<Buffer> | undefined;

async function migratedImage(): Promise<Buffer> {
	const database = new BetterSqlite(":memory:");
	const run = async <Result>(work: () => Result): Promise<Result> => work();
	await migrate(
		openDatabase({
			disk: { ...createDisk(), database },
			read: run,
			write: run,
		}),
	);
	return database.serialize();
}

/** An empty database with today's tables. It is a copy, as migrating takes longer than most tests. */
export async function blankDatabase(): Promise<BetterSqlite.Database> {
	image ??= migratedImage();
	return new BetterSqlite(await image);
}
