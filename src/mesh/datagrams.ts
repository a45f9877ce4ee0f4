import { BoundedMap } from "@/src/lib/bounded-map";
import { TokenBucket } from "@/src/lib/token-bucket";
import {
	handlingOf,
	isBulk,
	MAX_HOPS,
	type Packet,
	type PacketId,
	packetId,
} from "@/src/protocol/wire/packet";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import { directLinks, seal } from "./addressing";
import { present } from "./intake/opening";
import { DATAGRAMS } from "./limits";
import { type Link, perLink } from "./links/link";
import type { Relay } from "./relay";
import type { Sending } from "./types";

/** Packets that go now or never. Nobody stores them, so they are sent whole rather than offered. */
export interface Datagrams {
	/** Seals the packet at once. The result sends it. */
	prepare(sending: Sending): () => void;
	/** The packet's `hops` include the last link. */
	take(
		tx: Transaction,
		link: Link,
		id: PacketId,
		packet: Packet,
	): Promise<void>;
	taken(tx: Transaction, id: PacketId): Promise<void>;
}

export function createDatagrams(relay: Relay): Datagrams {
	const { clock, crypto, neighbourhood, scope } = relay;
	/** The fewest hops that each has come by; 0 if it goes no further from here. */
	const seen = new BoundedMap<PacketId, number>(DATAGRAMS.remembered);
	/** The packets sent under each name, until a neighbour takes one. */
	const untaken = new Map<string, PacketId[]>();
	const forOneLink = perLink(
		() => new TokenBucket(clock, DATAGRAMS.forOneLink),
	);
	const forAllLinks = new TokenBucket(clock, DATAGRAMS.forAllLinks);

	function awaitTaking(ref: string, ids: PacketId[]): void {
		untaken.set(ref, ids);
		const giveUp = (): void =>
			relay.later("giving up a packet", async (tx) => {
				if (untaken.get(ref) !== ids) return;
				untaken.delete(ref);
				await relay.progress(tx, ref, "expired");
			});
		if (ids.length > 0) scope.after(DATAGRAMS.takenWithin, giveUp);
		else giveUp();
	}

	function forward(from: Link, packet: Packet): void {
		const bytes = packet.content.length;
		if (packet.hops >= MAX_HOPS) return;
		if (!forOneLink(from).take(bytes) || !forAllLinks.take(bytes)) return;
		const priority = isBulk(bytes) ? Priority.media : Priority.control;
		for (const link of neighbourhood.links())
			if (link !== from) void link.say({ type: "packet", packet }, priority);
	}

	return {
		prepare({
			audience,
			payload,
			priority,
			lifetime,
			ref,
			last,
			relay: mayRelay,
		}) {
			const direct = directLinks(relay, audience, mayRelay);
			const copies = (
				mayRelay && direct.length === 0 ? [null] : direct
			).flatMap((link) => {
				const content = seal(relay, audience, payload, { store: false, link });
				return content ? { link, content, id: packetId(crypto, content) } : [];
			});
			return () => {
				for (const { link, content, id } of copies) {
					const packet = { content, hops: 0, remaining: lifetime };
					seen.set(id, 0);
					if (link && last) link.lingers = true;
					for (const to of link ? [link] : neighbourhood.links())
						void to.say({ type: "packet", packet }, priority);
				}
				if (ref !== undefined && audience.kind === "sealed")
					awaitTaking(
						ref,
						copies.map(({ id }) => id),
					);
			};
		},

		async take(tx, link, id, packet) {
			const fewest = seen.get(id);
			if (fewest !== undefined && fewest <= packet.hops) return;
			const onward =
				fewest !== undefined ||
				(await present(relay, tx, packet, link)).fate === "onward";
			const handling = handlingOf(packet.content);
			tx.afterCommit(() => {
				seen.set(id, onward ? packet.hops : 0);
				if (onward && handling.relay) forward(link, packet);
				if (handling.kind === "sealed" && packet.hops === 1)
					void link.say({ type: "taken", ids: [id] });
			});
		},

		async taken(tx, id) {
			for (const [ref, ids] of untaken) {
				if (!ids.includes(id)) continue;
				await relay.progress(tx, ref, "relayed");
				untaken.delete(ref);
			}
		},
	};
}
