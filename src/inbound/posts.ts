import {
	clipPayload,
	clipPiecePayload,
	postEndPayload,
	postPayload,
} from "@/src/protocol/payloads/help";
import { POST_REVISIONS } from "@/src/rules/posts";
import type { Phone } from "@/src/services";
import { notify } from "@/src/services/notices";
import {
	applyPostEnding,
	erasePosts,
	lifespanOf,
	postIdOf,
	postRef,
	sourceOf,
} from "@/src/services/posts";
import {
	expectFile,
	takeOrKeepPiece,
} from "@/src/services/transfers/receiving";
import {
	getPost,
	insertPost,
	listOverAuthorCap,
	listOverStrangerCap,
	type PostContent,
	PUBLIC_SCOPE,
} from "@/src/stores/posts";
import { hearOnce, wasHeard } from "@/src/stores/public-area";
import type { Transaction } from "@/src/stores/transaction";
import { postEndedNotice } from "@/src/text/help";
import { announceAlert, HELP_NOTICE } from "./alerting";
import { type Authored, fromAuthor, type PayloadHandler } from "./handler";

async function storePost(
	phone: Phone,
	tx: Transaction,
	id: string,
	content: PostContent,
	{ authorId, arrival }: Authored,
): Promise<void> {
	const { type } = content;
	await insertPost(tx, {
		...content,
		...lifespanOf(phone, arrival),
		id,
		authorId,
		source: sourceOf(arrival),
	});
	await erasePosts(phone, tx, await listOverAuthorCap(tx, authorId, type));
	await erasePosts(phone, tx, await listOverStrangerCap(tx, type));
}

export const postHandlers: readonly PayloadHandler[] = [
	fromAuthor("public", postPayload, async (phone, tx, post, from) => {
		const { serial, ...content } = post;
		const id = postIdOf(phone, from.authorId, serial);
		if (!(await hearOnce(tx, id))) return true;
		const atPlace = post.atPlace === true && post.place !== "";
		await storePost(phone, tx, id, { ...content, atPlace }, from);
		const kept = await getPost(tx, id);
		if (kept?.type === "alert") await announceAlert(phone, tx, kept, from);
		return true;
	}),

	fromAuthor(
		"public",
		postEndPayload,
		async (phone, tx, { serial, ending }, { authorId }) => {
			const id = postIdOf(phone, authorId, serial);
			// Remembered with or without the post, which is then refused if it comes later.
			if (!(await hearOnce(tx, id, POST_REVISIONS[ending]))) return true;
			const post = await getPost(tx, id);
			if (!post) return true;
			await applyPostEnding(phone, tx, post, ending);
			if (post.followed)
				notify(phone, tx, {
					...HELP_NOTICE,
					...postEndedNotice(ending),
					id: postRef(id),
				});
			return true;
		},
	),

	fromAuthor("public", clipPayload, async (phone, tx, clip, from) => {
		const { authorId } = from;
		const { serial, nickname, durationMs } = clip;
		const id = postIdOf(phone, authorId, serial);
		if (await hearOnce(tx, id))
			await expectFile(
				phone,
				tx,
				{ scope: PUBLIC_SCOPE, authorId },
				clip,
				(transferId) =>
					storePost(
						phone,
						tx,
						id,
						{ type: "walkie", nickname, durationMs, transferId },
						from,
					),
			);
		return true;
	}),

	fromAuthor("public", clipPiecePayload, async (phone, tx, piece, from) => {
		const { authorId } = from;
		const id = postIdOf(phone, authorId, piece.serial);
		const gone =
			(await wasHeard(tx, id)) && !(await getPost(tx, id))?.transferId;
		return (
			!gone &&
			takeOrKeepPiece(phone, tx, { scope: PUBLIC_SCOPE, authorId }, piece)
		);
	}),
];
