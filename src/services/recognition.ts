import { channelOf } from "@/src/protocol/channels";
import { RECOGNITION_WINDOW } from "@/src/rules/recognition";
import { oldestOpenWindow, updateContact } from "@/src/stores/contacts";
import {
	createBatchedEffect,
	type Transaction,
} from "@/src/stores/transaction";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { giveUpOn } from "./sending";
import { recognisedContact } from "./standing";

// A change of mode can end hundreds of recognitions at once. They are
// disconnected together, so the discovery ID changes only once.
const gatherDisconnected = createBatchedEffect<string>();

/** Call after a change to a contact or to the mode. It updates keys, links and the outbox, and runs the recognition hooks. */
export async function applyRecognitionChange(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	const channel = channelOf("contact", contactId);
	const wasRecognised = core.keyring.liveKeysOf(channel).length > 0;
	await core.keyring.refresh(tx, channel);
	if (await recognisedContact(core, tx, contactId)) {
		if (!wasRecognised) await core.hooks.recognitionBegan.run(tx, contactId);
		return;
	}
	await giveUpOn(core, tx, channel);
	await core.hooks.recognitionEnded.run(tx, contactId);
	if (wasRecognised)
		gatherDisconnected(tx, channel, (all) => core.mesh.disconnect(...all));
}

/** Erases the pair's keys, so that only new consent brings the chat back. */
export async function endConsent(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	await updateContact(tx, contactId, { lapsed: true });
	await core.keyring.remove(tx, channelOf("contact", contactId));
	await applyRecognitionChange(core, tx, contactId);
}

export function keepRecognitionWindows(core: Core): void {
	keepDeadline(core, { table: "lifted_blocks" });
	keepDeadline(core, {
		table: "contacts",
		async next(db) {
			const oldest = await oldestOpenWindow(db);
			return oldest ? oldest.lastOutgoingAt + RECOGNITION_WINDOW : null;
		},
		async due(tx) {
			const oldest = await oldestOpenWindow(tx);
			if (oldest) await endConsent(core, tx, oldest.id);
		},
	});
}
