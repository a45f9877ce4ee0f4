import { fitsMesh, TRANSFER_TIMEOUT } from "@/src/rules/transfers";
import type { Transaction } from "@/src/stores/transaction";
import {
	getTransfer,
	type TransferFailure,
	updateTransfer,
} from "@/src/stores/transfers";
import type { Core } from "../core";

/** Ends a transfer as failed or, if `failure` is null, as done. One that is done never changes. */
export async function endTransfer(
	core: Core,
	tx: Transaction,
	id: string,
	failure: TransferFailure | null,
): Promise<void> {
	const transfer = await getTransfer(tx, id);
	if (!transfer || transfer.status === "done") return;
	await updateTransfer(tx, id, {
		failure,
		status: failure ? "failed" : "done",
		bytesTransferred: failure ? transfer.bytesTransferred : transfer.sizeBytes,
		expiresAt: null,
	});
	await core.hooks.transferEnded.run(tx, id, failure);
}

/** Resumes an unfinished transfer with a new deadline. A file that waits for Wi-Fi has no deadline. */
export async function reopenTransfer(
	core: Core,
	tx: Transaction,
	id: string,
): Promise<void> {
	const transfer = await getTransfer(tx, id);
	if (!transfer || transfer.status === "done") return;
	await updateTransfer(tx, id, {
		status: "pending",
		failure: null,
		expiresAt: fitsMesh(transfer.sizeBytes)
			? core.lifetime.now() + TRANSFER_TIMEOUT
			: null,
	});
}

/** Erases the part of a file that has been received. */
export async function forgetReceived(
	core: Core,
	tx: Transaction,
	id: string,
): Promise<void> {
	await updateTransfer(tx, id, { pieces: 0, bytesTransferred: 0 });
	tx.afterCommit(() => core.platform.files.remove(id));
}
