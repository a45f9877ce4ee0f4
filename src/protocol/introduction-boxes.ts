import { concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import type { KeyPair } from "@/src/platform/sodium";
import { NICKNAME_LIMIT } from "@/src/rules/nickname";
import { type Crypto, SEAL_OVERHEAD, SIGNATURE_BYTES } from "./crypto";
import { keyField, nicknameField, sealedSecretFields } from "./fields";
import {
	hashRoster,
	type IntroductionRoster,
	openingField,
} from "./introduction";
import { defineRecord, type FieldsOf } from "./record";
import { pad, unpad } from "./wire/padding";

// The two records of Add in person that are signed, and then sealed to a throw-away key.

const joinFields = {
	opening: openingField,
	coinHash: keyField,
	/** Encrypts all that follows between this guest and the host. */
	secret: keyField,
};
const joinRecord = defineRecord(joinFields);
export type Join = FieldsOf<typeof joinFields>;

const cardFields = { nickname: nicknameField, ...sealedSecretFields };
const cardRecord = defineRecord(cardFields);
export type PairCard = FieldsOf<typeof cardFields>;

/** Room for all of a card but its nickname. */
const CARD_BYTES = 176;
/** Enough for 24 letters of any script. Only a name of joined emoji needs more. */
const NICKNAME_STEP = 112;

function paddedLength(nicknameBytes: number): number {
	return CARD_BYTES + Math.ceil(nicknameBytes / NICKNAME_STEP) * NICKNAME_STEP;
}

export const MAX_BOX_BYTES = paddedLength(NICKNAME_LIMIT.bytes) + SEAL_OVERHEAD;

function splitSignature(
	signed: Uint8Array,
): [record: Uint8Array, signature: Uint8Array] {
	return [signed.slice(0, -SIGNATURE_BYTES), signed.slice(-SIGNATURE_BYTES)];
}

/** Null if the code's throw-away key is invalid. */
export function sealJoin(
	crypto: Crypto,
	codeHash: Uint8Array,
	join: Join,
	{ privateKey }: KeyPair,
	throwAwayKey: Uint8Array,
): Uint8Array | null {
	const record = joinRecord.encode(join);
	const covered = concatBytes(codeHash, record);
	const signature = crypto.sign("introduction join", covered, privateKey);
	return crypto.seal(concatBytes(record, signature), throwAwayKey);
}

export function openJoin(
	crypto: Crypto,
	codeHash: Uint8Array,
	box: Uint8Array,
	throwAwaySeed: Uint8Array,
): Join | null {
	const signed = crypto.unseal(box, crypto.sealingKeys(throwAwaySeed));
	if (!signed) return null;
	const [record, signature] = splitSignature(signed);
	const join = joinRecord.decode(record);
	const covered = concatBytes(codeHash, record);
	return join &&
		crypto.verify("introduction join", covered, signature, join.opening[0])
		? join
		: null;
}

/** What a card's signature ties it to. `from` and `to` are identity keys. */
interface CardAddress {
	roster: IntroductionRoster;
	from: Uint8Array;
	to: Uint8Array;
}

function coveredByCard(
	crypto: Crypto,
	{ roster, from, to }: CardAddress,
	record: Uint8Array,
): Uint8Array {
	return concatBytes(hashRoster(crypto, roster), from, to, record);
}

/** The card, signed and padded, ready to be sealed. */
export function writeCard(
	crypto: Crypto,
	address: CardAddress,
	card: PairCard,
	{ privateKey }: KeyPair,
): Uint8Array {
	const record = cardRecord.encode(card);
	const covered = coveredByCard(crypto, address, record);
	return pad(
		concatBytes(record, crypto.sign("introduction card", covered, privateKey)),
		blankCard(card.nickname).length,
	);
}

/** Sealed in place of a card for a blocked person. It is as long as a real one, so the host cannot tell. */
export function blankCard(nickname: string): Uint8Array {
	return new Uint8Array(paddedLength(utf8ToBytes(nickname).length));
}

export function openCard(
	crypto: Crypto,
	address: CardAddress,
	box: Uint8Array,
	throwAwaySeed: Uint8Array,
): PairCard | null {
	const padded = crypto.unseal(box, crypto.sealingKeys(throwAwaySeed));
	const signed = padded && unpad(padded, padded.length);
	if (!signed) return null;
	const [record, signature] = splitSignature(signed);
	const covered = coveredByCard(crypto, address, record);
	return crypto.verify("introduction card", covered, signature, address.from)
		? cardRecord.decode(record)
		: null;
}
