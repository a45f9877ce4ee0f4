import { foldForSearch } from "@/src/rules/search";
import type { MessageRow } from "./messages";
import { updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

export function nextUnknownMessage(
	db: Reader,
	afterRowid: number,
): Promise<{ id: string; rowid: number } | undefined> {
	return db.get(
		"SELECT id, rowid FROM messages WHERE type = 'unknown' AND rowid > ? ORDER BY rowid LIMIT 1",
		afterRowid,
	);
}

/** It counts as unread, as the user has only seen a note in its place. */
export function saveOpenedMessage(
	tx: Transaction,
	{ id, type, body, detail }: MessageRow,
): Promise<void> {
	const folded = foldForSearch(body);
	return updateRow(tx, "messages", id, {
		type,
		body,
		detail,
		folded,
		unread: true,
	});
}
