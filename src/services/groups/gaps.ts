import { lastAccepted, STATUS } from "@/src/rules/groups";
import { endOfRuns, type Run, runsOf, subtractRuns } from "@/src/rules/runs";
import { addEvent } from "@/src/services/conversations/history";
import type { Conversation } from "@/src/stores/conversations";
import {
	findMessageAfter,
	listOwnKept,
	updateEvent,
} from "@/src/stores/group-messages";
import { deleteRow } from "@/src/stores/rows";
import { listSeats, type Seat, updateSeat } from "@/src/stores/seats";
import { listNewestRuns } from "@/src/stores/seen-runs";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { listensTo } from "../standing";

/** Only this many of the user's newest messages are checked for having been dropped. */
const DROPS_CHECKED = 1000;

interface Tally {
	seen: Run[];
	/** Messages known to exist that have not come. Until the author says which was the first for the user, some may predate them. */
	missing: Run[];
}

/** Which of one author's messages this phone has had. `rumoured` is a sequence number that only others vouch for. */
export async function tallyOf(
	db: Reader,
	seat: Seat,
	rumoured = 0,
): Promise<Tally> {
	const { groupId, id, firstForUs, written, lastSequence } = seat;
	const seen = await listNewestRuns(db, groupId, id ?? "", STATUS.runs);
	const listedFrom = seen.length < STATUS.runs ? 1 : (seen[0]?.[0] ?? 1);
	const newest = Math.max(endOfRuns(seen), written, lastSequence, rumoured);
	const expected: Run = [
		Math.max(listedFrom, firstForUs ?? 1),
		Math.min(newest, lastAccepted(seat)),
	];
	return { seen, missing: subtractRuns([expected], seen) };
}

/** The user's messages that they deleted or cancelled before any member confirmed them. */
export async function listDropped(
	db: Reader,
	{ id, sequence }: Conversation,
	others: readonly Seat[],
): Promise<Run[]> {
	const unconfirmed = subtractRuns(
		[[Math.max(1, sequence - DROPS_CHECKED), sequence]],
		others.flatMap(({ confirmed }) => confirmed),
	);
	const kept = runsOf(await listOwnKept(db, id, unconfirmed));
	return subtractRuns(unconfirmed, kept).slice(-STATUS.runs);
}

async function addGapLine(
	core: Core,
	tx: Transaction,
	seat: Seat,
	[first, last]: Run,
): Promise<string> {
	const id = await addEvent(core, tx, seat.groupId, "messagesMissing", {
		name: seat.name,
		count: last - first + 1,
	});
	const next = await findMessageAfter(tx, seat, last);
	if (id && next) await updateEvent(tx, id, { ...next, sequence: first });
	return id ?? "";
}

/** Gives each gap a line in the chat, and takes away the lines of those that were filled. */
export async function showGaps(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	for (const seat of await listSeats(tx, groupId)) {
		if (seat.firstForUs === null || !listensTo(core, seat)) continue;
		const gapLines: Seat["gapLines"] = [];
		const { missing } = await tallyOf(tx, seat);
		// A dropped message gets no line, but is still asked for, as some member may have it.
		for (const gap of subtractRuns(missing, seat.dropped))
			gapLines.push(
				seat.gapLines.find(
					([from, to]) => from === gap[0] && to === gap[1],
				) ?? [...gap, await addGapLine(core, tx, seat, gap)],
			);
		for (const line of seat.gapLines)
			if (!gapLines.includes(line)) await deleteRow(tx, "messages", line[2]);
		if (gapLines.length + seat.gapLines.length > 0)
			await updateSeat(tx, seat, { gapLines });
	}
}
