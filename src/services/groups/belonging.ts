import { channelOf } from "@/src/protocol/channels";
import { proveClaim } from "@/src/protocol/group-proofs";
import { groupJoinPayload } from "@/src/protocol/payloads/groups";
import type { GroupEnding } from "@/src/rules/groups";
import { messageRef } from "@/src/services/conversations/channel";
import { addEvent } from "@/src/services/conversations/history";
import { listUnfinished } from "@/src/stores/attachments";
import { retireKeysBelow } from "@/src/stores/channel-keys";
import { deleteAwaitedIn } from "@/src/stores/group-receipts";
import { type GroupRow, getGroupRow, updateGroup } from "@/src/stores/groups";
import { listMemberships, type Membership } from "@/src/stores/memberships";
import { listQueuedIn } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { withdrawNotice } from "../notices";
import { PATIENTLY, refOf } from "../sending";
import { endTransfer } from "../transfers/outcome";
import { closeFillChannels } from "./fill-channels";
import { handOver } from "./handover";
import { dropMembership, sendFarewell, sendOnMembership } from "./membership";

export function invitationNoticeId(groupId: string): string {
	return `invitation-${groupId}`;
}

export async function sendJoin(
	core: Core,
	tx: Transaction,
	{ id, groupId }: Membership,
): Promise<void> {
	const { crypto, keyring, signing } = core;
	const group = await getGroupRow(tx, groupId);
	if (group?.state !== "joining" || !group.wrappedSecret) return;
	const sealingKey = crypto.sealingKeys(
		keyring.unwrap(group.wrappedSecret),
	).publicKey;
	const proof = proveClaim(crypto, id, sealingKey, signing);
	const join = groupJoinPayload.make({ sealingKey, proof });
	await sendOnMembership(core, tx, id, join, refOf("group join", id));
}

/** Erases the group's keys, and fails the user's messages that no other phone has taken. */
export async function stopSendingTo(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const channel = channelOf("group", groupId);
	await core.keyring.remove(tx, channel);
	await core.mesh.cancel(tx, { channel });
	for (const { id } of await listQueuedIn(tx, groupId))
		await core.hooks.progress.run(tx, messageRef(id), "expired");
}

/** Ends the group on this phone, and keeps its history. The owner is told, unless it was their doing. */
export async function endGroup(
	core: Core,
	tx: Transaction,
	group: GroupRow,
	ending: GroupEnding,
): Promise<void> {
	const { id } = group;
	await updateGroup(tx, id, { state: ending, wrappedSecret: null });
	await addEvent(core, tx, id, "groupEnded", { ending });
	// What the user wrote before leaving still goes out, so the keys stay for that.
	if (ending === "left") {
		const until = core.lifetime.now() + PATIENTLY.lifetime;
		await retireKeysBelow(tx, channelOf("group", id), group.rank + 1, until);
	} else await stopSendingTo(core, tx, id);
	await deleteAwaitedIn(tx, id);
	await closeFillChannels(core, tx, id);
	for (const { mine, failure, transferId } of await listUnfinished(tx, id))
		if (!mine && !failure) await endTransfer(core, tx, transferId, "expired");

	const byOwner = ending === "removed" || ending === "ownerLeft";
	if (group.ownerId === core.me.get().id) await handOver(core, tx, group);
	else
		for (const membership of await listMemberships(tx, id))
			await (byOwner ? dropMembership : sendFarewell)(core, tx, membership);
	withdrawNotice(core, tx, invitationNoticeId(id));
}
