import BetterSqlite from "better-sqlite3";
import type { Database, SqlValue } from "@/src/platform/types";
import type { DiskAccess } from "./disk";

type Statement<Row> = BetterSqlite.Statement<[readonly SqlValue[]], Row>;

// A Buffer's `slice` shares memory where a phone's Uint8Array copies.
function withPlainBlobs<Row>(rows: Row[]): Row[] {
	for (const row of rows as Record<string, unknown>[])
		for (const column in row) {
			const value = row[column];
			if (Buffer.isBuffer(value)) row[column] = new Uint8Array(value);
		}
	return rows;
}

export function openDatabase({ disk, read, write }: DiskAccess): Database {
	disk.database ??= new BetterSqlite(":memory:");
	const sqlite = disk.database;
	const statements = new Map<string, Statement<unknown>>();
	let open = true;

	function prepared<Row>(sql: string): Statement<Row> {
		if (!open) throw new Error("The database is closed");
		let statement = statements.get(sql);
		if (!statement) {
			statement = sqlite.prepare(sql);
			statements.set(sql, statement);
		}
		return statement as Statement<Row>;
	}

	async function execute<Row, Result>(
		sql: string,
		work: (statement: Statement<Row>) => Result,
	): Promise<Result> {
		const statement = await read(() => prepared<Row>(sql));
		const access = statement.readonly && sql !== "COMMIT" ? read : write;
		return access(() => work(statement));
	}

	return {
		exec(sql) {
			const access = /^(PRAGMA|ROLLBACK)/.test(sql) ? read : write;
			return access(() => void sqlite.exec(sql));
		},
		run: (sql, params) =>
			execute(sql, (statement) => {
				const { changes, lastInsertRowid } = statement.run(params);
				return { changes, lastInsertRowId: Number(lastInsertRowid) };
			}),
		all: <Row>(sql: string, params: readonly SqlValue[]) =>
			execute(sql, (statement: Statement<Row>) =>
				withPlainBlobs(statement.all(params)),
			),
		async close() {
			open = false;
		},
	};
}
