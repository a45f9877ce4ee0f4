import type { Payload } from "@/src/protocol/payload";
import type { Contact } from "@/src/stores/contacts";
import type { Transaction } from "@/src/stores/transaction";
import { isOwed, markOwed, nextRevision } from "@/src/stores/updates";
import type { Core } from "./core";
import { onResend } from "./resending";
import {
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
	toContact,
} from "./sending";
import { recognisedContact } from "./standing";

type Compose = (
	tx: Transaction,
	contact: Contact,
	revision: number,
) => Promise<Payload>;

/**
 * Syncs to each contact a value of which only the latest revision matters. It is sent when
 * recognition begins or trust changes, and again at the next meeting if it never arrived. Receivers
 * drop old revisions with `hearRevision`. Returns a function that sends it now.
 */
export function keepContactsTold(
	core: Core,
	topic: string,
	compose: Compose,
): (tx: Transaction, contactId: string) => Promise<void> {
	async function tell(tx: Transaction, contactId: string): Promise<void> {
		const contact = await recognisedContact(core, tx, contactId);
		if (!contact) return;
		const payload = await compose(
			tx,
			contact,
			await nextRevision(tx, contactId, topic),
		);
		await sendPayload(core, tx, toContact(contactId), payload, {
			...PATIENTLY,
			ref: refOf(topic, contactId),
		});
	}

	core.hooks.recognitionBegan.add(tell);
	core.hooks.trustChanged.add(tell);
	onResend(core, topic, tell);
	core.hooks.met.add(
		async (tx, contactId) =>
			(await isOwed(tx, contactId, topic)) && tell(tx, contactId),
	);
	onProgress(
		core,
		topic,
		async (tx, contactId, progress) =>
			progress === "expired" && markOwed(tx, contactId, topic),
	);
	return tell;
}
