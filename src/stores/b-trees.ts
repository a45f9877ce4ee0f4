import type { Database } from "@/src/platform/types";

/** A table or an index. SQLite's compiled statements name each by its root page. */
export interface BTree {
	rootPage: number;
	type: "table" | "index";
	name: string;
	table: string;
	/** Its CREATE statement; null for an index that SQLite made for a constraint. */
	sql: string | null;
}

/** Names are in lower case, as SQLite ignores their case. */
export interface Layout {
	/** The columns in the order in which they are stored. */
	stored: string[];
	/** The columns that decide which rows a look-up finds, and in what order. */
	keys: string[];
}

export async function readBTrees(
	database: Database,
): Promise<Map<number, BTree>> {
	const [schema] = await database.run<BTree>([
		{
			sql: 'SELECT rootpage AS rootPage, type, name, tbl_name AS "table", sql FROM sqlite_schema WHERE rootpage > 0',
		},
	]);
	return new Map(schema?.rows.map((tree) => [tree.rootPage, tree]));
}

export async function readLayout(
	database: Database,
	{ type, name, sql }: BTree,
): Promise<Layout> {
	// A table WITHOUT ROWID is stored like an index, so the first pragma describes it too.
	const answers = await database.run<{ name: string; isKey: number }>(
		[
			"SELECT lower(coalesce(name, '')) AS name, key AS isKey FROM pragma_index_xinfo(?)",
			"SELECT lower(name) AS name, pk AS isKey FROM pragma_table_info(?)",
		].map((pragma) => ({ sql: pragma, params: [name] })),
	);
	const columns = answers.find(({ rows }) => rows.length > 0)?.rows ?? [];
	const keys = columns.filter(({ isKey }) => isKey).map((key) => key.name);
	// No pragma lists the columns in an index's WHERE clause or expressions, so every word of it counts.
	if (type === "index" && sql) keys.push(...wordsOf(sql));
	return { stored: columns.map((column) => column.name), keys };
}

export function wordsOf(sql: string): string[] {
	return sql.toLowerCase().match(/\w+/g) ?? [];
}
