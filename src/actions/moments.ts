import {
	MOMENT_LASTS,
	MOMENT_LIMIT,
	MOMENTS_PER_AUTHOR,
} from "@/src/rules/moments";
import { requireText } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import {
	eraseMoments,
	MOMENT_TOPIC,
	sendMoment,
	storeMoment,
} from "@/src/services/moments";
import { recognises, requireContact } from "@/src/services/standing";
import {
	addRecipient,
	clearNewMoments,
	countMomentsBy,
} from "@/src/stores/moments";
import { nextRevision } from "@/src/stores/updates";
import { Refusal } from "@/src/text/refusal";

/** Sends each contact a separately sealed copy, so none of them learns who else got it. */
export function shareMoment(
	phone: Phone,
	typed: string,
	contactIds: readonly string[],
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const authorId = phone.me.get().id;
		const text = requireText(typed, MOMENT_LIMIT);
		if (contactIds.length === 0) throw new Refusal("momentForNobody");
		if ((await countMomentsBy(tx, authorId)) >= MOMENTS_PER_AUTHOR)
			throw new Refusal("tooManyMoments", { limit: MOMENTS_PER_AUTHOR });
		const id = await storeMoment(phone, tx, { authorId, text }, MOMENT_LASTS);
		for (const contactId of new Set(contactIds)) {
			const contact = await requireContact(tx, contactId);
			if (!recognises(phone, contact))
				throw new Refusal("momentForUnrecognised", { name: contact.name });
			const sequence = await nextRevision(tx, contactId, MOMENT_TOPIC);
			const deliveryId = await addRecipient(tx, id, contactId);
			await sendMoment(phone, tx, deliveryId, { sequence, text });
		}
	});
}

export function markMomentsRead(phone: Phone): void {
	phone.storage.background("moments read", clearNewMoments);
}

/** Removes a moment from this phone only. */
export function removeMoment(phone: Phone, momentId: string): Promise<void> {
	return phone.storage.transact((tx) =>
		eraseMoments(phone, tx, ({ id }) => id === momentId),
	);
}
