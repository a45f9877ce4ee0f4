import { KEY_BYTES } from "@/src/protocol/crypto";
import { sealForChannel } from "@/src/protocol/wire/channel-packet";
import { signPublic } from "@/src/protocol/wire/public-packet";
import { sealToKey } from "@/src/protocol/wire/sealed-packet";
import type { Link } from "./links/link";
import type { Relay } from "./relay";
import type { Audience, ChannelKey, Sending } from "./types";

export function sendingKey(
	{ keyIndex }: Relay,
	audience: Audience,
): ChannelKey | undefined {
	if (audience.kind !== "channel") return undefined;
	return audience.pinnedKey === undefined
		? keyIndex.sending(audience.channel)
		: keyIndex.byId(audience.pinnedKey);
}

/** The links that get a packet from this phone's own hand. None means relays, or waiting. */
export function directLinks(
	{ keyIndex, neighbourhood }: Relay,
	audience: Audience,
	mayRelay: boolean,
): Link[] {
	const proved =
		audience.kind === "channel" ? neighbourhood.proving(audience.channel) : [];
	if (mayRelay || proved.length > 0) return proved;
	if (audience.kind === "public") return neighbourhood.links();
	const via = neighbourhood.link(audience.via);
	if (via) return [via];
	const couldBeAnyone =
		audience.kind === "channel"
			? !keyIndex.sending(audience.channel)?.provesLinks
			: audience.via === undefined;
	return couldBeAnyone ? neighbourhood.links() : [];
}

/** Ends the packets that this phone writes on shared channels. No other member has it. */
export function ownEndingKey({ crypto, identity }: Relay): Uint8Array {
	return crypto.hash(
		"ending key",
		KEY_BYTES,
		null,
		identity.signing.privateKey,
	);
}

interface Sealing extends Pick<Sending, "store" | "worth" | "bundle"> {
	link: Link | null;
	edition?: Uint8Array;
	/** It holds words, though relays would take it for a file by its length. */
	long?: boolean;
}

/** Seals for one link or, with none, for relays. Null when there is no usable key. */
export function seal(
	relay: Relay,
	audience: Audience,
	payload: Uint8Array,
	{ store, link, worth, bundle, edition, long }: Sealing,
): Uint8Array | null {
	const { crypto, identity, rotation } = relay;
	const handling = { store, relay: link === null };
	const ordinary = long ? "long" : undefined;
	if (audience.kind === "public")
		return signPublic(
			crypto,
			payload,
			identity.signing,
			{
				...handling,
				variant: worth === "emergency" ? worth : ordinary,
			},
			edition,
		);
	if (audience.kind === "sealed")
		return sealToKey(crypto, payload, audience.publicKey, handling);
	const key = sendingKey(relay, audience);
	if (!key) return null;
	return sealForChannel(crypto, payload, {
		key: key.outbound,
		tag: rotation.tag(key),
		store,
		long,
		challenge: link?.theirChallenge ?? null,
		...(key.shared
			? { endingKey: ownEndingKey(relay), bundle }
			: { marked: worth === "mail" }),
	});
}
