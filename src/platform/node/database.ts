import BetterSqlite from "better-sqlite3";
import { mapInTurn } from "@/src/lib/timing";
import type {
	Database,
	SqlResult,
	SqlStatement,
	SqlValue,
} from "@/src/platform/types";
import type { DiskAccess } from "./disk";

interface Prepared {
	statement: BetterSqlite.Statement<[readonly SqlValue[]], SqlValue[]>;
	columns: string[];
}

const ONLY_READS =
	/^\s*(SELECT|PRAGMA|EXPLAIN|ROLLBACK|BEGIN$|WITH(?!.*\b(INSERT|UPDATE|DELETE)\b))/s;

/** Answers to EXPLAIN by schema and then by SQL, shared because every simulated phone asks the same. */
const explanations = new Map<unknown, Map<string, SqlResult>>();

/** For measuring the engine's memory, as a real phone keeps none of these. */
export function forgetExplanations(): void {
	for (const known of explanations.values()) known.clear();
}

function explanationsFor(
	sqlite: BetterSqlite.Database,
): Map<string, SqlResult> {
	const schema = sqlite
		.prepare(
			"SELECT group_concat(concat(rootpage, name, sql)) FROM sqlite_schema",
		)
		.pluck()
		.get();
	const known = explanations.get(schema) ?? new Map<string, SqlResult>();
	explanations.set(schema, known);
	return known;
}

// better-sqlite3's own row objects are slow to build, and hold Buffers, whose `slice` does not copy.
function toRow<Row>(columns: string[], values: SqlValue[]): Row {
	const row: Record<string, unknown> = {};
	columns.forEach((column, at) => {
		const value = values[at];
		row[column] =
			value && typeof value === "object" ? new Uint8Array(value) : value;
	});
	return row as Row;
}

export function openDatabase({ disk, read, write }: DiskAccess): Database {
	disk.database ??= new BetterSqlite(":memory:");
	const sqlite = disk.database;
	const statements = new Map<string, Prepared>();
	let explained: Map<string, SqlResult> | undefined;
	let open = true;

	function prepare(sql: string): Prepared {
		const statement: Prepared["statement"] = sqlite.prepare(sql);
		const columns = statement.reader ? statement.raw().columns() : [];
		const prepared = { statement, columns: columns.map(({ name }) => name) };
		statements.set(sql, prepared);
		return prepared;
	}

	function access<Result>(sql: string, work: () => Result): Promise<Result> {
		if (!open) return Promise.reject(new Error("The database is closed"));
		return ONLY_READS.test(sql) ? read(work) : write(work);
	}

	function execute<Row>({ sql, params = [] }: SqlStatement): SqlResult<Row> {
		const { statement, columns } = statements.get(sql) ?? prepare(sql);
		if (columns.length > 0) {
			const rows = statement
				.all(params)
				.map((values) => toRow<Row>(columns, values));
			return { rows, changes: 0, lastInsertRowId: 0 };
		}
		const { changes, lastInsertRowid } = statement.run(params);
		return { rows: [], changes, lastInsertRowId: Number(lastInsertRowid) };
	}

	function answer<Row>(statement: SqlStatement): SqlResult<Row> {
		if (!statement.sql.startsWith("EXPLAIN")) return execute(statement);
		explained ??= explanationsFor(sqlite);
		const result = explained.get(statement.sql) ?? execute(statement);
		explained.set(statement.sql, result);
		return result as SqlResult<Row>;
	}

	return {
		exec: (sql) => access(sql, () => void sqlite.exec(sql)),
		run: <Row>(batch: readonly SqlStatement[]) =>
			mapInTurn(batch, (each) => access(each.sql, () => answer<Row>(each))),
		async close() {
			open = false;
		},
	};
}
