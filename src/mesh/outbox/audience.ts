import { type BundlePlace, readBundleField } from "@/src/protocol/wire/bundles";
import { receiptSecret } from "@/src/protocol/wire/channel-packet";
import type { PacketId } from "@/src/protocol/wire/packet";
import type { AwaitedReceipt } from "@/src/stores/mesh/awaited-receipts";
import type { OutboxRow } from "@/src/stores/mesh/outbox";
import { sendingKey } from "../addressing";
import type { Relay } from "../relay";
import type { Audience, ChannelKey } from "../types";

export function audienceOf(row: OutboxRow): Audience {
	const { channel, publicKey } = row;
	const via = row.via ?? undefined;
	const pinnedKey = row.pinnedKey ?? undefined;
	if (channel !== null) return { kind: "channel", channel, via, pinnedKey };
	return publicKey ? { kind: "sealed", publicKey, via } : { kind: "public" };
}

export function bundleOfRow({ bundle }: OutboxRow): BundlePlace | undefined {
	return bundle ? readBundleField(bundle) : undefined;
}

export function sendingKeyOf(
	relay: Relay,
	row: OutboxRow,
): ChannelKey | undefined {
	return sendingKey(relay, audienceOf(row));
}

/** The receipt that a packet just sealed from this row would bring, if it can bring one. */
export function receiptFor(
	relay: Relay,
	row: OutboxRow,
	id: PacketId,
	content: Uint8Array,
): AwaitedReceipt | null {
	const key = sendingKeyOf(relay, row);
	if (!key || key.shared) return null;
	const secret = receiptSecret(relay.crypto, content, key.outbound);
	return { id, secret, outboxId: row.id, ref: row.ref, channel: key.channel };
}
