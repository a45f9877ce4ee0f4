import { channelOf } from "@/src/protocol/channels";
import { proveClaim } from "@/src/protocol/group-proofs";
import type { Payload } from "@/src/protocol/payload";
import {
	groupHandoverPayload,
	groupLeavePayload,
	groupRemovalPayload,
	type Handover,
	membershipIdOf,
	storedHandovers,
} from "@/src/protocol/payloads/groups";
import { FAREWELL_LIFETIME } from "@/src/rules/groups";
import { getConversation } from "@/src/stores/conversations";
import { type GroupRow, getGroupRow } from "@/src/stores/groups";
import {
	deleteMembership,
	insertMembership,
	type Membership,
	updateMembership,
} from "@/src/stores/memberships";
import { countJoined } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { PATIENTLY, refOf, sendPayload } from "../sending";

export async function openMembership(
	core: Core,
	tx: Transaction,
	{ groupId, mark }: Pick<Membership, "groupId" | "mark">,
	secret: Uint8Array,
): Promise<string> {
	const id = membershipIdOf(core.crypto, groupId, secret);
	const role = mark === null ? "taker" : "maker";
	await insertMembership(tx, { id, groupId, mark, sealingKey: null });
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

export function invitationRef(membershipId: string): string {
	return refOf("group invitation", membershipId);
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
	await core.mesh.cancel(tx, { ref: invitationRef(id) });
}

export function handoversOf(group: GroupRow | undefined): Handover[] {
	const stored = group?.handovers && storedHandovers.decode(group.handovers);
	return stored?.handovers ?? [];
}

async function farewellOn(
	core: Core,
	db: Reader,
	{ id, groupId, mark, sealingKey, wrappedHandover }: Membership,
): Promise<Payload> {
	if (wrappedHandover) {
		const { code, signed } = groupHandoverPayload;
		return { code, signed, body: core.keyring.unwrap(wrappedHandover) };
	}
	if (mark === null) {
		const lastSequence = (await getConversation(db, groupId))?.sequence ?? 0;
		const proof = proveClaim(core.crypto, id, lastSequence, core.signing);
		return groupLeavePayload.make({ lastSequence, proof });
	}
	const group = await getGroupRow(db, groupId);
	// A former owner may still owe someone a farewell, and must not name the successor in it.
	const owns = group?.ownerId === core.me.get().id;
	// An invitee may be dropped from a group that goes on under a new owner.
	const goesOn = !sealingKey && (await countJoined(db, groupId)) > 1;
	return groupRemovalPayload.make({
		closed: owns && group.state !== "active" && !goesOn,
		handovers: handoversOf(group).slice(0, owns ? undefined : -1),
	});
}

/** Ends the membership and tells the other side. Its channel is kept until they have been told. */
export async function sendFarewell(
	core: Core,
	tx: Transaction,
	membership: Membership,
): Promise<void> {
	const { id, expiresAt } = membership;
	await updateMembership(tx, id, {
		expiresAt: expiresAt ?? core.lifetime.now() + FAREWELL_LIFETIME,
	});
	await core.mesh.cancel(tx, { channel: channelOf("membership", id) });
	await core.mesh.cancel(tx, { ref: invitationRef(id) });
	const farewell = await farewellOn(core, tx, membership);
	await sendOnMembership(core, tx, id, farewell, refOf("group farewell", id));
}
