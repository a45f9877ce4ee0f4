import { KEY_BYTES } from "@/src/protocol/crypto";
import {
	type Reveal,
	type SeatCommitment,
	seatsInclude,
} from "@/src/protocol/introduction";
import { sealJoin } from "@/src/protocol/introduction-boxes";
import {
	cardsPayload,
	coinPayload,
} from "@/src/protocol/payloads/introduction";
import type { Invitation } from "@/src/protocol/verification";
import { STEP_TIMEOUT } from "@/src/rules/introduction";
import type { Transaction } from "@/src/stores/transaction";
import { dealCards, takeCard, workOutWords } from "./participant";
import {
	beginParticipation,
	endSession,
	leaveSessions,
	openChannel,
	saveSession,
	sessionOnScreen,
	tell,
} from "./sessions";
import type { Introducer, Joining } from "./types";

/** False if the code's throw-away key is invalid. `keepReaching` sends the join. */
export async function beginJoining(
	phone: Introducer,
	tx: Transaction,
	hostId: string,
	code: Invitation,
): Promise<boolean> {
	const { crypto, signing, lifetime } = phone;
	const part = beginParticipation(
		phone,
		hostId,
		code,
		crypto.random(KEY_BYTES),
	);
	const { opening, seat } = part.own;
	const secret = crypto.random(KEY_BYTES);
	const join = sealJoin(
		crypto,
		part.codeHash,
		{ opening, coinHash: seat[1], secret },
		signing,
		code.throwAwayKey,
	);
	if (!join) return false;
	// The user's own code is kept, in case the other person scanned it at the same moment.
	const shown = sessionOnScreen(phone);
	await leaveSessions(phone, tx, shown?.role === "host" ? shown : undefined);
	await openChannel(phone, tx, code.secret, "taker");
	saveSession(phone, tx, {
		...part,
		role: "guest",
		join,
		host: { channel: await openChannel(phone, tx, secret, "maker") },
		timeoutAt: lifetime.now() + STEP_TIMEOUT,
	});
	return true;
}

/** Only the first roster counts, and the coin leaves only after it. So the host cannot choose seats to suit the words. */
export async function takeSeats(
	phone: Introducer,
	tx: Transaction,
	joining: Joining,
	{ seats }: { seats: SeatCommitment[] },
): Promise<void> {
	const { roster, own, host, codeHash } = joining;
	if (roster) return;
	if (!seatsInclude(seats, own.seat))
		return endSession(phone, tx, joining, "checkFailed");
	await tell(phone, tx, host, coinPayload.make({ coin: own.coin }));
	saveSession(phone, tx, { ...joining, roster: { codeHash, seats } });
}

export async function takeCoins(
	phone: Introducer,
	tx: Transaction,
	joining: Joining,
	{ coins }: { coins: Uint8Array[] },
): Promise<void> {
	if (joining.words) return;
	const words = await workOutWords(phone, joining, coins);
	if (!words) return endSession(phone, tx, joining, "checkFailed");
	saveSession(phone, tx, { ...joining, words });
}

export async function takeReveal(
	phone: Introducer,
	tx: Transaction,
	joining: Joining,
	reveal: Reveal,
): Promise<void> {
	if (joining.peers) return;
	const dealt = await dealCards(phone, tx, joining, reveal);
	if (!dealt) return endSession(phone, tx, joining, "checkFailed");
	await tell(
		phone,
		tx,
		joining.host,
		cardsPayload.make({ cards: dealt.cards }),
	);
	saveSession(phone, tx, dealt.session);
}

export async function takePassedCard(
	phone: Introducer,
	tx: Transaction,
	joining: Joining,
	passed: { place: number; card: Uint8Array },
): Promise<void> {
	const link = passed.place === 0 ? joining.host.link : undefined;
	saveSession(phone, tx, await takeCard(phone, tx, joining, passed, link));
}
