// A contact who has stopped recognising this phone may have been unable to withdraw their
// card. So it is erased after a while with no sign of them, and asked for again at the next.
import { cardRequestPayload } from "@/src/protocol/payloads/profile";
import { CARD_LASTS } from "@/src/rules/profile";
import { type Contact, getContact } from "@/src/stores/contacts";
import {
	firstOverdueCard,
	hasCardLapsed,
	lapseCard,
	postponeCardLapse,
} from "@/src/stores/profile";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { refOf, sendPayload, toContact } from "../sending";
import { dropCopies } from "./fetching";
import { BRIEFLY } from "./photo-packets";
import { contactsInRange } from "./withdrawal";

export function cardLifetime({ verified }: Contact): number {
	return verified ? CARD_LASTS.verified : CARD_LASTS.unverified;
}

async function askIfLapsed(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	if (await hasCardLapsed(tx, contactId))
		await sendPayload(
			core,
			tx,
			toContact(contactId),
			cardRequestPayload.make({}),
			{
				...BRIEFLY,
				ref: refOf("card request", contactId),
			},
		);
}

/** Call it for each new message, with the contact as they were before it. */
export async function restoreCardOnMessage(
	core: Core,
	tx: Transaction,
	contact: Contact,
): Promise<void> {
	if (contact.lastIncomingAt + CARD_LASTS.unverified <= core.lifetime.now())
		await askIfLapsed(core, tx, contact.id);
}

export function lapseHeldCards(core: Core): void {
	core.hooks.met.add(async (tx, contactId) => {
		const contact = await getContact(tx, contactId);
		if (!contact) return;
		await postponeCardLapse(
			tx,
			contactId,
			core.lifetime.now() + cardLifetime(contact),
		);
		await askIfLapsed(core, tx, contactId);
	});

	keepDeadline(core, {
		table: "contact_cards",
		async due(tx, now) {
			const contact = await getContact(tx, await firstOverdueCard(tx));
			if (!contact) return;
			const lastSign = contactsInRange(core).includes(contact.id)
				? now
				: contact.lastIncomingAt;
			const expiresAt = lastSign + cardLifetime(contact);
			if (expiresAt > now) return postponeCardLapse(tx, contact.id, expiresAt);
			await lapseCard(tx, contact.id);
			await dropCopies(tx, contact.id);
		},
	});
}
