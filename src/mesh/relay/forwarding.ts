import { bytesToHex } from "@noble/ciphers/utils.js";
import { BoundedMap } from "@/src/lib/bounded-map";
import { createJob } from "@/src/lib/scheduler";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { SendQueue } from "@/src/mesh/links/send-queue";
import type { Offer } from "@/src/protocol/wire/messages";
import { gradeOf, type PacketId } from "@/src/protocol/wire/packet";
import type { Path } from "@/src/protocol/wire/path";
import {
	findHead,
	findPacket,
	markSpread,
	unspreadIds,
} from "@/src/stores/mesh/relay-packets";
import type { Transaction } from "@/src/stores/transaction";
import type { Priority } from "@/src/transport/types";
import type { Context } from "../context";
import { BATCH, PATHS, ROUTED, receiptPatience } from "../limits";
import type { Link } from "../links/link";
import type { Neighbourhood } from "../links/neighbourhood";
import { MAX_PAYLOAD_BYTES } from "../types";

const FILE_PATIENCE = receiptPatience(MAX_PAYLOAD_BYTES);

/** A neighbour, and the way on from there. */
export interface Way {
	link: Link;
	path: Path;
}

interface Routed {
	id: PacketId;
	tag: Uint8Array;
	priority: Priority;
	/** From this phone back to the author. */
	back: Path;
	/** The way has failed. This must `push`, `hold` or `release` the packet. */
	onBroken(): void;
}

/** A packet that is kept from spreading while a path may still deliver it. */
interface Journey {
	/** The neighbours that routed it here, or that it was routed to. */
	links: Set<Link>;
	cancel: Unsubscribe;
	/** While it is on its way: the neighbour that it went to. */
	next?: { link: Link; taken?: true; onBroken(): void };
}

/** Moves stored packets on: along a path if there is one, or else by offering them to all. */
export interface Forwarding {
	/** Sends a packet one way. `from` is the neighbour that routed it here. */
	push(way: Way, packet: Routed, from?: Link): void;
	/** Keeps a packet from spreading. `cancel` is called when the wait ends, however it does. */
	hold(id: PacketId, cancel: Unsubscribe, from?: Link): void;
	/** Gives up on paths, so that the packet is spread. */
	release(id: PacketId): void;
	/** A first relay tells the author that it has stored a packet. */
	taken(link: Link, id: PacketId): void;
	/** A neighbour reports that a packet has got no further. */
	broken(link: Link, id: PacketId): void;
	/** The neighbours that hold a routed packet too. */
	sharedWith(id: PacketId): Link[];
	/** A true receipt has come for a packet with this tag. */
	heard(id: PacketId, tag: Uint8Array): void;
	isRouted(id: PacketId): boolean;
	/** The packet has left the store. */
	forget(id: PacketId): void;
	/** Offers a spread packet to all but the links known to hold it. */
	offer(packet: Offer, holders?: (Link | undefined)[]): void;
	/** Offers a held packet from now on, unless it has gone as far as it goes unasked. */
	spread(
		tx: Transaction,
		packet: Offer & { reach: number },
		holder?: Link,
	): Promise<void>;
}

export function createForwarding(
	context: Context,
	neighbourhood: Neighbourhood,
	sendQueue: SendQueue,
): Forwarding {
	const { lifetime, scope, storage } = context;
	const piecesHeardAt = new BoundedMap<string, number>(ROUTED);
	const routed = new Map<PacketId, Journey>();

	function forget(id: PacketId): void {
		routed.get(id)?.cancel();
		routed.delete(id);
	}

	const offer: Forwarding["offer"] = ({ id, hops }, holders = []) => {
		for (const link of neighbourhood.links())
			if (!holders.includes(link)) link.offer({ id, hops });
	};

	const spread: Forwarding["spread"] = async (tx, packet, holder) => {
		if (packet.hops >= packet.reach) return;
		await markSpread(tx, packet.id, packet.hops);
		tx.afterCommit(() => {
			forget(packet.id);
			offer(packet, [holder]);
		});
	};

	// Going by the store, not by memory, also finds what a kill or a full disk left behind.
	const spreadUnanswered = createJob(context, "spreading", () =>
		storage.transact(async (tx) => {
			const ids = (await unspreadIds(tx)).filter((id) => !routed.has(id));
			for (const id of ids.slice(0, BATCH.spread)) {
				const held = await findHead(tx, id);
				if (held) await spread(tx, held, neighbourhood.link(held.source));
			}
			return ids.length > BATCH.spread ? 0 : null;
		}),
	);

	function release(id: PacketId): void {
		forget(id);
		spreadUnanswered();
	}

	function isFull(id: PacketId): boolean {
		return routed.size >= ROUTED && !routed.has(id);
	}

	function track(
		id: PacketId,
		step: Omit<Journey, "links">,
		from?: Link,
	): void {
		const links = routed.get(id)?.links ?? new Set();
		forget(id);
		for (const link of [from, step.next?.link]) if (link) links.add(link);
		routed.set(id, { ...step, links });
	}

	function textUnanswered(
		{ link, path }: Way,
		{ id, back, onBroken }: Routed,
	): void {
		const next = routed.get(id)?.next;
		// Only the author hears whether the next phone has it.
		const wentOn = link.open && (back.length > 0 || next?.taken);
		const more = wentOn ? path.length * PATHS.patienceALink : 0;
		if (more > 0) track(id, { next, cancel: scope.after(more, onBroken) });
		else onBroken();
	}

	function pieceUnanswered(link: Link, packet: Routed): void {
		const heardAt = piecesHeardAt.get(bytesToHex(packet.tag));
		// While earlier pieces are still arriving, this one is in a queue, not lost.
		const flowing =
			link.open &&
			heardAt !== undefined &&
			lifetime.now() - heardAt < FILE_PATIENCE;
		const lookAgain = (): void => pieceUnanswered(link, packet);
		if (flowing)
			track(packet.id, { cancel: scope.after(FILE_PATIENCE, lookAgain) });
		else packet.onBroken();
	}

	spreadUnanswered();
	return {
		forget,
		offer,
		spread,
		release,
		push({ link, path }, packet, from) {
			const { id, back, onBroken } = packet;
			if (isFull(id)) return release(id);
			const cancel = sendQueue.push(
				link,
				packet.priority,
				async (db) => {
					const stored = await findPacket(db, id);
					return (
						stored && { ...stored, hops: back.length, course: { path, back } }
					);
				},
				() =>
					gradeOf(id) === "file"
						? pieceUnanswered(link, packet)
						: textUnanswered({ link, path }, packet),
			);
			track(id, { cancel, next: { link, onBroken } }, from);
		},
		hold(id, cancel, from) {
			const full = isFull(id);
			track(id, { cancel }, from);
			if (full) release(id);
		},
		taken(link, id) {
			const next = routed.get(id)?.next;
			if (next?.link === link) next.taken = true;
		},
		broken(link, id) {
			const next = routed.get(id)?.next;
			if (next?.link === link) next.onBroken();
		},
		sharedWith: (id) => [...(routed.get(id)?.links ?? [])],
		heard(id, tag) {
			if (gradeOf(id) === "file")
				piecesHeardAt.set(bytesToHex(tag), lifetime.now());
		},
		isRouted: (id) => routed.has(id),
	};
}
