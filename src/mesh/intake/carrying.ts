import { tagOf } from "@/src/protocol/wire/channel-packet";
import {
	isBulk,
	MAX_HOPS,
	type Packet,
	type PacketId,
} from "@/src/protocol/wire/packet";
import type { Path } from "@/src/protocol/wire/path";
import { chooseEvicted } from "@/src/stores/mesh/eviction";
import { storePacket } from "@/src/stores/mesh/relay-packets";
import { settleEvicted } from "@/src/stores/mesh/settled-packets";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import { RECEIPTS, RELAY_STORE } from "../limits";
import type { Link } from "../links/link";
import type { Relay } from "../relay";

/** Stores a packet for others and moves it on. Its `hops` include the last link. */
export async function carry(
	relay: Relay,
	tx: Transaction,
	link: Link,
	id: PacketId,
	{ content, hops, remaining }: Packet,
	[turn, ...path]: Path,
): Promise<void> {
	const { fetcher, forwarding, lifetime, neighbourhood } = relay;
	const onward = hops < MAX_HOPS;
	const next = neighbourhood
		.links()
		.find((other) => other !== link && other.turn === turn);
	const spread = onward && !next ? 1 : 0;
	const expiresAt = lifetime.now() + remaining;

	// Whoever brought it keeps a copy, so a power cut only means fetching it again.
	tx.skipFlush();
	await storePacket(
		tx,
		{ id, content, hops, spread, expiresAt, source: link.id },
		link.channels.length > 0,
	);
	// Remembered, or two full stores would trade their evicted packets for ever.
	await settleEvicted(tx, await chooseEvicted(tx, RELAY_STORE), RECEIPTS.kept);

	tx.afterCommit(() => {
		const holders = [link, ...fetcher.arrived(id)];
		const priority = isBulk(content.length) ? Priority.media : Priority.text;
		if (next)
			forwarding.push(
				{ link: next, path },
				{ id, priority, tag: tagOf(content) },
			);
		else if (onward) forwarding.offer({ id, hops }, holders);
		if (hops === 1) void link.say({ type: "taken", ids: [id] });
		relay.sweep(expiresAt);
	});
}
