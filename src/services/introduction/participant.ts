import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import {
	coinsFit,
	type Reveal,
	revealFits,
	wordsOfSeveral,
} from "@/src/protocol/introduction";
import {
	blankCard,
	openCard,
	writeCard,
} from "@/src/protocol/introduction-boxes";
import { sixWords } from "@/src/protocol/verification";
import { STEP_TIMEOUT } from "@/src/rules/introduction";
import type { Core } from "@/src/services/core";
import {
	makePairSecret,
	type PairSecret,
	takePairSecret,
} from "@/src/services/keys/pair";
import { isBlocked } from "@/src/stores/blocks";
import { noteRank } from "@/src/stores/channel-keys";
import { getContact } from "@/src/stores/contacts";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import { partnerOf } from "./sessions";
import type { IntroductionSession, Peer } from "./types";
import { beginPair } from "./unfinished";

// The steps that the host and each guest take alike. Null means that a check failed.

export async function workOutWords(
	{ crypto, platform, me }: Core,
	session: IntroductionSession,
	coins: readonly Uint8Array[],
): Promise<string[] | null> {
	const { roster } = session;
	if (!roster || !coinsFit(crypto, roster, coins)) return null;
	const partnerId = partnerOf(session);
	return partnerId
		? sixWords(platform.sha256, me.get().id, partnerId)
		: wordsOfSeveral(crypto, platform.sha256, roster, coins);
}

async function isShutOut(
	db: Reader,
	{ confirmation }: IntroductionSession,
	personId: string,
): Promise<boolean> {
	if (await isBlocked(db, personId)) return true;
	const contact = await getContact(db, personId);
	return contact?.revoked === true && !confirmation?.restores;
}

/** Checks who is in each seat, and seals a card to each of them. */
export async function dealCards<Own extends IntroductionSession>(
	core: Core,
	tx: Transaction,
	session: Own,
	reveal: Reveal,
): Promise<{ session: Own; cards: Uint8Array[] } | null> {
	const { crypto, signing } = core;
	const { roster, confirmation, hostId } = session;
	if (!roster || !confirmation || !revealFits(crypto, roster, hostId, reveal))
		return null;
	const { id: ownId, nickname } = core.me.get();
	const peers: Peer[] = [];
	const cards: Uint8Array[] = roster.seats.map(() => new Uint8Array());
	for (const [place, [to, throwAwayKey]] of reveal.openings.entries()) {
		const id = bytesToHex(to);
		if (id === ownId) continue;
		let content = blankCard(nickname);
		if (await isShutOut(tx, session, id)) {
			peers.push({ id, place, state: "shutOut" });
		} else {
			const ownSecret = await makePairSecret(core, tx, id, throwAwayKey);
			if (!ownSecret) return null;
			// So that no renewal or accepted wave takes the same rank meanwhile.
			await noteRank(tx, id, ownSecret.rank);
			peers.push({ id, place, state: "awaited", ownSecret });
			const address = { roster, from: signing.publicKey, to };
			content = writeCard(crypto, address, { nickname, ...ownSecret }, signing);
		}
		const card = crypto.seal(content, throwAwayKey);
		if (!card) return null;
		cards[place] = card;
	}
	const timeoutAt = core.lifetime.now() + STEP_TIMEOUT;
	return { session: { ...session, peers, timeoutAt }, cards };
}

/** Each end made a secret, and both keep the one of higher rank. One end's ranks are even and the other's odd. */
function chooseSecret(own: PairSecret, theirs: PairSecret): PairSecret | null {
	if (own.rank % 2 === theirs.rank % 2) return null;
	return own.rank > theirs.rank ? own : theirs;
}

/**
 * Stores the pair that a card completes. A blank or invalid card counts as none,
 * so that a block looks like a phone that left. `link` is its author's, if known.
 */
export async function takeCard<Own extends IntroductionSession>(
	core: Core,
	tx: Transaction,
	session: Own,
	{ place, card: box }: { place: number; card: Uint8Array },
	link?: PeerId,
): Promise<Own> {
	const { roster, peers, own } = session;
	const peer = peers?.find((each) => each.place === place);
	if (!roster || !peers || peer?.state !== "awaited") return session;
	const { id } = peer;
	const address = { roster, from: hexToBytes(id), to: core.signing.publicKey };
	const card = openCard(core.crypto, address, box, own.throwAwaySeed);
	const theirs = card && takePairSecret(core, card, own.throwAwaySeed);
	const secret = theirs && chooseSecret(peer.ownSecret, theirs);
	if (!secret) return session;
	const state = (await isShutOut(tx, session, id)) ? "shutOut" : "unfinished";
	if (state === "unfinished")
		await beginPair(core, tx, { id, nickname: card.nickname, link }, secret);
	return {
		...session,
		peers: peers.map((each) => (each === peer ? { id, place, state } : each)),
	};
}
