import { reachOf } from "@/src/protocol/wire/bundles";
import { bundleOf } from "@/src/protocol/wire/channel-packet";
import type { Packet, PacketId } from "@/src/protocol/wire/packet";
import type { Course } from "@/src/protocol/wire/path";
import { listSupersededBy } from "@/src/stores/mesh/editions";
import { chooseEvicted } from "@/src/stores/mesh/eviction";
import { storePacket } from "@/src/stores/mesh/relay-packets";
import { settleEvicted } from "@/src/stores/mesh/settled-packets";
import type { Transaction } from "@/src/stores/transaction";
import { BUNDLES, RECEIPTS, RELAY_STORE } from "../limits";
import type { Link } from "../links/link";
import type { Relay } from "../relay";
import { routeOn } from "./routing";

/** Stores a packet for others and moves it on, along its course if it has one. Its `hops` include the last link. */
export async function carry(
	relay: Relay,
	tx: Transaction,
	link: Link,
	id: PacketId,
	packet: Packet,
	course: Course | undefined,
): Promise<void> {
	const { fetcher, flows, forwarding, lifetime } = relay;
	const { content } = packet;
	const offeredBy = fetcher.holders(id);
	const holders = [{ link, hops: packet.hops - 1 }, ...offeredBy];
	const within = (most: number): Link[] => [
		...new Set(
			holders.filter((each) => each.hops <= most).map((each) => each.link),
		),
	];
	// A shorter way may have been offered while this one was being fetched.
	const hops = Math.min(...holders.map((each) => each.hops)) + 1;
	const bundle = bundleOf(content);
	const onlyDrawn = bundle && offeredBy.length === 0;
	const spread = hops < reachOf(bundle) && !course && !onlyDrawn ? 1 : 0;
	const expiresAt = lifetime.now() + packet.remaining;
	const keptUntil =
		onlyDrawn && !flows.isKept(bundle.name)
			? Math.min(expiresAt, lifetime.now() + BUNDLES.passingKeptFor)
			: expiresAt;
	const held = {
		id,
		content,
		hops,
		spread,
		expiresAt,
		keptUntil,
		source: link.id,
	} as const;

	// Whoever brought it keeps a copy, so a power cut only means fetching it again.
	tx.skipFlush();
	await storePacket(tx, held, link.channels.length > 0);
	await settleEvicted(tx, await listSupersededBy(tx, content), RECEIPTS.kept);
	// Remembered, or two full stores would trade their evicted packets for ever.
	await settleEvicted(
		tx,
		await chooseEvicted(tx, RELAY_STORE, held),
		RECEIPTS.kept,
	);

	tx.afterCommit(() => {
		if (course) routeOn(relay, link, id, content, course);
		else if (spread) forwarding.offer({ id, hops }, within(hops + 1));
		if (bundle) flows.arrived(bundle);
		for (const author of within(0))
			void author.say({ type: "taken", ids: [id] });
		relay.sweep(keptUntil);
	});
}
