import { hexToBytes } from "@noble/ciphers/utils.js";
import { TokenBucket } from "@/src/lib/token-bucket";
import { KEY_BYTES } from "@/src/protocol/crypto";
import {
	groupInvitationPayload,
	groupRosterPayload,
	memberMark,
} from "@/src/protocol/payloads/groups";
import { tickClock } from "@/src/rules/conversation-clock";
import { MAX_GROUP_SIZE, RENAME_RATE, rosterName } from "@/src/rules/groups";
import { addEvent } from "@/src/services/conversations/history";
import { getConversation } from "@/src/stores/conversations";
import { getGroupRow, updateGroup } from "@/src/stores/groups";
import { deleteMember, listMembers, saveMember } from "@/src/stores/members";
import {
	listMemberships,
	type Membership,
	updateMembership,
} from "@/src/stores/memberships";
import type { Transaction } from "@/src/stores/transaction";
import { nextRevision } from "@/src/stores/updates";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "../core";
import { PATIENTLY, refOf, sendPayload, toContact } from "../sending";
import { requireRecognised } from "../standing";
import { addGroupKey } from "./belonging";
import {
	MEMBERSHIP_TOPIC,
	openMembership,
	sendOnMembership,
} from "./membership";

export async function invite(
	core: Core,
	tx: Transaction,
	groupId: string,
	contactId: string,
): Promise<void> {
	const row = await getGroupRow(tx, groupId);
	const everyone = await listMembers(tx, groupId);
	if (!row || everyone.some(({ id }) => id === contactId)) return;
	if (everyone.length >= MAX_GROUP_SIZE)
		throw new Refusal("groupFull", { limit: MAX_GROUP_SIZE });
	await saveMember(
		tx,
		groupId,
		await requireRecognised(core, tx, contactId),
		true,
	);
	const secret = core.crypto.random(KEY_BYTES);
	const id = await openMembership(
		core,
		tx,
		{ groupId, peerId: contactId },
		secret,
		"maker",
	);
	await sendInvitation(core, tx, { id, groupId, peerId: contactId }, secret);
}

export async function sendInvitation(
	core: Core,
	tx: Transaction,
	membership: Pick<Membership, "id" | "groupId" | "peerId">,
	secret: Uint8Array,
): Promise<void> {
	const { groupId, peerId: contactId } = membership;
	const row = await getGroupRow(tx, groupId);
	if (!row) return;
	const invitation = groupInvitationPayload.make({
		...row,
		secret,
		revision: await nextRevision(tx, contactId, groupId),
		marks: (await listMembers(tx, groupId))
			.filter(({ mine, invited }) => !mine && !invited)
			.map(({ id }) => memberMark(core.crypto, secret, id)),
	});
	await sendPayload(core, tx, toContact(contactId), invitation, {
		...PATIENTLY,
		ref: refOf("group invitation", membership.id),
	});
}

/** Sends the member list and the group's key to every member who has joined, or just to `only`. */
export async function sendRosters(
	core: Core,
	tx: Transaction,
	groupId: string,
	only?: Membership,
): Promise<void> {
	const row = await getGroupRow(tx, groupId);
	const conversation = await getConversation(tx, groupId);
	if (!row?.wrappedSecret || !conversation) return;
	const secret = core.keyring.unwrap(row.wrappedSecret);
	const members = (await listMembers(tx, groupId))
		.filter(({ invited }) => !invited)
		.map((member): [Uint8Array, string] => [
			hexToBytes(member.id),
			rosterName(member.nickname),
		]);
	for (const membership of only ? [only] : await listMemberships(tx, groupId)) {
		const { id, sealingKey } = membership;
		const sealedSecret = sealingKey && core.crypto.seal(secret, sealingKey);
		if (!sealedSecret) continue;
		// The reference includes the key's rank, so a newer roster does not replace
		// this one: the member needs every key to read every message.
		await sendOnMembership(
			core,
			tx,
			id,
			groupRosterPayload.make({
				revision: await nextRevision(tx, id, MEMBERSHIP_TOPIC),
				rank: row.rank,
				sealedSecret,
				members,
				position: tickClock(conversation, core.lifetime.now()).position,
			}),
			refOf("group roster", `${id}/${row.rank}`),
		);
	}
}

/** False if the member has changed their nickname too often. Their phone will send it again later. */
export async function allowRename(
	core: Core,
	tx: Transaction,
	{ id, renamesClearAt }: Membership,
): Promise<boolean> {
	const clock = { monotonic: core.lifetime.now };
	const bucket = new TokenBucket(clock, RENAME_RATE, renamesClearAt);
	if (!bucket.take()) return false;
	await updateMembership(tx, id, { renamesClearAt: bucket.fullAt() });
	return true;
}

/** Call after each change of members, so that a newcomer cannot read earlier messages, nor a leaver later ones. */
export async function changeGroupKey(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const secret = core.crypto.random(KEY_BYTES);
	const rank = ((await getGroupRow(tx, groupId))?.rank ?? 0) + 1;
	await updateGroup(tx, groupId, {
		rank,
		wrappedSecret: core.keyring.wrap(secret),
	});
	await addGroupKey(core, tx, groupId, secret, rank);
	await sendRosters(core, tx, groupId);
}

type Departure =
	| "memberLeft"
	| "memberRemoved"
	| "inviteeDeclined"
	| "inviteeRemoved"
	| "inviteeNotReached";

/** Takes a member or invitee off the owner's list, and notes why in the chat. */
export async function removeMember(
	core: Core,
	tx: Transaction,
	{ groupId, peerId }: Membership,
	departure: Departure,
): Promise<void> {
	const member = (await listMembers(tx, groupId)).find(
		({ id }) => id === peerId,
	);
	if (!member) return;
	await deleteMember(tx, groupId, peerId);
	await addEvent(core, tx, groupId, departure, { name: member.name });
	if (!member.invited) await changeGroupKey(core, tx, groupId);
}
