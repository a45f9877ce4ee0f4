import { bytesToHex } from "@noble/ciphers/utils.js";
import type { Offer } from "@/src/protocol/wire/messages";
import { gradeOf, MAX_HOPS, type PacketId } from "@/src/protocol/wire/packet";
import {
	findHead,
	findPacket,
	markSpread,
	unspreadIds,
} from "@/src/stores/mesh/relay-packets";
import type { Transaction } from "@/src/stores/transaction";
import type { PeerId, Priority } from "@/src/transport/types";
import type { Unsubscribe } from "@/src/watchable";
import { createChore } from "../chore";
import type { Context } from "../context";
import { BATCH, ROUTED, ROUTES, receiptPatience } from "../limits";
import type { Feeder } from "../links/feeder";
import type { Link } from "../links/link";
import type { Neighbourhood } from "../links/neighbourhood";
import { Recent } from "../recent";
import { MAX_PAYLOAD_BYTES } from "../types";

const FILE_PATIENCE = receiptPatience(MAX_PAYLOAD_BYTES);

/** Moves stored packets on: along a learned path if there is one, or else by offering them to all. */
export interface Forwarding {
	/** The link by which this tag's last receipt came, and when. */
	route(tag: Uint8Array): { link: Link; heardAt: number } | undefined;
	learn(tag: Uint8Array, link: Link): void;
	/** Sends to one link, and spreads the packet if no receipt follows. */
	push(link: Link, id: PacketId, tag: Uint8Array, priority: Priority): void;
	isRouted(id: PacketId): boolean;
	/** The packet has left the store. */
	forget(id: PacketId): void;
	/** Offers a spread packet to all but the links known to hold it. */
	offer(packet: Offer, holders?: (Link | undefined)[]): void;
	spread(tx: Transaction, packet: Offer, holder?: Link): Promise<void>;
}

export function createForwarding(
	context: Context,
	neighbourhood: Neighbourhood,
	feeder: Feeder,
): Forwarding {
	const { lifetime, scope, storage } = context;
	const routes = new Recent<string, { link: PeerId; heardAt: number }>(ROUTES);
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
		if (packet.hops >= MAX_HOPS) return;
		await markSpread(tx, packet.id, packet.hops);
		tx.afterCommit(() => {
			forget(packet.id);
			offer(packet, [holder]);
		});
	};

	// Going by the store, not by memory, also finds what a kill or a full disk left behind.
	const spreadUnanswered = createChore(context, "spreading", () =>
		storage.transact(async (tx) => {
			const ids = (await unspreadIds(tx)).filter((id) => !routed.has(id));
			for (const id of ids.slice(0, BATCH.expiries)) {
				const held = await findHead(tx, id);
				if (held) await spread(tx, held, neighbourhood.link(held.source));
			}
			return ids.length > BATCH.expiries ? 0 : null;
		}),
	);

	function unanswered(link: Link, id: PacketId, tag: string): void {
		const route = routes.get(tag);
		const flowing =
			link.open &&
			gradeOf(id) === "file" &&
			route?.link === link.id &&
			lifetime.now() - route.heardAt < FILE_PATIENCE;
		if (flowing) {
			// Earlier pieces are still arriving, so this one is in a queue, not lost.
			const lookAgain = (): void => unanswered(link, id, tag);
			routed.set(id, scope.after(FILE_PATIENCE, lookAgain));
			return;
		}
		if (route?.link === link.id) routes.delete(tag);
		routed.delete(id);
		spreadUnanswered();
	}

	spreadUnanswered();
	return {
		forget,
		offer,
		spread,
		route(tag) {
			const route = routes.get(bytesToHex(tag));
			const link = neighbourhood.link(route?.link);
			return route && link && { link, heardAt: route.heardAt };
		},
		learn(tag, link) {
			routes.set(bytesToHex(tag), { link: link.id, heardAt: lifetime.now() });
		},
		push(link, id, tag, priority) {
			if (routed.size >= ROUTED) return spreadUnanswered();
			const name = bytesToHex(tag);
			const cancel = feeder.push(
				link,
				priority,
				(db) => findPacket(db, id),
				() => unanswered(link, id, name),
			);
			routed.set(id, cancel);
		},
		isRouted: (id) => routed.has(id),
	};
}
