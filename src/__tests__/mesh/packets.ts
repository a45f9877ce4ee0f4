import { utf8ToBytes } from "@noble/ciphers/utils.js";
import { HOUR } from "@/src/lib/durations";
import { sealForChannel } from "@/src/protocol/wire/channel-packet";
import { packetId } from "@/src/protocol/wire/packet";
import { signPublic } from "@/src/protocol/wire/public-packet";
import { heldAmong, storePacket } from "@/src/stores/mesh/relay-packets";

/** A packet between two people who are not in the test. */
export const strangersPacket = (crypto, bytes = 125) =>
	sealForChannel(crypto, new Uint8Array(bytes), {
		key: crypto.random(32),
		tag: crypto.random(8),
		store: true,
		challenge: null,
	});

export const postUnderFreshKey = (crypto, text, variant) =>
	signPublic(crypto, utf8ToBytes(text), crypto.signingKeys(crypto.random(32)), {
		variant,
		store: true,
		relay: true,
	});

export const sosUnderFreshKey = (crypto, text) =>
	postUnderFreshKey(crypto, text, "emergency");

export const holds = async (node, ids) =>
	(await node.storage.transact((db) => heldAmong(db, ids))).length;

/** Puts packets straight into a relay store, as if `source` had brought them. Returns their IDs. */
export function plant(node, contents, source = "earlier", fromContact = false) {
	return node.storage.transact(async (tx) => {
		const ids = [];
		for (const content of contents) {
			const id = packetId(node.crypto, content);
			await storePacket(
				tx,
				{ id, content, source, hops: 2, spread: 1, expiresAt: 72 * HOUR },
				fromContact,
			);
			ids.push(id);
		}
		return ids;
	});
}

export const many = (count, make) => Array.from({ length: count }, make);
