import { hexToBytes } from "@noble/ciphers/utils.js";
import { channelOf } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { waveIdOf, wavePayload } from "@/src/protocol/payloads/consent";
import { LATE_LISTENING_TIME, WAVE_LIFETIME } from "@/src/rules/waves";
import type { Core } from "@/src/services/core";
import { keepDeadline } from "@/src/services/deadlines";
import { onResend } from "@/src/services/resending";
import {
	DIRECTLY,
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
} from "@/src/services/sending";
import type { Transaction } from "@/src/stores/transaction";
import {
	ageSentWaves,
	deleteSentWave,
	getSentWave,
	insertSentWave,
	listAnswerableWaves,
	markWaveHandedOver,
	type SentWaveRow,
} from "@/src/stores/waves";
import type { PeerId } from "@/src/transport/types";

const TOPIC = "wave";

interface WaveSecrets {
	throwAwaySeed: Uint8Array;
	throwAwayKey: Uint8Array;
	replySecret: Uint8Array;
}

export function secretsOfWave(
	{ crypto, keyring }: Core,
	wrappedSeed: Uint8Array,
): WaveSecrets {
	const seed = keyring.unwrap(wrappedSeed);
	const throwAwaySeed = crypto.hash("wave throw-away key", KEY_BYTES, seed);
	return {
		throwAwaySeed,
		throwAwayKey: crypto.sealingKeys(throwAwaySeed).publicKey,
		replySecret: crypto.hash("wave reply secret", KEY_BYTES, seed),
	};
}

/** A wave at a card in Nearby goes directly over the link `via`. Without `via`, other phones may carry it. */
export function transmitWave(
	core: Core,
	tx: Transaction,
	wave: SentWaveRow & { postId?: string },
	via?: PeerId,
	crossedWaveId?: string,
): Promise<void> {
	const payload = wavePayload.make({
		...secretsOfWave(core, wave.wrappedSeed),
		nickname: core.me.get().nickname,
		discoveryId: via ? core.mesh.discoveryId.get() : null,
		crosses: crossedWaveId ? hexToBytes(crossedWaveId) : null,
		post: wave.postId ? hexToBytes(wave.postId) : null,
	});
	const delivery = {
		...(via ? DIRECTLY : PATIENTLY),
		confirm: false,
		lifetime: wave.expiresAt - core.lifetime.now(),
		ref: refOf(TOPIC, wave.id),
	};
	return sendPayload(
		core,
		tx,
		{ kind: "sealed", publicKey: wave.sealingKey, via },
		payload,
		delivery,
	);
}

export async function prepareWave(
	core: Core,
	tx: Transaction,
	target: Pick<SentWaveRow, "discoveryId" | "personId" | "sealingKey">,
): Promise<SentWaveRow> {
	const wrappedSeed = core.keyring.wrap(core.crypto.random(KEY_BYTES));
	const secrets = secretsOfWave(core, wrappedSeed);
	const sentAt = core.lifetime.now();
	const wave = {
		...target,
		id: waveIdOf(core.crypto, core.me.get().id, secrets),
		wrappedSeed,
		crossed: 0,
		sentAt,
		expiresAt: sentAt + WAVE_LIFETIME,
	};
	await insertSentWave(tx, wave);
	await core.keyring.add(tx, {
		kind: "reply",
		subject: wave.id,
		secret: secrets.replySecret,
		role: "maker",
		expiresAt: wave.expiresAt + LATE_LISTENING_TIME,
	});
	return wave;
}

/** Withdraws the waves sent to one person, or to everyone. Later answers to them cannot be decrypted. */
export async function withdrawWaves(
	core: Core,
	tx: Transaction,
	personId?: string,
): Promise<void> {
	for (const wave of await listAnswerableWaves(tx)) {
		if (personId && wave.personId !== personId) continue;
		await deleteSentWave(tx, wave.id);
		await core.keyring.remove(tx, channelOf("reply", wave.id));
		await core.mesh.cancel(tx, { ref: refOf(TOPIC, wave.id) });
	}
}

export function trackSentWaves(core: Core): void {
	keepDeadline(core, {
		table: "sent_waves",
		due: (tx, now) => ageSentWaves(tx, now, LATE_LISTENING_TIME),
	});
	onProgress(
		core,
		TOPIC,
		async (tx, id, progress) =>
			progress !== "expired" && markWaveHandedOver(tx, id),
	);
	onResend(core, TOPIC, async (tx, id) => {
		const wave = await getSentWave(tx, id);
		if (wave) await transmitWave(core, tx, wave);
	});
	core.hooks.blocked.add((tx, personId) => withdrawWaves(core, tx, personId));
	core.hooks.modeChanged.add((tx) => withdrawWaves(core, tx));
}
