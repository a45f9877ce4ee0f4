import type { Database, SqlValue } from "@/src/platform/types";
import type { Transaction } from "../transaction";

export type MigrationTransaction = Pick<Transaction, "all" | "run">;

/** SQL statements or, for what SQL cannot do, a function. */
export type Migration = string | ((tx: MigrationTransaction) => Promise<void>);

/** Applies it and records the new version, both or neither. */
export async function applyMigration(
	database: Database,
	migration: Migration,
	version: number,
): Promise<void> {
	async function all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
		const [result] = await database.run<Row>([{ sql, params }]);
		return result?.rows ?? [];
	}

	const commit = `PRAGMA user_version = ${version}; COMMIT;`;
	try {
		if (typeof migration === "string")
			return await database.exec(`BEGIN; ${migration} ${commit}`);
		await database.exec("BEGIN");
		await migration({
			all,
			run: async (sql, ...params) => void (await all(sql, ...params)),
		});
		await database.exec(commit);
	} catch (error) {
		await database.exec("ROLLBACK").catch(() => {});
		throw error;
	}
}
