import type { Payload } from "@/src/protocol/payload";
import { DELETED } from "@/src/protocol/payloads/attachments";
import {
	isConversationOpen,
	sendToConversation,
} from "@/src/services/conversations/channel";
import { type Attachment, updateAttachment } from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { PATIENTLY, refOf } from "../sending";

type Named = Pick<Attachment, "conversationId" | "senderId" | "sequence">;
type Compose = (news: { sequence: number; revision: number }) => Payload;

/** Tells the other end how a file stands here, in place of any earlier news that still waits. */
export async function tellOfFile(
	core: Core,
	tx: Transaction,
	file: Attachment | Named,
	compose: Compose,
): Promise<void> {
	const { conversationId, senderId, sequence } = file;
	if (!(await isConversationOpen(core, tx, conversationId))) return;
	const revision = "id" in file ? file.toldRevision + 1 : DELETED;
	if ("id" in file)
		await updateAttachment(tx, file.id, { toldRevision: revision });
	await sendToConversation(
		core,
		tx,
		conversationId,
		compose({ sequence, revision }),
		{
			...PATIENTLY,
			ref: refOf("file news", `${conversationId}/${senderId}/${sequence}`),
		},
	);
}

/** False for news that later news has overtaken. */
export async function hearOfFile(
	tx: Transaction,
	{ id, heardRevision }: Attachment,
	revision: number,
): Promise<boolean> {
	if (revision <= heardRevision) return revision === DELETED;
	await updateAttachment(tx, id, { heardRevision: revision });
	return true;
}
