import { BoundedMap } from "@/src/lib/bounded-map";
import type { Unsubscribe } from "@/src/lib/watchable";
import { type PacketId, packetId } from "@/src/protocol/wire/packet";
import type { AwaitedReceipt } from "@/src/stores/mesh/awaited-receipts";
import { type OutboxRow, payloadOf } from "@/src/stores/mesh/outbox";
import { seal } from "../addressing";
import { DIRECT_AWAITED } from "../limits";
import type { Link } from "../links/link";
import type { Relay } from "../relay";
import { audienceOf, receiptFor } from "./audience";

/**
 * Hands outbox rows to the link that they are meant for. Each is sealed as it
 * leaves, for that link alone, so a recording of it is of no use elsewhere.
 */
export interface Direct {
	handOver(row: OutboxRow, link: Link): void;
	/** On its way or awaiting its receipt: on this link, or on any. */
	isUnderWay(rowId: number, link?: Link): boolean;
	awaited(id: PacketId): AwaitedReceipt | undefined;
	/** No receipt counts for this row any more. */
	forget(rowId: number): void;
}

export function createDirect(
	relay: Relay,
	onSilence: (row: OutboxRow, link: Link) => void,
): Direct {
	const underWay = new Map<number, Map<Link, Unsubscribe>>();
	const receipts = new BoundedMap<PacketId, AwaitedReceipt>(DIRECT_AWAITED);

	return {
		handOver(row, link) {
			const links = underWay.get(row.id) ?? new Map<Link, Unsubscribe>();
			if (links.has(link)) return;
			const cancel = relay.sendQueue.push(
				link,
				row.priority,
				async (db) => {
					const payload = await payloadOf(db, row.id);
					const content =
						payload &&
						seal(relay, audienceOf(row), payload, { store: true, link });
					if (!content) return undefined;
					const id = packetId(relay.crypto, content);
					const receipt = receiptFor(relay, row, id, content);
					if (receipt) receipts.set(id, receipt);
					return { content, hops: 0, expiresAt: row.expiresAt };
				},
				() => {
					links.delete(link);
					if (links.size === 0) underWay.delete(row.id);
					onSilence(row, link);
				},
			);
			underWay.set(row.id, links.set(link, cancel));
		},
		isUnderWay: (rowId, link) =>
			link ? (underWay.get(rowId)?.has(link) ?? false) : underWay.has(rowId),
		awaited: (id) => receipts.get(id),
		forget(rowId) {
			for (const cancel of underWay.get(rowId)?.values() ?? []) cancel();
			underWay.delete(rowId);
			receipts.deleteWhere(({ outboxId }) => outboxId === rowId);
		},
	};
}
