import { countField } from "@/src/protocol/fields";
import {
	clipPayload,
	clipPiecePayload,
	postPayload,
} from "@/src/protocol/payloads/help";
import { defineRecord } from "@/src/protocol/record";
import { POST_LASTS } from "@/src/rules/posts";
import { getPostRow } from "@/src/stores/posts";
import type { Transaction } from "@/src/stores/transaction";
import { getTransfer } from "@/src/stores/transfers";
import { Priority } from "@/src/transport/types";
import type { Core } from "./core";
import { POST_TOPIC, postRef, sendToEveryone } from "./posts";
import { onResend } from "./resending";
import { isNormalMode } from "./standing";
import { manifestOf, readPieces } from "./transfers/sending";

const unsentPost = defineRecord({ serial: countField });

/** Sends a stored post of the user's, and a clip's pieces with it. */
export async function sendOwnPost(
	core: Core,
	tx: Transaction,
	id: string,
	serial: number,
	lifetime: number = POST_LASTS,
): Promise<void> {
	const post = await getPostRow(tx, id);
	if (!post) return;
	const { type, transferId } = post;
	const delivery = { ref: postRef(id), lifetime };
	if (type !== "walkie") {
		const written = postPayload.make({ ...post, type, serial });
		return sendToEveryone(core, tx, written, delivery);
	}
	const file = transferId && (await getTransfer(tx, transferId));
	if (!file) return;
	const clip = clipPayload.make({ ...post, ...manifestOf(file), serial });
	await sendToEveryone(core, tx, clip, delivery);
	for (const piece of await readPieces(core, file, serial))
		await sendToEveryone(core, tx, clipPiecePayload.make(piece), {
			ref: postRef(id, piece.index),
			priority: Priority.media,
			lifetime,
		});
}

export function resendOwnPosts(core: Core): void {
	onResend(core, POST_TOPIC, async (tx, id, { record, lifetime }) => {
		const unsent = unsentPost.decode(record);
		if (unsent && isNormalMode(core))
			await sendOwnPost(core, tx, id, unsent.serial, lifetime);
	});
}
