import { bytesToHex } from "@noble/ciphers/utils.js";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { advertHint } from "@/src/protocol/ids";
import { hashOpening } from "@/src/protocol/introduction";
import { openJoin } from "@/src/protocol/introduction-boxes";
import type { Payload } from "@/src/protocol/payload";
import {
	cardPayload,
	coinsPayload,
	revealPayload,
	seatedPayload,
	seatsPayload,
} from "@/src/protocol/payloads/introduction";
import { MAX_PEOPLE, MAX_SCANS, STEP_TIMEOUT } from "@/src/rules/introduction";
import { isBlocked } from "@/src/stores/blocks";
import type { Transaction } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import { dealCards, takeCard, workOutWords } from "./participant";
import {
	beginParticipation,
	channelUnder,
	endSession,
	openChannel,
	saveSession,
	sessionOnScreen,
	tell,
} from "./sessions";
import type { Failure, Guest, Hosting, Introducer } from "./types";

export async function beginHosting(
	phone: Introducer,
	tx: Transaction,
): Promise<void> {
	const { crypto } = phone;
	const { id } = phone.me.get();
	const [seed, secret] = [crypto.random(KEY_BYTES), crypto.random(KEY_BYTES)];
	const invitation = {
		throwAwayKey: crypto.sealingKeys(seed).publicKey,
		secret,
		hint: advertHint(phone.mesh.discoveryId.get()),
	};
	await openChannel(phone, tx, secret, "maker");
	saveSession(phone, tx, {
		...beginParticipation(phone, id, invitation, seed),
		role: "host",
		guests: [],
		usedChannels: [],
	});
}

async function tellGuests(
	phone: Introducer,
	tx: Transaction,
	{ guests }: Hosting,
	payload: Payload,
): Promise<void> {
	for (const guest of guests) await tell(phone, tx, guest, payload);
}

function withGuest(hosting: Hosting, guest: Guest): Hosting {
	return {
		...hosting,
		guests: hosting.guests.map((each) => (each.id === guest.id ? guest : each)),
	};
}

/** Only before the roster is fixed. */
async function freeSeat(
	{ keyring, mesh }: Introducer,
	tx: Transaction,
	hosting: Hosting,
	personId: string,
): Promise<Hosting> {
	const leaver = hosting.guests.find(({ id }) => id === personId);
	if (!leaver) return hosting;
	await mesh.cancel(tx, { channel: leaver.channel });
	await keyring.remove(tx, leaver.channel);
	return {
		...hosting,
		guests: hosting.guests.filter((guest) => guest !== leaver),
	};
}

/** Before the roster is fixed, a guest's leaving only frees their seat. Once everyone has confirmed, it undoes nobody else's pair. */
export async function loseGuest(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
	{ id }: Guest,
	cause: Failure,
): Promise<void> {
	if (!hosting.roster)
		saveSession(phone, tx, await freeSeat(phone, tx, hosting, id));
	else if (!hosting.peers) await endSession(phone, tx, hosting, cause);
}

/** When two people scan each other at once, the one with the lower id hosts. */
function winsCrossedScans(phone: Introducer, personId: string): boolean {
	const shown = sessionOnScreen(phone);
	return (
		shown?.role === "guest" &&
		shown.hostId === personId &&
		!shown.host.link &&
		phone.me.get().id < personId
	);
}

function hasRoomFor(
	{ roster, guests, usedChannels }: Hosting,
	personId: string,
): boolean {
	const seatsTaken = 1 + guests.filter(({ id }) => id !== personId).length;
	return !roster && seatsTaken < MAX_PEOPLE && usedChannels.length < MAX_SCANS;
}

/** A guest repeats its join when its link to the host drops. The answer shows it which new link is the host's. */
async function followGuest(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
	guest: Guest,
	link: PeerId,
): Promise<void> {
	if (phone.mesh.neighbours.get().some((each) => each.link === guest.link))
		return;
	await tell(phone, tx, { ...guest, link }, seatedPayload.make({}));
	saveSession(phone, tx, withGuest(hosting, { ...guest, link }));
}

