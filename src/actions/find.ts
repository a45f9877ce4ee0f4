import type { Phone } from "@/src/services";

/** Does nothing if that search is running already. */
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
