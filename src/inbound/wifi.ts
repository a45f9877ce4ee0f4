import { channelOf } from "@/src/protocol/channels";
import type { PayloadType } from "@/src/protocol/payload";
import {
	wifiAnswerPayload,
	wifiCallPayload,
	wifiChoicePayload,
	wifiDoorPayload,
	wifiGiveUpPayload,
} from "@/src/protocol/payloads/wifi";
import { fitsMesh } from "@/src/rules/transfers";
import { answerOf } from "@/src/rules/wifi";
import type { Phone } from "@/src/services";
import { type Attempt, AttemptFailure } from "@/src/services/wifi/attempt";
import { type Attachment, findAttachment } from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";
import { fromContact, type PayloadHandler } from "./handler";

/** Accepts a payload only over the contact's direct link, never through a relay. */
function fromNeighbour<Fields>(
	type: PayloadType<Fields>,
	handle: (
		phone: Phone,
		tx: Transaction,
		payload: Fields,
		contactId: string,
	) => Promise<boolean>,
): PayloadHandler {
	return fromContact(type, async (phone, tx, payload, { contact, arrival }) => {
		const neighbour = phone.mesh.neighbours
			.get()
			.find(({ link }) => link === arrival.link);
		if (!neighbour?.channels.includes(channelOf("contact", contact.id)))
			return false;
		return handle(phone, tx, payload, contact.id);
	});
}

function withinAttempt<Fields extends { attemptId: Uint8Array }>(
	type: PayloadType<Fields>,
	hear: (attempt: Attempt, payload: Fields) => void,
): PayloadHandler {
	return fromNeighbour(type, async ({ wifi }, tx, payload, contactId) => {
		const attempt = wifi.attemptWith(contactId, payload.attemptId);
		if (attempt) tx.afterCommit(() => hear(attempt, payload));
		return attempt !== null;
	});
}

function needsWifi(file: Attachment | null): file is Attachment {
	return file !== null && !fitsMesh(file.sizeBytes) && file.status !== "done";
}

export const wifiHandlers: PayloadHandler[] = [
	fromNeighbour(
		wifiChoicePayload,
		async ({ wifi, me }, tx, choice, contactId) => {
			const senderId = choice.fromSender ? contactId : me.get().id;
			const file = await findAttachment(
				tx,
				contactId,
				senderId,
				choice.sequence,
			);
			if (!needsWifi(file)) return false;
			await wifi.hearChoice(tx, file, answerOf(choice));
			return true;
		},
	),

	fromNeighbour(wifiCallPayload, async ({ wifi, me }, tx, call, contactId) => {
		const file = await findAttachment(
			tx,
			contactId,
			me.get().id,
			call.sequence,
		);
		if (!needsWifi(file) || call.offset >= file.sizeBytes) return false;
		if (!wifi.attemptWith(contactId, call.attemptId))
			await wifi.hearCall(tx, file, call);
		return true;
	}),

	withinAttempt(wifiAnswerPayload, ({ answer }, survey) =>
		answer.resolve(survey),
	),
	withinAttempt(wifiDoorPayload, ({ door }, payload) => door.resolve(payload)),
	withinAttempt(wifiGiveUpPayload, ({ stop }, { obstacle }) =>
		stop(new AttemptFailure(obstacle, true)),
	),
];
