import { pickFile, pickPhoto } from "@/sim/picked-files";
import { requestPhoto, setCardHidden } from "@/src/actions/cards";
import { removeMoment, shareMoment } from "@/src/actions/moments";
import {
	endPost,
	followPost,
	hidePost,
	publishClip,
	publishPost,
	quotePostInDraft,
	setAuthorMuted,
} from "@/src/actions/posts";
import {
	removePhoto,
	saveNickname,
	savePhoto,
	saveWritten,
	setSociable,
} from "@/src/actions/profile";
import { setListed, switchMode } from "@/src/actions/settings";
import { followSos, hideSos, markSafe, raiseSos } from "@/src/actions/sos";
import { freeStorage } from "@/src/actions/storage";
import { POST_ENDINGS, WRITTEN_TYPES } from "@/src/rules/posts";
import { WRITTEN_FIELDS } from "@/src/rules/profile";
import { EMERGENCIES, SOS_AUDIENCES } from "@/src/rules/sos";
import { listMoments } from "@/src/stores/moments";
import { listFeed, listPostsBy, type Post } from "@/src/stores/posts";
import { listMutedAuthors } from "@/src/stores/public-area";
import { listSos } from "@/src/stores/sos";
import { aContact } from "./meeting";
import type { Deeds, Turn } from "./turn";

const AUDIENCES = [
	"nobody",
	"contacts",
	"verified",
	"public",
	"public",
] as const;
const CLEARABLE = ["photos", "documents", "audio", "posts", "carried"] as const;

function aPost({ find }: Turn): Promise<Post> {
	return find((db) => listFeed(db, "all", 20));
}

export const SHARING: Deeds = {
	post: [
		3,
		({ phone, words, oneOf }) =>
			publishPost(phone, {
				type: oneOf(WRITTEN_TYPES),
				text: words,
				place: "North gate",
				withPosition: oneOf([true, false]),
			}),
	],
	publicClip: [
		1,
		({ phone, actor, random }) =>
			publishClip(phone, {
				uri: pickFile(actor, random.bytes(3000)),
				durationMs: 2000,
			}),
	],
	endPost: [
		2,
		async ({ phone, find, oneOf }) => {
			const { id } = await find((db) => listPostsBy(db, phone.me.get().id));
			await endPost(phone, id, oneOf(POST_ENDINGS));
		},
	],
	followPost: [
		1,
		async (turn) => followPost(turn.phone, (await aPost(turn)).id),
	],
	quotePost: [
		1,
		async (turn) => quotePostInDraft(turn.phone, (await aPost(turn)).id),
	],
	hidePost: [1, async (turn) => hidePost(turn.phone, (await aPost(turn)).id)],
	muteAuthor: [
		1,
		async (turn) => {
			const { authorId: id, nickname: name } = await aPost(turn);
			await setAuthorMuted(turn.phone, { id, name, avatar: 0 }, true);
		},
	],
	unmuteAuthor: [
		1,
		async ({ phone, find }) =>
			setAuthorMuted(phone, await find(listMutedAuthors), false),
	],
	sos: [
		1,
		({ phone, words, oneOf }) =>
			raiseSos(phone, {
				status: oneOf(EMERGENCIES),
				audience: oneOf(SOS_AUDIENCES),
				text: words,
				withPosition: oneOf([true, false]),
			}),
	],
	followSos: [
		1,
		async ({ phone, find }) => followSos(phone, (await find(listSos)).id),
	],
	safe: [3, ({ phone }) => markSafe(phone)],
	hideSos: [
		1,
		async ({ phone, find }) => hideSos(phone, (await find(listSos)).id),
	],
	moment: [
		3,
		async (turn) =>
			shareMoment(turn.phone, turn.words, [(await aContact(turn)).id]),
	],
	removeMoment: [
		1,
		async ({ phone, find }) =>
			removeMoment(phone, (await find(listMoments)).id),
	],
	rename: [1, ({ phone, words }) => saveNickname(phone, words)],
	describe: [
		1,
		({ phone, words, oneOf }) =>
			saveWritten(phone, oneOf(WRITTEN_FIELDS), words, oneOf(AUDIENCES)),
	],
	setPhoto: [
		3,
		({ phone, actor, oneOf }) =>
			savePhoto(phone, pickPhoto(actor), oneOf(AUDIENCES), true),
	],
	removePhoto: [1, ({ phone }) => removePhoto(phone)],
	showContactPhoto: [
		8,
		async (turn) =>
			requestPhoto(turn.phone, { contactId: (await aContact(turn)).id }),
	],
	showStrangerPhoto: [
		3,
		({ phone, oneOf }) =>
			requestPhoto(phone, { link: oneOf(phone.nearby.get()).link }),
	],
	hideCard: [
		1,
		({ phone, oneOf }) => setCardHidden(phone, oneOf(phone.nearby.get()), true),
	],
	protect: [1, ({ phone }) => switchMode(phone, "protected")],
	beSociable: [
		8,
		async ({ phone }) => {
			await switchMode(phone, "normal");
			await setListed(phone, true);
			await setSociable(phone, true);
		},
	],
	freeStorage: [1, ({ phone, oneOf }) => freeStorage(phone, oneOf(CLEARABLE))],
};
