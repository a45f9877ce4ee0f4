import { bytesToHex } from "@noble/ciphers/utils.js";
import {
	decodeRoster,
	groupInvitationPayload,
	groupPausePayload,
	membershipIdOf,
} from "@/src/protocol/payloads/groups";
import {
	hasEnded,
	isValidRoster,
	MAX_INVITATIONS_PER_CONTACT,
} from "@/src/rules/groups";
import type { Phone } from "@/src/services";
import {
	endGroup,
	invitationNoticeId,
	stopSendingTo,
} from "@/src/services/groups/belonging";
import { setInvitationDeadline } from "@/src/services/groups/inviting";
import { openMembership } from "@/src/services/groups/membership";
import { reportPause } from "@/src/services/groups/review";
import { applyRoster, seatKeyOf } from "@/src/services/groups/roster";
import { notify } from "@/src/services/notices";
import { ageOf, PATIENTLY } from "@/src/services/sending";
import { getConversation } from "@/src/stores/conversations";
import {
	type GroupRow,
	getGroupRow,
	listGroupInvitations,
	saveGroup,
	updateGroup,
} from "@/src/stores/groups";
import { getMembership } from "@/src/stores/memberships";
import { getSeat, listSeats, updateSeat } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision } from "@/src/stores/updates";
import { invitationNotice } from "@/src/text/groups";
import { fromContact, type PayloadHandler } from "./handler";

/** Call when the user is invited back to a group, so that the inviter cannot get the history that this phone kept. */
async function sealEarlierMembership(
	phone: Phone,
	tx: Transaction,
	group: GroupRow,
): Promise<void> {
	// A second invitation means that the owner removed the user, whether or not that news has come.
	if (!hasEnded(group.state)) await endGroup(phone, tx, group, "removed");
	await stopSendingTo(phone, tx, group.id);
	const reached = (await getConversation(tx, group.id))?.position;
	await updateGroup(tx, group.id, {
		newcomersFrom: reached === undefined ? 0 : reached + 1,
	});
	for (const seat of await listSeats(tx, group.id))
		await updateSeat(
			tx,
			seat,
			seat.mine ? { state: "invited" } : { firstForUs: null, gapLines: [] },
		);
}

export const groupInvitationHandlers: PayloadHandler[] = [
	fromContact(
		groupInvitationPayload,
		async (phone, tx, invitation, { contact: owner, arrival }) => {
			const { revision, title, secret, position } = invitation;
			const id = bytesToHex(invitation.groupId);
			const entries = decodeRoster(invitation.members);
			const ownSeat = seatKeyOf(phone, id);
			const ownerMark = seatKeyOf(phone, id, owner.id).mark;
			if (!isValidRoster(entries, ownerMark, ownSeat.mark)) return false;
			if (await getMembership(tx, membershipIdOf(phone.crypto, id, secret)))
				return true;

			const earlier = await getGroupRow(tx, id);
			const isAnothers =
				earlier && !hasEnded(earlier.state) && earlier.ownerId !== owner.id;
			const waiting = (await listGroupInvitations(tx)).filter(
				(group) => group.ownerId === owner.id && group.id !== id,
			);
			if (isAnothers || waiting.length >= MAX_INVITATIONS_PER_CONTACT)
				return false;
			if (!(await hearRevision(tx, owner.id, id, revision))) return true;

			if (earlier) await sealEarlierMembership(phone, tx, earlier);
			await saveGroup(tx, { id, ownerId: owner.id, title, state: "invited" });
			await applyRoster(phone, tx, id, { entries, position });
			await openMembership(phone, tx, { groupId: id, mark: null }, secret);
			const sentAt = phone.lifetime.now() - ageOf(arrival, PATIENTLY.lifetime);
			await setInvitationDeadline(tx, ownSeat, sentAt);
			await reportPause(phone, tx, id);
			notify(phone, tx, {
				id: invitationNoticeId(id),
				kind: "message",
				...invitationNotice(owner.name, title),
				route: `/group/${id}`,
				avatar: owner.avatar,
			});
			return true;
		},
	),

	fromContact(groupPausePayload, async (phone, tx, report, { contact }) => {
		const groupId = bytesToHex(report.groupId);
		const seat = await getSeat(tx, seatKeyOf(phone, groupId, contact.id));
		if (!seat || seat.state === "gone" || report.revision <= seat.pauseRevision)
			return true;
		await updateSeat(tx, seat, {
			pauseRevision: report.revision,
			mustVerify: report.unverified.map((mark) => bytesToHex(mark)),
		});
		return true;
	}),
];
