import type { ConversationClock } from "@/src/rules/conversation-clock";
import { insertRow, type Stored, updateRow, withFlags } from "./rows";
import type { Reader, Transaction } from "./transaction";

/**
 * A direct conversation has its contact's id. The row outlives deleting the chat
 * and removing the contact, as the other phone would take reused sequence numbers for replays.
 */
export interface Conversation extends ConversationClock {
	id: string;
	kind: "direct" | "group";
	title: string | null;
	muted: boolean;
	/** The sequence number of the last message that the user wrote in it. */
	sequence: number;
}

export async function getConversation(
	db: Reader,
	id: string,
): Promise<Conversation | null> {
	const row = await db.get<Stored<Conversation>>(
		"SELECT id, kind, title, muted, sequence, position, clockOffset FROM conversations WHERE id = ?",
		id,
	);
	return row ? withFlags(row, "muted") : null;
}

/** Creates it unless it exists, and puts it at the top of Chats. */
export async function openConversation(
	tx: Transaction,
	conversation: Omit<Conversation, "muted" | "sequence">,
): Promise<void> {
	await insertRow(tx, "conversations", conversation, "IGNORE");
	await raiseConversation(tx, conversation.id);
}

export function updateConversation(
	tx: Transaction,
	id: string,
	change: Partial<Conversation>,
): Promise<void> {
	return updateRow(tx, "conversations", id, change);
}

const TO_THE_TOP =
	"activity = 1 + coalesce((SELECT max(activity) FROM conversations), 0)";

export async function raiseConversation(
	tx: Transaction,
	id: string,
): Promise<void> {
	await tx.run(`UPDATE conversations SET ${TO_THE_TOP} WHERE id = ?`, id);
}

/** Records the numbers of the user's new message, and moves the conversation to the top of Chats. */
export async function advanceConversation(
	tx: Transaction,
	{
		id,
		position,
		sequence,
	}: Pick<Conversation, "id" | "position" | "sequence">,
): Promise<void> {
	await tx.run(
		`UPDATE conversations SET position = ?, sequence = ?, ${TO_THE_TOP} WHERE id = ?`,
		position,
		sequence,
		id,
	);
}

export function unlistConversation(tx: Transaction, id: string): Promise<void> {
	return updateRow(tx, "conversations", id, { activity: null });
}

export async function getDraft(
	db: Reader,
	conversationId: string,
): Promise<string> {
	const row = await db.get<{ text: string }>(
		"SELECT text FROM drafts WHERE conversationId = ?",
		conversationId,
	);
	return row?.text ?? "";
}

/** A draft in a deleted chat puts that chat back in Chats, where it can be found. */
export async function setDraft(
	tx: Transaction,
	conversationId: string,
	text: string,
): Promise<void> {
	if (text === "")
		await tx.run("DELETE FROM drafts WHERE conversationId = ?", conversationId);
	else await insertRow(tx, "drafts", { conversationId, text }, "REPLACE");
	if (text.trim() !== "")
		await tx.run(
			`UPDATE conversations SET ${TO_THE_TOP} WHERE id = ? AND activity IS NULL AND id IN (SELECT id FROM contacts)`,
			conversationId,
		);
}
