import { logFor } from "@/src/logger";
import type { Packet } from "@/src/protocol/wire/packet";
import type { Reader } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Unsubscribe } from "@/src/watchable";
import type { Context } from "../context";
import { FEED, receiptPatience } from "../limits";
import { type Link, perLink } from "./link";

const log = logFor("mesh");

/** Runs when the link has room. Gives nothing if the packet has gone meanwhile. */
type Load = (
	db: Reader,
) => Promise<(Omit<Packet, "remaining"> & { expiresAt: number }) | undefined>;

interface Job {
	load: Load;
	written?(bytes: number): void;
}

interface Lane {
	pushed: Job[];
	wanted: Job[];
	/** Handed to the transport, and not yet written. */
	bytes: number;
	loading: boolean;
}

/** Moves packets from disk to links no faster than the links take them. */
export interface Feeder {
	/** Queues a packet that the neighbour asked for. False if it has asked for too many. */
	serve(link: Link, priority: Priority, load: Load): boolean;
	/**
	 * Sends a packet unasked, ahead of those asked for. Unless cancelled, calls
	 * `onSilence` once: when its receipt is overdue, or the link has gone.
	 */
	push(
		link: Link,
		priority: Priority,
		load: Load,
		onSilence: () => void,
	): Unsubscribe;
}

export function createFeeder({ storage, lifetime }: Context): Feeder {
	const lanesOf = perLink((): Lane[] => []);

	function laneOf(link: Link, priority: Priority): Lane {
		const lanes = lanesOf(link);
		lanes[priority] ??= { pushed: [], wanted: [], bytes: 0, loading: false };
		return lanes[priority];
	}

	async function read(link: Link, load: Load): Promise<Packet | null> {
		try {
			const stored = await storage.transact(load);
			const remaining = (stored?.expiresAt ?? 0) - lifetime.now();
			if (!stored || remaining <= 0) return null;
			return { content: stored.content, hops: stored.hops, remaining };
		} catch (error) {
			if (link.open) log.failure("reading a packet", error);
			return null;
		}
	}

	async function feed(link: Link, priority: Priority): Promise<void> {
		const lane = laneOf(link, priority);
		const room = priority < Priority.media ? FEED.textWindow : FEED.mediaWindow;
		if (!link.open || lane.loading || lane.bytes >= room) return;
		const job = lane.pushed.shift() ?? lane.wanted.shift();
		if (!job) return;
		lane.loading = true;
		const packet = await read(link, job.load);
		const bytes = packet?.content.length ?? 0;
		lane.loading = false;
		lane.bytes += bytes;
		const writing = packet && link.say({ type: "packet", packet }, priority);
		void feed(link, priority);
		await writing;
		lane.bytes -= bytes;
		job.written?.(bytes);
		void feed(link, priority);
	}

	return {
		serve(link, priority, load) {
			const { wanted } = laneOf(link, priority);
			if (wanted.length >= FEED.wanted) return false;
			wanted.push({ load });
			void feed(link, priority);
			return true;
		},
		push(link, priority, load, onSilence) {
			let waiting = true;
			let cancelTimer: Unsubscribe | undefined;
			const release = link.onClose(giveUp);
			function cancel(): void {
				waiting = false;
				release();
				cancelTimer?.();
			}
			function giveUp(): void {
				if (!waiting) return;
				cancel();
				onSilence();
			}
			laneOf(link, priority).pushed.push({
				load,
				written(bytes) {
					if (waiting) cancelTimer = link.after(receiptPatience(bytes), giveUp);
				},
			});
			// The link may have gone while the transaction that chose it was committing.
			void (link.open ? feed(link, priority) : Promise.resolve().then(giveUp));
			return cancel;
		},
	};
}
