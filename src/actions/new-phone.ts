import { mayReplace } from "@/src/rules/new-phone";
import type { Phone } from "@/src/services";
import { moveToNewPhone } from "@/src/services/new-phone";
import { requireContact } from "@/src/services/standing";
import { updateContact } from "@/src/stores/contacts";
import { isChatMoving } from "@/src/stores/moved-chats";
import { Refusal } from "@/src/text/refusal";

/**
 * Records that the verified contact `newId` is the new phone of the contact `oldId`. Nothing is sent
 * to the new phone. Resolves with the ids of the groups that the old phone was in.
 */
export function replacePhone(
	phone: Phone,
	oldId: string,
	newId: string,
): Promise<string[]> {
	return phone.storage.transact(async (tx) => {
		const older = await requireContact(tx, oldId);
		const newer = await requireContact(tx, newId);
		if (!newer.verified) throw new Refusal("notVerified");
		if (!mayReplace(newer, older)) throw new Refusal("cannotReplacePhone");
		if ((await isChatMoving(tx, oldId)) || (await isChatMoving(tx, newId)))
			throw new Refusal("chatStillMoving");
		tx.afterCommit(phone.storage.scrub);
		return moveToNewPhone(phone, tx, older, newer);
	});
}

/** Records that a contact is not the earlier contact of the same name. */
export function tellApart(phone: Phone, contactId: string): Promise<void> {
	return phone.storage.transact((tx) =>
		updateContact(tx, contactId, { toldApart: true }),
	);
}
