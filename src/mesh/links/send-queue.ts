import { logFor } from "@/src/lib/logger";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Context } from "@/src/mesh/context";
import { FEED, lastLinkPatience, receiptPatience } from "@/src/mesh/limits";
import { WORTH, type Worth } from "@/src/mesh/worth";
import { isBulk, type Packet, type PacketId } from "@/src/protocol/wire/packet";
import type { Course } from "@/src/protocol/wire/path";
import type { Reader } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import { type Link, perLink } from "./link";

const log = logFor("mesh");

interface Loaded extends Omit<Packet, "remaining"> {
	expiresAt: number;
	course?: Course;
}

/** Runs when the link has room. Gives nothing if the packet has gone meanwhile. */
type Load = (db: Reader) => Promise<Loaded | undefined>;

interface Job {
	load: Load;
	written?(packet?: Loaded): void;
}

interface WantedJob extends Job {
	rank: number;
	id?: PacketId;
}

interface Lane {
	pushed: Job[];
	/** Oldest first. */
	wanted: WantedJob[];
	served: number;
	/** Handed to the transport, and not yet written. */
	bytes: number;
	loading: boolean;
}

/** Moves packets from disk to links no faster than the links take them. */
export interface SendQueue {
	/** Queues a packet that the neighbour asked for. False if it has asked for too many. */
	serve(link: Link, worth: Worth, load: Load, id?: PacketId): boolean;
	/** The neighbour gets this packet some other way, so an earlier request for it lapses. */
	forget(link: Link, id: PacketId): void;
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

function nextWanted(lane: Lane): Job | undefined {
	const ranks = lane.wanted.map(({ rank }) => rank);
	if (ranks.length === 0) return undefined;
	const isFairTurn = ++lane.served % FEED.fairTurn === 0;
	const place = isFairTurn ? 0 : ranks.indexOf(Math.min(...ranks));
	return lane.wanted.splice(place, 1)[0];
}

function patienceFor(packet?: Loaded): number {
	const bytes = packet?.content.length ?? 0;
	return packet?.course && !isBulk(bytes)
		? lastLinkPatience(bytes)
		: receiptPatience(bytes);
}

export function createSendQueue({ storage, lifetime }: Context): SendQueue {
	const lanesOf = perLink((): Lane[] => []);

	function laneOf(link: Link, priority: Priority): Lane {
		const lanes = lanesOf(link);
		lanes[priority] ??= {
			pushed: [],
			wanted: [],
			served: 0,
			bytes: 0,
			loading: false,
		};
		return lanes[priority];
	}

	async function write(
		link: Link,
		priority: Priority,
		{ content, hops, expiresAt, course }: Loaded,
	): Promise<void> {
		const packet = { content, hops, remaining: expiresAt - lifetime.now() };
		if (packet.remaining <= 0) return;
		await link.say(
			course
				? { type: "routed", ...course, packet }
				: { type: "packet", packet },
			priority,
		);
	}

	async function feed(link: Link, priority: Priority): Promise<void> {
		const lane = laneOf(link, priority);
		const room = priority < Priority.media ? FEED.textWindow : FEED.mediaWindow;
		if (!link.open || lane.loading || lane.bytes >= room) return;
		const job = lane.pushed.shift() ?? nextWanted(lane);
		if (!job) return;
		lane.loading = true;
		const packet = await storage.transact(job.load).catch((error) => {
			if (link.open) log.failure("reading a packet", error);
			return undefined;
		});
		const bytes = packet?.content.length ?? 0;
		lane.loading = false;
		lane.bytes += bytes;
		const writing = packet && write(link, priority, packet);
		void feed(link, priority);
		await writing;
		lane.bytes -= bytes;
		job.written?.(packet);
		void feed(link, priority);
	}

	return {
		serve(link, worth, load, id) {
			const { rank, priority } = WORTH[worth];
			const { wanted } = laneOf(link, priority);
			if (wanted.length >= FEED.wanted) return false;
			wanted.push({ load, rank, id });
			void feed(link, priority);
			return true;
		},
		forget(link, id) {
			for (const lane of Object.values(lanesOf(link)))
				lane.wanted = lane.wanted.filter((job) => job.id !== id);
		},
		push(link, asked, load, onSilence) {
			// Every frame shows its priority, and a private SOS must look like a text.
			const priority = asked === Priority.control ? Priority.text : asked;
			const lane = laneOf(link, priority);
			let waiting = true;
			let cancelTimer: Unsubscribe | undefined;
			const release = link.onClose(giveUp);
			function cancel(): void {
				waiting = false;
				lane.pushed = lane.pushed.filter((job) => job.load !== load);
				release();
				cancelTimer?.();
			}
			function giveUp(): void {
				if (!waiting) return;
				cancel();
				onSilence();
			}
			lane.pushed.push({
				load,
				written(packet) {
					if (waiting) cancelTimer = link.after(patienceFor(packet), giveUp);
				},
			});
			// The link may have gone while the transaction that chose it was committing.
			void (link.open ? feed(link, priority) : Promise.resolve().then(giveUp));
			return cancel;
		},
	};
}
