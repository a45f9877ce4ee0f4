import { FILL, lastAccepted } from "@/src/rules/groups";
import { clipRuns, type Run } from "@/src/rules/runs";
import type { PieceSet } from "@/src/rules/transfers";
import { sendFileOffer } from "@/src/services/attachments/outgoing";
import { type Attachment, findAttachment } from "@/src/stores/attachments";
import {
	type Forwardable,
	firstSequenceFrom,
	listForwardable,
} from "@/src/stores/group-messages";
import type { Seat } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { isGroupOpen } from "../standing";

/** What this phone has of the things that a member lacks. */
export interface Fill {
	messages: { author: Seat; rows: Forwardable[] }[];
	files: { author: Seat; file: Attachment; has: PieceSet }[];
}

/** The one place that decides which of an author's messages a member may be given. */
async function listMeantFor(
	db: Reader,
	asker: Seat,
	author: Seat,
	wanted: readonly Run[],
	limit: number,
): Promise<Forwardable[]> {
	const first = await firstSequenceFrom(db, author, asker.readsFrom);
	if (first === null) return [];
	// Only its author can tell that someone who is not on a message's list was verified after all.
	const reader = author.mine && asker.verified ? null : asker.mark;
	const clearance = { from: asker.readsFrom, reader };
	const rows: Forwardable[] = [];
	for (const run of clipRuns(wanted, [first, lastAccepted(author)]))
		rows.push(
			...(await listForwardable(
				db,
				author,
				run,
				clearance,
				limit - rows.length,
			)),
		);
	return rows;
}

export async function collectFill(
	core: Core,
	tx: Transaction,
	asker: Seat,
	seats: readonly Seat[],
): Promise<Fill> {
	const fill: Fill = { messages: [], files: [] };
	const byMark = new Map(seats.map((seat) => [seat.mark, seat]));
	let room = FILL.messages;
	for (const [mark, runs] of new Map(asker.lacking.messages)) {
		const author = byMark.get(mark);
		if (!author) continue;
		const rows = await listMeantFor(tx, asker, author, runs, room);
		if (rows.length > 0) fill.messages.push({ author, rows });
		room -= rows.length;
	}
	for (const [mark, sequence, has] of asker.lacking.files) {
		const author = byMark.get(mark);
		if (!author?.id || fill.files.length === FILL.files) continue;
		const file = await findAttachment(tx, asker.groupId, author.id, sequence);
		const [meant] = await listMeantFor(
			tx,
			asker,
			author,
			[[sequence, sequence]],
			1,
		);
		if (meant && (file?.mine || file?.status === "done"))
			fill.files.push({ author, file, has });
		else if (
			file?.mine &&
			file.failure === "withdrawn" &&
			(await isGroupOpen(core, tx, asker.groupId))
		)
			await sendFileOffer(core, tx, file, true);
	}
	return fill;
}

export function isEmpty({ messages, files }: Fill): boolean {
	return messages.length + files.length === 0;
}
