import { type Attachment, selectAttachments } from "./attachments";
import { deleteRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

const UNDER_WAY = "status NOT IN ('done', 'failed')";

export type WifiChoice = "undecided" | "approved" | "declined";

export async function getWifiChoice(
	db: Reader,
	messageId: string,
): Promise<WifiChoice> {
	const row = await db.get<{ approved: number }>(
		"SELECT approved FROM wifi_choices WHERE id = ?",
		messageId,
	);
	if (!row) return "undecided";
	return row.approved ? "approved" : "declined";
}

export async function setWifiChoice(
	tx: Transaction,
	id: string,
	approved: boolean,
): Promise<void> {
	await insertRow(tx, "wifi_choices", { id, approved }, "REPLACE");
}

export function forgetWifiChoice(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "wifi_choices", id);
}

/** The unfinished files that the user gave this answer for, smallest first. */
export function listChosen(
	db: Reader,
	approved: boolean,
): Promise<Attachment[]> {
	return selectAttachments(
		db,
		`attachments.id IN (SELECT id FROM wifi_choices WHERE approved = ?) AND ${UNDER_WAY} ORDER BY sizeBytes`,
		Number(approved),
	);
}

/** Never revives a transfer that has ended meanwhile. */
export async function markStream(
	tx: Transaction,
	transferId: string,
	status: "transferring" | "paused",
	bytesTransferred: number | null = null,
): Promise<void> {
	await tx.run(
		`UPDATE transfers SET status = ?, bytesTransferred = coalesce(?, bytesTransferred) WHERE id = ? AND ${UNDER_WAY}`,
		status,
		bytesTransferred,
		transferId,
	);
}
