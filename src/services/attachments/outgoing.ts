import type { Progress } from "@/src/mesh/types";
import {
	fileOfferPayload,
	groupPiecePayload,
	piecePayload,
} from "@/src/protocol/payloads/attachments";
import { MAX_RESENDS } from "@/src/rules/attachments";
import {
	bytesIn,
	fitsMesh,
	type PieceSet,
	pieceIndexes,
	withPiece,
} from "@/src/rules/transfers";
import {
	messageRef,
	sendToConversation,
} from "@/src/services/conversations/channel";
import { announceFailure } from "@/src/services/conversations/failures";
import { reportDropped } from "@/src/services/conversations/group-status";
import type { LiveKey } from "@/src/services/keys/keyring";
import { type Attachment, updateAttachment } from "@/src/stores/attachments";
import { getGroupRow } from "@/src/stores/groups";
import {
	advanceMessage,
	getMessage,
	requeueMessage,
} from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import { updateTransfer } from "@/src/stores/transfers";
import { Priority } from "@/src/transport/types";
import type { Core } from "../core";
import { PATIENTLY } from "../sending";
import { endTransfer, reopenTransfer } from "../transfers/outcome";
import { readPieces } from "../transfers/sending";
import { bundleNameOf } from "./bundle";
import { sendFileStatus } from "./status";

export function sendFileOffer(
	core: Core,
	tx: Transaction,
	file: Parameters<typeof sendFileStatus>[2],
	withdrawn: boolean,
): Promise<void> {
	return sendFileStatus(core, tx, file, (news) =>
		fileOfferPayload.make({ ...news, withdrawn }),
	);
}

export function pieceRefsOf({ id, sizeBytes }: Attachment): string[] {
	return pieceIndexes(sizeBytes).map((index) => messageRef(id, index));
}

export async function withdrawPieces(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
): Promise<void> {
	for (const ref of pieceRefsOf(attachment))
		await (attachment.failure === "withdrawn"
			? core.mesh.finish(tx, ref)
			: core.mesh.cancel(tx, { ref }));
}

/** Sends every piece except those that the receiver `has`. */
export async function sendPieces(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
	has: PieceSet = 0,
	groupKey?: LiveKey,
): Promise<void> {
	const { id, transferId, conversationId, sequence, sizeBytes } = attachment;
	const group = await getGroupRow(tx, conversationId);
	await updateAttachment(tx, id, {
		groupRank: (groupKey ?? group)?.rank ?? null,
	});
	await reopenTransfer(core, tx, transferId);
	if (fitsMesh(sizeBytes) && attachment.status !== "done")
		await updateTransfer(tx, transferId, {
			pieces: has,
			bytesTransferred: bytesIn(has, sizeBytes),
		});
	const type = group ? groupPiecePayload : piecePayload;
	const file = { id: transferId, sizeBytes };
	const name = bundleNameOf(core, attachment);
	for (const piece of await readPieces(core, file, sequence, has))
		await sendToConversation(core, tx, conversationId, type.make(piece), {
			...PATIENTLY,
			priority: Priority.media,
			ref: messageRef(id, piece.index),
			pinnedKey: groupKey?.id,
			bundle: group ? { name, index: piece.index } : undefined,
		});
}

/** Answers a contact's request for the pieces that it lacks. */
export async function resendPieces(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
	has: PieceSet,
): Promise<void> {
	const { id, failure, resends } = attachment;
	if (failure === "withdrawn") return sendFileOffer(core, tx, attachment, true);
	if (resends >= MAX_RESENDS || attachment.status === "done") return;
	await updateAttachment(tx, id, { resends: resends + 1, announced: true });
	if ((await getMessage(tx, id))?.state === "failed")
		await requeueMessage(tx, id);
	await withdrawPieces(core, tx, attachment);
	await sendPieces(core, tx, attachment, has);
}

/**
 * Tracks the sending of one `piece` or, when that is null, of the message itself. The
 * message is `relayed` once other phones have taken every part. It is `delivered` only
 * when the recipient reports that the file's hash matched.
 */
export async function trackSentPart(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
	piece: number | null,
	progress: Exclude<Progress, "expired">,
): Promise<void> {
	const { id, transferId, sizeBytes, status, failure } = attachment;
	const inGroup = attachment.groupRank !== null;
	// The cancellation may have arrived before the message and been ignored, so send it again.
	if (failure === "withdrawn" && piece === null && progress === "delivered")
		await sendFileOffer(core, tx, attachment, true);
	if (failure) return;

	const announced = attachment.announced || piece === null;
	if (announced !== attachment.announced)
		await updateAttachment(tx, id, { announced });
	const pieces =
		piece === null ? attachment.pieces : withPiece(attachment.pieces, piece);
	const bytesTransferred = bytesIn(pieces, sizeBytes);
	if (status !== "done" && pieces !== attachment.pieces)
		await updateTransfer(tx, transferId, {
			pieces,
			bytesTransferred,
			status: "transferring",
		});
	if (!announced || bytesTransferred < sizeBytes) return;
	await advanceMessage(tx, id, "relayed");
	if (inGroup) await endTransfer(core, tx, transferId, null);
}

export async function afterSending(
	core: Core,
	tx: Transaction,
	attachment: Attachment,
): Promise<void> {
	const { id, failure, groupRank } = attachment;
	// A group's pieces stay on offer for the members who have not had them.
	if (!failure && groupRank !== null) return;
	await withdrawPieces(core, tx, attachment);
	await advanceMessage(tx, id, failure ? "failed" : "delivered", failure);
	if (failure) await announceFailure(core, tx, id);
	if (failure) await core.mesh.cancel(tx, { ref: messageRef(id) });
	if (failure !== "withdrawn") return;
	await sendFileOffer(core, tx, attachment, true);
	await reportDropped(core, tx, attachment.conversationId);
}