/** Gives a seat to whoever scanned the code. False if they are refused, which they are not told. */
export async function takeJoin(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
	box: Uint8Array,
	link: PeerId,
): Promise<boolean> {
	const { crypto } = phone;
	const { codeHash, own, usedChannels } = hosting;
	const join = openJoin(crypto, codeHash, box, own.throwAwaySeed);
	if (!join) return false;
	const { opening, coinHash, secret } = join;
	const id = bytesToHex(opening[0]);
	const channel = channelUnder(crypto, secret);
	const seated = hosting.guests.find((guest) => guest.channel === channel);
	if (seated) {
		await followGuest(phone, tx, hosting, seated, link);
		return true;
	}
	const welcome =
		(hosting.onScreen || winsCrossedScans(phone, id)) &&
		hasRoomFor(hosting, id) &&
		!usedChannels.includes(channel) &&
		id !== hosting.hostId &&
		!(await isBlocked(tx, id));
	if (!welcome) return false;

	const ownScan = !hosting.onScreen && sessionOnScreen(phone);
	if (ownScan) await endSession(phone, tx, ownScan);
	const { guests } = await freeSeat(phone, tx, hosting, id);
	const guest: Guest = {
		id,
		opening,
		seat: [hashOpening(crypto, codeHash, opening), coinHash],
		channel: await openChannel(phone, tx, secret, "taker"),
		link,
	};
	await tell(phone, tx, guest, seatedPayload.make({}));
	saveSession(phone, tx, {
		...hosting,
		onScreen: true,
		guests: [...guests, guest],
		usedChannels: [...usedChannels, channel],
	});
	return true;
}

/** From here on the code admits nobody, and the seats never change. */
export async function fixRoster(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
): Promise<void> {
	const { own, guests, codeHash } = hosting;
	const seats = [own, ...guests].map(({ seat }) => seat);
	await tellGuests(phone, tx, hosting, seatsPayload.make({ seats }));
	saveSession(phone, tx, {
		...hosting,
		roster: { codeHash, seats },
		timeoutAt: phone.lifetime.now() + STEP_TIMEOUT,
	});
}

async function shareCoins(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
): Promise<Hosting | null> {
	const coins = [hosting.own, ...hosting.guests].map(({ coin }) => coin);
	if (!coins.every((coin) => coin !== undefined)) return hosting;
	const words = await workOutWords(phone, hosting, coins);
	if (!words) return null;
	await tellGuests(phone, tx, hosting, coinsPayload.make({ coins }));
	return { ...hosting, words, timeoutAt: null };
}

async function revealSeats(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
): Promise<Hosting | null> {
	const { own, guests, confirmation } = hosting;
	const yeses = [confirmation, ...guests].map((person) => person?.yes);
	if (!yeses.every((yes) => yes !== undefined)) return hosting;
	const openings = [own, ...guests].map(({ opening }) => opening);
	const dealt = await dealCards(phone, tx, hosting, { openings, yeses });
	if (!dealt) return null;
	await tellGuests(phone, tx, hosting, revealPayload.make({ openings, yeses }));
	return { ...dealt.session, ownCards: dealt.cards };
}

/** Shares the coins once all are in, and then the openings once everyone has confirmed. */
export async function advanceHosting(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
): Promise<void> {
	const step = hosting.words ? revealSeats : shareCoins;
	const next = await step(phone, tx, hosting);
	if (next) saveSession(phone, tx, next);
	else await endSession(phone, tx, hosting, "checkFailed");
}

/** Only a guest's first coin and first yes count. */
export async function takeAnswer(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
	guest: Guest,
	answer: Pick<Guest, "coin" | "yes">,
): Promise<void> {
	if (hosting.roster && !hosting.peers)
		await advanceHosting(
			phone,
			tx,
			withGuest(hosting, { ...answer, ...guest }),
		);
}

/** Passes on a pair's two cards only when it has both, so that a guest who left leaves nobody half added. */
export async function exchangeCards(
	phone: Introducer,
	tx: Transaction,
	hosting: Hosting,
	guest: Guest,
	{ cards }: { cards: Uint8Array[] },
): Promise<void> {
	const { guests, ownCards } = hosting;
	if (!ownCards || guest.cards) return;
	const place = guests.indexOf(guest) + 1;
	const dealt = [ownCards, ...guests.map((each) => each.cards)];
	let next = withGuest(hosting, { ...guest, cards });
	for (const [otherPlace, card] of cards.entries()) {
		const answer = dealt[otherPlace]?.[place];
		if (!answer) continue;
		const forGuest = cardPayload.make({ place: otherPlace, card: answer });
		await tell(phone, tx, guest, forGuest);
		const other = guests[otherPlace - 1];
		if (other) await tell(phone, tx, other, cardPayload.make({ place, card }));
		else next = await takeCard(phone, tx, next, { place, card }, guest.link);
	}
	saveSession(phone, tx, next);
}
