import type { Channel } from "@/src/mesh/types";
import { channelOf } from "@/src/protocol/channels";
import type { PayloadType } from "@/src/protocol/payload";
import {
	cardPayload,
	cardsPayload,
	coinPayload,
	coinsPayload,
	joinPayload,
	revealPayload,
	seatedPayload,
	seatsPayload,
	stopPayload,
	yesPayload,
} from "@/src/protocol/payloads/introduction";
import type { Phone } from "@/src/services";
import {
	exchangeCards,
	loseGuest,
	takeAnswer,
	takeJoin,
} from "@/src/services/introduction/hosting";
import {
	takeCoins,
	takePassedCard,
	takeReveal,
	takeSeats,
} from "@/src/services/introduction/joining";
import { endSession, saveSession } from "@/src/services/introduction/sessions";
import type {
	Guest,
	Hosting,
	Joining,
} from "@/src/services/introduction/types";
import type { Transaction } from "@/src/stores/transaction";
import { type Admitted, fromAnyone, type PayloadHandler } from "./handler";

function cameDirectlyOn(
	channel: Channel,
	{ arrival, subject }: Admitted,
): boolean {
	return arrival.hops === 1 && channel === channelOf("introduction", subject);
}

function hostingsOf({ introductionSessions }: Phone): Hosting[] {
	return introductionSessions
		.get()
		.filter((session) => session.role === "host");
}

function findGuest(phone: Phone, from: Admitted): [Hosting, Guest] | null {
	for (const hosting of hostingsOf(phone))
		for (const guest of hosting.guests)
			if (cameDirectlyOn(guest.channel, from)) return [hosting, guest];
	return null;
}

/** Anything from the host shows that this phone has a seat, and which link is the host's. */
function findJoining(phone: Phone, from: Admitted): Joining | null {
	const joining = phone.introductionSessions
		.get()
		.filter((session) => session.role === "guest")
		.find(({ host }) => cameDirectlyOn(host.channel, from));
	if (!joining) return null;
	const { host, peers, timeoutAt } = joining;
	return {
		...joining,
		host: { ...host, link: from.arrival.link },
		timeoutAt: peers ? timeoutAt : null,
	};
}

function fromGuest<Fields>(
	type: PayloadType<Fields>,
	take: (
		phone: Phone,
		tx: Transaction,
		hosting: Hosting,
		guest: Guest,
		fields: Fields,
	) => Promise<void>,
): PayloadHandler {
	return fromAnyone("introduction", type, async (phone, tx, fields, from) => {
		const found = findGuest(phone, from);
		if (found) await take(phone, tx, ...found, fields);
		return found !== null;
	});
}

function fromHost<Fields>(
	type: PayloadType<Fields>,
	take?: (
		phone: Phone,
		tx: Transaction,
		joining: Joining,
		fields: Fields,
	) => Promise<void>,
): PayloadHandler {
	return fromAnyone("introduction", type, async (phone, tx, fields, from) => {
		const joining = findJoining(phone, from);
		if (!joining) return false;
		saveSession(phone, tx, joining);
		await take?.(phone, tx, joining, fields);
		return true;
	});
}

export const introductionHandlers: PayloadHandler[] = [
	fromAnyone("introduction", joinPayload, async (phone, tx, { join }, from) => {
		const hosting = hostingsOf(phone).find(({ codeChannel }) =>
			cameDirectlyOn(codeChannel, from),
		);
		return (
			hosting !== undefined &&
			takeJoin(phone, tx, hosting, join, from.arrival.link)
		);
	}),
	fromHost(seatedPayload),
	fromHost(seatsPayload, takeSeats),
	fromGuest(coinPayload, takeAnswer),
	fromHost(coinsPayload, takeCoins),
	fromGuest(yesPayload, takeAnswer),
	fromHost(revealPayload, takeReveal),
	fromGuest(cardsPayload, exchangeCards),
	fromHost(cardPayload, takePassedCard),

	fromAnyone("introduction", stopPayload, async (phone, tx, _fields, from) => {
		const found = findGuest(phone, from);
		if (found) await loseGuest(phone, tx, ...found, "stopped");
		const joining = findJoining(phone, from);
		if (joining && !joining.peers)
			await endSession(phone, tx, joining, "stopped");
		return found !== null || joining !== null;
	}),
];
