import type { Database } from "@/src/platform/types";

/** At this level a commit does not wait for the disk. It gets there with the next commit that does, or the next checkpoint. */
const SYNCHRONOUS_NORMAL = 1;
const PAGES_PER_STEP = 256;

export async function readPragma(
	database: Database,
	name: string,
): Promise<number> {
	const [result] = await database.run<Record<string, number>>([
		{ sql: `PRAGMA ${name}` },
	]);
	const value = result?.rows[0]?.[name];
	if (value === undefined) throw new Error(`SQLite has no ${name}`);
	return value;
}

/** Gives a switch for whether commits wait for the disk. It can be used only between transactions. */
export function createFlushSwitch(
	database: Database,
): (on: boolean) => Promise<void> {
	let flushing = true;
	let usual: number | undefined;
	return async (on) => {
		if (on === flushing) return;
		usual ??= await readPragma(database, "synchronous");
		await database.exec(
			`PRAGMA synchronous = ${on ? usual : Math.min(usual, SYNCHRONOUS_NORMAL)}`,
		);
		flushing = on;
	};
}

/** Gives some free pages back to the system. With the last of them it also empties the write-ahead log, and returns true. */
export async function scrubStep(database: Database): Promise<boolean> {
	const isLast =
		(await readPragma(database, "freelist_count")) <= PAGES_PER_STEP ||
		(await readPragma(database, "auto_vacuum")) === 0;
	await database.exec(
		`PRAGMA incremental_vacuum(${PAGES_PER_STEP}); ${isLast ? "PRAGMA wal_checkpoint(TRUNCATE);" : ""}`,
	);
	return isLast;
}
