// What a member or invitee hears from the group's owner.

import { followHandovers } from "@/src/protocol/group-proofs";
import type { PayloadFields, PayloadType } from "@/src/protocol/payload";
import {
	decodeRoster,
	groupHandoverPayload,
	groupRemovalPayload,
	groupRosterPayload,
	type Handover,
	storedHandovers,
	storedUncheckedJoins,
} from "@/src/protocol/payloads/groups";
import {
	reachablePosition,
	witnessPosition,
} from "@/src/rules/conversation-clock";
import { hasEnded, isValidRoster } from "@/src/rules/groups";
import type { Phone } from "@/src/services";
import { addEvent } from "@/src/services/conversations/history";
import { endGroup } from "@/src/services/groups/belonging";
import { adoptMemberships, handOver } from "@/src/services/groups/handover";
import { leaveIfInfiltrated } from "@/src/services/groups/impostors";
import { addGroupKey } from "@/src/services/groups/keys";
import { dropMembership } from "@/src/services/groups/membership";
import { changeGroupKey } from "@/src/services/groups/owning";
import { reviewGroup } from "@/src/services/groups/review";
import {
	applyRoster,
	noteChanges,
	seatKeyOf,
} from "@/src/services/groups/roster";
import { ageOf, PATIENTLY } from "@/src/services/sending";
import { isNormalMode, recognisedContact } from "@/src/services/standing";
import { isBlocked } from "@/src/stores/blocks";
import {
	getConversation,
	updateConversation,
} from "@/src/stores/conversations";
import { type GroupRow, getGroupRow, updateGroup } from "@/src/stores/groups";
import { getMembership, type Membership } from "@/src/stores/memberships";
import { getSeat, listSeats } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { fromAuthor, type PayloadHandler } from "./handler";

interface FromOwner {
	membership: Membership;
	group: GroupRow;
	ownerId: string;
	sentAt: number;
}

type Roster = Omit<
	PayloadFields<typeof groupRosterPayload>,
	"sealedSecret" | "uncheckedJoins"
>;

/** Whether this person owns the group after the handovers that this phone had not heard of. */
async function isOwnerAfter(
	phone: Phone,
	db: Reader,
	group: GroupRow,
	handovers: readonly Handover[],
	personId: string,
): Promise<boolean> {
	const seats = await listSeats(db, group.id);
	const owner = followHandovers(
		phone.crypto,
		group,
		handovers.filter(([position]) => position > group.rosterAt),
		(mark) => seats.find((seat) => seat.mark === mark)?.id,
	);
	return owner === seatKeyOf(phone, group.id, personId).mark;
}

/** A receipt tells the owner that this phone is near, so it goes only to one who may know that. */
async function mayConfirm(
	phone: Phone,
	db: Reader,
	{ group, ownerId }: FromOwner,
): Promise<boolean> {
	return isNormalMode(phone) && group.state !== "invited"
		? !(await isBlocked(db, ownerId))
		: (await recognisedContact(phone, db, ownerId)) !== null;
}

function fromOwner<Fields>(
	type: PayloadType<Fields>,
	/** The changes of owner that made the payload's author the owner. */
	handoversIn: (payload: Fields) => readonly Handover[],
	handle: (
		phone: Phone,
		tx: Transaction,
		payload: Fields,
		from: FromOwner,
	) => Promise<boolean>,
): PayloadHandler {
	return fromAuthor(
		"membership",
		type,
		async (phone, tx, payload, admitted) => {
			const { subject, authorId: ownerId, arrival } = admitted;
			const membership = await getMembership(tx, subject);
			const group = membership && (await getGroupRow(tx, membership.groupId));
			if (!group || membership.mark !== null) return false;
			if (
				!(await isOwnerAfter(phone, tx, group, handoversIn(payload), ownerId))
			)
				return false;
			const sentAt = phone.lifetime.now() - ageOf(arrival, PATIENTLY.lifetime);
			const from = { membership, group, ownerId, sentAt };
			return (
				(await handle(phone, tx, payload, from)) && mayConfirm(phone, tx, from)
			);
		},
	);
}

function fitsGroup(
	phone: Phone,
	{ members }: Roster,
	{ group, ownerId }: FromOwner,
): boolean {
	return isValidRoster(
		decodeRoster(members),
		seatKeyOf(phone, group.id, ownerId).mark,
		seatKeyOf(phone, group.id).mark,
	);
}

