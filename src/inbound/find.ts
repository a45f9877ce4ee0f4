import {
	findAnswerPayload,
	findDeclinePayload,
	findEndPayload,
	findNewsPayload,
	findReplyPayload,
	findRequestPayload,
	findUntoldPayload,
} from "@/src/protocol/payloads/find";
import { mayFindMe } from "@/src/rules/find";
import { REQUEST_TOPIC } from "@/src/services/find/delivery";
import { hearRevision } from "@/src/stores/updates";
import { fromContact, type PayloadHandler } from "./handler";

export const findHandlers: PayloadHandler[] = [
	fromContact(
		findRequestPayload,
		async ({ find }, tx, request, { contact }) =>
			mayFindMe(contact) && find.sought.hear(tx, contact.id, request),
	),

	// Confirmed even when it is not shown, so that the receipt says nothing about Find.
	fromContact(
		findNewsPayload,
		async ({ find }, tx, { search }, { contact, arrival }) => {
			if (mayFindMe(contact))
				await find.sought.hearNews(tx, contact.id, search, arrival);
			return true;
		},
	),

	fromContact(
		findEndPayload,
		async ({ find }, tx, { revision }, { contact }) => {
			if (await hearRevision(tx, contact.id, REQUEST_TOPIC, revision))
				await find.sought.close(tx, contact.id, "ended");
			return true;
		},
	),

	fromContact(findAnswerPayload, ({ find }, tx, answer, { contact, arrival }) =>
		find.seeking.hearAnswer(tx, contact.id, answer, arrival),
	),

	fromContact(findUntoldPayload, ({ find }, tx, untold, { contact, arrival }) =>
		find.seeking.hearUntold(tx, contact.id, untold, arrival),
	),

	fromContact(
		findReplyPayload,
		async ({ find }, tx, reply, { contact, arrival }) => {
			await find.seeking.hearReply(tx, contact.id, reply, arrival);
			return true;
		},
	),

	fromContact(
		findDeclinePayload,
		async ({ find }, tx, decline, { contact, arrival }) => {
			await find.seeking.hearDecline(tx, contact.id, decline, arrival);
			return true;
		},
	),
];
