import { DAY, SECOND } from "@/src/lib/durations";
import { channelOf, subjectOfChannel } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { renewalOfferPayload } from "@/src/protocol/payloads/pair";
import type { Core } from "@/src/services/core";
import { DIRECTLY, sendPayload, toContact } from "@/src/services/sending";
import { listKeysOf, updateKey } from "@/src/stores/channel-keys";
import type { Transaction } from "@/src/stores/transaction";

const RENEW_AFTER = DAY;
const OFFER_AGAIN_AFTER = 30 * SECOND;

async function offerRenewal(
	core: Core,
	tx: Transaction,
	contactId: string,
	keyId: number,
): Promise<void> {
	const { crypto, keyring } = core;
	const key = (await listKeysOf(tx, channelOf("contact", contactId))).find(
		({ id }) => id === keyId,
	);
	if (!key) return;
	// Repeat the same offer until it is answered, so that a late answer still works.
	const wrappedThrowAway =
		key.wrappedThrowAway ?? keyring.wrap(crypto.random(KEY_BYTES));
	await updateKey(tx, keyId, { wrappedThrowAway });
	const throwAwayKey = crypto.sealingKeys(
		keyring.unwrap(wrappedThrowAway),
	).publicKey;
	await sendPayload(
		core,
		tx,
		toContact(contactId),
		renewalOfferPayload.make({ throwAwayKey }),
		DIRECTLY,
	);
}

/** Of two contacts in direct range whose key is a day old, the one with the lower id offers to renew it. */
export function renewKeysOnMeeting(core: Core): void {
	const offeredAt = new Map<string, number>();
	core.onStop(
		core.mesh.neighbours.watch((neighbours) => {
			const now = core.lifetime.now();
			for (const [link, at] of offeredAt)
				if (now - at >= OFFER_AGAIN_AFTER) offeredAt.delete(link);
			for (const { link, channels } of neighbours) {
				const key = channels
					.flatMap((channel) => core.keyring.liveKeysOf(channel))
					.find(({ sends }) => sends);
				if (!key || now - key.createdAt < RENEW_AFTER || offeredAt.has(link))
					continue;
				const contactId = subjectOfChannel(key.channel);
				if (contactId < core.me.get().id) continue;
				offeredAt.set(link, now);
				core.storage.background("key renewal", (tx) =>
					offerRenewal(core, tx, contactId, key.id),
				);
			}
		}),
	);
}
