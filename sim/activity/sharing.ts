import { pickFile, pickPhoto } from "@/sim/picked-files";
import { requestPhoto, setCardHidden } from "@/src/actions/cards";
import { removeMoment, shareMoment } from "@/src/actions/moments";
import {
	hidePost,
	publishClip,
	publishPost,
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
import {
	addPositionToSos,
	hideSos,
	markSafe,
	raiseSos,
} from "@/src/actions/sos";
import { freeStorage } from "@/src/actions/storage";
import { MINUTE } from "@/src/lib/durations";
import { WRITTEN_TYPES } from "@/src/rules/posts";
import { WRITTEN_FIELDS } from "@/src/rules/profile";
import { EMERGENCIES, SOS_AUDIENCES } from "@/src/rules/sos";
import { listMoments } from "@/src/stores/moments";
import { listFeed, type Post } from "@/src/stores/posts";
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
		async ({ phone, words, oneOf }) =>
			addPositionToSos(
				phone,
				await raiseSos(phone, {
					status: oneOf(EMERGENCIES),
					audience: oneOf(SOS_AUDIENCES),
					text: words,
				}),
			),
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
		3,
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
	// It waits a few seconds for a neighbour to take the withdrawal of a public SOS.
	protect: [
		1,
		async ({ phone, world, actor }) => {
			const switching = switchMode(phone, "protected");
			switching.catch(() => {});
			await world.run(MINUTE);
			if (actor.device.running() && phone.settings.get().mode === "protected")
				await switching;
		},
	],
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
