import { TokenBucket } from "@/src/lib/token-bucket";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import type { Offer } from "@/src/protocol/wire/messages";
import {
	type Grade,
	gradeOf,
	isBulkGrade,
	MAX_HOPS,
	type PacketId,
} from "@/src/protocol/wire/packet";
import type { Context } from "../context";
import { FETCH, INTAKE } from "../limits";
import { type Link, perLink } from "../links/link";

/** One link's offers of one grade: either its own packets, or those it passes on. */
interface Queue {
	link: Link;
	grade: Grade;
	bucket: TokenBucket;
	pace: { window: number; patience: number };
	/** With the hops that each has there. */
	offered: Map<PacketId, number>;
	/** Those of `offered` that have only just come there. They go ahead of its stock. */
	news: Set<PacketId>;
	/** Those of `offered` that this link has been asked for, oldest first. */
	asked: PacketId[];
	cancelPatience?: Unsubscribe;
	resting: boolean;
}

export interface Holder {
	link: Link;
	/** Those of the packet there. */
	hops: number;
}

/** Asks for each missing packet from one neighbour at a time, within each link's allowance. */
export interface Fetcher {
	fetch(link: Link, offers: Offer[], kind: "offer" | "stock"): void;
	/** Until the result is called, asks this link for none of its stock but SOS. */
	pauseStock(link: Link): Unsubscribe;
	/** The links that offer a packet which is still missing. */
	holders(id: PacketId): Holder[];
	wasAsked(link: Link, id: PacketId): boolean;
	/** Charges a packet that came unasked. False if the link is past its allowance. */
	allows(link: Link, packet: Offer): boolean;
	arrived(id: PacketId): void;
	/** This link no longer has them. */
	gone(link: Link, ids: PacketId[]): void;
	hasRoom(link: Link, grade: Grade): boolean;
	onRoom(listener: (link: Link) => void): Unsubscribe;
}

export function createFetcher({ clock }: Context): Fetcher {
	const missing = new Map<PacketId, { from: Queue[]; asked: Queue | null }>();
	const room = createEmitter<[Link]>();
	const paused = new WeakSet<Link>();
	const isPaused = (link: Link, grade: Grade): boolean =>
		grade !== "sos" && paused.has(link);
	const queuesOf = perLink((link) => {
		const queues = new Map<string, Queue>();
		link.onClose(() => {
			for (const queue of queues.values())
				withdraw(queue, [...queue.offered.keys()]);
		});
		return queues;
	});

	function queueFor(link: Link, { id, hops }: Offer): Queue {
		const grade = gradeOf(id);
		const whose = hops === 0 ? "own" : "passed";
		const queue: Queue = queuesOf(link).get(grade + whose) ?? {
			link,
			grade,
			bucket: new TokenBucket(clock, INTAKE[grade][whose]),
			pace: isBulkGrade(grade) ? FETCH.bulk : FETCH.small,
			offered: new Map(),
			news: new Set(),
			asked: [],
			resting: false,
		};
		queuesOf(link).set(grade + whose, queue);
		return queue;
	}

	// Only the oldest request is timed: a neighbour serves them in order.
	function timeOldest(queue: Queue): void {
		queue.cancelPatience?.();
		if (queue.asked.length === 0) return;
		queue.cancelPatience = queue.link.after(queue.pace.patience, () => {
			queue.link.missed.emit();
			withdraw(queue, [...queue.asked]);
		});
	}

	function rest(queue: Queue): void {
		queue.resting = true;
		queue.link.after(queue.bucket.wait(), () => {
			queue.resting = false;
			ask(queue);
		});
	}

	function* inOrder({ link, grade, news, offered }: Queue): Iterable<PacketId> {
		yield* news;
		if (!isPaused(link, grade)) yield* offered.keys();
	}

	function ask(queue: Queue): void {
		const { link, asked, pace } = queue;
		if (!link.open || queue.resting || asked.length > pace.window / 2) return;
		const before = asked.length;
		for (const id of inOrder(queue)) {
			const packet = missing.get(id);
			if (!packet || packet.asked) continue;
			if (!queue.bucket.take()) {
				rest(queue);
				break;
			}
			packet.asked = queue;
			if (asked.push(id) === pace.window) break;
		}
		if (asked.length === before) return;
		void link.say({ type: "want", ids: asked.slice(before) });
		if (before === 0) timeOldest(queue);
	}

	function remove(queue: Queue, id: PacketId): void {
		queue.offered.delete(id);
		queue.news.delete(id);
		const place = queue.asked.indexOf(id);
		if (place >= 0) queue.asked.splice(place, 1);
		if (place === 0) timeOldest(queue);
		if (queue.offered.size === FETCH.enough - 1) room.emit(queue.link);
	}

	/** Turns to the other neighbours that offered these packets. */
	function withdraw(queue: Queue, ids: PacketId[]): void {
		const affected = new Set([queue]);
		for (const id of ids) {
			const packet = missing.get(id);
			if (!packet || !queue.offered.has(id)) continue;
			remove(queue, id);
			packet.from = packet.from.filter((other) => other !== queue);
			if (packet.asked === queue) packet.asked = null;
			if (packet.from.length === 0) missing.delete(id);
			for (const other of packet.from) affected.add(other);
		}
		affected.forEach(ask);
	}

	return {
		fetch(link, offers, kind) {
			if (!link.open) return;
			const affected = new Set<Queue>();
			for (const offer of offers) {
				const packet = missing.get(offer.id) ?? { from: [], asked: null };
				const earlier = packet.from.find((queue) => queue.link === link);
				const queue = earlier ?? queueFor(link, offer);
				if (!earlier && queue.offered.size >= FETCH.offers) {
					link.missed.emit();
					continue;
				}
				queue.offered.set(offer.id, offer.hops);
				if (kind === "offer") queue.news.add(offer.id);
				if (!earlier) packet.from.push(queue);
				missing.set(offer.id, packet);
				affected.add(queue);
			}
			affected.forEach(ask);
		},
		pauseStock(link) {
			paused.add(link);
			return () => {
				if (!paused.delete(link)) return;
				queuesOf(link).forEach(ask);
				room.emit(link);
			};
		},
		holders: (id) =>
			(missing.get(id)?.from ?? []).map(({ link, offered }) => ({
				link,
				hops: offered.get(id) ?? MAX_HOPS,
			})),
		wasAsked: (link, id) => missing.get(id)?.asked?.link === link,
		allows: (link, packet) => queueFor(link, packet).bucket.take(),
		arrived(id) {
			const queues = missing.get(id)?.from ?? [];
			missing.delete(id);
			for (const queue of queues) {
				remove(queue, id);
				ask(queue);
			}
		},
		gone(link, ids) {
			for (const queue of queuesOf(link).values()) withdraw(queue, ids);
		},
		hasRoom: (link, grade) =>
			!isPaused(link, grade) &&
			["own", "passed"].every(
				(whose) =>
					(queuesOf(link).get(grade + whose)?.offered.size ?? 0) < FETCH.enough,
			),
		onRoom: room.on,
	};
}
