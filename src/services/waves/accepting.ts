import { channelOf, subjectOfChannel } from "@/src/protocol/channels";
import { nicknameField, sealedSecretFields } from "@/src/protocol/fields";
import { acceptPayload } from "@/src/protocol/payloads/consent";
import { defineRecord } from "@/src/protocol/record";
import { RECOGNITION_WINDOW } from "@/src/rules/recognition";
import { LATE_ACCEPT_TIME } from "@/src/rules/waves";
import { completeConsent } from "@/src/services/consent";
import type { Core } from "@/src/services/core";
import { keepDeadline } from "@/src/services/deadlines";
import { makePairSecret, type SealedSecret } from "@/src/services/keys/pair";
import { endConsent } from "@/src/services/recognition";
import { onResend } from "@/src/services/resending";
import {
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
} from "@/src/services/sending";
import { recognisedContact } from "@/src/services/standing";
import { listKeysOf, updateKey } from "@/src/stores/channel-keys";
import { deleteExpired } from "@/src/stores/rows";
import {
	deleteSentAccept,
	insertSentAccept,
	listAcceptedWaveIds,
	listSentAccepts,
	type SentAccept,
} from "@/src/stores/sent-accepts";
import type { Transaction } from "@/src/stores/transaction";
import type { WaveRow } from "@/src/stores/waves";
import { type PeerId, Priority } from "@/src/transport/types";

const TOPIC = "accept";
const unsentAccept = defineRecord({
	nickname: nicknameField,
	...sealedSecretFields,
});

/**
 * Sends the unconfirmed Accept for a wave or a contact. It lasts no longer than the user's side of the
 * chat, so it cannot open a chat on their phone that has already run out on this one.
 */
async function sendAccept(
	core: Core,
	tx: Transaction,
	waveOrContactId: string,
	via?: PeerId,
): Promise<void> {
	for (const accept of await listSentAccepts(tx, waveOrContactId)) {
		const contact = await recognisedContact(core, tx, accept.contactId);
		const now = core.lifetime.now();
		if (!contact || accept.keyState !== "expected" || accept.expiresAt <= now)
			continue;
		const openUntil =
			(contact.verified ? now : contact.lastOutgoingAt) + RECOGNITION_WINDOW;
		await sendPayload(
			core,
			tx,
			{ kind: "channel", channel: channelOf("reply", accept.id), via },
			acceptPayload.make({ ...accept, nickname: core.me.get().nickname }),
			{
				...PATIENTLY,
				priority: Priority.control,
				lifetime: Math.min(openUntil, accept.expiresAt) - now,
				ref: refOf(TOPIC, accept.id),
			},
		);
	}
}

async function awaitConfirmation(
	tx: Transaction,
	{ rank, sealedSecret }: SealedSecret,
	accept: Pick<SentAccept, "id" | "contactId" | "expiresAt">,
): Promise<void> {
	const keys = await listKeysOf(tx, channelOf("contact", accept.contactId));
	const keyId = keys.find((key) => key.rank === rank)?.id;
	if (keyId) await insertSentAccept(tx, { ...accept, keyId, sealedSecret });
}

/** Accepts a wave. False if its key is invalid. */
export async function answerWave(
	core: Core,
	tx: Transaction,
	wave: WaveRow,
): Promise<boolean> {
	const { id, authorId: contactId, nickname } = wave;
	const expiresAt = wave.expiresAt + LATE_ACCEPT_TIME;
	const secret = await makePairSecret(core, tx, contactId, wave.throwAwayKey);
	if (!secret) return false;
	await core.keyring.add(tx, {
		kind: "reply",
		subject: id,
		secret: core.keyring.unwrap(wave.wrappedReplySecret),
		role: "taker",
		expiresAt,
	});
	await completeConsent(core, tx, {
		id: contactId,
		nickname,
		secret,
		keyState: "expected",
		inPerson: false,
		age: 0,
	});
	await awaitConfirmation(tx, secret, { id, contactId, expiresAt });
	await sendAccept(core, tx, id, wave.link);
	return true;
}

/** Stops sending an Accept. Without a receipt its key is kept only to decrypt, in case just the receipt was lost. */
async function closeAccept(
	core: Core,
	tx: Transaction,
	{ id, contactId, keyId, keyState }: SentAccept,
	delivered: boolean,
): Promise<void> {
	const channel = channelOf("contact", contactId);
	await deleteSentAccept(tx, id);
	if (keyState === "heard") return;
	await updateKey(tx, keyId, { state: delivered ? "held" : "offered" });
	await core.keyring.refresh(tx, channel);
	if ((await listKeysOf(tx, channel)).every(({ state }) => state === "offered"))
		await endConsent(core, tx, contactId, "unanswered");
}

export function deliverAccepts(core: Core): void {
	keepDeadline(core, {
		table: "sent_accepts",
		async due(tx, now) {
			for (const accept of await listSentAccepts(tx))
				if (accept.expiresAt <= now) await closeAccept(core, tx, accept, false);
			await deleteExpired(tx, "sent_accepts", now);
		},
	});
	onProgress(core, TOPIC, async (tx, waveId, progress) => {
		if (progress === "expired") await sendAccept(core, tx, waveId);
		if (progress === "delivered")
			for (const accept of await listSentAccepts(tx, waveId))
				await closeAccept(core, tx, accept, true);
	});
	onResend(
		core,
		TOPIC,
		async (tx, contactId, { channel, record, lifetime }) => {
			const secret = unsentAccept.decode(record);
			if (!secret) return;
			await awaitConfirmation(tx, secret, {
				id: subjectOfChannel(channel),
				contactId,
				expiresAt: core.lifetime.now() + lifetime,
			});
			await sendAccept(core, tx, contactId);
		},
	);
	core.hooks.recognitionBegan.add((tx, id) => sendAccept(core, tx, id));
	core.hooks.recognitionEnded.add(async (tx, contactId) => {
		for (const waveId of await listAcceptedWaveIds(tx, contactId))
			await core.mesh.cancel(tx, { ref: refOf(TOPIC, waveId) });
	});
}
