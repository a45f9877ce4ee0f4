import BetterSqlite from "better-sqlite3";
import type { Database, SqlValue } from "@/src/platform/types";
import type { DiskAccess } from "./disk";

interface Prepared {
	statement: BetterSqlite.Statement<[readonly SqlValue[]], SqlValue[]>;
	columns: string[];
}

const ONLY_READS =
	/^\s*(SELECT|PRAGMA|EXPLAIN|ROLLBACK|BEGIN$|WITH(?!.*\b(INSERT|UPDATE|DELETE)\b))/s;

// Built here, as better-sqlite3 is slow at it and gives Buffers, whose `slice` does not copy.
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

	const cached = (sql: string): Prepared => statements.get(sql) ?? prepare(sql);

	return {
		exec: (sql) => access(sql, () => void sqlite.exec(sql)),
		run: (sql, params) =>
			access(sql, () => {
				const { changes, lastInsertRowid } = cached(sql).statement.run(params);
				return { changes, lastInsertRowId: Number(lastInsertRowid) };
			}),
		all: <Row>(sql: string, params: readonly SqlValue[]) =>
			access(sql, () => {
				const { statement, columns } = cached(sql);
				return statement
					.all(params)
					.map((values) => toRow<Row>(columns, values));
			}),
		async close() {
			open = false;
		},
	};
}
