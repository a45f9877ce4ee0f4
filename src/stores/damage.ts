import type { Database, SqlStatement } from "@/src/platform/types";

// SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. Not every binding passes on the error codes.
const DAMAGE =
	/disk image is malformed|malformed database schema|file is not a database|unsupported file format/;

export function showsDamage(error: unknown): boolean {
	return DAMAGE.test(String(error));
}

/** SQLite meets a damaged page only when a statement reads it, which may be days after the start. */
export function watchForDamage(
	database: Database,
	onDamage: () => void,
): Database {
	function notice(error: unknown): never {
		if (showsDamage(error)) onDamage();
		throw error;
	}
	return {
		exec: (sql) => database.exec(sql).catch(notice),
		run: <Row>(statements: readonly SqlStatement[]) =>
			database.run<Row>(statements).catch(notice),
		close: () => database.close(),
	};
}
