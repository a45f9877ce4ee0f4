import { hexToBytes } from "@noble/ciphers/utils.js";
import { KEY_BYTES } from "@/src/protocol/crypto";
import {
	encodeRoster,
	groupRosterPayload,
	storedUncheckedJoins,
	type UncheckedJoins,
} from "@/src/protocol/payloads/groups";
import { tickClock, witnessPosition } from "@/src/rules/conversation-clock";
import { rosterSince } from "@/src/rules/groups";
import { endOfRuns } from "@/src/rules/runs";
import { addEvent } from "@/src/services/conversations/history";
import {
	getConversation,
	updateConversation,
} from "@/src/stores/conversations";
import { deleteTask } from "@/src/stores/group-tasks";
import { getGroupRow, updateGroup } from "@/src/stores/groups";
import { listMemberships, type Membership } from "@/src/stores/memberships";
import {
	forgetSilentLeavers,
	getSeat,
	listSeats,
	type Seat,
	type SeatKey,
	updateSeat,
} from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { refOf } from "../sending";
import { tallyOf } from "./gaps";
import { addGroupKey } from "./keys";
import { handoversOf, sendFarewell, sendOnMembership } from "./membership";
import { reviewGroup } from "./review";

/** Takes a position after every message and roster that this phone has seen. */
export async function takeRosterPosition(
	core: Core,
	tx: Transaction,
	groupId: string,
	margin = 0,
): Promise<number> {
	const now = core.lifetime.now();
	const rosterAt = (await getGroupRow(tx, groupId))?.rosterAt ?? 0;
	const clock = await getConversation(tx, groupId);
	const position =
		margin + Math.max(clock ? tickClock(clock, now).position : 0, rosterAt + 1);
	await updateGroup(tx, groupId, { rosterAt: position });
	return position;
}

/** Gives a change of members its position, and moves the conversation's clock there. */
export async function stampRoster(
	core: Core,
	tx: Transaction,
	groupId: string,
	margin = 0,
): Promise<number> {
	const position = await takeRosterPosition(core, tx, groupId, margin);
	const clock = await getConversation(tx, groupId);
	if (clock)
		await updateConversation(
			tx,
			groupId,
			witnessPosition(clock, position, core.lifetime.now()),
		);
	return position;
}

function uncheckedJoinsAmong(
	memberships: readonly Membership[],
): UncheckedJoins {
	return memberships.flatMap(
		({ id, mark, signedKey, unchecked }): UncheckedJoins =>
			unchecked && mark && signedKey
				? [[hexToBytes(id), hexToBytes(mark), signedKey]]
				: [],
	);
}

/** Sends the list of members to those chosen, with the group's key for those who have joined. */
export async function sendRosters(
	core: Core,
	tx: Transaction,
	groupId: string,
	isChosen: (membership: Membership) => boolean = () => true,
	stamp: typeof stampRoster = stampRoster,
): Promise<void> {
	const group = await getGroupRow(tx, groupId);
	const memberships = await listMemberships(tx, groupId);
	const chosen = memberships.filter(isChosen);
	if (!group?.wrappedSecret || chosen.length === 0) return;
	const secret = core.keyring.unwrap(group.wrappedSecret);
	const seats = await listSeats(tx, groupId);
	const position = await stamp(core, tx, groupId);
	const uncheckedJoins = uncheckedJoinsAmong(memberships);
	await updateGroup(tx, groupId, {
		uncheckedJoins: storedUncheckedJoins.encode({ uncheckedJoins }),
	});
	for (const { id, mark, sealingKey } of chosen) {
		const since = seats.find((seat) => seat.mark === mark)?.position ?? 0;
		const roster = groupRosterPayload.make({
			rank: group.rank,
			position,
			members: encodeRoster(rosterSince(seats, since)),
			handovers: handoversOf(group).filter(([at]) => at > since),
			sealedSecret: sealingKey && core.crypto.seal(secret, sealingKey),
			uncheckedJoins,
		});
		// A roster with a newer key does not replace this one, as messages may have been written under each.
		const ref = refOf("group roster", `${id}/${sealingKey ? group.rank : 0}`);
		await sendOnMembership(core, tx, id, roster, ref);
	}
}

/** Call after someone has joined or gone, so that a newcomer cannot read earlier packets, nor a leaver later ones. */
export async function changeGroupKey(
	core: Core,
	tx: Transaction,
	groupId: string,
	isTold?: (membership: Membership) => boolean,
): Promise<void> {
	const secret = core.crypto.random(KEY_BYTES);
	const rank = ((await getGroupRow(tx, groupId))?.rank ?? 0) + 1;
	await updateGroup(tx, groupId, {
		rank,
		wrappedSecret: core.keyring.wrap(secret),
	});
	await addGroupKey(core, tx, groupId, secret, rank);
	await sendRosters(core, tx, groupId, isTold);
}

export type Departure =
	| "memberLeft"
	| "memberRemoved"
	| "inviteeDeclined"
	| "inviteeRemoved"
	| "inviteeNotReached"
	| "inviteeSilent";

/**
 * Takes a member or invitee off the owner's list, and notes why in the chat. Their messages
 * still count up to the one that they named on leaving, or else the last that this phone has had.
 */
export async function removeMember(
	core: Core,
	tx: Transaction,
	seat: Seat,
	departure: Departure,
	named = 0,
): Promise<void> {
	const { groupId, mark, name } = seat;
	const { seen } = await tallyOf(tx, seat);
	await (name
		? addEvent(core, tx, groupId, departure, { name })
		: addEvent(core, tx, groupId, "someoneGone"));
	await updateSeat(tx, seat, {
		state: "gone",
		position: await stampRoster(core, tx, groupId),
		lastSequence:
			seat.state === "joined"
				? Math.max(named, endOfRuns(seen), seat.lastSequence)
				: seat.lastSequence,
	});
	await forgetSilentLeavers(tx, groupId);
	await deleteTask(tx, { groupId, kind: "end invitation", mark });
	await (seat.state === "joined" ? changeGroupKey : sendRosters)(
		core,
		tx,
		groupId,
	);
	await reviewGroup(core, tx, groupId);
}

/** Removes a member from a group that the user owns, or takes back their invitation, and tells them. */
export async function expel(
	core: Core,
	tx: Transaction,
	key: SeatKey,
	whyUninvited: Departure = "inviteeRemoved",
): Promise<void> {
	const seat = await getSeat(tx, key);
	const membership = (await listMemberships(tx, key.groupId)).find(
		({ mark }) => mark === key.mark,
	);
	if (!seat || !membership) return;
	await sendFarewell(core, tx, membership);
	const departure = seat.state === "joined" ? "memberRemoved" : whyUninvited;
	await removeMember(core, tx, seat, departure);
}
