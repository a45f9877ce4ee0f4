import { MINUTE } from "@/src/lib/durations";
import type { Channel } from "@/src/mesh/types";
import { channelOf, subjectOfChannel } from "@/src/protocol/channels";
import type { Crypto } from "@/src/protocol/crypto";
import { derivedId, randomId } from "@/src/protocol/ids";
import { hashCode, makeSeat } from "@/src/protocol/introduction";
import type { Payload } from "@/src/protocol/payload";
import { stopPayload } from "@/src/protocol/payloads/introduction";
import {
	type Invitation,
	writePersonalCode,
} from "@/src/protocol/verification";
import { INTRODUCTION_LIFETIME } from "@/src/rules/introduction";
import type { Core } from "@/src/services/core";
import { DIRECTLY, sendPayload } from "@/src/services/sending";
import type { Transaction } from "@/src/stores/transaction";
import type {
	Endpoint,
	Failure,
	Introducer,
	Introduction,
	IntroductionSession,
	Participation,
	Peer,
} from "./types";

const STOP_LIFETIME = MINUTE;

export function channelUnder(crypto: Crypto, secret: Uint8Array): Channel {
	return channelOf(
		"introduction",
		derivedId(crypto, "introduction id", secret),
	);
}

export async function openChannel(
	{ crypto, keyring, lifetime }: Core,
	tx: Transaction,
	secret: Uint8Array,
	role: "maker" | "taker",
): Promise<Channel> {
	const channel = channelUnder(crypto, secret);
	await keyring.add(tx, {
		kind: "introduction",
		subject: subjectOfChannel(channel),
		secret,
		role,
		expiresAt: lifetime.now() + INTRODUCTION_LIFETIME,
	});
	return channel;
}

/** Sends over a direct link only, and again if that link drops for a moment. */
export function tell(
	core: Core,
	tx: Transaction,
	{ channel, link }: Endpoint,
	payload: Payload,
	lifetime: number = INTRODUCTION_LIFETIME,
): Promise<void> {
	return sendPayload(
		core,
		tx,
		{ kind: "channel", channel, via: link },
		payload,
		{ ...DIRECTLY, lifetime, store: true, confirm: true },
	);
}

export function beginParticipation(
	{ crypto, lifetime, signing }: Core,
	hostId: string,
	invitation: Invitation,
	throwAwaySeed: Uint8Array,
): Participation {
	const codeHash = hashCode(crypto, hostId, invitation);
	return {
		id: randomId(crypto),
		codeHash,
		codeChannel: channelUnder(crypto, invitation.secret),
		hostId,
		invitation,
		own: makeSeat(crypto, codeHash, signing.publicKey, throwAwaySeed),
		onScreen: true,
		expiresAt: lifetime.now() + INTRODUCTION_LIFETIME,
		timeoutAt: null,
		roster: null,
		words: null,
		confirmation: null,
		peers: null,
	};
}

export function sessionOnScreen(
	phone: Introducer,
): IntroductionSession | undefined {
	return phone.introductionSessions.get().find(({ onScreen }) => onScreen);
}

export function endpointsOf(session: IntroductionSession): Endpoint[] {
	return session.role === "host" ? session.guests : [session.host];
}

/** With only two people, each knows the other's key before the words. */
export function partnerOf(session: IntroductionSession): string | null {
	if (session.roster?.seats.length !== 2) return null;
	return session.role === "host"
		? (session.guests[0]?.id ?? null)
		: session.hostId;
}

function viewOf(crypto: Crypto, session: IntroductionSession): Introduction {
	const { roster, words, confirmation, peers, timeoutAt } = session;
	if (!roster)
		return session.role === "host"
			? {
					step: "showing",
					code: writePersonalCode(crypto, {
						id: session.hostId,
						invitation: session.invitation,
					}),
					people: session.guests.length + 1,
				}
			: { step: session.host.link ? "seated" : "reaching" };
	if (!words) return { step: "preparing" };
	const people = roster.seats.length;
	if (!peers)
		return {
			step: "comparing",
			people,
			words,
			confirmed: confirmation !== null,
			partnerId: partnerOf(session),
		};
	const idsOf = (wanted: Peer["state"]): string[] =>
		peers.filter(({ state }) => state === wanted).map(({ id }) => id);
	const addedIds = idsOf("added");
	const shutOut = idsOf("shutOut").length;
	const settled = addedIds.length + shutOut === peers.length;
	return {
		step: settled || timeoutAt === null ? "done" : "adding",
		people,
		hosting: session.role === "host",
		addedIds,
		unfinished: idsOf("unfinished").length,
		shutOut,
	};
}

function othersThan(
	phone: Introducer,
	session: IntroductionSession,
): IntroductionSession[] {
	return phone.introductionSessions.get().filter(({ id }) => id !== session.id);
}

export function publishSession(
	phone: Introducer,
	session: IntroductionSession,
): void {
	if (session.onScreen) phone.introduction.set(viewOf(phone.crypto, session));
	phone.introductionSessions.set([...othersThan(phone, session), session]);
}

/** The change takes effect only if the transaction commits, together with what it sent. */
export function saveSession(
	phone: Introducer,
	tx: Transaction,
	session: IntroductionSession,
): void {
	tx.afterCommit(() => publishSession(phone, session));
}

/** Forgets the session. Unless everyone had confirmed, it tells the other phones, and shows `cause` if there is one. */
export async function endSession(
	phone: Introducer,
	tx: Transaction,
	session: IntroductionSession,
	cause?: Failure,
): Promise<void> {
	await phone.keyring.remove(tx, session.codeChannel);
	tx.afterCommit(() =>
		phone.introductionSessions.set(othersThan(phone, session)),
	);
	if (session.peers) return;
	for (const endpoint of endpointsOf(session)) {
		await phone.mesh.cancel(tx, { channel: endpoint.channel });
		await tell(phone, tx, endpoint, stopPayload.make({}), STOP_LIFETIME);
	}
	if (cause && session.onScreen)
		tx.afterCommit(() => phone.introduction.set({ step: "failed", cause }));
}

function expectsCards(session: IntroductionSession): boolean {
	if (!session.peers) return false;
	return session.role === "host"
		? session.guests.some(({ cards }) => !cards)
		: session.peers.some(({ state }) => state === "awaited");
}

/** Ends every session but `spared` and those that still expect cards, which go on off screen. */
export async function leaveSessions(
	phone: Introducer,
	tx: Transaction,
	spared?: IntroductionSession,
): Promise<void> {
	for (const session of phone.introductionSessions.get())
		if (session === spared || expectsCards(session))
			saveSession(phone, tx, { ...session, onScreen: false });
		else await endSession(phone, tx, session);
}
