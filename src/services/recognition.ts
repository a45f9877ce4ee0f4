import { channelOf } from "@/src/protocol/channels";
import type { EndReason } from "@/src/rules/recognition";
import { updateContact } from "@/src/stores/contacts";
import type { Transaction } from "@/src/stores/transaction";
import { messageRef } from "./conversations/channel";
import type { Core } from "./core";
import { recognisedContact } from "./standing";

/** Call after a change to a contact. It updates keys, links and the outbox, and runs the recognition hooks. */
export async function applyRecognitionChange(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	const channel = channelOf("contact", contactId);
	const wasRecognised = core.keyring.liveKeysOf(channel).length > 0;
	await core.keyring.refresh(tx, channel);
	if (wasRecognised && (await recognisedContact(core, tx, contactId))) return;
	await announceRecognition(core, tx, contactId);
	if (wasRecognised) tx.afterCommit(() => core.mesh.disconnect(channel));
}

/** Cancels everything queued for a contact, and reports each as expired. Messages can be many, so they are reported in steps. */
async function giveUpOn(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	const refs = await core.mesh.cancel(tx, {
		channel: channelOf("contact", contactId),
	});
	const isMessage = (ref: string): boolean => ref.startsWith(messageRef(""));
	await core.backlog.start(tx, "expire message", refs.filter(isMessage));
	for (const ref of refs)
		if (!isMessage(ref)) await core.hooks.progress.run(tx, ref, "expired");
}

/** Tells every feature that a contact is now recognised, or no longer is. */
export async function announceRecognition(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	if (await recognisedContact(core, tx, contactId))
		return core.hooks.recognitionBegan.run(tx, contactId);
	await giveUpOn(core, tx, contactId);
	await core.hooks.recognitionEnded.run(tx, contactId);
}

/** Erases the pair's keys, so that only new consent brings the chat back. Give a reason unless the user asked for it. */
export async function endConsent(
	core: Core,
	tx: Transaction,
	contactId: string,
	endReason: EndReason | null = null,
): Promise<void> {
	await updateContact(tx, contactId, { lapsed: true, endReason });
	await core.keyring.remove(tx, channelOf("contact", contactId));
	await applyRecognitionChange(core, tx, contactId);
}
