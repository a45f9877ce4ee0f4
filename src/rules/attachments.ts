import { SECOND } from "@/src/lib/durations";
import { Refusal } from "@/src/text/refusal";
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

/** How many times receivers can ask for one file's pieces again. */
export const MAX_RESENDS = 32;

const STEM_BYTES = 120;
// untranslated: a file has the same name on both phones
const NAMELESS = "File";
const EXTENSION = /\.[a-z0-9]{1,10}$/i;
// Direction marks could make "gpj.exe" read as "exe.jpg".
const INVISIBLE =
	/[\p{Cc}\p{Cs}\u061c\u200b\u200e\u200f\u2028-\u202e\u2060-\u2069\ufeff]/gu;
const RESERVED = /[/\\:*?"<>|]/g;

/** Cleans a file name, so that it cannot disguise its extension and is valid on every file system. */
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
	return (clipToBytes(stem, STEM_BYTES).trim() || NAMELESS) + extension;
}

/** Null when a file of this size is allowed. Both the sender and the receiver check it. */
export function sizeRefusal(
	type: AttachmentType,
	sizeBytes: number,
	conversationKind: string,
): Refusal | null {
	if (fitsMesh(sizeBytes)) return null;
	if (conversationKind === "group")
		return new Refusal("fileTooLargeForGroup", {
			sizeBytes,
			limitBytes: MESH_FILE_LIMIT,
		});
	const limitBytes =
		type === "photo" || type === "walkie" ? MESH_FILE_LIMIT : FILE_LIMIT;
	return sizeBytes > limitBytes
		? new Refusal("fileTooLarge", { sizeBytes, limitBytes })
		: null;
}
