import type { LinkGraph } from "@/sim/networks/link-graph";
import { shortestPaths } from "@/sim/paths";
import { MINUTE } from "@/src/lib/durations";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import type { Random } from "@/src/platform/node/random";
import type { Relay } from "./relay";
import {
	ANNOUNCE_LASTS,
	announceBytes,
	announceWait,
	BYTES,
	ROUTE,
	SYNC_EVERY,
	TTL,
} from "./rules";

interface Announce {
	at: number;
	neighbours: number[];
}

/** The baseline's steady traffic, and what each phone learns from it. */
export interface Presence {
	/** The better case: whoever a text can reach now, even beyond the range of announces. */
	reachable(phone: number, other: number): boolean;
	/** The relays of a source route; empty when none is known. */
	route(phone: number, other: number): number[];
	onAnnounce(listener: (phone: number, author: number) => void): Unsubscribe;
}

export function createPresence(
	{ timeline, neighbours, onMeeting }: LinkGraph,
	relay: Relay,
	random: Random,
	announceEvery?: number,
): Presence {
	const announces = createEmitter<[number, number]>();
	/** By author, then by the phone that heard it. */
	const latest = new Map<number, Map<number, Announce>>();
	const nextAnnounce = new Map<number, Unsubscribe>();
	const syncing = new Set<number>();

	function heard(phone: number, author: number): Announce | undefined {
		const last = latest.get(author)?.get(phone);
		const oldest = timeline.monotonic() - ANNOUNCE_LASTS;
		return last && last.at > oldest ? last : undefined;
	}

	// A phone alone announces too, but to no link, so that costs nothing here.
	function announce(author: number): void {
		const said = {
			at: timeline.monotonic(),
			neighbours: [...neighbours(author)],
		};
		const count = said.neighbours.length;
		nextAnnounce.delete(author);
		if (count === 0) return;
		const hearers = latest.get(author) ?? new Map<number, Announce>();
		latest.set(author, hearers);
		relay.send(author, {
			kind: "announce",
			bytes: announceBytes(count),
			onArrival(phone) {
				hearers.set(phone, said);
				announces.emit(phone, author);
			},
		});
		announceAfter(
			announceEvery ?? random.between(...announceWait(count)),
			author,
		);
	}

	function announceAfter(ms: number, author: number): void {
		nextAnnounce.get(author)?.();
		nextAnnounce.set(
			author,
			timeline.after(ms, () => announce(author)),
		);
	}

	function keepSyncing(phone: number): void {
		syncing.add(phone);
		timeline.after(SYNC_EVERY, () => {
			const links = neighbours(phone);
			const each = (BYTES.syncPerMinute * SYNC_EVERY) / MINUTE;
			for (const other of links) relay.spend(phone, other, each);
			if (links.size > 0) keepSyncing(phone);
			else syncing.delete(phone);
		});
	}

	// Flooding an announce at every meeting would jam a moving crowd, so the model is spared that.
	function introduce(phone: number, other: number, every: number): void {
		const bytes = announceBytes(neighbours(phone).size);
		timeline.after(relay.spend(phone, other, bytes), () =>
			announces.emit(other, phone),
		);
		if (!nextAnnounce.has(phone))
			announceAfter(random.between(0, every), phone);
	}

	onMeeting((phone, other) => {
		relay.spend(phone, other, BYTES.handshake / 2);
		if (announceEvery) introduce(phone, other, announceEvery);
		else announceAfter(0, phone);
		if (!syncing.has(phone)) keepSyncing(phone);
	});

	return {
		reachable: (phone, other) =>
			shortestPaths(phone, TTL, neighbours).has(other),
		route(phone, other) {
			const known = (at: number): Iterable<number> =>
				at === phone ? neighbours(at) : (heard(phone, at)?.neighbours ?? []);
			const path = shortestPaths(phone, ROUTE.relays + 1, known).get(other);
			return path?.slice(0, -1) ?? [];
		},
		onAnnounce: announces.on,
	};
}
