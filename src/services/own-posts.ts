import { HOUR } from "@/src/lib/durations";
import { countField } from "@/src/protocol/fields";
import {
	clipPayload,
	clipPiecePayload,
	postEndPayload,
	postPayload,
} from "@/src/protocol/payloads/help";
import { defineRecord } from "@/src/protocol/record";
import { POST_LASTS, POST_REVISIONS, type PostEnding } from "@/src/rules/posts";
import {
	expireStrayPieces,
	getPostRow,
	listPosts,
	listPostsBy,
	markPostHandedOver,
	type Post,
} from "@/src/stores/posts";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { getTransfer } from "@/src/stores/transfers";
import { lastSentRevision } from "@/src/stores/updates";
import { Priority } from "@/src/transport/types";
import type { Core } from "./core";
import {
	applyPostEnding,
	erasePosts,
	hasNeverLeft,
	POST_TOPIC,
	postIdOf,
	postRef,
	sendToEveryone,
	sendToEveryoneInAnyMode,
} from "./posts";
import { onResend } from "./resending";
import { onProgress, refOf } from "./sending";
import { isNormalMode } from "./standing";
import { manifestOf, readPieces } from "./transfers/sending";

/** A packet does not age while it crosses a link, so copies of a post outlive it a little. */
const ENDING_OUTLASTS_POST_BY = HOUR;
const ENDING_TOPIC = "post end";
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
	const delivery = {
		ref: postRef(id),
		lifetime,
		edition: { topic: id, revision: POST_REVISIONS.open },
	};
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
			...delivery,
			ref: postRef(id, piece.index),
			priority: Priority.media,
		});
}

/** Serials are not stored, so this counts back from the latest until one gives the post's ID. */
async function serialOf(
	core: Core,
	db: Reader,
	{ id, authorId }: Post,
): Promise<number> {
	let serial = await lastSentRevision(db, authorId, POST_TOPIC);
	while (serial > 0 && postIdOf(core, authorId, serial) !== id) serial--;
	return serial;
}

/** Ends a post of the user's here and, unless it never left, on every phone that shows or carries it. */
export async function endOwnPost(
	core: Core,
	tx: Transaction,
	post: Post,
	ending: PostEnding,
): Promise<void> {
	const { id, handedOver, writtenAt } = post;
	if (!handedOver && (await hasNeverLeft(tx, postRef(id))))
		return erasePosts(core, tx, [post]);
	await core.mesh.cancel(tx, { ref: postRef(id) });
	await applyPostEnding(core, tx, post, ending);
	const serial = await serialOf(core, tx, post);
	await sendToEveryoneInAnyMode(
		core,
		tx,
		postEndPayload.make({ serial, ending }),
		{
			ref: refOf(ENDING_TOPIC, id),
			edition: { topic: id, revision: POST_REVISIONS[ending] },
			lifetime:
				writtenAt + POST_LASTS + ENDING_OUTLASTS_POST_BY - core.lifetime.now(),
		},
	);
}

export async function withdrawOwnPosts(
	core: Core,
	tx: Transaction,
): Promise<void> {
	for (const post of await listPostsBy(tx, core.me.get().id))
		await endOwnPost(core, tx, post, "withdrawn");
}

export function maintainOwnPosts(core: Core): void {
	core.hooks.modeChanged.add(async (tx, mode) => {
		if (mode === "normal") return;
		// Protected mode shows no post and takes no answer, so the user's own are withdrawn first.
		await withdrawOwnPosts(core, tx);
		await erasePosts(core, tx, await listPosts(tx));
		await expireStrayPieces(tx);
	});
	for (const topic of [POST_TOPIC, ENDING_TOPIC])
		onProgress(
			core,
			topic,
			async (tx, id, progress) =>
				progress === "relayed" && markPostHandedOver(tx, id),
		);
	onResend(core, POST_TOPIC, async (tx, id, { record, lifetime }) => {
		const unsent = unsentPost.decode(record);
		if (unsent && isNormalMode(core))
			await sendOwnPost(core, tx, id, unsent.serial, lifetime);
	});
}
