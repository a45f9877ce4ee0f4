import { findAskPayload } from "@/src/protocol/payloads/find-ask";
import { findObstacle } from "@/src/rules/find";
import type { Phone } from "@/src/services";
import { FIND_ASK_TOPIC } from "@/src/services/find/asking";
import { phoneOfContact } from "@/src/services/nearby";
import {
	DIRECTLY,
	refOf,
	sendPayload,
	toContact,
} from "@/src/services/sending";
import { requireRecognised } from "@/src/services/standing";
import { getFindAsk, setFindAsk } from "@/src/stores/find-asks";
import { Refusal } from "@/src/text/refusal";

/** Asks a contact in direct range to allow Find. Their phone enforces the same rules. */
export function askToAllowFind(phone: Phone, contactId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const obstacle = findObstacle(
			await requireRecognised(phone, tx, contactId),
		);
		if (!obstacle || (await getFindAsk(tx, contactId, "me")))
			throw new Refusal("findAskUsed");
		if (obstacle !== "notAllowed") throw new Refusal("notVerified");
		if (!phoneOfContact(phone.nearby.get(), contactId))
			throw new Refusal("outOfRange");
		await setFindAsk(tx, contactId, "me", "sending");
		await sendPayload(
			phone,
			tx,
			toContact(contactId),
			findAskPayload.make({}),
			{
				...DIRECTLY,
				store: true,
				confirm: true,
				ref: refOf(FIND_ASK_TOPIC, contactId),
			},
		);
	});
}

/** They are not told, and cannot ask again. */
export function dismissFindAsk(phone: Phone, contactId: string): Promise<void> {
	return phone.storage.transact((tx) =>
		setFindAsk(tx, contactId, "them", "closed"),
	);
}
