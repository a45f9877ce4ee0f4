import { tagOf } from "@/src/protocol/wire/channel-packet";
import { labelOf } from "@/src/protocol/wire/labels";
import { gradeOf, type PacketId } from "@/src/protocol/wire/packet";
import { MAX_ROUNDS } from "@/src/protocol/wire/path";
import type { OutboxRow } from "@/src/stores/mesh/outbox";
import type { Relay } from "../relay";
import type { Way } from "../relay/forwarding";
import type { Channel } from "../types";

interface Copy extends Pick<OutboxRow, "priority" | "worth"> {
	id: PacketId;
	content: Uint8Array;
	channel: Channel;
}

/** Sends a pair's packet along a path, looks for another each time that one fails, and at last spreads it. */
export function steer(
	{ forwarding, lifetime, pathfinder, rotation, routes }: Relay,
	{ id, content, channel, priority, worth }: Copy,
	first: Way | undefined,
): void {
	const sealedIn = rotation.period();
	let rounds = 0;

	function follow(way: Way | undefined): void {
		const sentAt = lifetime.now();
		function onBroken(): void {
			routes.doubt(channel, sentAt);
			findWay();
		}
		if (way && mayShowAuthorship())
			forwarding.push(way, {
				id,
				priority,
				onBroken,
				tag: tagOf(content),
				back: [],
			});
		else forwarding.release(id);
	}

	// Doing so for one packet on both sides of a rotation would join the phone's two IDs.
	function mayShowAuthorship(): boolean {
		return rotation.period() === sealedIn;
	}

	function findWay(): void {
		const round = rounds++;
		const goesOn =
			round < MAX_ROUNDS && gradeOf(id) === "text" && mayShowAuthorship();
		const known = routes.to(channel);
		if (!goesOn || known) {
			follow(goesOn ? known : undefined);
			return;
		}
		// Only mail has a label that its recipient knows. Other packets share the request of one that does.
		if (worth === "mail") pathfinder.ask(channel, labelOf(id, content), round);
		const onEnd = pathfinder.pending(channel);
		if (onEnd)
			forwarding.hold(
				id,
				onEnd(() => follow(routes.to(channel))),
			);
		else forwarding.release(id);
	}

	if (first) follow(first);
	else findWay();
}
