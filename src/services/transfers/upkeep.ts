import type { Transaction } from "@/src/stores/transaction";
import {
	deleteTransfer,
	listOverdue,
	listTransferReferences,
	listUnreferenced,
	namesWithoutTransfer,
	type TransferReference,
} from "@/src/stores/transfers";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { endTransfer } from "./outcome";

const FILES_PER_STEP = 50;

/** Ends transfers whose time is up, and erases every file that nothing refers to. */
export function maintainTransfers(core: Core): void {
	const { storage } = core;
	const { files } = core.platform;
	let references: TransferReference[] = [];

	async function erase(tx: Transaction, id: string): Promise<void> {
		await deleteTransfer(tx, id);
		tx.afterCommit(() => files.remove(id));
	}

	function sweep(): void {
		storage.background("sweeping files", async (tx) => {
			if (references.length === 0)
				references = await listTransferReferences(tx);
			const unreferenced = await listUnreferenced(
				tx,
				references,
				FILES_PER_STEP,
			);
			for (const { id } of unreferenced) await erase(tx, id);
			if (unreferenced.length === FILES_PER_STEP) tx.afterCommit(sweep);
		});
	}

	// If the app was killed after writing a file but before saving its row, the file is left over.
	storage.background("stray files", async (tx) => {
		for (const name of await namesWithoutTransfer(tx, await files.list()))
			await files.remove(name);
	});
	sweep();
	core.onStop(
		storage.onCommit(
			(tables) =>
				references.some(({ tableName }) => tables.has(tableName)) && sweep(),
		),
	);

	keepDeadline(core, {
		table: "transfers",
		async due(tx, now) {
			for (const { id, sizeBytes } of await listOverdue(tx, now))
				await (sizeBytes > 0
					? endTransfer(core, tx, id, "expired")
					: erase(tx, id));
		},
	});
}
