import { logFor } from "@/src/lib/logger";
import { createTurns } from "@/src/lib/timing";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import type {
	Clock,
	Database,
	SqlResult,
	SqlValue,
} from "@/src/platform/types";
import {
	createFootprints,
	type Footprint,
	type Footprints,
} from "./footprints";
import { createFlushSwitch, scrubStep } from "./pragmas";
import { startStatements } from "./statements";

const log = logFor("storage");
const BREATHE_AFTER_MS = 8;
const RESTED_AFTER_MS = 50;

export interface Reader {
	all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
	get<Row>(sql: string, ...params: SqlValue[]): Promise<Row | undefined>;
}

export interface Transaction extends Reader {
	/** Queues a write. It is sent with the next read or the commit, and any error is thrown there. */
	run(sql: string, ...params: SqlValue[]): Promise<void>;
	/** Sends a write at once, for when its result is needed. */
	runNow(sql: string, ...params: SqlValue[]): Promise<SqlResult>;
	/** For effects that a rollback could not undo: sends, notifications and changes in memory. */
	afterCommit(effect: () => unknown): void;
	/** Call before the first write. The commit then does not wait for the disk, so it survives a kill but maybe not a power cut. */
	skipFlush(): void;
}

export interface Storage {
	/**
	 * Runs one piece of work at a time, all or nothing. Work passes its
	 * transaction down; awaiting another `transact` inside would wait for ever.
	 */
	transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
	/** `transact` for work that nobody waits for: a failure is logged. */
	background(event: string, work: (tx: Transaction) => Promise<unknown>): void;
	/** Runs last in every transaction that may have changed something. */
	beforeCommit(work: (tx: Transaction) => Promise<void>): void;
	/** Names the tables that each commit may have changed, through cascades and triggers too. */
	onCommit(listener: (tables: Footprint) => void): Unsubscribe;
	/** What a statement's answer depends on. It may ask the database, so call it inside a transaction. */
	readsOf: Footprints["readsOf"];
	/** Gives freed pages back to the system, and empties the log that still holds deleted rows. */
	scrub(): void;
	/** Lets the running transaction finish, and refuses the rest. */
	close(): Promise<void>;
}

/** Batches a costly `afterCommit` effect: it runs once for each transaction, with the items of all the calls. */
export function createBatchedEffect<Item>(): (
	tx: Transaction,
	item: Item,
	effect: (items: Item[]) => void,
) => void {
	const gathered = new WeakMap<Transaction, Item[]>();
	return (tx, item, effect) => {
		const items = gathered.get(tx) ?? [];
		gathered.set(tx, items);
		if (items.push(item) === 1) tx.afterCommit(() => effect(items));
	};
}

export function createStorage(database: Database, clock: Clock): Storage {
	const commits = createEmitter<[Footprint]>();
	const closingWork: ((tx: Transaction) => Promise<void>)[] = [];
	const inTurn = createTurns();
	const setFlushing = createFlushSwitch(database);
	const footprints = createFootprints(database);
	let closed = false;
	let scrubQueued = false;
	let breathedAt = clock.monotonic();
	let endedAt = breathedAt;

	async function execute<Result>(
		work: (tx: Transaction) => Promise<Result>,
	): Promise<Result> {
		const now = clock.monotonic();
		// A long run of transactions pauses now and then so that the screen can draw. The first one after an idle spell never waits.
		if (now - endedAt > RESTED_AFTER_MS) breathedAt = now;
		if (now - breathedAt > BREATHE_AFTER_MS) {
			await clock.breathe();
			breathedAt = clock.monotonic();
		}
		if (closed) throw new Error("The database is closed");
		const statements = startStatements(database, footprints, setFlushing);
		const effects: (() => unknown)[] = [];
		let flush = true;
		const tx: Transaction = {
			all: async <Row>(sql: string, ...params: SqlValue[]) =>
				(await statements.send<Row>({ sql, params })).rows,
			get: async <Row>(sql: string, ...params: SqlValue[]) =>
				(await statements.send<Row>({ sql, params })).rows[0],
			runNow(sql, ...params) {
				statements.begin(flush);
				return statements.send({ sql, params });
			},
			async run(sql, ...params) {
				statements.begin(flush);
				statements.queue({ sql, params });
			},
			afterCommit: (effect) => void effects.push(effect),
			skipFlush() {
				flush = false;
			},
		};

		let result: Result;
		try {
			result = await work(tx);
			if (statements.mayHaveWritten())
				for (const last of closingWork) await last(tx);
			await statements.commit();
		} catch (error) {
			await statements.rollBack();
			throw error;
		} finally {
			endedAt = clock.monotonic();
		}
		for (const effect of effects) runEffect(effect);
		if (statements.written.size > 0) commits.emit(statements.written);
		return result;
	}

	function transact<Result>(
		work: (tx: Transaction) => Promise<Result>,
	): Promise<Result> {
		return inTurn(() => execute(work));
	}

	const background: Storage["background"] = (event, work) => {
		transact(work).catch((error) => closed || log.failure(event, error));
	};

	function scrub(): void {
		if (scrubQueued) return;
		scrubQueued = true;
		background("scrub", async () => {
			scrubQueued = false;
			if (!(await scrubStep(database))) scrub();
		});
	}

	return {
		transact,
		background,
		scrub,
		beforeCommit: (work) => void closingWork.push(work),
		onCommit: commits.on,
		readsOf: footprints.readsOf,
		async close() {
			closed = true;
			await inTurn(() => database.close());
		},
	};
}

async function runEffect(effect: () => unknown): Promise<void> {
	try {
		await effect();
	} catch (error) {
		log.failure("effect after commit", error);
	}
}
