import { bytesToHex } from "@noble/ciphers/utils.js";
import { SECOND } from "@/src/lib/durations";
import { channelOf } from "@/src/protocol/channels";
import { openSignedEnvelope } from "@/src/protocol/envelope";
import { findByShortMark, readFillSubject } from "@/src/protocol/group-marks";
import type { PayloadFields } from "@/src/protocol/payload";
import {
	forwardedMessagesPayload,
	forwardedPiecePayload,
} from "@/src/protocol/payloads/group-sync";
import { messagePayload } from "@/src/protocol/payloads/messages";
import { standInAvatar } from "@/src/rules/alias";
import { lastAccepted, STATUS } from "@/src/rules/groups";
import type { Phone } from "@/src/services";
import { askMembersFor } from "@/src/services/attachments/gathering";
import { scheduleStatus } from "@/src/services/conversations/group-status";
import { nameSeat, seatKeyOf } from "@/src/services/groups/roster";
import { ageOf, PATIENTLY } from "@/src/services/sending";
import { listensTo } from "@/src/services/standing";
import { takePiece } from "@/src/services/transfers/receiving";
import { isBlocked, wasBlockedBetween } from "@/src/stores/blocks";
import {
	listIncompleteFiles,
	saveSignedMessage,
} from "@/src/stores/group-messages";
import { scheduleTask, setTask } from "@/src/stores/group-tasks";
import { getSeat, listSeats, type Seat, updateSeat } from "@/src/stores/seats";
import { wasSeen } from "@/src/stores/seen-runs";
import type { Transaction } from "@/src/stores/transaction";
import { unnamedMember } from "@/src/text/groups";
import {
	type Admitted,
	type Authored,
	fromAnyone,
	fromAuthor,
	type PayloadHandler,
} from "./handler";
import { storeNewMessage } from "./messages";

type Fields = PayloadFields<typeof messagePayload>;

/** Stores a message that is new to this phone, and keeps its envelope for members who lack it. Resolves with its id. */
async function storeMessage(
	phone: Phone,
	tx: Transaction,
	fields: Fields,
	from: Authored,
	author: Seat,
): Promise<string | null> {
	const { groupId, mark, verified, firstForUs, gapLines } = author;
	const { sequence, position } = fields;
	const sender = {
		id: from.authorId,
		name: author.name || unnamedMember(),
		avatar: author.avatar ?? standInAvatar(from.authorId),
		verified,
	};
	const stored = await storeNewMessage(phone, tx, fields, from, sender);
	if (!stored) return null;
	await saveSignedMessage(tx, {
		id: stored.id,
		groupId,
		mark,
		sequence,
		position,
		readers: fields.readers?.map((reader) => bytesToHex(reader)) ?? null,
		envelope: from.arrival.payload,
	});
	if (!author.id) await updateSeat(tx, author, { id: sender.id });

	const opensGap =
		sequence > (firstForUs ?? 1) &&
		!(await wasSeen(tx, groupId, sender.id, sequence - 1));
	await scheduleStatus(phone, tx, groupId, opensGap ? "promptly" : "batched");
	if (gapLines.length > 0)
		await scheduleTask(
			tx,
			{ groupId, kind: "show gaps" },
			phone.lifetime.now(),
		);
	return stored.id;
}

interface Forwarded {
	envelope: Uint8Array;
	/** Milliseconds between its writing and its forwarding. */
	age: number;
	nickname: string | null;
}

