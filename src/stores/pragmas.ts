import type { Database } from "@/src/platform/types";

/** At this level a commit does not wait for the disk. It gets there with the next commit that does, or the next checkpoint. */
const SYNCHRONOUS_NORMAL = 1;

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
