import { answerOf, flagsOf, type WifiAnswer } from "@/src/rules/wifi";
import { type Attachment, selectAttachments } from "./attachments";
import { deleteRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

const UNDER_WAY = "status NOT IN ('done', 'failed')";

export type WifiChoice = "undecided" | WifiAnswer;

export async function getWifiChoice(
	db: Reader,
	messageId: string,
): Promise<WifiChoice> {
	const row = await db.get<{ approved: number; paused: number }>(
		"SELECT approved, paused FROM wifi_choices WHERE id = ?",
		messageId,
	);
	return row ? answerOf(row) : "undecided";
}

export async function setWifiChoice(
	tx: Transaction,
	id: string,
	answer: WifiAnswer,
): Promise<void> {
	await insertRow(tx, "wifi_choices", { id, ...flagsOf(answer) }, "REPLACE");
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
