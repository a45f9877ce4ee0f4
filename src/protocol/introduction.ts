import {
	bytesToHex,
	concatBytes,
	equalBytes,
	hexToBytes,
} from "@noble/ciphers/utils.js";
import { z } from "zod";
import type { KeyPair } from "@/src/platform/sodium";
import type { Platform } from "@/src/platform/types";
import { type Crypto, KEY_BYTES } from "./crypto";
import { keyField } from "./fields";
import { hashToWords } from "./six-words";
import type { Invitation } from "./verification";

// The commitments of Add in person. docs/keys.md gives the steps and their reasons.

/** Who is behind a seat. The blinder stops anyone from testing known keys against the seat. */
export type Opening = [
	identityKey: Uint8Array,
	throwAwayKey: Uint8Array,
	blinder: Uint8Array,
];
export const openingField = z.tuple([keyField, keyField, keyField]);

/** One person's place in the roster. It fixes their opening and their coin, and shows neither. */
export type SeatCommitment = [openingHash: Uint8Array, coinHash: Uint8Array];
export const seatField = z.tuple([keyField, keyField]);

export interface IntroductionRoster {
	codeHash: Uint8Array;
	/** The host's comes first. */
	seats: SeatCommitment[];
}

export interface OwnSeat {
	seat: SeatCommitment;
	opening: Opening;
	/** Random bytes that go into the words. They stay secret until the roster is fixed. */
	coin: Uint8Array;
	throwAwaySeed: Uint8Array;
}

/** It leaves out the hint, which changes with the host's discovery ID. */
export function hashCode(
	crypto: Crypto,
	hostId: string,
	{ throwAwayKey, secret }: Invitation,
): Uint8Array {
	return crypto.hash(
		"introduction code",
		KEY_BYTES,
		secret,
		hexToBytes(hostId),
		throwAwayKey,
	);
}

export function hashOpening(
	crypto: Crypto,
	codeHash: Uint8Array,
	opening: Opening,
): Uint8Array {
	return crypto.hash("seat keys", KEY_BYTES, codeHash, ...opening);
}

function hashCoin(
	crypto: Crypto,
	codeHash: Uint8Array,
	openingHash: Uint8Array,
	coin: Uint8Array,
): Uint8Array {
	return crypto.hash("seat coin", KEY_BYTES, codeHash, openingHash, coin);
}

export function hashRoster(
	crypto: Crypto,
	{ codeHash, seats }: IntroductionRoster,
): Uint8Array {
	return crypto.hash("roster", KEY_BYTES, codeHash, ...seats.flat());
}

export function makeSeat(
	crypto: Crypto,
	codeHash: Uint8Array,
	identityKey: Uint8Array,
	throwAwaySeed: Uint8Array,
): OwnSeat {
	const opening: Opening = [
		identityKey,
		crypto.sealingKeys(throwAwaySeed).publicKey,
		crypto.random(KEY_BYTES),
	];
	const coin = crypto.random(KEY_BYTES);
	const openingHash = hashOpening(crypto, codeHash, opening);
	const coinHash = hashCoin(crypto, codeHash, openingHash, coin);
	return { seat: [openingHash, coinHash], opening, coin, throwAwaySeed };
}

function allDiffer(values: readonly Uint8Array[]): boolean {
	return new Set(values.map(bytesToHex)).size === values.length;
}

/** Whether no seat comes twice, and one is this phone's. */
export function seatsInclude(
	seats: readonly SeatCommitment[],
	own: SeatCommitment,
): boolean {
	return (
		allDiffer(seats.map(([openingHash]) => openingHash)) &&
		seats.some((seat) => equalBytes(concatBytes(...seat), concatBytes(...own)))
	);
}

export function coinsFit(
	crypto: Crypto,
	{ codeHash, seats }: IntroductionRoster,
	coins: readonly Uint8Array[],
): boolean {
	return (
		coins.length === seats.length &&
		seats.every(([openingHash, coinHash], place) => {
			const coin = coins[place];
			return (
				coin &&
				equalBytes(hashCoin(crypto, codeHash, openingHash, coin), coinHash)
			);
		})
	);
}

/** The six words of three or more people. */
export function wordsOfSeveral(
	crypto: Crypto,
	sha256: Platform["sha256"],
	roster: IntroductionRoster,
	coins: readonly Uint8Array[],
): Promise<string[]> {
	return hashToWords(sha256, "six words of several", [
		hashRoster(crypto, roster),
		...coins,
	]);
}

/** Says that this person saw the roster's words and number of people, and agreed. */
export function signYes(
	crypto: Crypto,
	roster: IntroductionRoster,
	[openingHash]: SeatCommitment,
	{ privateKey }: KeyPair,
): Uint8Array {
	const covered = concatBytes(hashRoster(crypto, roster), openingHash);
	return crypto.sign("introduction yes", covered, privateKey);
}

/** Who is in each seat, and their signed yes. */
export interface Reveal {
	openings: Opening[];
	yeses: Uint8Array[];
}

/** Whether each seat holds a different person who said yes, with the code's owner first. */
export function revealFits(
	crypto: Crypto,
	roster: IntroductionRoster,
	hostId: string,
	{ openings, yeses }: Reveal,
): boolean {
	const { codeHash, seats } = roster;
	const rosterHash = hashRoster(crypto, roster);
	return (
		openings.length === seats.length &&
		allDiffer(openings.map(([identityKey]) => identityKey)) &&
		seats.every(([openingHash], place) => {
			const [opening, yes] = [openings[place], yeses[place]];
			if (!opening || !yes) return false;
			const [identityKey] = opening;
			const covered = concatBytes(rosterHash, openingHash);
			return (
				(place > 0 || equalBytes(identityKey, hexToBytes(hostId))) &&
				equalBytes(hashOpening(crypto, codeHash, opening), openingHash) &&
				crypto.verify("introduction yes", covered, yes, identityKey)
			);
		})
	);
}
