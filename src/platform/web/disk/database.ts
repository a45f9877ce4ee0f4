import loadSqlite, {
	type PreparedStatement,
	type SAHPoolUtil,
} from "@sqlite.org/sqlite-wasm";
import type { Database, SqlResult, SqlStatement } from "@/src/platform/types";

const FILE = "/nearby.db";
// With cache_spill off, the file is written only during COMMIT, so closing the tab mid-transaction leaves it intact.
const PRAGMAS = `PRAGMA auto_vacuum = INCREMENTAL; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;
	PRAGMA synchronous = OFF; PRAGMA cache_spill = OFF;`;

/** SQLite's own browser build: expo-sqlite's garbles blobs in results of several rows. */
export async function openPool(directory: string): Promise<SAHPoolUtil> {
	// Turns off the two file systems that need cross-origin isolation headers, which a plain static server does not send.
	const vfs = { opfs: true, "opfs-wl": true };
	Object.assign(self, { sqlite3ApiConfig: { disable: { vfs } } });
	return (await loadSqlite()).installOpfsSAHPoolVfs({ directory });
}

export function openPooledDatabase(pool: SAHPoolUtil): Database {
	const database = new pool.OpfsSAHPoolDb(FILE);
	try {
		database.exec(PRAGMAS);
	} catch (error) {
		database.close();
		throw error;
	}

	const statements = new Map<string, PreparedStatement>();

	function rowsOf<Row>({ sql, params = [] }: SqlStatement): Row[] {
		const statement = statements.get(sql) ?? database.prepare(sql);
		statements.set(sql, statement);
		const rows: Record<string, unknown>[] = [];
		try {
			if (params.length > 0) statement.bind(params);
			let columns: string[] | undefined;
			while (statement.step()) {
				columns ??= statement.getColumnNames();
				rows.push(
					Object.fromEntries(
						columns.map((name, at) => [name, statement.get(at)]),
					),
				);
			}
		} finally {
			statement.reset(true);
		}
		return rows as Row[];
	}

	function execute<Row>(statement: SqlStatement): SqlResult<Row> {
		const rows = rowsOf<Row>(statement);
		const [last] = rowsOf<{ id: number }>({
			sql: "SELECT last_insert_rowid() AS id",
		});
		return {
			rows,
			changes: database.changes(),
			lastInsertRowId: last?.id ?? 0,
		};
	}

	return {
		exec: async (sql) => void database.exec(sql),
		run: async <Row>(trip: readonly SqlStatement[]) => trip.map(execute<Row>),
		close: async () => database.close(),
	};
}
