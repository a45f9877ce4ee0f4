import { bytesToHex } from "@noble/ciphers/utils.js";
import { findByShortMark } from "@/src/protocol/group-marks";
import type { PayloadFields } from "@/src/protocol/payload";
import {
	groupFillPayload,
	groupStatusPayload,
	lateRequestPayload,
} from "@/src/protocol/payloads/group-sync";
import { fillDelay, GAP_SHOWN_AFTER } from "@/src/rules/groups";
import { clipRuns, endOfRuns, mergeRuns, type Run } from "@/src/rules/runs";
import type { Phone } from "@/src/services";
import { scheduleStatus } from "@/src/services/conversations/group-status";
import { addEvent } from "@/src/services/conversations/history";
import { openFillChannel } from "@/src/services/groups/fill-channels";
import { fillLate, noteFilled } from "@/src/services/groups/filling";
import { settleReceipts } from "@/src/services/groups/receipts";
import { nameSeat, seatKeyOf } from "@/src/services/groups/roster";
import { ageOf, PATIENTLY } from "@/src/services/sending";
import { listensTo } from "@/src/services/standing";
import { getConversation } from "@/src/stores/conversations";
import { scheduleTask } from "@/src/stores/group-tasks";
import {
	type Lacking,
	listSeats,
	type Seat,
	updateSeat,
} from "@/src/stores/seats";
import { wasSeen } from "@/src/stores/seen-runs";
import type { Transaction } from "@/src/stores/transaction";
import {
	type Authored,
	fromAuthor,
	fromContact,
	type PayloadHandler,
} from "./handler";
import { sealedTo } from "./sealed-to";

/** Receipts pile up in runs only while a member lacks things. Beyond this, the oldest are forgotten. */
const MAX_CONFIRMED_RUNS = 64;

type Status = PayloadFields<typeof groupStatusPayload>;

/** Puts each row's full mark in place of its short one, and drops rows about nobody. */
function withFullMarks<Rest extends unknown[]>(
	seats: readonly Seat[],
	rows: readonly [Uint8Array, ...Rest][],
): [string, ...Rest][] {
	return rows.flatMap(([short, ...rest]): [string, ...Rest][] => {
		const seat = findByShortMark(seats, short);
		return seat ? [[seat.mark, ...rest]] : [];
	});
}

function lackingIn(
	seats: readonly Seat[],
	{ lacks, lacksFiles }: Pick<Status, "lacks" | "lacksFiles">,
): Lacking {
	return {
		messages: withFullMarks(seats, lacks),
		files: withFullMarks(seats, lacksFiles),
	};
}

async function takeName(
	phone: Phone,
	tx: Transaction,
	sender: Seat,
	{ id, nickname }: { id: string; nickname: string },
): Promise<void> {
	if (sender.id === id && sender.nickname === nickname) return;
	await nameSeat(tx, sender, { id, nickname });
	if (sender.nickname)
		await addEvent(phone, tx, sender.groupId, "renamed", {
			before: sender.nickname,
			after: nickname,
		});
}

async function takeReceipt(
	phone: Phone,
	tx: Transaction,
	sender: Seat,
	runs: readonly Run[],
): Promise<void> {
	const written = (await getConversation(tx, sender.groupId))?.sequence ?? 0;
	const confirmed = clipRuns([...sender.confirmed, ...runs], [1, written]);
	if (confirmed.join() === sender.confirmed.join()) return;
	await updateSeat(tx, sender, {
		confirmed: confirmed.slice(-MAX_CONFIRMED_RUNS),
	});
	await settleReceipts(phone, tx, sender.groupId);
}

/** Notes that an author has got as far as `sequence`, and asks for that message if it may be for the user. */
async function hearOf(
	phone: Phone,
	tx: Transaction,
	author: Seat,
	sequence: number,
): Promise<void> {
	const { groupId, id, heardOf, firstForUs } = author;
	if (sequence <= heardOf || !listensTo(phone, author)) return;
	await updateSeat(tx, author, { heardOf: sequence });
	if (
		sequence >= (firstForUs ?? 1) &&
		!(await wasSeen(tx, groupId, id ?? "", sequence))
	)
		await scheduleStatus(phone, tx, groupId, "promptly");
}

