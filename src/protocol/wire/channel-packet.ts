import { concatBytes, equalBytes } from "@noble/ciphers/utils.js";
import { type Crypto, NONCE_BYTES } from "@/src/protocol/crypto";
import { type BundlePlace, bundleField, readBundleField } from "./bundles";
import { markFor } from "./labels";
import {
	channelHeadLength,
	handlingOf,
	hasMark,
	LOCK_BYTES,
	MARK_BYTES,
	packetId,
	SALT_BYTES,
	TAG_BYTES,
	typeByte,
	withoutMark,
} from "./packet";
import { pad, unpad } from "./padding";

export const RECEIPT_SECRET_BYTES = 12;
const TAG_LABEL = "packet-tag";
const TAG_RANDOM_BYTES = 5;
const SALT_AT = 1 + TAG_BYTES;
const LOCK_AT = SALT_AT + SALT_BYTES;
/** Enough of a stored packet to read its tag and to check a receipt. */
export const HEAD_BYTES = LOCK_AT + LOCK_BYTES;

export function makeTag(crypto: Crypto, key: Uint8Array): Uint8Array {
	const random = crypto.random(TAG_RANDOM_BYTES);
	const check = crypto.hasher(TAG_LABEL, random)(key);
	return concatBytes(random, check).slice(0, TAG_BYTES);
}

/** A chance match, one in 16 million, costs one failed decryption. */
export function keysFitting<Key extends { inbound: Uint8Array }>(
	crypto: Crypto,
	tag: Uint8Array,
	keys: readonly Key[],
): Key[] {
	const checkUnder = crypto.hasher(
		TAG_LABEL,
		tag.subarray(0, TAG_RANDOM_BYTES),
	);
	const [first, second, third] = tag.subarray(TAG_RANDOM_BYTES);
	return keys.filter(({ inbound }) => {
		const check = checkUnder(inbound);
		return check[0] === first && check[1] === second && check[2] === third;
	});
}

export function tagOf(head: Uint8Array): Uint8Array {
	return head.slice(1, SALT_AT);
}

export function bundleOf(content: Uint8Array): BundlePlace | null {
	return handlingOf(content).variant === "bundled"
		? readBundleField(content.subarray(HEAD_BYTES))
		: null;
}

function saltOf(head: Uint8Array): Uint8Array {
	return head.subarray(SALT_AT, LOCK_AT);
}

/** Whoever shows this ends the packet on every relay. */
export function receiptSecret(
	crypto: Crypto,
	head: Uint8Array,
	key: Uint8Array,
): Uint8Array {
	return crypto.hash("receipt-secret", RECEIPT_SECRET_BYTES, key, saltOf(head));
}

function lockFor(
	crypto: Crypto,
	head: Uint8Array,
	secret: Uint8Array,
): Uint8Array {
	return crypto.hash("receipt-lock", LOCK_BYTES, null, saltOf(head), secret);
}

/** How a relay, which holds no key, knows that a receipt is real. */
export function unlocks(
	crypto: Crypto,
	head: Uint8Array,
	secret: Uint8Array,
): boolean {
	return (
		handlingOf(head).kind === "channel" &&
		equalBytes(
			lockFor(crypto, head, secret),
			head.subarray(LOCK_AT, HEAD_BYTES),
		)
	);
}

// Phones take additional data only as text, so the nonce binds the header.
function nonceFor(
	crypto: Crypto,
	head: Uint8Array,
	challenge: Uint8Array | null,
): Uint8Array {
	const parts = challenge ? [head, challenge] : [head];
	return crypto.hash("packet-nonce", NONCE_BYTES, null, ...parts);
}

interface ChannelSealing {
	key: Uint8Array;
	tag: Uint8Array;
	store: boolean;
	/** Its holders can end the packet. By default `key`; in a group, one that only the author has. */
	endingKey?: Uint8Array;
	/** Whether the recipient can pick it out by its mark. If not, the mark is random. */
	marked?: boolean;
	bundle?: BundlePlace | null;
	/** Relays treat it as a text, whatever its length. */
	long?: boolean;
	/** A neighbour's challenge makes a packet that opens on that link alone; null, one for relays. */
	challenge: Uint8Array | null;
}

function makeHead(
	crypto: Crypto,
	{ key, tag, store, endingKey = key, bundle, long, challenge }: ChannelSealing,
): Uint8Array {
	const unbundled = long ? "long" : undefined;
	const variant = bundle ? "bundled" : unbundled;
	const start = concatBytes(
		typeByte({ kind: "channel", variant, store, relay: challenge === null }),
		tag,
		crypto.random(SALT_BYTES),
	);
	if (!store) return start;
	const lock = lockFor(crypto, start, receiptSecret(crypto, start, endingKey));
	return concatBytes(start, lock, ...(bundle ? [bundleField(bundle)] : []));
}

export function sealForChannel(
	crypto: Crypto,
	payload: Uint8Array,
	sealing: ChannelSealing,
): Uint8Array {
	const head = makeHead(crypto, sealing);
	const nonce = nonceFor(crypto, head, sealing.challenge);
	const sealed = crypto.encrypt("packet", pad(payload), nonce, sealing.key);
	if (!hasMark(head)) return concatBytes(head, sealed);
	const content = concatBytes(head, sealed, crypto.random(MARK_BYTES));
	if (sealing.marked)
		content.set(
			markFor(crypto, packetId(crypto, content), sealing.key),
			content.length - MARK_BYTES,
		);
	return content;
}

/** `challenge` is the one that this phone sent on the link that brought the packet. */
export function openFromChannel(
	crypto: Crypto,
	content: Uint8Array,
	key: Uint8Array,
	challenge: Uint8Array | null,
): Uint8Array | null {
	const { relay } = handlingOf(content);
	const head = content.subarray(0, channelHeadLength(content));
	const padded = crypto.decrypt(
		"packet",
		withoutMark(content).subarray(head.length),
		nonceFor(crypto, head, relay ? null : challenge),
		key,
	);
	return padded && unpad(padded);
}
