import { DAY, MINUTE, SECOND } from "@/src/lib/durations";
import { createJob } from "@/src/lib/scheduler";
import { Scope } from "@/src/lib/scope";
import { channelOf, subjectOfChannel } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { renewalOfferPayload } from "@/src/protocol/payloads/pair";
import type { Core } from "@/src/services/core";
import { DIRECTLY, sendPayload, toContact } from "@/src/services/sending";
import { highestRank, listKeysOf, updateKey } from "@/src/stores/channel-keys";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { MAX_KEYS_PER_PAIR } from "./pair";

const RENEW_AFTER = DAY;
const OFFER_AGAIN_AFTER = 30 * SECOND;
/** Long enough for an Accept or a renewal that is under way to end the doubt by itself. */
const DOUBT_GRACE = 5 * SECOND;
const DOUBT_AGAIN_AFTER = 5 * MINUTE;

/** Sends the same offer under each of these keys. */
async function offerRenewal(
	core: Core,
	tx: Transaction,
	contactId: string,
	keyIds: readonly number[],
): Promise<void> {
	const { crypto, keyring } = core;
	const key = (await listKeysOf(tx, channelOf("contact", contactId))).find(
		({ id }) => keyIds.includes(id),
	);
	if (!key) return;
	// Repeat the same offer until it is answered, so that a late answer still works.
	const wrappedThrowAway =
		key.wrappedThrowAway ?? keyring.wrap(crypto.random(KEY_BYTES));
	await updateKey(tx, key.id, { wrappedThrowAway });
	const throwAwayKey = crypto.sealingKeys(
		keyring.unwrap(wrappedThrowAway),
	).publicKey;
	const offer = renewalOfferPayload.make({
		throwAwayKey,
		highestRank: await highestRank(tx, contactId),
	});
	for (const keyId of keyIds)
		await sendPayload(core, tx, toContact(contactId, keyId), offer, DIRECTLY);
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
					offerRenewal(core, tx, contactId, [key.id]),
				);
			}
		}),
	);
}

/**
 * After a late or lost Accept, two phones can hold a key in common while one of them seals with another.
 * At least one phone can always tell: its key is unconfirmed, or ranks below one that it has known.
 */
async function isKeyInDoubt(
	{ keyring }: Core,
	db: Reader,
	channel: string,
): Promise<boolean> {
	const keys = keyring.liveKeysOf(channel);
	if (keys.length === 0 || keys.length >= MAX_KEYS_PER_PAIR) return false;
	const sending = keys.find(({ sends }) => sends);
	return (
		!sending ||
		sending.state === "expected" ||
		sending.rank < (await highestRank(db, subjectOfChannel(channel)))
	);
}

/** Renews the key at once with a contact in direct range who may not hold it. */
export function renewDoubtedKeys(core: Core): void {
	const { keyring, lifetime, mesh, storage } = core;
	const scope = new Scope(core.platform.clock);
	const inRange = (): string[] =>
		mesh.neighbours.get().flatMap(({ channels }) => channels);

	const renew = createJob({ scope, lifetime }, "key renewal", () =>
		storage.transact(async (tx) => {
			let againAt: number | null = null;
			for (const channel of inRange()) {
				if (!(await isKeyInDoubt(core, tx, channel))) continue;
				const keyIds = keyring.liveKeysOf(channel).map(({ id }) => id);
				await offerRenewal(core, tx, subjectOfChannel(channel), keyIds);
				againAt = lifetime.now() + DOUBT_AGAIN_AFTER;
			}
			return againAt;
		}),
	);

	async function check(db: Reader, channel: string): Promise<void> {
		if (await isKeyInDoubt(core, db, channel))
			renew(lifetime.now() + DOUBT_GRACE);
	}

	core.hooks.met.add((tx, id) => check(tx, channelOf("contact", id)));
	core.onStop(() => scope.close());
	core.onStop(
		keyring.live.watch(() => {
			if (inRange().length === 0) return;
			storage.background("key renewal", async (tx) => {
				for (const channel of inRange()) await check(tx, channel);
			});
		}),
	);
}
