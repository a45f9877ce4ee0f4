import { BoundedMap } from "@/src/lib/bounded-map";
import type { Datagrams } from "@/src/mesh/datagrams";
import { giveReceipts } from "@/src/mesh/relay/tombstones";
import { bundleOf, tagOf, unlocks } from "@/src/protocol/wire/channel-packet";
import type { Receipt } from "@/src/protocol/wire/messages";
import {
	handlingOf,
	type Packet,
	type PacketId,
	packetId,
} from "@/src/protocol/wire/packet";
import type { Course } from "@/src/protocol/wire/path";
import { isSuperseded } from "@/src/stores/mesh/editions";
import { findHead } from "@/src/stores/mesh/relay-packets";
import type { Transaction } from "@/src/stores/transaction";
import { RECEIPTS } from "../limits";
import { type Link, perLink } from "../links/link";
import type { Outbox } from "../outbox";
import type { Relay } from "../relay";
import { carry } from "./carrying";
import { siftKnown } from "./offers";
import { present } from "./opening";
import { routeOn } from "./routing";

/** The packet's `hops` include the last link. */
type Take = (
	tx: Transaction,
	link: Link,
	id: PacketId,
	packet: Packet,
	course?: Course,
) => Promise<void>;

interface PacketIntake {
	packet(
		tx: Transaction,
		link: Link,
		packet: Packet,
		course?: Course,
	): Promise<void>;
	receipt(tx: Transaction, link: Link, receipt: Receipt): Promise<void>;
}

export function createPacketIntake(
	relay: Relay,
	outbox: Outbox,
	datagrams: Datagrams,
): PacketIntake {
	const { crypto, fetcher, forwarding, tombstones } = relay;
	const earlyReceipts = perLink(
		() => new BoundedMap<PacketId, Uint8Array>(RECEIPTS.early),
	);

	const takeDirect: Take = async (tx, link, id, packet) => {
		const verdict = await present(relay, tx, packet, link);
		if (verdict.fate !== "home") return;
		link.everShown.add(verdict.channel);
		tx.afterCommit(() => giveReceipts(link, [{ id, secret: verdict.secret }]));
	};

	const takeRelayed: Take = async (tx, link, id, packet, course) => {
		// A piece that was drawn twice is no offer to carry it.
		if (bundleOf(packet.content) && (await findHead(tx, id))) return;
		// A new path may share its first relays with the one that broke.
		if (course && forwarding.isRouted(id) && (await findHead(tx, id))?.source)
			return tx.afterCommit(() => {
				routeOn(relay, link, id, packet.content, course);
				if (packet.hops === 1) void link.say({ type: "taken", ids: [id] });
			});
		const offer = { id, hops: packet.hops - 1 };
		const [unknown] = await siftKnown(relay, outbox, tx, link, [offer]);
		if (unknown && (await isSuperseded(tx, packet.content)))
			return tombstones.remember(tx, { id, secret: null, channel: null });
		const verdict = unknown && (await present(relay, tx, packet, link));
		if (verdict?.fate === "home") {
			const { secret, channel } = verdict;
			await tombstones.remember(tx, { id, secret, channel });
			const others = fetcher.holders(id).map((holder) => holder.link);
			if (course) relay.routes.learn(channel, { link, path: course.back });
			tx.afterCommit(() => {
				for (const holder of new Set([link, ...others]))
					giveReceipts(holder, [{ id, secret }]);
			});
		} else if (verdict?.fate === "onward") {
			const secret = earlyReceipts(link).get(id);
			if (secret && unlocks(crypto, packet.content, secret))
				await tombstones.remember(tx, { id, secret, channel: null });
			else await carry(relay, tx, link, id, packet, course);
		}
	};

	return {
		async packet(tx, link, sent, course) {
			const id = packetId(crypto, sent.content);
			const allowed =
				fetcher.wasAsked(link, id) ||
				fetcher.allows(link, { id, hops: sent.hops });
			if (!allowed) return;
			const handling = handlingOf(sent.content);
			const stored = handling.relay ? takeRelayed : takeDirect;
			const take: Take = handling.store ? stored : datagrams.take;
			await take(tx, link, id, { ...sent, hops: sent.hops + 1 }, course);
			tx.afterCommit(() => fetcher.arrived(id));
		},

		async receipt(tx, link, receipt) {
			const { id, secret, path = [] } = receipt;
			const from = { link, path };
			const held = await findHead(tx, id);
			if (held) {
				if (!unlocks(crypto, held.head, secret)) return;
				forwarding.heard(id, tagOf(held.head));
				if (held.source !== null)
					await tombstones.end(tx, held, { secret, from });
			} else if (fetcher.wasAsked(link, id)) {
				earlyReceipts(link).set(id, secret);
				fetcher.gone(link, [id]);
			}
			await outbox.receipt(tx, from, receipt);
		},
	};
}
