import type { SqlValue } from "@/src/platform/types";
import type { Reader } from "@/src/stores/transaction";

/** SQLite compiles a statement again each time a bare `LIMIT ?` is bound. */
export const LIMIT = "LIMIT ? + 0";

/** Sorts after every hex digit. */
export const AFTER_DIGITS = "g";

/** For a query that gathers its rows in a column named `json`, which costs far less to fetch. */
export async function selectJson<Item>(
	db: Reader,
	sql: string,
	...params: SqlValue[]
): Promise<Item[]> {
	const row = await db.get<{ json: string }>(sql, ...params);
	return JSON.parse(row?.json ?? "[]");
}
