import type { LinkGraph } from "@/sim/networks/link-graph";
import { SECOND } from "@/src/lib/durations";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Random } from "@/src/platform/node/random";
import {
	BYTES,
	broadcastTtl,
	broadcastWait,
	DIRECTED_WAIT,
	duplicateCancelsRelay,
	postFanOut,
	TTL,
} from "./rules";

export type Packet = { bytes: number; onArrival(at: number): void } & (
	| { kind: "announce" | "post" }
	/** `relays` is the author's source route, if it has one. */
	| { kind: "directed"; to: number; relays: readonly number[] }
);

/** A packet on its way. A phone that has seen it maps to its waiting relay, or to null. */
interface Journey {
	packet: Packet;
	bytes: number;
	seen: Map<number, Unsubscribe | null>;
}

export interface RelayRadio {
	bytesPerSecond: number;
	hopMs: number;
	/** Called for each end of every transmission. */
	onAirtime?(phone: number, ms: number): void;
}

/** The baseline's live mesh. Packets are only sizes, timed as the app's air times frames. */
export interface Relay {
	send(author: number, packet: Packet): void;
	/** Takes a phone's airtime, and gives the time until those bytes have arrived. */
	spend(phone: number, to: number, bytes: number): number;
	bytes(): number;
}

export function createRelay(
	{ timeline, neighbours }: LinkGraph,
	radio: RelayRadio,
	random: Random,
): Relay {
	const freeAt: number[] = [];
	let total = 0;

	function spend(phone: number, to: number, bytes: number): number {
		const now = timeline.monotonic();
		const airtime = (bytes / radio.bytesPerSecond) * SECOND;
		const sentAt = Math.max(now, freeAt[phone] ?? 0) + airtime;
		freeAt[phone] = sentAt;
		total += bytes;
		radio.onAirtime?.(phone, airtime);
		radio.onAirtime?.(to, airtime);
		return sentAt - now + radio.hopMs;
	}

	function nextHops(packet: Packet, at: number, cameFrom: number): number[] {
		const links = neighbours(at);
		if (packet.kind === "directed") {
			const routed = packet.relays[packet.relays.indexOf(at) + 1];
			if (links.has(packet.to)) return [packet.to];
			if (routed !== undefined && links.has(routed)) return [routed];
		}
		const others = [...links].filter((phone) => phone !== cameFrom);
		return packet.kind === "post"
			? random.shuffled(others).slice(0, postFanOut(others.length))
			: others;
	}

	function forward(
		journey: Journey,
		at: number,
		cameFrom: number,
		ttl: number,
	): void {
		journey.seen.set(at, null);
		for (const next of nextHops(journey.packet, at, cameFrom)) {
			const delay = spend(at, next, journey.bytes);
			if (journey.seen.get(next) === null) continue;
			timeline.after(delay, () => {
				if (neighbours(at).has(next)) receive(journey, next, at, ttl);
			});
		}
	}

	function receive(
		journey: Journey,
		at: number,
		from: number,
		ttl: number,
	): void {
		const { packet, seen } = journey;
		const waiting = seen.get(at);
		const degree = neighbours(at).size;
		if (waiting && !duplicateCancelsRelay(degree)) return;
		seen.set(at, null);
		if (waiting !== undefined) return void waiting?.();

		const directed = packet.kind === "directed";
		if (directed && packet.to === at) return void packet.onArrival(at);
		if (!directed) packet.onArrival(at);
		const left = (directed ? ttl : Math.min(ttl, broadcastTtl(degree))) - 1;
		if (left < 1) return;
		const wait = directed ? DIRECTED_WAIT : broadcastWait(degree);
		const relay = (): void => forward(journey, at, from, left);
		seen.set(at, timeline.after(random.between(...wait), relay));
	}

	return {
		send(author, packet) {
			const hops = packet.kind === "directed" ? packet.relays.length : 0;
			const bytes = packet.bytes + hops * BYTES.routeHop;
			forward({ packet, bytes, seen: new Map() }, author, author, TTL);
		},
		spend,
		bytes: () => Math.floor(total),
	};
}
