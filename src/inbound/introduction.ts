import { equalBytes } from "@noble/ciphers/utils.js";
import { channelOf } from "@/src/protocol/channels";
import {
	introductionAnswerPayload,
	introductionPayload,
} from "@/src/protocol/payloads/consent";
import type { Phone } from "@/src/services";
import {
	advanceComparison,
	beginComparison,
	moveIntroduction,
} from "@/src/services/introduction";
import { takePairSecret } from "@/src/services/keys/pair";
import {
	type Admitted,
	type Authored,
	fromAuthor,
	type PayloadHandler,
} from "./handler";

function cameDirectlyOn(
	channel: string,
	{ arrival, subject }: Admitted,
): boolean {
	return arrival.hops === 1 && channel === channelOf("introduction", subject);
}

function endedInContact(
	{ keyring }: Phone,
	{ subject, authorId }: Authored,
): boolean {
	const [begun] = keyring.liveKeysOf(channelOf("introduction", subject));
	return keyring
		.liveKeysOf(channelOf("contact", authorId))
		.some((key) => begun && key.id > begun.id);
}

export const introductionHandlers: PayloadHandler[] = [
	fromAuthor(
		"introduction",
		introductionPayload,
		async (phone, tx, sealed, from) => {
			const current = phone.introduction.get();
			const ongoing =
				current.step === "comparing" && current.personId === from.authorId
					? current
					: null;
			// The same scan again, when its receipt was lost.
			if (
				ongoing &&
				equalBytes(ongoing.secret.sealedSecret, sealed.sealedSecret)
			)
				return true;
			// If both people scanned at once, the scan by the lower id wins. Any other second scan is refused, as a code works once.
			const givesWay =
				ongoing && !ongoing.reached && from.authorId < phone.me.get().id;
			const shown = givesWay ? ongoing.shown : current;
			if (shown?.step !== "showing" || !cameDirectlyOn(shown.channel, from))
				return false;
			const secret = takePairSecret(phone, sealed, shown.throwAwaySeed);
			if (!secret) return false;
			await beginComparison(phone, tx, from.authorId, secret);
			return true;
		},
	),

	fromAuthor(
		"introduction",
		introductionAnswerPayload,
		async (phone, tx, { nickname }, from) => {
			const current = phone.introduction.get();
			// A repeated confirmation is acknowledged again: their phone adds the contact only once it has our receipt.
			if (current.step !== "comparing" || current.personId !== from.authorId)
				return endedInContact(phone, from);
			if (!cameDirectlyOn(current.channel, from)) return false;
			if (nickname === null)
				moveIntroduction(phone, tx, { step: "failed", cause: "declined" });
			else
				await advanceComparison(phone, tx, {
					...current,
					reached: true,
					theirNickname: nickname,
				});
			return true;
		},
	),
];
