import { base64 } from "@scure/base";
import {
	attachmentDetail,
	mimeField,
} from "@/src/protocol/payloads/attachments";
import {
	type AttachmentType,
	safeFileName,
	sizeRefusal,
	VOICE_LIMIT,
	WALKIE_LIMIT,
} from "@/src/rules/attachments";
import { type Geotag, inspectGeotag } from "@/src/rules/geotags";
import type { Phone } from "@/src/services";
import { stopAttachment } from "@/src/services/attachments";
import { removeGeotag } from "@/src/services/attachments/geotags";
import { askForRest } from "@/src/services/attachments/incoming";
import {
	composeMessage,
	requireWritable,
} from "@/src/services/messages/composing";
import {
	importOwnFile,
	manifestOf,
	type OwnFile,
} from "@/src/services/transfers/sending";
import {
	type FileDescription,
	getAttachment,
	insertAttachment,
} from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";

/** What a picker or recorder produced. */
export interface ChosenFile extends Partial<Omit<FileDescription, "blur">> {
	type: AttachmentType;
	uri: string;
	blur?: Uint8Array;
	/** If given, a file that is too large is refused before it is copied. */
	sizeBytes?: number;
	/** Sends a document unchanged, even if it shows where it was made. */
	keepPosition?: boolean;
}

function describe(chosen: ChosenFile): FileDescription {
	const {
		type,
		name = "",
		mime,
		durationMs = 0,
		width = 0,
		height = 0,
	} = chosen;
	const longest = type === "walkie" ? WALKIE_LIMIT : VOICE_LIMIT;
	return {
		name: type === "document" ? safeFileName(name) : "",
		mime: mimeField.safeParse(mime).data ?? "application/octet-stream",
		durationMs: Math.min(Math.round(durationMs), longest),
		width,
		height,
		blur: chosen.blur ? base64.encode(chosen.blur) : "",
	};
}

async function requireSendable(
	phone: Phone,
	tx: Transaction,
	conversationId: string,
	{ type, sizeBytes = 1 }: ChosenFile,
): Promise<void> {
	const { kind } = await requireWritable(phone, tx, conversationId);
	if (sizeBytes === 0) throw new Refusal("fileEmpty");
	const refusal = sizeRefusal(type, sizeBytes, kind);
	if (refusal) throw refusal;
}

/** Rejects with the reason why this file could not be sent now. */
export async function checkAttachment(
	phone: Phone,
	conversationId: string,
	chosen: ChosenFile,
): Promise<void> {
	await phone.storage.transact((tx) =>
		requireSendable(phone, tx, conversationId, chosen),
	);
	const lackingBytes =
		(chosen.sizeBytes ?? 0) - (await phone.platform.files.freeBytes());
	if (lackingBytes > 0) throw new Refusal("notEnoughSpace", { lackingBytes });
}

/** Whether a picked document shows where it was made. One that cannot be read ahead of copying may. */
export async function findGeotag(
	{ platform }: Phone,
	{ uri, mime }: ChosenFile,
): Promise<Geotag> {
	async function readStart(length: number): Promise<Uint8Array> {
		const bytes = await platform.files.peek(uri, length);
		if (bytes.length === 0) throw new Refusal("fileEmpty");
		return bytes;
	}
	try {
		return (await inspectGeotag(readStart, mime)).geotag;
	} catch (error) {
		if (error instanceof Refusal) throw error;
		return "unremovable";
	}
}

/** Resolves with the message's id once it and a copy of the file are on disk. */
export async function sendAttachment(
	phone: Phone,
	conversationId: string,
	chosen: ChosenFile,
): Promise<string> {
	await checkAttachment(phone, conversationId, chosen);
	const description = describe(chosen);

	async function clean(name: string): Promise<void> {
		if (chosen.type === "document" && !chosen.keepPosition)
			await removeGeotag(phone, name, chosen.mime);
	}

	async function compose(tx: Transaction, file: OwnFile): Promise<string> {
		const manifest = manifestOf(file);
		await requireSendable(phone, tx, conversationId, {
			...chosen,
			...manifest,
		});
		const content = {
			type: chosen.type,
			body: description.name,
			detail: attachmentDetail.encode({
				...manifest,
				...description,
				blur: chosen.blur ?? null,
			}),
		};
		const message = await composeMessage(
			phone,
			tx,
			conversationId,
			content,
			(stored) => insertAttachment(tx, stored, file.id, description),
		);
		return message.id;
	}

	return importOwnFile(phone, chosen.uri, compose, clean);
}

/** Cancels a file that is being sent or received. The receiver erases the part that has arrived. */
export function cancelAttachment(
	phone: Phone,
	messageId: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const attachment = await getAttachment(tx, messageId);
		if (attachment) await stopAttachment(phone, tx, attachment);
	});
}

/** Asks the sender again for a file that failed to arrive. A sender uses `retryMessage` instead. */
export function requestAttachment(
	phone: Phone,
	messageId: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const attachment = await getAttachment(tx, messageId);
		if (attachment?.status !== "failed" || attachment.mine) return;
		await requireWritable(phone, tx, attachment.conversationId);
		await askForRest(phone, tx, attachment);
	});
}
