import { createStore, type Store } from "tinybase";
import type { Unsubscribe } from "@/src/watchable";
import type { Reader, Storage } from "./transaction";

export type QueryArgument = string | number | boolean | null;

/** Any store function that only reads, and whose result is plain JSON. */
export type Query<Args extends QueryArgument[], Result> = (
	db: Reader,
	...args: Args
) => Promise<Result>;

export const VIEW_TABLE = "watched";
export const VIEW_CELL = "answer";

/** What screens are watching, kept current in TinyBase. SQLite stays the truth. */
export interface LiveView {
	store: Store;
	/** The row whose cell holds `{ result }` while the query is watched. */
	rowOf<Args extends QueryArgument[]>(
		query: Query<Args, unknown>,
		args: Args,
	): string;
	/** Reads the query now, and again after each commit to a table that it read. */
	watch<Args extends QueryArgument[]>(
		query: Query<Args, unknown>,
		args: Args,
	): Unsubscribe;
}

interface Watched {
	read(db: Reader): Promise<unknown>;
	tables: Set<string>;
	watchers: number;
	queued: boolean;
}

const READ_TABLES = /\b(?:FROM|JOIN)\s+(\w+)/g;

function noting(db: Reader, tables: Set<string>): Reader {
	function note(sql: string): string {
		for (const [, table] of sql.matchAll(READ_TABLES))
			if (table) tables.add(table);
		return sql;
	}
	return {
		all: (sql, ...params) => db.all(note(sql), ...params),
		get: (sql, ...params) => db.get(note(sql), ...params),
	};
}

export function createLiveView(storage: Storage): LiveView {
	const store = createStore();
	const queryNumbers = new Map<unknown, number>();
	const watched = new Map<string, Watched>();

	function rowOf(query: unknown, args: QueryArgument[]): string {
		if (!queryNumbers.has(query)) queryNumbers.set(query, queryNumbers.size);
		return `${queryNumbers.get(query)}${JSON.stringify(args)}`;
	}

	function refresh(row: string, entry: Watched): void {
		if (entry.queued) return;
		entry.queued = true;
		storage.background("view", async (tx) => {
			entry.queued = false;
			if (entry.watchers === 0) return;
			const result = await entry.read(noting(tx, entry.tables));
			if (entry.watchers > 0)
				store.setCell(VIEW_TABLE, row, VIEW_CELL, { result: result ?? null });
		});
	}

	storage.onCommit((written) => {
		for (const [row, entry] of watched) {
			if ([...written].some((table) => entry.tables.has(table)))
				refresh(row, entry);
		}
	});

	return {
		store,
		rowOf,
		watch(query, args) {
			const row = rowOf(query, args);
			const entry: Watched = watched.get(row) ?? {
				read: (db) => query(db, ...args),
				tables: new Set(),
				watchers: 0,
				queued: false,
			};
			watched.set(row, entry);
			if (entry.watchers++ === 0) refresh(row, entry);
			return () => {
				if (--entry.watchers > 0) return;
				watched.delete(row);
				store.delRow(VIEW_TABLE, row);
			};
		},
	};
}
