import { utf8ToBytes } from "@noble/ciphers/utils.js";
import type { Arrival } from "@/src/mesh/types";
import { derivedId } from "@/src/protocol/ids";
import type { Payload } from "@/src/protocol/payload";
import { POST_LASTS } from "@/src/rules/posts";
import { MESH_FILE_LIMIT, pieceIndexes } from "@/src/rules/transfers";
import {
	deletePost,
	expireStrayPieces,
	listExpiredPosts,
	listPosts,
	listPostsBy,
	markPostHandedOver,
	type Post,
} from "@/src/stores/posts";
import type { Transaction } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { withdrawNotice } from "./notices";
import {
	ageOf,
	type Delivery,
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
} from "./sending";
import { isNormalMode } from "./standing";

export const POST_TOPIC = "post";

/** The ID is derived from the author's key, so nobody can overwrite another person's post. */
export function postIdOf(
	{ crypto }: Core,
	authorId: string,
	serial: number,
): string {
	return derivedId(
		crypto,
		"post id",
		null,
		utf8ToBytes(`${authorId} ${serial}`),
	);
}

/** A post's outbox reference and notification ID or, with `piece`, the reference of one piece of a clip. */
export function postRef(id: string, piece?: number): string {
	return refOf(POST_TOPIC, piece === undefined ? id : `${id}/${piece}`);
}

/** When a post or an SOS was written and when it ends. With no arrival it is written now. */
export function lifespanOf(
	{ lifetime }: Core,
	arrival?: Arrival,
): { writtenAt: number; expiresAt: number } {
	const writtenAt = lifetime.now() - (arrival ? ageOf(arrival, POST_LASTS) : 0);
	return { writtenAt, expiresAt: writtenAt + POST_LASTS };
}

/** Anyone can make new keys, so floods are limited by the link and hop count that they arrive with. */
export function sourceOf({ link, hops }: Arrival): string {
	return `${link} ${hops}`;
}

export function requirePublicArea(core: Core): void {
	if (!isNormalMode(core)) throw new Refusal("publicAreaClosed");
}

/** Everything that the user publishes goes through here, so protected mode is always checked. */
export function sendToEveryone(
	core: Core,
	tx: Transaction,
	payload: Payload,
	delivery: Partial<Delivery> & { ref: string },
): Promise<void> {
	requirePublicArea(core);
	return sendPayload(core, tx, { kind: "public" }, payload, {
		...PATIENTLY,
		lifetime: POST_LASTS,
		confirm: false,
		...delivery,
	});
}

/** Deletes posts with their notifications, and cancels any sending of the user's own. */
export async function erasePosts(
	core: Core,
	tx: Transaction,
	posts: readonly Post[],
): Promise<void> {
	for (const { id, mine, type } of posts) {
		await deletePost(tx, id);
		if (type === "alert") withdrawNotice(core, tx, postRef(id));
		if (!mine) continue;
		await core.mesh.cancel(tx, { ref: postRef(id) });
		for (const index of type === "walkie" ? pieceIndexes(MESH_FILE_LIMIT) : [])
			await core.mesh.cancel(tx, { ref: postRef(id, index) });
	}
}

export function maintainPosts(core: Core): void {
	keepDeadline(core, {
		table: "posts",
		due: async (tx, now) =>
			erasePosts(core, tx, await listExpiredPosts(tx, now)),
	});
	onProgress(
		core,
		POST_TOPIC,
		async (tx, id, progress) =>
			progress === "relayed" && markPostHandedOver(tx, id),
	);
	core.hooks.blocked.add(async (tx, personId) =>
		erasePosts(core, tx, await listPostsBy(tx, personId)),
	);
	core.hooks.modeChanged.add(async (tx, mode) => {
		if (mode === "normal") return;
		await erasePosts(core, tx, await listPosts(tx));
		await expireStrayPieces(tx);
	});
}
