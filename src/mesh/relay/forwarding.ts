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
import { BATCH, ROUTED, receiptPatience } from "../limits";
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
	onSilence?(): void;
}

/** Moves stored packets on: along a path if there is one, or else by offering them to all. */
export interface Forwarding {
	/** Sends a packet one way, and spreads it if no receipt follows. */
	push(way: Way, packet: Routed): void;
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
	const routed = new Map<PacketId, Unsubscribe>();

	function forget(id: PacketId): void {
		routed.get(id)?.();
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

	function unanswered(link: Link, packet: Routed): void {
		const heardAt = piecesHeardAt.get(bytesToHex(packet.tag));
		const flowing =
			link.open &&
			gradeOf(packet.id) === "file" &&
			heardAt !== undefined &&
			lifetime.now() - heardAt < FILE_PATIENCE;
		if (flowing) {
			// Earlier pieces are still arriving, so this one is in a queue, not lost.
			const lookAgain = (): void => unanswered(link, packet);
			routed.set(packet.id, scope.after(FILE_PATIENCE, lookAgain));
			return;
		}
		routed.delete(packet.id);
		packet.onSilence?.();
		spreadUnanswered();
	}

	spreadUnanswered();
	return {
		forget,
		offer,
		spread,
		push({ link, path }, packet) {
			if (routed.size >= ROUTED) return spreadUnanswered();
			const cancel = sendQueue.push(
				link,
				packet.priority,
				async (db) => {
					const stored = await findPacket(db, packet.id);
					return stored && { ...stored, path };
				},
				() => unanswered(link, packet),
			);
			routed.set(packet.id, cancel);
		},
		heard(id, tag) {
			if (gradeOf(id) === "file")
				piecesHeardAt.set(bytesToHex(tag), lifetime.now());
		},
		isRouted: (id) => routed.has(id),
	};
}
