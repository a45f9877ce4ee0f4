import type { Database, SqlResult, Statement } from "@/src/platform/types";

/** Changed tables. Columns are named only where all changes were plain updates. */
export type Written = ReadonlyMap<string, string[] | "all">;

/** One transaction's trips to the database. Writes wait for the next trip, and go with it. */
export interface Statements {
	written: Written;
	mayHaveWritten(): boolean;
	ask<Row>(statement: Statement): Promise<SqlResult<Row>>;
	/** Has the next trip open the transaction. Work runs alone, so reads need none. */
	begin(flush: boolean): void;
	queue(statement: Statement): void;
	commit(): Promise<void>;
	rollBack(): Promise<void>;
}

const WRITTEN_TABLE =
	/(?:INSERT(?: OR \w+)? INTO|UPDATE(?: OR \w+)?|DELETE FROM)\s+(\w+)/;
const PLAIN_UPDATE = /^UPDATE \w+ SET ((?:\w+ = \?,? ?)+) WHERE/;

function noteWrite(written: Map<string, string[] | "all">, sql: string): void {
	const table = WRITTEN_TABLE.exec(sql)?.[1];
	if (!table) return;
	const earlier = written.get(table) ?? [];
	const columns = PLAIN_UPDATE.exec(sql)?.[1]?.match(/\w+/g);
	written.set(
		table,
		columns && earlier !== "all" ? [...earlier, ...columns] : "all",
	);
}

export function startStatements(
	database: Database,
	setFlushing: (on: boolean) => Promise<void>,
): Statements {
	const written = new Map<string, string[] | "all">();
	const queued: Statement[] = [];
	let opening: { flush: boolean } | null = null;
	let begun = false;

	async function ask<Row>(last: Statement): Promise<SqlResult<Row>> {
		const trip = [...queued.splice(0), last];
		if (opening && !begun) {
			begun = true;
			await setFlushing(opening.flush);
			trip.unshift({ sql: "BEGIN" });
		}
		const results = await database.run<Row>(trip);
		trip.forEach(({ sql }, at) => {
			if (begun && results[at]?.changes) noteWrite(written, sql);
		});
		const answer = results.at(-1);
		if (!answer) throw new Error("The database gave no answer");
		return answer;
	}

	return {
		written,
		mayHaveWritten: () => written.size + queued.length > 0,
		ask,
		begin(flush) {
			opening ??= { flush };
		},
		queue: (statement) => void queued.push(statement),
		async commit() {
			if (opening) await ask({ sql: "COMMIT" });
		},
		async rollBack() {
			// SQLite rolls back by itself after some errors, such as a full disk.
			if (begun) await database.exec("ROLLBACK").catch(() => {});
		},
	};
}
