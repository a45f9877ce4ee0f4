import { base64 } from "@scure/base";
import type { PayloadFields } from "@/src/protocol/payload";
import {
	attachmentDetail,
	fileAnswerPayload,
	fileOfferPayload,
	groupPiecePayload,
	piecePayload,
} from "@/src/protocol/payloads/attachments";
import type { Piece } from "@/src/protocol/transfer";
import {
	type AttachmentType,
	safeFileName,
	sizeRefusal,
	WALKIE_LIMIT,
} from "@/src/rules/attachments";
import type { PieceSet } from "@/src/rules/transfers";
import type { Phone } from "@/src/services";
import { gatherGroupFiles } from "@/src/services/attachments/gathering";
import { answerSender, askForRest } from "@/src/services/attachments/incoming";
import {
	resendPieces,
	sendFileOffer,
} from "@/src/services/attachments/outgoing";
import {
	hearFileStatus,
	sendFileStatus,
} from "@/src/services/attachments/status";
import { endTransfer } from "@/src/services/transfers/outcome";
import {
	expectFile,
	takeOrKeepPiece,
} from "@/src/services/transfers/receiving";
import { findAttachment, insertAttachment } from "@/src/stores/attachments";
import { getConversation } from "@/src/stores/conversations";
import { wasSeen } from "@/src/stores/seen-runs";
import type { Transaction } from "@/src/stores/transaction";
import {
	type Authored,
	type DetailReader,
	fromAuthor,
	fromContact,
	type PayloadHandler,
} from "./handler";

const LONGEST_NAME = 255;

export function attachmentReader(type: AttachmentType): DetailReader {
	return (body, detail, conversationKind) => {
		const fields = attachmentDetail.decode(detail);
		if (
			!fields ||
			body.length > (type === "document" ? LONGEST_NAME : 0) ||
			(type === "walkie" && fields.durationMs > WALKIE_LIMIT) ||
			sizeRefusal(type, fields.sizeBytes, conversationKind)
		)
			return null;
		const description = {
			...fields,
			name: type === "document" ? safeFileName(body) : "",
			blur: fields.blur ? base64.encode(fields.blur) : "",
		};
		return async (phone, tx, message) => {
			await expectFile(
				phone,
				tx,
				{ scope: message.conversationId, authorId: message.senderId },
				{ ...fields, serial: message.sequence },
				(transferId) => insertAttachment(tx, message, transferId, description),
			);
			if (conversationKind === "group")
				await gatherGroupFiles(phone, tx, { messageId: message.id });
		};
	};
}

async function receivePiece(
	phone: Phone,
	tx: Transaction,
	piece: Piece,
	{ subject: scope, authorId }: Authored,
): Promise<boolean> {
	const deleted =
		!(await findAttachment(tx, scope, authorId, piece.serial)) &&
		(await wasSeen(tx, scope, authorId, piece.serial));
	return deleted || takeOrKeepPiece(phone, tx, { scope, authorId }, piece);
}

async function receiveOffer(
	phone: Phone,
	tx: Transaction,
	{ sequence, revision, withdrawn }: PayloadFields<typeof fileOfferPayload>,
	{ subject: conversationId, authorId: senderId, contact }: Authored,
): Promise<boolean> {
	const attachment = await findAttachment(
		tx,
		conversationId,
		senderId,
		sequence,
	);
	if (!attachment) {
		if (
			contact &&
			!withdrawn &&
			(await wasSeen(tx, conversationId, senderId, sequence))
		)
			await sendFileStatus(
				phone,
				tx,
				{ conversationId, senderId, sequence },
				(news) =>
					fileAnswerPayload.make({ ...news, outcome: "declined", pieces: 0 }),
			);
		return true;
	}
	if (!(await hearFileStatus(tx, attachment, revision))) return true;
	// A file that the user cancelled stays cancelled, even if the sender offers it again.
	if (attachment.status === "done" || attachment.failure === "declined")
		await answerSender(phone, tx, attachment);
	else if (withdrawn)
		await endTransfer(phone, tx, attachment.transferId, "withdrawn");
	else await askForRest(phone, tx, attachment);
	return true;
}

async function receiveRequest(
	phone: Phone,
	tx: Transaction,
	conversationId: string,
	sequence: number,
	has: PieceSet,
): Promise<void> {
	const senderId = phone.me.get().id;
	const attachment = await findAttachment(
		tx,
		conversationId,
		senderId,
		sequence,
	);
	if (attachment) await resendPieces(phone, tx, attachment, has);
	else if (
		sequence <= ((await getConversation(tx, conversationId))?.sequence ?? 0)
	)
		await sendFileOffer(
			phone,
			tx,
			{ conversationId, senderId, sequence },
			true,
		);
}

export const attachmentHandlers: PayloadHandler[] = [
	fromContact(piecePayload, receivePiece),
	fromAuthor("group", groupPiecePayload, receivePiece),
	fromContact(fileOfferPayload, receiveOffer),
	fromAuthor("group", fileOfferPayload, receiveOffer),

	fromContact(fileAnswerPayload, async (phone, tx, answer, { contact }) => {
		const { sequence, revision, outcome, pieces } = answer;
		const attachment = await findAttachment(
			tx,
			contact.id,
			phone.me.get().id,
			sequence,
		);
		if (attachment && !(await hearFileStatus(tx, attachment, revision)))
			return true;
		if (outcome === "wanted")
			await receiveRequest(phone, tx, contact.id, sequence, pieces);
		else if (attachment && outcome === "whole")
			await endTransfer(phone, tx, attachment.transferId, null);
		// Keep the user's own cancellation, or a later `wanted` answer would send the file after all.
		else if (
			attachment &&
			outcome !== "whole" &&
			attachment.failure !== "withdrawn"
		)
			await endTransfer(phone, tx, attachment.transferId, outcome);
		return true;
	}),
];
