import { standInAvatar } from "@/src/rules/alias";
import { startClock } from "@/src/rules/conversation-clock";
import type { KeyState } from "@/src/stores/channel-keys";
import {
	type Contact,
	getContact,
	insertContact,
	updateContact,
} from "@/src/stores/contacts";
import { openConversation } from "@/src/stores/conversations";
import type { Transaction } from "@/src/stores/transaction";
import { addEvent } from "./conversations/history";
import type { Core } from "./core";
import { addPairKey, type RankedSecret } from "./keys/pair";
import { endRevocation } from "./lifted-blocks";

interface Consent {
	id: string;
	nickname: string;
	secret: RankedSecret;
	keyState: KeyState;
	/** True if they compared the six words while adding each other. */
	inPerson: boolean;
	/** How long ago the other person consented, in milliseconds. */
	age: number;
}

/** Adds the contact once both people have consented. A former contact gets their old chat back. */
export async function completeConsent(
	core: Core,
	tx: Transaction,
	{ id, nickname, secret, keyState, inPerson, age }: Consent,
): Promise<void> {
	const now = core.lifetime.now();
	const windows = { lastOutgoingAt: now, lastIncomingAt: now - age };
	const known = await getContact(tx, id);
	await openConversation(tx, {
		id,
		kind: "direct",
		title: null,
		...startClock(now),
	});
	if (known) {
		await endRevocation(core, tx, id);
		await updateContact(tx, id, { ...windows, lapsed: false, endReason: null });
		await noteNickname(core, tx, known, nickname);
	} else {
		await insertContact(tx, {
			id,
			nickname,
			avatar: standInAvatar(id),
			...windows,
		});
	}
	if (inPerson)
		await updateContact(tx, id, {
			verifiedOn: Math.floor(core.platform.clock.wall()),
			verifiedByThem: true,
			mismatched: false,
		});
	await addPairKey(core, tx, id, secret, keyState);
	await core.hooks.recognitionBegan.run(tx, id);
}

/** A new name is always announced in the chat, so that nobody turns into someone else unnoticed. */
export async function noteNickname(
	core: Core,
	tx: Transaction,
	contact: Contact,
	nickname: string,
): Promise<void> {
	if (nickname === contact.nickname) return;
	await updateContact(tx, contact.id, { nickname });
	await addEvent(core, tx, contact.id, "renamed", {
		before: contact.nickname,
		after: nickname,
	});
}
