import { channelOf } from "@/src/protocol/channels";
import { groupJoinPayload } from "@/src/protocol/payloads/groups";
import { type GroupEnding, OLD_GROUP_KEY_LIFETIME } from "@/src/rules/groups";
import {
	deleteKeysBelow,
	listKeysOf,
	retireKeysBelow,
} from "@/src/stores/channel-keys";
import { getGroupRow, updateGroup } from "@/src/stores/groups";
import { listMemberships, type Membership } from "@/src/stores/memberships";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { withdrawNotice } from "../notices";
import { giveUpOn, refOf } from "../sending";
import { bidFarewell, dropMembership, sendOnMembership } from "./membership";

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
	if (ranks.includes(rank)) return;
	const newest = Math.max(rank, ...ranks);
	await deleteKeysBelow(tx, channel, newest - MAX_KEYS_PER_GROUP);
	await core.keyring.add(tx, {
		kind: "group",
		subject: groupId,
		secret,
		role: "shared",
		rank,
	});
	await retireKeysBelow(
		tx,
		channel,
		newest,
		core.lifetime.now() + OLD_GROUP_KEY_LIFETIME,
	);
}

export async function sendJoin(
	core: Core,
	tx: Transaction,
	{ id, groupId }: Membership,
): Promise<void> {
	const group = await getGroupRow(tx, groupId);
	if (group?.state !== "joining" || !group.wrappedSecret) return;
	const sealingKey = core.crypto.sealingKeys(
		core.keyring.unwrap(group.wrappedSecret),
	).publicKey;
	await sendOnMembership(
		core,
		tx,
		id,
		groupJoinPayload.make({ nickname: core.me.get().nickname, sealingKey }),
		refOf("group join", id),
	);
}

/** The history stays. Only leaving is announced. */
export async function endGroup(
	core: Core,
	tx: Transaction,
	groupId: string,
	ending: GroupEnding,
): Promise<void> {
	const channel = channelOf("group", groupId);
	await updateGroup(tx, groupId, { state: ending, wrappedSecret: null });
	await core.keyring.remove(tx, channel);
	await giveUpOn(core, tx, channel);
	for (const membership of await listMemberships(tx, groupId))
		await (ending === "left" ? bidFarewell : dropMembership)(
			core,
			tx,
			membership,
		);
	withdrawNotice(core, tx, invitationNoticeId(groupId));
}
