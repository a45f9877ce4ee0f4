import { SECOND } from "@/src/lib/durations";
import type { Unsubscribe } from "@/src/lib/watchable";
import { MESSAGE_LIMIT, requireText } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import { composeMessage } from "@/src/services/messages/composing";
import { clearEarlyGrants, getLatestText } from "@/src/stores/find";

const REPEAT_WITHIN = 3 * SECOND;

/** Starts a search. One that is waiting shows nearness for another ten minutes. */
export function startSearch(
	{ storage, find }: Phone,
	contactId: string,
): Promise<void> {
	return storage.transact((tx) => find.seeking.start(tx, contactId));
}

export function endSearch(
	{ storage, find }: Phone,
	contactId: string,
): Promise<void> {
	return storage.transact((tx) => find.seeking.close(tx, contactId, "ended"));
}

export function setRinging(
	{ storage, find }: Phone,
	contactId: string,
	on: boolean,
): Promise<void> {
	return storage.transact((tx) => find.seeking.setRinging(tx, contactId, on));
}

/** Call while the Find screen is open. What it shows is then not notified too. */
export function lookAtSearch({ find }: Phone, contactId: string): Unsubscribe {
	return find.seeking.lookAt(contactId);
}

/** Sends a ready-made text, once however it is double-tapped, and leaves the chat's draft alone. */
export function sendQuickText(
	phone: Phone,
	contactId: string,
	text: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const body = requireText(text, MESSAGE_LIMIT);
		const last = await getLatestText(tx, contactId);
		if (
			last?.mine &&
			last.body === body &&
			phone.lifetime.now() - last.writtenAt < REPEAT_WITHIN
		)
			return;
		await composeMessage(phone, tx, contactId, {
			type: "text",
			body,
			detail: null,
		});
	});
}

/** "I'm here": ends the ring, and tells the seeker that a person answered. */
export function answerSeeker({ find }: Phone, seekerId: string): Promise<void> {
	return find.sought.here(seekerId);
}

/** Ends a contact's search for this user. */
export function stopSeeker({ find }: Phone, seekerId: string): Promise<void> {
	return find.sought.stop(seekerId);
}

/** Ends the ring; the search goes on. */
export function silenceSeeker(
	{ find }: Phone,
	seekerId: string,
): Promise<void> {
	return find.sought.silence(seekerId);
}

/** Rings this phone for a few seconds, as a seeker would. Nothing is sent. */
export function setTestRing({ find }: Phone, on: boolean): void {
	find.alerts.setTesting(on);
}

/** The user has read what Find shows to the contacts whom they allowed in 0.1.0. */
export function acknowledgeFindChanges({ storage }: Phone): Promise<void> {
	return storage.transact(clearEarlyGrants);
}
