import type { Payload } from "@/src/protocol/payload";
import { DELETED } from "@/src/protocol/payloads/attachments";
import {
	isConversationOpen,
	sendToConversation,
} from "@/src/services/conversations/channel";
import type { Core } from "@/src/services/core";
import { PATIENTLY, refOf } from "@/src/services/sending";
import type { Attachment } from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision, nextRevision } from "@/src/stores/updates";

const FILE_TOPIC = "file";

type FileAddress = Pick<Attachment, "conversationId" | "senderId" | "sequence">;
type Compose = (heading: { sequence: number; revision: number }) => Payload;

function fileStatusRef({
	conversationId,
	senderId,
	sequence,
}: FileAddress): string {
	return refOf("file news", `${conversationId}/${senderId}/${sequence}`);
}

/** Sends the other side a file's status, replacing any earlier one in the outbox. A deleted file has only its address. */
export async function sendFileStatus(
	core: Core,
	tx: Transaction,
	file: Attachment | FileAddress,
	compose: Compose,
): Promise<void> {
	const { conversationId, sequence } = file;
	if (!(await isConversationOpen(core, tx, conversationId))) return;
	const revision =
		"id" in file ? await nextRevision(tx, file.id, FILE_TOPIC) : DELETED;
	await sendToConversation(
		core,
		tx,
		conversationId,
		compose({ sequence, revision }),
		{
			...PATIENTLY,
			ref: fileStatusRef(file),
		},
	);
}

/** False if this status or a newer one has already arrived. "Deleted" always counts. */
export async function hearFileStatus(
	tx: Transaction,
	{ id }: Attachment,
	revision: number,
): Promise<boolean> {
	return (
		(await hearRevision(tx, id, FILE_TOPIC, revision)) || revision === DELETED
	);
}
