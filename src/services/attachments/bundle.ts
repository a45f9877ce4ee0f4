import { bytesToHex, utf8ToBytes } from "@noble/ciphers/utils.js";
import {
	BUNDLE_NAME_BYTES,
	type BundleName,
} from "@/src/protocol/wire/bundles";
import type { Attachment } from "@/src/stores/attachments";
import type { Core } from "../core";

/** What the mesh calls the pieces of a group's file. Only those who have read its message can work it out. */
export function bundleNameOf(
	{ crypto }: Core,
	{ conversationId, senderId, sequence, sha256 }: Attachment,
): BundleName {
	const parts = utf8ToBytes(
		JSON.stringify([conversationId, senderId, sequence, sha256]),
	);
	return bytesToHex(crypto.hash("bundle name", BUNDLE_NAME_BYTES, null, parts));
}