/** Takes on the owner's list of members and clock, and notes in the chat what has changed. */
async function takeRoster(
	phone: Phone,
	tx: Transaction,
	{ rank, position, members }: Roster,
	{ group, ownerId, sentAt }: FromOwner,
): Promise<void> {
	const { id } = group;
	const clock = await getConversation(tx, id);
	if (clock) {
		const reached = reachablePosition(clock, position);
		await updateConversation(tx, id, witnessPosition(clock, reached, sentAt));
	}
	const before = await listSeats(tx, id);
	await applyRoster(phone, tx, id, {
		entries: decodeRoster(members),
		position,
	});
	await updateGroup(tx, id, { rank, ownerId });
	if (group.state !== "active") return;
	await noteChanges(phone, tx, id, before);
	if (ownerId === group.ownerId) return;
	const owner = await getSeat(tx, seatKeyOf(phone, id, ownerId));
	if (owner?.mine) await addEvent(phone, tx, id, "becameOwner");
	else if (owner?.name)
		await addEvent(phone, tx, id, "ownerChanged", { name: owner.name });
}

function openGroupKey(
	{ crypto, keyring, sealing }: Phone,
	{ wrappedSecret }: GroupRow,
	sealedSecret: Uint8Array | null,
): Uint8Array | null {
	if (!sealedSecret || !wrappedSecret) return null;
	const sealingKeys = crypto.sealingKeys(keyring.unwrap(wrappedSecret));
	// An owner who was handed the group seals to the identity key. See `sealingKeyFor`.
	return (
		crypto.unseal(sealedSecret, sealingKeys) ??
		crypto.unseal(sealedSecret, sealing)
	);
}

export const groupRosterHandlers: PayloadHandler[] = [
	fromOwner(
		groupRosterPayload,
		({ handovers }) => handovers,
		async (phone, tx, roster, from) => {
			const { group, membership, ownerId } = from;
			const { rank, position, sealedSecret } = roster;
			const secret = openGroupKey(phone, group, sealedSecret);
			if (membership.expiresAt !== null || !fitsGroup(phone, roster, from))
				return false;
			if (sealedSecret && !secret) return false;

			// A member's list must always be that of their newest key, or they would write to people whom they cannot see.
			// So a new owner's list needs a higher rank, as the old owner has the present key.
			const hasSameKey = rank === group.rank && ownerId === group.ownerId;
			const isNewest =
				(hasSameKey ? position > group.rosterAt : rank > group.rank) &&
				(secret !== null || group.state !== "active");
			if (isNewest) {
				await takeRoster(phone, tx, roster, from);
				await updateGroup(tx, group.id, {
					uncheckedJoins: storedUncheckedJoins.encode(roster),
				});
			}
			if (await isBlocked(tx, ownerId)) {
				await endGroup(phone, tx, group, "ownerBlocked");
				return true;
			}
			if (secret && (isNewest || group.state === "active")) {
				await updateGroup(tx, group.id, { state: "active" });
				await addGroupKey(phone, tx, group.id, secret, rank);
			}
			await leaveIfInfiltrated(phone, tx, group.id);
			await reviewGroup(phone, tx, group.id);
			return true;
		},
	),

	fromOwner(
		groupRemovalPayload,
		({ handovers }) => handovers,
		async (phone, tx, { closed }, { group, membership }) => {
			if (membership.expiresAt === null)
				await endGroup(phone, tx, group, closed ? "ownerLeft" : "removed");
			return true;
		},
	),

	fromOwner(
		groupHandoverPayload,
		({ handovers }) => handovers.slice(0, -1),
		async (phone, tx, handover, fromLeaver) => {
			const { handovers, memberships } = handover;
			const from = { ...fromLeaver, ownerId: phone.me.get().id };
			const { group, membership, ownerId } = from;
			const isCurrent = hasEnded(group.state) || membership.expiresAt === null;
			if (
				!isCurrent ||
				group.state === "invited" ||
				!fitsGroup(phone, handover, from) ||
				!(await isOwnerAfter(phone, tx, group, handovers, ownerId))
			)
				return false;

			await dropMembership(phone, tx, membership);
			// With a lower rank, a key that the leaver has would stay in use.
			const rank = Math.max(handover.rank, group.rank);
			await takeRoster(phone, tx, { ...handover, rank }, from);
			const stored = storedHandovers.encode({ handovers });
			await updateGroup(tx, group.id, { handovers: stored });
			await adoptMemberships(phone, tx, group.id, memberships);
			// The user has left too, so the group goes straight on to the next member.
			if (hasEnded(group.state)) {
				await handOver(phone, tx, {
					...group,
					rank,
					handovers: stored,
				});
				return true;
			}
			await updateGroup(tx, group.id, { state: "active" });
			await changeGroupKey(phone, tx, group.id);
			await reviewGroup(phone, tx, group.id);
			return true;
		},
	),
];