/** Makes the checks of admission, which saw only the member who forwarded it. True if the message was new and is stored. */
async function takeForwarded(
	phone: Phone,
	tx: Transaction,
	{ envelope, age, nickname }: Forwarded,
	{ subject, arrival }: Admitted,
	me: Seat,
): Promise<boolean> {
	const { groupId } = me;
	const to = { kind: "channel", channel: channelOf("group", groupId) } as const;
	const signed =
		envelope[0] === messagePayload.code &&
		openSignedEnvelope(phone.crypto, envelope, to);
	const fields = signed && messagePayload.decode(signed.body);
	if (!fields) return false;
	const authorId = bytesToHex(signed.author);
	const author = await getSeat(tx, seatKeyOf(phone, groupId, authorId));
	if (!author || author.mine || !listensTo(phone, author)) return false;

	const { sequence, position, readers } = fields;
	const filler = readFillSubject(subject);
	const isListed =
		readers?.some((reader) => bytesToHex(reader) === me.mark) ?? true;
	const mayPassItOn = author.mark === filler.mark || (isListed && !filler.late);
	if (
		!mayPassItOn ||
		position < me.position ||
		sequence > lastAccepted(author) ||
		(await isBlocked(tx, authorId)) ||
		(await wasSeen(tx, groupId, authorId, sequence))
	)
		return false;

	const original = {
		...arrival,
		payload: envelope,
		remaining: arrival.remaining - age,
	};
	const writtenAt = phone.lifetime.now() - ageOf(original, PATIENTLY.lifetime);
	// What someone wrote while they were blocked stays dropped, and is not asked for again.
	if (await wasBlockedBetween(tx, authorId, writtenAt, writtenAt)) {
		const firstForUs = Math.max(author.firstForUs ?? 1, sequence + 1);
		await updateSeat(tx, author, { firstForUs });
		return false;
	}
	const from = {
		arrival: original,
		subject: groupId,
		authorId,
		contact: null,
		record: signed.body,
		signature: signed.signature,
	};
	const named = { ...author, name: author.name || (nickname ?? "") };
	const id = await storeMessage(
		phone,
		tx,
		{ ...fields, waited: 0 },
		from,
		named,
	);
	if (!id) return false;
	if (nickname && !author.nickname)
		await nameSeat(tx, author, { id: authorId, nickname });
	await askMembersFor(phone, tx, id);
	return true;
}

export const groupMessageHandlers: PayloadHandler[] = [
	fromAuthor("group", messagePayload, async (phone, tx, fields, from) => {
		const { subject: groupId, authorId } = from;
		const author = await getSeat(tx, seatKeyOf(phone, groupId, authorId));
		if (!author || fields.sequence > lastAccepted(author)) return false;
		if (!(await wasSeen(tx, groupId, authorId, fields.sequence)))
			return (await storeMessage(phone, tx, fields, from, author)) !== null;
		// The author has missed the receipt. If no status is waiting any more, a new one goes out.
		const soon = phone.lifetime.now() + STATUS.promptly;
		await setTask(tx, { groupId, kind: "send status" }, soon, "IGNORE");
		return true;
	}),

	fromAnyone(
		"fill",
		forwardedMessagesPayload,
		async (phone, tx, { messages, nickname }, from) => {
			const { groupId, late } = readFillSubject(from.subject);
			const me = await getSeat(tx, seatKeyOf(phone, groupId));
			if (!me) return false;
			let broughtNews = false;
			for (const [envelope, seconds] of messages) {
				const forwarded = { envelope, age: seconds * SECOND, nickname };
				if (await takeForwarded(phone, tx, forwarded, from, me))
					broughtNews = true;
			}
			// An answer has a limited size, so the next status asks for the rest.
			if (broughtNews) await scheduleStatus(phone, tx, groupId, "promptly");
			// Otherwise a former member could draw receipts, to learn whether this phone is near.
			return broughtNews || !late;
		},
	),

	fromAnyone("fill", forwardedPiecePayload, async (phone, tx, piece, from) => {
		const {
			groupId: scope,
			mark: filler,
			late,
		} = readFillSubject(from.subject);
		const author = findByShortMark(await listSeats(tx, scope), piece.author);
		const isAwaited = async (): Promise<boolean> =>
			(await listIncompleteFiles(tx, scope)).some(
				({ mark, sequence, wanted }) =>
					wanted && mark === author?.mark && sequence === piece.serial,
			);
		if (late && author?.mark !== filler) return false;
		if (!author?.id || !listensTo(phone, author) || !(await isAwaited()))
			return !late;
		if (!(await takePiece(phone, tx, { scope, authorId: author.id }, piece)))
			return false;
		if (!(await isAwaited()))
			await scheduleStatus(phone, tx, scope, "promptly");
		return true;
	}),
];
