import { bytesToHex } from "@noble/ciphers/utils.js";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { ID_BYTES } from "@/src/protocol/ids";
import { startClock } from "@/src/rules/conversation-clock";
import { hasEnded } from "@/src/rules/groups";
import { requireNickname } from "@/src/rules/nickname";
import type { Phone } from "@/src/services";
import {
	endGroup,
	invitationNoticeId,
	sendJoin,
} from "@/src/services/groups/belonging";
import { invite } from "@/src/services/groups/inviting";
import { changeGroupKey, expel } from "@/src/services/groups/owning";
import { seatKeyOf } from "@/src/services/groups/roster";
import { withdrawNotice } from "@/src/services/notices";
import { isNormalMode, requireActiveGroup } from "@/src/services/standing";
import { openConversation } from "@/src/stores/conversations";
import {
	listGroupRecipients,
	type Recipient,
} from "@/src/stores/group-receipts";
import {
	getGroup,
	getGroupRow,
	saveGroup,
	updateGroup,
} from "@/src/stores/groups";
import { listMemberships } from "@/src/stores/memberships";
import type { Message } from "@/src/stores/messages";
import { listOthers, saveSeat } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";

async function requireOwned(
	phone: Phone,
	db: Reader,
	groupId: string,
): Promise<void> {
	const group = await getGroupRow(db, groupId);
	if (group?.state !== "active" || group.ownerId !== phone.me.get().id)
		throw new Refusal("notGroupOwner");
}

async function takeOwnSeat(
	phone: Phone,
	tx: Transaction,
	{ id, title }: { id: string; title: string },
): Promise<void> {
	const me = phone.me.get();
	await saveSeat(tx, seatKeyOf(phone, id), {
		id: me.id,
		nickname: me.nickname,
		state: "joined",
	});
	await openConversation(tx, {
		id,
		kind: "group",
		title,
		...startClock(phone.lifetime.now()),
	});
}

/** Resolves with the group's id, which is also its conversation's. */
export function createGroup(
	phone: Phone,
	typedTitle: string,
	contactIds: readonly string[],
): Promise<string> {
	return phone.storage.transact(async (tx) => {
		const title = requireNickname(typedTitle);
		const id = bytesToHex(phone.crypto.random(ID_BYTES));
		const ownerId = phone.me.get().id;
		await saveGroup(tx, { id, ownerId, title, state: "active" });
		await takeOwnSeat(phone, tx, { id, title });
		await changeGroupKey(phone, tx, id);
		await invite(phone, tx, id, contactIds);
		return id;
	});
}

export function inviteToGroup(
	phone: Phone,
	groupId: string,
	contactIds: readonly string[],
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await requireOwned(phone, tx, groupId);
		await requireActiveGroup(phone, tx, groupId);
		await invite(phone, tx, groupId, contactIds);
	});
}

/** Also takes back an invitation. Someone whose key is not known is named by their mark. */
export function removeFromGroup(
	phone: Phone,
	groupId: string,
	idOrMark: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await requireOwned(phone, tx, groupId);
		const seat = (await listOthers(tx, groupId)).find(({ id, mark }) =>
			[id, mark].includes(idOrMark),
		);
		if (seat) await expel(phone, tx, seat);
	});
}

export function joinGroup(phone: Phone, groupId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const group = await getGroup(tx, groupId);
		if (group?.state !== "invited") throw new Refusal("invitationWithdrawn");
		if (!group.allVerified && !isNormalMode(phone))
			throw new Refusal("groupShut", { standing: "paused" });
		await updateGroup(tx, groupId, {
			state: "joining",
			wrappedSecret: phone.keyring.wrap(phone.crypto.random(KEY_BYTES)),
		});
		await takeOwnSeat(phone, tx, group);
		for (const membership of await listMemberships(tx, groupId))
			await sendJoin(phone, tx, membership);
		withdrawNotice(phone, tx, invitationNoticeId(groupId));
	});
}

/** Also declines an invitation. When the owner leaves, another member takes over. */
export function leaveGroup(phone: Phone, groupId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const group = await getGroupRow(tx, groupId);
		if (group && !hasEnded(group.state))
			await endGroup(phone, tx, group, "left");
	});
}

export function readRecipients(
	phone: Phone,
	{ conversationId, sequence }: Message,
): Promise<Recipient[]> {
	return phone.storage.transact((db) =>
		listGroupRecipients(db, conversationId, sequence),
	);
}
