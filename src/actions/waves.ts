import { equalBytes, hexToBytes } from "@noble/ciphers/utils.js";
import { obstacleToWaves } from "@/src/rules/recognition";
import { MAX_SENT_WAVES, WAIT_AFTER_IGNORE } from "@/src/rules/waves";
import type { Phone } from "@/src/services";
import { requireNormalMode } from "@/src/services/standing";
import { answerWave } from "@/src/services/waves/accepting";
import { discardWaveFrom } from "@/src/services/waves/inbox";
import { prepareWave, transmitWave } from "@/src/services/waves/sending";
import { isBlocked } from "@/src/stores/blocks";
import { getContact } from "@/src/stores/contacts";
import type { Reader, Transaction } from "@/src/stores/transaction";
import {
	getWave,
	ignoreWaver,
	listSentWaves,
	listWaves,
} from "@/src/stores/waves";
import { Refusal } from "@/src/text/refusal";

async function requireRoomToWave(phone: Phone, db: Reader): Promise<void> {
	requireNormalMode(phone);
	if ((await listSentWaves(db)).length >= MAX_SENT_WAVES)
		throw new Refusal("tooManyWaves", { limit: MAX_SENT_WAVES });
}

/** A wave would give them the user's nickname, and their Accept would be refused. */
async function requireNoObstacle(db: Reader, personId: string): Promise<void> {
	if (await isBlocked(db, personId))
		throw new Refusal("unrecognised", { recognition: "blocked" });
	const obstacle = obstacleToWaves(await getContact(db, personId));
	if (obstacle) throw new Refusal("unrecognised", { recognition: obstacle });
}

/** Waves at a card in Nearby. */
export function waveAt(phone: Phone, discoveryId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await requireRoomToWave(phone, tx);
		const [target, ...doubles] = phone.nearby
			.get()
			.filter((other) => other.listing && other.discoveryId === discoveryId);
		if (!target?.listing) throw new Refusal("outOfRange");
		const sealingKey = target.listing.waveKey;
		if (
			doubles.some(
				({ listing }) => listing && !equalBytes(listing.waveKey, sealingKey),
			)
		)
			throw new Refusal("aliasCopied");
		for (const personId of await phone.knownPhones.ownersOf(tx, target))
			await requireNoObstacle(tx, personId);
		const wave = await prepareWave(phone, tx, {
			discoveryId,
			personId: null,
			sealingKey,
		});
		// Quoting a wave's ID makes its author's phone accept at once, so quote only a wave that came over this same link.
		const theirs = (await listWaves(tx)).find(
			(waiting) => waiting.discoveryId !== null && waiting.link === target.link,
		);
		await transmitWave(phone, tx, wave, target.link, theirs?.id);
	});
}

async function accept(
	phone: Phone,
	tx: Transaction,
	waveId: string,
): Promise<string> {
	requireNormalMode(phone);
	const wave = await getWave(tx, waveId);
	if (!wave || !(await answerWave(phone, tx, wave)))
		throw new Refusal("waveGone");
	return wave.authorId;
}

/** Waves at someone known by key, wherever they are: a lapsed contact, a group member, the author of `postId`. */
export function requestConsent(
	phone: Phone,
	personId: string,
	postId?: string,
): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await requireRoomToWave(phone, tx);
		await requireNoObstacle(tx, personId);
		const theirs = (await listWaves(tx)).find(
			(waiting) => waiting.authorId === personId,
		);
		if (theirs) return void (await accept(phone, tx, theirs.id));
		const sealingKey = phone.crypto.sealingKeyOf(hexToBytes(personId));
		if (!sealingKey) throw new Refusal("unusableKey");
		const wave = await prepareWave(phone, tx, {
			discoveryId: null,
			personId,
			sealingKey,
		});
		await transmitWave(phone, tx, { ...wave, postId });
	});
}

/** Resolves with the id of the new contact, which is also their conversation's. */
export function acceptWave(phone: Phone, waveId: string): Promise<string> {
	return phone.storage.transact((tx) => accept(phone, tx, waveId));
}

/** Sends nothing, so the waver cannot tell being ignored from being out of range. */
export function ignoreWave(phone: Phone, waveId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const wave = await getWave(tx, waveId);
		if (!wave) return;
		await ignoreWaver(
			tx,
			wave.authorId,
			phone.lifetime.now() + WAIT_AFTER_IGNORE,
		);
		await discardWaveFrom(phone, tx, wave.authorId);
	});
}
