import { hexToBytes } from "@noble/ciphers/utils.js";
import { SECOND } from "@/src/lib/durations";
import { shortMark } from "@/src/protocol/group-marks";
import type { Payload } from "@/src/protocol/payload";
import {
	forwardedMessagesPayload,
	forwardedPiecePayload,
	groupFillPayload,
} from "@/src/protocol/payloads/group-sync";
import { MAX_WAITED_SECONDS } from "@/src/protocol/payloads/messages";
import { FILL, lastAccepted, STATUS } from "@/src/rules/groups";
import { clipRuns, type Run, runsOf, subtractRuns } from "@/src/rules/runs";
import type { PieceSet } from "@/src/rules/transfers";
import { sendFileOffer } from "@/src/services/attachments/outgoing";
import { sendToConversation } from "@/src/services/conversations/channel";
import { type Attachment, findAttachment } from "@/src/stores/attachments";
import {
	type Forwardable,
	firstSequenceFrom,
	listForwardable,
} from "@/src/stores/group-messages";
import { scheduleTask } from "@/src/stores/group-tasks";
import { outboxRows } from "@/src/stores/mesh/outbox";
import { takeQuota } from "@/src/stores/quotas";
import {
	type Lacking,
	listSeats,
	type Seat,
	updateSeat,
} from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Core } from "../core";
import { PATIENTLY, refOf, sendPayload } from "../sending";
import { mayFillWith } from "../standing";
import { readPieces } from "../transfers/sending";
import { openFillChannel, ownFillSecret } from "./fill-channels";

/** Small, so that one batch does not hold up a link's other texts. */
const BATCH_BYTES = 2000;

/** What this phone has of the things that a member lacks. */
interface Fill {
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

async function collectFill(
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
		else if (file?.mine && file.failure === "withdrawn")
			await sendFileOffer(core, tx, file, true);
	}
	return fill;
}

function inBatches(rows: readonly Forwardable[]): Forwardable[][] {
	const batches: Forwardable[][] = [];
	let room = 0;
	for (const row of rows) {
		if (row.envelope.length > room) {
			batches.push([]);
			room = BATCH_BYTES;
		}
		batches.at(-1)?.push(row);
		room -= row.envelope.length;
	}
	return batches;
}

function batchPayload(
	core: Core,
	author: Seat,
	batch: readonly Forwardable[],
): Payload {
	const now = core.lifetime.now();
	const hasRoom = batch.every(({ envelope }) => envelope.length <= BATCH_BYTES);
	const nickname = author.mine ? core.me.get().nickname : author.nickname;
	return forwardedMessagesPayload.make({
		nickname: hasRoom && nickname !== "" ? nickname : null,
		messages: batch.map(({ envelope, writtenAt }) => [
			envelope,
			Math.min(Math.floor((now - writtenAt) / SECOND), MAX_WAITED_SECONDS),
		]),
	});
}

async function sendFill(
	core: Core,
	tx: Transaction,
	channel: string,
	{ messages, files }: Fill,
): Promise<void> {
	async function sendOnce(
		name: string,
		payload: Payload,
		priority: Priority,
	): Promise<void> {
		const ref = `${channel}/${name}`;
		if ((await outboxRows(tx, "ref", ref)).length > 0) return;
		const delivery = { ...PATIENTLY, priority, ref };
		await sendPayload(
			core,
			tx,
			{ kind: "channel", channel },
			payload,
			delivery,
		);
	}

	for (const { author, rows } of messages)
		for (const batch of inBatches(rows))
			await sendOnce(
				`${author.mark}/${batch[0]?.sequence}-${batch.at(-1)?.sequence}`,
				batchPayload(core, author, batch),
				Priority.text,
			);
	for (const { author, file, has } of files) {
		const stored = { id: file.transferId, sizeBytes: file.sizeBytes };
		for (const piece of await readPieces(core, stored, file.sequence, has))
			await sendOnce(
				`${file.id}/${piece.index}`,
				forwardedPiecePayload.make({
					...piece,
					author: shortMark(author.mark),
				}),
				Priority.media,
			);
	}
}

/** Notes that some member has sent these, so that this phone does not send them until it is asked anew. */
export function noteFilled(
	tx: Transaction,
	asker: Seat,
	sent: Lacking,
): Promise<void> {
	const sentRuns = new Map(sent.messages);
	const messages: Lacking["messages"] = asker.lacking.messages.map(
		([mark, runs]) => [mark, subtractRuns(runs, sentRuns.get(mark) ?? [])],
	);
	const lacking = {
		messages: messages.filter(([, runs]) => runs.length > 0),
		files: asker.lacking.files.filter(
			([mark, sequence]) =>
				!sent.files.some((file) => file[0] === mark && file[1] === sequence),
		),
	};
	return updateSeat(tx, asker, { lacking });
}

/** Sends a member what they lack, as far as this phone has it and it was meant for them. */
export async function fillGaps(
	core: Core,
	tx: Transaction,
	groupId: string,
	mark: string,
): Promise<void> {
	const { crypto, lifetime } = core;
	const seats = await listSeats(tx, groupId);
	const asker = seats.find((seat) => seat.mark === mark);
	if (!asker?.id || !(await mayFillWith(core, tx, asker))) return;
	const fill = await collectFill(core, tx, asker, seats);
	if (fill.messages.length + fill.files.length === 0) return;

	const own = ownFillSecret(core, asker);
	const sealingKey = crypto.sealingKeyOf(hexToBytes(asker.id));
	const sealedSecret = own && sealingKey && crypto.seal(own.secret, sealingKey);
	if (!sealedSecret) return;
	const use = { kind: "group fill", source: mark };
	if (!(await takeQuota(tx, use, FILL.quota, lifetime.now())))
		return scheduleTask(
			tx,
			{ groupId, kind: "fill gaps", mark },
			lifetime.now() + FILL.quota.within,
		);

	const sent: Lacking = {
		messages: fill.messages.map(({ author, rows }) => [
			author.mark,
			runsOf(rows.map(({ sequence }) => sequence)).slice(0, STATUS.runs),
		]),
		files: fill.files.map(({ author, file }) => [
			author.mark,
			file.sequence,
			0,
		]),
	};
	await noteFilled(tx, asker, sent);
	const announcement = groupFillPayload.make({
		asker: hexToBytes(mark),
		rank: own.rank,
		sealedSecret,
		sent: sent.messages.map(([author, runs]) => [shortMark(author), runs]),
		sentFiles: sent.files.map(([author, ...rest]) => [
			shortMark(author),
			...rest,
		]),
	});
	const ref = refOf("group fill", `${groupId}/${mark}`);
	await core.mesh.finish(tx, ref);
	await sendToConversation(core, tx, groupId, announcement, {
		...PATIENTLY,
		ref,
	});
	const channel = await openFillChannel(core, tx, asker, own, "maker");
	await sendFill(core, tx, channel, fill);
}
