import type { Unsubscribe } from "@/src/lib/watchable";
import {
	readPersonalCode,
	sixWords,
	writePersonalCode,
} from "@/src/protocol/verification";
import { isRecognised, recognitionOf } from "@/src/rules/recognition";
import type { Phone } from "@/src/services";
import { addEvent } from "@/src/services/conversations/history";
import { applyRecognitionChange, endConsent } from "@/src/services/recognition";
import { requireContact } from "@/src/services/standing";
import { discardWaveFrom } from "@/src/services/waves/inbox";
import { withdrawWaves } from "@/src/services/waves/sending";
import { updateContact } from "@/src/stores/contacts";
import { Refusal } from "@/src/text/refusal";

export type ScanOutcome = "verified" | "someoneElse" | "ownCode" | "notOurs";

export function wordsWith(phone: Phone, contactId: string): Promise<string[]> {
	return sixWords(phone.platform.sha256, phone.me.get().id, contactId);
}

/** The text of the QR code that a contact scans to verify this user. */
export function verificationCode(phone: Phone): string {
	return writePersonalCode(phone.crypto, {
		id: phone.me.get().id,
		invitation: null,
	});
}

/** Invites the contact to open Verify too, whenever they are in range, until the returned function is called. */
export function openVerify(
	{ verifying }: Phone,
	contactId: string,
): Unsubscribe {
	verifying.set(contactId);
	return () => {
		if (verifying.get() === contactId) verifying.set(null);
	};
}

export function confirmWords(phone: Phone, contactId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const contact = await requireContact(tx, contactId);
		// Judged as if in normal mode, or a protected user could never verify an unverified contact.
		const recognition = recognitionOf(contact, "normal", phone.lifetime.now());
		if (!isRecognised(recognition))
			throw new Refusal("unrecognised", { recognition });
		if (contact.verified) return;
		await updateContact(tx, contactId, {
			verifiedOn: Math.floor(phone.platform.clock.wall()),
		});
		await applyRecognitionChange(phone, tx, contactId);
		await phone.hooks.trustChanged.run(tx, contactId);
	});
}

/** Different words mean that someone else is at the other end, so this ends the chat. */
export function rejectWords(phone: Phone, contactId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await updateContact(tx, contactId, {
			verifiedOn: null,
			findAllowed: false,
			mismatched: true,
		});
		await endConsent(phone, tx, contactId);
		await withdrawWaves(phone, tx, contactId);
		await discardWaveFrom(phone, tx, contactId);
		await addEvent(phone, tx, contactId, "wordsMismatched");
	});
}

export async function verifyByCode(
	phone: Phone,
	contactId: string,
	scanned: string,
): Promise<ScanOutcome> {
	const code = readPersonalCode(phone.crypto, scanned);
	if (!code) return "notOurs";
	if (code.id === phone.me.get().id) return "ownCode";
	if (code.id !== contactId) return "someoneElse";
	await confirmWords(phone, contactId);
	return "verified";
}
