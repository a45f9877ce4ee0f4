import { MINUTE } from "@/src/lib/durations";
import { createWritable, type Writable } from "@/src/lib/watchable";
import type { Audience } from "@/src/mesh/types";
import { type ChannelRole, channelOf } from "@/src/protocol/channels";
import { derivedId } from "@/src/protocol/ids";
import { introductionAnswerPayload } from "@/src/protocol/payloads/consent";
import { sixWords } from "@/src/protocol/verification";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import { completeConsent } from "./consent";
import type { Core } from "./core";
import type { PairSecret } from "./keys/pair";
import { type Delivery, onProgress, refOf, sendPayload } from "./sending";

export const INTRODUCTION_TOPIC = "introduction";
const ANSWER_TOPIC = "answer";
export const INTRODUCTION_LIFETIME = 10 * MINUTE;

/** Sent over a direct link only, and sent again if that link drops for a moment. */
export const FACE_TO_FACE: Delivery = {
	priority: Priority.control,
	lifetime: INTRODUCTION_LIFETIME,
	store: true,
	relay: false,
	confirm: true,
};

interface Showing {
	step: "showing";
	code: string;
	throwAwaySeed: Uint8Array;
	channel: string;
}

export interface Comparison {
	step: "comparing";
	personId: string;
	words: string[];
	/** False while the phone that scanned has not yet heard from the other. */
	reached: boolean;
	confirmed: boolean;
	/** Known once they have confirmed. */
	theirNickname: string | null;
	secret: PairSecret;
	channel: string;
	/** The code that this phone was showing when it scanned, in case the other person scanned it at the same time. */
	shown?: Showing;
}

/** Add in person. It lives in memory only, so it ends with its screen or the app. */
export type Introduction =
	| { step: "closed" }
	| Showing
	| Comparison
	| { step: "failed"; cause: "unreachable" | "declined" | "timedOut" }
	| { step: "done"; contactId: string };

export interface Introducer extends Core {
	introduction: Writable<Introduction>;
}

export async function openIntroductionChannel(
	{ crypto, keyring, lifetime }: Core,
	tx: Transaction,
	secret: Uint8Array,
	role: ChannelRole,
): Promise<string> {
	const subject = derivedId(crypto, "introduction id", secret);
	const channel = channelOf("introduction", subject);
	// The same code may be scanned again after a failure.
	await keyring.remove(tx, channel);
	await keyring.add(tx, {
		kind: "introduction",
		subject,
		secret,
		role,
		expiresAt: lifetime.now() + INTRODUCTION_LIFETIME,
	});
	return channel;
}

export function moveIntroduction(
	{ introduction }: Introducer,
	tx: Transaction,
	next: Introduction,
): void {
	tx.afterCommit(() => introduction.set(next));
}

/** Starts comparing the six words. From here on, both phones use a new secret that the QR code does not reveal. */
export async function beginComparison(
	phone: Introducer,
	tx: Transaction,
	personId: string,
	secret: PairSecret,
	shown?: Showing,
): Promise<Comparison> {
	const comparison: Comparison = {
		step: "comparing",
		personId,
		words: await sixWords(phone.platform.sha256, phone.me.get().id, personId),
		reached: secret.role === "taker",
		confirmed: false,
		theirNickname: null,
		shown,
		secret,
		channel: await openIntroductionChannel(
			phone,
			tx,
			secret.secret,
			secret.role,
		),
	};
	moveIntroduction(phone, tx, comparison);
	return comparison;
}

/** The nickname is sent only with a confirmation, so a stranger who photographs the code learns no name. */
export function sendAnswer(
	core: Core,
	tx: Transaction,
	{ channel }: Comparison,
	yes: boolean,
): Promise<void> {
	const audience: Audience = { kind: "channel", channel };
	const answer = introductionAnswerPayload.make({
		nickname: yes ? core.me.get().nickname : null,
	});
	return sendPayload(core, tx, audience, answer, {
		...FACE_TO_FACE,
		ref: refOf(ANSWER_TOPIC, channel),
	});
}

export async function advanceComparison(
	phone: Introducer,
	tx: Transaction,
	comparison: Comparison,
): Promise<void> {
	const { personId, confirmed, theirNickname, secret } = comparison;
	if (!confirmed || theirNickname === null)
		return moveIntroduction(phone, tx, comparison);
	// They may close the screen before our confirmation arrives, so an existing key stays in use until they use the new one.
	const known =
		phone.keyring.liveKeysOf(channelOf("contact", personId)).length > 0;
	await completeConsent(phone, tx, {
		id: personId,
		nickname: theirNickname,
		secret,
		keyState: known ? "offered" : "held",
		inPerson: true,
		age: 0,
	});
	moveIntroduction(phone, tx, { step: "done", contactId: personId });
}

export function startIntroductions(core: Core): Writable<Introduction> {
	const introduction = createWritable<Introduction>({ step: "closed" });
	onProgress(core, INTRODUCTION_TOPIC, async (tx, channel, progress) =>
		tx.afterCommit(() => {
			const current = introduction.get();
			if (
				current.step !== "comparing" ||
				current.channel !== channel ||
				current.reached
			)
				return;
			if (progress === "delivered")
				introduction.set({ ...current, reached: true });
			if (progress === "expired")
				introduction.set({ step: "failed", cause: "unreachable" });
		}),
	);
	onProgress(core, ANSWER_TOPIC, async (tx, channel, progress) => {
		const current = introduction.get();
		if (
			progress === "delivered" &&
			current.step === "comparing" &&
			current.channel === channel
		)
			await advanceComparison({ ...core, introduction }, tx, current);
	});
	core.onStop(
		core.storage.onCommit(() => {
			const current = introduction.get();
			if (
				"channel" in current &&
				core.keyring.liveKeysOf(current.channel).length === 0
			)
				introduction.set({ step: "failed", cause: "timedOut" });
		}),
	);
	// A code works only while its owner can see it.
	core.onStop(
		core.platform.foreground.watch((visible) => {
			if (visible) return;
			core.storage.background("introduction", async (tx) => {
				const current = introduction.get();
				if (current.step !== "showing") return;
				await core.keyring.remove(tx, current.channel);
				tx.afterCommit(() => introduction.set({ step: "closed" }));
			});
		}),
	);
	return introduction;
}
