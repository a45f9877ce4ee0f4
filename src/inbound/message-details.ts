import type { MessageType } from "@/src/protocol/payloads/messages";
import { decodePoint } from "@/src/protocol/point";
import { attachmentReader } from "./attachments";
import type { DetailReader } from "./handler";

export const DETAIL_READERS: Partial<Record<MessageType, DetailReader>> = {
	text: (body, detail) =>
		body.trim() !== "" && detail.length === 0 ? async () => {} : null,
	photo: attachmentReader("photo"),
	document: attachmentReader("document"),
	voice: attachmentReader("voice"),
	walkie: attachmentReader("walkie"),
	point: (body, detail) =>
		body === "" && decodePoint(detail) ? async () => {} : null,
};
