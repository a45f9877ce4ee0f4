import { createJob } from "@/src/lib/scheduler";
import { Scope } from "@/src/lib/scope";
import {
	addToBacklog,
	type BacklogTask,
	oldestInBacklog,
	removeFromBacklog,
} from "@/src/stores/backlog";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "./core";

interface Worker {
	/** How many subjects one transaction handles. Aim for 20 ms on the benchmark's busy phone. */
	perStep: number;
	/** May run much later, even after a restart, so it must act on what the database says then. */
	handle(tx: Transaction, subject: string): Promise<unknown>;
}

/**
 * Work that would hold the database too long if done at once. An action commits its visible
 * effect together with a list of what remains, which is then done in short transactions.
 */
export interface Backlog {
	/** Call it while the services start, so that work left by a kill can resume. */
	define(task: BacklogTask, worker: Worker): void;
	/** Handles the first step's subjects in this transaction, and the rest later. */
	start(
		tx: Transaction,
		task: BacklogTask,
		subjects: readonly string[],
	): Promise<void>;
	/** Handles all of them later. A worker that has not finished a subject calls this to go on with it. */
	defer(
		tx: Transaction,
		task: BacklogTask,
		subjects: readonly string[],
	): Promise<void>;
}

/** One go through the backlog. An item that fails is skipped until the next, so it holds up no other. */
interface Pass {
	currentId: number | null;
	failures: Map<number, unknown>;
}

export function createBacklog({
	storage,
	lifetime,
	platform,
	onStop,
}: Omit<Core, "backlog">): Backlog {
	const scope = new Scope(platform.clock);
	const workers = new Map<BacklogTask, Worker>();

	function workerFor(task: BacklogTask): Worker {
		const worker = workers.get(task);
		if (!worker) throw new Error(`No service does "${task}"`);
		return worker;
	}

	/** False once nothing is left. */
	async function step(tx: Transaction, pass: Pass): Promise<boolean> {
		for (let shareUsed = 0; shareUsed < 1; ) {
			const item = await oldestInBacklog(tx, [...pass.failures.keys()]);
			if (!item) return false;
			pass.currentId = item.id;
			const { handle, perStep } = workerFor(item.task);
			await handle(tx, item.subject);
			await removeFromBacklog(tx, item.id);
			shareUsed += 1 / perStep;
		}
		return true;
	}

	const workThrough = createJob({ scope, lifetime }, "backlog", async () => {
		const failures = new Map<number, unknown>();
		for (let more = true; more && scope.open; ) {
			const pass: Pass = { currentId: null, failures };
			try {
				more = await storage.transact((tx) => step(tx, pass));
			} catch (error) {
				if (pass.currentId === null) throw error;
				failures.set(pass.currentId, error);
			}
		}
		// Failing has the job run again after a wait.
		for (const error of failures.values()) throw error;
		return null;
	});

	const defer: Backlog["defer"] = async (tx, task, subjects) => {
		if (subjects.length === 0) return;
		await addToBacklog(tx, task, subjects);
		tx.afterCommit(() => workThrough());
	};

	workThrough();
	onStop(() => scope.close());
	return {
		define: (task, worker) => void workers.set(task, worker),
		defer,
		async start(tx, task, subjects) {
			const { handle, perStep } = workerFor(task);
			for (const subject of subjects.slice(0, perStep))
				await handle(tx, subject);
			await defer(tx, task, subjects.slice(perStep));
		},
	};
}
