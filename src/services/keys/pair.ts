import { channelOf } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { keyInUsePayload } from "@/src/protocol/payloads/pair";
import type { Core } from "@/src/services/core";
import { keepDeadline } from "@/src/services/deadlines";
import {
	DIRECTLY,
	PATIENTLY,
	sendPayload,
	toContact,
} from "@/src/services/sending";
import {
	highestRank,
	type KeyState,
	listChannelsExpiring,
	noteRank,
	retireKeysBelow,
	stopExpectingKeys,
	updateKey,
} from "@/src/stores/channel-keys";
import { deleteExpired } from "@/src/stores/rows";
import type { Reader, Transaction } from "@/src/stores/transaction";

/** Daily renewal leaves five at most; more is a contact trying to fill the table. */
export const MAX_KEYS_PER_PAIR = 12;

export interface SealedSecret {
	rank: number;
	sealedSecret: Uint8Array;
}

export interface RankedSecret {
	rank: number;
	secret: Uint8Array;
	role: "maker" | "taker";
}

export type PairSecret = RankedSecret & SealedSecret;

/** Makes a secret for this pair, sealed to the contact's throw-away key. Null if that key is invalid. */
export async function makePairSecret(
	{ crypto, me }: Core,
	db: Reader,
	contactId: string,
	throwAwayKey: Uint8Array,
	theirHighestRank = 0,
): Promise<PairSecret | null> {
	const secret = crypto.random(KEY_BYTES);
	const sealedSecret = crypto.seal(secret, throwAwayKey);
	// One end takes the even ranks and the other the odd, so two secrets made at once never tie.
	const lowest =
		Math.max(await highestRank(db, contactId), theirHighestRank) + 1;
	const rank = lowest + ((lowest + Number(me.get().id < contactId)) % 2);
	return sealedSecret && { rank, sealedSecret, secret, role: "maker" };
}

export function takePairSecret(
	{ crypto }: Core,
	{ rank, sealedSecret }: SealedSecret,
	throwAwaySeed: Uint8Array,
): PairSecret | null {
	const secret = crypto.unseal(sealedSecret, crypto.sealingKeys(throwAwaySeed));
	return secret && { rank, sealedSecret, secret, role: "taker" };
}

export async function addPairKey(
	core: Core,
	tx: Transaction,
	contactId: string,
	{ secret, role, rank }: RankedSecret,
	state: KeyState,
): Promise<number> {
	await noteRank(tx, contactId, rank);
	// The key in an earlier Accept may rank higher, but their phone may never get it.
	if (state !== "offered")
		await stopExpectingKeys(tx, channelOf("contact", contactId));
	return core.keyring.add(tx, {
		kind: "contact",
		subject: contactId,
		secret,
		role,
		rank,
		state,
	});
}

/** Once a contact has used a key, older keys are kept only until packets sealed with them have expired. */
export async function noteKeyHeard(
	core: Core,
	tx: Transaction,
	contactId: string,
	keyId: number,
): Promise<void> {
	const channel = channelOf("contact", contactId);
	const key = core.keyring.liveKeysOf(channel).find(({ id }) => id === keyId);
	if (!key || key.state === "heard") return;
	await updateKey(tx, keyId, { state: "heard" });
	const retired = await retireKeysBelow(
		tx,
		channel,
		key.rank,
		core.lifetime.now() + PATIENTLY.lifetime,
	);
	await core.keyring.refresh(tx, channel);
	if (retired)
		await sendPayload(
			core,
			tx,
			toContact(contactId),
			keyInUsePayload.make({}),
			DIRECTLY,
		);
}

export function eraseExpiredKeys(core: Core): void {
	keepDeadline(core, {
		table: "channel_keys",
		async due(tx, now) {
			const channels = await listChannelsExpiring(tx, now);
			await deleteExpired(tx, "channel_keys", now);
			for (const channel of channels) await core.keyring.refresh(tx, channel);
		},
	});
}
