import type { Timers } from "@/src/lib/timing";
import { createEmitter } from "@/src/lib/watchable";
import type { PeerId, Radio } from "@/src/transport/types";
import { type Link, openLink, type Wire } from "./link";

/** A transport's open links. It supplies the wires, and takes `send` and `onPacket` from here. */
export interface Links extends Pick<Radio, "send" | "onPacket"> {
	open(peerId: PeerId, wire: Wire): Link;
}

export function createLinks(timers: Timers): Links {
	const links = new Map<PeerId, Link>();
	const packets = createEmitter<[PeerId, Uint8Array]>();
	return {
		open(peerId, wire) {
			function closed(): void {
				links.delete(peerId);
				wire.closed();
			}
			const link = openLink({ ...wire, closed }, timers, (packet) =>
				packets.emit(peerId, packet),
			);
			links.set(peerId, link);
			return link;
		},
		send: (peerId, packet, priority) =>
			links.get(peerId)?.send(packet, priority) ?? Promise.resolve(false),
		onPacket: packets.on,
	};
}
