import { KEY_BYTES } from "@/src/protocol/crypto";
import { GROUP_NONCE_BYTES, groupIdOf } from "@/src/protocol/payloads/groups";
import { startClock } from "@/src/rules/conversation-clock";
import { hasEnded } from "@/src/rules/groups";
import { requireNickname } from "@/src/rules/nickname";
import type { Phone } from "@/src/services";
import {
	endGroup,
	invitationNoticeId,
	sendJoin,
} from "@/src/services/groups/belonging";
import { sendFarewell } from "@/src/services/groups/membership";
import {
	changeGroupKey,
	invite,
	removeMember,
} from "@/src/services/groups/owning";
import { withdrawNotice } from "@/src/services/notices";
import { isNormalMode, requireActiveGroup } from "@/src/services/standing";
import { openConversation } from "@/src/stores/conversations";
import { getGroup, saveGroup, updateGroup } from "@/src/stores/groups";
import { saveMember } from "@/src/stores/members";
import { listMemberships } from "@/src/stores/memberships";
import type { Reader } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";

async function requireOwned(
	phone: Phone,
	db: Reader,
	groupId: string,
): Promise<void> {
	const group = await getGroup(db, groupId);
	if (group?.state !== "active" || group.ownerId !== phone.me.get().id)
		throw new Refusal("notGroupOwner");
}

/** Resolves with the group's id, which is also its conversation's. */
export function createGroup(
	phone: Phone,
	typedTitle: string,
	contactIds: readonly string[],
): Promise<string> {
	return phone.storage.transact(async (tx) => {
		const me = phone.me.get();
		const title = requireNickname(typedTitle);
		const nonce = phone.crypto.random(GROUP_NONCE_BYTES);
		const id = groupIdOf(phone.crypto, me.id, nonce);
		await saveGroup(tx, {
			id,
			ownerId: me.id,
			nonce,
			title,
			state: "active",
			rank: 0,
			unknownMembers: 0,
			wrappedSecret: null,
		});
		await saveMember(tx, id, me);
		await openConversation(tx, {
			id,
			kind: "group",
			title,
			...startClock(phone.lifetime.now()),
		});
		await changeGroupKey(phone, tx, id);
		for (const contactId of contactIds) await invite(phone, tx, id, contactId);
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
		for (const contactId of contactIds)
			await invite(phone, tx, groupId, contactId);
	});
}

/** Also takes back an invitation. */
export function removeFromGroup(
	phone: Phone,
	groupId: string,
	memberId: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await requireOwned(phone, tx, groupId);
		const membership = (await listMemberships(tx, groupId)).find(
			({ peerId }) => peerId === memberId,
		);
		if (!membership) return;
		await sendFarewell(phone, tx, membership);
		await removeMember(
			phone,
			tx,
			membership,
			membership.sealingKey ? "memberRemoved" : "inviteeRemoved",
		);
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
		await saveMember(tx, groupId, phone.me.get());
		await openConversation(tx, {
			id: groupId,
			kind: "group",
			title: group.title,
			...startClock(phone.lifetime.now()),
		});
		for (const membership of await listMemberships(tx, groupId))
			await sendJoin(phone, tx, membership);
		withdrawNotice(phone, tx, invitationNoticeId(groupId));
	});
}

/** Also declines an invitation. When the owner leaves, the group closes for everyone. */
export function leaveGroup(phone: Phone, groupId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const group = await getGroup(tx, groupId);
		if (group && !hasEnded(group.state))
			await endGroup(phone, tx, groupId, "left");
	});
}
