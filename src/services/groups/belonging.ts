import { channelOf } from "@/src/protocol/channels";
import { groupJoinPayload } from "@/src/protocol/payloads/groups";
import {
	type GroupEnding,
	OLD_GROUP_KEY_LIFETIME,
	rosterName,
} from "@/src/rules/groups";
import { messageRef } from "@/src/services/conversations/channel";
import { addEvent } from "@/src/services/conversations/history";
import {
	deleteKeysBelow,
	listKeysOf,
	retireKeysBelow,
} from "@/src/stores/channel-keys";
import { getGroupRow, updateGroup } from "@/src/stores/groups";
import { listMembers, noteRankHeard } from "@/src/stores/members";
import { listMemberships, type Membership } from "@/src/stores/memberships";
import { listQueuedIn } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import { nextRevision } from "@/src/stores/updates";
import type { Core } from "../core";
import { withdrawNotice } from "../notices";
import { refOf } from "../sending";
import { isChannelOpen } from "../standing";
import {
	dropMembership,
	MEMBERSHIP_TOPIC,
	sendFarewell,
	sendOnMembership,
} from "./membership";

// Every arriving packet is tried against every key, so an owner cannot be allowed to pile them up.
const MAX_KEYS_PER_GROUP = 48;

export function invitationNoticeId(groupId: string): string {
	return `invitation-${groupId}`;
}

export async function addGroupKey(
	core: Core,
	tx: Transaction,
	groupId: string,
	secret: Uint8Array,
	rank: number,
): Promise<void> {
	const channel = channelOf("group", groupId);
	const ranks = (await listKeysOf(tx, channel)).map((key) => key.rank);
	if (ranks.includes(rank)) return core.keyring.refresh(tx, channel);
	const newest = Math.max(rank, ...ranks);
	await deleteKeysBelow(tx, channel, newest - MAX_KEYS_PER_GROUP);
	await core.keyring.add(tx, {
		kind: "group",
		subject: groupId,
		secret,
		role: "shared",
		rank,
	});
}

/** A replaced key stays until everyone has written under a later one: a member who was away knows no other. */
export async function noteGroupKeyHeard(
	core: Core,
	tx: Transaction,
	groupId: string,
	memberId: string,
	keyId: number,
): Promise<void> {
	const channel = channelOf("group", groupId);
	const key = core.keyring.liveKeysOf(channel).find(({ id }) => id === keyId);
	const oldest = key && (await noteRankHeard(tx, groupId, memberId, key.rank));
	if (oldest)
		await retireKeysBelow(
			tx,
			channel,
			oldest,
			core.lifetime.now() + OLD_GROUP_KEY_LIFETIME,
		);
}

export async function sendJoin(
	core: Core,
	tx: Transaction,
	membership: Membership,
	nickname = core.me.get().nickname,
): Promise<void> {
	const { id, groupId } = membership;
	const group = await getGroupRow(tx, groupId);
	if (!group?.wrappedSecret) return;
	// A paused group has unverified members, to whom protected mode sends nothing.
	if (
		group.state !== "joining" &&
		!(await isChannelOpen(core, tx, channelOf("group", groupId)))
	)
		return;
	const sealingKey = core.crypto.sealingKeys(
		core.keyring.unwrap(group.wrappedSecret),
	).publicKey;
	await sendOnMembership(
		core,
		tx,
		id,
		groupJoinPayload.make({
			revision: await nextRevision(tx, id, MEMBERSHIP_TOPIC),
			nickname,
			sealingKey,
		}),
		refOf("group join", id),
	);
}

/** Sends the owner the user's nickname if the roster has an old one, as after a change while the group was paused. */
export async function correctOwnName(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const me = core.me.get();
	const listed = (await listMembers(tx, groupId)).find(({ mine }) => mine);
	if (
		!listed ||
		listed.nickname === rosterName(me.nickname) ||
		(await getGroupRow(tx, groupId))?.ownerId === me.id
	)
		return;
	for (const membership of await listMemberships(tx, groupId))
		await sendJoin(core, tx, membership);
}

/** Fails only the messages that are still queued. For a group's message, `relayed` already counts as sent. */
async function stopSendingTo(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	await core.mesh.cancel(tx, { channel: channelOf("group", groupId) });
	for (const { id } of await listQueuedIn(tx, groupId))
		await core.hooks.progress.run(tx, messageRef(id), "expired");
}

/** Ends the group on this phone, and keeps its history. Others are told only when the user leaves. */
export async function endGroup(
	core: Core,
	tx: Transaction,
	groupId: string,
	ending: GroupEnding,
): Promise<void> {
	await updateGroup(tx, groupId, { state: ending, wrappedSecret: null });
	await core.keyring.remove(tx, channelOf("group", groupId));
	await stopSendingTo(core, tx, groupId);
	await addEvent(core, tx, groupId, "groupEnded", { ending });
	for (const membership of await listMemberships(tx, groupId))
		await (ending === "left" ? sendFarewell : dropMembership)(
			core,
			tx,
			membership,
		);
	withdrawNotice(core, tx, invitationNoticeId(groupId));
}
