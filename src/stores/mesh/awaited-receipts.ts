import { bytesToHex } from "@noble/ciphers/utils.js";
import { type Receipt, STUB_BYTES } from "@/src/protocol/wire/messages";
import type { PacketId } from "@/src/protocol/wire/packet";
import type { Reader, Transaction } from "@/src/stores/transaction";

/** The receipt for one copy of an outbox row. It outlives the row, since receipts can be late. */
export interface AwaitedReceipt extends Receipt {
	outboxId: number;
	ref: string | null;
	channel: string;
}

const ROWS =
	"SELECT id, secret, outbox_id AS outboxId, ref, channel FROM awaited_receipts";

/** Keeps only the row's newest `most`. */
export async function awaitReceipt(
	tx: Transaction,
	awaited: AwaitedReceipt,
	expiresAt: number,
	most: number,
): Promise<void> {
	await tx.run(
		"INSERT INTO awaited_receipts VALUES (?, ?, ?, ?, ?, ?, ?)",
		awaited.id,
		awaited.secret,
		bytesToHex(awaited.secret.subarray(0, STUB_BYTES)),
		awaited.outboxId,
		awaited.ref,
		awaited.channel,
		expiresAt,
	);
	await tx.run(
		`DELETE FROM awaited_receipts WHERE rowid IN (SELECT rowid FROM awaited_receipts
		WHERE outbox_id = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
		awaited.outboxId,
		most,
	);
}

export function findAwaited(
	db: Reader,
	id: PacketId,
): Promise<AwaitedReceipt | undefined> {
	return db.get(`${ROWS} WHERE id = ?`, id);
}

/** One for each outbox row. */
export function awaitedAmong(
	db: Reader,
	stubs: string[],
): Promise<AwaitedReceipt[]> {
	return db.all(
		`${ROWS} INDEXED BY awaited_receipts_by_stub
		WHERE stub IN (SELECT value FROM json_each(?)) GROUP BY outbox_id`,
		JSON.stringify(stubs),
	);
}

/** Returns the receipts that were awaited for the row. */
export async function stopAwaiting(
	tx: Transaction,
	outboxId: number,
): Promise<AwaitedReceipt[]> {
	const awaited = await tx.all<AwaitedReceipt>(
		`${ROWS} WHERE outbox_id = ?`,
		outboxId,
	);
	if (awaited.length > 0)
		await tx.run("DELETE FROM awaited_receipts WHERE outbox_id = ?", outboxId);
	return awaited;
}
