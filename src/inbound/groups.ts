// What a group's owner hears from its members.
import { concatBytes } from "@noble/ciphers/utils.js";
import { isClaimBy } from "@/src/protocol/group-proofs";
import type { PayloadType } from "@/src/protocol/payload";
import {
	groupJoinPayload,
	groupLeavePayload,
} from "@/src/protocol/payloads/groups";
import type { Phone } from "@/src/services";
import { dropMembership } from "@/src/services/groups/membership";
import { changeGroupKey, removeMember } from "@/src/services/groups/owning";
import { noteChanges } from "@/src/services/groups/roster";
import { deleteTask } from "@/src/stores/group-tasks";
import {
	getMembership,
	type Membership,
	updateMembership,
} from "@/src/stores/memberships";
import { getSeat, listSeats, type Seat, updateSeat } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import { groupMessageHandlers } from "./group-messages";
import { groupRosterHandlers } from "./group-rosters";
import { groupStatusHandlers } from "./group-status";
import { fromAnyone, type PayloadHandler } from "./handler";

function fromMember<Fields extends { proof: Uint8Array }>(
	type: PayloadType<Fields>,
	claimOf: (payload: Fields) => Uint8Array | number,
	handle: (
		phone: Phone,
		tx: Transaction,
		payload: Fields,
		from: { membership: Membership; seat: Seat },
	) => Promise<void>,
): PayloadHandler {
	return fromAnyone("membership", type, async (phone, tx, payload, from) => {
		const membership = await getMembership(tx, from.subject);
		if (!membership?.mark) return false;
		const { id, groupId, mark, expiresAt, wrappedHandover } = membership;
		// If both sides ended it at once, a receipt stops their resending. But a successor
		// who has left too must keep the channel until the group has come, to hand it on.
		if (expiresAt !== null)
			return type.code === groupLeavePayload.code && !wrappedHandover;

		const seat = await getSeat(tx, { groupId, mark });
		const claim = { claim: claimOf(payload), proof: payload.proof };
		// An owner who never learned this member's key cannot check a proof. Rosters pass such a join on to members who can.
		if (!seat || (seat.id && !isClaimBy(phone.crypto, id, claim, seat.id)))
			return false;
		await handle(phone, tx, payload, { membership, seat });
		// A receipt would tell a blocked member that this phone is near.
		return !seat.blocked;
	});
}

export const groupHandlers: PayloadHandler[] = [
	fromMember(
		groupJoinPayload,
		({ sealingKey }) => sealingKey,
		async (phone, tx, { sealingKey, proof }, { membership, seat }) => {
			if (membership.sealingKey || seat.blocked) return;
			const { groupId, mark } = seat;
			const before = await listSeats(tx, groupId);
			await updateMembership(tx, membership.id, {
				sealingKey,
				signedKey: concatBytes(sealingKey, proof),
				unchecked: seat.id ? 0 : 1,
			});
			await updateSeat(tx, seat, { state: "joined" });
			await deleteTask(tx, { groupId, kind: "end invitation", mark });
			await noteChanges(phone, tx, groupId, before);
			await changeGroupKey(
				phone,
				tx,
				groupId,
				(each) => each.sealingKey !== null,
			);
		},
	),

	fromMember(
		groupLeavePayload,
		({ lastSequence }) => lastSequence,
		async (phone, tx, { lastSequence }, { membership, seat }) => {
			const departure =
				seat.state === "joined" ? "memberLeft" : "inviteeDeclined";
			await dropMembership(phone, tx, membership);
			await removeMember(phone, tx, seat, departure, lastSequence);
		},
	),

	...groupRosterHandlers,
	...groupMessageHandlers,
	...groupStatusHandlers,
];
