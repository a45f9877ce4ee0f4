import { requireNickname } from "@/src/rules/nickname";
import type { Phone } from "@/src/services";
import { endRevocation } from "@/src/services/lifted-blocks";
import { eraseConversation } from "@/src/services/messages/erasing";
import { withdrawChatNotice } from "@/src/services/notices";
import { applyRecognitionChange, endConsent } from "@/src/services/recognition";
import { PATIENTLY } from "@/src/services/sending";
import { requireRecognised } from "@/src/services/standing";
import { discardWaveFrom } from "@/src/services/waves/inbox";
import { withdrawWaves } from "@/src/services/waves/sending";
import { insertBlock, liftBlock } from "@/src/stores/blocks";
import {
	deleteContact,
	getContact,
	type Person,
	updateContact,
} from "@/src/stores/contacts";
import { Refusal } from "@/src/text/refusal";

/** Sets the user's private name for a contact. A blank one removes it. */
export function setLabel(
	phone: Phone,
	contactId: string,
	typed: string,
): Promise<void> {
	return phone.storage.transact(async (tx) =>
		updateContact(tx, contactId, {
			label: typed.trim() === "" ? null : requireNickname(typed),
		}),
	);
}

export function setRevoked(
	phone: Phone,
	contactId: string,
	revoked: boolean,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		if ((await getContact(tx, contactId))?.revoked === revoked) return;
		// Revoking also withdraws Find, and restoring recognition does not allow it again.
		await (revoked
			? updateContact(tx, contactId, {
					revoked,
					revokedAt: phone.lifetime.now(),
					findAllowed: false,
				})
			: endRevocation(phone, tx, contactId));
		await discardWaveFrom(phone, tx, contactId);
		await applyRecognitionChange(phone, tx, contactId);
	});
}

export function setFindAllowed(
	phone: Phone,
	contactId: string,
	findAllowed: boolean,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		if (
			findAllowed &&
			!(await requireRecognised(phone, tx, contactId)).verified
		)
			throw new Refusal("notVerified");
		await updateContact(tx, contactId, { findAllowed });
		await phone.hooks.trustChanged.run(tx, contactId);
	});
}

/** Deletes the contact, the pair's keys and the chat. They are not told. */
export function removeContact(phone: Phone, contactId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await endConsent(phone, tx, contactId);
		await withdrawWaves(phone, tx, contactId);
		await eraseConversation(phone, tx, contactId);
		await endRevocation(phone, tx, contactId);
		await deleteContact(tx, contactId);
		tx.afterCommit(phone.storage.scrub);
	});
}

/** Blocks anyone whose key is known, contact or not, and withdraws Find. They are not told. */
export function blockPerson(phone: Phone, person: Person): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await insertBlock(tx, person, phone.lifetime.now());
		await updateContact(tx, person.id, { findAllowed: false });
		await applyRecognitionChange(phone, tx, person.id);
		await phone.hooks.blocked.run(tx, person.id);
		withdrawChatNotice(phone, tx, person.id);
	});
}

export function unblockPerson(phone: Phone, personId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const now = phone.lifetime.now();
		await liftBlock(tx, personId, now, now + PATIENTLY.lifetime);
		await applyRecognitionChange(phone, tx, personId);
	});
}
