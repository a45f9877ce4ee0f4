import { channelOf } from "@/src/protocol/channels";
import { OLD_GROUP_KEY_LIFETIME } from "@/src/rules/groups";
import { scheduleStatus } from "@/src/services/conversations/group-status";
import {
	deleteKeysBelow,
	listKeysOf,
	retireKeysBelow,
} from "@/src/stores/channel-keys";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { isGroupOpen } from "../standing";

// Every arriving packet is tried against every key, so an owner cannot be allowed to pile them up.
const MAX_KEYS_PER_GROUP = 48;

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
	const retiredAt = core.lifetime.now() + OLD_GROUP_KEY_LIFETIME;
	await retireKeysBelow(tx, channel, newest, retiredAt);
	// A newcomer cannot read the status that went out under an earlier key.
	if (rank === newest) await scheduleStatus(core, tx, groupId, "promptly");
}

/** Takes the keys out of use if the group has paused. If it has resumed, asks for what was missed. */
export async function refreshGroupKeys(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const channel = channelOf("group", groupId);
	const wasOpen = core.keyring.liveKeysOf(channel).length > 0;
	await core.keyring.refresh(tx, channel);
	if (!wasOpen && (await isGroupOpen(core, tx, groupId)))
		await scheduleStatus(core, tx, groupId, "promptly");
}
