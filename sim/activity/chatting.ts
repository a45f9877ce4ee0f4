import { pickFile, pickPhoto } from "@/sim/picked-files";
import {
	cancelAttachment,
	requestAttachment,
	sendAttachment,
} from "@/src/actions/attachments";
import { openDraft } from "@/src/actions/draft";
import {
	createGroup,
	inviteToGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import {
	discardConversation,
	discardMessage,
	markRead,
	replyTo,
	retryMessage,
	sendText,
	setMuted,
} from "@/src/actions/messages";
import { sendPosition } from "@/src/actions/points";
import { chooseWifi } from "@/src/actions/wifi";
import { MESH_FILE_LIMIT } from "@/src/rules/transfers";
import { recognises } from "@/src/services/standing";
import { selectAttachments } from "@/src/stores/attachments";
import { listContacts } from "@/src/stores/contacts";
import {
	type Group,
	listGroupInvitations,
	listGroupsWith,
} from "@/src/stores/groups";
import { selectMessages } from "@/src/stores/messages";
import { aContact } from "./meeting";
import type { Deeds, Turn } from "./turn";

async function aChat({ phone, find }: Turn): Promise<string> {
	const { id } = await find<{ id: string }>(async (db) => [
		...(await listContacts(db)).filter((each) => recognises(phone, each)),
		...(await listGroupsWith(db, phone.me.get().id)),
	]);
	return id;
}

function aGroup({ phone, find, spared }: Turn): Promise<Group> {
	return find(
		(db) => listGroupsWith(db, phone.me.get().id),
		({ id }) => !spared.includes(id),
	);
}

async function aMessage({ find }: Turn, where: string): Promise<string> {
	return (await find((db) => selectMessages(db, where))).id;
}

async function aFile({ find }: Turn, where: string): Promise<string> {
	return (await find((db) => selectAttachments(db, where))).id;
}

async function sendFile(
	turn: Turn,
	type: "document" | "voice" | "walkie",
	size: number,
): Promise<string> {
	const chat = await aChat(turn);
	return sendAttachment(turn.phone, chat, {
		type,
		uri: pickFile(turn.actor, turn.random.bytes(size)),
		name: `${turn.words}.pdf`,
		durationMs: 3000,
	});
}

/** The others find a message missing, and must ask someone who is no longer a member. */
export async function stormOut(
	{ phone, words }: Turn,
	groupId: string,
): Promise<void> {
	await discardMessage(phone, await sendText(phone, groupId, words));
	await leaveGroup(phone, groupId);
}

export const AWAITING_WIFI = `sizeBytes > ${MESH_FILE_LIMIT} AND status IN ('pending', 'paused')`;

export const CHATTING: Deeds = {
	text: [
		60,
		async (turn) => sendText(turn.phone, await aChat(turn), turn.words),
	],
	reply: [
		8,
		async (turn) => {
			const { id, conversationId } = await turn.find((db) =>
				selectMessages(db, "type <> 'event'"),
			);
			await replyTo(turn.phone, conversationId, id);
			return sendText(turn.phone, conversationId, turn.words);
		},
	],
	read: [20, async (turn) => markRead(turn.phone, await aChat(turn))],
	draft: [
		2,
		async (turn) => openDraft(turn.phone, await aChat(turn)).edit(turn.words),
	],
	point: [2, async (turn) => sendPosition(turn.phone, await aChat(turn))],
	mute: [
		1,
		async (turn) =>
			setMuted(turn.phone, await aChat(turn), turn.oneOf([true, false])),
	],
	retry: [
		4,
		async (turn) =>
			retryMessage(turn.phone, await aMessage(turn, "state = 'failed'")),
	],
	deleteMessage: [
		2,
		async (turn) =>
			discardMessage(turn.phone, await aMessage(turn, "type <> 'event'")),
	],
	deleteChat: [
		1,
		async (turn) => discardConversation(turn.phone, await aChat(turn)),
	],
	photo: [
		2,
		async (turn) =>
			sendAttachment(turn.phone, await aChat(turn), {
				type: "photo",
				...pickPhoto(turn.actor),
			}),
	],
	smallFile: [
		3,
		(turn) =>
			sendFile(
				turn,
				turn.oneOf(["document", "voice", "walkie"] as const),
				turn.random.between(1, 12_000),
			),
	],
	largeFile: [1, (turn) => sendFile(turn, "document", MESH_FILE_LIMIT + 1)],
	answerWifi: [
		8,
		async (turn) =>
			chooseWifi(
				turn.phone,
				await aFile(turn, AWAITING_WIFI),
				turn.oneOf([true, true, false]),
			),
	],
	cancelFile: [
		1,
		async (turn) =>
			cancelAttachment(turn.phone, await aFile(turn, "status <> 'done'")),
	],
	regretFile: [
		1,
		async (turn) =>
			cancelAttachment(turn.phone, await sendFile(turn, "document", 40_000)),
	],
	fetchAgain: [
		2,
		async (turn) =>
			requestAttachment(turn.phone, await aFile(turn, "status = 'failed'")),
	],
	createGroup: [
		1,
		async (turn) =>
			createGroup(turn.phone, turn.words, [(await aContact(turn)).id]),
	],
	invite: [
		3,
		async (turn) =>
			inviteToGroup(turn.phone, (await aGroup(turn)).id, [
				(await aContact(turn)).id,
			]),
	],
	answerInvitation: [
		6,
		async ({ phone, find, oneOf }) =>
			oneOf([joinGroup, joinGroup, leaveGroup])(
				phone,
				(await find(listGroupInvitations)).id,
			),
	],
	removeMember: [
		1,
		async (turn) => {
			const { id, members } = await aGroup(turn);
			await removeFromGroup(turn.phone, id, turn.oneOf(members).id);
		},
	],
	stormOut: [1, async (turn) => stormOut(turn, (await aGroup(turn)).id)],
	leaveGroup: [
		1,
		async (turn) => leaveGroup(turn.phone, (await aGroup(turn)).id),
	],
};
