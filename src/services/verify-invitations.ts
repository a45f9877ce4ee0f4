import { createWritable, type Writable } from "@/src/lib/watchable";
import { verifyInvitationPayload } from "@/src/protocol/payloads/pair";
import type { Transaction } from "@/src/stores/transaction";
import {
	deleteVerifyInvitation,
	listExpiredVerifyInvitations,
} from "@/src/stores/verify-invitations";
import type { Core } from "./core";
import { keepDeadline } from "./deadlines";
import { withdrawChatNotice } from "./notices";
import { DIRECTLY, sendPayload, toContact } from "./sending";
import { isNormalMode, recognisedContact } from "./standing";

export async function dropVerifyInvitation(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	await deleteVerifyInvitation(tx, contactId);
	withdrawChatNotice(core, tx, contactId, "verify");
}

/**
 * Invites a contact in range to open Verify while the user has it open for them.
 * Returns the id of that contact, for the screen to set.
 */
export function inviteWhileVerifying(core: Core): Writable<string | null> {
	const verifying = createWritable<string | null>(null);
	let previous: string | null = null;

	async function tell(tx: Transaction, contactId: string): Promise<void> {
		const open = verifying.get() === contactId;
		await dropVerifyInvitation(core, tx, contactId);
		const contact = await recognisedContact(core, tx, contactId);
		if (!contact || contact.verifiedByThem || !isNormalMode(core)) return;
		await sendPayload(
			core,
			tx,
			toContact(contactId),
			verifyInvitationPayload.make({ open }),
			DIRECTLY,
		);
	}

	verifying.watch((current) => {
		for (const id of [previous, current])
			if (id) core.storage.background("verify", (tx) => tell(tx, id));
		previous = current;
	});
	core.hooks.met.add(async (tx, id) => verifying.get() === id && tell(tx, id));
	for (const hook of [core.hooks.recognitionBegan, core.hooks.recognitionEnded])
		hook.add((tx, id) => dropVerifyInvitation(core, tx, id));
	keepDeadline(core, {
		table: "verify_invitations",
		async due(tx, now) {
			for (const { id } of await listExpiredVerifyInvitations(tx, now))
				await dropVerifyInvitation(core, tx, id);
		},
	});
	return verifying;
}
