import { receiptExpiry } from "@/src/mesh/relay/tombstones";
import { receiptSecret } from "@/src/protocol/wire/channel-packet";
import { mayPassForFile, packetId } from "@/src/protocol/wire/packet";
import { awaitReceipt } from "@/src/stores/mesh/awaited-receipts";
import { noteCopy, type OutboxRow, payloadOf } from "@/src/stores/mesh/outbox";
import {
	findHead,
	removePacket,
	storePacket,
} from "@/src/stores/mesh/relay-packets";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import { ownEndingKey, seal } from "../addressing";
import { RECEIPTS } from "../limits";
import type { Relay } from "../relay";
import type { Way } from "../relay/forwarding";
import { audienceOf, bundleOfRow, receiptFor, sendingKeyOf } from "./audience";
import { steer } from "./steering";

/** Takes a row's copy out of the relay store. */
export async function dropCopy(
	{ forwarding, tombstones }: Relay,
	tx: Transaction,
	{ id, copyId, channel }: OutboxRow,
): Promise<void> {
	if (!copyId) return;
	await removePacket(tx, copyId);
	await noteCopy(tx, id, null);
	await tombstones.remember(tx, { id: copyId, secret: null, channel });
	tx.afterCommit(() => forwarding.forget(copyId));
}

/** Gives the receipt that nobody else can give for a copy on a shared channel, so that relays drop it. */
export async function endSharedCopy(
	relay: Relay,
	tx: Transaction,
	{ copyId, channel }: OutboxRow,
): Promise<void> {
	const held = copyId && (await findHead(tx, copyId));
	if (!held || channel === null) return;
	const secret = receiptSecret(relay.crypto, held.head, ownEndingKey(relay));
	await relay.tombstones.end(tx, held, { secret, channel });
}

/**
 * Seals a row for relays, in place of any earlier copy, and steers it to one phone, keeps it
 * for those who draw it, or offers it to all. In the store it looks to neighbours like any carried packet.
 */
export async function launchCopy(
	relay: Relay,
	tx: Transaction,
	row: OutboxRow,
	way: Way | "kept" | undefined,
): Promise<void> {
	const { crypto, forwarding, lifetime } = relay;
	const { expiresAt } = row;
	const at = lifetime.now();
	await dropCopy(relay, tx, row);
	const payload = await payloadOf(tx, row.id);
	const content =
		payload &&
		seal(relay, audienceOf(row), payload, {
			store: true,
			link: null,
			worth: row.worth ?? undefined,
			edition: row.edition ?? undefined,
			bundle: bundleOfRow(row),
			long: row.priority < Priority.media && mayPassForFile(row.bytes),
		});
	if (!content) return;
	const id = packetId(crypto, content);
	const key = sendingKeyOf(relay, row)?.id ?? null;
	const receipt = receiptFor(relay, row, id, content);

	await storePacket(tx, {
		id,
		content,
		expiresAt,
		hops: 0,
		source: null,
		spread: way || receipt ? 0 : 1,
	});
	await noteCopy(tx, row.id, { id, key, at });
	if (receipt)
		await awaitReceipt(tx, receipt, receiptExpiry(expiresAt), RECEIPTS.awaited);
	if (way === "kept") return;
	tx.afterCommit(() =>
		receipt
			? steer(relay, { ...row, id, content, channel: receipt.channel }, way)
			: forwarding.offer({ id, hops: 0 }),
	);
}
