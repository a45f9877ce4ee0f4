import { channelOf } from "@/src/protocol/channels";
import type { Payload } from "@/src/protocol/payload";
import {
	groupFarewellPayload,
	membershipIdOf,
} from "@/src/protocol/payloads/groups";
import { FAREWELL_LIFETIME } from "@/src/rules/groups";
import { getGroupRow } from "@/src/stores/groups";
import {
	deleteMembership,
	insertMembership,
	type Membership,
	updateMembership,
} from "@/src/stores/memberships";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { PATIENTLY, refOf, sendPayload } from "../sending";

/** Its revisions order the owner's rosters one way, and the member's nicknames the other. */
export const MEMBERSHIP_TOPIC = "membership";

export async function openMembership(
	core: Core,
	tx: Transaction,
	{ groupId, peerId }: Pick<Membership, "groupId" | "peerId">,
	secret: Uint8Array,
	role: "maker" | "taker",
): Promise<string> {
	const id = membershipIdOf(core.crypto, groupId, secret);
	await insertMembership(tx, { id, groupId, peerId });
	await core.keyring.add(tx, { kind: "membership", subject: id, secret, role });
	return id;
}

export function sendOnMembership(
	core: Core,
	tx: Transaction,
	membershipId: string,
	payload: Payload,
	ref: string,
): Promise<void> {
	return sendPayload(
		core,
		tx,
		{ kind: "channel", channel: channelOf("membership", membershipId) },
		payload,
		{ ...PATIENTLY, ref },
	);
}

/** Deletes the membership without telling the other side. */
export async function dropMembership(
	core: Core,
	tx: Transaction,
	{ id }: Membership,
): Promise<void> {
	const channel = channelOf("membership", id);
	await deleteMembership(tx, id);
	await core.keyring.remove(tx, channel);
	await core.mesh.cancel(tx, { channel });
	await core.mesh.cancel(tx, { ref: refOf("group invitation", id) });
}

/** Ends the membership and tells the other side. Its channel is kept until they have been told. */
export async function sendFarewell(
	core: Core,
	tx: Transaction,
	{ id, groupId, expiresAt }: Membership,
): Promise<void> {
	const closed = (await getGroupRow(tx, groupId))?.state === "left";
	await updateMembership(tx, id, {
		expiresAt: expiresAt ?? core.lifetime.now() + FAREWELL_LIFETIME,
	});
	await core.mesh.cancel(tx, { channel: channelOf("membership", id) });
	await core.mesh.cancel(tx, { ref: refOf("group invitation", id) });
	await sendOnMembership(
		core,
		tx,
		id,
		groupFarewellPayload.make({ closed }),
		refOf("group farewell", id),
	);
}
