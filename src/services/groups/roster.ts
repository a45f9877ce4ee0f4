import { memberMark } from "@/src/protocol/group-marks";
import type { RosterEntry } from "@/src/rules/groups";
import { addEvent } from "@/src/services/conversations/history";
import { type Contact, listContacts } from "@/src/stores/contacts";
import { getConversation } from "@/src/stores/conversations";
import { firstSequenceFrom, updateEvent } from "@/src/stores/group-messages";
import { getGroupRow, updateGroup } from "@/src/stores/groups";
import {
	forgetSilentLeavers,
	listSeats,
	type Seat,
	type SeatChange,
	type SeatKey,
	saveSeat,
	updateSeat,
} from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { encodeEvent } from "@/src/text/events";
import type { Core } from "../core";

type Named = Pick<Contact, "id" | "nickname">;

export function seatKeyOf(
	core: Core,
	groupId: string,
	personId: string = core.me.get().id,
): SeatKey {
	return { groupId, mark: memberMark(core.crypto, groupId, personId) };
}

/** What a seat starts with when its person is invited, also if they were a member before. */
export async function freshSeat(
	core: Core,
	db: Reader,
	groupId: string,
	readsFrom: number,
): Promise<SeatChange> {
	const written = (await getConversation(db, groupId))?.sequence ?? 0;
	const firstForThem =
		(await firstSequenceFrom(db, seatKeyOf(core, groupId), readsFrom)) ??
		written + 1;
	const lacking = { messages: [], files: [] };
	return { readsFrom, firstForThem, lacking, mustVerify: [] };
}

async function knownPeopleByMark(
	core: Core,
	db: Reader,
	groupId: string,
): Promise<Map<string, Named>> {
	return new Map(
		[core.me.get(), ...(await listContacts(db))].map(({ id, nickname }) => [
			seatKeyOf(core, groupId, id).mark,
			{ id, nickname },
		]),
	);
}

/** Makes the seats match the owner's list, as it stood at `position`. */
export async function applyRoster(
	core: Core,
	tx: Transaction,
	groupId: string,
	{ entries, position }: { entries: RosterEntry[]; position: number },
): Promise<void> {
	const seats = await listSeats(tx, groupId);
	const before = new Map(seats.map((seat) => [seat.mark, seat]));
	const newcomersFrom = (await getGroupRow(tx, groupId))?.newcomersFrom ?? 0;
	const known = entries.every(({ mark }) => before.has(mark))
		? null
		: await knownPeopleByMark(core, tx, groupId);

	for (const { mark, ...entry } of entries) {
		const was = before.get(mark);
		const isFresh =
			entry.state !== "gone" &&
			(was?.state === "gone" || was?.position !== entry.position);
		const readsFrom = Math.max(entry.position, newcomersFrom);
		// The user's own acceptance counts here before the owner has heard it.
		const state = was?.mine && was.state === "joined" ? was.state : entry.state;
		await saveSeat(
			tx,
			{ groupId, mark },
			{
				...(!was && known?.get(mark)),
				...(isFresh && (await freshSeat(core, tx, groupId, readsFrom))),
				...entry,
				state,
			},
		);
	}
	for (const seat of seats)
		if (!entries.some(({ mark }) => mark === seat.mark))
			await updateSeat(tx, seat, { state: "gone", lastSequence: 0 });
	await forgetSilentLeavers(tx, groupId);
	await updateGroup(tx, groupId, {
		rosterAt: position,
		newcomersFrom: Math.max(newcomersFrom, position + 1),
	});
}

/** Writes in the chat who has gone or joined since `before`. */
export async function noteChanges(
	core: Core,
	tx: Transaction,
	groupId: string,
	before: Seat[],
): Promise<void> {
	const after = await listSeats(tx, groupId);
	const joinedOnlyIn = (these: Seat[], those: Seat[]): Seat[] =>
		these.filter(
			(seat) =>
				seat.state === "joined" &&
				those.find(({ mark }) => mark === seat.mark)?.state !== "joined",
		);
	for (const { name } of joinedOnlyIn(before, after))
		await (name
			? addEvent(core, tx, groupId, "memberGone", { name })
			: addEvent(core, tx, groupId, "someoneGone"));
	for (const seat of joinedOnlyIn(after, before))
		if (seat.name)
			await addEvent(core, tx, groupId, "memberJoined", { name: seat.name });
		else
			await updateSeat(tx, seat, {
				joinLineId: await addEvent(core, tx, groupId, "someoneJoined"),
			});
}

/** Records whose seat it is, and puts their name in the line that said that someone joined. */
export async function nameSeat(
	tx: Transaction,
	seat: Seat,
	{ id, nickname }: Named,
): Promise<void> {
	await updateSeat(tx, seat, { id, nickname });
	if (!seat.joinLineId || nickname === "") return;
	const body = encodeEvent("memberJoined", { name: nickname });
	await updateEvent(tx, seat.joinLineId, { body });
	await updateSeat(tx, seat, { joinLineId: null });
}
