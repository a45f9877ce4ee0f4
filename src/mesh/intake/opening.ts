import {
	openFromChannel,
	receiptSecret,
	tagOf,
} from "@/src/protocol/wire/channel-packet";
import { handlingOf, type Packet } from "@/src/protocol/wire/packet";
import { openPublic } from "@/src/protocol/wire/public-packet";
import { openSealed } from "@/src/protocol/wire/sealed-packet";
import type { Transaction } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import type { Context } from "../context";
import { type Arrival, type Channel, MAX_PAYLOAD_BYTES } from "../types";

type Opened = Pick<Arrival, "origin" | "payload">;

/** `onward` covers a stranger's packet, a refused one, and one that others should get too. */
type Verdict =
	| { fate: "forged" | "onward" }
	| { fate: "home"; channel: Channel; secret: Uint8Array };

function open(
	{ crypto, identity, keyIndex, rotation }: Context,
	content: Uint8Array,
	challenge: Uint8Array | null,
): Opened | null {
	const { kind } = handlingOf(content);
	if (kind === "unknown") return null;
	if (kind === "public") {
		const post = openPublic(crypto, content);
		return (
			post && { origin: { kind, author: post.author }, payload: post.payload }
		);
	}
	if (kind === "sealed") {
		for (const keys of [...rotation.waveKeys(), identity.sealing]) {
			const payload = openSealed(crypto, content, keys);
			if (payload)
				return { origin: { kind, publicKey: keys.publicKey }, payload };
		}
		return null;
	}
	for (const key of keyIndex.fitting(tagOf(content))) {
		const payload = openFromChannel(crypto, content, key.inbound, challenge);
		if (payload) return { origin: { kind, key }, payload };
	}
	return null;
}

/** Opens a packet if this phone can, and puts it to the host. Its `hops` include the last link. */
export async function present(
	context: Context,
	tx: Transaction,
	{ content, hops, remaining }: Packet,
	link: { id: PeerId; challenge: Uint8Array | null },
): Promise<Verdict> {
	const opened = open(context, content, link.challenge);
	if (!opened)
		return {
			fate: handlingOf(content).kind === "public" ? "forged" : "onward",
		};
	const { origin, payload } = opened;
	const admitted =
		payload.length <= MAX_PAYLOAD_BYTES &&
		(await context.receive(tx, { ...opened, remaining, hops, link: link.id }));
	if (!admitted || origin.kind !== "channel" || origin.key.shared)
		return { fate: "onward" };
	return {
		fate: "home",
		channel: origin.key.channel,
		secret: receiptSecret(context.crypto, content, origin.key.inbound),
	};
}
