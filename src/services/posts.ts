import { utf8ToBytes } from "@noble/ciphers/utils.js";
import type { Arrival } from "@/src/mesh/types";
import { derivedId } from "@/src/protocol/ids";
import type { Payload } from "@/src/protocol/payload";
import {
	POST_LASTS,
	type PostEnding,
	RESOLVED_POST_STAYS,
} from "@/src/rules/posts";
import { MESH_FILE_LIMIT, pieceIndexes } from "@/src/rules/transfers";
import { outboxRows } from "@/src/stores/mesh/outbox";
import {
	deletePost,
	listExpiredPosts,
	listPostsBy,
	markPostResolved,
	type Post,
} from "@/src/stores/posts";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { withdrawNotice } from "./notices";
import { ageOf, type Delivery, PATIENTLY, refOf, sendPayload } from "./sending";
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

type PublicDelivery = Partial<Delivery> &
	Required<Pick<Delivery, "ref" | "edition">>;

/** Everything that the user publishes goes through here, so protected mode is always checked. */
export function sendToEveryone(
	core: Core,
	tx: Transaction,
	payload: Payload,
	delivery: PublicDelivery,
): Promise<void> {
	requirePublicArea(core);
	return sendToEveryoneInAnyMode(core, tx, payload, delivery);
}

/** Only for taking back what is public already. The payload must say nothing new about the user. */
export function sendToEveryoneInAnyMode(
	core: Core,
	tx: Transaction,
	payload: Payload,
	delivery: PublicDelivery,
): Promise<void> {
	return sendPayload(core, tx, { kind: "public" }, payload, {
		...PATIENTLY,
		lifetime: POST_LASTS,
		confirm: false,
		...delivery,
	});
}

/** Whether this sending waits and has never been offered to another phone. */
export async function hasNeverLeft(db: Reader, ref: string): Promise<boolean> {
	return (await outboxRows(db, "ref", ref)).some(({ copies }) => copies === 0);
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

/** Changes a post on this phone, once its author has ended it. */
export async function applyPostEnding(
	core: Core,
	tx: Transaction,
	post: Post,
	ending: PostEnding,
): Promise<void> {
	if (ending === "withdrawn" || post.type === "walkie")
		return erasePosts(core, tx, [post]);
	const expiresAt = Math.min(
		post.expiresAt,
		core.lifetime.now() + RESOLVED_POST_STAYS,
	);
	await markPostResolved(tx, post.id, expiresAt);
	withdrawNotice(core, tx, postRef(post.id));
}

export function maintainPosts(core: Core): void {
	keepDeadline(core, {
		table: "posts",
		due: async (tx, now) =>
			erasePosts(core, tx, await listExpiredPosts(tx, now)),
	});
	core.hooks.blocked.add(async (tx, personId) =>
		erasePosts(core, tx, await listPostsBy(tx, personId)),
	);
}
