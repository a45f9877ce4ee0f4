import { utf8ToBytes } from "@noble/ciphers/utils.js";
import { type Crypto, KEY_BYTES } from "./crypto";

const CHANNEL_KINDS = [
	"contact",
	"reply",
	"introduction",
	"unfinished",
	"group",
	"membership",
	"fill",
	"photo",
] as const;
export type ChannelKind = (typeof CHANNEL_KINDS)[number];

/** Whoever drew the secret is its `maker`. In a `shared` channel everyone uses one key. */
export type ChannelRole = "maker" | "taker" | "shared";

export function channelOf(kind: ChannelKind, subject: string): string {
	return `${kind}:${subject}`;
}

export function kindOfChannel(channel: string): ChannelKind | undefined {
	return CHANNEL_KINDS.find((kind) => channel.startsWith(`${kind}:`));
}

/** The contact, group or exchange that a channel belongs to. */
export function subjectOfChannel(channel: string): string {
	return channel.slice(channel.indexOf(":") + 1);
}

/** One key for each direction, so that a packet cannot be reflected to its author. */
export function directionKeys(
	crypto: Crypto,
	kind: ChannelKind,
	secret: Uint8Array,
	role: ChannelRole,
): { outbound: Uint8Array; inbound: Uint8Array } {
	// An unfinished pair has the keys that it will have as a contact, so that either end may finish first.
	const use = kind === "unfinished" ? "contact" : kind;
	const from = (sender: ChannelRole): Uint8Array =>
		crypto.hash(
			"direction key",
			KEY_BYTES,
			secret,
			utf8ToBytes(`${use}/${sender}`),
		);
	const other = ({ maker: "taker", taker: "maker", shared: "shared" } as const)[
		role
	];
	return { outbound: from(role), inbound: from(other) };
}
