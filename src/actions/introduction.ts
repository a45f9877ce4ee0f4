import { SECOND } from "@/src/lib/durations";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { introductionPayload } from "@/src/protocol/payloads/consent";
import {
	readPersonalCode,
	writePersonalCode,
} from "@/src/protocol/verification";
import type { Phone } from "@/src/services";
import {
	beginComparison,
	FACE_TO_FACE,
	INTRODUCTION_TOPIC,
	moveIntroduction,
	openIntroductionChannel,
	sendAnswer,
} from "@/src/services/introduction";
import { makePairSecret } from "@/src/services/keys/pair";
import { refOf, sendPayload } from "@/src/services/sending";
import { isBlocked } from "@/src/stores/blocks";
import type { Transaction } from "@/src/stores/transaction";

const REACH_WITHIN = 30 * SECOND;

/** `verifyCode` means that the code came from a Verify screen, and cannot be used to add a contact. */
export type InvitationOutcome =
	"comparing" | "verifyCode" | "ownCode" | "blocked" | "notOurs";

async function leave(phone: Phone, tx: Transaction): Promise<void> {
	const current = phone.introduction.get();
	if (current.step === "showing")
		await phone.keyring.remove(tx, current.channel);
	if (current.step !== "comparing") return;
	await phone.mesh.cancel(tx, {
		ref: refOf(INTRODUCTION_TOPIC, current.channel),
	});
	await sendAnswer(phone, tx, current, false);
}

/** Starts Add in person afresh, with a code that works once. Watch `phone.introduction`. */
export function showInvitation(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await leave(phone, tx);
		const { crypto } = phone;
		const throwAwaySeed = crypto.random(KEY_BYTES);
		const invitation = {
			throwAwayKey: crypto.sealingKeys(throwAwaySeed).publicKey,
			secret: crypto.random(KEY_BYTES),
		};
		moveIntroduction(phone, tx, {
			step: "showing",
			code: writePersonalCode(crypto, { id: phone.me.get().id, invitation }),
			throwAwaySeed,
			channel: await openIntroductionChannel(
				phone,
				tx,
				invitation.secret,
				"maker",
			),
		});
	});
}

export function scanInvitation(
	phone: Phone,
	scanned: string,
): Promise<InvitationOutcome> {
	return phone.storage.transact(async (tx) => {
		const code = readPersonalCode(phone.crypto, scanned);
		if (!code) return "notOurs";
		if (code.id === phone.me.get().id) return "ownCode";
		if (!code.invitation) return "verifyCode";
		if (await isBlocked(tx, code.id)) return "blocked";
		// A camera reports the same code many times, and both people may scan at once.
		const current = phone.introduction.get();
		if (current.step === "comparing" && current.personId === code.id)
			return "comparing";
		const secret = await makePairSecret(
			phone,
			tx,
			code.id,
			code.invitation.throwAwayKey,
		);
		if (!secret) return "notOurs";

		const shown = current.step === "showing" ? current : undefined;
		if (!shown) await leave(phone, tx);
		const channel = await openIntroductionChannel(
			phone,
			tx,
			code.invitation.secret,
			"taker",
		);
		const comparison = await beginComparison(phone, tx, code.id, secret, shown);
		const delivery = {
			...FACE_TO_FACE,
			lifetime: REACH_WITHIN,
			ref: refOf(INTRODUCTION_TOPIC, comparison.channel),
		};
		await sendPayload(
			phone,
			tx,
			{ kind: "channel", channel },
			introductionPayload.make(secret),
			delivery,
		);
		return "comparing";
	});
}

export function confirmIntroduction(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const current = phone.introduction.get();
		if (current.step !== "comparing" || current.confirmed) return;
		await sendAnswer(phone, tx, current, true);
		// Even if they have confirmed, they may have left since. The contact is added once they acknowledge our confirmation.
		moveIntroduction(phone, tx, { ...current, confirmed: true });
	});
}

/** For "They don't match" and for leaving the screen: the code stops working, and the other phone is told no. */
export function closeIntroduction(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await leave(phone, tx);
		moveIntroduction(phone, tx, { step: "closed" });
	});
}
