import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";
import { mapInTurn } from "@/src/lib/timing";
import { escapeForNative, unescapeFromNative } from "./phone/native-text";
import type { Database, SqlResult, SqlStatement } from "./types";

const CACHED_STATEMENTS = 256;

// Finalising reports the statement's last failure again, which its caller has had.
const discard = (statement: SQLiteStatement): Promise<void> =>
	statement.finalizeAsync().catch(() => {});

function unescapeRow<Row>(row: Row): Row {
	for (const column in row) {
		const value = row[column];
		if (typeof value === "string")
			Reflect.set(Object(row), column, unescapeFromNative(value));
	}
	return row;
}

/** Uses only the async API, so that the disk never holds up a frame. */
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

	async function execute<Row>({
		sql,
		params = [],
	}: SqlStatement): Promise<SqlResult<Row>> {
		const values = params.map((value) =>
			typeof value === "string" ? escapeForNative(value) : value,
		);
		const result = await (await prepared(sql)).executeAsync<Row>(values);
		return {
			// Free when there are none.
			rows: (await result.getAllAsync()).map(unescapeRow),
			changes: result.changes,
			lastInsertRowId: result.lastInsertRowId,
		};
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
		run: <Row>(trip: readonly SqlStatement[]) => mapInTurn(trip, execute<Row>),
		async close() {
			for (const statement of statements.values()) await discard(statement);
			statements.clear();
			await database.closeAsync();
		},
	};
}
