import type { PieceSet } from "@/src/rules/transfers";
import { deleteRow, insertRow, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

type TransferStatus = "pending" | "transferring" | "paused" | "done" | "failed";

/** `withdrawn` is the sender's cancel and `declined` the receiver's. `damaged`: the hash did not match. */
export type TransferFailure =
	"withdrawn" | "declined" | "diskFull" | "damaged" | "expired";

export interface Transfer {
	/** Also the file's name in `platform.files`. */
	id: string;
	/** 0 while pieces have arrived but the file's description has not. */
	sizeBytes: number;
	/** Lower-case hex. */
	sha256: string;
	/** For the receiver, the pieces on this disk. For the sender, the pieces that other phones have taken. */
	pieces: PieceSet;
	bytesTransferred: number;
	status: TransferStatus;
	failure: TransferFailure | null;
}

interface TransferRow extends Transfer {
	scope: string | null;
	authorId: string | null;
	expiresAt: number | null;
}

export async function getTransfer(
	db: Reader,
	id: string,
): Promise<Transfer | null> {
	return (
		(await db.get<Transfer>("SELECT * FROM transfers WHERE id = ?", id)) ?? null
	);
}

export async function insertTransfer(
	tx: Transaction,
	row: Pick<TransferRow, "id"> & Partial<TransferRow>,
): Promise<void> {
	await insertRow(tx, "transfers", row, "IGNORE");
}

export function updateTransfer(
	tx: Transaction,
	id: string,
	change: Partial<TransferRow>,
): Promise<void> {
	return updateRow(tx, "transfers", id, change);
}

export function deleteTransfer(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "transfers", id);
}

export function listUnannounced(
	db: Reader,
	scope: string,
): Promise<Pick<TransferRow, "authorId">[]> {
	return db.all(
		"SELECT authorId FROM transfers WHERE scope = ? AND sizeBytes = 0",
		scope,
	);
}

export function listOverdue(db: Reader, now: number): Promise<Transfer[]> {
	return db.all("SELECT * FROM transfers WHERE expiresAt <= ?", now);
}

export interface TransferReference {
	tableName: string;
	columnName: string;
}

/** The columns that the schema declares as referring to a transfer. */
export function listTransferReferences(
	db: Reader,
): Promise<TransferReference[]> {
	return db.all(
		`SELECT s.name AS tableName, k."from" AS columnName
		FROM sqlite_schema s, pragma_foreign_key_list(s.name) k
		WHERE s.type = 'table' AND k."table" = 'transfers'`,
	);
}

export function listUnreferenced(
	db: Reader,
	references: readonly TransferReference[],
	limit: number,
): Promise<Pick<Transfer, "id">[]> {
	const unreferenced = references.map(
		({ tableName, columnName }) =>
			`AND id NOT IN (SELECT ${columnName} FROM ${tableName} WHERE ${columnName} IS NOT NULL)`,
	);
	return db.all(
		`SELECT id FROM transfers WHERE sizeBytes > 0 ${unreferenced.join(" ")} LIMIT ${limit}`,
	);
}

export async function namesWithoutTransfer(
	db: Reader,
	names: readonly string[],
): Promise<string[]> {
	const rows = await db.all<{ value: string }>(
		"SELECT value FROM json_each(?) WHERE value NOT IN (SELECT transfers.id FROM transfers)",
		JSON.stringify(names),
	);
	return rows.map(({ value }) => value);
}
