import { equalBytes } from "@noble/ciphers/utils.js";
import { channelOf } from "@/src/protocol/channels";
import {
	introductionAnswerPayload,
	introductionPayload,
} from "@/src/protocol/payloads/consent";
import {
	advanceComparison,
	beginComparison,
	moveIntroduction,
} from "@/src/services/introduction";
import { takePairSecret } from "@/src/services/pair-keys";
import { type Admitted, fromAuthor, type Handler } from "./handler";

function cameDirectlyOn(
	channel: string,
	{ arrival, subject }: Admitted,
): boolean {
	return arrival.hops === 1 && channel === channelOf("introduction", subject);
}

export const introductionHandlers: Handler[] = [
	fromAuthor(
		"introduction",
		introductionPayload,
		async (phone, tx, sealed, from) => {
			const current = phone.introduction.get();
			// The same scan again, when its receipt was lost. Any other finds the code used.
			if (current.step === "comparing")
				return (
					equalBytes(current.secret.sealedSecret, sealed.sealedSecret) &&
					current.personId === from.authorId
				);
			if (current.step !== "showing" || !cameDirectlyOn(current.channel, from))
				return false;
			const secret = takePairSecret(phone, sealed, current.throwAwaySeed);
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
			if (current.step === "done") return current.contactId === from.authorId;
			if (
				current.step !== "comparing" ||
				current.personId !== from.authorId ||
				!cameDirectlyOn(current.channel, from)
			)
				return false;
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
