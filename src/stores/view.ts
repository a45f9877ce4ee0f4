import { createStore, type Store } from "tinybase";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { SqlStatement } from "@/src/platform/types";
import { type Footprint, overlaps, type Reads } from "./footprints";
import type { Reader, Storage } from "./transaction";

export type QueryArgument = string | number | boolean | null;

/** Any store function that only reads, and whose result is plain JSON. */
export type Query<Args extends (QueryArgument | undefined)[], Result> = (
	db: Reader,
	...args: Args
) => Promise<Result>;

export const VIEW_TABLE = "watched";
export const VIEW_CELL = "answer";
/** What the cell holds when its query threw. */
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
	/** What each statement that it has ever run depends on, by its SQL. */
	reads: Map<string, Reads>;
	watchers: number;
	queued: boolean;
}

function isOutdated(entry: Watched, written: Footprint): boolean {
	for (const reads of entry.reads.values())
		if (overlaps(reads, written)) return true;
	return false;
}

function spyOn(
	db: Reader,
	onStatement: (statement: SqlStatement) => void,
): Reader {
	return {
		all(sql, ...params) {
			onStatement({ sql, params });
			return db.all(sql, ...params);
		},
		get(sql, ...params) {
			onStatement({ sql, params });
			return db.get(sql, ...params);
		},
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
			const unexplained: SqlStatement[] = [];
			const db = spyOn(tx, (statement) => {
				if (entry.reads.has(statement.sql)) return;
				entry.reads.set(statement.sql, "anything");
				unexplained.push(statement);
			});
			let answer: string | typeof VIEW_FAILED = VIEW_FAILED;
			try {
				answer = JSON.stringify((await entry.read(db)) ?? null);
			} finally {
				if (entry.watchers > 0)
					store.setCell(VIEW_TABLE, row, VIEW_CELL, answer);
			}
			// Last, so that the screen does not wait for it.
			for (const statement of unexplained)
				entry.reads.set(statement.sql, await storage.readsOf(statement));
		});
	}

	storage.onCommit((written) => {
		// Newest first: those belong to the screen in front, which should not wait for the ones beneath it.
		for (const [row, entry] of [...watched].reverse()) {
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
				reads: new Map(),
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
