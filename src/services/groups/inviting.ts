import { hexToBytes } from "@noble/ciphers/utils.js";
import { KEY_BYTES } from "@/src/protocol/crypto";
import {
	encodeRoster,
	groupInvitationPayload,
} from "@/src/protocol/payloads/groups";
import {
	INVITATION_LIFETIME,
	MAX_GROUP_SIZE,
	rosterSince,
} from "@/src/rules/groups";
import { setTask } from "@/src/stores/group-tasks";
import { getGroupRow } from "@/src/stores/groups";
import type { Membership } from "@/src/stores/memberships";
import {
	listOthers,
	listSeats,
	type SeatKey,
	saveSeat,
} from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import { nextRevision } from "@/src/stores/updates";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "../core";
import { PATIENTLY, sendPayload, toContact } from "../sending";
import { requireRecognised } from "../standing";
import { invitationRef, openMembership } from "./membership";
import { sendRosters, stampRoster } from "./owning";
import { freshSeat, seatKeyOf } from "./roster";

/** Seconds by which a member's conversation clock may be ahead. Without it, a message written just before an invitation could count as after. */
const CLOCK_MARGIN = 2;

/** The owner's phone and the invitee's each count from the sending, so they agree on its end without meeting. */
export function setInvitationDeadline(
	tx: Transaction,
	{ groupId, mark }: SeatKey,
	sentAt: number,
): Promise<void> {
	const task = { groupId, kind: "end invitation", mark } as const;
	return setTask(tx, task, sentAt + INVITATION_LIFETIME, "REPLACE");
}

export async function invite(
	core: Core,
	tx: Transaction,
	groupId: string,
	contactIds: readonly string[],
): Promise<void> {
	const others = await listOthers(tx, groupId);
	const newIds = [...new Set(contactIds)].filter(
		(contactId) => !others.some(({ id }) => id === contactId),
	);
	if (newIds.length === 0) return;
	if (1 + others.length + newIds.length > MAX_GROUP_SIZE)
		throw new Refusal("groupFull", { limit: MAX_GROUP_SIZE });

	// Everyone is seated first, so that each invitation counts all the others.
	const position = await stampRoster(core, tx, groupId, CLOCK_MARGIN);
	const fresh = await freshSeat(core, tx, groupId, position);
	for (const contactId of newIds) {
		const { id, nickname } = await requireRecognised(core, tx, contactId);
		const key = seatKeyOf(core, groupId, id);
		await saveSeat(tx, key, {
			...fresh,
			id,
			nickname,
			position,
			state: "invited",
		});
		await setInvitationDeadline(tx, key, core.lifetime.now());
	}
	for (const contactId of newIds) {
		const secret = core.crypto.random(KEY_BYTES);
		const key = seatKeyOf(core, groupId, contactId);
		const id = await openMembership(core, tx, key, secret);
		await sendInvitation(core, tx, { id, ...key }, secret);
	}
	await sendRosters(core, tx, groupId, (membership) =>
		others.some(({ mark }) => mark === membership.mark),
	);
}

export async function sendInvitation(
	core: Core,
	tx: Transaction,
	{ id, groupId, mark }: Pick<Membership, "id" | "groupId" | "mark">,
	secret: Uint8Array,
): Promise<void> {
	const group = await getGroupRow(tx, groupId);
	const seats = await listSeats(tx, groupId);
	const invitee = seats.find((seat) => seat.mark === mark);
	if (!group || !invitee?.id) return;
	const invitation = groupInvitationPayload.make({
		revision: await nextRevision(tx, invitee.id, groupId),
		groupId: hexToBytes(groupId),
		title: group.title,
		secret,
		position: group.rosterAt,
		members: encodeRoster(rosterSince(seats, invitee.position)),
	});
	await sendPayload(core, tx, toContact(invitee.id), invitation, {
		...PATIENTLY,
		ref: invitationRef(id),
	});
}
