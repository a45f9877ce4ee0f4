import type { Audience } from "@/src/mesh/types";
import { channelOf } from "@/src/protocol/channels";
import { nicknameField, sealedSecretFields } from "@/src/protocol/fields";
import { acceptPayload } from "@/src/protocol/payloads/consent";
import { defineRecord } from "@/src/protocol/record";
import { WAVE_LIFETIME } from "@/src/rules/waves";
import { completeConsent } from "@/src/services/consent";
import type { Core } from "@/src/services/core";
import { keepDeadline } from "@/src/services/deadlines";
import { makePairSecret, type SealedSecret } from "@/src/services/keys/pair";
import { withdrawNotice } from "@/src/services/notices";
import { onResend } from "@/src/services/resending";
import {
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
} from "@/src/services/sending";
import { stopExpectingKeys } from "@/src/stores/channel-keys";
import type { Transaction } from "@/src/stores/transaction";
import { deleteWaveFrom, listWaves, type WaveRow } from "@/src/stores/waves";
import { Priority } from "@/src/transport/types";

const TOPIC = "accept";
const unsentAccept = defineRecord({
	nickname: nicknameField,
	...sealedSecretFields,
});

export function waveNoticeId(authorId: string): string {
	return `wave-${authorId}`;
}

export async function discardWaveFrom(
	core: Core,
	tx: Transaction,
	authorId: string,
): Promise<void> {
	if (await deleteWaveFrom(tx, authorId))
		withdrawNotice(core, tx, waveNoticeId(authorId));
}

function sendAccept(
	core: Core,
	tx: Transaction,
	replyChannel: Audience,
	authorId: string,
	secret: SealedSecret,
	lifetime: number = WAVE_LIFETIME,
): Promise<void> {
	const { nickname } = core.me.get();
	const accept = acceptPayload.make({ ...secret, nickname });
	return sendPayload(core, tx, replyChannel, accept, {
		...PATIENTLY,
		priority: Priority.control,
		lifetime,
		ref: refOf(TOPIC, authorId),
	});
}

/** Accepts a wave. False if its key is invalid. */
export async function answerWave(
	core: Core,
	tx: Transaction,
	wave: WaveRow,
): Promise<boolean> {
	const { id, authorId, nickname } = wave;
	const expiresAt = core.lifetime.now() + WAVE_LIFETIME;
	const secret = await makePairSecret(core, tx, authorId, wave.throwAwayKey);
	if (!secret) return false;
	await core.keyring.add(tx, {
		kind: "reply",
		subject: id,
		secret: core.keyring.unwrap(wave.wrappedReplySecret),
		role: "taker",
		expiresAt,
	});
	await sendAccept(
		core,
		tx,
		{ kind: "channel", channel: channelOf("reply", id), via: wave.link },
		authorId,
		secret,
	);
	await completeConsent(core, tx, {
		id: authorId,
		nickname,
		secret,
		keyState: "expected",
		inPerson: false,
		age: 0,
	});
	return true;
}

export function maintainWaveInbox(core: Core): void {
	/**
	 * When an Accept was never confirmed, goes back to sending with the earlier
	 * keys. The new key still works if the contact uses it.
	 */
	async function abandonAccept(
		tx: Transaction,
		contactId: string,
	): Promise<void> {
		const channel = channelOf("contact", contactId);
		await stopExpectingKeys(tx, channel);
		await core.keyring.refresh(tx, channel);
	}

	keepDeadline(core, {
		table: "waves",
		async due(tx, now) {
			for (const wave of await listWaves(tx))
				if (wave.expiresAt <= now)
					await discardWaveFrom(core, tx, wave.authorId);
		},
	});
	keepDeadline(core, { table: "ignored_wavers" });
	onProgress(
		core,
		TOPIC,
		async (tx, contactId, progress) =>
			progress === "expired" && abandonAccept(tx, contactId),
	);
	onResend(
		core,
		TOPIC,
		async (tx, contactId, { channel, record, lifetime }) => {
			const secret = unsentAccept.decode(record);
			const replyChannel: Audience = { kind: "channel", channel };
			if (secret)
				await sendAccept(core, tx, replyChannel, contactId, secret, lifetime);
		},
	);
	core.hooks.recognitionEnded.add(async (tx, contactId) => {
		const withdrawn = await core.mesh.cancel(tx, {
			ref: refOf(TOPIC, contactId),
		});
		if (withdrawn.length > 0) await abandonAccept(tx, contactId);
	});
	for (const hook of [core.hooks.recognitionBegan, core.hooks.blocked])
		hook.add((tx, id) => discardWaveFrom(core, tx, id));
	core.hooks.modeChanged.add(async (tx) => {
		for (const wave of await listWaves(tx))
			await discardWaveFrom(core, tx, wave.authorId);
	});
}
