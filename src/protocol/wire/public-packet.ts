import { concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import type { KeyPair } from "@/src/platform/sodium";
import { type Crypto, KEY_BYTES, SIGNATURE_BYTES } from "@/src/protocol/crypto";
import { FieldReader, uintBytes } from "./fields";
import { type Handling, handlingOf, SALT_BYTES, typeByte } from "./packet";

const LABEL = "public-packet";
const TOPIC_BYTES = 5;
const REVISION_BYTES = 4;

/** Of an author's public packets on one topic, relays keep only those of the highest revision. */
export interface Edition {
	topic: string;
	revision: number;
}

export function editionField(
	crypto: Crypto,
	{ topic, revision }: Edition,
): Uint8Array {
	return concatBytes(
		crypto.hash("public-topic", TOPIC_BYTES, null, utf8ToBytes(topic)),
		uintBytes(revision, REVISION_BYTES),
	);
}

/** `series` is the author's key and the topic. Null unless the packet is public. It checks no signature. */
export function editionOf(
	content: Uint8Array,
): { series: Uint8Array; revision: number } | null {
	if (handlingOf(content).kind !== "public") return null;
	const fields = new FieldReader(content.subarray(1));
	return {
		series: fields.bytes(KEY_BYTES + TOPIC_BYTES).slice(),
		revision: fields.uint(REVISION_BYTES),
	};
}

/** `edition` takes the first bytes of the salt. Without one the topic is random, so the packet replaces nothing. */
export function signPublic(
	crypto: Crypto,
	payload: Uint8Array,
	author: KeyPair,
	{ variant, store, relay }: Omit<Handling, "kind">,
	edition: Uint8Array = new Uint8Array(),
): Uint8Array {
	const signed = concatBytes(
		typeByte({ kind: "public", variant, store, relay }),
		author.publicKey,
		edition,
		crypto.random(SALT_BYTES - edition.length),
		payload,
	);
	return concatBytes(signed, crypto.sign(LABEL, signed, author.privateKey));
}

export function openPublic(
	crypto: Crypto,
	content: Uint8Array,
): { author: Uint8Array; payload: Uint8Array } | null {
	const signed = content.subarray(0, -SIGNATURE_BYTES);
	const author = signed.slice(1, 1 + KEY_BYTES);
	return crypto.verify(LABEL, signed, content.slice(signed.length), author)
		? { author, payload: signed.slice(1 + KEY_BYTES + SALT_BYTES) }
		: null;
}
