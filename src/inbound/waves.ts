import { bytesToHex } from "@noble/ciphers/utils.js";
import {
	acceptPayload,
	waveIdOf,
	wavePayload,
} from "@/src/protocol/payloads/consent";
import { RECOGNITION_WINDOW } from "@/src/rules/recognition";
import {
	MAX_REMEMBERED_WAVES,
	MAX_WAITING_WAVES,
	MAX_WAITING_WAVES_PER_LINK,
	MAX_WAVE_NOTICES,
	WAVE_LIFETIME,
} from "@/src/rules/waves";
import type { Phone } from "@/src/services";
import { completeConsent } from "@/src/services/consent";
import { addPairKey, takePairSecret } from "@/src/services/keys/pair";
import { notify, notifyOfChat } from "@/src/services/notices";
import { avatarOfWaver } from "@/src/services/profile/cards";
import { ageOf } from "@/src/services/sending";
import { recognisedContact, requireContact } from "@/src/services/standing";
import { answerWave } from "@/src/services/waves/accepting";
import { discardWaveFrom, waveNoticeId } from "@/src/services/waves/inbox";
import { secretsOfWave, transmitWave } from "@/src/services/waves/sending";
import { getContact, updateContact } from "@/src/stores/contacts";
import { quoteOwnPost } from "@/src/stores/posts";
import type { Transaction } from "@/src/stores/transaction";
import {
	deleteSentWave,
	getSentWave,
	isWaverIgnored,
	latestWaveSentTo,
	listWaves,
	markWaveCrossed,
	rememberWave,
	saveWave,
	type WaveRow,
	wasWaveSeen,
} from "@/src/stores/waves";
import {
	contactWavedNotice,
	strangerWavedNotice,
	waveAcceptedNotice,
} from "@/src/text/consent";
import { postAnsweredNotice } from "@/src/text/help";
import { fromAuthor, type PayloadHandler } from "./handler";
import { sealedTo } from "./sealed-to";

async function announceChat(
	phone: Phone,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	const contact = await requireContact(tx, contactId);
	notifyOfChat(phone, tx, contactId, {
		...waveAcceptedNotice(contact),
		avatar: contact.avatar,
	});
}

async function announceWave(
	phone: Phone,
	tx: Transaction,
	wave: WaveRow,
): Promise<void> {
	const { authorId, nickname, quote } = wave;
	const contact = await getContact(tx, authorId);
	notify(phone, tx, {
		id: waveNoticeId(authorId),
		kind: "message",
		...(contact ? contactWavedNotice(contact) : strangerWavedNotice(nickname)),
		...(quote &&
			postAnsweredNotice(
				contact ?? { name: nickname, verified: false },
				quote,
			)),
		route: "/nearby",
		avatar: contact?.avatar ?? avatarOfWaver(wave, phone.nearby.get()),
	});
}

async function putInInbox(
	phone: Phone,
	tx: Transaction,
	wave: WaveRow,
): Promise<boolean> {
	if (
		(await wasWaveSeen(tx, wave.id)) ||
		(await isWaverIgnored(tx, wave.authorId, phone.lifetime.now()))
	)
		return false;
	const waiting = await listWaves(tx);
	const others = waiting.filter(({ authorId }) => authorId !== wave.authorId);
	if (
		others.filter(({ link }) => link === wave.link).length >=
		MAX_WAITING_WAVES_PER_LINK
	)
		return false;
	for (const oldest of others.slice(MAX_WAITING_WAVES - 1))
		await discardWaveFrom(phone, tx, oldest.authorId);
	await saveWave(tx, wave);
	await rememberWave(tx, wave.id, MAX_REMEMBERED_WAVES);
	if (others.length === waiting.length && waiting.length < MAX_WAVE_NOTICES)
		await announceWave(phone, tx, wave);
	return true;
}

export const waveHandlers: PayloadHandler[] = [
	fromAuthor(
		"sealed",
		wavePayload,
		async (phone, tx, payload, { authorId, arrival }) => {
			const wave: WaveRow = {
				id: waveIdOf(phone.crypto, authorId, payload),
				authorId,
				nickname: payload.nickname,
				// Ignored in a wave sealed to our identity key: acting on it would show the sender which nearby phone holds that key.
				discoveryId:
					payload.discoveryId && sealedTo(phone, arrival) === "waveKey"
						? bytesToHex(payload.discoveryId)
						: null,
				link: arrival.link,
				quote:
					payload.post && (await quoteOwnPost(tx, bytesToHex(payload.post))),
				throwAwayKey: payload.throwAwayKey,
				wrappedReplySecret: phone.keyring.wrap(payload.replySecret),
				receivedOn: Math.floor(phone.platform.clock.wall()),
				expiresAt:
					phone.lifetime.now() +
					Math.floor(Math.min(arrival.remaining, WAVE_LIFETIME)),
			};

			// Their wave counts as accepting ours only if it quotes our wave's ID, or comes from a key
			// that we waved at. A discovery ID is not enough, as anyone can claim one.
			const ours =
				(payload.crosses &&
					(await getSentWave(tx, bytesToHex(payload.crosses)))) ??
				(await latestWaveSentTo(tx, authorId));
			if (ours && !ours.crossed && (ours.personId ?? authorId) === authorId) {
				if (!(await answerWave(phone, tx, wave))) return false;
				await rememberWave(tx, wave.id, MAX_REMEMBERED_WAVES);
				await markWaveCrossed(tx, ours.id, authorId);
				await announceChat(phone, tx, authorId);
				return true;
			}

			if (!(await putInInbox(phone, tx, wave))) return false;
			// If both waved at once, the wave with the lower ID is sent again, quoting the other, which completes consent.
			const crossed =
				wave.discoveryId && (await latestWaveSentTo(tx, wave.discoveryId));
			if (crossed && crossed.id < wave.id)
				await transmitWave(phone, tx, crossed, arrival.link, wave.id);
			return true;
		},
	),

	fromAuthor(
		"reply",
		acceptPayload,
		async (phone, tx, accept, { authorId, subject, arrival }) => {
			const wave = await getSentWave(tx, subject);
			// A repeated Accept is acknowledged again, in case the first receipt was lost. The reply key is kept for this.
			if (!wave) return (await recognisedContact(phone, tx, authorId)) !== null;
			if (wave.personId !== null && wave.personId !== authorId) return false;
			const secret = takePairSecret(
				phone,
				accept,
				secretsOfWave(phone, wave.wrappedSeed).throwAwaySeed,
			);
			if (!secret) return false;
			if (wave.crossed && !(await recognisedContact(phone, tx, authorId)))
				return false;
			await deleteSentWave(tx, wave.id);
			// An Accept lasts as long as its sender's side of the chat.
			const age = ageOf(arrival, RECOGNITION_WINDOW);
			// Consent was completed when both waved, so this only adds the key and does not restart the 24 hours.
			if (wave.crossed) {
				await addPairKey(phone, tx, authorId, secret, "held");
				await updateContact(tx, authorId, {
					lastIncomingAt: phone.lifetime.now() - age,
				});
				return true;
			}
			await completeConsent(phone, tx, {
				id: authorId,
				nickname: accept.nickname,
				secret,
				keyState: "held",
				inPerson: false,
				age,
			});
			await announceChat(phone, tx, authorId);
			return true;
		},
	),
];
