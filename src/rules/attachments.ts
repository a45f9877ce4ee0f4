import { SECOND } from "@/src/lib/durations";
import { formatSize } from "@/src/text/format";
import { clipToBytes } from "./text";
import { FILE_LIMIT, fitsMesh, MESH_FILE_LIMIT } from "./transfers";

const ATTACHMENT_TYPES = ["photo", "document", "voice", "walkie"] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export function isAttachmentType(type: string): boolean {
	return ATTACHMENT_TYPES.some((each) => each === type);
}

export const WALKIE_LIMIT = 60 * SECOND;
/** The longest that still fits the mesh with room for any recorder's container. */
export const VOICE_LIMIT = 90 * SECOND;

/** How often receivers can have one file's pieces sent again. */
export const MAX_RESENDS = 32;

const STEM_BYTES = 120;
const EXTENSION = /\.[a-z0-9]{1,10}$/i;
// Direction marks could make "gpj.exe" read as "exe.jpg".
const INVISIBLE =
	/[\p{Cc}\p{Cs}\u061c\u200b\u200e\u200f\u2028-\u202e\u2060-\u2069\ufeff]/gu;
const RESERVED = /[/\\:*?"<>|%#]/g;

/** A name that shows what it is, and that every file system takes as one plain name. */
export function safeFileName(given: string): string {
	const name = given
		.replace(INVISIBLE, "")
		.replace(RESERVED, "_")
		.replace(/\s+/g, " ")
		.replace(/[ .]+$/, "");
	const extension = EXTENSION.exec(name)?.[0] ?? "";
	const stem = name
		.slice(0, name.length - extension.length)
		.replace(/^[ .]+/, "");
	return (clipToBytes(stem, STEM_BYTES).trim() || "File") + extension;
}

/** Null when a file of this size may go. Sender and receiver both ask. */
export function whyTooLarge(
	type: AttachmentType,
	sizeBytes: number,
	conversationKind: string,
): string | null {
	const size = formatSize(sizeBytes);
	const small = formatSize(MESH_FILE_LIMIT);
	const large = formatSize(FILE_LIMIT);
	const is = `This is ${size === small || size === large ? "just over " : ""}${size}`;
	if (fitsMesh(sizeBytes)) return null;
	if (conversationKind === "group")
		return `${is}, and a group takes files of up to ${small}. Send it in a private chat, over Wi-Fi.`;
	if (type === "photo" || type === "walkie")
		return `${is}, and the limit is ${small}.`;
	return sizeBytes > FILE_LIMIT ? `${is}, and the limit is ${large}.` : null;
}