/** Takes the sender's word for how many messages they wrote, which they dropped, and where those for the user begin. */
async function takeCount(
	phone: Phone,
	tx: Transaction,
	sender: Seat,
	status: Status,
	first: number,
): Promise<void> {
	const firstForUs = Math.max(sender.firstForUs ?? 1, first);
	const { written } = status;
	const dropped = mergeRuns(status.dropped ?? []);
	if (
		firstForUs === sender.firstForUs &&
		written === sender.written &&
		dropped.join() === sender.dropped.join()
	)
		return;
	await updateSeat(tx, sender, { firstForUs, written, dropped });
	await hearOf(phone, tx, { ...sender, firstForUs }, written);
	const task = { groupId: sender.groupId, kind: "show gaps" } as const;
	await scheduleTask(tx, task, phone.lifetime.now() + GAP_SHOWN_AFTER);
}

async function takeLateRequest(
	phone: Phone,
	tx: Transaction,
	request: PayloadFields<typeof lateRequestPayload>,
	{ authorId, arrival }: Authored,
): Promise<boolean> {
	// An answer would tie this phone's card in Nearby to its identity key.
	if (sealedTo(phone, arrival) === "waveKey") return false;
	const groupId = bytesToHex(request.groupId);
	const seats = await listSeats(tx, groupId);
	const { mark } = seatKeyOf(phone, groupId, authorId);
	const asker = seats.find((seat) => seat.mark === mark);
	if (!asker || request.revision <= asker.statusRevision) return true;
	await updateSeat(tx, asker, { statusRevision: request.revision });
	await fillLate(
		phone,
		tx,
		{ ...asker, lacking: lackingIn(seats, request) },
		request,
	);
	return true;
}

export const groupStatusHandlers: PayloadHandler[] = [
	fromContact(lateRequestPayload, takeLateRequest),
	fromAuthor("sealed", lateRequestPayload, takeLateRequest),

	fromAuthor("group", groupStatusPayload, async (phone, tx, status, from) => {
		const { subject: groupId, authorId: id, arrival } = from;
		const now = phone.lifetime.now();
		const seats = await listSeats(tx, groupId);
		const { mark } = seatKeyOf(phone, groupId, id);
		const sender = seats.find((seat) => seat.mark === mark);
		const me = seats.find(({ mine }) => mine);
		if (!sender || !me) return false;
		if (status.revision <= sender.statusRevision) return true;

		const lacking = lackingIn(seats, status);
		await updateSeat(tx, sender, {
			lacking,
			statusRevision: status.revision,
			heardAt: now - ageOf(arrival, PATIENTLY.lifetime),
		});
		await takeName(phone, tx, sender, { id, nickname: status.nickname });
		const firsts = new Map(withFullMarks(seats, status.firsts));
		await takeCount(
			phone,
			tx,
			{ ...sender, id },
			status,
			firsts.get(me.mark) ?? 1,
		);

		const has = new Map(withFullMarks(seats, status.has));
		for (const author of seats) {
			const runs = mergeRuns(has.get(author.mark) ?? []);
			if (author.mine) await takeReceipt(phone, tx, sender, runs);
			else await hearOf(phone, tx, author, endOfRuns(runs));
		}

		if (lacking.messages.length + lacking.files.length > 0) {
			const turn = seats.filter(
				(seat) => seat.state === "joined" && seat.mark <= me.mark,
			).length;
			const task = { groupId, kind: "fill gaps", mark } as const;
			await scheduleTask(tx, task, now + fillDelay(arrival.hops, turn));
		}
		return true;
	}),

	fromAuthor("group", groupFillPayload, async (phone, tx, fill, from) => {
		const { subject: groupId, authorId } = from;
		const seats = await listSeats(tx, groupId);
		const asker = seats.find(({ mark }) => mark === bytesToHex(fill.asker));
		if (!asker) return false;
		if (!asker.mine) {
			await noteFilled(tx, asker, {
				messages: withFullMarks(seats, fill.sent),
				files: withFullMarks(seats, fill.sentFiles),
			});
			return true;
		}
		const secret = phone.crypto.unseal(fill.sealedSecret, phone.sealing);
		if (!secret) return false;
		const filler = seatKeyOf(phone, groupId, authorId);
		await openFillChannel(
			phone,
			tx,
			{ ...filler, role: "taker" },
			{ secret, rank: fill.rank },
		);
		return true;
	}),
];
