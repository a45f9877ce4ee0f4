import {
	findAnswerPayload,
	findDeclinePayload,
	findReplyPayload,
	findUntoldPayload,
} from "@/src/protocol/payloads/find";
import { type Decline, STOP_WAIT } from "@/src/rules/find";
import type { Seeker } from "@/src/stores/find";
import type { Transaction } from "@/src/stores/transaction";
import { nextRevision } from "@/src/stores/updates";
import type { Core } from "../core";
import { DIRECTLY, sendPayload, toContact } from "../sending";
import type { Challenges } from "./challenges";
import { ANSWER_TOPIC, carried, NOW_OR_NEVER } from "./delivery";
import type { Hints } from "./hints";

/** All that the sought phone says to a seeker. */
interface Answering {
	/** Only while the user is being told of this round. */
	answer(tx: Transaction, seeker: Seeker): Promise<void>;
	reply(tx: Transaction, seeker: Seeker, what: "told" | "here"): Promise<void>;
	/** Goes only over a direct link, whose other end knows anyway that this phone is in range. */
	untold(tx: Transaction, seeker: Seeker): Promise<void>;
	decline(tx: Transaction, seeker: Seeker, reason: Decline): Promise<void>;
}

export function createAnswering(
	core: Core,
	challenges: Challenges,
	hints: Hints,
): Answering {
	const { lifetime } = core;
	return {
		async answer(tx, { id, search, round, ring, ringEnd, liveUntil }) {
			const payload = findAnswerPayload.make({
				revision: await nextRevision(tx, id, ANSWER_TOPIC),
				search,
				round,
				challenge: challenges.issue(id, search),
				ring,
				ringEnd,
				hint: (liveUntil ?? 0) > lifetime.now() ? hints.give(id) : null,
			});
			await sendPayload(core, tx, toContact(id), payload, NOW_OR_NEVER);
		},
		async reply(tx, { id, search }, what) {
			const revision = await nextRevision(tx, id, ANSWER_TOPIC);
			const payload = findReplyPayload.make({
				revision,
				search,
				here: what === "here",
			});
			await sendPayload(
				core,
				tx,
				toContact(id),
				payload,
				carried(ANSWER_TOPIC, id),
			);
		},
		untold: (tx, { id, search }) =>
			sendPayload(
				core,
				tx,
				toContact(id),
				findUntoldPayload.make({ search }),
				DIRECTLY,
			),
		decline(tx, { id, search, waitUntil }, reason) {
			const wait = Math.min(Math.max(waitUntil - lifetime.now(), 0), STOP_WAIT);
			const payload = findDeclinePayload.make({ search, reason, wait });
			return sendPayload(
				core,
				tx,
				toContact(id),
				payload,
				carried(ANSWER_TOPIC, id),
			);
		},
	};
}
