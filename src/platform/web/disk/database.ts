import loadSqlite, { type SAHPoolUtil } from "@sqlite.org/sqlite-wasm";
import type { Database, SqlValue } from "@/src/platform/types";

const FILE = "/nearby.db";
// With no spill, nothing reaches the file before a commit, which runs in one go.
const PRAGMAS = `PRAGMA auto_vacuum = INCREMENTAL; PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE;
	PRAGMA synchronous = OFF; PRAGMA cache_spill = OFF;`;

/** SQLite's own browser build: expo-sqlite's garbles blobs in results of several rows. */
export async function openPool(directory: string): Promise<SAHPoolUtil> {
	// These two need headers that a plain static server does not send.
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

	const all = async <Row>(
		sql: string,
		params: readonly SqlValue[],
	): Promise<Row[]> =>
		database.selectObjects(sql, params.length ? params : undefined) as Row[];

	return {
		all,
		exec: async (sql) => void database.exec(sql),
		async run(sql, params) {
			await all(sql, params);
			return {
				changes: database.changes(),
				lastInsertRowId: Number(
					database.selectValue("SELECT last_insert_rowid()"),
				),
			};
		},
		close: async () => database.close(),
	};
}
