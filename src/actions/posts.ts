import { encodePoint } from "@/src/protocol/point";
import { sizeRefusal, WALKIE_LIMIT } from "@/src/rules/attachments";
import {
	capsFor,
	POST_LIMIT,
	type PostEnding,
	requirePlace,
	type WrittenType,
} from "@/src/rules/posts";
import { requireText, startOf } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import { withdrawNotice } from "@/src/services/notices";
import { endOwnPost, sendOwnPost } from "@/src/services/own-posts";
import { takeFix } from "@/src/services/position";
import {
	erasePosts,
	lifespanOf,
	POST_TOPIC,
	postIdOf,
	postRef,
	requirePublicArea,
} from "@/src/services/posts";
import { requireRecognised } from "@/src/services/standing";
import { importOwnFile } from "@/src/services/transfers/sending";
import type { Person } from "@/src/stores/contacts";
import { getDraft, setDraft } from "@/src/stores/conversations";
import {
	getPost,
	insertPost,
	listOverAuthorCap,
	listPostsBy,
	markPostFollowed,
	type PostContent,
} from "@/src/stores/posts";
import { rememberPermanently, saveAuthorMuted } from "@/src/stores/public-area";
import type { Transaction } from "@/src/stores/transaction";
import { nextRevision } from "@/src/stores/updates";
import { answerOpening } from "@/src/text/help";
import { Refusal } from "@/src/text/refusal";

const QUOTED_CHARACTERS = 60;

interface PostDraft {
	type: WrittenType;
	text: string;
	/** A meeting point's name. */
	place?: string | null;
	withPosition?: boolean;
	/** The user is standing at the meeting point. */
	atPlace?: boolean;
}

async function publish(
	phone: Phone,
	tx: Transaction,
	content: PostContent,
): Promise<void> {
	const authorId = phone.me.get().id;
	const serial = await nextRevision(tx, authorId, POST_TOPIC);
	const id = postIdOf(phone, authorId, serial);
	await insertPost(tx, {
		...content,
		...lifespanOf(phone),
		id,
		authorId,
		source: null,
	});
	const displaced = await listOverAuthorCap(tx, authorId, content.type);
	// A new clip replaces the oldest. An old written post may still matter, so the author chooses which to remove.
	if (displaced.some(({ resolved }) => !resolved) && content.type !== "walkie")
		throw new Refusal("tooManyPosts", {
			limit: capsFor(content.type).perAuthor,
		});
	await erasePosts(phone, tx, displaced);
	await sendOwnPost(phone, tx, id, serial);
}

/** GPS can be slow, so `stillWanted` is asked afterwards, in case the user has left the form. */
export async function publishPost(
	phone: Phone,
	{ type, text, place = null, withPosition, atPlace }: PostDraft,
	stillWanted = (): boolean => true,
): Promise<void> {
	requirePublicArea(phone);
	const content = {
		type,
		nickname: phone.me.get().nickname,
		text: requireText(text, POST_LIMIT),
		place: requirePlace(place),
		point: withPosition ? encodePoint(await takeFix(phone)) : null,
		atPlace: Boolean(atPlace && place && withPosition),
	};
	if (!stillWanted()) throw new Refusal("postAbandoned");
	await phone.storage.transact((tx) => publish(phone, tx, content));
}

export async function publishClip(
	phone: Phone,
	clip: { uri: string; durationMs: number },
): Promise<void> {
	requirePublicArea(phone);
	const heading = {
		nickname: phone.me.get().nickname,
		durationMs: Math.min(Math.round(clip.durationMs), WALKIE_LIMIT),
	};
	await importOwnFile(phone, clip.uri, async (tx, file) => {
		const refusal = sizeRefusal("walkie", file.sizeBytes, "public");
		if (refusal) throw refusal;
		await publish(phone, tx, {
			...heading,
			type: "walkie",
			transferId: file.id,
		});
	});
}

/** Marks one of the user's posts as resolved, or withdraws it. Either spreads as the post did. */
export function endPost(
	phone: Phone,
	id: string,
	ending: PostEnding,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const post = await getPost(tx, id);
		if (post?.mine && !(post.resolved && ending === "resolved"))
			await endOwnPost(phone, tx, post, ending);
	});
}

/** Call when the user asks to be guided to a post, so that they hear of its end with the phone in a pocket. */
export function followPost(phone: Phone, id: string): void {
	phone.storage.background("follow post", (tx) => markPostFollowed(tx, id));
}

/** Quotes a contact's post in the draft of their chat, after anything that is typed there already. */
export function quotePostInDraft(phone: Phone, id: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const post = await getPost(tx, id);
		if (!post?.text) return;
		await requireRecognised(phone, tx, post.authorId);
		const typed = await getDraft(tx, post.authorId);
		const opening = answerOpening(startOf(post.text, QUOTED_CHARACTERS));
		if (!typed.includes(opening))
			await setDraft(tx, post.authorId, `${typed}\n${opening} `.trimStart());
	});
}

/** Hides a post permanently on this phone. */
export function hidePost(phone: Phone, id: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const post = await getPost(tx, id);
		await rememberPermanently(tx, id);
		if (post) await erasePosts(phone, tx, [post]);
	});
}

/** Their posts are kept out of sight, and come back with unmuting. */
export function setAuthorMuted(
	phone: Phone,
	author: Person,
	muted: boolean,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await saveAuthorMuted(tx, author, muted);
		for (const { id } of await listPostsBy(tx, author.id))
			withdrawNotice(phone, tx, postRef(id));
	});
}
