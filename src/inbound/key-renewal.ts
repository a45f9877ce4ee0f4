import { equalBytes } from "@noble/ciphers/utils.js";
import { channelOf } from "@/src/protocol/channels";
import type { PayloadFields } from "@/src/protocol/payload";
import {
	keyInUsePayload,
	renewalAnswerPayload,
	renewalOfferPayload,
} from "@/src/protocol/payloads/pair";
import type { Phone } from "@/src/services";
import {
	addPairKey,
	MAX_KEYS_PER_PAIR,
	makePairSecret,
	type SealedSecret,
	takePairSecret,
} from "@/src/services/keys/pair";
import { DIRECTLY, sendPayload, toContact } from "@/src/services/sending";
import { listKeysOf, updateKey } from "@/src/stores/channel-keys";
import type { Transaction } from "@/src/stores/transaction";
import { fromContact, type PayloadHandler } from "./handler";

/** The new key is stored before the answer is sent, but is not used for sending until the contact has used it. */
async function answerOffer(
	phone: Phone,
	tx: Transaction,
	contactId: string,
	{
		throwAwayKey: offeredKey,
		highestRank,
	}: PayloadFields<typeof renewalOfferPayload>,
): Promise<SealedSecret | null> {
	const keys = await listKeysOf(tx, channelOf("contact", contactId));
	const answered = keys.find(
		(key) => key.offeredKey && equalBytes(key.offeredKey, offeredKey),
	);
	if (answered?.sealedAnswer)
		return { rank: answered.rank, sealedSecret: answered.sealedAnswer };
	const secret =
		keys.length < MAX_KEYS_PER_PAIR
			? await makePairSecret(phone, tx, contactId, offeredKey, highestRank ?? 0)
			: null;
	if (!secret) return null;
	await updateKey(
		tx,
		await addPairKey(phone, tx, contactId, secret, "offered"),
		{ offeredKey, sealedAnswer: secret.sealedSecret },
	);
	return secret;
}

export const keyRenewalHandlers: PayloadHandler[] = [
	fromContact(
		renewalOfferPayload,
		async (phone, tx, offer, { contact, arrival: { origin } }) => {
			// Their phone is sure to hold the key that the offer came under.
			const keyId = origin.kind === "channel" ? origin.key.id : undefined;
			const answer = await answerOffer(phone, tx, contact.id, offer);
			if (answer)
				await sendPayload(
					phone,
					tx,
					toContact(contact.id, keyId),
					renewalAnswerPayload.make(answer),
					DIRECTLY,
				);
			return answer !== null;
		},
	),

	fromContact(renewalAnswerPayload, async (phone, tx, answer, { contact }) => {
		for (const { id, wrappedThrowAway } of await listKeysOf(
			tx,
			channelOf("contact", contact.id),
		)) {
			const secret =
				wrappedThrowAway &&
				takePairSecret(phone, answer, phone.keyring.unwrap(wrappedThrowAway));
			if (!secret) continue;
			await updateKey(tx, id, { wrappedThrowAway: null });
			await addPairKey(phone, tx, contact.id, secret, "held");
			await sendPayload(
				phone,
				tx,
				toContact(contact.id),
				keyInUsePayload.make({}),
				DIRECTLY,
			);
			return true;
		}
		return false;
	}),

	fromContact(keyInUsePayload, async () => true),
];
