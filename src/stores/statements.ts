import type { Database, SqlResult, SqlStatement } from "@/src/platform/types";
import { addToFootprint, type Footprint, type Footprints } from "./footprints";

/** One transaction's statements. To save calls to the database, writes are queued and sent with the next read or the commit. */
export interface Statements {
	written: Footprint;
	mayHaveWritten(): boolean;
	/** Sends the queued writes and then this statement, and resolves with its result. */
	send<Row>(statement: SqlStatement): Promise<SqlResult<Row>>;
	/** Puts BEGIN before the next batch. Reads alone need none, as only one transaction runs at a time. */
	begin(flush: boolean): void;
	queue(statement: SqlStatement): void;
	commit(): Promise<void>;
	rollBack(): Promise<void>;
}

const CHANGES_NO_ROWS = /^\s*(SELECT|COMMIT|CREATE|DROP|PRAGMA)\b/;

export function startStatements(
	database: Database,
	footprints: Footprints,
	setFlushing: (on: boolean) => Promise<void>,
): Statements {
	const written = new Map<string, readonly string[] | "all">();
	const queued: SqlStatement[] = [];
	let opening: { flush: boolean } | null = null;
	let begun = false;

	async function send<Row>(last: SqlStatement): Promise<SqlResult<Row>> {
		const batch = [...queued.splice(0), last];
		// Asked first, so that nothing can fail between a commit and the news of it.
		const writes = new Map<SqlStatement | undefined, Footprint>();
		for (const statement of batch) {
			if (CHANGES_NO_ROWS.test(statement.sql)) continue;
			const footprint = await footprints.writesOf(statement);
			writes.set(statement, footprint);
			// A write with RETURNING may have been sent as a read.
			if (footprint.size > 0) opening ??= { flush: true };
		}
		if (opening && !begun) {
			begun = true;
			await setFlushing(opening.flush);
			batch.unshift({ sql: "BEGIN" });
		}
		const results = await database.run<Row>(batch);
		results.forEach(({ changes, rows }, at) => {
			// With RETURNING, only the rows show a change: the bindings' counts are not reliable.
			if (changes > 0 || rows.length > 0)
				for (const [table, columns] of writes.get(batch[at]) ?? [])
					addToFootprint(written, table, columns);
		});
		const answer = results.at(-1);
		if (!answer) throw new Error("The database gave no answer");
		return answer;
	}

	return {
		written,
		mayHaveWritten: () => written.size + queued.length > 0,
		send,
		begin(flush) {
			opening ??= { flush };
		},
		queue: (statement) => void queued.push(statement),
		async commit() {
			if (opening) await send({ sql: "COMMIT" });
		},
		async rollBack() {
			// SQLite rolls back by itself after some errors, such as a full disk.
			if (begun) await database.exec("ROLLBACK").catch(() => {});
		},
	};
}
