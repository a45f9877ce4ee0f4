import {
	findAnswerPayload,
	findDeclinePayload,
	findEndPayload,
	findRequestPayload,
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

	fromContact(
		findDeclinePayload,
		async ({ find }, tx, decline, { contact, arrival }) => {
			await find.seeking.hearDecline(tx, contact.id, decline, arrival);
			return true;
		},
	),
];
