import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import type { Database, SqlValue } from "./types";

const CACHED_STATEMENTS = 256;

// Finalising reports the statement's last failure again, which its caller has had.
const discard = (statement: SQLiteStatement): Promise<void> =>
	statement.finalizeAsync().catch(() => {});

/** Uses only the async API, which is all that expo-sqlite has on the web. */
export async function openExpoDatabase(
	name: string,
	{ pragmas, directory }: { pragmas?: string; directory?: string } = {},
): Promise<Database> {
	const database = await openDatabaseAsync(name, {}, directory);
	/** Least recently used first. */
	const statements = new Map<string, SQLiteStatement>();

	async function prepared(sql: string): Promise<SQLiteStatement> {
		const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
		statements.delete(sql);
		statements.set(sql, statement);
		for (const [oldSql, old] of statements) {
			if (statements.size <= CACHED_STATEMENTS) break;
			statements.delete(oldSql);
			await discard(old);
		}
		return statement;
	}

	try {
		if (pragmas) await database.execAsync(pragmas);
	} catch (error) {
		// A damaged file must be closed before it can be deleted.
		await database.closeAsync();
		throw error;
	}

	return {
		exec: (sql) => database.execAsync(sql),
		async run(sql, params) {
			const statement = await prepared(sql);
			const result = await statement.executeAsync([...params]);
			// A statement left on a row would block the commit. Free when there is none.
			await result.getAllAsync();
			return {
				changes: result.changes,
				lastInsertRowId: result.lastInsertRowId,
			};
		},
		async all<Row>(sql: string, params: readonly SqlValue[]) {
			const statement = await prepared(sql);
			return (await statement.executeAsync<Row>([...params])).getAllAsync();
		},
		async close() {
			for (const statement of statements.values()) await discard(statement);
			statements.clear();
			await database.closeAsync();
		},
	};
}
