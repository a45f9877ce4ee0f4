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
import { FILL, STATUS } from "@/src/rules/groups";
import { runsOf, subtractRuns } from "@/src/rules/runs";
import { sendToConversation } from "@/src/services/conversations/channel";
import type { Forwardable } from "@/src/stores/group-messages";
import { scheduleTask } from "@/src/stores/group-tasks";
import { outboxRows } from "@/src/stores/mesh/outbox";
import { takeQuota } from "@/src/stores/quotas";
import {
	type Lacking,
	listSeats,
	type Seat,
	updateSeat,
} from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Core } from "../core";
import { PATIENTLY, refOf, sendPayload } from "../sending";
import { isFillOpen } from "../standing";
import { readPieces } from "../transfers/sending";
import {
	type FillSecret,
	openFillChannel,
	ownFillSecret,
} from "./fill-channels";
import { collectFill, type Fill, isEmpty } from "./fill-contents";

/** Small, so that one batch does not hold up a link's other texts. */
const BATCH_BYTES = 2000;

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

function takeFillQuota(
	core: Core,
	tx: Transaction,
	asker: Seat,
): Promise<boolean> {
	const use = { kind: "group fill", source: asker.mark };
	return takeQuota(tx, use, FILL.quota, core.lifetime.now());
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
	const toAsker = { groupId, mark, role: "maker" } as const;
	if (!asker?.id || !(await isFillOpen(core, tx, toAsker))) return;
	const fill = await collectFill(core, tx, asker, seats);
	if (isEmpty(fill)) return;

	const own = ownFillSecret(core, asker);
	const sealingKey = crypto.sealingKeyOf(hexToBytes(asker.id));
	const sealedSecret = own && sealingKey && crypto.seal(own.secret, sealingKey);
	if (!sealedSecret) return;
	if (!(await takeFillQuota(core, tx, asker)))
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
	const channel = await openFillChannel(core, tx, toAsker, own);
	await sendFill(core, tx, channel, fill);
}

/** After the user has gone from a group, sends a member what they lack of the user's own messages. */
export async function fillLate(
	core: Core,
	tx: Transaction,
	asker: Seat,
	secret: FillSecret,
): Promise<void> {
	const toAsker = { ...asker, role: "maker", late: true } as const;
	if (!(await isFillOpen(core, tx, toAsker))) return;
	const own = (await listSeats(tx, asker.groupId)).filter(({ mine }) => mine);
	// The user's own seat may say that they have gone, but not after which message.
	const authors = own.map((seat): Seat => ({ ...seat, state: "joined" }));
	const fill = await collectFill(core, tx, asker, authors);
	if (isEmpty(fill) || !(await takeFillQuota(core, tx, asker))) return;
	const channel = await openFillChannel(core, tx, toAsker, secret);
	await sendFill(core, tx, channel, fill);
}
