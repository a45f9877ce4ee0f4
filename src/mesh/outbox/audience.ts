import { receiptSecret } from "@/src/protocol/wire/channel-packet";
import type { PacketId } from "@/src/protocol/wire/packet";
import type { AwaitedReceipt } from "@/src/stores/mesh/awaited-receipts";
import type { OutboxRow } from "@/src/stores/mesh/outbox";
import type { Context } from "../context";
import type { Audience, ChannelKey } from "../types";

export function audienceOf(row: OutboxRow): Audience {
	const { channel, publicKey } = row;
	const via = row.via ?? undefined;
	if (channel !== null) return { kind: "channel", channel, via };
	return publicKey ? { kind: "sealed", publicKey, via } : { kind: "public" };
}

export function sendingKeyOf(
	{ keyring }: Context,
	{ channel }: OutboxRow,
): ChannelKey | undefined {
	return channel === null ? undefined : keyring.sending(channel);
}

/** The receipt that a packet just sealed from this row would bring, if it can bring one. */
export function receiptFor(
	context: Context,
	row: OutboxRow,
	id: PacketId,
	content: Uint8Array,
): AwaitedReceipt | null {
	const key = sendingKeyOf(context, row);
	if (!key || key.shared) return null;
	const secret = receiptSecret(context.crypto, content, key.outbound);
	return { id, secret, outboxId: row.id, ref: row.ref, channel: key.channel };
}
