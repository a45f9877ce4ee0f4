import { createStore, type Store } from "tinybase";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Written } from "./statements";
import type { Reader, Storage } from "./transaction";

export type QueryArgument = string | number | boolean | null;

/** Any store function that only reads, and whose result is plain JSON. */
export type Query<Args extends (QueryArgument | undefined)[], Result> = (
	db: Reader,
	...args: Args
) => Promise<Result>;

export const VIEW_TABLE = "watched";
export const VIEW_CELL = "answer";
/** In the cell of a query that threw. */
export const VIEW_FAILED = false;

/** What screens are watching, kept current in TinyBase. SQLite stays the truth. */
export interface LiveView {
	store: Store;
	/** The row whose cell holds the result as JSON, which TinyBase compares far faster than an object. */
	rowOf<Args extends QueryArgument[]>(
		query: Query<Args, unknown>,
		args: Args,
	): string;
	/** Reads the query now, and again after each commit that may have changed it. */
	watch<Args extends QueryArgument[]>(
		query: Query<Args, unknown>,
		args: Args,
	): Unsubscribe;
}

interface Watched {
	read(db: Reader): Promise<unknown>;
	/** Each statement that it has run, with the tables that it reads. */
	statements: Map<string, string[]>;
	watchers: number;
	queued: boolean;
}

const READ_TABLES = /\b(?:FROM|JOIN)\s+(\w+)/g;
const EVERY_COLUMN = /[^(]\*/;

function isOutdated({ statements }: Watched, written: Written): boolean {
	return [...statements].some(([sql, tables]) =>
		tables.some((table) => {
			const columns = written.get(table);
			return (
				columns === "all" ||
				columns?.some(
					(column) => sql.includes(column) || EVERY_COLUMN.test(sql),
				)
			);
		}),
	);
}

function noting(db: Reader, { statements }: Watched): Reader {
	function note(sql: string): string {
		if (!statements.has(sql))
			statements.set(
				sql,
				[...sql.matchAll(READ_TABLES)].flatMap(([, table]) => table ?? []),
			);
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
			let answer: string | typeof VIEW_FAILED = VIEW_FAILED;
			try {
				answer = JSON.stringify((await entry.read(noting(tx, entry))) ?? null);
			} finally {
				if (entry.watchers > 0)
					store.setCell(VIEW_TABLE, row, VIEW_CELL, answer);
			}
		});
	}

	storage.onCommit((written) => {
		for (const [row, entry] of watched) {
			if (isOutdated(entry, written)) refresh(row, entry);
		}
	});

	return {
		store,
		rowOf,
		watch(query, args) {
			const row = rowOf(query, args);
			const entry: Watched = watched.get(row) ?? {
				read: (db) => query(db, ...args),
				statements: new Map(),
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
