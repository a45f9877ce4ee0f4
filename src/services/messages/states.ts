import { followAttachments } from "@/src/services/attachments";
import {
	pieceRefsOf,
	trackSentPart,
	withdrawPieces,
} from "@/src/services/attachments/outgoing";
import {
	isConversationOpen,
	MESSAGE_TOPIC,
	messageRef,
} from "@/src/services/conversations/channel";
import { announceFailure } from "@/src/services/conversations/failures";
import type { Core } from "@/src/services/core";
import { onProgress } from "@/src/services/sending";
import { endTransfer } from "@/src/services/transfers/outcome";
import { getAttachment, listUnfinished } from "@/src/stores/attachments";
import {
	advanceMessage,
	getMessage,
	listQueued,
	type MessageFailure,
} from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";

export function radioDenied(core: Core): boolean {
	return core.transport.state().get().bluetooth === "denied";
}

/** Stops sending it. A copy that another phone has taken may still arrive. */
export async function withdrawMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	await core.mesh.cancel(tx, { ref: messageRef(messageId) });
	const attachment = await getAttachment(tx, messageId);
	if (attachment?.mine) await withdrawPieces(core, tx, attachment);
}

/** For the user's group message once every member has it: ends it, and its file, on the phones that carry them. */
export async function finishGroupMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
): Promise<void> {
	await core.mesh.finish(tx, messageRef(messageId));
	const attachment = await getAttachment(tx, messageId);
	if (!attachment?.mine) return;
	for (const ref of pieceRefsOf(attachment)) await core.mesh.finish(tx, ref);
	await endTransfer(core, tx, attachment.transferId, null);
}

export async function failMessage(
	core: Core,
	tx: Transaction,
	messageId: string,
	failure: MessageFailure,
): Promise<void> {
	await withdrawMessage(core, tx, messageId);
	await advanceMessage(tx, messageId, "failed", failure);
	await announceFailure(core, tx, messageId);
	const attachment = await getAttachment(tx, messageId);
	if (attachment && !attachment.failure)
		await endTransfer(core, tx, attachment.transferId, "expired");
}

export function trackMessageStates(core: Core): void {
	followAttachments(core);
	onProgress(core, MESSAGE_TOPIC, async (tx, name, progress) => {
		const [id = "", piece] = name.split("/");
		if (progress === "expired") {
			const message = await getMessage(tx, id);
			const recognised =
				message && (await isConversationOpen(core, tx, message.conversationId));
			if (message?.state !== "failed")
				await failMessage(core, tx, id, recognised ? "expired" : "recognition");
			return;
		}
		const attachment = await getAttachment(tx, id);
		await (attachment
			? trackSentPart(
					core,
					tx,
					attachment,
					piece ? Number(piece) : null,
					progress,
				)
			: advanceMessage(tx, id, progress));
	});

	core.backlog.define("expire message", {
		perStep: 32,
		handle: (tx, ref) => core.hooks.progress.run(tx, ref, "expired"),
	});

	// An unfinished file may have nothing left in the outbox to expire, so it is failed here.
	core.hooks.recognitionEnded.add(async (tx, contactId) => {
		for (const { id, transferId, mine, failure } of await listUnfinished(
			tx,
			contactId,
		)) {
			if (failure) continue;
			await (mine
				? failMessage(core, tx, id, "recognition")
				: endTransfer(core, tx, transferId, "expired"));
		}
	});

	function failIfDenied(): void {
		if (!radioDenied(core)) return;
		core.storage.background("permission denied", async (tx) => {
			for (const { id } of await listQueued(tx))
				await failMessage(core, tx, id, "permission");
		});
	}

	failIfDenied();
	core.onStop(core.transport.state().watch(failIfDenied));
}
